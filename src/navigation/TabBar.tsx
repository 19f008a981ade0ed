import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { PAGE_CLASS } from '../components/Screen';
import { Touchable } from '../components/Touchable';
import { useOpenAlerts } from '../hooks/useAlerts';
import { useIsSupervisor } from '../hooks/usePeople';
import { useTheme } from '../theme/useTheme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, string> = {
  Home: 'home',
  Entries: 'list-ul',
  Alerts: 'bell',
  Assets: 'truck',
};
const MAX_BADGE_COUNT = 99;

function CountBadge({ count }: { count: number }) {
  return (
    <View className="absolute left-1/2 top-1 ml-0.5 min-w-5 items-center rounded-full border-2 border-surface bg-primary px-1">
      <AppText variant="tab" tone="coal" maxFontSizeMultiplier={1}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const openAlerts = useOpenAlerts();
  const alertCount = useIsSupervisor() ? openAlerts?.all : openAlerts?.mine;

  function renderTab(name: keyof TabParamList, badgeCount = 0) {
    const isSelected = state.routeNames[state.index] === name;
    const tone = isSelected ? 'amber' : 'muted';
    const label = t(`tabs.${name}`);
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        aria-label={badgeCount > 0 ? t('tabs.withCount', { label, total: badgeCount }) : label}
        onPress={() => navigation.navigate(name, undefined, { merge: true })}
        className="flex-1 items-center justify-center gap-1 pb-2 pt-2.5"
      >
        <Icon name={TAB_ICONS[name]} tone={tone} size={19} />
        <AppText variant="tab" tone={tone} maxFontSizeMultiplier={1.3} numberOfLines={1}>
          {label}
        </AppText>
        {badgeCount > 0 && <CountBadge count={badgeCount} />}
      </Touchable>
    );
  }

  return (
    <View className="items-center border-t border-line bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className={`${PAGE_CLASS} flex-row`}>
        {renderTab('Home')}
        {renderTab('Entries')}
        <View className="w-18" />
        {renderTab('Alerts', alertCount)}
        {renderTab('Assets')}
      </View>
      <Touchable
        aria-label={t('refuel.new')}
        onPress={() => navigation.navigate('AssetPicker')}
        className="absolute -top-5 h-16 w-16 items-center justify-center rounded-full border-4 border-background bg-primary"
        style={{ boxShadow: `0 2px 14px ${palette.primary}77` }}
      >
        <Icon name="plus" tone="coal" size={22} />
      </Touchable>
    </View>
  );
}
