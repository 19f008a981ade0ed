import { DAY } from '../../domain/limits';
import { formatTimeAgo } from '../support/records';
import { expect, test } from './support/fixtures';

test('acceptance 2: a scanned refuel is pending, then synced', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.goOffline();
  await app.tapButton('New refuel');
  await app.tapButton('Scan');
  await app.fillRefuel('85.5', '120450');
  await app.toggleSwitch('Full tank');
  await app.saveRefuel();
  await app.expectCounts({ Pending: 1, Synced: 0 });

  await app.goOnline();

  await app.expectCounts({ Synced: 1, Pending: 0 });
  expect(await fleet.supervisor.listEntries()).toMatchObject([
    { assetId: fleet.asset.id, litres: 85.5, isFullTank: true, meterReading: 120_450, lat: -23.69804 },
  ]);
});

test('acceptance 5: an empty reading blocks saving', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.openRefuelForm();
  await app.fillRefuel('85.5', '');
  await app.tapButton('Save');
  await app.expectText(/^Enter the reading/);
  await expect(app.getField('Meter reading (km)')).toBeFocused();
});

test('a refuel takes four taps and two typed numbers', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.tapButton('New refuel');
  await app.tapButton(/^TRK-014/);
  await expect(app.getField('Litres')).toBeFocused();
  await app.page.keyboard.type('85,5');
  await app.tapButton('Next');
  await app.page.keyboard.type('120 450');
  await app.tapButton('Save');

  await app.expectText('Refuel saved');
  await expect(app.getButton(/TRK-014.*Synced.*85\.5\sL.*120,450\skm/)).toBeVisible();
});

test('an ambiguous number is shown as the locale reads it', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator, { locale: 'de-DE' });
  await app.openRefuelForm();
  await app.fillRefuel('1,200', '120.450');
  await app.expectText('Will be saved as 1,2 L');
  await app.expectText(/Will be saved as 120\s450 km/);
});

test('warnings based on an unsent entry do not block saving', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.goOffline();
  await app.logRefuel('40', '5200');
  await app.openRefuelForm();
  await app.fillRefuel('40', '5100');

  await app.expectText('Reading is below the last recorded value');
  await app.expectText(/^This may be a repeat/);
  await app.saveRefuel();
  await app.expectCounts({ Pending: 2 });
});

test('a backdated refuel shows both times', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.openRefuelForm();
  await app.fillRefuel();
  await app.tapButton('When: Now');
  await app.getField('Date').fill('2025-03-10');
  await app.getField('Time').fill('07:00');
  await app.tapButton('Done');
  await app.saveRefuel();

  await app.tapButton(/^TRK-014/);
  await app.expectText('10 Mar 2025, 07:00');
  await app.expectText('Logged at');
});

test('the last reading is a hint and is not prefilled', async ({ openApp, fleet }) => {
  await fleet.supervisor.createEntry(fleet.asset.id, { occurredAt: formatTimeAgo(DAY) });
  const app = await openApp(fleet.operator);
  await app.openRefuelForm();
  await app.expectText(/^Last reading: 120,450\skm \(Yesterday\)/);
  await expect(app.getField('Meter reading (km)')).toHaveValue('');
});

test('a used asset is listed as recent', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.logRefuel();
  await app.tapButton('New refuel');
  await app.expectText('Recently used');
});

test('leaving a filled form asks before discarding it', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.openRefuelForm();
  await app.fillRefuel();
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await expect(app.getField('Litres')).toHaveValue('85.5');
});

test('a discarded form is not restored after a restart', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.openRefuelForm();
  await app.fillRefuel();
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await app.tapButton('Back');
  await app.syncNow();
  await app.page.reload();
  await app.expectText('No refuels yet');
});

test('a supervisor adds an unknown asset from the picker while offline', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await app.goOffline();
  await app.tapButton('New refuel');
  await app.searchAssets('gen 7');
  await app.tapButton('Add asset');
  await app.getField('Name').fill('Generator');
  await app.selectOption('Hours');
  await app.tapButton('Save asset');
  await app.fillRefuel('60', '1042.7');
  await app.saveRefuel();

  await app.goOnline();

  await app.expectCounts({ Synced: 1 });
  expect((await fleet.supervisor.listAssets())[0]).toMatchObject({
    code: 'GEN-7',
    meterUnit: 'hours',
    lastReading: 1042.7,
  });
});

test('an operator who scans an unknown code cannot add the asset', async ({ openApp, fleet }) => {
  await fleet.supervisor.put(`/assets/${fleet.asset.id}`, { ...fleet.asset, code: 'TRK-0145' });
  const app = await openApp(fleet.operator);
  await app.tapButton('New refuel');
  await app.tapButton('Scan');
  await app.expectText('Asset not found');
  await expect(app.getButton('Add asset')).toBeHidden();
});

test('a render error in the form offers a retry and keeps the input', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.openRefuelForm();
  await app.getField('Litres').fill('85.5');
  // Parsing the typed numbers calls normalize during render.
  const restoreNormalize = await app.page.evaluateHandle(() => {
    const { normalize } = String.prototype;
    Object.assign(String.prototype, { normalize: undefined });
    return () => Object.assign(String.prototype, { normalize });
  });
  await app.getField('Notes').fill('Pump 4');
  await app.expectText('This screen ran into a problem');

  await restoreNormalize.evaluate((restore) => restore());
  await app.tapButton('Try again');

  await expect(app.getField('Litres')).toHaveValue('85.5');
});
