import { useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** Tab scenes are transparent, so that all of them share one backdrop. */
export const TAB_SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } };

/** Hides an inactive scene, which would otherwise be visible through the active one. */
function TabScene({ children }: PropsWithChildren) {
  const route = useRoute();
  const isActive = useNavigationState((state) => state.routes[state.index]?.key === route.key);
  return (
    <View className={isActive ? 'flex-1' : 'hidden'}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </View>
  );
}

export const renderTabLayout = ({ children }: PropsWithChildren) => <TabScene>{children}</TabScene>;
