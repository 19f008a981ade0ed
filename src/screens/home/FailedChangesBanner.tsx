import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useToday } from '../../hooks/useEntries';
import { useRetryFailed } from '../../hooks/useSync';

export function FailedChangesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retryFailed = useRetryFailed();
  const count = useToday()?.counts.failed;
  if (!count) return null;

  const openFailedEntries = () =>
    navigation.navigate('Tabs', { screen: 'Entries', params: { filter: { state: 'failed' } } });
  function retryOrReview() {
    retryFailed.mutate(undefined, {
      // Conflicts are never retried, so if nothing else failed, the list is the only useful next step.
      onSuccess(retriedJobs) {
        if (retriedJobs.length === 0) openFailedEntries();
      },
    });
  }

  return (
    <Banner
      icon="exclamation-circle"
      tint="red"
      title={t('home.failedTitle', { count })}
      message={t('home.failedMessage')}
    >
      <Button icon="redo" label={t('home.retryFailed')} onPress={retryOrReview} className="grow" />
      <Button variant="secondary" label={t('home.review')} onPress={openFailedEntries} className="grow" />
    </Banner>
  );
}
