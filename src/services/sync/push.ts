import { limitAsync, sortBy } from 'es-toolkit';

import type { Job } from '../../db/queue/types';
import { idsOf } from '../../db/sql';
import { isHalt, type Link } from './link';
import { parcelsOf, type Parcel } from './requests';
import { uploadFiles } from './uploads';

const JOBS_AT_ONCE = 1000;
const REQUESTS_AT_ONCE = 5;
/** Few enough that a short spell of signal finishes some entries, instead of starting all of them. */
const UPLOADS_AT_ONCE = 3;

/** Sends until nothing is due. `nextSave` resolves when new work is queued, so that it never waits behind uploads. */
export async function pushQueue(link: Link, nextSave: () => Promise<void>) {
  const { queue } = link.repo;
  const running = { requests: new Set<Promise<unknown>>(), uploads: new Set<Promise<unknown>>() };
  const halts: unknown[] = [];
  const mayGoOn = () => halts.length === 0 && link.isUp();

  async function attempt(jobs: Job[], work: () => Promise<void>) {
    try {
      if (mayGoOn()) return await work();
    } catch (error) {
      if (isHalt(error)) halts.push(error);
      else if (link.isUp()) return queue.countAttempt(idsOf(jobs), (error as Error).message);
    }
    await queue.release(idsOf(jobs));
  }

  function track(lane: Set<Promise<unknown>>, task: Promise<void>) {
    const tracked: Promise<unknown> = task
      .catch((error) => halts.push(error))
      .finally(() => lane.delete(tracked));
    lane.add(tracked);
  }

  const deliver = limitAsync(
    ({ jobs, send }: Parcel) => attempt(jobs, async () => queue.settle(await send(link))),
    REQUESTS_AT_ONCE,
  );

  for (;;) {
    // Taken before the queue is read, so that whatever ends or is saved meanwhile leads to another look.
    const events = [nextSave(), ...running.requests, ...running.uploads];
    if (mayGoOn() && (await queue.nextTryAt()) !== null) {
      const claimed = await queue.claim({
        requests: running.requests.size < REQUESTS_AT_ONCE ? JOBS_AT_ONCE : 0,
        uploads: UPLOADS_AT_ONCE - running.uploads.size,
      });
      const assetsFirst = sortBy(claimed.requests, [(job) => job.subject !== 'asset', 'id']);
      for (const parcel of parcelsOf(assetsFirst)) track(running.requests, deliver(parcel));
      for (const job of claimed.uploads)
        track(
          running.uploads,
          attempt([job], () => uploadFiles(link, job)),
        );
    }
    events.push(...running.requests, ...running.uploads);
    if (events.length === 1) break;
    await Promise.race(events);
  }
  if (halts.length > 0) throw halts[0];
}
