import { z } from 'zod';

import { attachmentSchema, uploadFieldsSchema, type UploadFields } from '../../domain/attachment';
import { MINUTE } from '../../domain/limits';
import type { Call } from './client';

const FIELDS = uploadFieldsSchema.keyof().options;

const bytesSchema = z.custom<ArrayBuffer>(Boolean).transform((buffer) => new Uint8Array(buffer));

export const attachmentsApi = (call: Call) => ({
  upload(fields: UploadFields, file: Blob, onProgress: (fraction: number) => void) {
    const data = new FormData();
    for (const name of FIELDS) data.append(name, String(fields[name] ?? ''));
    data.append('file', file);
    return call(attachmentSchema, {
      method: 'POST',
      url: '/attachments',
      data,
      headers: { 'content-type': 'multipart/form-data' },
      // The system reports bytes as sent once it has buffered them, so the last stretch looks still.
      patience: 2 * MINUTE,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
  },
  download: (id: string, size: 'full' | 'preview') =>
    call(bytesSchema, { url: `/attachments/${id}`, params: { size }, responseType: 'arraybuffer' }),
  remove: (id: string) =>
    call(z.object({ id: z.literal(id) }), { method: 'DELETE', url: `/attachments/${id}` }),
});
