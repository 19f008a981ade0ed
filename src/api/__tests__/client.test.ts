import { create as createAxios, type InternalAxiosRequestConfig } from 'axios';
import { delay } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { SECOND } from '../../../domain/limits';
import { createCall } from '../client';

const CHUNK_COUNT = 100;

vi.useFakeTimers();

/** Sends a request that reports upload progress every `intervalMs`, and returns its result or error message. */
async function sendSlowRequest(intervalMs: number) {
  async function sendChunks(config: InternalAxiosRequestConfig) {
    for (let loaded = 1; loaded <= CHUNK_COUNT; loaded++) {
      await delay(intervalMs, { signal: config.signal as AbortSignal });
      config.onUploadProgress?.({ loaded, bytes: 1, lengthComputable: false });
    }
    return { status: 200, statusText: '', data: 'accepted', headers: {}, config };
  }
  const result = createCall(createAxios({ adapter: sendChunks }), {})(z.string(), { url: '/' }).catch(
    (error) => error.message,
  );
  await vi.runAllTimersAsync();
  return result;
}

test('a slow request that keeps progressing does not time out', async () => {
  expect(await sendSlowRequest(29 * SECOND)).toBe('accepted');
});

test('a request without progress for 30 s times out', async () => {
  expect(await sendSlowRequest(31 * SECOND)).toBe('The connection stalled.');
});
