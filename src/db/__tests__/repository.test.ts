import { beforeEach, expect, test } from 'vitest';

import { DAY, MINUTE } from '../../../domain/limits';
import { formatTimeAgo, OFFLINE_SESSION } from '../../../test/support/records';
import { TestPhone } from '../../../test/support/TestPhone';
import { periodOfDays } from '../../utils/dates';

let phone: TestPhone;
let assetId: string;

const getFormContext = (occurredAt: string | null = null) =>
  phone.repo.entries.surroundingsOf({ id: 'new', assetId, occurredAt });

beforeEach(async () => {
  phone = await TestPhone.start('', OFFLINE_SESSION);
  assetId = await phone.addAsset({ code: 'TRK-014', name: 'Grúa' });
});

test.each(['trk14', 'trk 014', '014', 'TRK–014', 'grua'])(
  'searching for %j finds TRK-014',
  async (search) => {
    await phone.addAsset({ code: 'GEN-002', name: 'Generator' });
    expect(await phone.repo.assets.list({ search })).toMatchObject([{ asset: { code: 'TRK-014' } }]);
  },
);

test('an exact code ranks above a longer one', async () => {
  await phone.addAsset({ code: 'A-TRK-14' });
  expect((await phone.repo.assets.list({ search: 'trk14' }))[0].asset.code).toBe('TRK-014');
});

test('a SQL wildcard in a search is literal text', async () => {
  expect(await phone.repo.assets.list({ search: '%' })).toEqual([]);
});

test('a scan in lower case with a line end finds its asset', async () => {
  expect((await phone.repo.assets.findByCode('trk-014\r\n'))?.id).toBe(assetId);
});

test('a scan that could mean two assets finds neither', async () => {
  await phone.addAsset({ code: 'TRK-0014' });
  expect(await phone.repo.assets.findByCode('trk14')).toBeUndefined();
});

test('an unsent entry provides the last reading', async () => {
  await phone.saveEntry(assetId, { meterReading: 5200 });
  expect((await getFormContext()).last?.value).toBe(5200);
});

test('a backdated refuel is not compared with a later reading', async () => {
  await phone.saveEntry(assetId, { meterReading: 5200, occurredAt: formatTimeAgo(MINUTE) });
  expect((await getFormContext(formatTimeAgo(DAY))).last).toBeNull();
});

test('of two entries at one instant, the higher reading is the last', async () => {
  for (const meterReading of [8400, 8100]) await phone.saveEntry(assetId, { meterReading });
  expect((await getFormContext()).last?.value).toBe(8400);
});

test('only fills within 10 minutes are candidates for a repeat', async () => {
  await phone.saveEntry(assetId, { litres: 9, occurredAt: formatTimeAgo(9 * MINUTE) });
  await phone.saveEntry(assetId, { litres: 11, occurredAt: formatTimeAgo(11 * MINUTE) });
  expect((await getFormContext()).nearbyLitres).toEqual([9]);
});

test.each([
  ['2026-03-09', 0],
  ['2026-03-10', 85.5],
])('a refuel at 07:00 on 10 March in Darwin gives %s a total of %d L', async (day, expectedLitres) => {
  await phone.saveEntry(assetId, { occurredAt: '2026-03-09T21:30:00.000Z' });
  expect((await phone.repo.entries.summaryOfDay(periodOfDays(day))).litres).toBe(expectedLitres);
  expect((await phone.repo.entries.total(periodOfDays(day))).litres).toBe(expectedLitres);
});

test('the total follows edits and deletions', async () => {
  await phone.editEntry(await phone.saveEntry(assetId), { litres: 40.1 });
  await phone.saveEntry(assetId, { litres: 0.2 });
  await phone.deleteEntry(await phone.saveEntry(assetId));
  expect(await phone.repo.entries.total({})).toEqual({ count: 2, litres: 40.3 });
});

test('a save that fails midway leaves neither an entry nor a job', async () => {
  await phone.sqlite.script(
    `create trigger fail_save before insert on sync_log begin select raise(fail, 'disk is full'); end`,
  );
  await expect(phone.saveEntry(assetId)).rejects.toThrow();
  expect(
    await phone.sqlite.rows(
      `select id from entries union all select id from jobs where subject = 'entry'`,
      [],
    ),
  ).toEqual([]);
});

test('a database from a newer release is not opened', async () => {
  await phone.sqlite.script('pragma user_version = 999');
  await expect(phone.restart()).rejects.toThrow('newer Brimlog');
});
