import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CONFLICT_MESSAGE, stateOf } from '../../../domain/entry';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import type { EntryDetail } from '../../db/entries/queries';
import { useEntry, useReapplyEntry } from '../../hooks/useEntries';
import { useNameOf } from '../../hooks/usePeople';
import { useDiscardJob } from '../../hooks/useSync';
import type { StackProps } from '../../navigation/types';
import { confirm, showToast } from '../../store/prompts';
import { formatMoment } from '../../utils/dates';
import { ConflictTable } from './ConflictTable';

function ConflictContent({ entry, job }: EntryDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getName = useNameOf();
  const discardJob = useDiscardJob(navigation.goBack);
  const reapplyEntry = useReapplyEntry(() => {
    showToast(t('conflict.reapplied'));
    navigation.goBack();
  });

  if (job?.failure !== 'conflict') {
    return (
      <ScreenBody>
        <EmptyState icon="check" tint="green" {...t('conflict.resolved', { returnObjects: true })} />
      </ScreenBody>
    );
  }

  const lastEdit = entry.edits.at(-1);
  const title = lastEdit
    ? `${t(`entries.edits.${lastEdit.action}`, { name: getName(lastEdit.userId) })} · ${formatMoment(lastEdit.at)}`
    : CONFLICT_MESSAGE;
  const confirmDiscard = () =>
    confirm({ ...t('sync.confirmDiscard', { returnObjects: true }), danger: true }, () =>
      discardJob.mutate(job.id),
    );
  return (
    <>
      <ScreenBody tabIndex={0}>
        <Banner icon="code-branch" tint="amber" title={title} message={t('conflict.explanation')} />
        <ConflictTable
          serverCopy={stateOf(entry)}
          localCopy={job.work.kind === 'putEntry' ? job.work.body : null}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('conflict.keepServer')}
          onPress={confirmDiscard}
          className="grow"
        />
        <Button
          label={t('conflict.reapply')}
          onPress={() => reapplyEntry.mutate(entry)}
          isLoading={reapplyEntry.isPending}
          className="grow"
        />
      </ScreenFooter>
    </>
  );
}

export function ConflictScreen({ route }: StackProps<'Conflict'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('conflict.title')}>
      <RecordLoader query={useEntry(route.params.id)} notFoundMessage={t('entries.notFound')}>
        {(detail) => <ConflictContent {...detail} />}
      </RecordLoader>
    </Screen>
  );
}
