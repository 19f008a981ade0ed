import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SECOND } from '../../../domain/limits';
import { LOW_FUEL_PERCENT, STALE_AFTER, type Telemetry } from '../../../domain/telemetry';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconLabel } from '../../components/IconLabel';
import { ProgressBar } from '../../components/ProgressBar';
import type { Liveness } from '../../hooks/useTelemetry';
import { formatAge } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { formatPosition } from '../../utils/position';

function FuelGauge({ percent, isStale }: { percent: number; isStale: boolean }) {
  const { t } = useTranslation();
  const isLow = percent < LOW_FUEL_PERCENT;
  const levelColor = isLow ? 'red' : 'green';
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="gas-pump" size={13} />
      <View className="flex-1">
        <ProgressBar
          label={t('live.fuelLevel')}
          fraction={percent / 100}
          color={isStale ? 'muted' : levelColor}
        />
      </View>
      {isLow && <Badge icon="exclamation-triangle" tint="red" label={t('live.low')} />}
      <AppText variant="control">{formatNumber(percent)}%</AppText>
    </View>
  );
}

export function TelemetryValues({ telemetry, polling }: { telemetry: Telemetry | null; polling: Liveness }) {
  const { t } = useTranslation();
  if (!polling.refreshedAt) return <IconLabel icon="cloud-download-alt" label={t('live.notLoaded')} />;
  if (!telemetry) return <IconLabel icon="plug" label={t('live.neverReported')} />;

  const { fuelLevelPct, speedKmh } = telemetry;
  const ageMs = telemetry.ageSeconds * SECOND + polling.elapsed;
  const isStale = ageMs > STALE_AFTER;
  return (
    <View className="gap-2">
      {fuelLevelPct !== null && <FuelGauge percent={fuelLevelPct} isStale={isStale} />}
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1.5">
        <IconLabel icon="map-marker-alt" label={formatPosition(telemetry) ?? t('live.noPosition')} />
        {speedKmh !== null && (
          <IconLabel icon="tachometer-alt" label={t('live.speed', { speed: formatNumber(speedKmh) })} />
        )}
        <IconLabel icon="clock" label={t('live.lastSeen', { age: formatAge(ageMs / SECOND) })} />
        {isStale && <Badge icon="hourglass-end" tint="amber" label={t('live.stale')} />}
      </View>
    </View>
  );
}
