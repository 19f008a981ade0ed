import type { AlertDeed } from '../db/alerts/cache';
import type { AlertFilter } from '../db/alerts/queries';
import { useChange, useStored, useStoredList } from './useWorkspace';

export const useAlerts = (filter: AlertFilter) =>
  useStoredList(['alerts', filter], (repo, limit) => repo.alerts.list(filter, limit));

export const useAlert = (id: string) => useStored(['alert', id], (repo) => repo.alerts.find(id));

export const useOpenAlerts = () => useStored(['openAlerts'], (repo) => repo.alerts.countOpen()).data;

export const useActOnAlert = (onSuccess: () => void) =>
  useChange(({ repo }, deed: AlertDeed) => repo.alerts.act(deed), { onSuccess });

export const useAssetAlerts = (assetId: string, limit: number) =>
  useStored(['assetAlerts', assetId, limit], (repo) => repo.alerts.list({ assetId, unresolved: true }, limit))
    .data;
