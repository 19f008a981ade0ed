import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlertView } from '../../db/alerts/queries';
import { useNameOf } from '../../hooks/usePeople';
import { Badge } from '../Badge';
import { IconLabel } from '../IconLabel';
import { SyncStateBadge } from '../sync/SyncStateBadge';
import { ALERT_STATUS_STYLES } from './alertStyles';

/** An alert's status, the sync state of its queued actions, and its assignee. */
export function AlertStatusRow({ alert, state }: Pick<AlertView, 'alert' | 'state'>) {
  const { t } = useTranslation();
  const getName = useNameOf();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Badge {...ALERT_STATUS_STYLES[alert.status]} label={t(`alerts.statuses.${alert.status}`)} />
      {state && <SyncStateBadge state={state} />}
      <IconLabel icon="user" label={alert.assigneeId ? getName(alert.assigneeId) : t('alerts.unassigned')} />
    </View>
  );
}
