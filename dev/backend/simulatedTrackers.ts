import { HOUR, MINUTE } from '../../domain/limits';

const DEPOT = { latitude: -23.69804, longitude: 133.88075 };
const LAP_DURATION = 40 * MINUTE;
const LAP_RADIUS_DEGREES = 0.06;

/** Two moving assets, one low on fuel and one stale. The tracker sim-007 never reports. */
const TRACKERS = [
  { uniqueId: 'sim-014', speedKnots: 34, fuelLitres: 270, ageMs: 0 },
  { uniqueId: 'sim-021', speedKnots: 48, fuelLitres: 620, ageMs: 0 },
  { uniqueId: 'sim-003', speedKnots: 0, fuelLitres: 37, ageMs: 0 },
  { uniqueId: 'sim-002', speedKnots: 0, fuelLitres: 33, ageMs: 3 * HOUR },
];

/** Posts one report per tracker, dated `timestamp`, in Traccar's forwarding format. */
export async function postTrackerReports(serverUrl: string, trackerKey: string, timestamp = Date.now()) {
  const lapFraction = (timestamp % LAP_DURATION) / LAP_DURATION;
  for (const [index, { uniqueId, speedKnots, fuelLitres, ageMs }] of TRACKERS.entries()) {
    const progress = speedKnots > 0 ? lapFraction : 0;
    const angle = index + 2 * Math.PI * progress;
    const time = new Date(timestamp - ageMs).toISOString();
    const position = {
      latitude: DEPOT.latitude + LAP_RADIUS_DEGREES * Math.sin(angle),
      longitude: DEPOT.longitude + LAP_RADIUS_DEGREES * Math.cos(angle),
      valid: true,
      fixTime: time,
      deviceTime: time,
      speed: speedKnots,
      attributes: { fuel: fuelLitres * (1 - 0.1 * progress) },
    };
    const response = await fetch(`${serverUrl}/telemetry/traccar`, {
      method: 'POST',
      headers: { authorization: `Bearer ${trackerKey}`, 'content-type': 'application/json' },
      body: JSON.stringify({ position, device: { uniqueId } }),
    });
    const responseBody = await response.text();
    if (!response.ok)
      throw new Error(
        `POST /telemetry/traccar failed: uniqueId=${uniqueId} status=${response.status} body=${responseBody}`,
      );
  }
}
