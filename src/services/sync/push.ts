import { limitAsync, sortBy } from 'es-toolkit';

import type { Job } from '../../db/queue/types';
import { idsOf } from '../../db/sql';
import { isHalt, type Link } from './link';
import { buildRequests, type JobRequest } from './requests';
import { createUploader } from './uploads';

const MAX_CLAIMED_JOBS = 1000;
const MAX_CONCURRENT_REQUESTS = 5;
/** Kept low so that a brief connection completes some entries instead of starting all of them. */
const MAX_UPLOADING_JOBS = 3;

/** Sends until nothing is due. `nextSave` resolves when new work is queued, so that it never waits behind uploads. */
export async function pushQueue(link: Link, nextSave: () => Promise<void>) {
  const { queue } = link.repo;
  const uploadJobFiles = createUploader(link);
  const running = { requests: new Set<Promise<unknown>>(), uploads: new Set<Promise<unknown>>() };
  const fatalErrors: unknown[] = [];
  const canContinue = () => fatalErrors.length === 0 && link.isUp();

  async function runAttempt(jobs: Job[], work: () => Promise<void>) {
    try {
      if (canContinue()) return await work();
    } catch (error) {
      if (isHalt(error)) fatalErrors.push(error);
      else if (link.isUp()) return queue.countAttempt(idsOf(jobs), (error as Error).message);
    }
    await queue.release(idsOf(jobs));
  }

  function trackTask(tasks: Set<Promise<unknown>>, task: Promise<void>) {
    const tracked: Promise<unknown> = task
      .catch((error) => fatalErrors.push(error))
      .finally(() => tasks.delete(tracked));
    tasks.add(tracked);
  }

  const sendRequest = limitAsync(
    ({ jobs, send }: JobRequest) => runAttempt(jobs, async () => queue.settle(await send(link))),
    MAX_CONCURRENT_REQUESTS,
  );

  for (;;) {
    // Taken before the queue is read, so that whatever ends or is saved meanwhile leads to another look.
    const events = [nextSave(), ...running.requests, ...running.uploads];
    if (canContinue() && (await queue.nextTryAt()) !== null) {
      const claimed = await queue.claim({
        requests: running.requests.size < MAX_CONCURRENT_REQUESTS ? MAX_CLAIMED_JOBS : 0,
        uploads: MAX_UPLOADING_JOBS - running.uploads.size,
      });
      const assetsFirst = sortBy(claimed.requests, [(job) => job.subject !== 'asset', 'id']);
      for (const request of buildRequests(assetsFirst)) trackTask(running.requests, sendRequest(request));
      for (const job of claimed.uploads)
        trackTask(
          running.uploads,
          runAttempt([job], () => uploadJobFiles(job)),
        );
    }
    events.push(...running.requests, ...running.uploads);
    if (events.length === 1) break;
    await Promise.race(events);
  }
  if (fatalErrors.length > 0) throw fatalErrors[0];
}
