import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { AssetsScreen } from '../screens/assets/AssetsScreen';
import { EntriesScreen } from '../screens/entries/EntriesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TabBar } from './TabBar';
import { renderTabLayout, TAB_SCREEN_OPTIONS } from './tabLayout';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={TAB_SCREEN_OPTIONS}
      screenLayout={renderTabLayout}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Entries" component={EntriesScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Assets" component={AssetsScreen} />
    </Tab.Navigator>
  );
}
