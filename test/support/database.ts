import { randomBytes } from 'node:crypto';

import { DATABASE_URL, ensureDatabase, replaceDatabaseName, runQuery } from '../../dev/backend/database';

export const runAdminQuery = (sql: string) => runQuery(replaceDatabaseName(DATABASE_URL, 'postgres'), sql);

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates a database on the server at DATABASE_URL: empty, or a copy of `templateName`. */
export async function createTestDatabase(templateName?: string) {
  const name = `brimlog_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(DATABASE_URL, name);
  await (templateName
    ? runAdminQuery(`create database ${name} template ${templateName}`)
    : ensureDatabase(url));
  return {
    name,
    url,
    queryRows: async (sql: string, params?: unknown[]) => (await runQuery(url, sql, params)).rows,
    drop: () => runAdminQuery(`drop database if exists ${name} with (force)`),
  };
}
