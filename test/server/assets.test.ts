import { expect } from 'vitest';

import { DAY } from '../../domain/limits';
import { test } from '../support/fixtures';
import type { Member } from '../support/fleet';
import { buildAsset, formatTimeAgo } from '../support/records';

const getLastReading = async (member: Member) => (await member.listAssets())[0].lastReading;

test('a backdated entry does not change lastReading', async ({ operator, asset }) => {
  await operator.createEntry(asset.id, { meterReading: 5200, occurredAt: formatTimeAgo(0) });
  await operator.createEntry(asset.id, { meterReading: 5000, occurredAt: formatTimeAgo(DAY) });
  expect(await getLastReading(operator)).toBe(5200);
});

test('lastReading follows a correction', async ({ operator, asset }) => {
  await operator.editEntry(await operator.createEntry(asset.id, { meterReading: 1_204_500 }), {
    meterReading: 120_450,
  });
  expect(await getLastReading(operator)).toBe(120_450);
});

test('lastReading follows a deletion', async ({ operator, asset }) => {
  await operator.createEntry(asset.id, { meterReading: 120_000 });
  const { id } = await operator.createEntry(asset.id, { meterReading: 1_204_500 });
  await operator.delete(`/entries/${id}`);
  expect(await getLastReading(operator)).toBe(120_000);
});

test('of two entries at one instant, the higher reading is the last', async ({ operator, asset }) => {
  for (const meterReading of [8400, 8100]) await operator.createEntry(asset.id, { meterReading });
  expect(await getLastReading(operator)).toBe(8400);
});

test('a future-dated entry does not pin lastReading', async ({ operator, asset }) => {
  await operator.createEntry(asset.id, { meterReading: 5000, occurredAt: '2038-01-01T00:00:00Z' });
  await operator.createEntry(asset.id, { meterReading: 5200, occurredAt: formatTimeAgo(0) });
  expect(await getLastReading(operator)).toBe(5200);
});

test('renaming an asset to a taken code is rejected', async ({ supervisor }) => {
  const { id } = await supervisor.createAsset({ code: 'GEN-1' });
  expect(await supervisor.put(`/assets/${id}`, buildAsset({ code: 'trk-014' }))).toMatchObject({
    status: 422,
    body: { field: 'code' },
  });
});

test('the meter unit cannot change once an asset has entries', async ({ supervisor, asset }) => {
  await supervisor.createEntry(asset.id);
  expect(await supervisor.put(`/assets/${asset.id}`, buildAsset({ meterUnit: 'hours' }))).toMatchObject({
    status: 422,
    body: { field: 'meterUnit' },
  });
});

test('two assets cannot share a tracker id', async ({ supervisor, asset }) => {
  await supervisor.createAsset({ code: 'GEN-1', trackerId: '42' });
  expect(await supervisor.put(`/assets/${asset.id}`, buildAsset({ trackerId: '42' }))).toMatchObject({
    status: 422,
    body: { field: 'trackerId' },
  });
});
