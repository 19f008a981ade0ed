import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge, type StatusStyle } from '../../components/Badge';
import type { Liveness } from '../../hooks/useTelemetry';
import { formatMoment } from '../../utils/dates';

const STATUS_STYLES: Record<Liveness['status'], StatusStyle> = {
  live: { icon: 'broadcast-tower', tint: 'green' },
  connecting: { icon: 'sync-alt', tint: 'blue' },
  notLive: { icon: 'unlink', tint: 'amber' },
};

export function TelemetryStatus({ polling: { status, refreshedAt } }: { polling: Liveness }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-2 py-1">
      <Badge {...STATUS_STYLES[status]} label={t(`live.statuses.${status}`)} />
      {refreshedAt && (
        <AppText variant="secondary" tone="muted">
          {t('live.updated', { time: formatMoment(refreshedAt) })}
        </AppText>
      )}
    </View>
  );
}
