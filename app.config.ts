import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const NAVY = '#0d1527';
const APP_ID = process.env.BRIMLOG_APP_ID ?? 'app.brimlog.mobile';
const CAMERA = 'Brimlog uses the camera to scan asset labels and to photograph receipts and meters.';
const PHOTOS = 'Brimlog attaches the receipt and meter photos that you choose from your library.';

const serverUrl = process.env.BRIMLOG_SERVER_URL ?? '';
if (!serverUrl.startsWith(process.env.NODE_ENV === 'production' ? 'https://' : 'http')) {
  throw new Error(
    'Set BRIMLOG_SERVER_URL to the address of your Brimlog server. A release build needs https://.',
  );
}

const config: ExpoConfig = {
  name: 'Brimlog',
  slug: 'brimlog',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  icon: './assets/icon.png',
  extra: { serverUrl },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    // A restored copy of the queue would act as a second phone with the same token.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-background-task',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: NAVY }],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA, photosPermission: PHOTOS, microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Brimlog records where a refuel took place, and stamps that on its photos.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Brimlog adds a photo to your library when you choose “Save to device”.',
        photosPermission: PHOTOS,
        granularPermissions: [],
      },
    ],
  ],
};

export default config;
