import { expect } from 'vitest';

import { renewEpoch } from '../../server/changes/epoch';
import { test } from '../support/fixtures';
import type { TestServer } from '../support/server';

/** In foreign-key order. */
const TABLES = [
  'organisations',
  'users',
  'sessions',
  'assets',
  'asset_aliases',
  'entries',
  'entry_revisions',
  'attachments',
  'alerts',
  'alert_events',
];

/** Copies the tables and the change sequence. Returns a function that restores them and renews the epoch. */
async function createBackup({ database, db }: TestServer) {
  const copyStatements = TABLES.map((table) => `create table backup.${table} as table ${table};`);
  await database.queryRows(
    `drop schema if exists backup cascade; create schema backup; ${copyStatements.join('')}`,
  );
  const [{ last_value: sequenceValue }] = await database.queryRows('select last_value from change_seq');

  return async function restoreBackup() {
    const insertStatements = TABLES.map(
      (table) => `insert into ${table} overriding system value table backup.${table};`,
    );
    await database.queryRows(
      `truncate ${TABLES.join()} cascade; ${insertStatements.join('')} select setval('change_seq', ${sequenceValue})`,
    );
    await renewEpoch(db);
  };
}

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
