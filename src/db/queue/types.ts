import type { Alert, AlertAction } from '../../../domain/alert';
import type { Asset, AssetInput } from '../../../domain/asset';
import type { Entry, EntryPut } from '../../../domain/entry';
import type { jobs } from '../schema';

export type Subject = 'asset' | 'entry' | 'alert';

export type Work =
  | { kind: 'addAsset'; body: AssetInput }
  | { kind: 'putEntry'; body: Omit<EntryPut, 'version'> }
  | { kind: 'deleteEntry' }
  | { kind: 'actOnAlert'; body: AlertAction; actionId: string; at: string }
  /** Nothing but the uploads and removals that any job can carry. */
  | { kind: 'files' };

export type Job = typeof jobs.$inferSelect;

export const SYNC_STATES = ['synced', 'pending', 'syncing', 'failed'] as const;
export type SyncState = (typeof SYNC_STATES)[number];
export type JobState = Exclude<SyncState, 'synced'>;

export type Failure = 'exhausted' | 'refused' | 'conflict' | 'file';

export type SyncEvent =
  | 'saved'
  | 'edited'
  | 'deleted'
  | 'filesChanged'
  | 'unanswered'
  | 'retried'
  | 'reapplied'
  | 'discarded'
  | 'requeued'
  | 'synced'
  | Failure;

/** The server's copy of a job's subject, as it came with an acceptance or a refusal. */
export interface Answer {
  entry?: Entry | null;
  appliedVersion?: number;
  asset?: Asset;
  alert?: Alert | null;
}

export interface Rejection {
  failure: Exclude<Failure, 'exhausted'>;
  lastError: string;
  failedFileId?: string;
}

export interface Outcome {
  job: Job;
  answer: Answer;
  rejection?: Rejection;
}
