import { BAD_GATEWAY } from '../support/faultProxy';
import { METER_FAULT } from '../support/records';
import { buildPdf } from '../support/sampleFiles';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openAllAlerts(app: AppDriver) {
  await app.openTab('Alerts');
  await app.selectOption(/^All/);
}

async function submitAssignment(app: AppDriver, assigneeName = 'Day Driver', note = 'Check gauge') {
  await openAllAlerts(app);
  await app.tapButton(/^Leaking hose/);
  await app.tapButton('Assign');
  await app.tapButton(/^Colleague/);
  await app.selectOption(new RegExp(`^${assigneeName}`));
  await app.getField('Note').fill(note);
  await app.tapButton('Assign');
}

test('acceptance 6: a meter that is not working raises an alert for the operator', async ({
  openApp,
  fleet,
}) => {
  const app = await openApp(fleet.operator);
  await app.openRefuelForm();
  await app.fillRefuel();
  await app.toggleSwitch('Meter not working');
  await app.saveRefuel();
  await app.expectCounts({ Synced: 1 });

  await app.openTab('Alerts, 1 open');

  await app.expectText(/^TRK-014 · Meter fault/);
});

test('acceptance 10: the assignee sees the alert and its note under Mine', async ({ openApp, fleet }) => {
  await fleet.supervisor.raiseAlert();
  await submitAssignment(await openApp(fleet.supervisor));
  await expect.poll(fleet.operator.listAlerts).toHaveLength(1);

  const operatorApp = await openApp(fleet.operator);
  await operatorApp.tapButton(/^1 open alert/);

  await operatorApp.expectText('Check gauge');
});

test('acceptance 12: cached alerts are listed offline after a restart', async ({ openApp, fleet }) => {
  await fleet.supervisor.raiseAlert();
  const app = await openApp(fleet.supervisor);
  await app.goOffline();
  await app.page.reload();
  await openAllAlerts(app);
  await app.expectText('Leaking hose');
  await app.expectText(/^Last refreshed: /);
});

test('an assignment made offline survives a restart and reaches the assignee', async ({ openApp, fleet }) => {
  await fleet.supervisor.raiseAlert();
  const app = await openApp(fleet.supervisor);
  await app.goOffline();
  await submitAssignment(app);
  await app.expectText('Pending');

  await app.page.reload();
  await app.expectCounts({ Pending: 1 });
  await app.goOnline();

  await expect.poll(fleet.operator.listAlerts).toMatchObject([{ assignNote: 'Check gauge' }]);
});

test('an assignment requires a note', async ({ openApp, fleet }) => {
  await fleet.supervisor.raiseAlert();
  const app = await openApp(fleet.supervisor);
  await submitAssignment(app, 'Day Driver', '  ');
  await app.expectText('A note is required.');
});

for (const { button, expectedNote } of [
  { button: 'Retry', expectedNote: 'Check gauge' },
  { button: 'Discard', expectedNote: 'I will do it' },
]) {
  test(`a superseded assignment explains why, and ${button} leaves the note "${expectedNote}"`, async ({
    openApp,
    fleet,
  }) => {
    const alert = await fleet.supervisor.raiseAlert();
    const colleague = await fleet.addMember('Night Supervisor', 'supervisor');
    const app = await openApp(fleet.supervisor);
    await colleague.assignAlert(alert.id, colleague.id, 'I will do it');
    await submitAssignment(app);
    await app.expectText(/^Night Supervisor assigned this alert to Night Supervisor before/);

    await app.tapButton(button);
    if (button === 'Discard') await app.tapSheetButton('Discard');

    await expect(app.getText(/Failed|Pending|Syncing/)).toHaveCount(0);
    expect(await colleague.listAlerts()).toMatchObject([{ assignNote: expectedNote }]);
  });
}

test('the assignee starts and resolves an alert offline, with a document', async ({ openApp, fleet }) => {
  await fleet.supervisor.assignAlert((await fleet.supervisor.raiseAlert()).id, fleet.operator.id);
  const app = await openApp(fleet.operator);
  await app.goOffline();
  await app.openTab('Alerts');
  for (const name of [/^Leaking hose/, 'Start work', 'Set to In progress', 'Resolve'])
    await app.tapButton(name);
  await app.pickFile('PDF: Document', {
    name: 'report.pdf',
    mimeType: 'application/pdf',
    buffer: buildPdf(),
  });
  await app.tapButton('Set to Resolved');
  await app.expectText('Day Driver set it to Resolved · Pending');

  await app.goOnline();

  await expect
    .poll(fleet.supervisor.listAlerts)
    .toMatchObject([{ status: 'resolved', attachments: [{ name: 'report.pdf' }] }]);
});

test('a supervisor raises an alert for an asset', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.supervisor);
  await app.openTab('Alerts');
  await app.tapButton('New alert');
  await app.getField('Title').fill('Cracked cap');
  await app.tapButton('Asset: No asset');
  await app.selectOption(/^TRK-014/);
  await app.tapButton('Raise alert');
  await app.expectText('Raised by Yard Supervisor');
  expect(await fleet.supervisor.listAlerts()).toMatchObject([{ type: 'other', assetId: fleet.asset.id }]);
});

test('an alert links to the entry that raised it', async ({ openApp, fleet }) => {
  await fleet.operator.createEntry(fleet.asset.id, METER_FAULT);
  const app = await openApp(fleet.operator);
  await app.openTab('Alerts');
  await app.tapButton(/^Meter not working/);
  await app.tapButton('The refuel that raised it');
  await app.expectText('85.5 L');
});

test('the list filters by type', async ({ openApp, fleet }) => {
  await fleet.supervisor.raiseAlert();
  await fleet.operator.createEntry(fleet.asset.id, METER_FAULT);
  const app = await openApp(fleet.supervisor);
  await openAllAlerts(app);
  await app.tapButton('Type');
  await app.selectOption('Other');
  await expect(app.getButton(/Unassigned/)).toHaveText([/Leaking hose/]);
});

test('a failed refresh is not presented as "no alerts"', async ({ openApp, fleet }) => {
  const app = await openApp(fleet.operator);
  await app.openTab('Alerts');
  await app.expectText('Nothing for you');
  app.proxy.addFault(/./, BAD_GATEWAY, Infinity);
  await app.syncNow();
  await app.openTab('Alerts');
  await app.expectText('Alerts could not be refreshed');
});
