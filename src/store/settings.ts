import { uniq } from 'es-toolkit';

import type { PhotoQuality } from '../services/photos/layout';
import { persisted } from './persisted';

const RECENT_ASSETS = 4;

export const THEMES = ['dark', 'light', 'system'] as const;

interface Settings {
  theme: (typeof THEMES)[number];
  photoQuality: PhotoQuality;
  /** By user, latest first. */
  recentAssetIds: Record<string, string[] | undefined>;
}

export const useSettings = persisted<Settings>('brimlog.settings', {
  theme: 'dark',
  photoQuality: 'standard',
  recentAssetIds: {},
});

export const rememberAsset = (userId: string, assetId: string) =>
  useSettings.setState(({ recentAssetIds: recent }) => ({
    recentAssetIds: {
      ...recent,
      [userId]: uniq([assetId, ...(recent[userId] ?? [])]).slice(0, RECENT_ASSETS),
    },
  }));
