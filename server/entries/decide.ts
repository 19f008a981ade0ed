import { pick } from 'es-toolkit';

import type { User } from '../../domain/account';
import {
  changedFields,
  CONFLICT_MESSAGE,
  contentOf,
  sameState,
  stateOf,
  type Entry,
  type EntryAnswer,
  type EntryContent,
  type EntryEdit,
  type EntryPut,
} from '../../domain/entry';
import { isSupervisor, mayEditEntry } from '../../domain/permissions';
import { forbidden, Refusal } from '../../domain/refusal';
import { unknownAsset, type AssetsById } from '../assets/lookUp';
import type { entryRevisions } from '../db/schema';

const EDITS_SHOWN = 50;

export type Revision = typeof entryRevisions.$inferSelect;

/** A PUT, or a deletion when `put` is null. */
export interface EntryWrite {
  id: string;
  author: User;
  version: number | undefined;
  put: EntryPut | null;
}

export interface Facts {
  current: Entry | undefined;
  revisions: Revision[];
  assets: AssetsById;
  memberIds: string[];
  now: string;
}

export type Decision = EntryAnswer | Refusal;

const unchanged = (entry: Entry | null, appliedVersion = entry?.version ?? 0) => ({
  entry,
  existing: true,
  appliedVersion,
});

const applied = (entry: Entry) => ({ entry, existing: false, appliedVersion: entry.version });

function created({ id, author, put }: EntryWrite, content: EntryContent, { memberIds, now }: Facts): Entry {
  const originalAuthor = isSupervisor(author)
    ? memberIds.find((member) => member === put?.loggedBy)
    : undefined;
  return {
    ...content,
    id,
    orgId: author.orgId,
    userId: originalAuthor ?? author.id,
    version: 1,
    deleted: false,
    edits: originalAuthor
      ? [{ version: 1, action: 'restored', userId: author.id, at: now, from: {}, to: {} }]
      : [],
    loggedAt: put?.loggedAt ?? now,
    receivedAt: now,
    updatedAt: now,
  };
}

function revised(current: Entry, content: EntryContent | null, author: User, now: string): Entry {
  const next = { ...current, ...content, version: current.version + 1, deleted: !content, updatedAt: now };
  const fields = changedFields(current, next);
  const edit: EntryEdit = {
    version: next.version,
    action: next.deleted ? 'deleted' : current.deleted ? 'restored' : 'edited',
    userId: author.id,
    at: now,
    from: pick(current, fields),
    to: pick(next, fields),
  };
  return { ...next, edits: [...current.edits, edit].slice(-EDITS_SHOWN) };
}

/** What one write does to one entry. Every rule against losing, doubling or overwriting is here. */
export function decide(write: EntryWrite, facts: Facts): Decision {
  const { author, put, version } = write;
  const { current } = facts;

  const asset = put && facts.assets.get(put.assetId);
  if (put && !asset) return unknownAsset();
  const content = put && asset ? { ...contentOf(put), assetId: asset.id } : null;
  if (!current) return content ? applied(created(write, content, facts)) : unchanged(null);

  // A repeat is known before rights are checked: they may have gone since it was first accepted.
  const first = facts.revisions.find(
    (revision) =>
      revision.authorId === author.id &&
      revision.baseVersion === version &&
      sameState(revision.content, content),
  );
  if (first) return unchanged(current, first.version);

  if (!mayEditEntry(author, current))
    return forbidden('Only its author or a supervisor can change this entry.');
  if (sameState(stateOf(current), content)) return unchanged(current);
  if (version !== undefined && version !== current.version) {
    return new Refusal(409, { code: 'conflict', message: CONFLICT_MESSAGE, entry: current });
  }
  return applied(revised(current, content, author, facts.now));
}
