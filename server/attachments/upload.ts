import type { FastifyRequest } from 'fastify';

import {
  FILE_SIZE_RULE,
  MAX_FILE_BYTES,
  mimeSchema,
  uploadFieldsSchema,
  type Mime,
  type UploadFields,
} from '../../domain/attachment';
import { invalid, parseOrRefuse, Refusal } from '../../domain/refusal';
import { tooLarge } from '../http/errors';
import type { Storage } from './storage';

export type Upload = UploadFields & { storagePath: string; bytes: number; sha256: string; mime: Mime };

const limits = { fileSize: MAX_FILE_BYTES, files: 1, fields: 20, fieldSize: 2048 };

/** Stores the request's file and reads its fields, in whatever order they come. A refusal leaves no file. */
export async function receiveUpload(request: FastifyRequest, storage: Storage): Promise<Upload> {
  const fields = new Map<string, unknown>();
  let file: Awaited<ReturnType<Storage['receive']>> | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
      } else {
        // Left alone, the parser would read an oversized file to its end before saying so.
        part.file.once('limit', () => part.file.destroy(tooLarge(FILE_SIZE_RULE)));
        file = await storage.receive(request.user.orgId, part.file);
      }
    }
    if (!file) throw invalid('The upload has no file.', 'file');
    const mime = parseOrRefuse(mimeSchema, file.mime);
    return { ...parseOrRefuse(uploadFieldsSchema, Object.fromEntries(fields)), ...file, mime };
  } catch (error) {
    if (file) await storage.discard(file.storagePath);
    const diskFault = error instanceof Error && 'syscall' in error;
    throw error instanceof Refusal || diskFault
      ? error
      : invalid('Send one whole file as multipart/form-data.', 'file');
  }
}
