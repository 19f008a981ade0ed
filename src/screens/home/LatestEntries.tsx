import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadError } from '../../components/EmptyState';
import { EntryListItem } from '../../components/entries/EntryListItem';
import { Section } from '../../components/Section';
import { useHasAssets } from '../../hooks/useAssets';
import { useEntries, useOwnUnlessSupervisor } from '../../hooks/useEntries';
import { useIsSupervisor } from '../../hooks/usePeople';
import { useFacts } from '../../hooks/useSync';
import { SetupCard } from './SetupCard';

const LATEST_ENTRY_COUNT = 5;

export function LatestEntries() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  const hasAssets = useHasAssets();
  const hasSynced = Boolean(useFacts()?.lastSyncAt);
  const { data: items, error, refetch } = useEntries(useOwnUnlessSupervisor(), LATEST_ENTRY_COUNT);

  if (error) return <LoadError error={error} onRetry={refetch} />;
  if (!items || hasAssets === undefined) return null;
  if (items.length === 0) {
    if (!hasSynced)
      return (
        <EmptyState
          icon="cloud-download-alt"
          tint="blue"
          {...t('entries.notLoaded', { returnObjects: true })}
        />
      );
    if (isSupervisor && !hasAssets) return <SetupCard />;
    return <EmptyState icon="receipt" {...t('entries.empty', { returnObjects: true })} />;
  }

  const openAllEntries = () => navigation.navigate('Tabs', { screen: 'Entries', params: { filter: {} } });
  return (
    <Section title={t('home.latestEntries')} link={{ label: t('common.seeAll'), onPress: openAllEntries }}>
      {items.map((item) => (
        <EntryListItem key={item.entry.id} item={item} showsAuthor={isSupervisor} />
      ))}
    </Section>
  );
}
