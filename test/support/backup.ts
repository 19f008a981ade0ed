import { renewEpoch } from '../../server/changes/epoch';
import type { TestServer } from './server';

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
export async function createBackup({ database, db }: TestServer) {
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
