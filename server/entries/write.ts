import { compact, groupBy, uniq } from 'es-toolkit';

import { stateOf, type Entry } from '../../domain/entry';
import { placedAt } from '../../domain/fills';
import { Refusal } from '../../domain/refusal';
import { raiseForEntries } from '../alerts/fromEntries';
import { refreshLastReadings } from '../assets/history';
import { assetsById } from '../assets/lookUp';
import { shareEarlyUploads } from '../attachments/sharing';
import type { Queries } from '../db/connect';
import { anyOf, within, writeRows } from '../db/queries';
import { entries, entryRevisions, users } from '../db/schema';
import { decide, type Decision, type EntryWrite, type Revision } from './decide';

async function loadFacts(tx: Queries, orgId: string, writes: EntryWrite[]) {
  const ids = writes.map((write) => write.id);
  const named = (field: 'assetId' | 'loggedBy') => uniq(compact(writes.map((write) => write.put?.[field])));

  const stored = await tx
    .select()
    .from(entries)
    .where(within(entries, orgId, anyOf(entries.id, ids)));
  const revisions = stored.length
    ? await tx
        .select()
        .from(entryRevisions)
        .where(within(entryRevisions, orgId, anyOf(entryRevisions.entryId, ids)))
    : [];
  const members = named('loggedBy').length ? await tx.select().from(users).where(within(users, orgId)) : [];
  return {
    stored,
    revisionsOf: groupBy(revisions, (revision) => revision.entryId),
    assets: await assetsById(tx, orgId, named('assetId')),
    memberIds: members.map((member) => member.id),
  };
}

/** The one path by which entries change. It takes the same few statements for 500 writes as for one. */
export async function writeEntries(tx: Queries, orgId: string, writes: EntryWrite[]): Promise<Decision[]> {
  const { stored, revisionsOf, assets, memberIds } = await loadFacts(tx, orgId, writes);
  const now = new Date().toISOString();
  const before = new Map(stored.map((entry) => [entry.id, entry]));
  const after = new Map<string, Entry>();
  const newRevisions: Revision[] = [];

  const decisions = writes.map((write) => {
    const revisions = (revisionsOf[write.id] ??= []);
    const current = after.get(write.id) ?? before.get(write.id);
    const decision = decide(write, { current, revisions, assets, memberIds, now });
    if (decision instanceof Refusal || decision.existing || !decision.entry) return decision;

    const { entry } = decision;
    const revision = {
      entryId: entry.id,
      orgId,
      version: entry.version,
      baseVersion: write.version ?? entry.version - 1,
      authorId: write.author.id,
      content: stateOf(entry),
      at: now,
    };
    after.set(entry.id, entry);
    revisions.push(revision);
    newRevisions.push(revision);
    return decision;
  });
  if (after.size === 0) return decisions;

  const changed = [...after.values()];
  const rows = changed.map((entry) => ({ ...entry, placedAt: placedAt(entry) }));
  await writeRows(tx, entries, rows, [entries.id, entries.orgId]);
  await writeRows(tx, entryRevisions, newRevisions);
  await refreshLastReadings(tx, orgId, uniq([...changed, ...stored].map((entry) => entry.assetId)));
  await shareEarlyUploads(
    tx,
    orgId,
    'entry',
    changed.filter((entry) => !before.has(entry.id)),
  );
  await raiseForEntries(
    tx,
    orgId,
    changed.filter((entry) => !entry.deleted),
    assets,
  );
  return decisions;
}
