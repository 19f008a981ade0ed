import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { SearchField } from '../../components/form/SearchField';
import { PAGE_CLASS, TabScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsSupervisor } from '../../hooks/usePeople';
import type { TabProps } from '../../navigation/types';
import { AssetList } from './AssetList';
import { LiveAssetList } from './LiveAssetList';

const VIEWS = ['live', 'manage'] as const;

export function AssetsScreen({ navigation }: TabProps<'Assets'>) {
  const { t } = useTranslation();
  const isSupervisor = useIsSupervisor();
  const [view, setView] = useState<(typeof VIEWS)[number]>('live');
  const [search, setSearch] = useState('');

  const supervisorActions = (
    <>
      <IconButton
        icon="print"
        tone="amber"
        label={t('labels.all')}
        onPress={() => navigation.navigate('Labels')}
      />
      <Button
        variant="text"
        icon="plus"
        label={t('common.new')}
        accessibilityLabel={t('assets.new')}
        onPress={() => navigation.navigate('NewAsset')}
      />
    </>
  );

  return (
    <TabScreen title={t('tabs.Assets')} headerAction={isSupervisor && supervisorActions}>
      <View className={`${PAGE_CLASS} gap-2 px-4 pb-2`}>
        {isSupervisor && (
          <SegmentedControl
            label={t('tabs.Assets')}
            options={VIEWS.map((value) => ({ value, label: t(`assets.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )}
        <SearchField value={search} onChange={setSearch} />
      </View>
      {isSupervisor && view === 'live' ? (
        <LiveAssetList search={search} onManage={() => setView('manage')} />
      ) : (
        <AssetList search={search} />
      )}
    </TabScreen>
  );
}
