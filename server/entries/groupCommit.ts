import { LIMITS } from '../../domain/limits';
import type { Database } from '../db/connect';
import { inOrganisation } from '../db/queries';
import type { Decision, EntryWrite } from './decide';
import { writeEntries } from './write';

interface Group {
  writes: EntryWrite[];
  started: boolean;
  decisions: Promise<Decision[]>;
}

/**
 * An organisation's writers take turns, so requests that arrive during one turn share the next.
 * Many phones then cost little more than one, and they wait without holding a connection.
 */
export function createEntryWriter(db: Database) {
  const newestGroups = new Map<string, Group>();

  function openGroup(orgId: string, previous: Group | undefined) {
    const commit = () => {
      group.started = true;
      return inOrganisation(db, orgId, (tx) => writeEntries(tx, orgId, group.writes)).finally(() => {
        if (newestGroups.get(orgId) === group) newestGroups.delete(orgId);
      });
    };
    const group: Group = {
      writes: [],
      started: false,
      decisions: Promise.allSettled([previous?.decisions]).then(commit),
    };
    newestGroups.set(orgId, group);
    return group;
  }

  return async (orgId: string, writes: EntryWrite[]) => {
    const newest = newestGroups.get(orgId);
    const hasRoom = newest && !newest.started && newest.writes.length < LIMITS.entriesPerBatch;
    const group = hasRoom ? newest : openGroup(orgId, newest);
    const end = group.writes.push(...writes);
    return (await group.decisions).slice(end - writes.length, end);
  };
}
