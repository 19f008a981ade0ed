import { and, desc, eq, gte, inArray, isNotNull, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { without } from 'es-toolkit';

import { attachmentsOf } from '../attachments/files';
import { countUnsent, isFirstJobOf } from '../queue/jobs';
import { SYNC_STATES, type SyncState } from '../queue/types';
import { assets, entries, entryTotals, jobs, syncLog, users } from '../schema';
import type { Turn } from '../store';

export type EntryView = Awaited<ReturnType<typeof listEntries>>[number];
export type EntryDetail = NonNullable<Awaited<ReturnType<typeof findEntry>>>;

/** Instants: `from` is included and `until` is not. */
export interface Period {
  from?: string;
  until?: string;
}

export interface EntryFilter extends Period {
  state?: SyncState;
  assetId?: string;
  userId?: string;
}

const isLive = eq(entries.deleted, false);

const during = (column: SQLiteColumn, { from, until }: Period) =>
  and(from ? gte(column, from) : undefined, until ? lt(column, until) : undefined);

function buildStateCondition({ db }: Turn, state: SyncState): SQL {
  const queuedIds = db.select({ id: jobs.subjectId }).from(jobs);
  if (state === 'synced') return not(inArray(entries.id, queuedIds));
  return inArray(entries.id, queuedIds.where(and(eq(jobs.state, state), isFirstJobOf(jobs.subjectId))));
}

function buildFilterCondition(turn: Turn, { state, assetId, userId, ...period }: EntryFilter) {
  // A unary plus keeps SQLite off the user index when the asset or the queue is more selective.
  const hasSelectiveFilter = assetId || (state && state !== 'synced');
  const userColumn = hasSelectiveFilter ? sql`+${entries.userId}` : sql`${entries.userId}`;
  return and(
    state && buildStateCondition(turn, state),
    assetId ? eq(entries.assetId, assetId) : undefined,
    userId ? eq(userColumn, userId) : undefined,
    during(entries.occurredAt, period),
  );
}

const views = ({ db }: Turn) =>
  db
    .select({
      entry: entries,
      asset: { code: assets.code, name: assets.name, version: assets.version },
      author: users.displayName,
      state: sql<SyncState>`coalesce(${jobs.state}, 'synced')`,
    })
    .from(entries)
    .leftJoin(assets, eq(assets.id, entries.assetId))
    .leftJoin(users, eq(users.id, entries.userId))
    .leftJoin(jobs, isFirstJobOf(entries.id));

/** A deleted entry stays in view until the server has it deleted too. */
const isShown = or(isLive, isNotNull(jobs.id));

export const listEntries = (turn: Turn, filter: EntryFilter, limit = -1) =>
  views(turn)
    .where(and(buildFilterCondition(turn, filter), isShown))
    .orderBy(desc(entries.occurredAt), desc(entries.meterReading))
    .limit(limit);

/** Integer decilitres keep sums and differences exact. */
interface Sum {
  count: number;
  decilitres: number;
}

const EMPTY_SUM: Sum = { count: 0, decilitres: 0 };

async function sumMatchingRows(turn: Turn, filter: EntryFilter): Promise<Sum> {
  const [sum = EMPTY_SUM] = await turn.db
    .select({ count: sql<number>`count(*)`, decilitres: sql<number>`total(round(litres * 10))` })
    .from(entries)
    .where(and(buildFilterCondition(turn, filter), isLive));
  return sum;
}

async function readRunningSum({ db }: Turn, userId: string | undefined): Promise<Sum> {
  const [sum = EMPTY_SUM] = await db
    .select({ count: sql<number>`total(entry_count)`, decilitres: sql<number>`total(decilitres)` })
    .from(entryTotals)
    .where(userId ? eq(entryTotals.userId, userId) : undefined);
  return sum;
}

/** Never scans all entries: broad filters use the running totals, and "synced" subtracts the queue. */
async function sumEntries(turn: Turn, filter: EntryFilter): Promise<Sum> {
  const { state, assetId, from, until, userId } = filter;
  if (state !== 'synced')
    return state || assetId || from || until ? sumMatchingRows(turn, filter) : readRunningSum(turn, userId);

  let { count, decilitres } = await sumEntries(turn, { ...filter, state: undefined });
  for (const unsentState of without(SYNC_STATES, 'synced')) {
    const unsent = await sumMatchingRows(turn, { ...filter, state: unsentState });
    count -= unsent.count;
    decilitres -= unsent.decilitres;
  }
  return { count, decilitres };
}

export async function getEntryTotal(turn: Turn, filter: EntryFilter) {
  const { count, decilitres } = await sumEntries(turn, filter);
  return { count, litres: decilitres / 10 };
}

export async function findEntry(turn: Turn, id: string) {
  const { db } = turn;
  const [view] = await views(turn).where(and(eq(entries.id, id), isShown));
  if (!view) return null;
  const [job = null] = await db.select().from(jobs).where(eq(jobs.subjectId, id)).orderBy(jobs.id).limit(1);
  const history = await db
    .select()
    .from(syncLog)
    .where(eq(syncLog.subjectId, id))
    .orderBy(desc(syncLog.id))
    .limit(30);
  return { ...view, job, history, attachments: await attachmentsOf(turn, id) };
}

/** Unsent work counts however old it is. Synced counts the user's refuels of the day, and what was sent in it. */
export async function summaryOfDay(turn: Turn, day: Period) {
  const { db, userId } = turn;
  const ofTheDay = or(
    and(eq(entries.userId, userId), during(entries.occurredAt, day)),
    during(entries.syncedAt, day),
  );
  const [synced] = await db
    .select({ count: sql<number>`count(*)` })
    .from(entries)
    .where(and(ofTheDay, isLive, buildStateCondition(turn, 'synced')));
  const { litres } = await getEntryTotal(turn, { ...day, userId });
  return { litres, counts: { synced: synced?.count ?? 0, ...(await countUnsent(turn)) } };
}
