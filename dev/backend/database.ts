import { Client, escapeIdentifier } from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/brimlog_dev';

const DATABASE_MISSING_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function runQuery(databaseUrl: string, sql: string, params?: unknown[]) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  return client.query(sql, params).finally(() => client.end());
}

async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    await runQuery(databaseUrl, 'select 1');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== DATABASE_MISSING_CODE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runQuery(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
    );
  }
}

export async function ensureDatabase(databaseUrl: string) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL (${message || code}): set DATABASE_URL=postgres://user:password@host:5432/brimlog_dev`,
    );
  }
}
