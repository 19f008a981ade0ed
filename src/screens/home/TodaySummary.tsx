import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { GradientCard } from '../../components/GradientCard';
import { Icon, IconDisc } from '../../components/Icon';
import { SYNC_STATE_STYLES } from '../../components/sync/SyncStateBadge';
import { Touchable } from '../../components/Touchable';
import { SYNC_STATES, type SyncState } from '../../db/queue/types';
import { useToday } from '../../hooks/useEntries';
import { useFacts, useSyncNow } from '../../hooks/useSync';
import { formatMoment } from '../../utils/dates';
import { formatLitres, formatNumber } from '../../utils/numbers';

const LOADING_PLACEHOLDER = '–';
/** The character count that fits a 320 dp screen at the largest text style. */
const MAX_HERO_LENGTH = 9;

function StateCount({ state, count }: { state: SyncState; count: number | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t(`states.${state}`);
  const countText = count === undefined ? LOADING_PLACEHOLDER : formatNumber(count);
  return (
    <Touchable
      aria-label={`${countText} ${label}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Entries', params: { filter: { state } } })}
      className="min-w-[22%] grow items-center rounded-input bg-black/20 px-1 py-2"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={SYNC_STATE_STYLES[state].icon} tone="white" size={12} />
        <AppText variant="title" tone="white">
          {countText}
        </AppText>
      </View>
      <AppText variant="caption" tone="white">
        {label}
      </AppText>
    </Touchable>
  );
}

export function TodaySummary() {
  const { t } = useTranslation();
  const today = useToday();
  const lastSyncAt = useFacts()?.lastSyncAt;
  const syncNow = useSyncNow();
  const litresText = today ? formatLitres(today.litres) : LOADING_PLACEHOLDER;
  return (
    <GradientCard gradient="blue" className="rounded-hero px-4 pt-4">
      <View className="flex-row items-center gap-3.5 pb-3">
        <IconDisc name="tint" tint="white" size="medium" />
        <View className="flex-1">
          <AppText variant="label" tone="white">
            {t('home.todayLitres')}
          </AppText>
          <AppText
            variant={litresText.length > MAX_HERO_LENGTH ? 'display' : 'hero'}
            tone="white"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {litresText}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {SYNC_STATES.map((state) => (
          <StateCount key={state} state={state} count={today?.counts[state]} />
        ))}
      </View>
      <View className="-mr-3 flex-row items-center">
        <AppText variant="secondary" tone="white" className="flex-1">
          {lastSyncAt ? t('home.lastSync', { time: formatMoment(lastSyncAt) }) : t('home.neverSynced')}
        </AppText>
        <IconButton
          icon="sync-alt"
          tone="white"
          label={t('home.syncNow')}
          onPress={syncNow.mutate}
          isLoading={syncNow.isPending}
        />
      </View>
    </GradientCard>
  );
}
