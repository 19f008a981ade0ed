import type { FileStore } from '../../src/device/files';

/** A `FileStore` in memory. `keep` accepts data: URIs. */
export function createMemoryFileStore(): FileStore {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    async keep(sourceUri, name) {
      const bytes = new Uint8Array(await (await fetch(sourceUri)).arrayBuffer());
      files.set(name, bytes);
      return bytes.length;
    },
    write: async (name, bytes) => void files.set(name, bytes),
    uri: async (name) => (files.has(name) ? `memory:${name}` : null),
    base64: async (name) => Buffer.from(files.get(name)!).toString('base64'),
    formPart: async (name) => (files.has(name) ? new Blob([files.get(name)!]) : null),
    list: async () => [...files.keys()],
    remove: async (name) => void files.delete(name),
  };
}
