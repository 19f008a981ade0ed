import { randomBytes } from 'node:crypto';

import { DATABASE_URL, ensureDatabase, replaceDatabaseName, runQuery } from '../../dev/backend/database';

const runAdminQuery = (sql: string) => runQuery(replaceDatabaseName(DATABASE_URL, 'postgres'), sql);

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `brimlog_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(DATABASE_URL, name);
  await ensureDatabase(url);
  return {
    name,
    url,
    queryRows: async (sql: string, params?: unknown[]) => (await runQuery(url, sql, params)).rows,
    drop: () => runAdminQuery(`drop database if exists ${name} with (force)`),
  };
}
