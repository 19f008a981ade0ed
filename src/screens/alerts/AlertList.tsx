import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ALERT_STATUSES, ALERT_TYPES, type AlertStatus, type AlertType } from '../../../domain/alert';
import { AlertListItem } from '../../components/alerts/AlertListItem';
import { ChipRow } from '../../components/Chip';
import { FilterChip } from '../../components/FilterChip';
import { IconLabel } from '../../components/IconLabel';
import { RecordList } from '../../components/RecordList';
import { PAGE_CLASS } from '../../components/Screen';
import { SectionHeading } from '../../components/Section';
import { ConnectionBanner } from '../../components/sync/ConnectionBanner';
import { QueuedChanges } from '../../components/sync/QueuedChanges';
import type { AlertView } from '../../db/alerts/queries';
import { useAlerts } from '../../hooks/useAlerts';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useFacts } from '../../hooks/useSync';
import { formatMoment } from '../../utils/dates';
import { NoAlertsState } from './NoAlertsState';

export function AlertList({ onlyMine }: { onlyMine: boolean }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<AlertStatus>();
  const [type, setType] = useState<AlertType>();
  const alertList = useAlerts({ onlyMine, status, type });
  const refreshedAt = useFacts()?.alertsRefreshedAt;
  const refreshControl = useRefreshControl();

  function clearFilters() {
    setStatus(undefined);
    setType(undefined);
  }

  function getSection({ alert, mine }: AlertView) {
    if (alert.status === 'resolved') return 'resolved';
    return onlyMine && mine ? mine : 'unresolved';
  }

  function renderAlert(item: AlertView, index: number) {
    const previousItem = alertList.data?.[index - 1];
    const startsSection = !previousItem || getSection(previousItem) !== getSection(item);
    return (
      <View className="gap-2">
        {startsSection && <SectionHeading title={t(`alerts.sections.${getSection(item)}`)} />}
        <AlertListItem item={item} />
      </View>
    );
  }

  return (
    <>
      <View className={`${PAGE_CLASS} px-4`}>
        <ChipRow>
          <FilterChip
            title={t('alerts.status')}
            icon="tasks"
            anyLabel={t('alerts.anyStatus')}
            options={ALERT_STATUSES.map((value) => ({ value, label: t(`alerts.statuses.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
          <FilterChip
            title={t('alerts.type')}
            icon="tag"
            anyLabel={t('alerts.anyType')}
            options={ALERT_TYPES.map((value) => ({ value, label: t(`alerts.types.${value}`) }))}
            value={type}
            onChange={setType}
          />
        </ChipRow>
      </View>
      <RecordList
        list={alertList}
        keyExtractor={({ alert }) => alert.id}
        renderItem={({ item, index }) => renderAlert(item, index)}
        refreshControl={refreshControl}
        emptyState={
          <NoAlertsState onlyMine={onlyMine} onClearFilters={status || type ? clearFilters : undefined} />
        }
        header={
          <View className="gap-2 pt-1">
            <ConnectionBanner message={t('alerts.offline')} />
            {refreshedAt && (
              <IconLabel
                icon="history"
                label={t('alerts.lastRefresh', { time: formatMoment(refreshedAt) })}
              />
            )}
            <QueuedChanges state="failed" subject="alert" />
          </View>
        }
      />
    </>
  );
}
