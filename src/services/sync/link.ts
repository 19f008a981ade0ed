import { Refusal } from '../../../domain/refusal';
import type { Api } from '../../api';
import type { Repository } from '../../db/repository';
import type { FileStore } from '../../device/files';

/** What one round of syncing works with. */
export interface Link {
  api: Api;
  repo: Repository;
  files: Pick<FileStore, 'formPart'>;
  /** False once the phone is offline or the worker was stopped. */
  isUp: () => boolean;
  /** `fraction` is null when the upload has ended, one way or the other. */
  onUpload: (attachmentId: string, fraction: number | null) => void;
}

/** Signed out, restored from backup, or told to wait: these say nothing about the work that met them. */
export const isHalt = (error: unknown): error is Refusal =>
  error instanceof Refusal && [401, 410, 429].includes(error.status);

/** The API has judged the request, and sending it again would not help. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && !isHalt(error);
