import { gzipSync, strToU8 } from 'fflate';

import { entryAnswerSchema, type EntryPut } from '../../domain/entry';
import { batchAnswerSchema, ENCODING_HEADER } from '../../domain/sync';
import type { Call } from './client';

export const entriesApi = (call: Call) => ({
  put: (id: string, data: EntryPut) =>
    call(entryAnswerSchema, { method: 'PUT', url: `/entries/${id}`, data }),
  putMany: (entries: (EntryPut & { id: string })[]) =>
    call(batchAnswerSchema, {
      method: 'POST',
      url: '/entries/batch',
      data: gzipSync(strToU8(JSON.stringify({ entries })), { mtime: 0 }).buffer,
      headers: { 'content-type': 'application/json', [ENCODING_HEADER]: 'gzip' },
    }),
  delete: (id: string, version: number) =>
    call(entryAnswerSchema, { method: 'DELETE', url: `/entries/${id}`, params: { version } }),
});
