import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { startSyncedPhone, test } from '../support/fixtures';

const buildAssignment = (assigneeId: string) =>
  ({ type: 'assign', assigneeId, note: 'Check gauge' }) as const;

test('a queued action is visible at once as pending', async ({
  supervisorPhone: phone,
  supervisor,
  operator,
}) => {
  const { id } = await supervisor.raiseAlert();
  await phone.sync();
  await phone.queueAlertAction(id, buildAssignment(operator.id));
  expect(await phone.repo.alerts.find(id)).toMatchObject({
    state: 'pending',
    alert: { assigneeId: operator.id },
  });
});

test('repeated actions are applied in order, once each', async ({
  supervisorPhone: phone,
  supervisor,
  operator,
  proxy,
}) => {
  const id = randomUUID();
  await phone.queueAlertAction(id, { type: 'raise', title: 'Leak', description: '', assetId: null });
  await phone.queueAlertAction(id, buildAssignment(operator.id));
  await phone.queueAlertAction(id, { type: 'status', status: 'resolved' });
  for (const pattern of [/^PUT/, /assign$/, /status$/]) proxy.addFault(pattern, { type: 'dropResponse' });

  for (let round = 0; round < 4; round++) await phone.worker.syncNow();

  const [alert] = await supervisor.listAlerts();
  expect(alert.events).toMatchObject([
    { action: 'created' },
    { action: 'assigned' },
    { action: 'status_changed' },
  ]);
});

test('the later of two offline assignments is refused with the reason', async ({
  supervisorPhone,
  supervisor,
  operator,
  fleet,
  proxy,
}) => {
  const { id } = await supervisor.raiseAlert();
  const secondPhone = await startSyncedPhone(proxy, await fleet.addMember('Night Supervisor', 'supervisor'));
  await supervisorPhone.sync();
  await supervisorPhone.queueAlertAction(id, buildAssignment(operator.id));
  await secondPhone.queueAlertAction(id, buildAssignment(supervisor.id));

  await supervisorPhone.sync();
  await secondPhone.sync();

  const secondView = await secondPhone.repo.alerts.find(id);
  expect(secondView?.alert).toEqual((await supervisorPhone.repo.alerts.find(id))?.alert);
  expect(secondView?.jobs).toMatchObject([
    {
      state: 'failed',
      lastError: 'Yard Supervisor assigned this alert to Day Driver before your change arrived.',
    },
  ]);
});

test('a reassigned alert leaves the first assignee', async ({ phone, supervisor, operator }) => {
  const { id } = await supervisor.raiseAlert();
  await supervisor.assignAlert(id, operator.id);
  await phone.sync();
  expect(await phone.repo.alerts.list({ onlyMine: true })).toHaveLength(1);

  await supervisor.assignAlert(id, supervisor.id);
  await phone.sync();

  expect(await phone.repo.alerts.list({})).toEqual([]);
});

test('a role change adds and removes the matching alerts', async ({ phone, supervisor, operator }) => {
  await supervisor.raiseAlert();
  const alertCounts = [];
  for (const role of ['operator', 'supervisor', 'operator']) {
    await supervisor.updateUser(operator.id, { role });
    await phone.sync();
    alertCounts.push((await phone.repo.alerts.list({})).length);
  }
  expect(alertCounts).toEqual([0, 1, 0]);
});

test('a photo on a status change reaches the supervisor', async ({
  phone,
  supervisorPhone,
  supervisor,
  operator,
}) => {
  const { id } = await supervisor.raiseAlert();
  await supervisor.assignAlert(id, operator.id);
  await phone.sync();
  const photo = await phone.createPhoto('document');

  await phone.queueAlertAction(id, { type: 'status', status: 'resolved' }, [photo]);
  await phone.sync();
  await supervisorPhone.sync();

  expect((await supervisorPhone.repo.alerts.find(id))?.attachments).toMatchObject([{ id: photo.id }]);
});
