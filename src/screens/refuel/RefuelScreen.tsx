import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import type { RefuelDraft } from '../../db/entries/draft';
import type { Repository } from '../../db/repository';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StackProps } from '../../navigation/types';
import { restoreDraft } from '../../services/refuels/drafts';
import { DECIMAL_MARK } from '../../utils/numbers';
import { RefuelForm } from './RefuelForm';

/** A stored draft with the same id is newer than `routeDraft`: the form is remounting after a crash. */
async function loadFormData(repo: Repository, routeDraft: RefuelDraft) {
  const storedDraft = await repo.draft.read();
  return {
    initialDraft: storedDraft?.id === routeDraft.id ? restoreDraft(storedDraft, DECIMAL_MARK) : routeDraft,
    asset: (await repo.assets.find(routeDraft.assetId))?.asset,
    savedFiles: await repo.attachments.of(routeDraft.id),
  };
}

export function RefuelScreen({ route }: StackProps<'Refuel'>) {
  const { t } = useTranslation();
  const { repo } = useWorkspace();
  const { draft } = route.params;
  const query = useQuery({
    queryKey: ['refuelForm', route.key],
    queryFn: () => loadFormData(repo, draft),
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <Screen title={t(draft.seen ? 'refuel.edit' : 'refuel.new')}>
      <RecordLoader query={query}>{(formData) => <RefuelForm {...formData} />}</RecordLoader>
    </Screen>
  );
}
