import { and, between, desc, eq, isNotNull, lte, ne } from 'drizzle-orm';

import { REPEAT_WINDOW, type Reading } from '../../../domain/refuelWarnings';
import { findAsset } from '../assets/queries';
import { readFacts } from '../facts';
import { entries } from '../schema';
import type { Turn } from '../store';

const ofAsset = (assetId: string) => and(eq(entries.assetId, assetId), eq(entries.deleted, false));

/** An asset's fills, oldest first, sent or not. */
export function fillsOf({ db }: Turn, assetId: string) {
  const { id, occurredAt, litres, isFullTank, isBowser, meterReading, meterUnit } = entries;
  return db
    .select({ id, occurredAt, litres, isFullTank, isBowser, meterReading, meterUnit })
    .from(entries)
    .where(ofAsset(assetId))
    .orderBy(entries.placedAt, meterReading, id);
}

/** What the form's warnings compare a refuel with: the reading before it, and the fills around it. */
export async function surroundingsOf(
  turn: Turn,
  refuel: { id: string; assetId: string; occurredAt: string | null },
) {
  const { asset } = (await findAsset(turn, refuel.assetId)) ?? {};
  if (!asset) return { last: null, nearbyLitres: [] };
  const at = refuel.occurredAt ?? turn.now;
  const shifted = (by: number) => new Date(Date.parse(at) + by).toISOString();
  const others = and(ofAsset(asset.id), ne(entries.id, refuel.id));

  const nearby = await turn.db
    .select({ litres: entries.litres })
    .from(entries)
    .where(and(others, between(entries.placedAt, shifted(-REPEAT_WINDOW), shifted(REPEAT_WINDOW))));
  // For a refuel made now, every other is an earlier one, whatever this phone's clock says.
  const isEarlier = refuel.occurredAt ? lte(entries.placedAt, at) : undefined;
  const [held] = await turn.db
    .select({ value: entries.meterReading, at: entries.placedAt })
    .from(entries)
    .where(and(others, isEarlier, isNotNull(entries.meterReading), eq(entries.meterUnit, asset.meterUnit)))
    .orderBy(desc(entries.placedAt), desc(entries.meterReading))
    .limit(1);

  // Until its history has arrived, a new phone goes by the server's word.
  const { cursor, progress } = await readFacts(turn);
  const told = { value: asset.lastReading, at: asset.lastReadingAt ?? '' };
  const known = (!cursor || progress) && told.at <= at && told.at > (held?.at ?? '') ? told : held;
  const last: Reading | null = known && known.value !== null ? { value: known.value, at: known.at } : null;
  return { last, nearbyLitres: nearby.map((fill) => fill.litres) };
}
