import { useTranslation } from 'react-i18next';

import { useFacts } from '../../hooks/useSync';
import { formatNumber } from '../../utils/numbers';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';
import { ProgressBar } from '../ProgressBar';

/** Visible while a multi-page pull is in progress. */
export function HistoryProgress() {
  const { t } = useTranslation();
  const progress = useFacts()?.progress;
  if (!progress?.remaining) return null;

  const totalCount = progress.done + progress.remaining;
  const label = t('sync.loadingHistory', {
    done: formatNumber(progress.done),
    total: formatNumber(totalCount),
  });
  return (
    <Card>
      <IconLabel icon="cloud-download-alt" tone="blue" label={label} />
      <ProgressBar label={label} fraction={progress.done / totalCount} color="blue" />
    </Card>
  );
}
