import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect } from 'vitest';

import { MAX_FILE_BYTES } from '../../domain/attachment';
import { test } from '../support/fixtures';
import type { Member } from '../support/fleet';
import { buildEntry } from '../support/records';
import { buildJpegBytes, buildPdf, drawReceipt } from '../support/sampleFiles';
import type { TestServer } from '../support/server';

const listStoredFiles = (server: TestServer, member: Member) =>
  readdir(path.join(server.environment.STORAGE_DIR, member.session.user.orgId));

test('the type is detected from the content, not the file name', async ({ operator }) => {
  const files = [await drawReceipt().jpeg().toBuffer(), await drawReceipt().png().toBuffer(), buildPdf()];
  const responses = await Promise.all(files.map((bytes) => operator.uploadFile(randomUUID(), bytes)));
  expect(responses.map(({ body }) => body.mime)).toEqual(['image/jpeg', 'image/png', 'application/pdf']);
});

test.for(['', '<svg onload="alert(1)"/>', 'GIF89a'])(
  'the content %j is rejected and not stored',
  async (content, { server, operator }) => {
    expect((await operator.uploadFile(randomUUID(), Buffer.from(content))).status).toBe(422);
    expect(await listStoredFiles(server, operator)).toEqual([]);
  },
);

test.for(['\ufeff', '\r\n  '])('a PDF that starts with %j is accepted', async (prefix, { operator }) => {
  const { body } = await operator.uploadFile(randomUUID(), Buffer.concat([Buffer.from(prefix), buildPdf()]));
  expect(body.mime).toBe('application/pdf');
});

test('an oversized file is rejected and not stored', async ({ server, operator }) => {
  const response = await operator.uploadFile(randomUUID(), buildJpegBytes(MAX_FILE_BYTES + 1));
  expect(response).toMatchObject({ status: 413, body: { message: 'A file can be at most 20 MB.' } });
  expect(await listStoredFiles(server, operator)).toEqual([]);
});

test('the server generates the storage path', async ({ operator }) => {
  const { body } = await operator.uploadFile(randomUUID(), buildJpegBytes(), { name: '../../escape.jpg' });
  expect(body.storagePath).toMatch(/^[\da-f-]{36}\/[\da-f-]{36}$/);
});

test('an upload is private until its entry arrives', async ({ operator, supervisor, asset }) => {
  const entryId = randomUUID();
  const bytes = buildJpegBytes();
  const { body: attachment } = await operator.uploadFile(entryId, bytes);
  expect((await supervisor.get(`/attachments/${attachment.id}`)).status).toBe(404);

  await operator.put(`/entries/${entryId}`, { ...buildEntry(asset.id), version: 0 });

  expect((await supervisor.get(`/attachments/${attachment.id}`)).body).toEqual(bytes);
});

test.for([true, false])(
  'a repeated upload (hasId: %s) does not revive a removed attachment',
  async (hasId, { operator, asset }) => {
    const entry = await operator.createEntry(asset.id);
    const bytes = buildJpegBytes();
    const fields = { id: hasId ? randomUUID() : '' };
    const { body: attachment } = await operator.uploadFile(entry.id, bytes, fields);
    await operator.delete(`/attachments/${attachment.id}`);

    await operator.uploadFile(entry.id, bytes, fields);

    expect(await operator.listAttachments()).toMatchObject([{ id: attachment.id, removed: true }]);
  },
);

test("an operator's early upload is not attached to a colleague's entry", async ({
  operator,
  supervisor,
  asset,
}) => {
  const entryId = randomUUID();
  await operator.uploadFile(entryId, buildJpegBytes());
  await supervisor.put(`/entries/${entryId}`, { ...buildEntry(asset.id), version: 0 });
  expect(await supervisor.listAttachments()).toEqual([]);
});

test('the same picture is kept as both receipt and meter photo', async ({ operator, asset }) => {
  const entry = await operator.createEntry(asset.id);
  const bytes = buildJpegBytes();
  for (const kind of ['receipt', 'meter']) await operator.uploadFile(entry.id, bytes, { kind });
  expect(await operator.listAttachments()).toHaveLength(2);
});

test("an operator cannot change the attachments of a colleague's entry", async ({
  operator,
  supervisor,
  asset,
}) => {
  const entry = await supervisor.createEntry(asset.id);
  const { body: attachment } = await supervisor.uploadFile(entry.id, buildJpegBytes());
  expect((await operator.uploadFile(entry.id, buildJpegBytes())).status).toBe(403);
  expect((await operator.delete(`/attachments/${attachment.id}`)).status).toBe(403);
});

test("an alert's file is served only to users who can see the alert", async ({ operator, supervisor }) => {
  const alert = await supervisor.raiseAlert();
  const { body: attachment } = await supervisor.uploadFile(alert.id, buildPdf(), { parentType: 'alert' });
  expect((await operator.get(`/attachments/${attachment.id}`)).status).toBe(404);
  await supervisor.assignAlert(alert.id, operator.id);
  expect((await operator.get(`/attachments/${attachment.id}`)).status).toBe(200);
});

test('a preview is a 320 px JPEG', async ({ operator }) => {
  const { body: attachment } = await operator.uploadFile(randomUUID(), await drawReceipt().png().toBuffer());
  const { body: preview } = await operator.get(`/attachments/${attachment.id}?size=preview`);
  expect(await sharp(preview).metadata()).toMatchObject({ format: 'jpeg', width: 320 });
});
