import { DarkTheme, DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';

import { Backdrop } from '../components/Backdrop';
import { useTheme } from '../theme/useTheme';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import type { StackParamList } from './types';

export const Stack = createStackNavigator<StackParamList>();

export function NavigationRoot({
  initialState,
  children,
}: PropsWithChildren<{ initialState?: InitialState }>) {
  const { scheme, palette } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };
  return (
    <NavigationContainer theme={theme} initialState={initialState} onReady={hideSplashScreen}>
      {children}
    </NavigationContainer>
  );
}

function renderScreenLayout({ children }: PropsWithChildren) {
  return (
    <Backdrop>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </Backdrop>
  );
}

export function AppStack({ children }: PropsWithChildren) {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      screenLayout={renderScreenLayout}
    >
      {children}
    </Stack.Navigator>
  );
}
