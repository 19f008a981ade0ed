import { and, desc, eq, or, sql } from 'drizzle-orm';
import { compact, uniqBy } from 'es-toolkit';

import { assetWithCode, compactKey, looseKey } from '../../../domain/assetSearch';

import { assetAliases, assets, jobs, telemetry } from '../schema';
import type { Turn } from '../store';

export type StoredAsset = typeof assets.$inferSelect;
export type AssetView = Awaited<ReturnType<typeof listAssets>>[number];

export interface AssetFilter {
  search?: string;
  archived?: boolean;
  tracked?: boolean;
}

const views = ({ db }: Turn) =>
  db
    .select({ asset: assets, job: jobs, latest: telemetry.latest })
    .from(assets)
    .leftJoin(jobs, eq(jobs.subjectId, assets.id))
    .leftJoin(telemetry, eq(telemetry.id, assets.id));

/** Best matches first: the whole code, then its start, then any part of it, then the name. */
export function listAssets(turn: Turn, { search = '', archived, tracked }: AssetFilter, limit = -1) {
  const [compacted, loosened] = [compactKey(search), looseKey(search)];
  const placeInCode = sql`max(instr(${assets.compactCode}, ${compacted}), instr(${assets.looseCode}, ${loosened}))`;
  const ranking = [eq(assets.looseCode, loosened), eq(placeInCode, 1), sql`${placeInCode} > 0`].map(desc);
  return views(turn)
    .where(
      and(
        archived === undefined ? undefined : eq(assets.archived, archived),
        tracked ? or(eq(assets.hasGps, true), eq(assets.hasFuelSensor, true)) : undefined,
        compacted ? or(placeInCode, sql`instr(${assets.compactName}, ${compacted})`) : undefined,
      ),
    )
    .orderBy(...(compacted ? ranking : []), assets.code)
    .limit(limit);
}

export async function currentAssetId({ db }: Turn, id: string) {
  const [alias] = await db.select().from(assetAliases).where(eq(assetAliases.id, id));
  return alias?.assetId ?? id;
}

export const findAsset = async (turn: Turn, id: string) =>
  (await views(turn).where(eq(assets.id, await currentAssetId(turn, id))))[0] ?? null;

export async function findAssets(turn: Turn, ids: string[]) {
  const found = await Promise.all(ids.map((id) => findAsset(turn, id)));
  return uniqBy(compact(found), ({ asset }) => asset.id);
}

export async function findAssetByCode({ db }: Turn, code: string) {
  const similar = or(eq(assets.compactCode, compactKey(code)), eq(assets.looseCode, looseKey(code)));
  return assetWithCode(await db.select().from(assets).where(similar), code);
}
