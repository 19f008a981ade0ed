import { MEGABYTE } from '../../../domain/limits';
import type { Api } from '../../api';
import { fileNameOf, type AttachedFile, type FileSize } from '../../db/attachments/files';
import type { Repository } from '../../db/repository';
import type { FileStore } from '../../device/files';

/** Keeps the user's folder within `budget` bytes, not counting what has yet to be sent. */
export function createFileCache(repo: Repository, files: FileStore, api: Api, budget = 200 * MEGABYTE) {
  let open = true;

  async function trim() {
    if (open) for (const name of await repo.files.evict(budget)) await files.remove(name);
  }

  async function held(name: string) {
    const uri = await files.uri(name);
    if (uri) await repo.files.touch(name);
    return uri;
  }

  async function download(file: AttachedFile, size: FileSize) {
    const name = fileNameOf(file, size);
    const bytes = await api.attachments.download(file.id, size);
    await files.write(name, bytes).catch(async (error: unknown) => {
      await files.remove(name);
      throw error;
    });
    await repo.files.noteUse({ id: name, attachmentId: file.id, bytes: bytes.length });
    await trim();
    return files.uri(name);
  }

  return {
    trim,
    close: () => void (open = false),

    /** The file's address on this phone, once it is there. The full picture serves as its own preview. */
    load: async (file: AttachedFile, size: FileSize) =>
      (await held(fileNameOf(file))) ?? (await held(fileNameOf(file, size))) ?? download(file, size),

    /** For the start of the app: removes half-written downloads, and the photos of forms that were given up. */
    async clearStrays() {
      const present = await files.list();
      const inDraft = (await repo.draft.read())?.added.map((file) => fileNameOf(file)) ?? [];
      const known = new Set([...inDraft, ...(await repo.files.names())]);
      for (const name of present) if (!known.has(name)) await files.remove(name);
    },
  };
}
