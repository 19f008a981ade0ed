import { fileTypeFromBuffer } from 'file-type';
import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';

const PREVIEW_EDGE = 320;
const SIGNATURE_BYTES = 4100;

export type Storage = Awaited<ReturnType<typeof openStorage>>;

async function flushFolder(folder: string) {
  // Windows cannot flush a folder, and its file system needs no such step.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export async function openStorage(root: string) {
  await mkdir(root, { recursive: true });
  await access(root, constants.W_OK);
  const locate = (storagePath: string) => path.join(root, storagePath);

  return {
    /** Streams a file to disk under a name of our own, and resolves once it would survive a power cut. */
    async receive(orgId: string, source: Readable) {
      const storagePath = `${orgId}/${randomUUID()}`;
      if (await mkdir(locate(orgId), { recursive: true })) await flushFolder(root);

      const hash = createHash('sha256');
      let head = Buffer.alloc(0);
      async function* inspect(chunks: AsyncIterable<Buffer>) {
        for await (const chunk of chunks) {
          hash.update(chunk);
          if (head.length < SIGNATURE_BYTES) head = Buffer.concat([head, chunk]);
          yield chunk;
        }
      }
      const file = createWriteStream(locate(storagePath), { flush: true, mode: 0o640 });
      try {
        await pipeline(source, inspect, file);
        await flushFolder(locate(orgId));
      } catch (error) {
        await this.discard(storagePath);
        throw error;
      }
      const type = await fileTypeFromBuffer(head).catch(() => undefined);
      return { storagePath, bytes: file.bytesWritten, sha256: hash.digest('hex'), mime: type?.mime };
    },

    discard: (storagePath: string) => rm(locate(storagePath), { force: true }),

    read: async (storagePath: string) => (await open(locate(storagePath))).createReadStream(),

    preview: (storagePath: string) =>
      sharp(locate(storagePath), { limitInputPixels: 110e6, autoOrient: true })
        .resize(PREVIEW_EDGE, PREVIEW_EDGE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 60 })
        .toBuffer(),
  };
}
