import { t } from 'i18next';

import type { PersonChange } from '../../domain/account';
import { MINUTE } from '../../domain/limits';
import { isSupervisor } from '../../domain/permissions';
import { showToast } from '../store/prompts';
import { useChange, useFetching, useStored, useWorkspace } from './useWorkspace';

export function useMe() {
  const { meAtFirst } = useWorkspace();
  return useStored(['me'], (repo) => repo.people.me()).data ?? meAtFirst;
}

export const useIsSupervisor = () => isSupervisor(useMe());

export const usePeople = () => useStored(['people'], (repo) => repo.people.list());

export function useNameOf() {
  const people = usePeople().data;
  return (id: string | null) =>
    people?.find((person) => person.id === id)?.displayName ?? t('people.someone');
}

/** Contacts and sync times, which only supervisors get. */
export const usePeopleDetails = () =>
  useFetching('peopleDetails', MINUTE, async ({ api, repo }) => repo.people.receive(await api.people.list()));

export const useChangePerson = (id: string) =>
  useChange(
    async ({ api, repo }, change: PersonChange) =>
      repo.people.receive([(await api.people.change(id, change)).user]),
    {
      onSuccess: () => showToast(t('common.saved')),
    },
  );
