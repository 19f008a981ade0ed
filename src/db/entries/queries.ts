import { and, desc, eq, gte, inArray, isNotNull, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { attachmentsOf } from '../attachments/files';
import { countUnsent, isFirstJobOf } from '../queue/jobs';
import type { SyncState } from '../queue/types';
import { assets, entries, jobs, syncLog, users } from '../schema';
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

function inState({ db }: Turn, state: SyncState): SQL {
  const queued = db.select({ id: jobs.subjectId }).from(jobs);
  if (state === 'synced') return not(inArray(entries.id, queued));
  return inArray(entries.id, queued.where(and(eq(jobs.state, state), isFirstJobOf(jobs.subjectId))));
}

const matching = (turn: Turn, { state, assetId, userId, ...period }: EntryFilter) =>
  and(
    state && inState(turn, state),
    assetId ? eq(entries.assetId, assetId) : undefined,
    userId ? eq(entries.userId, userId) : undefined,
    during(entries.occurredAt, period),
  );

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
    .where(and(matching(turn, filter), isShown))
    .orderBy(desc(entries.occurredAt), desc(entries.meterReading))
    .limit(limit);

export async function totalOfEntries(turn: Turn, filter: EntryFilter) {
  const [total] = await turn.db
    .select({ count: sql<number>`count(*)`, litres: sql<number>`round(total(litres), 1)` })
    .from(entries)
    .where(and(matching(turn, filter), isLive));
  return total ?? { count: 0, litres: 0 };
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
    .where(and(ofTheDay, isLive, inState(turn, 'synced')));
  const { litres } = await totalOfEntries(turn, { ...day, userId });
  return { litres, counts: { synced: synced?.count ?? 0, ...(await countUnsent(turn)) } };
}
