import { createHttpClient } from '../support/http';
import { expect, test } from './support/fixtures';

test('an operator is offered no supervisor action', async ({ openApp, fleet }) => {
  await fleet.supervisor.assignAlert(
    (await fleet.supervisor.raiseAlert('Leak', fleet.asset.id)).id,
    fleet.operator.id,
  );
  const app = await openApp(fleet.operator);
  const supervisorControls = app.getText(
    /^(New|New alert|All|Live|Manage|Edit|Assign|Reassign|People|Tracker key|Share invite code)$/,
  );
  async function expectOnlyOperatorControls(visibleText: string) {
    await app.expectText(visibleText);
    await expect(supervisorControls).toHaveCount(0);
  }

  await app.tapButton('Settings');
  await expectOnlyOperatorControls('Theme');
  await app.tapButton('Back');
  await app.openTab('Assets');
  await expectOnlyOperatorControls('Tipper');
  await app.openTab('Alerts');
  await expectOnlyOperatorControls('Leak');
  await app.tapButton(/^Leak/);
  await expectOnlyOperatorControls('History');
  await app.tapButton(/^TRK-014/);
  await expectOnlyOperatorControls('Recent entries');
});

for (const label of ['Your name', 'Organisation name']) {
  test(`"${label}" can be changed`, async ({ openApp, fleet }) => {
    const app = await openApp(fleet.supervisor);
    await app.tapButton('Settings');
    await app.tapButton(new RegExp(`^${label}`));
    await app.getField(label).fill('<b>Renamed</b>');
    await app.tapButton('Save');
    await expect(app.getButton(`${label} <b>Renamed</b>`)).toBeVisible();
  });
}

test('the theme persists across a restart', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.tapButton('Settings');
  await app.tapButton(/^Theme/);
  await app.selectOption('Light');
  await app.page.reload();
  await expect(app.getText('No refuels yet')).toHaveCSS('color', 'rgb(17, 24, 39)');
});

test('a new tracker key is accepted by the server', async ({ openApp, fleet, server }) => {
  const app = await openApp(fleet.supervisor);
  for (const name of ['Settings', /^Tracker key/, 'Make a new key', 'Make key']) await app.tapButton(name);
  const key = await app.getText(/^[\w-]{43}$/).innerText();
  expect((await createHttpClient(server.url, key).post('/telemetry', [])).status).toBe(200);
});

test('making a tracker key offline shows an error', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await app.goOffline();
  for (const name of ['Settings', /^Tracker key/, 'Make a new key', 'Make key']) await app.tapButton(name);
  await app.expectText(/^The server could not be reached/);
});
