import { range } from 'es-toolkit';
import { parse } from 'papaparse';

import { expect, test } from './support/fixtures';

test("acceptance 9: an operator cannot edit or delete a colleague's entry", async ({ openApp, fleet }) => {
  await fleet.supervisor.createEntry(fleet.asset.id);
  const app = await openApp(fleet.operator);
  await app.openTab('Assets');
  await app.tapButton(/^TRK-014/);
  await app.tapButton(/Yard Supervisor/);
  await app.expectText('Logged by');
  await expect(app.getButton(/Edit|Delete/)).toHaveCount(0);
});

test('an entry is deleted after confirmation', async ({ openApp, fleet }) => {
  await fleet.operator.createEntry(fleet.asset.id);
  const app = await openApp(fleet.operator);
  await app.tapButton(/^TRK-014/);
  await app.tapButton('Delete');
  await app.tapButton('Delete entry');
  await app.expectText('No refuels yet');
  expect(await fleet.supervisor.listEntries()).toMatchObject([{ deleted: true }]);
});

test('the detail shows who changed what', async ({ openApp, fleet }) => {
  await fleet.supervisor.editEntry(await fleet.operator.createEntry(fleet.asset.id), { litres: 70 });
  const app = await openApp(fleet.operator);
  await app.tapButton(/^TRK-014/);
  await app.expectText('Edited by Yard Supervisor');
  await app.expectText('Litres: 85.5 L → 70 L');
});

test('scrolling loads entries beyond the first page', async ({ openApp, fleet }) => {
  await Promise.all(
    range(70).map((index) => fleet.operator.createEntry(fleet.asset.id, { meterReading: 1000 + index })),
  );
  const app = await openApp(fleet.operator);
  await app.openTab('Entries');
  await app.page.mouse.move(200, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    expect(await app.getText('1,000 km').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 20_000 });
});

test.describe('with entries by two people', () => {
  test.beforeEach(async ({ fleet: { operator, supervisor, asset } }) => {
    const generator = await supervisor.createAsset({ code: 'GEN-1' });
    await operator.createEntry(asset.id, {
      litres: 10,
      occurredAt: '2026-03-09T21:30:00Z',
      notes: '=SUM(A1)',
    });
    await supervisor.createEntry(generator.id, { litres: 20, occurredAt: '2026-03-09T12:00:00Z' });
  });

  test('an operator lists only their own', async ({ openApp, fleet }) => {
    const app = await openApp(fleet.operator);
    await app.openTab('Entries');
    await app.expectText('Total 10 L');
  });

  test('a supervisor filters by person', async ({ openApp, fleet }) => {
    const app = await openApp(fleet.supervisor);
    await app.openTab('Entries');
    await app.expectText('Total 30 L');
    await app.tapButton('Person');
    await app.selectOption('Yard Supervisor');
    await app.expectText('Total 20 L');
  });

  test('the date filter uses local days', async ({ openApp, fleet }) => {
    const app = await openApp(fleet.supervisor);
    await app.openTab('Entries');
    await app.tapButton('Dates');
    for (const label of ['From', 'To']) await app.getField(label).fill('2026-03-10');
    await app.tapButton('Show these dates');
    await app.expectText('Total 10 L');
  });

  test('a filter without matches can be cleared', async ({ openApp, fleet }) => {
    const app = await openApp(fleet.supervisor);
    await app.tapButton('0 Pending');
    await app.tapButton('Clear filters');
    await app.expectText('2 entries');
  });

  test('the filtered list exports as CSV while offline', async ({ openApp, fleet }) => {
    const app = await openApp(fleet.supervisor);
    await app.goOffline();
    await app.openTab('Entries');
    await app.tapButton('Asset');
    await app.selectOption(/^TRK-014/);
    const csv = await app.downloadFile('Export');
    expect(parse(csv.toString(), { header: true }).data).toMatchObject([
      { Time: '2026-03-10 07:00', Litres: '10', Notes: "'=SUM(A1)" },
    ]);
  });
});
