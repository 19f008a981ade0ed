import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { DAY, MINUTE } from '../../domain/limits';
import { test as baseTest } from '../support/fixtures';
import type { Member } from '../support/fleet';
import { requireSuccess, type HttpClient } from '../support/http';
import { buildAsset, formatTimeAgo } from '../support/records';

const TRACKER_ID = '356938035643809';

const test = baseTest.extend<{ tracker: HttpClient }>({
  tracker: async ({ supervisor, asset }, provide) => {
    await supervisor.put(
      `/assets/${asset.id}`,
      buildAsset({ hasGps: true, hasFuelSensor: true, tankLitres: 400, trackerId: TRACKER_ID }),
    );
    await provide(await supervisor.connectTracker());
  },
});

async function forwardPosition(
  tracker: HttpClient,
  ageMinutes: number,
  overrides: object = {},
  uniqueId = TRACKER_ID,
) {
  const time = formatTimeAgo(ageMinutes * MINUTE).replace('Z', '+00:00');
  const position = {
    latitude: -23.7,
    longitude: 133.88,
    valid: true,
    fixTime: time,
    deviceTime: time,
    speed: 0,
    attributes: {},
    ...overrides,
  };
  return requireSuccess(await tracker.post('/telemetry/traccar', { position, device: { uniqueId } }));
}

const getLatest = async (supervisor: Member) => (await supervisor.get('/telemetry/latest')).body[0];

test('Traccar units are converted', async ({ tracker, supervisor }) => {
  await forwardPosition(tracker, 0, {
    speed: 10,
    attributes: { odometer: 120_450_000, hours: 7_200_000, fuel: 100 },
  });
  expect(await getLatest(supervisor)).toMatchObject({
    speedKmh: 18.5,
    odometerKm: 120_450,
    engineHours: 2,
    fuelLevelPct: 25,
  });
});

test('an older report does not replace a newer one', async ({ tracker, supervisor }) => {
  await forwardPosition(tracker, 1, { latitude: -20, attributes: { fuelLevel: 60 } });
  await forwardPosition(tracker, 5, { latitude: -21, attributes: { fuelLevel: 70 } });
  expect(await getLatest(supervisor)).toMatchObject({ lat: -20, fuelLevelPct: 60 });
});

test('a report without fuel keeps the last level', async ({ tracker, supervisor }) => {
  await forwardPosition(tracker, 5, { attributes: { fuelLevel: 60 } });
  await forwardPosition(tracker, 1, { latitude: -20 });
  expect(await getLatest(supervisor)).toMatchObject({ lat: -20, fuelLevelPct: 60 });
});

test('a report dated 2038 does not hide a current one', async ({ tracker, supervisor }) => {
  await forwardPosition(tracker, 0, { latitude: -38, deviceTime: '2038-01-19T03:14:07Z' });
  await forwardPosition(tracker, 0, { latitude: -20 });
  expect((await getLatest(supervisor)).lat).toBe(-20);
});

test.for([
  { latitude: 0, longitude: 0 },
  { latitude: 5, valid: false },
])(
  'a report with %j updates fuel and time but not the position',
  async (invalidFix, { tracker, supervisor }) => {
    const deviceTime = formatTimeAgo(0);
    await forwardPosition(tracker, 60);
    await forwardPosition(tracker, 0, {
      ...invalidFix,
      deviceTime,
      fixTime: formatTimeAgo(DAY),
      attributes: { fuelLevel: 40 },
    });
    expect(await getLatest(supervisor)).toMatchObject({
      lat: -23.7,
      fuelLevelPct: 40,
      reportedAt: deviceTime,
    });
  },
);

test.for([
  { levels: [62, 0, 62], expectedCount: 0 },
  { levels: [16, 14, 16, 14], expectedCount: 0 },
  { levels: [14, 13, 12, 11, 10], expectedCount: 1 },
  { levels: [14, 13, 12, 16, 14, 13, 12], expectedCount: 1 },
  { levels: [14, 13, 12, 90, 14, 13, 12], expectedCount: 2 },
])(
  'fuel levels $levels raise $expectedCount low-fuel alerts',
  async ({ levels, expectedCount }, { tracker, supervisor }) => {
    for (const [index, fuelLevel] of levels.entries())
      await forwardPosition(tracker, 20 - index, { attributes: { fuelLevel } });
    expect(await supervisor.listAlerts()).toHaveLength(expectedCount);
  },
);

test('a report from an unknown tracker is acknowledged and not stored', async ({ tracker, supervisor }) => {
  expect(await forwardPosition(tracker, 0, {}, 'unknown')).toMatchObject({
    accepted: 0,
    message: expect.stringContaining('No asset'),
  });
  expect(await getLatest(supervisor)).toBeUndefined();
});

test.for([
  { ageMinutes: 29, expected: false },
  { ageMinutes: 31, expected: true },
])(
  'after $ageMinutes minutes stale is $expected',
  async ({ ageMinutes, expected }, { tracker, supervisor }) => {
    await forwardPosition(tracker, ageMinutes);
    expect((await getLatest(supervisor)).stale).toBe(expected);
  },
);

test('a list of reports is stored as one row per asset', async ({ tracker, asset, server }) => {
  const reports = range(500).map((index) => ({
    assetId: asset.id,
    reportedAt: formatTimeAgo(index * MINUTE),
    lat: -23.7,
    lng: 133.88,
    speedKmh: index,
  }));
  await tracker.post('/telemetry', reports);
  expect(
    await server.database.queryRows('select speed_kmh from telemetry where asset_id = $1', [asset.id]),
  ).toEqual([{ speed_kmh: 0 }]);
});

test('a new tracker key revokes the old one', async ({ tracker, supervisor }) => {
  await supervisor.connectTracker();
  expect((await tracker.post('/telemetry', [])).status).toBe(401);
});
