import { median, partition, sumBy } from 'es-toolkit';

import type { MeterUnit } from './asset';
import { usableReading, type Fill } from './fills';

export const RATE_SYMBOL = { km: 'L/100 km', hours: 'L/h' } as const;

/** An interval this many times above or below the asset's median comes from a mistyped reading. */
const MISTYPE_FACTOR = 3;

/** From one full tank to the next. */
export interface Interval {
  closedBy: Fill;
  litres: number;
  /** Kilometres or hours. */
  usage: number;
  rate: number;
}

const computeRate = (litres: number, usage: number, unit: MeterUnit) =>
  (litres * (unit === 'km' ? 100 : 1)) / usage;

export const isBelievable = (rate: number, typical: number) =>
  rate >= typical / MISTYPE_FACTOR && rate <= typical * MISTYPE_FACTOR;

/** `fills` are one asset's, oldest first. An interval in which the meter ran backwards has no figure. */
export function fullToFull(fills: Fill[], unit: MeterUnit): Interval[] {
  const intervals: Interval[] = [];
  let start: number | null = null;
  let litres = 0;
  for (const fill of fills) {
    const reading = usableReading(fill, unit);
    litres += fill.litres;
    if (reading === null) continue;
    if (start !== null && reading < start) start = null;
    if (!fill.isFullTank) continue;
    if (start !== null && reading > start) {
      const usage = reading - start;
      intervals.push({ closedBy: fill, litres, usage, rate: computeRate(litres, usage, unit) });
    }
    start = reading;
    litres = 0;
  }
  return intervals;
}

export function together(intervals: Interval[], unit: MeterUnit) {
  const litres = sumBy(intervals, (interval) => interval.litres);
  const usage = sumBy(intervals, (interval) => interval.usage);
  return { litres, usage, rate: computeRate(litres, usage, unit) };
}

export interface Consumption {
  /** Null until there are two full fills with readings. */
  average: number | null;
  counted: Interval[];
  leftOut: Interval[];
}

export function consumptionOf(fills: Fill[], unit: MeterUnit): Consumption {
  const intervals = fullToFull(fills, unit);
  const typical = median(intervals.map((interval) => interval.rate));
  const [counted, leftOut] = partition(intervals, (interval) => isBelievable(interval.rate, typical));
  return { average: counted.length > 0 ? together(counted, unit).rate : null, counted, leftOut };
}
