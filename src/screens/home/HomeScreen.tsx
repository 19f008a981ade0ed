import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ScreenBody, TabScreen } from '../../components/Screen';
import { ConnectionBanner } from '../../components/sync/ConnectionBanner';
import { HistoryProgress } from '../../components/sync/HistoryProgress';
import { Touchable } from '../../components/Touchable';
import { Wordmark } from '../../components/Wordmark';
import { useMe } from '../../hooks/usePeople';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { TabProps } from '../../navigation/types';
import { ActionTiles } from './ActionTiles';
import { DraftBanner } from './DraftBanner';
import { FailedChangesBanner } from './FailedChangesBanner';
import { LatestEntries } from './LatestEntries';
import { TodaySummary } from './TodaySummary';

export function HomeScreen({ navigation }: TabProps<'Home'>) {
  const { t } = useTranslation();
  const me = useMe();
  const refreshControl = useRefreshControl();
  const settingsButton = (
    <Touchable
      aria-label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
      className="mr-1 items-center justify-center"
    >
      <Avatar name={me.displayName} />
    </Touchable>
  );
  return (
    <TabScreen title={<Wordmark variant="figure" />} headerAction={settingsButton}>
      <ScreenBody refreshControl={refreshControl} contentContainerClassName="-mt-3 pb-4">
        <ConnectionBanner message={t('sync.offlineHome')} />
        <DraftBanner />
        <TodaySummary />
        <FailedChangesBanner />
        <HistoryProgress />
        <ActionTiles />
        <LatestEntries />
      </ScreenBody>
    </TabScreen>
  );
}
