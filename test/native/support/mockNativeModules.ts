import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<any>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { serverUrl: 'https://brimlog.example' } },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ decimalSeparator: '.', digitGroupingSeparator: ',' }],
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));
jest.mock('expo-camera', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('@expo/dom-webview', () => ({}));

// Real SQLite behind the subset of the expo-sqlite API that the adapter calls.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { Database } = await jest.requireActual<any>('sql.js/dist/sql-wasm-inline.js')();
    const database = new Database();
    return {
      execAsync: async (sql: string) => void database.exec(sql),
      prepareAsync: async (sql: string) => ({
        async executeForRawResultAsync(params: unknown[]) {
          const rows = database.exec(sql, params)[0]?.values ?? [];
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: jest.fn(),
      }),
    };
  },
}));

// Metro compiles this file in a real build. Tests call registerNativeStyles instead.
jest.mock('../../../global.css', () => ({}));

// Metro turns this file into an asset id.
jest.mock('pdfjs-dist/wasm/openjpeg.wasm', () => 1);
