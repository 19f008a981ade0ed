import { sql } from 'drizzle-orm';

import type { Fill } from '../../domain/fills';
import type { Queries } from '../db/connect';
import { nextChange } from '../db/schema';

// Of two fills at one instant, the one with the higher reading is the later.
const LATEST_FIRST = sql`placed_at desc, meter_reading desc nulls last, id desc`;

export const refreshLastReadings = (tx: Queries, orgId: string, assetIds: string[]) =>
  tx.execute(sql`
    update assets
    set last_reading = latest.meter_reading, last_reading_at = latest.placed_at,
        version = assets.version + 1, seq = ${nextChange}
    from assets asset
    left join lateral (
      select meter_reading, placed_at from entries
      where org_id = asset.org_id and asset_id = asset.id and not deleted
        and meter_reading is not null and meter_unit = asset.meter_unit
      order by ${LATEST_FIRST} limit 1
    ) latest on true
    where asset.org_id = ${orgId} and asset.id = any(${sql.param(assetIds)}::uuid[])
      and (assets.id, assets.org_id) = (asset.id, asset.org_id)
      and (asset.last_reading, asset.last_reading_at) is distinct from (latest.meter_reading, latest.placed_at)`);

export interface Span {
  assetId: string;
  first: string;
  last: string;
}

/** For each asset, its fills within the span and the `lookback` before them, oldest first. */
export async function fillsAround(tx: Queries, orgId: string, spans: Span[], lookback: number) {
  const ofAsset = sql`select * from entries where org_id = ${orgId} and asset_id = span."assetId" and not deleted`;
  const { rows } = await tx.execute<{ assetId: string; fills: Fill[] }>(sql`
    select span."assetId", json_agg(json_build_object(
      'id', id, 'occurredAt', occurred_at, 'litres', litres, 'isFullTank', is_full_tank,
      'meterReading', meter_reading, 'meterUnit', meter_unit) order by ${LATEST_FIRST}) as fills
    from json_to_recordset(${JSON.stringify(spans)}) as span("assetId" uuid, first timestamptz, last timestamptz),
    lateral (
      (${ofAsset} and placed_at < span.first order by ${LATEST_FIRST} limit ${lookback})
      union all
      (${ofAsset} and placed_at between span.first and span.last)
    ) fill
    group by span."assetId"`);
  return new Map(rows.map(({ assetId, fills }) => [assetId, fills.reverse()]));
}
