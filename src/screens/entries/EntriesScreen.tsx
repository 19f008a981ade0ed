import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EntryListItem } from '../../components/entries/EntryListItem';
import { RecordList } from '../../components/RecordList';
import { PAGE_CLASS, TabScreen } from '../../components/Screen';
import { HistoryProgress } from '../../components/sync/HistoryProgress';
import { QueuedChanges } from '../../components/sync/QueuedChanges';
import type { EntryFilter } from '../../db/entries/queries';
import { useEntries, useEntryTotal, useExportEntries, useOwnUnlessSupervisor } from '../../hooks/useEntries';
import { useIsSupervisor } from '../../hooks/usePeople';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useFacts } from '../../hooks/useSync';
import type { TabProps } from '../../navigation/types';
import { formatLitres, formatNumber } from '../../utils/numbers';
import { EntryFilters } from './EntryFilters';

export function EntriesScreen({ navigation, route }: TabProps<'Entries'>) {
  const { t } = useTranslation();
  const isSupervisor = useIsSupervisor();
  const selectedFilter = route.params?.filter ?? {};
  const filter = useOwnUnlessSupervisor(selectedFilter);
  const entryList = useEntries(filter);
  const total = useEntryTotal(filter);
  const exportEntries = useExportEntries(filter);
  const refreshControl = useRefreshControl();
  const hasSynced = Boolean(useFacts()?.lastSyncAt);
  const isFiltered = Object.values(selectedFilter).some(Boolean);

  const setFilter = (value: EntryFilter) => navigation.setParams({ filter: value });

  function renderEmptyState() {
    if (isFiltered) {
      return (
        <EmptyState
          icon="filter"
          {...t('entries.noMatch', { returnObjects: true })}
          action={{ label: t('common.clearFilters'), onPress: () => setFilter({}) }}
        />
      );
    }
    const action = {
      icon: 'gas-pump',
      label: t('entries.logFirst'),
      onPress: () => navigation.navigate('AssetPicker'),
    };
    return (
      <EmptyState
        icon="receipt"
        {...t(hasSynced ? 'entries.empty' : 'entries.notLoaded', { returnObjects: true })}
        action={action}
      />
    );
  }

  const exportButton = (
    <Button
      variant="text"
      icon="file-export"
      label={t('entries.export')}
      onPress={exportEntries.mutate}
      isDisabled={!total?.count}
      isLoading={exportEntries.isPending}
    />
  );

  return (
    <TabScreen title={t('tabs.Entries')} headerAction={exportButton}>
      <View className={`${PAGE_CLASS} -mt-2 px-4`}>
        <EntryFilters filter={selectedFilter} onChange={setFilter} />
        <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-x-3 py-1.5">
          <AppText variant="label" tone="muted">
            {total && t('entries.count', { count: total.count, formatted: formatNumber(total.count) })}
          </AppText>
          <AppText variant="strong">
            {total && t('entries.total', { litres: formatLitres(total.litres) })}
          </AppText>
        </View>
      </View>
      <RecordList
        list={entryList}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <EntryListItem item={item} showsAuthor={isSupervisor} />}
        header={
          filter.state && filter.state !== 'synced' ? (
            <QueuedChanges state={filter.state} />
          ) : (
            <HistoryProgress />
          )
        }
        emptyState={renderEmptyState()}
        refreshControl={refreshControl}
      />
    </TabScreen>
  );
}
