import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { JobState, Subject } from '../../db/queue/types';
import { useOtherChanges } from '../../hooks/useSync';
import { AppText } from '../AppText';
import { IconDisc } from '../Icon';
import { ListItem } from '../ListItem';
import { SyncStateBadge } from './SyncStateBadge';

/** Lists queued assets and alert actions in `state`, optionally of one `subject` only. */
export function QueuedChanges({ state, subject }: { state: JobState; subject?: Subject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changes = useOtherChanges(state).filter(({ job }) => !subject || job.subject === subject);
  if (changes.length === 0) return null;
  return (
    <View className="gap-2">
      {changes.map(({ job, alert, assetCode }) => (
        <ListItem
          key={job.id}
          isHighlighted={state === 'failed'}
          onPress={() => navigation.navigate(alert ? 'AlertDetail' : 'AssetDetail', { id: job.subjectId })}
        >
          <IconDisc name={alert ? 'bell' : 'truck'} />
          <View className="flex-1">
            <AppText variant="strong">
              {alert
                ? t('sync.alertChange', { title: alert.title })
                : t('sync.newAsset', { code: assetCode ?? '' })}
            </AppText>
            {job.lastError !== null && (
              <AppText variant="secondary" tone="muted">
                {job.lastError}
              </AppText>
            )}
          </View>
          <SyncStateBadge state={state} />
        </ListItem>
      ))}
    </View>
  );
}
