import { buildEmailAddress } from '../support/records';
import { startTestServer } from '../support/server';
import { startSmsGateway } from '../support/smsGateway';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new organisation is empty', async ({ openApp, server }) => {
  const app = await openApp();
  await app.signIn(buildEmailAddress(), server.mail.getCode);
  await app.selectOption('Start a fleet');
  await app.getField('Your name').fill('Founder');
  await app.getField('Organisation name').fill('New Haulage');
  await app.tapButton('Create organisation');

  await app.expectText('Add your first asset');
  await app.expectCounts({ Synced: 0, Pending: 0, Syncing: 0, Failed: 0 });
  await app.openTab('Assets');
  await app.selectOption('Manage');
  await app.expectText('No assets yet');
});

test('an invited operator joins and sees the assets', async ({ openApp, server, fleet }) => {
  const app = await openApp();
  await app.signIn(buildEmailAddress(), server.mail.getCode);
  await app.getField('Your name').fill('New Driver');
  await app.getField('Invite code').fill(fleet.supervisor.session.organisation.inviteCode!.toLowerCase());
  await app.tapButton('Join organisation');
  await app.openTab('Assets');
  await app.expectText('TRK-014');
});

test('a wrong code is an error under its field', async ({ openApp }) => {
  const app = await openApp();
  await app.signIn(buildEmailAddress(), () => '0000 0000');
  await app.expectText(/That code is wrong/);
});

test('signing in offline shows a retry message', async ({ openApp }) => {
  const app = await openApp();
  await app.goOffline();
  await app.submitContact(buildEmailAddress());
  await app.expectText(/Check your signal and try again/);
});

test('a user stays signed in offline after the token expires', async ({ openApp, fleet }) => {
  const app = await openApp({ session: { ...fleet.operator.session, expiresAt: '2020-01-01T00:00:00Z' } });
  await app.goOffline();
  await app.page.reload();
  await app.expectText('You are offline');
});

test('signing out with unsent entries requires discarding them', async ({ openApp, fleet, server }) => {
  const app = await openApp(fleet.operator);
  await app.goOffline();
  await app.logRefuel();
  await app.tapButton('Settings');
  await app.tapButton('Sign out');
  await app.expectText('1 change has not been sent');

  await app.tapButton('Discard and sign out');
  await app.expectText('Works offline');
  await app.goOnline();
  await app.signIn(fleet.operator.session.contact, server.mail.getCode);

  await app.expectText('No refuels yet');
});

test("a deactivated user's queue is private and is sent when they return", async ({
  openApp,
  fleet,
  server,
}) => {
  const { operator, supervisor } = fleet;
  const app = await openApp(operator);
  await supervisor.updateUser(operator.id, { active: false });
  await app.openRefuelForm();
  await app.fillRefuel();
  await app.tapButton('Save');
  await app.expectText(/^1 unsent change is kept on this phone/);

  await app.signIn(supervisor.session.contact, server.mail.getCode);
  await app.expectText('No refuels yet');
  await app.tapButton('Settings');
  await app.tapButton('Sign out');
  await app.tapSheetButton('Sign out');

  await supervisor.updateUser(operator.id, { active: true });
  await app.signIn(operator.session.contact, server.mail.getCode);
  await app.expectCounts({ Synced: 1 });
  expect(await supervisor.listEntries()).toMatchObject([{ userId: operator.id }]);
});

test('without an SMS interface the app asks for an e-mail address', async ({ openApp }) => {
  const app = await openApp();
  await app.submitContact('0491 570 156');
  await app.expectText(/^Enter an e-mail address/);
});

test('a phone number signs in after a failed delivery is retried', async ({ installApp }) => {
  const gateway = await startSmsGateway();
  const smsServer = await startTestServer({
    SMS_INTERFACE: 'webhook',
    SMS_URL: gateway.url,
    SMS_COUNTRY: 'AU',
  });
  try {
    const app = await installApp();
    app.proxy.targetUrl = smsServer.url;
    await app.start();
    await app.expectText('E-mail address or phone number');
    gateway.responseStatus = 503;
    await app.submitContact('0491 570 156');
    await app.expectText(/^The code could not be sent/);

    gateway.responseStatus = 202;
    await app.signIn('0491 570 156', gateway.getLatestCode);

    await app.expectText('Welcome to Brimlog');
  } finally {
    gateway.close();
    await smsServer.stop();
  }
});
