import { eq } from 'drizzle-orm';

import type { Asset } from '../../domain/asset';
import { invalid } from '../../domain/refusal';
import type { Queries } from '../db/connect';
import { anyOf, within } from '../db/queries';
import { assetAliases, assets } from '../db/schema';

export type AssetsById = Map<string, Asset>;

export const unknownAsset = () => invalid('That asset is not on the server.', 'assetId', 'unknown_asset');

/** Finds assets by their own ids or by any other id that they go by. Each is also listed under its own. */
export async function assetsById(tx: Queries, orgId: string, ids: string[]): Promise<AssetsById> {
  const direct = await tx
    .select()
    .from(assets)
    .where(within(assets, orgId, anyOf(assets.id, ids)));
  const found: AssetsById = new Map(direct.map((asset) => [asset.id, asset]));
  if (ids.every((id) => found.has(id))) return found;

  const aliased = await tx
    .select({ alias: assetAliases.id, asset: assets })
    .from(assetAliases)
    .innerJoin(assets, within(assets, orgId, eq(assets.id, assetAliases.assetId)))
    .where(within(assetAliases, orgId, anyOf(assetAliases.id, ids)));
  for (const { alias, asset } of aliased) found.set(alias, asset).set(asset.id, asset);
  return found;
}
