import { clamp, round } from 'es-toolkit';
import { z } from 'zod';

import type { Asset } from '../../domain/asset';
import { instant, latitude, longitude, text } from '../../domain/fields';
import { HOUR } from '../../domain/limits';
import type { Report } from '../../domain/telemetry';

const KMH_PER_KNOT = 1.852;

// Traccar repeats a report until it is accepted, so a sensor's nonsense is left out instead of refused.
const sensor = z.number().min(0).max(1e15).optional().catch(undefined);

export const forwardedSchema = z.object({
  device: z.object({ uniqueId: text('device.uniqueId', 128).trim() }, 'device is required.'),
  position: z.object(
    {
      deviceTime: instant.nullish(),
      fixTime: instant,
      valid: z.boolean('position.valid must be true or false.'),
      latitude,
      longitude,
      speed: sensor,
      attributes: z.object({ odometer: sensor, hours: sensor, fuelLevel: sensor, fuel: sensor }).nullish(),
    },
    'position is required.',
  ),
});

const scaled = (value: number | undefined, factor: number) =>
  value === undefined ? null : round(value * factor, 1);

export function reportFromTraccar({ position }: z.infer<typeof forwardedSchema>, asset: Asset): Report {
  const { odometer, hours, fuelLevel, fuel } = position.attributes ?? {};
  const level = fuelLevel ?? (asset.tankLitres && scaled(fuel, 100 / asset.tankLitres));
  return {
    assetId: asset.id,
    reportedAt: position.deviceTime ?? position.fixTime,
    ...(position.valid && {
      lat: position.latitude,
      lng: position.longitude,
      speedKmh: scaled(position.speed, KMH_PER_KNOT),
    }),
    fuelLevelPct: level === null ? null : clamp(level, 0, 100),
    odometerKm: scaled(odometer, 1 / 1000),
    engineHours: scaled(hours, 1 / HOUR),
  };
}
