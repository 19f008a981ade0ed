import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mayEditEntry } from '../../../domain/permissions';
import { AttachmentGrid } from '../../components/attachments/AttachmentGrid';
import { Button } from '../../components/Button';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { EntryDetail } from '../../db/entries/queries';
import { useDeleteEntry, useEntry } from '../../hooks/useEntries';
import { useMe } from '../../hooks/usePeople';
import type { StackProps } from '../../navigation/types';
import { createEditDraft } from '../../services/refuels/drafts';
import { confirm, showToast } from '../../store/prompts';
import { DECIMAL_MARK } from '../../utils/numbers';
import { EditHistory } from './EditHistory';
import { EntryFields } from './EntryFields';
import { EntrySyncBanner } from './EntrySyncBanner';
import { SyncHistory } from './SyncHistory';

function EntryActions({ entry }: Pick<EntryDetail, 'entry'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteEntry = useDeleteEntry(() => {
    showToast(t('entries.deletedToast'));
    navigation.goBack();
  });
  const confirmDelete = () =>
    confirm({ ...t('entries.confirmDelete', { returnObjects: true }), danger: true }, () =>
      deleteEntry.mutate(entry),
    );
  const openEditForm = () =>
    navigation.navigate('Refuel', { draft: createEditDraft(entry.id, entry, DECIMAL_MARK) });
  return (
    <ScreenFooter>
      <Button
        variant="danger"
        icon="trash"
        label={t('common.delete')}
        onPress={confirmDelete}
        className="grow"
      />
      <Button icon="pen" label={t('common.edit')} onPress={openEditForm} className="grow" />
    </ScreenFooter>
  );
}

function EntryContent({ detail }: { detail: EntryDetail }) {
  const { t } = useTranslation();
  const { entry, job, attachments } = detail;
  // A conflict must be resolved first: a further edit would replace the user's unsent copy.
  const canEdit = mayEditEntry(useMe(), entry) && !entry.deleted && job?.failure !== 'conflict';
  return (
    <>
      <ScreenBody>
        <EntrySyncBanner detail={detail} />
        <EntryFields detail={detail} />
        {attachments.length > 0 && (
          <Section title={t('photos.section')}>
            <AttachmentGrid files={attachments} canRemove={canEdit} />
          </Section>
        )}
        <EditHistory entry={entry} />
        <SyncHistory detail={detail} />
      </ScreenBody>
      {canEdit && <EntryActions entry={entry} />}
    </>
  );
}

export function EntryDetailScreen({ route }: StackProps<'EntryDetail'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('entries.detailTitle')}>
      <RecordLoader query={useEntry(route.params.id)} notFoundMessage={t('entries.notFound')}>
        {(detail) => <EntryContent detail={detail} />}
      </RecordLoader>
    </Screen>
  );
}
