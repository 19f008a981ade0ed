import type { AssetInput } from '../../domain/asset';
import type { AssetFilter, StoredAsset } from '../db/assets/queries';
import type { Workspace } from '../services/workspace/open';
import { useSettings } from '../store/settings';
import { useStored, useStoredList, useWorkspace } from './useWorkspace';

export const useAssets = (filter: AssetFilter) =>
  useStoredList(['assets', filter], (repo, limit) => repo.assets.list(filter, limit));

export const useAsset = (id: string | null | undefined) =>
  useStored(['asset', id], async (repo) => (id ? repo.assets.find(id) : null));

export const useHasAssets = () =>
  useStored(['hasAssets'], async (repo) => (await repo.assets.list({}, 1)).length > 0).data;

export const useAssetWithCode = (code: string) =>
  useStored(['assetWithCode', code], async (repo) => (await repo.assets.findByCode(code)) ?? null).data;

export function useRecentAssets() {
  const userId = useWorkspace().session.user.id;
  const ids = useSettings((settings) => settings.recentAssetIds[userId]) ?? [];
  return useStored(['recentAssets', ids], (repo) => repo.assets.findMany(ids)).data?.filter(
    ({ asset }) => !asset.archived,
  );
}

/** A new asset joins the queue. One that the server has is edited there, which needs the network. */
export async function saveAsset(
  { api, repo }: Workspace,
  { id, version }: Pick<StoredAsset, 'id' | 'version'>,
  input: AssetInput,
) {
  await (version === 0
    ? repo.assets.add(id, input)
    : repo.assets.receive([(await api.assets.put(id, input)).asset]));
}

/** The asset with `assetId`, or every unarchived asset if `assetId` is undefined. */
export const useLabelAssets = (assetId: string | undefined) =>
  useStored(['labelAssets', assetId], async (repo) => {
    const views = await (assetId ? repo.assets.findMany([assetId]) : repo.assets.list({ archived: false }));
    return views.map(({ asset }) => asset);
  });
