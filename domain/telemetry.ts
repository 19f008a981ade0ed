import { z } from 'zod';

import { between, id, instant, latitude, longitude } from './fields';
import { MINUTE } from './limits';

export const STALE_AFTER = 30 * MINUTE;
export const LOW_FUEL_PERCENT = 15;

const measure = (name: string) => between(0, 1e9, `${name} must be a number, 0 or more.`).nullish();

export const reportSchema = z.object({
  assetId: id,
  reportedAt: instant,
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  speedKmh: measure('speedKmh'),
  fuelLevelPct: between(0, 100, 'fuelLevelPct must be between 0 and 100.').nullish(),
  odometerKm: measure('odometerKm'),
  engineHours: measure('engineHours'),
});
export type Report = z.infer<typeof reportSchema>;

export const telemetrySchema = z.object({
  assetId: z.string(),
  reportedAt: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  speedKmh: z.number().nullable(),
  fuelLevelPct: z.number().nullable(),
  odometerKm: z.number().nullable(),
  engineHours: z.number().nullable(),
  ageSeconds: z.number().describe('Since reportedAt, by the server’s clock.'),
  stale: z.boolean(),
});
export type Telemetry = z.infer<typeof telemetrySchema>;

export const trackerKeySchema = z.object({ key: z.string() });
