import { useMutation } from '@tanstack/react-query';

import { isSupervisor } from '../../domain/permissions';
import type { RefuelDraft } from '../db/entries/draft';
import type { EntryFilter } from '../db/entries/queries';
import type { EntryRow } from '../db/entries/receive';
import { entriesCsv } from '../services/exports/entriesCsv';
import { showError } from '../store/prompts';
import { fileStamp, periodOfDays } from '../utils/dates';
import { DECIMAL_MARK } from '../utils/numbers';
import { useDevice } from './useDevice';
import { useNow } from './useNow';
import { useMe } from './usePeople';
import { useChange, useStored, useStoredList, useWorkspace } from './useWorkspace';

/** A supervisor's list holds everyone's entries, and an operator's their own. */
export function useOwnUnlessSupervisor(filter: EntryFilter = {}): EntryFilter {
  const me = useMe();
  return isSupervisor(me) ? filter : { ...filter, userId: me.id };
}

export const useEntries = (filter: EntryFilter, most = Infinity) =>
  useStoredList(['entries', filter, most], (repo, limit) => repo.entries.list(filter, Math.min(limit, most)));

export const useEntryTotal = (filter: EntryFilter) =>
  useStored(['total', filter], (repo) => repo.entries.total(filter)).data;

export const useEntry = (id: string) => useStored(['entry', id], (repo) => repo.entries.find(id));

export function useToday() {
  const day = periodOfDays(useNow());
  return useStored(['today', day], (repo) => repo.entries.summaryOfDay(day)).data;
}

export const useFills = (assetId: string) =>
  useStored(['fills', assetId], (repo) => repo.entries.fillsOf(assetId)).data;

export const useSurroundings = ({ id, assetId, occurredAt }: RefuelDraft) =>
  useStored(['surroundings', id, occurredAt], (repo) =>
    repo.entries.surroundingsOf({ id, assetId, occurredAt }),
  ).data;

export const useDeleteEntry = (onSuccess: () => void) =>
  useChange(({ repo }, entry: EntryRow) => repo.entries.delete(entry.id, entry), { onSuccess });

export const useReapplyEntry = (onSuccess: () => void) =>
  useChange(({ repo }, entry: EntryRow) => repo.entries.reapply(entry.id, entry.version), { onSuccess });

export function useExportEntries(filter: EntryFilter) {
  const { repo } = useWorkspace();
  const { outlets } = useDevice();
  return useMutation({
    async mutationFn() {
      const live = (await repo.entries.list(filter)).filter(({ entry }) => !entry.deleted);
      await outlets.shareCsv(`brimlog-entries-${fileStamp()}.csv`, entriesCsv(live, DECIMAL_MARK));
    },
    onError: showError,
  });
}

export const useAssetEntries = (assetId: string, limit: number) =>
  useStored(['assetEntries', assetId, limit], (repo) => repo.entries.list({ assetId }, limit)).data;
