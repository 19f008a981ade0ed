import { eq, type SQL } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import type { Asset, AssetInput, AssetPut } from '../../domain/asset';
import { duplicateCode, invalid } from '../../domain/refusal';
import type { Queries } from '../db/connect';
import { only, within } from '../db/queries';
import { assetAliases, assets, entries } from '../db/schema';

const assetWhere = async (tx: Queries, orgId: string, condition: SQL) =>
  (
    await tx
      .select()
      .from(assets)
      .where(within(assets, orgId, condition))
  )[0];

async function requireFreeTracker(tx: Queries, orgId: string, id: string, { trackerId }: AssetInput) {
  const holder = trackerId && (await assetWhere(tx, orgId, eq(assets.trackerId, trackerId)));
  if (holder && holder.id !== id) throw invalid(`${holder.code} already has this tracker id.`, 'trackerId');
}

async function edit(tx: Queries, { id, orgId, meterUnit }: Asset, input: AssetInput) {
  await requireFreeTracker(tx, orgId, id, input);
  const fills = within(entries, orgId, eq(entries.assetId, id), eq(entries.deleted, false));
  if (input.meterUnit !== meterUnit && (await tx.$count(entries, fills)) > 0) {
    throw invalid('The meter unit is fixed once an asset has entries.', 'meterUnit');
  }
  return only(
    await tx
      .update(assets)
      .set(input)
      .where(within(assets, orgId, eq(assets.id, id)))
      .returning(),
  );
}

export async function putAsset(tx: Queries, orgId: string, id: string, put: AssetPut): Promise<Asset> {
  const { createOnly, ...input } = put;
  const [alias] = await tx
    .select()
    .from(assetAliases)
    .where(within(assetAliases, orgId, eq(assetAliases.id, id)));
  const current = await assetWhere(tx, orgId, eq(assets.id, alias?.assetId ?? id));
  const namesake = await assetWhere(tx, orgId, eq(assets.code, input.code));

  if (current) {
    if (createOnly || isEqual(alias?.sentAs, input) || isEqual(current, { ...current, ...input }))
      return current;
    if (namesake && namesake.id !== current.id) throw duplicateCode(input.code);
    return edit(tx, current, input);
  }
  if (namesake) {
    await tx.insert(assetAliases).values({ id, orgId, assetId: namesake.id, sentAs: input });
    return namesake;
  }
  await requireFreeTracker(tx, orgId, id, input);
  return only(
    await tx
      .insert(assets)
      .values({ ...input, id, orgId })
      .returning(),
  );
}
