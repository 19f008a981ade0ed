import { expect } from 'vitest';

import { createBackup } from '../support/backup';
import { test } from '../support/fixtures';

test('a phone resends an entry and its photo that the backup lacks', async ({
  server,
  phone,
  asset,
  supervisor,
}) => {
  const restoreBackup = await createBackup(server);
  const photo = await phone.createPhoto();
  const id = await phone.saveEntry(asset.id, {}, [photo]);
  await phone.sync();

  await restoreBackup();
  await phone.sync();

  expect(await supervisor.listEntries()).toMatchObject([{ id }]);
  expect(await supervisor.listAttachments()).toMatchObject([{ id: photo.id }]);
});

test('a phone resends an edit that is newer than the backup', async ({
  server,
  phone,
  asset,
  supervisor,
}) => {
  const id = await phone.saveEntry(asset.id);
  await phone.sync();
  const restoreBackup = await createBackup(server);
  for (const litres of [90, 95]) {
    await phone.editEntry(id, { litres });
    await phone.sync();
  }

  await restoreBackup();
  await phone.sync();

  expect(await supervisor.listEntries()).toMatchObject([{ litres: 95, version: 2 }]);
  expect(await phone.getEntry(id)).toMatchObject({ state: 'synced', entry: { version: 2 } });
});

test('a phone resends a deletion that is newer than the backup', async ({
  server,
  phone,
  asset,
  supervisor,
}) => {
  const id = await phone.saveEntry(asset.id);
  await phone.sync();
  const restoreBackup = await createBackup(server);
  await phone.deleteEntry(id);
  await phone.sync();

  await restoreBackup();
  await phone.sync();

  expect(await supervisor.listEntries()).toMatchObject([{ id, deleted: true }]);
});

test('a resent edit does not overwrite a correction made after the restore', async ({
  server,
  phone,
  asset,
  operator,
  supervisor,
}) => {
  const entry = await operator.createEntry(asset.id);
  await phone.sync();
  const restoreBackup = await createBackup(server);
  await phone.editEntry(entry.id, { litres: 90 });
  await phone.sync();

  await restoreBackup();
  await supervisor.editEntry(entry, { litres: 70 });
  await phone.sync();

  expect(await phone.getEntry(entry.id)).toMatchObject({
    entry: { litres: 70 },
    job: { failure: 'conflict', work: { body: { litres: 90 } } },
  });
});

test('an entry for a lost asset is sent after a supervisor phone resends the asset', async ({
  server,
  phone,
  supervisorPhone,
  supervisor,
  operator,
}) => {
  const restoreBackup = await createBackup(server);
  const lostAsset = await supervisor.createAsset({ code: 'GEN-1' });
  await phone.sync();
  const id = await phone.saveEntry(lostAsset.id);
  await phone.sync();
  await supervisorPhone.sync();

  await restoreBackup();
  for (const nextPhone of [phone, supervisorPhone, phone, supervisorPhone]) await nextPhone.sync();

  expect((await supervisorPhone.getEntry(id)).entry).toMatchObject({
    assetId: lostAsset.id,
    userId: operator.id,
  });
});

test('discarding a conflict after a restore still resends a previously accepted photo', async ({
  server,
  phone,
  asset,
  operator,
  supervisor,
}) => {
  const entry = await operator.createEntry(asset.id);
  await phone.sync();
  const restoreBackup = await createBackup(server);
  await phone.editEntry(entry.id, { litres: 90 }, { added: [await phone.createPhoto()] });
  await phone.sync();
  await restoreBackup();
  await supervisor.editEntry(entry, { litres: 70 });
  await phone.sync();

  await phone.repo.queue.discard((await phone.getEntry(entry.id)).job!.id);
  await phone.sync();

  expect(await supervisor.listAttachments()).toMatchObject([{ removed: false }]);
});

test("a supervisor's photo on a colleague's lost entry is resent", async ({
  server,
  supervisorPhone: phone,
  asset,
  operator,
}) => {
  const restoreBackup = await createBackup(server);
  const entry = await operator.createEntry(asset.id);
  await phone.sync();
  await phone.editEntry(entry.id, {}, { added: [await phone.createPhoto()] });
  await phone.sync();

  await restoreBackup();
  await phone.sync();

  expect(await operator.listAttachments()).toMatchObject([{ parentId: entry.id }]);
});
