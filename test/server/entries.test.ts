import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import type { Entry } from '../../domain/entry';
import { test as baseTest } from '../support/fixtures';
import { createFleet, type Member } from '../support/fleet';
import { buildAsset, buildEntry } from '../support/records';

const test = baseTest.extend<{ entry: Entry }>({
  entry: async ({ operator, asset }, provide) =>
    provide(await operator.createEntry(asset.id, { litres: 85 })),
});

const putLitres = (
  author: Member,
  { id, assetId }: Pick<Entry, 'id' | 'assetId'>,
  version: number,
  litres: number,
) => author.put(`/entries/${id}`, { ...buildEntry(assetId, { litres }), version });

test('an unknown id is created at version 1', async ({ operator, asset }) => {
  const response = await putLitres(operator, { id: randomUUID(), assetId: asset.id }, 0, 85);
  expect(response).toMatchObject({ status: 201, body: { existing: false, entry: { version: 1 } } });
});

test('a repeated PUT is reported as existing, even after a later edit', async ({
  operator,
  supervisor,
  entry,
}) => {
  await putLitres(supervisor, entry, 1, 70);
  expect(await putLitres(operator, entry, 0, 85)).toMatchObject({
    status: 200,
    body: { existing: true, entry: { litres: 70, version: 2 } },
  });
});

test('85, 90 and 85 again are three versions', async ({ operator, entry }) => {
  await putLitres(operator, entry, 1, 90);
  expect((await putLitres(operator, entry, 2, 85)).body).toMatchObject({
    existing: false,
    entry: { litres: 85, version: 3 },
  });
});

test('a stale version gets 409 with the server copy', async ({ operator, supervisor, entry }) => {
  await putLitres(supervisor, entry, 1, 70);
  expect(await putLitres(operator, entry, 1, 90)).toMatchObject({
    status: 409,
    body: { entry: { litres: 70 } },
  });
});

test('exactly one of several concurrent edits of a version succeeds', async ({ operator, entry }) => {
  const responses = await Promise.all(range(1, 9).map((litres) => putLitres(operator, entry, 1, litres)));
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('deleting a stale version gets 409', async ({ operator, supervisor, entry }) => {
  await putLitres(supervisor, entry, 1, 70);
  expect((await operator.delete(`/entries/${entry.id}?version=1`)).status).toBe(409);
});

test('deleting succeeds when repeated and for an unknown id', async ({ operator, entry }) => {
  for (const id of [entry.id, entry.id, randomUUID()])
    expect((await operator.delete(`/entries/${id}?version=1`)).status).toBe(200);
});

test("an operator cannot edit or delete a colleague's entry", async ({ fleet, entry }) => {
  const colleague = await fleet.addMember('Night Driver');
  expect((await putLitres(colleague, entry, 1, 90)).status).toBe(403);
  expect((await colleague.delete(`/entries/${entry.id}`)).status).toBe(403);
});

test('an operator cannot attribute an entry to someone else', async ({ operator, supervisor, asset }) => {
  const { body } = await operator.put(`/entries/${randomUUID()}`, {
    ...buildEntry(asset.id),
    version: 0,
    userId: supervisor.id,
    loggedBy: supervisor.id,
  });
  expect(body.entry.userId).toBe(operator.id);
});

test("an entry for another organisation's asset is rejected", async ({ server, asset }) => {
  const { supervisor: outsider } = await createFleet(server);
  expect((await putLitres(outsider, { id: randomUUID(), assetId: asset.id }, 0, 85)).body.code).toBe(
    'unknown_asset',
  );
});

test('an entry for an archived asset is accepted', async ({ operator, supervisor, asset }) => {
  await supervisor.put(`/assets/${asset.id}`, buildAsset({ archived: true }));
  expect((await operator.createEntry(asset.id)).version).toBe(1);
});

test.for([
  { litres: 0 },
  { litres: 2000.1 },
  { litres: '85' },
  { meterReading: null },
  { meterReading: -1 },
  { meterReading: 10_000_000 },
  { lat: 91, lng: 0 },
  { occurredAt: '2026-03-10T07:00:00' },
  { notes: 'x'.repeat(501) },
])('invalid field %# gets 422 naming the field', async (fields, { operator, asset }) => {
  const response = await operator.put(`/entries/${randomUUID()}`, {
    ...buildEntry(asset.id),
    version: 0,
    ...fields,
  });
  expect(response).toMatchObject({ status: 422, body: { field: Object.keys(fields)[0] } });
});

test('invalid items do not block the rest of a batch', async ({ operator, asset }) => {
  const validItem = { ...buildEntry(asset.id), id: randomUUID(), version: 0 };
  const entries = [
    null,
    { ...validItem, id: 'x' },
    { ...validItem, litres: 0 },
    validItem,
    validItem,
    { ...validItem, id: randomUUID(), notes: 'a\0b\ud83d' },
  ];
  const { body } = await operator.post('/entries/batch', { entries });
  expect(body.results.map(({ status }) => status)).toEqual([422, 422, 422, 201, 200, 201]);
});
