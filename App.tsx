import './src/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { WatermarkCanvas } from './src/components/attachments/WatermarkCanvas';
import { ConfirmationHost } from './src/components/ConfirmationHost';
import { ToastHost } from './src/components/ToastHost';
import type { Device } from './src/device';
import { DeviceContext } from './src/hooks/useDevice';
import { RootNavigator } from './src/navigation/RootNavigator';
import { queryClient } from './src/services/workspace/queryClient';
import { syncInBackground } from './src/services/workspace/current';
import { watchNetwork } from './src/store/syncStatus';
import { ThemeRoot } from './src/theme/ThemeRoot';

/** Call as the bundle loads: the system can start the app for its background task alone, with no screen. */
export function createApp(device: Device) {
  void preventAutoHideAsync();
  watchNetwork(device.network);
  device.background.schedule(() => syncInBackground(device));

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <DeviceContext value={device}>
              <QueryClientProvider client={queryClient}>
                <ThemeRoot>
                  <WatermarkCanvas />
                  <RootNavigator />
                  <ConfirmationHost />
                  <ToastHost />
                </ThemeRoot>
              </QueryClientProvider>
            </DeviceContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
