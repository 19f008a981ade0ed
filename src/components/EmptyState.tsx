import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tint } from '../theme/tones';
import { messageOf } from '../utils/errors';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconDisc } from './Icon';

export interface EmptyStateProps {
  icon: string;
  tint?: Tint;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tint, title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 rounded-hero border border-line bg-surface p-6">
      <IconDisc name={icon} tint={tint} size="large" />
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="max-w-full text-center">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-1 self-stretch" />}
    </View>
  );
}

export function LoadError({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="exclamation-triangle"
      tint="red"
      title={t('errors.loadFailed')}
      message={messageOf(error)}
      action={{ label: t('common.tryAgain'), icon: 'redo', onPress: onRetry }}
    />
  );
}
