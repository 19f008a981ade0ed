import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Permission } from './permission';

export interface Picture {
  uri: string;
  source: 'camera' | 'gallery';
  exif?: Record<string, unknown> | null;
}

export interface PickedDocument {
  uri: string;
  name: string;
  size?: number;
}

interface Pickers {
  askForCamera(): Promise<Permission>;
  /** These open the system's own pickers, which need no permission. Null means that the user backed out. */
  picture(): Promise<Picture | null>;
  pdf(): Promise<PickedDocument | null>;
}

export const pickers: Pickers = {
  askForCamera: () => Camera.requestCameraPermissionsAsync(),
  async picture() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images', exif: true, quality: 1 }))
      .assets?.[0];
    return asset ? { uri: asset.uri, exif: asset.exif, source: 'gallery' } : null;
  },
  pdf: async () => (await getDocumentAsync({ type: 'application/pdf' })).assets?.[0] ?? null,
};
