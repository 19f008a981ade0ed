import { chunk, keyBy, sortBy } from 'es-toolkit';

import { Refusal } from '../../../domain/refusal';
import { Unreachable } from '../../api/client';
import type { Answer, Job, Outcome, Work } from '../../db/queue/types';
import { isFinal, type Link } from './link';

const BATCH_SIZE = 200;

type PutJob = Job & { work: Extract<Work, { kind: 'putEntry' }> };

/** One HTTP request and the jobs that it sends. */
export interface JobRequest {
  jobs: Job[];
  send: (link: Link) => Promise<Outcome[]>;
}

const isPut = (job: Job): job is PutJob => job.work.kind === 'putEntry';

async function request({ api, repo }: Link, { id, subjectId, work, baseVersion }: Job): Promise<Answer> {
  switch (work.kind) {
    case 'addAsset':
      return api.assets.put(subjectId, { ...work.body, createOnly: true });
    case 'putEntry':
      return api.entries.put(subjectId, { ...work.body, version: baseVersion });
    case 'deleteEntry':
      return api.entries.delete(subjectId, baseVersion);
    case 'actOnAlert':
      return api.alerts.act(subjectId, { ...work.body, actionId: work.actionId, seenVersion: baseVersion });
    case 'files':
      for (const attachmentId of await repo.attachments.removalsOf(id))
        await api.attachments.remove(attachmentId);
      return {};
  }
}

const refused = (job: Job, { status, body }: Refusal): Outcome => ({
  job,
  answer: body,
  rejection: { failure: status === 409 ? 'conflict' : 'refused', lastError: body.message },
});

const buildSingleRequest = (job: Job): JobRequest => ({
  jobs: [job],
  async send(link) {
    try {
      return [{ job, answer: await request(link, job) }];
    } catch (error) {
      if (isFinal(error)) return [refused(job, error)];
      throw error;
    }
  },
});

const buildBatchRequest = (jobs: PutJob[]): JobRequest => ({
  jobs,
  async send({ api }) {
    const entries = jobs.map((job) => ({ id: job.subjectId, ...job.work.body, version: job.baseVersion }));
    const results = keyBy((await api.entries.putMany(entries)).results, ({ id }) => String(id));
    return jobs.map((job) => {
      const result = results[job.subjectId];
      if (!result) throw new Unreachable('The server’s answer was not complete.');
      return 'code' in result ? refused(job, new Refusal(result.status, result)) : { job, answer: result };
    });
  },
});

export function buildRequests(jobs: Job[]): JobRequest[] {
  // Grouping by asset lets gzip deduplicate the asset ids, and keeps each asset's fills in order.
  const puts = sortBy(jobs.filter(isPut), ['assetId', 'id']);
  if (puts.length < 2) return jobs.map(buildSingleRequest);
  return [
    ...jobs.filter((job) => !isPut(job)).map(buildSingleRequest),
    ...chunk(puts, BATCH_SIZE).map(buildBatchRequest),
  ];
}
