import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetListItem } from '../../components/assets/AssetListItem';
import { NoAssetsState } from '../../components/assets/NoAssetsState';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { useAssets } from '../../hooks/useAssets';
import { useIsSupervisor } from '../../hooks/usePeople';
import { useRefreshControl } from '../../hooks/useRefreshControl';

export function AssetList({ search }: { search: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const archived = isSupervisor && isArchiveSelected;
  const assetList = useAssets({ search, archived });
  const refreshControl = useRefreshControl();

  const archiveFilter = (
    <ChipRow>
      <Chip
        role="radio"
        label={t('assets.active')}
        isSelected={!archived}
        onPress={() => setIsArchiveSelected(false)}
      />
      <Chip
        role="radio"
        label={t('assets.archived')}
        isSelected={archived}
        onPress={() => setIsArchiveSelected(true)}
      />
    </ChipRow>
  );
  const emptyState = archived ? (
    <EmptyState icon="archive" {...t('assets.noArchived', { returnObjects: true })} />
  ) : (
    <NoAssetsState search={search} onAddAsset={() => navigation.navigate('NewAsset', { code: search })} />
  );

  return (
    <RecordList
      list={assetList}
      keyExtractor={({ asset }) => asset.id}
      renderItem={({ item }) => (
        <AssetListItem item={item} onPress={({ id }) => navigation.navigate('AssetDetail', { id })} />
      )}
      header={isSupervisor ? archiveFilter : undefined}
      emptyState={emptyState}
      refreshControl={refreshControl}
    />
  );
}
