import { expect } from 'vitest';

import { test as baseTest } from '../support/fixtures';

const test = baseTest.extend<{ syncedId: string; conflictId: string }>({
  syncedId: async ({ phone, asset }, provide) => {
    const id = await phone.saveEntry(asset.id);
    await phone.sync();
    await provide(id);
  },
  // The supervisor's edit to 70 L reaches the server before the operator's edit to 90 L.
  conflictId: async ({ phone, supervisor, syncedId }, provide) => {
    await phone.editEntry(syncedId, { litres: 90 });
    await supervisor.editEntry((await supervisor.listEntries())[0], { litres: 70 });
    await phone.sync();
    await provide(syncedId);
  },
});

test('a conflict shows the server copy and keeps the local copy', async ({ phone, conflictId }) => {
  expect(await phone.getEntry(conflictId)).toMatchObject({
    state: 'failed',
    entry: { litres: 70 },
    job: { lastError: 'Changed by someone else', work: { body: { litres: 90 } } },
  });
});

test('"Retry failed" skips a conflict', async ({ phone, conflictId }) => {
  await phone.repo.queue.retryFailed();
  expect((await phone.getEntry(conflictId)).state).toBe('failed');
});

test('re-applying sends the local copy on top of the server version', async ({
  phone,
  conflictId,
  supervisor,
}) => {
  await phone.repo.entries.reapply(conflictId, 2);
  await phone.sync();
  expect(await supervisor.listEntries()).toMatchObject([{ litres: 90, version: 3 }]);
});

test('discarding keeps the server copy', async ({ phone, conflictId }) => {
  await phone.repo.queue.discard((await phone.getEntry(conflictId)).job!.id);
  expect(await phone.getEntry(conflictId)).toMatchObject({ state: 'synced', entry: { litres: 70 } });
});

test('a pull while the form is open does not hide a conflict', async ({ phone, supervisor, syncedId }) => {
  const [entryAtFormOpen] = await supervisor.listEntries();
  await supervisor.editEntry(entryAtFormOpen, { litres: 70 });
  await phone.sync();

  await phone.editEntry(syncedId, { litres: 90 }, { seen: entryAtFormOpen });
  await phone.sync();

  expect(await phone.getEntry(syncedId)).toMatchObject({
    entry: { litres: 70 },
    job: { failure: 'conflict' },
  });
});

test('a deletion does not erase an unseen correction', async ({ phone, supervisor, syncedId }) => {
  await phone.deleteEntry(syncedId);
  await supervisor.editEntry((await supervisor.listEntries())[0], { litres: 70 });
  await phone.sync();
  expect(await phone.getEntry(syncedId)).toMatchObject({
    entry: { litres: 70, deleted: false },
    job: { failure: 'conflict' },
  });
});

test('re-applying an edit restores an entry that someone else deleted', async ({
  phone,
  supervisor,
  syncedId,
}) => {
  await phone.editEntry(syncedId, { litres: 90 });
  await supervisor.delete(`/entries/${syncedId}`);
  await phone.sync();

  await phone.repo.entries.reapply(syncedId, 2);
  await phone.sync();

  expect(await supervisor.listEntries()).toMatchObject([{ litres: 90, deleted: false }]);
});

test('an edit queued behind a lost response does not overwrite a later correction', async ({
  phone,
  asset,
  proxy,
  supervisor,
}) => {
  const id = await phone.saveEntry(asset.id);
  proxy.addFault(/^PUT/, { type: 'dropResponse' });
  await phone.sync();
  await phone.editEntry(id, { litres: 90 });
  await supervisor.editEntry((await supervisor.listEntries())[0], { litres: 70 });

  await phone.worker.syncNow();

  expect(await phone.getEntry(id)).toMatchObject({ entry: { litres: 70 }, job: { failure: 'conflict' } });
});
