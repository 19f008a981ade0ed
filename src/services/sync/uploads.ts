import { limitAsync } from 'es-toolkit';

import { invalid } from '../../../domain/refusal';
import { fileNameOf, type StoredAttachment } from '../../db/attachments/files';
import type { Job } from '../../db/queue/types';
import { isFinal, type Link } from './link';

/** Enough to keep the link saturated while one upload waits for its response. */
const MAX_CONCURRENT_UPLOADS = 4;

interface UploadFailure {
  attachmentId: string;
  error: unknown;
}

/** Returns a function that uploads a job's files and then releases the job, so that its request can be sent. */
export function createUploader({ api, repo, files, onUpload }: Link) {
  async function uploadFile(job: Job, attachment: StoredAttachment) {
    const file = await files.formPart(fileNameOf(attachment), attachment.mime);
    if (!file) throw invalid('An attached file is no longer on this phone.');
    onUpload(attachment.id, 0);
    await api.attachments
      .upload(attachment, file, (fraction) => onUpload(attachment.id, fraction))
      .finally(() => onUpload(attachment.id, null));
    await repo.attachments.markUploaded(job.id, attachment.id);
  }

  // Slots are granted in FIFO order, so entries complete in the order in which they were saved.
  const runInSlot = limitAsync((task: () => Promise<void>) => task(), MAX_CONCURRENT_UPLOADS);

  return async function uploadJobFiles(job: Job) {
    const failures: UploadFailure[] = [];

    async function uploadUnlessFailed(attachment: StoredAttachment) {
      if (failures.length > 0) return;
      await uploadFile(job, attachment).catch((error: unknown) =>
        failures.push({ attachmentId: attachment.id, error }),
      );
    }

    const attachments = await repo.attachments.listPendingUploads(job.id);
    await Promise.all(attachments.map((attachment) => runInSlot(() => uploadUnlessFailed(attachment))));

    const [failure] = failures;
    if (!failure) await repo.queue.release([job.id]);
    else if (isFinal(failure.error))
      await repo.queue.rejectFile(job, failure.attachmentId, failure.error.message);
    else throw failure.error;
  };
}
