import { Directory, File, Paths } from 'expo-file-system';

/** One user's directory of photos and documents. Names are relative to it. */
export interface FileStore {
  /** Copies in a file that a picker or the camera made, and gives its size. */
  keep(sourceUri: string, name: string): Promise<number>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Null if the file is not there. */
  uri(name: string): Promise<string | null>;
  base64(name: string): Promise<string>;
  /** What FormData takes in order to upload the file, or null if it is not there. */
  formPart(name: string, mime: string): Promise<Blob | null>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export function openFileStore(directoryName: string): FileStore {
  // The documents directory, because the system empties the cache directory when space is short.
  const directory = new Directory(Paths.document, directoryName);
  directory.create({ idempotent: true });
  const file = (name: string) => new File(directory, name);

  return {
    async keep(sourceUri, name) {
      await new File(sourceUri).copy(file(name));
      return file(name).size;
    },
    write: async (name, bytes) => file(name).write(bytes),
    uri: async (name) => (file(name).exists ? file(name).uri : null),
    base64: (name) => file(name).base64(),
    async formPart(name, type) {
      const uri = await this.uri(name);
      // React Native's XMLHttpRequest, which axios uses, reads a part of this shape straight from the disk.
      return uri === null ? null : ({ uri, name, type } as unknown as Blob);
    },
    list: async () => directory.list().map((item) => item.name),
    async remove(name) {
      if (file(name).exists) file(name).delete();
    },
  };
}
