import { delay, round } from 'es-toolkit';

import type { Position } from '../../../domain/fields';
import { SECOND } from '../../../domain/limits';
import type { Locator } from '../../device/locator';

const FIX_TIME = 10 * SECOND;

export type PositionSearch = ReturnType<typeof seekPosition>;

/** Starts looking at once, so that the fix is usually there by the time that a photo needs it. */
export function seekPosition(locator: Locator) {
  const permission = locator.ask().catch(() => ({ granted: false, canAskAgain: true }));
  const found: Promise<Position | null> = permission
    .then(({ granted }) => (granted ? locator.fix() : null))
    .then((fix) => fix && { lat: round(fix.lat, 5), lng: round(fix.lng, 5) })
    .catch(() => null);
  const timeUp = delay(FIX_TIME).then(() => null);
  // A fix that comes late still wins the race for the next photo, because it is listed first.
  return { permission, found, inTime: () => Promise.race([found, timeUp]) };
}
