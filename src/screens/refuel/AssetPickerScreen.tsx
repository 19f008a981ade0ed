import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AssetListItem } from '../../components/assets/AssetListItem';
import { NoAssetsState } from '../../components/assets/NoAssetsState';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { RecordList } from '../../components/RecordList';
import { PAGE_CLASS, Screen } from '../../components/Screen';
import { useAssets, useAssetWithCode } from '../../hooks/useAssets';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StackProps } from '../../navigation/types';
import { useOpenRefuel } from '../../navigation/useOpenRefuel';
import { showError } from '../../store/prompts';
import { RecentAssets } from './RecentAssets';

export function AssetPickerScreen({ navigation, route }: StackProps<'AssetPicker'>) {
  const { t } = useTranslation();
  const { repo } = useWorkspace();
  const openRefuel = useOpenRefuel();
  const [typedSearch, setTypedSearch] = useState('');
  const unmatchedScan = route.params?.unmatchedScan;
  const search = unmatchedScan ?? typedSearch;
  const assetList = useAssets({ search, archived: false });
  const exactMatch = useAssetWithCode(search);

  function changeSearch(value: string) {
    if (unmatchedScan !== undefined) navigation.setParams({ unmatchedScan: undefined });
    setTypedSearch(value);
  }

  // Queries again, because `exactMatch` can still hold the result for the previous keystroke.
  async function openExactMatch() {
    const asset = await repo.assets.findByCode(search);
    if (asset && !asset.archived) openRefuel(asset);
  }

  const emptyState = exactMatch?.archived ? (
    <EmptyState
      icon="archive"
      title={t('assets.isArchived', { code: exactMatch.code })}
      message={t('assets.archivedHint')}
      action={{
        label: t('assets.open'),
        onPress: () => navigation.navigate('AssetDetail', { id: exactMatch.id }),
      }}
    />
  ) : (
    <NoAssetsState
      search={search}
      onAddAsset={() => navigation.navigate('NewAsset', { code: search, opensRefuel: true })}
    />
  );

  return (
    <Screen title={t('refuel.chooseAsset')}>
      <View className={`${PAGE_CLASS} flex-row gap-2 px-4 pb-2 pt-4`}>
        <View className="flex-1">
          <SearchField
            value={search}
            onChange={changeSearch}
            onSubmit={() => openExactMatch().catch(showError)}
          />
        </View>
        <Button icon="qrcode" label={t('scanner.scan')} onPress={() => navigation.navigate('Scanner')} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <RecordList
          // A scanned code is complete, so partial matches would be other assets.
          list={unmatchedScan ? { ...assetList, data: [] } : assetList}
          keyExtractor={({ asset }) => asset.id}
          renderItem={({ item }) => <AssetListItem item={item} onPress={openRefuel} />}
          header={search ? undefined : <RecentAssets onSelect={openRefuel} />}
          emptyState={emptyState}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
