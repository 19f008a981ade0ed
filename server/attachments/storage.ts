import { fileTypeFromBuffer } from 'file-type';
import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';

import { hasPdfHeader, PDF_HEADER_SEARCH_BYTES } from '../../domain/attachment';

const PREVIEW_EDGE = 320;
const SIGNATURE_BYTES = 4100;

export type Storage = Awaited<ReturnType<typeof openStorage>>;

async function syncDirectory(directory: string) {
  // Windows cannot flush a directory, and its file system needs no such step.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function detectMimeType(head: Buffer) {
  if (hasPdfHeader(head.toString('latin1', 0, PDF_HEADER_SEARCH_BYTES))) return 'application/pdf';
  const fileType = await fileTypeFromBuffer(head).catch(() => undefined);
  return fileType?.mime;
}

export async function openStorage(root: string) {
  await mkdir(root, { recursive: true });
  await access(root, constants.W_OK);
  const locate = (storagePath: string) => path.join(root, storagePath);

  return {
    /** Streams `source` to a generated path, and resolves after the file and its directory are fsynced. */
    async receive(orgId: string, source: Readable) {
      const storagePath = `${orgId}/${randomUUID()}`;
      if (await mkdir(locate(orgId), { recursive: true })) await syncDirectory(root);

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
        await syncDirectory(locate(orgId));
      } catch (error) {
        await this.discard(storagePath);
        throw error;
      }

      return {
        storagePath,
        bytes: file.bytesWritten,
        sha256: hash.digest('hex'),
        mime: await detectMimeType(head),
      };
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
