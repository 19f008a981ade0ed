import { and, eq, inArray, ne, or, type SQL } from 'drizzle-orm';

import { alertsSettled, rebaseActions } from '../alerts/cache';
import { assetsSettled } from '../assets/changes';
import { dropFile, revertFileChanges } from '../attachments/changes';
import { entriesSettled } from '../entries/receive';
import { attachments, jobs } from '../schema';
import { among, idsOf } from '../sql';
import type { Turn } from '../store';
import { finishJobs, rejectJob, releaseJobs, restartJobs } from './attempts';
import { jobsWhere, logJobs } from './jobs';
import type { Job, Outcome, Rejection, Subject } from './types';

/** How each kind of record takes in the server's answers, and what it shows once its jobs have changed. */
const SETTLED: Record<Subject, (turn: Turn, outcomes: Outcome[]) => Promise<void>> = {
  asset: assetsSettled,
  entry: entriesSettled,
  alert: alertsSettled,
};

async function updateSubjects(turn: Turn, outcomes: Outcome[]) {
  for (const [subject, settled] of Object.entries(SETTLED)) {
    const own = outcomes.filter(({ job }) => job.subject === subject);
    if (own.length > 0) await settled(turn, own);
  }
}

const unanswered = (changed: Job[]) => changed.map((job) => ({ job, answer: {} }));

export async function settleJobs(turn: Turn, outcomes: Outcome[]) {
  await finishJobs(
    turn,
    outcomes.flatMap(({ job, rejection }) => (rejection ? [] : job.id)),
  );
  for (const { job, rejection } of outcomes) if (rejection) await rejectJob(turn, job, rejection);
  await updateSubjects(turn, outcomes);
}

export async function rejectFile(turn: Turn, job: Job, failedFileId: string, lastError: string) {
  const rejection: Rejection = { failure: 'file', failedFileId, lastError };
  const [stillWanted] = await turn.db
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(eq(attachments.id, failedFileId), eq(attachments.addJobId, job.id)));
  await (stillWanted ? settleJobs(turn, [{ job, answer: {}, rejection }]) : releaseJobs(turn, [job.id]));
}

async function retry(turn: Turn, which: SQL | undefined) {
  const failed = await jobsWhere(turn, and(eq(jobs.state, 'failed'), which));
  await logJobs(turn, among(jobs.id, idsOf(failed)), 'retried');
  await restartJobs(turn, among(jobs.id, idsOf(failed)));
  await updateSubjects(turn, unanswered(failed));
  return failed;
}

/** Leaves conflicts alone: each of those needs a look first. */
export const retryFailed = (turn: Turn) => retry(turn, ne(jobs.failure, 'conflict'));

export async function retryJob(turn: Turn, id: number) {
  const [job] = await retry(
    turn,
    and(eq(jobs.id, id), or(eq(jobs.subject, 'alert'), ne(jobs.failure, 'conflict'))),
  );
  if (job?.failure === 'conflict') await rebaseActions(turn, job.subjectId);
}

export async function sendWithoutFile(turn: Turn, id: number) {
  const [job] = await retry(turn, and(eq(jobs.id, id), eq(jobs.failure, 'file')));
  if (job?.failedFileId) await dropFile(turn, job.failedFileId);
}

/** Gives up a refused change, so that the record shows the server's copy again. */
export async function discardJob(turn: Turn, id: number) {
  const refused = and(eq(jobs.id, id), inArray(jobs.failure, ['refused', 'conflict', 'file']));
  const [job] = await jobsWhere(turn, refused);
  if (!job) return;
  // Actions on an alert that was never raised have nothing to act on.
  const wasRaising = job.work.kind === 'actOnAlert' && job.work.body.type === 'raise';
  await logJobs(turn, refused, 'discarded');
  const dropped = await turn.db
    .delete(jobs)
    .where(wasRaising ? eq(jobs.subjectId, job.subjectId) : refused)
    .returning();
  for (const each of dropped) await revertFileChanges(turn, each);
  await updateSubjects(turn, unanswered([job]));
}
