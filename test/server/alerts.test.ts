import { expect } from 'vitest';

import { test } from '../support/fixtures';
import { createFleet } from '../support/fleet';
import { METER_FAULT } from '../support/records';

test('further meter faults extend the unresolved alert', async ({ operator, supervisor, asset }) => {
  await Promise.all([
    operator.createEntry(asset.id, METER_FAULT),
    supervisor.createEntry(asset.id, METER_FAULT),
  ]);
  expect(await operator.listAlerts()).toMatchObject([
    { type: 'meter_fault', events: [{ action: 'created' }, { action: 'reported' }] },
  ]);
});

test('a meter fault after a resolution raises a new alert', async ({ supervisor, asset }) => {
  await supervisor.createEntry(asset.id, METER_FAULT);
  await supervisor.post(`/alerts/${(await supervisor.listAlerts())[0].id}/status`, { status: 'resolved' });
  await supervisor.createEntry(asset.id, METER_FAULT);
  expect(await supervisor.listAlerts()).toMatchObject([{ status: 'open' }, { status: 'resolved' }]);
});

test('editing an entry that already reported a fault raises no alert', async ({ supervisor, asset }) => {
  const entry = await supervisor.createEntry(asset.id, METER_FAULT);
  await supervisor.post(`/alerts/${(await supervisor.listAlerts())[0].id}/status`, { status: 'resolved' });
  await supervisor.editEntry(entry, { litres: 90 });
  expect(await supervisor.listAlerts()).toHaveLength(1);
});

test('a suspicious fill is hidden from the operator who logged it', async ({ operator, supervisor }) => {
  const asset = await supervisor.createAsset({ code: 'UTE-1', tankLitres: 60 });
  await operator.createEntry(asset.id, { litres: 90 });
  expect(await supervisor.listAlerts()).toMatchObject([{ type: 'suspicious_fill' }]);
  expect(await operator.listAlerts()).toEqual([]);
  expect((await operator.get('/changes')).body).toMatchObject({ alerts: [], withdrawnAlertIds: [] });
});

test.for([undefined, '', '   ', 'x'.repeat(501)])(
  'invalid assignment note %# gets 422',
  async (note, { supervisor, operator }) => {
    const { id } = await supervisor.raiseAlert();
    expect(await supervisor.post(`/alerts/${id}/assign`, { assigneeId: operator.id, note })).toMatchObject({
      status: 422,
      body: { field: 'note' },
    });
  },
);

test('the assignee must be an active colleague', async ({ server, supervisor, operator }) => {
  const { id } = await supervisor.raiseAlert();
  const { operator: outsider } = await createFleet(server);
  await supervisor.updateUser(operator.id, { active: false });
  for (const assigneeId of [operator.id, outsider.id]) {
    expect((await supervisor.post(`/alerts/${id}/assign`, { assigneeId, note: 'Check' })).status).toBe(422);
  }
});

test('an operator can change the status only as the assignee', async ({ supervisor, operator }) => {
  const { id } = await supervisor.raiseAlert();
  expect((await operator.post(`/alerts/${id}/status`, { status: 'in_progress' })).status).toBe(403);
  await supervisor.assignAlert(id, operator.id);
  expect((await operator.post(`/alerts/${id}/status`, { status: 'in_progress' })).body.alert.status).toBe(
    'in_progress',
  );
});

test('an assignment repeated without an actionId adds one event', async ({ supervisor, operator }) => {
  const { id } = await supervisor.raiseAlert();
  await supervisor.assignAlert(id, operator.id);
  expect((await supervisor.assignAlert(id, operator.id)).events).toHaveLength(2);
});
