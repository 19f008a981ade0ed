import { useTranslation } from 'react-i18next';

import type { StatusStyle } from '../../components/Badge';
import { Section } from '../../components/Section';
import { SYNC_STATE_STYLES } from '../../components/sync/SyncStateBadge';
import { Timeline } from '../../components/Timeline';
import type { EntryDetail } from '../../db/entries/queries';
import type { SyncEvent } from '../../db/queue/types';

const LOCAL_EVENT_STYLE: StatusStyle = { icon: 'mobile-alt', tint: 'muted' };

const EVENT_STYLES: Partial<Record<SyncEvent, StatusStyle>> = {
  synced: SYNC_STATE_STYLES.synced,
  unanswered: SYNC_STATE_STYLES.pending,
  exhausted: SYNC_STATE_STYLES.failed,
  refused: SYNC_STATE_STYLES.failed,
  conflict: SYNC_STATE_STYLES.failed,
  file: SYNC_STATE_STYLES.failed,
};

export function SyncHistory({ detail: { entry, history } }: { detail: EntryDetail }) {
  const { t } = useTranslation();
  // An entry from another phone has no local log, only the server's `receivedAt`.
  const events =
    history.length > 0 ? history : [{ id: 0, event: 'synced' as const, detail: null, at: entry.receivedAt }];
  const items = events.map(({ id, event, detail, at }) => ({
    id,
    detail,
    timestamp: at,
    title: t(`sync.events.${event}`),
    ...(EVENT_STYLES[event] ?? LOCAL_EVENT_STYLE),
  }));
  return (
    <Section title={t('sync.history')}>
      <Timeline items={items} />
    </Section>
  );
}
