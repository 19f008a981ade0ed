import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

import type { Permission } from './permission';

/** The ways in which something leaves the app. */
export interface Outlets {
  /** Saves only if the answer says that it was granted. */
  savePicture(uri: string, name: string): Promise<Permission>;
  /** False if the user backed out of choosing a folder. */
  savePdf(uri: string, name: string): Promise<boolean>;
  shareCsv(name: string, content: string): Promise<void>;
  shareText(message: string): Promise<unknown>;
  sharePage(html: string): Promise<void>;
  printPage(html: string): Promise<unknown>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

const PAGE_MARGINS = { left: 28, right: 28, top: 28, bottom: 28 };

/** These libraries report a dialog that the user closed as an error. */
const unlessDismissed = (code: string) => (error: Error & { code?: string }) => {
  if (!error.code?.endsWith(code)) throw error;
};

export const outlets: Outlets = {
  async savePicture(uri, name) {
    const permission = await requestPermissionsAsync(true, []);
    if (!permission.granted) return permission;
    const copy = new File(Paths.cache, name);
    await new File(uri).copy(copy, { overwrite: true });
    await Asset.create(copy.uri).finally(() => copy.delete());
    return permission;
  },
  async savePdf(uri, name) {
    const folder = await Directory.pickDirectoryAsync().catch(unlessDismissed('CANCELLED'));
    folder?.createFile(name, 'application/pdf').write(await new File(uri).bytes());
    return Boolean(folder);
  },
  async shareCsv(name, content) {
    const file = new File(Paths.cache, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  openSettings: () => Linking.openSettings(),
  shareText: (message) => Share.share({ message }),
  async sharePage(html) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  printPage: (html) => printAsync({ html, margins: PAGE_MARGINS }).catch(unlessDismissed('PRINT_INCOMPLETE')),
};
