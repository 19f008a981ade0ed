import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Returns the content of a file that is bundled with the app, as base64. */
export async function readBundledAsset(assetModule: number) {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Bundled asset has no local file: name=${name}`);
  return new File(localUri).base64();
}
