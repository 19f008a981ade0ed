import { invalid } from '../../../domain/refusal';
import { fileNameOf } from '../../db/attachments/files';
import type { Job } from '../../db/queue/types';
import { isFinal, type Link } from './link';

/** Uploads a job's files one by one, then hands the job back to the queue, where its request can go. */
export async function uploadFiles({ api, repo, files, onUpload }: Link, job: Job) {
  for (;;) {
    const attachment = await repo.attachments.nextUpload(job.id);
    if (!attachment) return void (await repo.queue.release([job.id]));
    const { id, mime } = attachment;
    try {
      const file = await files.formPart(fileNameOf(attachment), mime);
      if (!file) throw invalid('An attached file is no longer on this phone.');
      onUpload(id, 0);
      await api.attachments.upload(attachment, file, (fraction) => onUpload(id, fraction));
      await repo.attachments.markUploaded(job.id, id);
    } catch (error) {
      if (!isFinal(error)) throw error;
      return await repo.queue.rejectFile(job, id, error.message);
    } finally {
      onUpload(id, null);
    }
  }
}
