import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertListItem } from '../../components/alerts/AlertListItem';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { EntryListItem } from '../../components/entries/EntryListItem';
import { MenuRow } from '../../components/Menu';
import { Section } from '../../components/Section';
import { useAssetAlerts } from '../../hooks/useAlerts';
import { useAssetEntries } from '../../hooks/useEntries';

const ROW_COUNT_STEP = 20;

/** Limits an inline list. Query `queryLimit` rows: the extra one indicates that more exist. */
function useExpandableList(initialRowCount: number) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  const renderRows = (rows: ReactNode[]) => (
    <>
      {rows.slice(0, rowCount)}
      {rows.length > rowCount && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
  return { queryLimit: rowCount + 1, renderRows };
}

/** An asset's unresolved alerts and its recent entries by all users. */
export function AssetActivity({ assetId }: { assetId: string }) {
  const { t } = useTranslation();
  const alertList = useExpandableList(3);
  const entryList = useExpandableList(5);
  const alerts = useAssetAlerts(assetId, alertList.queryLimit);
  const entries = useAssetEntries(assetId, entryList.queryLimit);
  if (!alerts || !entries) return null;
  return (
    <>
      {alerts.length > 0 && (
        <Section title={t('assets.openAlerts')}>
          {alertList.renderRows(alerts.map((item) => <AlertListItem key={item.alert.id} item={item} />))}
        </Section>
      )}
      <Section title={t('assets.recentEntries')}>
        {entryList.renderRows(
          entries.map((item) => <EntryListItem key={item.entry.id} item={item} showsAuthor />),
        )}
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
      </Section>
    </>
  );
}
