import { useTranslation } from 'react-i18next';

import type { Job } from '../../db/queue/types';
import { useDiscardJob, useRetryJob, useSendWithoutFile } from '../../hooks/useSync';
import { confirm } from '../../store/prompts';
import { Banner } from '../Banner';
import { Button } from '../Button';

interface JobFailureBannerProps {
  job: Job;
  title: string;
  onDiscarded?: () => void;
}

/** Shows a failed job's error and its recovery actions. */
export function JobFailureBanner({ job, title, onDiscarded }: JobFailureBannerProps) {
  const { t } = useTranslation();
  const retryJob = useRetryJob();
  const sendWithoutFile = useSendWithoutFile();
  const discardJob = useDiscardJob(onDiscarded);
  // A job without a response may have been applied by the server, so it can only be retried.
  const canDiscard = job.failure !== 'exhausted';

  const confirmDiscard = () =>
    confirm({ ...t('sync.confirmDiscard', { returnObjects: true }), danger: true }, () =>
      discardJob.mutate(job.id),
    );

  return (
    <Banner
      icon="exclamation-circle"
      tint="red"
      title={title}
      message={job.lastError ?? t('errors.unexpected')}
    >
      <Button icon="redo" label={t('sync.retry')} onPress={() => retryJob.mutate(job.id)} className="grow" />
      {job.failure === 'file' && (
        <Button
          variant="secondary"
          label={t('sync.sendWithoutFile')}
          onPress={() => sendWithoutFile.mutate(job.id)}
          className="grow"
        />
      )}
      {canDiscard && (
        <Button variant="danger" label={t('sync.discard')} onPress={confirmDiscard} className="grow" />
      )}
    </Banner>
  );
}
