import { View } from 'react-native';

import type { Asset, MeterUnit } from '../../../domain/asset';
import { AppText } from '../AppText';
import { IconDisc } from '../Icon';

const ASSET_ICONS: Record<MeterUnit, string> = { km: 'truck', hours: 'tractor' };

/** An asset's icon, code and name, for use inside a row. */
export function AssetSummary({ asset }: { asset: Pick<Asset, 'code' | 'name' | 'meterUnit' | 'archived'> }) {
  return (
    <>
      <IconDisc name={ASSET_ICONS[asset.meterUnit]} tint={asset.archived ? 'muted' : 'amber'} />
      <View className="flex-1">
        <AppText variant="control">{asset.code}</AppText>
        <AppText variant="secondary" tone="muted" numberOfLines={2}>
          {asset.name}
        </AppText>
      </View>
    </>
  );
}
