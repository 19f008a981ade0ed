import { and, eq, sql } from 'drizzle-orm';
import { compact, maxBy, omit } from 'es-toolkit';

import type { Entry } from '../../../domain/entry';
import { placedAt } from '../../../domain/fills';
import { forgetBelongings } from '../attachments/changes';
import { jobsWhere } from '../queue/jobs';
import type { Outcome } from '../queue/types';
import { entries, jobs } from '../schema';
import { among, idsOf, NOT_OLDER, upsertRows } from '../sql';
import type { Turn } from '../store';

export type EntryRow = typeof entries.$inferSelect;

export const entryOf = ({ orgId }: Turn, row: EntryRow): Entry => ({
  ...omit(row, ['placedAt', 'dirty', 'shadow', 'syncedAt']),
  orgId,
});

/** The latest copy that this phone has had from the server, if any. */
export const serverCopyOf = (turn: Turn, row: EntryRow) => (row.dirty ? row.shadow : entryOf(turn, row));

export const cleanRow = (entry: Entry) => ({
  ...entry,
  placedAt: placedAt(entry),
  dirty: false,
  shadow: null,
});

export async function forgetEntries(turn: Turn, ids: string[]) {
  if (ids.length === 0) return;
  await turn.db.delete(entries).where(among(entries.id, ids));
  await forgetBelongings(turn, ids);
}

const hasChangeOnItsWay = sql<number>`exists (
  select 1 from jobs where subject_id = entries.id and work ->> 'kind' <> 'files' and failure is not 'conflict')`;

/**
 * Takes in the server's copies. An entry goes on showing the user's change while that is on its way;
 * those among `ids` that no longer have one go back to the server's copy.
 */
export async function receiveEntries(turn: Turn, incoming: Entry[], ids = idsOf(incoming)) {
  if (ids.length === 0) return;
  const { db } = turn;
  const newest = new Map(incoming.map((entry) => [entry.id, entry]));
  const dirtyRows = await db
    .select({ id: entries.id, shadow: entries.shadow, onItsWay: hasChangeOnItsWay })
    .from(entries)
    .where(and(among(entries.id, ids), eq(entries.dirty, true)));

  for (const { id, shadow: held, onItsWay } of dirtyRows) {
    const shadow = maxBy(compact([newest.get(id), held]), (copy) => copy.version);
    if (!shadow) continue;
    newest.set(id, shadow);
    if (onItsWay) await db.update(entries).set({ shadow }).where(eq(entries.id, id));
  }
  const settledIds = idsOf(dirtyRows.filter((row) => !row.onItsWay));
  const replaceWhen = sql`iif(dirty, ${among(entries.id, settledIds)}, ${NOT_OLDER})`;
  await upsertRows(turn, entries, [...newest.values()].map(cleanRow), replaceWhen);
  await forgetEntries(
    turn,
    settledIds.filter((id) => !newest.has(id)),
  );
}

export async function entriesSettled(turn: Turn, outcomes: Outcome[]) {
  const { db } = turn;
  const made = new Map(
    outcomes.flatMap(({ job, answer }) =>
      answer.appliedVersion === undefined ? [] : [[job.subjectId, answer.appliedVersion] as const],
    ),
  );
  const acceptedIds = [...made.keys()];
  // An edit that waited behind a request builds on the version which that request made, and on no later one.
  for (const waiting of await jobsWhere(turn, among(jobs.subjectId, acceptedIds))) {
    await db
      .update(jobs)
      .set({ baseVersion: made.get(waiting.subjectId) })
      .where(eq(jobs.id, waiting.id));
  }
  await db.update(entries).set({ syncedAt: turn.now }).where(among(entries.id, acceptedIds));
  await receiveEntries(
    turn,
    compact(outcomes.map(({ answer }) => answer.entry)),
    outcomes.map(({ job }) => job.subjectId),
  );
}
