import { MINUTE, SECOND } from '../../domain/limits';
import { BAD_GATEWAY } from '../support/faultProxy';
import type { Fleet } from '../support/fleet';
import { formatTimeAgo } from '../support/records';
import { expect, test } from './support/fixtures';

async function createReportingAsset({ supervisor }: Fleet, ageMinutes = 0) {
  const asset = await supervisor.createAsset({ code: 'TRK-021', hasGps: true });
  const tracker = await supervisor.connectTracker();
  await tracker.post('/telemetry', {
    assetId: asset.id,
    reportedAt: formatTimeAgo(ageMinutes * MINUTE),
    lat: -23.7,
    lng: 133.88,
    speedKmh: 42,
    fuelLevelPct: 64.5,
  });
}

test('a tracked asset shows its fuel, position, speed and last report', async ({ openApp, fleet }) => {
  await createReportingAsset(fleet, 5);
  const app = await openApp(fleet.supervisor);
  await app.openTab('Assets');
  for (const text of ['Live now', '64.5%', '-23.70000, 133.88000', '42 km/h', 'Seen 5 minutes ago'])
    await app.expectText(text);
});

test('an asset is stale after 30 minutes', async ({ openApp, fleet }) => {
  await createReportingAsset(fleet, 31);
  const app = await openApp(fleet.supervisor);
  await app.openTab('Assets');
  await app.expectText('Stale');
});

test('cached telemetry is labelled "Not live" offline after a restart', async ({ openApp, fleet }) => {
  await createReportingAsset(fleet);
  const app = await openApp(fleet.supervisor);
  await app.openTab('Assets');
  await app.expectText('Live now');
  await app.goOffline();
  await app.page.reload();
  await app.openTab('Assets');
  for (const text of ['Not live', '64.5%']) await app.expectText(text);
});

test('a failed refresh is labelled "Not live"', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  app.proxy.addFault(/telemetry/, BAD_GATEWAY);
  await app.openTab('Assets');
  await app.expectText('Not live');
});

test('telemetry is polled every 30 s only while the list is open', async ({ installApp, fleet }) => {
  const app = await installApp(fleet.supervisor);
  const countPolls = () => app.proxy.countRequests(/telemetry/);
  await app.page.clock.install();
  await app.start();
  await app.openTab('Assets');
  await app.expectText('Live now');

  await app.page.clock.fastForward(30 * SECOND);
  await expect.poll(countPolls).toBe(2);
  await app.openTab('Home');
  await app.page.clock.fastForward(30 * SECOND);
  await app.syncNow();

  expect(countPolls()).toBe(2);
});

test('an asset that never reported explains how to connect it', async ({ openApp, fleet }) => {
  await fleet.supervisor.createAsset({ code: 'TRK-021', hasFuelSensor: true });
  const app = await openApp(fleet.supervisor);
  await app.openTab('Assets');
  await app.tapButton(/Has never reported/);
  await app.tapButton('Connect a tracker');
  await app.expectText('Address for Traccar');
});

test('untracked assets are not listed', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await app.openTab('Assets');
  await app.expectText('No tracked assets');
});
