import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { noop } from 'es-toolkit';
import path from 'node:path';
import { Pool } from 'pg';

import { SECOND } from '../../domain/limits';

export type Database = Awaited<ReturnType<typeof connect>>;

/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

async function applyMigrations(pool: Pool) {
  const client = await pool.connect();
  try {
    // Instances that start together take turns. Closing the connection gives the lock up.
    await client.query(`select pg_advisory_lock(hashtext('brimlog migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    client.release(true);
  }
}

export async function connect(connectionString: string) {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    // Frees an organisation's lock if the instance that holds it drops off the network.
    idle_in_transaction_session_timeout: 30 * SECOND,
  });
  // A broken connection fails the query that is using it. Unheard, the same error would end the process.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));
  await applyMigrations(pool);
  return drizzle(pool, { casing: 'snake_case' });
}

export const isReachable = (db: Database) =>
  db.$client.query('select 1').then(
    () => true,
    () => false,
  );
