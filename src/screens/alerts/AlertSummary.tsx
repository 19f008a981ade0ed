import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ALERT_TYPE_STYLES } from '../../components/alerts/alertStyles';
import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/Icon';
import type { AlertView } from '../../db/alerts/queries';

export function AlertSummary({ alert, asset }: Pick<AlertView, 'alert' | 'asset'>) {
  const { t } = useTranslation();
  const { icon, tint } = ALERT_TYPE_STYLES[alert.type];
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc name={icon} tint={tint} size="medium" />
      <View className="flex-1">
        <AppText variant="title">{alert.title}</AppText>
        <AppText variant="secondary" tone="muted">
          {compact([asset?.code, t(`alerts.types.${alert.type}`)]).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}
