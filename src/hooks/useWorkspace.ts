import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery, type UseMutationOptions } from '@tanstack/react-query';
import { invariant } from 'es-toolkit';
import { createContext, use, useState } from 'react';

import type { Repository } from '../db/repository';
import type { Workspace } from '../services/workspace/open';
import { refreshScreens, STORED } from '../services/workspace/queryClient';
import { showError } from '../store/prompts';
import { useIsOffline } from '../store/syncStatus';

const FIRST_PAGE = 30;

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace() {
  const workspace = use(WorkspaceContext);
  invariant(workspace, 'This screen needs a signed-in user.');
  return workspace;
}

/** Reads SQLite, and again whenever it changes while the screen is in front. */
export function useStored<T>(key: unknown[], read: (repo: Repository) => Promise<T>) {
  const { repo, session } = useWorkspace();
  return useQuery({
    queryKey: [STORED, session.user.id, ...key],
    queryFn: () => read(repo),
    staleTime: Infinity,
    gcTime: 30_000,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export type StoredList<Row> = ReturnType<typeof useStoredList<Row>>;

/** A list that grows as it is scrolled. It is read in one piece, so a sync can neither skip a row nor repeat one. */
export function useStoredList<Row>(
  key: unknown[],
  read: (repo: Repository, limit: number) => Promise<Row[]>,
) {
  const name = JSON.stringify(key);
  const [grown, grow] = useState({ name, limit: FIRST_PAGE });
  const limit = grown.name === name ? grown.limit : FIRST_PAGE;
  const { data, error, refetch } = useStored([...key, limit], (repo) => read(repo, limit));
  return {
    name,
    data,
    error,
    refetch,
    showMore: () => data?.length === limit && grow({ name, limit: limit * 2 }),
  };
}

/** Changes something, then redraws and syncs. A failure shows as a toast unless `onError` says otherwise. */
export function useChange<Input = void, Result = unknown>(
  change: (workspace: Workspace, input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError'>,
) {
  const workspace = useWorkspace();
  return useMutation({
    async mutationFn(input: Input) {
      const result = await change(workspace, input);
      void refreshScreens();
      void workspace.sync();
      return result;
    },
    onError: showError,
    ...options,
  });
}

/** Fetches into SQLite what the change feed does not carry, for as long as the screen is in front. */
export function useFetching(
  name: string,
  every: number,
  fetchIn: (workspace: Workspace) => Promise<unknown>,
) {
  const workspace = useWorkspace();
  const [inFront, offline] = [useIsFocused(), useIsOffline()];
  const { isError, refetch } = useQuery({
    queryKey: [name, workspace.session.user.id],
    queryFn: () => fetchIn(workspace).then(() => null),
    enabled: inFront && !offline,
    refetchInterval: every,
  });
  return { failing: offline || isError, refetch };
}
