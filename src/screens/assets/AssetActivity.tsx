import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertListItem } from '../../components/alerts/AlertListItem';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { EntryListItem } from '../../components/entries/EntryListItem';
import { MenuRow } from '../../components/Menu';
import { Section } from '../../components/Section';
import { useAlerts } from '../../hooks/useAlerts';
import { useAssetEntries } from '../../hooks/useEntries';

const INITIAL_ENTRY_COUNT = 5;
const ENTRY_COUNT_STEP = 20;

/** An asset's unresolved alerts and its recent entries by all users. */
export function AssetActivity({ assetId }: { assetId: string }) {
  const { t } = useTranslation();
  const [entryLimit, setEntryLimit] = useState(INITIAL_ENTRY_COUNT);
  const alerts = useAlerts({ assetId, unresolved: true }).data ?? [];
  // One extra row indicates whether more entries exist.
  const entries = useAssetEntries(assetId, entryLimit + 1);
  if (!entries) return null;
  return (
    <>
      {alerts.length > 0 && (
        <Section title={t('assets.openAlerts')}>
          {alerts.map((item) => (
            <AlertListItem key={item.alert.id} item={item} />
          ))}
        </Section>
      )}
      <Section title={t('assets.recentEntries')}>
        {entries.slice(0, entryLimit).map((item) => (
          <EntryListItem key={item.entry.id} item={item} showsAuthor />
        ))}
        {entries.length === 0 && (
          <CardList>
            <MenuRow
              icon="receipt"
              tint="muted"
              label={t('entries.empty.title')}
              description={t('assets.noEntriesHint')}
            />
          </CardList>
        )}
        {entries.length > entryLimit && (
          <Button
            variant="secondary"
            label={t('common.showMore')}
            onPress={() => setEntryLimit(entryLimit + ENTRY_COUNT_STEP)}
          />
        )}
      </Section>
    </>
  );
}
