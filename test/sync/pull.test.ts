import { expect } from 'vitest';

import { BAD_GATEWAY } from '../support/faultProxy';
import { test } from '../support/fixtures';
import { TestPhone } from '../support/TestPhone';

test('an idle sync is one request', async ({ phone, proxy }) => {
  await phone.sync();
  expect(proxy.requestLog).toEqual([expect.stringMatching(/^GET \/changes\?cursor=/)]);
});

test('a pull does not overwrite an unsent edit', async ({ phone, asset, proxy, operator, supervisor }) => {
  const entry = await operator.createEntry(asset.id);
  await phone.sync();
  await phone.editEntry(entry.id, { litres: 90 });
  await supervisor.editEntry(entry, { litres: 70 });
  proxy.addFault(/^PUT/, BAD_GATEWAY);

  await phone.sync();

  expect(await phone.getEntry(entry.id)).toMatchObject({ state: 'pending', entry: { litres: 90 } });
});

test('a stale page does not lower a version', async ({ phone, asset, supervisor }) => {
  const firstVersion = await supervisor.createEntry(asset.id);
  await supervisor.editEntry(firstVersion, { litres: 70 });
  await phone.sync();
  await phone.repo.feed.receive({ entries: [firstVersion] });
  expect((await phone.getEntry(firstVersion.id)).entry).toMatchObject({ version: 2, litres: 70 });
});

test('a deletion on another phone removes the entry', async ({ phone, asset, supervisor }) => {
  const { id } = await supervisor.createEntry(asset.id);
  await phone.sync();
  await supervisor.delete(`/entries/${id}`);
  await phone.sync();
  expect(await phone.repo.entries.find(id)).toBeNull();
});

test('a new phone has the assets before its history arrives', async ({ proxy, operator }) => {
  proxy.addFault(/changes/, BAD_GATEWAY);
  const phone = await TestPhone.start(proxy.apiUrl, operator.session);
  await phone.sync();
  expect(await phone.repo.assets.list({})).toHaveLength(1);
});

test.for(['⛽ "full" it\'s\nsecond line', '=1+1', "'; drop table entries; --", 'null', '{"a":1}', '007'])(
  'the note %j reaches another phone unchanged',
  async (notes, { phone, supervisorPhone, asset }) => {
    const id = await phone.saveEntry(asset.id, { notes });
    await phone.sync();
    await supervisorPhone.sync();
    expect((await supervisorPhone.getEntry(id)).entry.notes).toBe(notes);
  },
);
