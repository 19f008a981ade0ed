import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import type { JobState } from '../db/queue/types';
import { showError, showToast } from '../store/prompts';
import { useChange, useStored, useWorkspace } from './useWorkspace';

export const useFacts = () => useStored(['facts'], (repo) => repo.feed.facts()).data;

export const useOtherChanges = (state: JobState) =>
  useStored(['otherChanges', state], (repo) => repo.queue.listOtherChanges(state)).data ?? [];

export const useRetryFailed = () => useChange(({ repo }) => repo.queue.retryFailed());

export const useRetryJob = () => useChange(({ repo }, id: number) => repo.queue.retry(id));

export const useSendWithoutFile = () => useChange(({ repo }, id: number) => repo.queue.sendWithoutFile(id));

export const useDiscardJob = (onDone?: () => void) =>
  useChange(({ repo }, id: number) => repo.queue.discard(id), {
    onSuccess() {
      showToast(t('sync.discarded'));
      onDone?.();
    },
  });

export const useSyncNow = () => useMutation({ mutationFn: useWorkspace().syncNow, onError: showError });
