import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import type { RefuelDraft } from '../db/entries/draft';
import type { Repository } from '../db/repository';
import { refreshScreens } from '../services/workspace/queryClient';
import { useChange, useStored, useWorkspace } from './useWorkspace';

export const useStoredDraft = () => useStored(['draft'], (repo) => repo.draft.read()).data;

export const useDiscardStoredDraft = () => useChange(({ repo }) => repo.draft.keep(null));

function createDraftController(repo: Repository, initialDraft: RefuelDraft) {
  const store = createStore<RefuelDraft>(() => initialDraft);
  let isAutosaveEnabled = true;

  // A failed autosave (a full disk) must not interrupt typing. Saving the entry reports the same error.
  function persistDraft() {
    if (isAutosaveEnabled) repo.draft.keep(store.getState()).catch(noop);
  }
  store.subscribe(persistDraft);

  return {
    store,
    persistDraft,
    getDraft: store.getState,
    updateDraft: (changes: Partial<RefuelDraft>) => store.setState(changes),
    /** Runs `saveEntry`, which deletes the stored draft. Autosave is off meanwhile, so it cannot recreate it. */
    async commitDraft(saveEntry: () => Promise<void>) {
      isAutosaveEnabled = false;
      try {
        await saveEntry();
      } catch (error) {
        isAutosaveEnabled = true;
        throw error;
      }
    },
    discardDraft() {
      isAutosaveEnabled = false;
      repo.draft.keep(null).then(refreshScreens, noop);
    },
  };
}

/** Form state that is written to SQLite on every change, so it survives process death. */
export function useRefuelDraft(initialDraft: RefuelDraft) {
  const { repo } = useWorkspace();
  const [controller] = useState(() => createDraftController(repo, initialDraft));

  useEffect(() => {
    controller.persistDraft();
    // Autosave emits no change event, and Home must list a draft left by a crashed form.
    return () => void refreshScreens();
  }, [controller]);

  return { ...controller, draft: useStore(controller.store) };
}
