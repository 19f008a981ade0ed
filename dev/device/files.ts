import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from '../../src/device/files';
import { encodeBase64 } from './base64';

/** Stand-in for the documents directory. Files are kept in IndexedDB, so they survive a reload. */
export function openFileStore(directoryName: string): FileStore {
  const store = createStore(`brimlog-files-${directoryName}`, 'files');
  const objectUrls = new Map<string, string>();

  async function readBlob(name: string) {
    const bytes = await get<Uint8Array<ArrayBuffer>>(name, store);
    return bytes ? new Blob([bytes]) : null;
  }

  return {
    async keep(sourceUri, name) {
      const response = await fetch(sourceUri);
      const bytes = new Uint8Array(await response.arrayBuffer());
      await set(name, bytes, store);
      return bytes.length;
    },
    write: (name, bytes) => set(name, bytes, store),
    async uri(name) {
      const blob = await readBlob(name);
      if (!blob) return null;
      const url = objectUrls.get(name) ?? URL.createObjectURL(blob);
      objectUrls.set(name, url);
      return url;
    },
    async base64(name) {
      const blob = await readBlob(name);
      if (!blob) throw new Error(`File not found: directoryName=${directoryName} name=${name}`);
      return encodeBase64(blob);
    },
    formPart: readBlob,
    list: () => keys<string>(store),
    remove: (name) => del(name, store),
  };
}
