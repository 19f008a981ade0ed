import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { createNewDraft } from '../../src/services/refuels/drafts';
import { test } from '../support/fixtures';
import { buildEntry } from '../support/records';

test('a saved entry is pending until the server accepts it', async ({ phone, asset, supervisor }) => {
  const id = await phone.saveEntry(asset.id);
  expect((await phone.getEntry(id)).state).toBe('pending');

  await phone.sync();

  expect((await phone.getEntry(id)).state).toBe('synced');
  expect(await supervisor.listEntries()).toMatchObject([{ id, litres: 85.5, version: 1 }]);
});

test('saving the same form twice creates one entry', async ({ phone, asset, supervisor }) => {
  const save = { id: randomUUID(), content: buildEntry(asset.id), seen: null, added: [], removedIds: [] };
  await Promise.all([phone.repo.entries.save(save), phone.repo.entries.save(save)]);
  await phone.sync();
  expect(await supervisor.listEntries()).toMatchObject([{ version: 1 }]);
});

test('saving an entry deletes its draft', async ({ phone, asset }) => {
  await phone.repo.draft.keep(createNewDraft(randomUUID(), asset));
  await phone.saveEntry(asset.id);
  expect(await phone.repo.draft.read()).toBeNull();
});

test('a single entry is sent with PUT', async ({ phone, asset, proxy }) => {
  const id = await phone.saveEntry(asset.id);
  await phone.sync();
  expect(proxy.requestLog[0]).toBe(`PUT /entries/${id}`);
});

test('a backlog is sent in batches', async ({ phone, asset, proxy, supervisor }) => {
  for (const index of range(450)) await phone.saveEntry(asset.id, { meterReading: index });
  await phone.sync();
  expect(proxy.countRequests(/ \/entries/)).toBe(3);
  expect(await supervisor.listEntries()).toHaveLength(450);
});

test('a lost response leads to no duplicate', async ({ phone, asset, proxy, supervisor }) => {
  const id = await phone.saveEntry(asset.id);
  proxy.addFault(/^PUT/, { type: 'dropResponse' });
  await phone.sync();

  await phone.worker.syncNow();

  expect((await phone.getEntry(id)).state).toBe('synced');
  expect(await supervisor.listEntries()).toMatchObject([{ id, version: 1 }]);
});

test('an edit made while the request is in flight is sent after it', async ({
  phone,
  asset,
  proxy,
  supervisor,
}) => {
  const id = await phone.saveEntry(asset.id);
  proxy.addFault(/^PUT/, { type: 'delayResponse', callback: () => phone.editEntry(id, { litres: 90 }) });
  await phone.sync();
  expect(await supervisor.listEntries()).toMatchObject([{ litres: 90, version: 2 }]);
});

test('an entry that was syncing at process death is pending after a restart', async ({
  phone,
  asset,
  proxy,
}) => {
  const id = await phone.saveEntry(asset.id);
  await new Promise((resolve) => {
    proxy.addFault(/^PUT/, { type: 'delayResponse', callback: () => phone.restart().then(resolve) });
    void phone.sync();
  });
  expect((await phone.getEntry(id)).state).toBe('pending');
});

test('deleting an entry that was never sent makes no request', async ({ phone, asset, proxy }) => {
  await phone.deleteEntry(await phone.saveEntry(asset.id));
  await phone.sync();
  expect(proxy.countRequests(/ \/entries/)).toBe(0);
  expect(await phone.repo.entries.list({})).toEqual([]);
});

test('deleting an entry whose response was lost deletes it on the server', async ({
  phone,
  asset,
  proxy,
  supervisor,
}) => {
  const id = await phone.saveEntry(asset.id);
  proxy.addFault(/^PUT/, { type: 'dropResponse' });
  await phone.sync();

  await phone.deleteEntry(id);
  await phone.worker.syncNow();

  expect(await supervisor.listEntries()).toMatchObject([{ id, deleted: true }]);
});

test('a 422 fails its entry at once and does not block the queue', async ({ phone, asset }) => {
  const invalidId = await phone.saveEntry(asset.id, { litres: 0 });
  const validId = await phone.saveEntry(asset.id);
  await phone.sync();
  expect(await phone.getEntry(invalidId)).toMatchObject({
    state: 'failed',
    job: { lastError: 'Litres must be more than 0.' },
  });
  expect((await phone.getEntry(validId)).state).toBe('synced');
});

test('correcting a rejected entry sends it again', async ({ phone, asset, supervisor }) => {
  const id = await phone.saveEntry(asset.id, { litres: 0 });
  await phone.sync();
  await phone.editEntry(id, { litres: 40 });
  await phone.sync();
  expect(await supervisor.listEntries()).toMatchObject([{ litres: 40, version: 1 }]);
});

test('the total of synced entries excludes unsent ones', async ({ phone, asset }) => {
  await phone.saveEntry(asset.id, { litres: 10.1 });
  await phone.sync();
  await phone.saveEntry(asset.id, { litres: 20.2 });
  expect(await phone.repo.entries.total({ state: 'synced' })).toEqual({ count: 1, litres: 10.1 });
});
