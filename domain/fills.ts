import type { MeterUnit } from './asset';
import type { Entry } from './entry';

export type Fill = Pick<Entry, 'id' | 'occurredAt' | 'litres' | 'isFullTank' | 'meterReading' | 'meterUnit'>;

/** An entry's place in its asset's history. A phone's fast clock cannot push it past its arrival. */
export const placedAt = (entry: Pick<Entry, 'occurredAt' | 'receivedAt'>) =>
  entry.occurredAt < entry.receivedAt ? entry.occurredAt : entry.receivedAt;

/** A reading taken in another unit than the asset's is kept on its entry, and never used. */
export const usableReading = (fill: Fill, unit: MeterUnit) =>
  fill.meterUnit === unit ? fill.meterReading : null;
