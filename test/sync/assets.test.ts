import { expect } from 'vitest';

import { BAD_GATEWAY } from '../support/faultProxy';
import { startSyncedPhone, test } from '../support/fixtures';

test('an entry waits for its new asset and counts no attempt', async ({ supervisorPhone: phone, proxy }) => {
  const id = await phone.saveEntry(await phone.addAsset({ code: 'GEN-1' }));
  proxy.addFault(/^PUT \/assets/, BAD_GATEWAY);
  await phone.sync();
  expect((await phone.getEntry(id)).job).toMatchObject({ state: 'pending', attempts: 0 });
});

test('two phones that add the same code offline share one asset with both fills', async ({
  supervisorPhone,
  fleet,
  proxy,
}) => {
  const secondPhone = await startSyncedPhone(proxy, await fleet.addMember('Night Supervisor', 'supervisor'));
  const phones = [supervisorPhone, secondPhone];
  for (const phone of phones) await phone.saveEntry(await phone.addAsset({ code: 'GEN-1' }));

  for (const phone of [...phones, ...phones]) await phone.sync();

  for (const phone of phones) {
    const matches = await phone.repo.assets.list({ search: 'GEN-1' });
    expect(matches).toHaveLength(1);
    expect(await phone.repo.entries.list({ assetId: matches[0].asset.id, state: 'synced' })).toHaveLength(2);
  }
});

test('a fill in another meter unit is kept and its reading is unused', async ({
  supervisorPhone: phone,
  supervisor,
}) => {
  await phone.saveEntry(await phone.addAsset({ code: 'GEN-1', meterUnit: 'hours' }), {
    meterUnit: 'hours',
    meterReading: 12,
  });
  const serverAsset = await supervisor.createAsset({ code: 'GEN-1', meterUnit: 'km' });
  await phone.sync();
  expect(await supervisor.listEntries()).toMatchObject([
    { assetId: serverAsset.id, meterReading: 12, meterUnit: 'hours' },
  ]);
  expect((await supervisor.listAssets())[0]).toMatchObject({ code: 'GEN-1', lastReading: null });
});
