import { Asset } from 'expo-asset';

import { encodeBase64 } from './base64';

export async function readBundledAsset(assetModule: number) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return encodeBase64(await response.blob());
}
