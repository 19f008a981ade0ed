import { range } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';

import { test } from '../support/fixtures';
import { connectMember, type Member } from '../support/fleet';
import { createHttpClient, requireSuccess } from '../support/http';
import { buildJpegBytes } from '../support/sampleFiles';
import type { TestServer } from '../support/server';
import { spawnServer } from '../support/serverProcess';

const WRITERS_PER_INSTANCE = 6;

async function startInstance(server: TestServer) {
  const instance = spawnServer(server.environment);
  onTestFinished(() => instance.kill());
  return { ...instance, url: await instance.waitForUrl() };
}

async function startTwoInstances(server: TestServer, { session }: Member) {
  const instances = await Promise.all([startInstance(server), startInstance(server)]);
  const writers = instances.flatMap(({ url }) =>
    range(WRITERS_PER_INSTANCE).map(() => connectMember(url, session)),
  );
  return { instances, writers };
}

test('every acknowledged entry and photo survives SIGKILL of two instances under load', async ({
  server,
  operator,
  asset,
}) => {
  const { instances, writers } = await startTwoInstances(server, operator);
  const entryIds: string[] = [];
  const photosById = new Map<string, Buffer>();

  async function writeUntilFailure(writer: Member) {
    for (;;) {
      const { id } = await writer.createEntry(asset.id);
      entryIds.push(id);
      if (entryIds.length === 60) void instances[0].kill();
      if (entryIds.length === 120) void instances[1].kill();
      const bytes = buildJpegBytes(100_000);
      photosById.set(requireSuccess(await writer.uploadFile(id, bytes)).id, bytes);
    }
  }
  await Promise.allSettled(writers.map(writeUntilFailure));

  expect(entryIds.length).toBeGreaterThanOrEqual(120);
  expect((await operator.listEntries()).map(({ id }) => id)).toEqual(expect.arrayContaining(entryIds));
  for (const [id, bytes] of photosById)
    expect(bytes.equals((await operator.get(`/attachments/${id}`)).body)).toBe(true);
});

test('the change feed skips no entry while two instances write concurrently', async ({
  server,
  operator,
  asset,
}) => {
  const { writers } = await startTwoInstances(server, operator);
  const writtenIds = new Set<string>();
  const receivedIds = new Set<string>();
  let activeWriterCount = writers.length;
  let cursor = '';

  async function writeEntries(writer: Member) {
    for (let index = 0; index < 15; index++) writtenIds.add((await writer.createEntry(asset.id)).id);
    activeWriterCount -= 1;
  }
  async function pullPage() {
    const page = requireSuccess(await operator.get(`/changes?cursor=${cursor}`));
    for (const { id } of page.entries) receivedIds.add(id);
    cursor = page.cursor;
  }
  async function pullUntilWritersFinish() {
    while (activeWriterCount > 0) await pullPage();
    await pullPage();
  }
  await Promise.all([pullUntilWritersFinish(), ...writers.map(writeEntries)]);

  expect(receivedIds).toEqual(writtenIds);
});

test.for([{ DATABASE_URL: '' }, { SMTP_URL: 'mail.example' }, { STORAGE_DIR: '/dev/null/files' }])(
  'startup with %j fails and names the setting',
  async (setting, { server }) => {
    const instance = spawnServer({ ...server.environment, ...setting });
    expect(await instance.exitCode).toBe(1);
    expect(instance.getOutput()).toContain(Object.keys(setting)[0]);
  },
);

test('SIGTERM shuts down with exit code 0', async ({ server }) => {
  const instance = await startInstance(server);
  await createHttpClient(instance.url).get('/health');
  expect(await instance.kill('SIGTERM')).toBe(0);
});

test('the log contains no contact, code or token', async ({ server, operator }) => {
  const instance = await startInstance(server);
  const { contact, token } = operator.session;
  const client = createHttpClient(instance.url, token);
  await client.post('/auth/codes', { contact });
  const code = server.mail.getCode(contact);
  await client.post('/auth/session', { contact, code });
  await client.get(`/assets?token=${token}`);
  await client.get(`/unknown/${token}`);
  await instance.kill('SIGTERM');

  expect(instance.getOutput()).toContain('/auth/session');
  for (const secret of [contact, code, token]) expect(instance.getOutput()).not.toContain(secret);
});
