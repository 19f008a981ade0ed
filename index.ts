import './global.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from './App';
import { portableAdapters } from './src/device';
import { background } from './src/device/background';
import { readBundledAsset } from './src/device/bundledAssets';
import { DateField } from './src/device/DateField';
import { openFileStore } from './src/device/files';
import { outlets } from './src/device/outlets';

const serverUrl: string = Constants.expoConfig?.extra?.serverUrl;

registerRootComponent(
  createApp({
    ...portableAdapters,
    serverUrl,
    background,
    readBundledAsset,
    openFileStore,
    outlets,
    DateField,
  }),
);
