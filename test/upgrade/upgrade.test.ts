import { sortBy } from 'es-toolkit';
import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../support/database';
import { connectMember } from '../support/fleet';
import { buildPdf } from '../support/sampleFiles';
import { startTestServer } from '../support/server';
import { openSqlite } from '../support/sqlite';
import { TestPhone } from '../support/TestPhone';

/** Starts today's server and phone code on the data that `release` stored. */
async function openReleaseData(release: string) {
  const getPath = (...segments: string[]) => path.join(__dirname, release, ...segments);
  const database = await createTestDatabase();
  await database.queryRows(await readFile(getPath('server.sql'), 'utf8'));
  const server = await startTestServer({}, database);
  onTestFinished(() => server.stop());
  await cp(getPath('storage'), server.environment.STORAGE_DIR, { recursive: true });

  const session = JSON.parse(await readFile(getPath('session.json'), 'utf8'));
  const phone = await TestPhone.start(
    server.url,
    session,
    await openSqlite(await readFile(getPath('phone.db'))),
  );
  for (const name of await readdir(getPath('phone-files')))
    await phone.files.write(name, await readFile(getPath('phone-files', name)));
  return { phone, supervisor: connectMember(server.url, session) };
}

describe.each(['1.0.0'])('data stored by %s', (release) => {
  test('the queued entries, photo and alert action are sent once', async () => {
    const { phone, supervisor } = await openReleaseData(release);
    await phone.worker.syncNow();
    expect(sortBy(await supervisor.listEntries(), ['litres'])).toMatchObject([
      { litres: 10, notes: '⛽ "synced"', version: 1 },
      { litres: 22, notes: 'conflict', version: 2 },
      { litres: 30, notes: 'response lost', version: 1 },
      { litres: 40, notes: 'unsent', version: 1 },
    ]);
    expect(await supervisor.listAttachments()).toHaveLength(2);
    expect(await supervisor.listAlerts()).toMatchObject([{ assignNote: 'Check gauge' }]);
  });

  test('both copies of an open conflict are kept', async () => {
    const { phone } = await openReleaseData(release);
    const [{ entry }] = await phone.repo.entries.list({ state: 'failed' });
    expect(await phone.getEntry(entry.id)).toMatchObject({
      entry: { litres: 22 },
      job: { work: { body: { litres: 21 } } },
    });
  });

  test('the draft is kept', async () => {
    const { phone } = await openReleaseData(release);
    expect(await phone.repo.draft.read()).toMatchObject({ litres: '50,5' });
  });

  test('a stored attachment is served', async () => {
    const { supervisor } = await openReleaseData(release);
    const [attachment] = await supervisor.listAttachments();
    expect((await supervisor.get(`/attachments/${attachment.id}`)).body).toEqual(buildPdf());
  });

  test('telemetry is kept', async () => {
    const { supervisor } = await openReleaseData(release);
    expect((await supervisor.get('/telemetry/latest')).body).toMatchObject([{ fuelLevelPct: 64.5 }]);
  });
});
