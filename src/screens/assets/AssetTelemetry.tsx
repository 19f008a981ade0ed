import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Telemetry } from '../../../domain/telemetry';
import { Button } from '../../components/Button';
import { useTelemetry } from '../../hooks/useTelemetry';
import { TelemetryStatus } from './TelemetryStatus';
import { TelemetryValues } from './TelemetryValues';

/** Polls telemetry while mounted. */
export function AssetTelemetry({ telemetry }: { telemetry: Telemetry | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const polling = useTelemetry();
  const hasNeverReported = !telemetry && polling.refreshedAt !== null;
  return (
    <View className="gap-3 border-t border-line pt-3">
      <TelemetryValues telemetry={telemetry} polling={polling} />
      {hasNeverReported ? (
        <Button
          variant="secondary"
          icon="satellite-dish"
          label={t('live.connectTracker')}
          onPress={() => navigation.navigate('Trackers')}
        />
      ) : (
        <TelemetryStatus polling={polling} />
      )}
    </View>
  );
}
