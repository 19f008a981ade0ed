import { useTranslation } from 'react-i18next';

import type { AlertEvent } from '../../../domain/alert';
import { ALERT_STATUS_STYLES } from '../../components/alerts/alertStyles';
import type { StatusStyle } from '../../components/Badge';
import { Section } from '../../components/Section';
import { SYNC_STATE_STYLES } from '../../components/sync/SyncStateBadge';
import { Timeline, type TimelineItem } from '../../components/Timeline';
import type { AlertDetail } from '../../db/alerts/queries';
import { useNameOf } from '../../hooks/usePeople';

export function AlertHistory({ alert, jobs }: Pick<AlertDetail, 'alert' | 'jobs'>) {
  const { t } = useTranslation();
  const getName = useNameOf();

  function describeEvent({
    action,
    actorId,
    assigneeId,
    status,
  }: AlertEvent): StatusStyle & { title: string } {
    const name = getName(actorId);
    if (status)
      return {
        ...ALERT_STATUS_STYLES[status],
        title: t('alerts.events.status', { name, status: t(`alerts.statuses.${status}`) }),
      };
    if (action === 'assigned')
      return {
        icon: 'user-plus',
        tint: 'blue',
        title: t('alerts.events.assigned', { name, assignee: getName(assigneeId) }),
      };
    if (action === 'reported')
      return { icon: 'redo', tint: 'muted', title: t('alerts.events.reported', { name }) };
    return {
      icon: 'bell',
      tint: 'muted',
      title: actorId ? t('alerts.events.created', { name }) : t('alerts.events.automatic'),
    };
  }

  function toTimelineItem(event: AlertEvent): TimelineItem {
    const item = { ...describeEvent(event), id: event.id, detail: event.note, timestamp: event.at };
    const queuedJob = jobs.find(({ work }) => work.kind === 'actOnAlert' && work.actionId === event.id);
    if (!queuedJob) return item;
    return {
      ...item,
      ...SYNC_STATE_STYLES[queuedJob.state],
      title: `${item.title} · ${t(`states.${queuedJob.state}`)}`,
    };
  }

  return (
    <Section title={t('alerts.history')}>
      <Timeline items={alert.events.map(toTimelineItem).reverse()} />
    </Section>
  );
}
