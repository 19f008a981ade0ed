import { StackActions, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import type { StoredAsset } from '../../db/assets/queries';
import type { AttachedFile } from '../../db/attachments/files';
import type { RefuelDraft } from '../../db/entries/draft';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePosition } from '../../hooks/usePosition';
import { useRefuelDraft } from '../../hooks/useRefuelDraft';
import { useChange } from '../../hooks/useWorkspace';
import {
  addDraftFile,
  hasUnsavedInput,
  listDraftFiles,
  removeDraftFile,
} from '../../services/refuels/drafts';
import { readRefuel } from '../../services/refuels/form';
import type { Workspace } from '../../services/workspace/open';
import { showToast } from '../../store/prompts';
import { rememberAsset } from '../../store/settings';
import { DECIMAL_MARK } from '../../utils/numbers';

export interface RefuelFormData {
  initialDraft: RefuelDraft;
  asset: StoredAsset | undefined;
  /** The attachments that the entry had when the form opened. */
  savedFiles: AttachedFile[];
}

export type RefuelFormState = ReturnType<typeof useRefuelForm>;

export function useRefuelForm({ initialDraft, asset, savedFiles }: RefuelFormData) {
  const navigation = useNavigation();
  const { draft, getDraft, updateDraft, commitDraft, discardDraft } = useRefuelDraft(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const location = usePosition();
  const picker = useAttachmentPicker({
    assetCode: asset?.code,
    getPosition: location.inTime,
    onFileReady: (file) => updateDraft(addDraftFile(getDraft(), savedFiles, file)),
  });

  // An edit keeps the position of the original refuel.
  const needsPosition = !draft.seen && !draft.position;
  useEffect(() => {
    if (needsPosition && location.position) updateDraft({ position: location.position });
  }, [needsPosition, location.position, updateDraft]);

  const isDirty = hasUnsavedInput(draft, DECIMAL_MARK) || picker.pendingKinds.length > 0;
  const allowLeaving = useLeaveGuard(isDirty, discardDraft);
  useEffect(() => {
    if (!isDirty) return navigation.addListener('beforeRemove', discardDraft);
  }, [isDirty, navigation, discardDraft]);

  async function saveEntry({ repo, session }: Workspace) {
    const areFilesReady = await picker.waitForPendingFiles();
    const finalDraft = getDraft();
    const { content } = readRefuel(finalDraft, DECIMAL_MARK);
    if (!areFilesReady || !content) return;

    await commitDraft(() => repo.entries.save({ ...finalDraft, content }));
    rememberAsset(session.user.id, content.assetId);
    showToast(t('refuel.saved'));
    allowLeaving();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }

  const saveMutation = useChange(saveEntry);
  const parsed = readRefuel(draft, DECIMAL_MARK);

  return {
    draft,
    updateDraft,
    parsed,
    isSubmitted,
    location,
    picker,
    files: listDraftFiles(draft, savedFiles),
    removeFile: (file: AttachedFile) => updateDraft(removeDraftFile(getDraft(), file.id)),
    isSaving: saveMutation.isPending,
    submitForm() {
      setIsSubmitted(true);
      if (parsed.content) saveMutation.mutate();
    },
  };
}
