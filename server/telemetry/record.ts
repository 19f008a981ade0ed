import { round, sortBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { MINUTE } from '../../domain/limits';
import { LOW_FUEL_PERCENT, type Report } from '../../domain/telemetry';
import { raiseAlerts, type NewAlert } from '../alerts/raise';
import { assetsById } from '../assets/lookUp';
import type { Queries } from '../db/connect';
import { anyOf, within, writeRows } from '../db/queries';
import { telemetry } from '../db/schema';
import { afterReport, firstState } from './state';

const CLOCK_TOLERANCE = 5 * MINUTE;

export const receiptSchema = z.object({
  accepted: z.number(),
  ignored: z.number(),
  message: z.string().optional().describe('Why reports were ignored.'),
});

export const NO_ASSET = 'No asset matches this tracker, so nothing was stored.';
const FUTURE = 'A report dated in the future was not stored. Check the tracker’s clock.';

export async function recordReports(tx: Queries, orgId: string, reports: Report[]) {
  const assets = await assetsById(tx, orgId, uniq(reports.map((report) => report.assetId)));
  const stored = await tx
    .select()
    .from(telemetry)
    .where(within(telemetry, orgId, anyOf(telemetry.assetId, [...assets.keys()])));
  const states = new Map(stored.map((state) => [state.assetId, state]));
  const lowFuel: NewAlert[] = [];
  const reasons: string[] = [];

  for (const given of sortBy(reports, ['reportedAt'])) {
    const asset = assets.get(given.assetId);
    if (!asset || Date.parse(given.reportedAt) > Date.now() + CLOCK_TOLERANCE) {
      reasons.push(asset ? FUTURE : NO_ASSET);
      continue;
    }
    const report = { ...given, assetId: asset.id };
    const before = states.get(asset.id) ?? firstState(orgId, report);
    const after = afterReport(before, report);
    states.set(asset.id, after);
    if (after.lowAlerted && !before.lowAlerted && !asset.archived) {
      lowFuel.push({
        type: 'low_fuel',
        title: 'Fuel is low',
        description: `The fuel level of ${asset.code} has stayed under ${LOW_FUEL_PERCENT}%. It was at ${round(after.fuelLevelPct ?? 0, 1)}% when this was raised.`,
        assetId: asset.id,
      });
    }
  }
  await writeRows(tx, telemetry, [...states.values()], [telemetry.orgId, telemetry.assetId]);
  await raiseAlerts(tx, orgId, lowFuel);
  return {
    accepted: reports.length - reasons.length,
    ignored: reasons.length,
    message: uniq(reasons).join(' ') || undefined,
  };
}
