import { DAY, SECOND } from '../../domain/limits';
import { expect } from 'vitest';

import { BAD_GATEWAY, CAPTIVE_PORTAL, type Fault } from '../support/faultProxy';
import { test } from '../support/fixtures';
import type { TestPhone } from '../support/TestPhone';

const MAX_ATTEMPTS = 5;

const buildApiError = (status: number, code: string, headers = {}): Fault => ({
  type: 'respond',
  status,
  body: JSON.stringify({ code, message: code }),
  headers: { 'content-type': 'application/json', ...headers },
});

async function exhaustAttempts(phone: TestPhone) {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) await phone.worker.syncNow();
}

test.for<[string, Fault]>([
  ['a closed connection', { type: 'dropRequest' }],
  ['a 502', BAD_GATEWAY],
  ['a 503 from the API', buildApiError(503, 'unavailable')],
  ['a captive portal', CAPTIVE_PORTAL],
  ['a 404 from a proxy', { type: 'respond', status: 404, body: 'Not Found' }],
])('%s counts as one attempt', async ([, fault], { phone, asset, proxy }) => {
  const id = await phone.saveEntry(asset.id);
  proxy.addFault(/./, fault, Infinity);
  await phone.sync();
  expect((await phone.getEntry(id)).job).toMatchObject({ state: 'pending', attempts: 1 });
});

test('the back-off is 30 s × 2^attempts', async ({ phone, asset, proxy }) => {
  const id = await phone.saveEntry(asset.id);
  proxy.addFault(/./, BAD_GATEWAY, Infinity);
  const delaysInSeconds = [];
  for (let attempt = 1; attempt < MAX_ATTEMPTS; attempt++) {
    await phone.sync();
    const { nextTryAt } = (await phone.getEntry(id)).job!;
    delaysInSeconds.push((nextTryAt - phone.now) / SECOND);
    phone.now = nextTryAt;
  }
  expect(delaysInSeconds).toEqual([60, 120, 240, 480]);
});

test('no request is repeated during the back-off', async ({ phone, asset, proxy }) => {
  await phone.saveEntry(asset.id);
  proxy.addFault(/^PUT/, BAD_GATEWAY);
  await phone.sync();
  await phone.sync();
  expect(proxy.countRequests(/^PUT/)).toBe(1);
});

test('an entry fails after five attempts', async ({ phone, asset, proxy }) => {
  const id = await phone.saveEntry(asset.id);
  proxy.addFault(/./, BAD_GATEWAY, Infinity);
  await exhaustAttempts(phone);
  expect((await phone.getEntry(id)).state).toBe('failed');
});

test('a failed entry is retried automatically when the API recovers', async ({ phone, asset, proxy }) => {
  const id = await phone.saveEntry(asset.id);
  proxy.addFault(/./, BAD_GATEWAY, Infinity);
  await exhaustAttempts(phone);

  proxy.clearFaults();
  await phone.sync();

  expect((await phone.getEntry(id)).state).toBe('synced');
});

test('a week offline counts no attempt', async ({ phone, asset }) => {
  const id = await phone.saveEntry(asset.id);
  phone.isOnline = false;
  for (let day = 0; day < 7; day++) {
    phone.now += DAY;
    await phone.sync();
  }
  expect((await phone.getEntry(id)).job).toMatchObject({ state: 'pending', attempts: 0 });
});

test('reconnecting overrides the back-off', async ({ phone, asset, proxy }) => {
  const id = await phone.saveEntry(asset.id);
  proxy.addFault(/^PUT/, BAD_GATEWAY);
  await phone.sync();
  await phone.worker.networkReturned();
  expect((await phone.getEntry(id)).state).toBe('synced');
});

test('setting the clock back does not extend the back-off', async ({ phone, asset, proxy }) => {
  const id = await phone.saveEntry(asset.id);
  proxy.addFault(/^PUT/, BAD_GATEWAY);
  await phone.sync();
  phone.now -= 365 * DAY;
  await phone.sync();
  expect((await phone.getEntry(id)).state).toBe('synced');
});

test('a 429 pauses for Retry-After and counts no attempt', async ({ phone, asset, proxy }) => {
  const id = await phone.saveEntry(asset.id);
  proxy.addFault(/^PUT/, buildApiError(429, 'throttled', { 'retry-after': '90' }));
  await phone.sync();
  await phone.worker.syncNow();

  expect(proxy.requestLog).toHaveLength(1);
  expect(phone.scheduledDelayMs).toBe(90 * SECOND);
  expect((await phone.getEntry(id)).job).toMatchObject({ state: 'pending', attempts: 0 });
});

test('a deactivated user keeps the queue and sends it after reactivation', async ({
  phone,
  asset,
  supervisor,
  operator,
}) => {
  const id = await phone.saveEntry(asset.id);
  await supervisor.updateUser(operator.id, { active: false });
  await phone.sync();
  expect(phone.signOutRefusal?.body.code).toBe('deactivated');

  await supervisor.updateUser(operator.id, { active: true });
  await phone.restart();
  await phone.sync();

  expect((await phone.getEntry(id)).state).toBe('synced');
});

test('an idle worker runs again after 60 s', ({ phone }) => {
  expect(phone.scheduledDelayMs).toBe(60 * SECOND);
});

test('concurrent sync calls send an entry once', async ({ phone, asset, proxy }) => {
  await phone.saveEntry(asset.id);
  await Promise.all([phone.sync(), phone.sync(), phone.worker.syncNow()]);
  expect(proxy.countRequests(/^PUT/)).toBe(1);
});
