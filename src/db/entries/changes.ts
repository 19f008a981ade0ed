import { eq } from 'drizzle-orm';

import {
  CONFLICT_MESSAGE,
  contentOf,
  sameState,
  stateOf,
  type Entry,
  type EntryContent,
} from '../../../domain/entry';
import { currentAssetId } from '../assets/queries';
import { addFiles, filesJobFor, removeAttachment } from '../attachments/changes';
import { keepDraft } from '../facts';
import { failJob, restartJobs } from '../queue/attempts';
import { enqueue, jobsOf, logJobs } from '../queue/jobs';
import type { SyncEvent, Work } from '../queue/types';
import { entries, jobs } from '../schema';
import { upsertRows } from '../sql';
import type { Turn } from '../store';
import type { RefuelDraft } from './draft';
import { cleanRow, entryOf, forgetEntries, receiveEntries, serverCopyOf, type EntryRow } from './receive';

export interface EntrySave extends Pick<RefuelDraft, 'id' | 'seen' | 'added' | 'removedIds'> {
  content: EntryContent;
}

const findRow = async ({ db }: Turn, id: string) =>
  (await db.select().from(entries).where(eq(entries.id, id)))[0];

/** The entry as it would be after this work. */
export const afterWork = (entry: Entry, work: Work): Entry => ({
  ...entry,
  ...(work.kind === 'putEntry' && { ...contentOf(work.body), deleted: false }),
  ...(work.kind === 'deleteEntry' && { deleted: true }),
});

interface Change {
  localEntry: Entry;
  shadow: Entry | null;
  /** Null when the server's copy has moved on from what the user saw, which makes this a conflict. */
  baseVersion: number | null;
  event: SyncEvent;
}

export async function queueChange(turn: Turn, { localEntry, shadow, baseVersion, event }: Change) {
  const { id, assetId, loggedAt, userId } = localEntry;
  const body = { ...contentOf(localEntry), loggedAt, loggedBy: userId === turn.userId ? undefined : userId };
  const work: Work = localEntry.deleted ? { kind: 'deleteEntry' } : { kind: 'putEntry', body };
  const jobId = await enqueue(turn, {
    subject: 'entry',
    subjectId: id,
    work,
    assetId,
    baseVersion: baseVersion ?? 0,
  });
  await upsertRows(turn, entries, [{ ...cleanRow(localEntry), dirty: true, shadow }]);
  await logJobs(turn, eq(jobs.id, jobId), event);
  if (baseVersion !== null) return;
  await failJob(turn, jobId, { failure: 'conflict', lastError: CONFLICT_MESSAGE });
  await receiveEntries(turn, [], [id]);
}

/** The version that a change made on `seen` builds on, or null if someone else has changed the entry since. */
async function baseOf(turn: Turn, row: EntryRow, seen: EntryContent | null) {
  const queued = (await jobsOf(turn, row.id)).findLast((job) => job.work.kind !== 'files');
  if (queued) return queued.failure === 'conflict' ? null : queued.baseVersion;
  return sameState(stateOf(row), seen) ? row.version : null;
}

async function revise(turn: Turn, row: EntryRow, content: EntryContent | null, seen: EntryContent | null) {
  await queueChange(turn, {
    localEntry: { ...entryOf(turn, row), ...content, deleted: !content },
    shadow: serverCopyOf(turn, row),
    baseVersion: await baseOf(turn, row, seen),
    event: content ? 'edited' : 'deleted',
  });
}

function create(turn: Turn, id: string, content: EntryContent) {
  const { orgId, userId, now } = turn;
  const times = { loggedAt: now, receivedAt: now, updatedAt: now };
  const localEntry = { ...content, ...times, id, orgId, userId, version: 0, deleted: false, edits: [] };
  return queueChange(turn, { localEntry, shadow: null, baseVersion: 0, event: 'saved' });
}

/** An asset can be merged into another while a form for it is open. */
const withCurrentAsset = async (turn: Turn, content: EntryContent) => ({
  ...contentOf(content),
  assetId: await currentAssetId(turn, content.assetId),
});

export async function saveEntry(turn: Turn, { id, added, removedIds, ...given }: EntrySave) {
  const content = await withCurrentAsset(turn, given.content);
  const seen = given.seen && (await withCurrentAsset(turn, given.seen));
  const row = await findRow(turn, id);
  const untouched = row && !row.deleted && (sameState(content, seen) || sameState(content, row));

  if (!untouched) await (row ? revise(turn, row, content, seen) : create(turn, id, content));
  if (added.length > 0) {
    const parent = { parentType: 'entry', parentId: id } as const;
    const jobId = await filesJobFor(turn, parent);
    await addFiles(turn, parent, added, jobId);
    if (untouched) await logJobs(turn, eq(jobs.id, jobId), 'filesChanged');
  }
  for (const removedId of removedIds) await removeAttachment(turn, removedId);
  await keepDraft(turn, null);
}

/** `seen` is the entry as the user saw it when they chose to delete it. */
export async function deleteEntry(turn: Turn, id: string, seen: EntryContent) {
  const row = await findRow(turn, id);
  if (!row || row.deleted) return;
  const neverSent = !serverCopyOf(turn, row) && (await jobsOf(turn, id)).every((job) => !job.sent);
  await (neverSent ? forgetEntries(turn, [id]) : revise(turn, row, null, await withCurrentAsset(turn, seen)));
}

/** Sends the user's copy again, on top of the server's version that they have now looked at. */
export async function reapplyEntry(turn: Turn, id: string, seenVersion: number) {
  const row = await findRow(turn, id);
  const [job] = await jobsOf(turn, id);
  if (row?.version !== seenVersion || job?.failure !== 'conflict') return;
  const shadow = entryOf(turn, row);
  await restartJobs(turn, eq(jobs.id, job.id));
  await queueChange(turn, {
    localEntry: afterWork(shadow, job.work),
    shadow,
    baseVersion: seenVersion,
    event: 'reapplied',
  });
}
