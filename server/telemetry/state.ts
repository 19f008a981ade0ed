import { MINUTE } from '../../domain/limits';
import { LOW_FUEL_PERCENT, type Report } from '../../domain/telemetry';
import type { telemetry } from '../db/schema';

/** Well clear of the alert level, so that slosh around it never counts as a refill. */
const REFILLED_PERCENT = 25;
const STAYS_LOW = { reports: 3, time: 2 * MINUTE };

export type TrackerState = typeof telemetry.$inferSelect;

export const firstState = (orgId: string, { assetId, reportedAt }: Report): TrackerState => ({
  orgId,
  assetId,
  reportedAt,
  positionAt: null,
  lat: null,
  lng: null,
  speedKmh: null,
  odometerKm: null,
  engineHours: null,
  fuelAt: null,
  fuelLevelPct: null,
  lowSince: null,
  lowReports: 0,
  lowAlerted: false,
});

function afterFuel(state: TrackerState, level: number, at: string) {
  if (level >= LOW_FUEL_PERCENT) {
    return { lowSince: null, lowReports: 0, lowAlerted: state.lowAlerted && level < REFILLED_PERCENT };
  }
  const lowSince = state.lowSince ?? at;
  // A restarting tracker sends a burst of zeros, so only time can confirm those.
  const lowReports = Math.min(state.lowReports + Number(level > 0), STAYS_LOW.reports);
  const stays = lowReports === STAYS_LOW.reports || Date.parse(at) - Date.parse(lowSince) >= STAYS_LOW.time;
  return { lowSince, lowReports, lowAlerted: state.lowAlerted || stays };
}

/** Reports come late, twice and out of order, so each part of the state follows its own newest value. */
export function afterReport(state: TrackerState, report: Report): TrackerState {
  const { reportedAt: at, lat, lng, fuelLevelPct } = report;
  // Trackers send 0,0 while they have no fix.
  const hasFix = lat != null && lng != null && (lat !== 0 || lng !== 0);
  return {
    ...state,
    ...(at >= state.reportedAt && {
      reportedAt: at,
      speedKmh: report.speedKmh ?? null,
      odometerKm: report.odometerKm ?? state.odometerKm,
      engineHours: report.engineHours ?? state.engineHours,
    }),
    ...(hasFix && at >= (state.positionAt ?? '') && { positionAt: at, lat, lng }),
    ...(fuelLevelPct != null &&
      at > (state.fuelAt ?? '') && { fuelAt: at, fuelLevelPct, ...afterFuel(state, fuelLevelPct, at) }),
  };
}
