import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CONFLICT_MESSAGE } from '../../../domain/entry';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { JobFailureBanner } from '../../components/sync/JobFailureBanner';
import type { EntryDetail } from '../../db/entries/queries';

/** Explains why an entry is not synced yet. */
export function EntrySyncBanner({ detail }: { detail: EntryDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entry, job, asset } = detail;
  if (!job) return null;

  if (job.failure === 'conflict') {
    return (
      <Banner icon="code-branch" tint="red" title={CONFLICT_MESSAGE} message={t('conflict.summary')}>
        <Button
          label={t('conflict.compare')}
          onPress={() => navigation.navigate('Conflict', { id: entry.id })}
          className="grow"
        />
      </Banner>
    );
  }
  if (job.state === 'failed') {
    const isLocalOnly = entry.version === 0;
    return (
      <JobFailureBanner
        job={job}
        title={t('entries.notSent')}
        onDiscarded={isLocalOnly ? navigation.goBack : undefined}
      />
    );
  }
  if (entry.deleted) return <Banner icon="trash" tint="amber" message={t('entries.deletionPending')} />;
  if (asset?.version === 0)
    return <Banner icon="clock" tint="amber" message={t('entries.waitingForAsset', { code: asset.code })} />;
  if (job.lastError)
    return <Banner icon="clock" tint="amber" title={t('entries.willRetry')} message={job.lastError} />;
  return null;
}
