import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

export function Spinner({ tone = 'amber' }: { tone?: Tone }) {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={palette[tone]} />;
}
