import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AssetSummary } from '../../components/assets/AssetSummary';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListItem } from '../../components/ListItem';
import { RecordList } from '../../components/RecordList';
import { useAssets } from '../../hooks/useAssets';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTelemetry } from '../../hooks/useTelemetry';
import { TelemetryStatus } from './TelemetryStatus';
import { TelemetryValues } from './TelemetryValues';

export function LiveAssetList({ search, onManage }: { search: string; onManage: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const polling = useTelemetry();
  const assetList = useAssets({ search, archived: false, tracked: true });
  const refreshControl = useRefreshControl(polling.refetch);
  return (
    <RecordList
      list={assetList}
      keyExtractor={({ asset }) => asset.id}
      renderItem={({ item: { asset, latest } }) => (
        <ListItem onPress={() => navigation.navigate('AssetDetail', { id: asset.id })} className="gap-3">
          <View className="flex-row items-center gap-3">
            <AssetSummary asset={asset} />
            <Icon name="chevron-right" size={12} />
          </View>
          <TelemetryValues telemetry={latest} polling={polling} />
        </ListItem>
      )}
      header={<TelemetryStatus polling={polling} />}
      emptyState={
        <EmptyState
          icon="satellite-dish"
          {...t(search ? 'live.noMatch' : 'live.empty', { returnObjects: true })}
          action={{ label: t('live.manageAssets'), onPress: onManage }}
        />
      }
      refreshControl={refreshControl}
    />
  );
}
