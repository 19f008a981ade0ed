import { clamp, noop } from 'es-toolkit';

import { MINUTE, SECOND } from '../../../domain/limits';
import type { Refusal } from '../../../domain/refusal';
import type { Api } from '../../api';
import type { Caller } from '../../api/client';
import { LONGEST_WAIT } from '../../db/queue/attempts';
import { isHalt, type Link } from './link';
import { pullChanges } from './pull';
import { pushQueue } from './push';

const INTERVAL = MINUTE;

export interface Clock {
  now(): number;
  /** Gives a function that cancels the call. */
  after(delay: number, call: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delay, call) {
    const timer = setTimeout(call, delay);
    return () => clearTimeout(timer);
  },
};

export interface WorkerParts extends Pick<Link, 'repo' | 'files' | 'onUpload'> {
  connect: (caller: Omit<Caller, 'token'>) => Api;
  clock: Clock;
  isOnline: () => boolean;
  onSignedOut: (refusal: Refusal) => void;
}

export type SyncWorker = ReturnType<typeof createSyncWorker>;

/** Decides when to sync. It runs one round at a time, whoever asks, so no work is ever sent twice at once. */
export function createSyncWorker({ connect, clock, isOnline, onSignedOut, ...parts }: WorkerParts) {
  const { repo } = parts;
  const lifetime = new AbortController();
  const isUp = () => isOnline() && !lifetime.signal.aborted;
  let running: Promise<void> | null = null;
  let isSyncRequested = false;
  let throttlePeriod = { start: 0, end: 0 };
  let announceSave = noop;
  let cancelTimer = noop;

  const nextSave = () => new Promise<void>((resolve) => (announceSave = resolve));

  /** Milliseconds left of a 429's Retry-After. A clock set back before its start ends the period. */
  function getThrottleDelay() {
    const now = clock.now();
    return now >= throttlePeriod.start && now < throttlePeriod.end ? throttlePeriod.end - now : 0;
  }

  async function exchange() {
    const { epoch, recovering } = await repo.feed.facts();
    const link = { ...parts, isUp, api: connect({ epoch, signal: lifetime.signal }) };
    // The versions in the queue mean nothing to a restored server until the recovery has gone over them.
    const push = async () => (recovering ? undefined : pushQueue(link, nextSave));
    await push();
    await pullChanges(link, push);
    isSyncRequested ||= recovering;
  }

  async function handleSyncError(error: unknown) {
    await repo.queue.release();
    if (!isHalt(error)) return repo.feed.note({ hadOutage: true, lastSyncFailed: isUp() });
    if (error.status === 401) {
      lifetime.abort();
      onSignedOut(error);
    } else if (error.status === 410) {
      await repo.feed.beginRecovery();
      isSyncRequested = true;
    } else {
      const start = clock.now();
      throttlePeriod = {
        start,
        end: start + Math.min((error.retryAfterSeconds ?? 60) * SECOND, LONGEST_WAIT),
      };
    }
  }

  async function run() {
    let wait = INTERVAL;
    try {
      do {
        isSyncRequested = false;
        if (isUp() && !getThrottleDelay()) await exchange().catch(handleSyncError);
        const due = isUp() ? await repo.queue.nextTryAt() : null;
        wait = getThrottleDelay() || clamp((due ?? Infinity) - clock.now(), SECOND, INTERVAL);
      } while (isSyncRequested);
    } finally {
      running = null;
      cancelTimer();
      if (isUp()) cancelTimer = clock.after(wait, () => void sync());
    }
  }

  function sync() {
    isSyncRequested = true;
    announceSave();
    return (running ??= Promise.resolve().then(run));
  }

  async function syncNow() {
    await repo.queue.skipBackOff();
    await sync();
  }

  return {
    /** Sends what is due and pulls what is new. Resolves when there is no more of either. */
    sync,
    /** The same, without waiting for any back-off. */
    syncNow,
    async networkReturned() {
      await repo.feed.note({ hadOutage: true, lastSyncFailed: false });
      await syncNow();
    },
    async stop() {
      lifetime.abort();
      cancelTimer();
      await running?.catch(noop);
    },
  };
}
