import { useTranslation } from 'react-i18next';

import { JobFailureBanner } from '../../components/sync/JobFailureBanner';
import type { Job, Work } from '../../db/queue/types';
import { useNameOf } from '../../hooks/usePeople';

export function FailedActionBanner({
  job,
  onDiscarded,
}: {
  job: Job;
  onDiscarded: (() => void) | undefined;
}) {
  const { t } = useTranslation();
  const getName = useNameOf();

  function describeAction(work: Work) {
    if (work.kind !== 'actOnAlert') return t('alerts.failed.files');
    const action = work.body;
    if (action.type === 'raise') return t('alerts.failed.raise');
    const summary =
      action.type === 'assign'
        ? t('alerts.failed.assign', { name: getName(action.assigneeId) })
        : t(`alerts.failed.${action.status}`);
    return action.note ? t('alerts.failed.withNote', { summary, note: action.note }) : summary;
  }

  return <JobFailureBanner job={job} title={describeAction(job.work)} onDiscarded={onDiscarded} />;
}
