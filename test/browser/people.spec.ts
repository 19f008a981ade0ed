import { BAD_GATEWAY } from '../support/faultProxy';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openPeople(app: AppDriver) {
  await app.tapButton('Settings');
  await app.tapButton(/^People/);
}

async function confirmAction(app: AppDriver, name: string) {
  await app.tapButton(name);
  await app.tapSheetButton(name);
}

test('the list shows when each phone last synced', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await openPeople(app);
  await expect(app.getButton(/synced/)).toHaveText([
    /Day Driver.*Not synced yet/,
    /Yard Supervisor.*Last synced/,
  ]);
});

test('a promoted operator gains the supervisor screens', async ({ openApp, fleet }) => {
  const operatorApp = await openApp(fleet.operator);
  const app = await openApp(fleet.supervisor);
  await openPeople(app);
  await app.tapButton(/^Day Driver/);
  await confirmAction(app, 'Make supervisor');
  await app.expectText('Make operator');

  await operatorApp.syncNow();
  await openPeople(operatorApp);

  await operatorApp.expectText(fleet.supervisor.session.organisation.inviteCode!);
});

test('deactivation ends access until reactivation', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  const getOperatorStatus = async () => (await fleet.operator.get('/assets')).status;
  await openPeople(app);
  await app.tapButton(/^Day Driver/);
  await confirmAction(app, 'Deactivate');
  await expect.poll(getOperatorStatus).toBe(401);
  await confirmAction(app, 'Reactivate');
  await expect.poll(getOperatorStatus).toBe(200);
});

test('the last supervisor cannot be demoted', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await openPeople(app);
  await app.tapButton(/^Yard Supervisor/);
  await confirmAction(app, 'Make operator');
  await app.expectText(/^This is the last supervisor/);
});

test('a replaced invite code is the one that is shared', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await openPeople(app);
  await app.tapButton('Replace');
  await app.tapButton('Replace code');
  await app.expectText('Invite code replaced');
  const { inviteCode } = (await fleet.supervisor.get('/changes')).body.organisation;
  await app.expectText(inviteCode);
  await app.tapButton('Share');
  await expect.poll(() => app.page.evaluate(() => navigator.clipboard.readText())).toContain(inviteCode);
});

test('the cached list is shown offline', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await app.goOffline();
  await openPeople(app);
  await expect(app.getButton(/^Day Driver.*Last sync not loaded/)).toBeVisible();
});

test('a failed refresh is reported', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  app.proxy.addFault(/users/, BAD_GATEWAY);
  await openPeople(app);
  await app.expectText('This list could not be refreshed');
});
