import type { ComponentType } from 'react';

import type { Background } from './background';
import { databases } from './databases';
import type { DateFieldProps } from './DateField';
import type { FileStore } from './files';
import { imaging } from './imaging';
import { locator } from './locator';
import { network } from './network';
import type { Outlets } from './outlets';
import { pickers } from './pickers';

/** The adapters whose libraries run wherever Expo does. */
export const portableAdapters = { databases, network, locator, pickers, imaging };

/** Everything that the app needs from a phone. The entry point hands it in. */
export type Device = typeof portableAdapters & {
  serverUrl: string;
  background: Background;
  openFileStore: (name: string) => FileStore;
  readBundledAsset: (assetModule: number) => Promise<string>;
  outlets: Outlets;
  DateField: ComponentType<DateFieldProps>;
};
