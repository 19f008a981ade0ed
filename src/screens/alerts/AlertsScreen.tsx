import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { PAGE_CLASS, TabScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOpenAlerts } from '../../hooks/useAlerts';
import { useIsSupervisor } from '../../hooks/usePeople';
import { renderTabLayout, TAB_SCREEN_OPTIONS } from '../../navigation/tabLayout';
import type { AlertTabParamList, TabProps } from '../../navigation/types';
import { formatNumber } from '../../utils/numbers';
import { AlertList } from './AlertList';

const AlertTab = createBottomTabNavigator<AlertTabParamList>();

function AlertTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const openAlerts = useOpenAlerts();
  if (state.routes.length === 1) return null;

  const appendCount = (label: string, count = 0) => (count > 0 ? `${label} (${formatNumber(count)})` : label);
  return (
    <View className={`${PAGE_CLASS} px-4 pb-1`}>
      <SegmentedControl
        label={t('tabs.Alerts')}
        options={[
          { value: 'Mine', label: appendCount(t('alerts.mine'), openAlerts?.mine) },
          { value: 'All', label: appendCount(t('common.all'), openAlerts?.all) },
        ]}
        value={state.routeNames[state.index] ?? 'Mine'}
        onChange={(routeName) => navigation.navigate(routeName)}
      />
    </View>
  );
}

export function AlertsScreen({ navigation }: TabProps<'Alerts'>) {
  const { t } = useTranslation();
  const isSupervisor = useIsSupervisor();
  const raiseButton = (
    <Button
      variant="text"
      icon="plus"
      label={t('alerts.new')}
      onPress={() => navigation.navigate('RaiseAlert')}
    />
  );
  return (
    <TabScreen title={t('tabs.Alerts')} headerAction={isSupervisor && raiseButton}>
      <AlertTab.Navigator
        tabBar={(props) => <AlertTabBar {...props} />}
        screenOptions={{ ...TAB_SCREEN_OPTIONS, tabBarPosition: 'top' }}
        screenLayout={renderTabLayout}
        backBehavior="none"
      >
        <AlertTab.Screen name="Mine">{() => <AlertList onlyMine />}</AlertTab.Screen>
        {isSupervisor && <AlertTab.Screen name="All">{() => <AlertList onlyMine={false} />}</AlertTab.Screen>}
      </AlertTab.Navigator>
    </TabScreen>
  );
}
