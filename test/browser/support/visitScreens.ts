import { seedSampleFleet } from '../../../dev/backend/sampleFleet';
import { postTrackerReports } from '../../../dev/backend/simulatedTrackers';
import { signInSupervisor, TEST_LOGINS } from '../../../dev/backend/testLogins';
import { MINUTE } from '../../../domain/limits';
import { connectMember, type Member } from '../../support/fleet';
import { buildPdf, drawReceipt } from '../../support/sampleFiles';
import type { TestServer } from '../../support/server';
import { expect, type AppDriver } from './AppDriver';

interface VisitContext {
  app: AppDriver;
  server: TestServer;
  /** Called once per screen, after it has rendered. */
  inspectScreen: (name: string) => Promise<void>;
}

async function seedServer(server: TestServer) {
  const { api, session } = await signInSupervisor(server.url, server.mail, seedSampleFleet);
  const { key } = await api.telemetry.replaceKey();
  for (const ageMs of [3 * MINUTE, 0]) await postTrackerReports(server.url, key, Date.now() - ageMs);
  return connectMember(server.url, session);
}

/** Taps `buttonName`, waits for `expectedText` and inspects the screen. */
async function visitScreen(
  { app, inspectScreen }: VisitContext,
  name: string,
  buttonName: string | RegExp,
  expectedText: string | RegExp,
) {
  await app.tapButton(buttonName);
  await app.expectText(expectedText);
  await inspectScreen(name);
}

async function visitSignInScreens(context: VisitContext) {
  const { app, server, inspectScreen } = context;
  await app.expectText('Works offline');
  await inspectScreen('sign-in');
  await app.signIn('new@brimlog.test', server.mail.getCode);
  await app.expectText('Join a team');
  await inspectScreen('onboarding');
  await visitScreen(context, 'verify-code', 'Back', 'Enter your code');
  await app.tapButton('Back');
  await app.signIn(TEST_LOGINS.supervisor.contact, server.mail.getCode);
  await app.expectText(/^Last synced/);
  await inspectScreen('home');
}

async function visitRefuelScreens(context: VisitContext) {
  const { app, inspectScreen } = context;
  await visitScreen(context, 'asset-picker', 'New refuel', 'Crew bus');
  await app.searchAssets('TRK-999');
  await app.expectText('Asset not found');
  await inspectScreen('asset-not-found');
  await app.tapButton('Scan');
  await app.fillRefuel('242.86', '120750');
  await app.toggleSwitch('Full tank');
  await inspectScreen('refuel');

  await app.tapButton('Camera: Meter photo');
  await app.waitForCameraFrame();
  await inspectScreen('camera');
  await visitScreen(context, 'camera-review', 'Take photo', 'Retake');
  await app.tapButton('Use photo');
  await app.pickFile('Gallery: Receipt photo', {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawReceipt().jpeg().toBuffer(),
  });
  await app.pickFile('PDF: Document', {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: buildPdf(['Invoice 1042', 'Terms']),
  });
  await expect(app.getButton(/^Open: /)).toHaveCount(3);
  await app.getField('Notes').fill('Pump 4');
  await inspectScreen('refuel-photos');
  await visitScreen(context, 'refuel-when', 'When: Now', 'Date');
  await app.tapButton('Done');

  await app.goOffline();
  await app.saveRefuel();
  await app.expectCounts({ Pending: 1 });
  await inspectScreen('home-offline');
  await app.goOnline();
  await app.expectCounts({ Pending: 0, Syncing: 0 });
}

async function visitEntryScreens(context: VisitContext) {
  const { app } = context;
  await visitScreen(context, 'entries', 'See all', /^Total/);
  await visitScreen(context, 'entries-dates', 'Dates', 'Last month');
  await app.tapButton('Close');
  await visitScreen(context, 'entries-assets', 'Asset', 'Crew bus');
  await app.tapButton('Close');
  await visitScreen(context, 'entry', /Synced.*242\.9/, 'Sync history');
  await visitScreen(context, 'viewer', 'Open: Receipt photo', 'Save to device');
  await app.tapButton('Back');
  await visitScreen(context, 'viewer-pdf', 'Open: invoice.pdf', 'Page 1 of 2');
  await app.tapButton('Back');
}

async function visitConflictScreens(context: VisitContext, supervisor: Member) {
  const { app } = context;
  await app.tapButton('Edit');
  await app.getField('Litres').fill('245');
  const entry = (await supervisor.listEntries()).find(({ notes }) => notes === 'Pump 4');
  await supervisor.editEntry(entry, { litres: 248.2, isBowser: true });
  await visitScreen(context, 'home-failed', 'Save', '1 change was not sent');
  await app.tapButton('Review');
  await visitScreen(context, 'entry-conflict', /^TRK-014.*Failed/, 'Changed by someone else');
  await visitScreen(context, 'conflict', 'Compare both copies', 'Litres differs');
  await app.tapButton('Re-apply mine');
  await app.expectText('Sync history');
  await app.tapButton('Back');
}

async function visitAlertScreens(context: VisitContext) {
  const { app, inspectScreen } = context;
  await app.openTab('Alerts');
  await app.expectText(/fuel card/);
  await inspectScreen('alerts-mine');
  await app.selectOption(/^All/);
  await app.expectText('Fuel is low');
  await inspectScreen('alerts');
  await visitScreen(context, 'alert-new', 'New alert', 'Description');
  await app.tapButton('Back');
  await visitScreen(context, 'alert', /^More fuel/, 'History');
  await visitScreen(context, 'alert-assign', 'Reassign', 'Colleague');
  await app.tapButton('Back');
  await visitScreen(context, 'alert-resolve', 'Resolve', 'Set to Resolved');
  await app.tapButton('Back');
  await app.tapButton('Back');
}

async function visitAssetScreens(context: VisitContext) {
  const { app, inspectScreen } = context;
  await app.openTab('Assets');
  await app.expectText('Live now');
  await inspectScreen('assets-live');
  await app.selectOption('Manage');
  await app.expectText('Crew bus');
  await inspectScreen('assets-manage');
  await visitScreen(context, 'labels', 'QR labels', 'Print');
  await app.tapButton('Back');
  await visitScreen(context, 'asset', /^TRK-014/, 'Consumption trend');
  await visitScreen(context, 'asset-edit', 'Edit', 'Asset code');
  await app.tapButton('Back');
  await app.tapButton('Back');
}

async function visitSettingsScreens(context: VisitContext) {
  const { app } = context;
  await app.openTab('Home');
  await visitScreen(context, 'settings', 'Settings', 'Photo quality');
  await visitScreen(context, 'people', /^People/, 'Your team');
  await visitScreen(context, 'person', /^Day Driver/, TEST_LOGINS.driver.contact);
  await visitScreen(context, 'confirmation', 'Deactivate', 'Deactivate this person?');
  await app.tapButton('Cancel');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await visitScreen(context, 'trackers', /^Tracker key/, 'Make a new key');
  await app.tapButton('Back');
  await visitScreen(context, 'rename', /^Your name/, 'Save');
}

/** Seeds an empty server with the sample fleet and visits each screen as its supervisor. */
export async function visitAllScreens(context: VisitContext) {
  const supervisor = await seedServer(context.server);
  await context.app.start();
  await visitSignInScreens(context);
  await visitRefuelScreens(context);
  await visitEntryScreens(context);
  await visitConflictScreens(context, supervisor);
  await visitAlertScreens(context);
  await visitAssetScreens(context);
  await visitSettingsScreens(context);
}
