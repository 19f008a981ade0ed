import { and, eq, or, sql } from 'drizzle-orm';

import type { Attachment, Parent } from '../../../domain/attachment';
import { enqueue } from '../queue/jobs';
import type { Job } from '../queue/types';
import { attachments, jobs, syncLog } from '../schema';
import { among, idsOf, upsertRows } from '../sql';
import type { Turn } from '../store';
import { fileNameOf, noteFileUse, type AttachedFile } from './files';

/** The job that will carry a change to this record's files. */
export const filesJobFor = (turn: Turn, { parentType, parentId }: Parent) =>
  enqueue(turn, { subject: parentType, subjectId: parentId, work: { kind: 'files' } });

export async function addFiles(turn: Turn, parent: Parent, added: AttachedFile[], addJobId: number) {
  const unsent = { ...parent, userId: turn.userId, uploaded: false, removed: false, addJobId };
  for (const file of added) {
    await turn.db
      .insert(attachments)
      .values({ ...file, ...unsent })
      .onConflictDoNothing();
    await noteFileUse(turn, { id: fileNameOf(file), attachmentId: file.id, bytes: file.bytes });
  }
}

/** For a file whose upload was never confirmed. If it got through after all, `receiveAttachments` removes it. */
export const dropFile = ({ db }: Turn, id: string) =>
  db
    .update(attachments)
    .set({ removed: true, addJobId: null, removeJobId: null })
    .where(eq(attachments.id, id));

async function queueRemoval(turn: Turn, attachment: Parent & { id: string }) {
  const removeJobId = await filesJobFor(turn, attachment);
  await turn.db
    .update(attachments)
    .set({ removeJobId, uploaded: true })
    .where(eq(attachments.id, attachment.id));
}

export async function removeAttachment(turn: Turn, id: string) {
  const [attachment] = await turn.db.select().from(attachments).where(eq(attachments.id, id));
  if (!attachment) return;
  if (attachment.uploaded || attachment.addJobId === null) return queueRemoval(turn, attachment);
  await dropFile(turn, id);
  await turn.db
    .update(jobs)
    .set({ state: 'pending', failure: null, lastError: null, failedFileId: null })
    .where(eq(jobs.failedFileId, id));
}

/** Reverts the attachment additions and removals of a discarded `job`. Its re-uploads move to a new job. */
export async function revertFileChanges(turn: Turn, job: Job) {
  const { db } = turn;
  const isRemovedByJob = eq(attachments.removeJobId, job.id);
  const affectedRows = await db
    .select()
    .from(attachments)
    .where(or(eq(attachments.addJobId, job.id), and(isRemovedByJob, eq(attachments.removed, true))));
  await db.update(attachments).set({ removeJobId: null }).where(isRemovedByJob);
  for (const attachment of affectedRows) {
    if (attachment.isReupload && !attachment.removed && job.failure === 'conflict') {
      const addJobId = await filesJobFor(turn, attachment);
      await db.update(attachments).set({ addJobId }).where(eq(attachments.id, attachment.id));
    } else {
      await dropFile(turn, attachment.id);
      if (attachment.uploaded) await queueRemoval(turn, attachment);
    }
  }
}

/** Clears away what belonged to records that are gone from this phone. */
export async function forgetBelongings({ db }: Turn, parentIds: string[]) {
  await db.delete(attachments).where(among(attachments.parentId, parentIds));
  await db.delete(jobs).where(among(jobs.subjectId, parentIds));
  await db.delete(syncLog).where(among(syncLog.subjectId, parentIds));
}

export async function receiveAttachments(turn: Turn, incoming: Attachment[]) {
  if (incoming.length === 0) return;
  const rows = incoming.map((attachment) => ({ ...attachment, uploaded: true }));
  await upsertRows(turn, attachments, rows, sql`not removed`);

  const liveOwn = incoming.filter(({ removed, userId }) => !removed && userId === turn.userId);
  const unwanted = await turn.db
    .select()
    .from(attachments)
    .where(and(among(attachments.id, idsOf(liveOwn)), sql`removed and remove_job_id is null`));
  for (const attachment of unwanted) await queueRemoval(turn, attachment);
}

export function listPendingUploads({ db }: Turn, jobId: number) {
  const isPending = and(eq(attachments.addJobId, jobId), eq(attachments.uploaded, false));
  return db
    .select()
    .from(attachments)
    .where(isPending)
    .orderBy(sql`rowid`);
}

/** Progress earns a job its attempts back, so many photos can cross a link that keeps dropping. */
export async function markUploaded({ db }: Turn, jobId: number, id: string) {
  await db.update(attachments).set({ uploaded: true }).where(eq(attachments.id, id));
  await db.update(jobs).set({ attempts: 0, lastError: null }).where(eq(jobs.id, jobId));
}

export const removalsOf = async ({ db }: Turn, jobId: number) =>
  idsOf(await db.select({ id: attachments.id }).from(attachments).where(eq(attachments.removeJobId, jobId)));
