import { expect } from 'vitest';

import { createApi } from '../../src/api';
import { fileNameOf } from '../../src/db/attachments/files';
import { createFileCache } from '../../src/services/photos/fileCache';
import { BAD_GATEWAY } from '../support/faultProxy';
import { test } from '../support/fixtures';
import { buildJpegBytes } from '../support/sampleFiles';
import type { TestPhone } from '../support/TestPhone';

const UPLOAD = /^POST \/attachments/;

const openCache = (phone: TestPhone, budgetBytes: number) =>
  createFileCache(phone.repo, phone.files, createApi(phone.http, phone.session), budgetBytes);

test('photos are uploaded before their entry', async ({ phone, asset, proxy }) => {
  const id = await phone.saveEntry(asset.id, {}, [
    await phone.createPhoto('receipt'),
    await phone.createPhoto('meter'),
  ]);
  await phone.sync();
  expect(proxy.requestLog.slice(0, 3)).toEqual([
    'POST /attachments',
    'POST /attachments',
    `PUT /entries/${id}`,
  ]);
});

test.for(['dropRequest', 'dropResponse'] as const)(
  'after %s on an upload, the server has one copy of each photo',
  async (type, { phone, asset, proxy, supervisor }) => {
    const id = await phone.saveEntry(asset.id, {}, [
      await phone.createPhoto('receipt'),
      await phone.createPhoto('meter'),
    ]);
    proxy.addFault(UPLOAD, { type });
    await phone.sync();
    expect((await phone.getEntry(id)).state).toBe('pending');

    await phone.worker.syncNow();

    expect((await phone.getEntry(id)).state).toBe('synced');
    expect(await supervisor.listAttachments()).toHaveLength(2);
  },
);

test('a completed upload is not repeated', async ({ phone, asset, proxy }) => {
  await phone.saveEntry(asset.id, {}, [await phone.createPhoto()]);
  proxy.addFault(/^PUT/, BAD_GATEWAY);
  await phone.sync();
  await phone.restart();
  await phone.worker.syncNow();
  expect(proxy.countRequests(UPLOAD)).toBe(1);
});

test('an entry with a missing file can be sent without it', async ({ phone, asset }) => {
  const photo = await phone.createPhoto();
  const id = await phone.saveEntry(asset.id, {}, [photo]);
  await phone.files.remove(fileNameOf(photo));
  await phone.sync();

  await phone.repo.queue.sendWithoutFile((await phone.getEntry(id)).job!.id);
  await phone.sync();

  expect(await phone.getEntry(id)).toMatchObject({ state: 'synced', attachments: [] });
});

test('a rejected file fails the entry with the server message', async ({ phone, asset }) => {
  const id = await phone.saveEntry(asset.id, {}, [
    await phone.createPhoto('receipt', Buffer.from('not an image')),
  ]);
  await phone.sync();
  expect((await phone.getEntry(id)).job).toMatchObject({
    failure: 'file',
    lastError: expect.stringContaining('Only JPEG'),
  });
});

test('a replaced photo stays on the server while the edit is in conflict', async ({
  phone,
  asset,
  supervisor,
}) => {
  const oldPhoto = await phone.createPhoto();
  const id = await phone.saveEntry(asset.id, {}, [oldPhoto]);
  await phone.sync();
  await supervisor.editEntry((await supervisor.listEntries())[0], { litres: 70 });

  await phone.editEntry(
    id,
    { litres: 90 },
    { added: [await phone.createPhoto()], removedIds: [oldPhoto.id] },
  );
  await phone.sync();

  expect((await supervisor.get(`/attachments/${oldPhoto.id}`)).status).toBe(200);
});

test('a removal reaches the other phones', async ({ phone, supervisorPhone, asset }) => {
  const photo = await phone.createPhoto();
  const id = await phone.saveEntry(asset.id, {}, [photo]);
  await phone.sync();
  await supervisorPhone.sync();

  await supervisorPhone.repo.attachments.remove(photo.id);
  await supervisorPhone.sync();
  await phone.sync();

  expect((await phone.getEntry(id)).attachments).toEqual([]);
});

test('the cache never evicts an unsent photo', async ({ phone, asset }) => {
  const photo = await phone.createPhoto();
  await phone.saveEntry(asset.id, {}, [photo]);
  await openCache(phone, 0).trim();
  expect(await phone.files.list()).toEqual([fileNameOf(photo)]);
});

test('the cache evicts the least recently used download', async ({ phone, supervisor, asset }) => {
  const entry = await supervisor.createEntry(asset.id);
  const { body: firstFile } = await supervisor.uploadFile(entry.id, buildJpegBytes(1000));
  const { body: secondFile } = await supervisor.uploadFile(entry.id, buildJpegBytes(1000));
  await phone.sync();
  const cache = openCache(phone, 1500);

  await cache.load(firstFile, 'full');
  phone.now += 1;
  await cache.load(secondFile, 'full');

  expect(await phone.files.list()).toEqual([fileNameOf(secondFile)]);
});

test('startup cleanup deletes only unreferenced files', async ({ phone, asset }) => {
  const attachedPhoto = await phone.createPhoto();
  await phone.saveEntry(asset.id, {}, [attachedPhoto]);
  await phone.createPhoto();
  await openCache(phone, 0).clearStrays();
  expect(await phone.files.list()).toEqual([fileNameOf(attachedPhoto)]);
});
