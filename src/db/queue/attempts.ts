import { and, eq, gt, inArray, lte, ne, not, or, sql, type SQL } from 'drizzle-orm';

import { MINUTE, SECOND } from '../../../domain/limits';
import { attachments, jobs } from '../schema';
import { among } from '../sql';
import type { Turn } from '../store';
import { FRESH, isFirstJobOf, kindOfWork, logJobs, unsend } from './jobs';
import type { Job, Rejection } from './types';

const MAX_ATTEMPTS = 5;
const BACK_OFF = 30 * SECOND;
export const LONGEST_WAIT = 30 * MINUTE;

const hasUploads = sql`exists (select 1 from attachments where add_job_id = ${jobs.id} and not uploaded)`;
const hasRemovals = sql`exists (select 1 from attachments where remove_job_id = ${jobs.id})`;
const waitsForAsset = sql`exists (select 1 from assets needed where needed.id = ${jobs.assetId} and needed.version = 0)`;

const isReady = and(eq(jobs.state, 'pending'), isFirstJobOf(jobs.subjectId), not(waitsForAsset));

function claim({ db, now }: Turn, stage: SQL, limit: number, changes: Partial<Job>) {
  const time = Date.parse(now);
  // A wait longer than any that we set means that the clock was put back.
  const isDue = or(lte(jobs.nextTryAt, time), gt(jobs.nextTryAt, time + LONGEST_WAIT));
  const due = db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(isReady, isDue, stage))
    .orderBy(jobs.id)
    .limit(limit);
  return db
    .update(jobs)
    .set({ ...changes, state: 'syncing' })
    .where(inArray(jobs.id, due))
    .returning();
}

/** Takes due jobs: those whose request can go, which is stored as sent from here on, and those with files to upload. */
export const claimJobs = async (turn: Turn, room: { requests: number; uploads: number }) => ({
  requests: await claim(turn, not(hasUploads), room.requests, { sent: true }),
  uploads: await claim(turn, hasUploads, room.uploads, {}),
});

export async function nextTryAt({ db }: Turn) {
  const [next] = await db
    .select({ at: sql<number | null>`min(next_try_at)` })
    .from(jobs)
    .where(isReady);
  return next?.at ?? null;
}

/** Back to Pending with nothing counted: all that are Syncing, or only those named. */
export const releaseJobs = ({ db }: Turn, ids?: number[]) =>
  db
    .update(jobs)
    .set({ state: 'pending' })
    .where(and(eq(jobs.state, 'syncing'), ids && among(jobs.id, ids)));

export async function countAttempt(turn: Turn, ids: number[], lastError: string) {
  const onLast = (then: string, otherwise: string | null) =>
    sql`iif(attempts + 1 >= ${MAX_ATTEMPTS}, ${then}, ${otherwise})`;
  await logJobs(turn, among(jobs.id, ids), onLast('exhausted', 'unanswered'), lastError);
  await turn.db
    .update(jobs)
    .set({
      lastError,
      attempts: sql`attempts + 1`,
      state: onLast('failed', 'pending'),
      failure: onLast('exhausted', null),
      nextTryAt: sql`${Date.parse(turn.now)} + min(${BACK_OFF} << (attempts + 1), ${LONGEST_WAIT})`,
    })
    .where(among(jobs.id, ids));
}

export const skipBackOff = ({ db }: Turn) =>
  db.update(jobs).set({ nextTryAt: 0 }).where(ne(jobs.nextTryAt, 0));

export const grantOneMoreTry = ({ db }: Turn) =>
  db
    .update(jobs)
    .set({ state: 'pending', failure: null, attempts: MAX_ATTEMPTS - 1 })
    .where(eq(jobs.failure, 'exhausted'));

export const restartJobs = ({ db }: Turn, which: SQL | undefined, changes?: Partial<Job>) =>
  db
    .update(jobs)
    .set({ ...FRESH, ...changes, state: 'pending' })
    .where(which);

export async function failJob(turn: Turn, id: number, rejection: Rejection) {
  await logJobs(turn, eq(jobs.id, id), rejection.failure, rejection.lastError);
  await turn.db
    .update(jobs)
    .set({ ...rejection, state: 'failed', sent: false })
    .where(eq(jobs.id, id));
}

export async function rejectJob(turn: Turn, job: Job, rejection: Rejection) {
  const superseded = job.subject === 'entry' && (await unsend(turn, job.subjectId));
  await (superseded ? restartJobs(turn, eq(jobs.id, job.id)) : failJob(turn, job.id, rejection));
}

/** Ends accepted jobs. One that has files to remove carries on as a job for those alone. */
export async function finishJobs(turn: Turn, ids: number[]) {
  const { db } = turn;
  const these = among(jobs.id, ids);
  const removers = db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(these, eq(kindOfWork, 'files')));
  await db
    .update(attachments)
    .set({ removed: true, removeJobId: null })
    .where(inArray(attachments.removeJobId, removers));
  await db.update(attachments).set({ addJobId: null }).where(among(attachments.addJobId, ids));

  const done = and(these, not(hasRemovals));
  await logJobs(turn, done, 'synced');
  await db.delete(jobs).where(done);
  await restartJobs(turn, these, { work: { kind: 'files' } });
}
