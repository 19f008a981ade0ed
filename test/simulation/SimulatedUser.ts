import { noop } from 'es-toolkit';

import type { EntryRow } from '../../src/db/entries/receive';
import type { Member } from '../support/fleet';
import { TestPhone } from '../support/TestPhone';
import { FaultyNetwork, type NetworkFault } from './FaultyNetwork';

export const DELETED = 'deleted';

/** Identifies a state of an entry. Each save writes a unique marker into `notes`. */
export const getMarker = (entry: Pick<EntryRow, 'deleted' | 'notes'>) =>
  entry.deleted ? DELETED : entry.notes;

/** A phone, its network, and a record of what its user did, which the invariants compare with the server. */
export class SimulatedUser {
  readonly network = new FaultyNetwork();
  /** The marker of this user's latest change, by entry id. */
  readonly latestMarkers = new Map<string, string>();
  /** "entryId/marker" for each state that was on screen when this user changed the entry. */
  readonly seenStates = new Set<string>();
  /** The entry id, by attachment id. */
  readonly addedPhotos = new Map<string, string>();
  readonly removedPhotos = new Map<string, string>();
  /** The alert id, by action id. */
  readonly alertActions = new Map<string, string>();
  /** The entry as it was when the edit form opened. */
  openForm: EntryRow | null = null;
  isActive = true;
  private markerCount = 0;

  constructor(
    readonly member: Member,
    readonly phone: TestPhone,
  ) {
    phone.http.defaults.adapter = this.network.sendRequest;
  }

  static async start(serverUrl: string, member: Member) {
    const user = new SimulatedUser(member, await TestPhone.start(serverUrl, member.session));
    await user.phone.sync();
    return user;
  }

  createMarker() {
    this.markerCount += 1;
    return `${this.member.session.user.displayName} ${this.markerCount}`;
  }

  recordChange(seenEntry: EntryRow, marker: string) {
    this.seenStates.add(`${seenEntry.id}/${getMarker(seenEntry)}`);
    this.latestMarkers.set(seenEntry.id, marker);
  }

  /** Starts or resumes a sync. Returns when it completes, blocks on the network, or the app is killed. */
  async runSync(faults: NetworkFault[], killAfterStatements: number | null) {
    const { phone, network } = this;
    let remainingStatements = killAfterStatements ?? Infinity;
    network.queuedFaults = [...faults];
    network.unblockRequests();

    await new Promise<void>((resolve, reject) => {
      network.onBlocked = resolve;
      phone.onStatement = () => {
        remainingStatements -= 1;
        if (remainingStatements > 0) return;
        phone.kill();
        resolve();
      };
      phone.sync().then(resolve, reject);
    });

    phone.onStatement = noop;
    if (!phone.isAlive || phone.signOutRefusal) await phone.restart();
  }
}
