import { and, eq, gt, isNotNull, isNull, not, sql } from 'drizzle-orm';

import { assetInputSchema } from '../../domain/asset';
import { sameState, stateOf, type Entry } from '../../domain/entry';
import { isSupervisor } from '../../domain/permissions';
import type { Changes } from '../../domain/sync';
import { withdrawAlerts } from './alerts/cache';
import { isUnsentAsset } from './assets/changes';
import { filesJobFor } from './attachments/changes';
import { fileNameOf, heldFileNames } from './attachments/files';
import { afterWork, queueChange } from './entries/changes';
import {
  cleanRow,
  entryOf,
  forgetEntries,
  receiveEntries,
  serverCopyOf,
  type EntryRow,
} from './entries/receive';
import { noteFacts, readFacts } from './facts';
import { restartJobs } from './queue/attempts';
import { enqueue, jobsOf, unsend } from './queue/jobs';
import { alerts, assets, attachments, entries, jobs, restoredEntries, users } from './schema';
import { idsOf, upsertRows } from './sql';
import type { Turn } from './store';

/** The server was restored from a backup: nothing counts as being there until a fresh pull shows it. */
export async function beginRecovery(turn: Turn) {
  const { db } = turn;
  const { organisation } = await readFacts(turn);
  for (const table of [users, assets, alerts]) await db.update(table).set({ version: 0 });
  await db
    .delete(attachments)
    .where(and(eq(attachments.removed, true), not(eq(attachments.userId, turn.userId))));
  await db.update(attachments).set({ uploaded: false });
  await db.delete(restoredEntries);
  await noteFacts(turn, {
    recovering: true,
    epoch: null,
    cursor: null,
    progress: null,
    organisation: organisation && { ...organisation, version: 0 },
  });
}

export const setAsideEntries = (turn: Turn, incoming: Entry[]) =>
  upsertRows(
    turn,
    restoredEntries,
    incoming.map((entry) => ({ id: entry.id, entry })),
  );

/** Version numbers are reused after a restore, so ancestry goes by the server's times of writing. */
const descendsFrom = (later: Entry, earlier: Entry) =>
  later.receivedAt === earlier.receivedAt &&
  (earlier.version === 1 ||
    later.edits.some(({ version, at }) => version === earlier.version && at === earlier.updatedAt));

/** The restored version that work done on `base` of the old history builds on; null if the two have parted. */
function restoredBase(old: Entry, restored: Entry | null, base: number) {
  if (!restored) return 0;
  if (descendsFrom(old, restored)) return Math.min(base, restored.version);
  return base === old.version && sameState(stateOf(old), stateOf(restored)) ? restored.version : null;
}

async function recoverEntry(turn: Turn, row: EntryRow, restored: Entry | null) {
  const old = serverCopyOf(turn, row);
  if (!old || (restored && descendsFrom(restored, old))) return;

  await unsend(turn, row.id);
  const queued = (await jobsOf(turn, row.id)).find((job) => job.work.kind !== 'files');
  if (!restored && old.deleted && queued?.failure === 'conflict') {
    // Sending the edit would undo the deletion, so the conflict stays open. Version 0 lets any server copy replace the row.
    await turn.db.update(entries).set({ version: 0 }).where(eq(entries.id, row.id));
    return;
  }
  const localEntry = queued ? afterWork(entryOf(turn, row), queued.work) : entryOf(turn, row);
  if (!queued && sameState(stateOf(localEntry), restored && stateOf(restored))) {
    return restored ? upsertRows(turn, entries, [cleanRow(restored)]) : forgetEntries(turn, [row.id]);
  }
  await restartJobs(turn, eq(jobs.subjectId, row.id));
  const stillConflict = restored && queued?.failure === 'conflict';
  const baseVersion = stillConflict ? null : restoredBase(old, restored, queued?.baseVersion ?? old.version);
  await queueChange(turn, { localEntry, shadow: restored, baseVersion, event: 'requeued' });
}

async function recoverEntries(turn: Turn) {
  const { db } = turn;
  // Entries that this user created, changed or attached a file to.
  const isOwn = sql`(${entries.userId} = ${turn.userId} or synced_at is not null or ${entries.id} in (
    select subject_id from jobs union all select parent_id from attachments where user_id = ${turn.userId}))`;
  await db.delete(entries).where(not(isOwn));
  const own = await db
    .select({ row: entries, restored: restoredEntries.entry })
    .from(entries)
    .leftJoin(restoredEntries, eq(restoredEntries.id, entries.id));
  for (const { row, restored } of own) await recoverEntry(turn, row, restored);

  for (let after: string | undefined = ''; after !== undefined;) {
    const some: { id: string; entry: Entry }[] = await db
      .select()
      .from(restoredEntries)
      .where(gt(restoredEntries.id, after))
      .orderBy(restoredEntries.id)
      .limit(500);
    await receiveEntries(
      turn,
      some.map(({ entry }) => entry),
    );
    after = some.at(-1)?.id;
  }
  await db.delete(restoredEntries);
}

async function recoverAttachments(turn: Turn) {
  const { db } = turn;
  const isLost = and(
    eq(attachments.uploaded, false),
    eq(attachments.removed, false),
    isNull(attachments.addJobId),
  );
  const hasParent = sql`${attachments.parentId} in (select id from entries union all select id from alerts where not withdrawn)`;
  const held = new Set(await heldFileNames(turn));
  const own = await db
    .select()
    .from(attachments)
    .where(and(isLost, eq(attachments.userId, turn.userId), hasParent));
  for (const attachment of own.filter((each) => held.has(fileNameOf(each)))) {
    const addJobId = await filesJobFor(turn, attachment);
    await db.update(attachments).set({ addJobId, isReupload: true }).where(eq(attachments.id, attachment.id));
  }
  await db.delete(attachments).where(isLost);
}

async function recoverAssets(turn: Turn) {
  const lost = await turn.db
    .select()
    .from(assets)
    .where(and(isUnsentAsset, sql`id not in (select subject_id from jobs)`));
  for (const asset of lost) {
    const work = { kind: 'addAsset', body: assetInputSchema.parse(asset) } as const;
    await enqueue(turn, { subject: 'asset', subjectId: asset.id, work });
  }
}

/** Follows the restored server, and queues again whatever it lacks of this user's own work. */
export async function finishRecovery(turn: Turn, page: Changes) {
  const lostAlerts = await turn.db
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(eq(alerts.version, 0), isNotNull(alerts.server)));
  await withdrawAlerts(turn, idsOf(lostAlerts));
  if (isSupervisor(page)) await recoverAssets(turn);
  await recoverEntries(turn);
  await recoverAttachments(turn);
  await noteFacts(turn, { recovering: false, epoch: page.epoch });
}
