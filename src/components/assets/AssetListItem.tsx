import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssetView, StoredAsset } from '../../db/assets/queries';
import { Badge } from '../Badge';
import { ListItem } from '../ListItem';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { AssetSummary } from './AssetSummary';

export function AssetListItem({ item, onPress }: { item: AssetView; onPress: (asset: StoredAsset) => void }) {
  const { t } = useTranslation();
  const { asset, job } = item;
  return (
    <ListItem isHighlighted={job?.state === 'failed'} onPress={() => onPress(asset)}>
      <AssetSummary asset={asset} />
      <View className="items-end gap-1">
        <Badge icon="tachometer-alt" tint="muted" label={t(`assets.unitsShort.${asset.meterUnit}`)} />
        {job && <SyncStateBadge state={job.state} />}
      </View>
    </ListItem>
  );
}
