import { t } from 'i18next';

import type { Workspace } from '../services/workspace/open';
import { showError, showToast } from '../store/prompts';
import { useDevice } from './useDevice';
import { useFacts } from './useSync';
import { useChange, useWorkspace } from './useWorkspace';

export function useOrganisation() {
  const { session } = useWorkspace();
  return useFacts()?.organisation ?? session.organisation;
}

export function useShareInvite() {
  const { outlets } = useDevice();
  const { name, inviteCode = '' } = useOrganisation();
  return () => outlets.shareText(t('people.inviteMessage', { name, inviteCode })).catch(showError);
}

export const useReplaceInviteCode = () =>
  useChange(
    async ({ api, repo }) =>
      repo.people.receiveOrganisation((await api.organisation.replaceInviteCode()).organisation),
    {
      onSuccess: () => showToast(t('people.inviteReplaced')),
    },
  );

export const useReplaceTrackerKey = () => useChange(({ api }) => api.telemetry.replaceKey());

export const renameOrganisation = async ({ api, repo }: Workspace, name: string) =>
  repo.people.receiveOrganisation((await api.organisation.rename(name)).organisation);

export const renameMe = async ({ api, repo }: Workspace, name: string) =>
  repo.people.receive([(await api.people.renameMe(name)).user]);
