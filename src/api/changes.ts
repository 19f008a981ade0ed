import { changesSchema } from '../../domain/sync';
import type { Call } from './client';

export const changesApi = (call: Call) => ({
  after: (cursor: string | null) => call(changesSchema, { url: '/changes', params: { cursor } }),
});
