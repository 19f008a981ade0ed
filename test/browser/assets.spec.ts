import { chromium } from '@playwright/test';

import { DAY } from '../../domain/limits';
import { formatTimeAgo } from '../support/records';
import { AppDriver } from './support/AppDriver';
import { writeCameraVideo } from './support/cameraVideo';
import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';

async function openAsset(app: AppDriver, code = 'TRK-014') {
  await app.openTab('Assets');
  await app.selectOption('Manage');
  await app.tapButton(new RegExp(`^${code}`));
}

test('a supervisor edits an asset', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await openAsset(app);
  await app.tapButton('Edit');
  await app.getField('Tank size (L)').fill('400,5');
  await app.getField('Tracker id').fill(' 42 ');
  await app.toggleSwitch('GPS tracker');
  await app.tapButton('Save asset');
  await app.expectText('Asset saved');
  expect(await fleet.supervisor.listAssets()).toMatchObject([
    { tankLitres: 400.5, trackerId: '42', hasGps: true },
  ]);
});

test('editing an asset offline fails and keeps the input', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await app.goOffline();
  await openAsset(app);
  await app.tapButton('Edit');
  await app.getField('Name').fill('Renamed');
  await app.tapButton('Save asset');
  await app.expectText(/^The server could not be reached/);
  await expect(app.getField('Name')).toHaveValue('Renamed');
});

test('a duplicate code is an error under its field', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await app.openTab('Assets');
  await app.tapButton('New asset');
  await app.getField('Asset code').fill('trk-014');
  await app.getField('Name').fill('Second tipper');
  await app.tapButton('Save asset');
  await app.expectText('Another asset already has the code TRK-014.');
  await expect(app.getField('Asset code')).toBeFocused();
});

test('the meter unit is locked once the asset has entries', async ({ openApp, fleet }) => {
  await fleet.operator.createEntry(fleet.asset.id);
  const app = await openApp(fleet.supervisor);
  await openAsset(app);
  await app.tapButton('Edit');
  await expect(app.page.getByRole('radio', { name: 'Hours' })).toBeDisabled();
});

test('an asset is archived and restored', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await openAsset(app);
  await app.tapButton(/^Archive asset/);
  await app.tapSheetButton('Archive');
  await app.expectText('TRK-014 is archived');

  await app.tapButton('Back');
  await app.selectOption('Archived');
  for (const name of [/^TRK-014/, /^Restore asset/, 'Restore']) await app.tapButton(name);

  await expect(app.getButton('New refuel')).toBeVisible();
});

test('the asset screen excludes a mistyped reading from consumption, offline', async ({ openApp, fleet }) => {
  for (const [index, meterReading] of [1000, 1400, 1800, 22_000].entries()) {
    await fleet.operator.createEntry(fleet.asset.id, {
      meterReading,
      litres: 120,
      isFullTank: true,
      isBowser: index === 0,
      occurredAt: formatTimeAgo((9 - index) * DAY),
    });
  }
  const app = await openApp(fleet.supervisor);
  await app.goOffline();
  await openAsset(app);

  for (const text of ['Average 30 L/100 km', '25% bowser']) await app.expectText(text);
  await app.tapButton(/^1 interval left out/);
  await app.expectText(/120\sL over 20,200\skm/);
});

test('an asset without full fills has no consumption figure', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await openAsset(app);
  await app.expectText('Needs two full fills');
});

test('a printed label scans back to its asset', async ({ openApp, fleet, server }, testInfo) => {
  await fleet.supervisor.createAsset({ code: 'GEN-0042', name: 'Site generator' });
  const app = await openApp(fleet.supervisor);
  await openAsset(app, 'GEN-0042');
  await app.tapButton(/^QR label/);
  const printWindow = app.page.waitForEvent('popup');
  await app.tapButton('Print');
  const videoPath = testInfo.outputPath('label.mjpeg');
  await writeCameraVideo(videoPath, await (await printWindow).getByRole('figure').screenshot());

  const scannerBrowser = await chromium.launch(getLaunchOptions(videoPath));
  const scannerApp = await AppDriver.launch(scannerBrowser, server.url, fleet.operator.session);
  await scannerApp.start();
  await scannerApp.expectText(/^Last synced/);
  await scannerApp.tapButton('New refuel');
  await scannerApp.tapButton('Scan');

  await expect(scannerApp.getField('Litres')).toBeVisible();
  await scannerApp.expectText('Site generator');
  await scannerApp.close();
  await scannerBrowser.close();
});
