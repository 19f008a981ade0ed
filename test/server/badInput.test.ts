import { constantFrom, jsonValue, oneof, sample } from 'fast-check';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';

import { MEGABYTE } from '../../domain/limits';
import { test } from '../support/fixtures';
import { buildJpegBytes } from '../support/sampleFiles';
import { createRouteTable } from './routeTable';

const JSON_HEADERS = { 'content-type': 'application/json' };
const GZIP_HEADERS = { ...JSON_HEADERS, 'content-encoding': 'gzip' };

const EDGE_VALUES = [
  null,
  '',
  ' ',
  '\0',
  '\ud800',
  'x'.repeat(5000),
  -1,
  1e308,
  5e-324,
  2 ** 31,
  [],
  {},
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2026-02-30T00:00:00Z',
  randomUUID(),
];
const GENERATED_VALUES = sample(oneof(jsonValue({ stringUnit: 'binary' }), constantFrom(true, 0)), {
  seed: 1,
  numRuns: 8,
});
const BAD_VALUES = [...EDGE_VALUES, ...GENERATED_VALUES];

/** Replaces the whole body, then each field in turn, with each bad value. */
function listMutatedBodies(body: object) {
  return BAD_VALUES.flatMap((value) => [
    value,
    ...Object.keys(body).map((field) => ({ ...body, [field]: value })),
  ]);
}

test('no generated body gets a 5xx', { timeout: 180_000 }, async ({ fleet, supervisor }) => {
  const tracker = await supervisor.connectTracker();
  const routes = (await createRouteTable(fleet)).filter((route) => route.body);
  for (const { name, access, method, path, body } of routes) {
    for (const mutatedBody of listMutatedBodies(body!)) {
      const { status } = await (access === 'tracker' ? tracker : supervisor).sendRequest(
        method,
        path,
        mutatedBody,
      );
      expect(status, `${name} ${JSON.stringify(mutatedBody)}`).toBeLessThan(500);
    }
  }
});

test.for(['x', '%00', '%ZZ', 'a'.repeat(500)])(
  'malformed id %# gets an API error from every route',
  async (id, { fleet, supervisor }) => {
    const routes = (await createRouteTable(fleet)).filter(({ pathPattern }) => pathPattern.includes('{id}'));
    for (const { name, method, pathPattern, body } of routes) {
      const response = await supervisor.sendRequest(method, pathPattern.replace('{id}', id), body);
      expect(response, name).toMatchObject({
        status: 422,
        body: { code: expect.stringMatching(/^[a-z_]+$/) },
      });
    }
  },
);

test.for(['x', '%00', 'a.99999999999999999999', 'a.1&cursor=a.2'])(
  'the cursor %s gets 422',
  async (cursor, { operator }) => {
    expect((await operator.get(`/changes?cursor=${cursor}`)).status).toBe(422);
  },
);

test('no generated upload field gets a 5xx', async ({ operator }) => {
  for (const field of [
    'id',
    'parentType',
    'parentId',
    'kind',
    'name',
    'lat',
    'takenAt',
    'watermarked',
    '__proto__',
  ]) {
    for (const value of EDGE_VALUES) {
      const { status } = await operator.uploadFile(randomUUID(), buildJpegBytes(), {
        [field]: String(value),
      });
      expect(status, `${field}=${value}`).toBeLessThan(500);
    }
  }
});

test.for([
  { name: 'truncated JSON', body: '{"entries":[', headers: JSON_HEADERS },
  { name: 'deeply nested JSON', body: '['.repeat(100_000) + ']'.repeat(100_000), headers: JSON_HEADERS },
  { name: 'invalid gzip', body: 'not gzip', headers: GZIP_HEADERS },
  { name: 'an unknown encoding', body: '{}', headers: { ...JSON_HEADERS, 'content-encoding': 'rot13' } },
  { name: 'an unknown content type', body: '<a/>', headers: { 'content-type': 'text/xml' } },
  { name: 'a batch of 501', body: JSON.stringify({ entries: Array(501).fill({}) }), headers: JSON_HEADERS },
])('$name gets 422', async ({ body, headers }, { operator }) => {
  expect((await operator.sendRequest('POST', '/entries/batch', Buffer.from(body), headers)).status).toBe(422);
});

test('a truncated multipart body gets 422', async ({ operator }) => {
  const body = Buffer.from(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\npartial',
  );
  expect(
    (
      await operator.sendRequest('POST', '/attachments', body, {
        'content-type': 'multipart/form-data; boundary=b',
      })
    ).status,
  ).toBe(422);
});

test('an oversized body gets 413', async ({ operator }) => {
  expect((await operator.put(`/entries/${randomUUID()}`, { notes: 'x'.repeat(70_000) })).status).toBe(413);
});

test('a body that decompresses to 2 GB gets 413 in bounded memory', async ({ operator }) => {
  const gzipBomb = Buffer.concat(Array(256).fill(gzipSync(Buffer.alloc(8 * MEGABYTE, ' '))));
  const peakKilobytesBefore = process.resourceUsage().maxRSS;
  expect((await operator.sendRequest('POST', '/entries/batch', gzipBomb, GZIP_HEADERS)).status).toBe(413);
  expect(process.resourceUsage().maxRSS - peakKilobytesBefore).toBeLessThan(200 * 1024);
});
