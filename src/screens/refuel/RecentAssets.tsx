import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AssetListItem } from '../../components/assets/AssetListItem';
import { SectionHeading } from '../../components/Section';
import type { StoredAsset } from '../../db/assets/queries';
import { useRecentAssets } from '../../hooks/useAssets';

export function RecentAssets({ onSelect }: { onSelect: (asset: StoredAsset) => void }) {
  const { t } = useTranslation();
  const recentAssets = useRecentAssets();
  if (!recentAssets?.length) return null;
  return (
    <View className="gap-2">
      <SectionHeading title={t('assets.recent')} />
      {recentAssets.map((item) => (
        <AssetListItem key={item.asset.id} item={item} onPress={onSelect} />
      ))}
      <SectionHeading title={t('assets.all')} />
    </View>
  );
}
