import type { MeterUnit } from './asset';
import { HOUR, MINUTE } from './limits';

export const LARGE_FILL_LITRES = 600;
export const REPEAT_WINDOW = 10 * MINUTE;

const TOP_SPEED_KMH = 150;
const LONG_GAP_KM = 10_000;
const LONG_RUN_KMH = 40;

export interface Reading {
  value: number;
  at: string;
}

export type LitresWarning = 'repeat' | 'large';
export type ReadingWarning = 'below' | 'jump';

/** `nearbyLitres` are those of the asset's other fills within the repeat window. */
export function litresWarning(litres: number, nearbyLitres: number[]): LitresWarning | null {
  if (nearbyLitres.includes(litres)) return 'repeat';
  return litres > LARGE_FILL_LITRES ? 'large' : null;
}

export function readingWarning(
  reading: Reading,
  last: Reading | null,
  unit: MeterUnit,
): ReadingWarning | null {
  if (!last) return null;
  if (reading.value < last.value) return 'below';
  // The extra hour allows for a rounded meter, and for a fill that was logged a little late.
  const hours = 1 + Math.max(0, Date.parse(reading.at) - Date.parse(last.at)) / HOUR;
  const farthest = Math.min(hours * TOP_SPEED_KMH, Math.max(LONG_GAP_KM, hours * LONG_RUN_KMH));
  return reading.value - last.value > (unit === 'hours' ? hours : farthest) ? 'jump' : null;
}
