import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { alerts, assets, attachments, jobs, syncLog } from '../schema';
import type { Turn } from '../store';
import type { JobState, SyncEvent } from './types';

export const FRESH = {
  attempts: 0,
  nextTryAt: 0,
  failure: null,
  lastError: null,
  failedFileId: null,
} as const;

/** A subject's jobs go in order, so the first one's state is the subject's state. */
export const isFirstJobOf = (subjectId: SQLiteColumn) =>
  sql`${jobs.id} = (select min(id) from jobs sibling where sibling.subject_id = ${subjectId})`;

export const kindOfWork = sql`${jobs.work} ->> 'kind'`;

export const jobsWhere = ({ db }: Turn, condition: SQL | undefined) =>
  db.select().from(jobs).where(condition).orderBy(jobs.id);

export const jobsOf = (turn: Turn, subjectId: string) => jobsWhere(turn, eq(jobs.subjectId, subjectId));

/** Adds a line to the sync history of each entry that has one of these jobs. */
export const logJobs = ({ db, now }: Turn, which: SQL | undefined, event: SyncEvent | SQL, detail?: string) =>
  db.run(sql`
    insert into ${syncLog} (subject_id, event, detail, at)
    select subject_id, ${event}, ${detail ?? null}, ${now} from ${jobs} where subject = 'entry' and ${which}`);

type NewJob = Pick<typeof jobs.$inferInsert, 'subject' | 'subjectId' | 'work' | 'baseVersion' | 'assetId'>;

/** Queues work. For an entry or asset it takes the place of earlier work that never left the phone. */
export async function enqueue(turn: Turn, job: NewJob): Promise<number> {
  const { db } = turn;
  const last = (await jobsOf(turn, job.subjectId)).at(-1);
  if (!last || last.sent || job.subject === 'alert') {
    const [added] = await db.insert(jobs).values(job).returning({ id: jobs.id });
    return Number(added?.id);
  }
  // A conflict stays one until the user has looked at both copies.
  const restart = last.state !== 'syncing' && last.failure !== 'conflict';
  await db
    .update(jobs)
    .set({
      ...(job.work.kind === 'files' ? { work: last.work } : job),
      ...(restart && { ...FRESH, state: 'pending' }),
    })
    .where(eq(jobs.id, last.id));
  return last.id;
}

/**
 * For an entry whose request is known to have had no effect: folds the job that waited behind it into it.
 * Says whether that brought newer content.
 */
export async function unsend(turn: Turn, entryId: string) {
  const { db } = turn;
  const [first, next] = await jobsOf(turn, entryId);
  if (!first) return false;
  const superseded = next !== undefined && next.work.kind !== 'files';
  const baseVersion = next && first.work.kind === 'files' ? next.baseVersion : first.baseVersion;
  await db
    .update(jobs)
    .set({ sent: false, baseVersion, ...(superseded && { work: next.work, assetId: next.assetId }) })
    .where(eq(jobs.id, first.id));
  if (next) {
    await db.update(attachments).set({ addJobId: first.id }).where(eq(attachments.addJobId, next.id));
    await db.update(attachments).set({ removeJobId: first.id }).where(eq(attachments.removeJobId, next.id));
    await db.delete(jobs).where(eq(jobs.id, next.id));
  }
  return superseded;
}

export async function countUnsent({ db }: Turn): Promise<Record<JobState, number>> {
  const rows = await db
    .select({ state: jobs.state, count: sql<number>`count(*)` })
    .from(jobs)
    .where(isFirstJobOf(jobs.subjectId))
    .groupBy(jobs.state);
  return {
    pending: 0,
    syncing: 0,
    failed: 0,
    ...Object.fromEntries(rows.map((row) => [row.state, row.count])),
  };
}

/** Unsent assets and alert actions: Home counts them together with the entries. */
export const listOtherChanges = ({ db }: Turn, state: JobState) =>
  db
    .select({ job: jobs, assetCode: assets.code, alert: alerts.shown })
    .from(jobs)
    .leftJoin(assets, eq(assets.id, jobs.subjectId))
    .leftJoin(alerts, eq(alerts.id, jobs.subjectId))
    .where(and(ne(jobs.subject, 'entry'), eq(jobs.state, state), isFirstJobOf(jobs.subjectId)))
    .orderBy(jobs.id);
