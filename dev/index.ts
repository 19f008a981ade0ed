import '../global.css';
import './browser.css';

import { prepareZXingModule } from 'barcode-detector';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { enableScreens } from 'react-native-screens';
import barcodeDecoder from 'zxing-wasm/reader/zxing_reader.wasm';

import { createApp } from '../App';
import { portableAdapters } from '../src/device';
import { background } from './device/background';
import { readBundledAsset } from './device/bundledAssets';
import { DateField } from './device/DateField';
import { openFileStore } from './device/files';
import { outlets } from './device/outlets';

// Hides inactive screens, which is the default on phones.
enableScreens();

// By default the browser's barcode decoder is downloaded from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(barcodeDecoder).uri } });

// The exported build has no fixed server address: the browser tests proxy /api on the page's own origin.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? `${window.location.origin}/api`;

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
