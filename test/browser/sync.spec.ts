import { BAD_GATEWAY } from '../support/faultProxy';
import { expect, test } from './support/fixtures';

test('acceptance 3: refuels saved offline sync when the signal returns', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.goOffline();
  await app.logRefuel('40', '1000');
  await app.logRefuel('50', '1100');
  await app.expectCounts({ Pending: 2 });
  await app.expectText('You are offline');

  await app.goOnline();

  await app.expectCounts({ Synced: 2, Pending: 0 });
});

test('acceptance 7: a dropped response creates no duplicate', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  app.proxy.addFault(/^PUT \/entries/, { type: 'dropResponse' });
  await app.logRefuel();
  await expect.poll(fleet.supervisor.listEntries).toHaveLength(1);
  await app.expectCounts({ Pending: 1 });

  await app.syncNow();

  await app.expectCounts({ Synced: 1 });
  expect(app.proxy.countRequests(/^PUT \/entries/)).toBe(2);
  expect(await fleet.supervisor.listEntries()).toMatchObject([{ version: 1 }]);
});

test('acceptance 8: a rejected entry shows the error and can be retried', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  app.proxy.addFault(/^PUT \/entries/, { type: 'patchBody', fields: { litres: 0 } });
  await app.logRefuel();
  await app.tapButton('1 Failed');
  await app.tapButton(/^TRK-014.*Failed/);
  await app.expectText('Litres must be more than 0.');

  await app.tapButton('Retry');

  await app.expectText('Synced');
});

test('"Retry failed" on Home resends a failed entry', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  app.proxy.addFault(/^PUT \/entries/, { type: 'patchBody', fields: { litres: 0 } });
  await app.logRefuel();
  await app.tapButton('Retry failed');
  await app.expectCounts({ Synced: 1, Failed: 0 });
});

test('a pending entry survives a restart', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.goOffline();
  await app.logRefuel();
  await app.page.reload();
  await app.expectCounts({ Pending: 1 });
  await app.goOnline();
  await app.expectCounts({ Synced: 1 });
});

test('Home reports an unreachable server', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  app.proxy.addFault(/./, BAD_GATEWAY, Infinity);
  await app.syncNow();
  await app.expectText('Cannot reach the server');
});

test('a conflict between two users shows both copies and re-applies in one tap', async ({
  openApp,
  fleet,
}) => {
  const entry = await fleet.operator.createEntry(fleet.asset.id);
  const app = await openApp(fleet.operator);
  await app.tapButton(/^TRK-014/);
  await app.tapButton('Edit');
  await app.getField('Litres').fill('90');
  await fleet.supervisor.editEntry(entry, { litres: 70 });
  await app.saveRefuel();

  await app.tapButton('Retry failed');
  await app.expectText('1 entry');
  await app.tapButton(/^TRK-014.*Failed/);
  await app.tapButton('Compare both copies');
  for (const text of ['Litres differs', '70 L', '90 L']) await app.expectText(text);
  await app.tapButton('Re-apply mine');

  await expect.poll(fleet.supervisor.listEntries).toMatchObject([{ litres: 90, version: 3 }]);
});
