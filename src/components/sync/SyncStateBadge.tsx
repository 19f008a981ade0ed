import { useTranslation } from 'react-i18next';

import type { SyncState } from '../../db/queue/types';
import { Badge, type StatusStyle } from '../Badge';

export const SYNC_STATE_STYLES: Record<SyncState, StatusStyle> = {
  synced: { icon: 'check-circle', tint: 'green' },
  pending: { icon: 'clock', tint: 'amber' },
  syncing: { icon: 'sync-alt', tint: 'blue' },
  failed: { icon: 'exclamation-circle', tint: 'red' },
};

export function SyncStateBadge({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  return <Badge {...SYNC_STATE_STYLES[state]} label={t(`states.${state}`)} />;
}
