import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { mapValues, Mutex, noop } from 'es-toolkit';

import type { SqlConnection } from '../device/databases';
import { migrate } from './migrations';

export interface Owner {
  userId: string;
  orgId: string;
}

/** What a repository function is handed while it has the database to itself. */
export interface Turn extends Owner {
  db: SqliteRemoteDatabase;
  now: string;
}

type Operations = Record<string, (turn: Turn, ...args: never[]) => PromiseLike<unknown>>;

type Bound<Given extends Operations> = {
  [Name in keyof Given]: Given[Name] extends (turn: Turn, ...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

type Run = <T>(work: (turn: Turn) => PromiseLike<T>) => Promise<T>;

const bindTo =
  (run: Run) =>
  <Given extends Operations>(operations: Given) =>
    mapValues(
      operations,
      (operation) =>
        (...args: never[]) =>
          run((turn) => operation(turn, ...args)),
    ) as unknown as Bound<Given>;

/** One connection behind one lock: a read never sees half a write, and transactions never overlap. */
export async function openStore(connection: SqlConnection, owner: Owner, clock: () => number) {
  // The proxy driver reads `casing` only from its third argument. The second is an optional batch callback.
  const db = drizzle(async (query, params) => ({ rows: await connection.rows(query, params) }), undefined, {
    casing: 'snake_case',
  });
  const lock = new Mutex();
  const listeners = new Set<() => void>();

  const read: Run = async (work) => {
    await lock.acquire();
    try {
      return await work({ ...owner, db, now: new Date(clock()).toISOString() });
    } finally {
      lock.release();
    }
  };

  const transact: Run = (work) =>
    read(async (turn) => {
      await connection.script('begin immediate');
      try {
        const result = await work(turn);
        await connection.script('commit');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back by itself, and the first error is the one to report.
        await connection.script('rollback').catch(noop);
        throw error;
      }
    });

  const write: Run = async (work) => {
    const result = await transact(work);
    listeners.forEach((listener) => listener());
    return result;
  };

  // "Full" flushes every commit, so a save outlives a flat battery as well as a crash.
  await connection.script('pragma journal_mode = wal; pragma synchronous = full');
  // A 16 MB page cache: a pull inserts random UUIDs across whole indexes, which thrashes the default 2 MB.
  await connection.script('pragma cache_size = -16000');
  await transact(() => migrate(connection));

  return {
    reads: bindTo(read),
    writes: bindTo(write),
    /** For bookkeeping that no screen shows. */
    quietWrites: bindTo(transact),
    onChange(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => read(() => connection.close()),
  };
}
