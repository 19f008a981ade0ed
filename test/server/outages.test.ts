import { noop } from 'es-toolkit';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, onTestFinished } from 'vitest';

import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { test } from '../support/fixtures';
import { connectMember, type Member } from '../support/fleet';
import { listenOnLoopback } from '../support/http';
import type { TestServer } from '../support/server';

const POSTGRES_PORT = 5432;

/** Starts a second server that reaches the service named by `setting` through a TCP relay, which the test can disable. */
async function startServerBehindRelay(
  { environment }: TestServer,
  { session }: Member,
  setting: 'DATABASE_URL' | 'SMTP_URL',
) {
  const url = new URL(environment[setting]);
  const target = { host: url.hostname, port: Number(url.port) || POSTGRES_PORT };
  const sockets: Socket[] = [];
  let isAvailable = true;
  const relay = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(target), socket, noop);
  });
  url.host = `127.0.0.1:${await listenOnLoopback(relay)}`;
  const app = await startServer(readSettings({ ...environment, [setting]: url.href }));
  onTestFinished(async () => {
    await app.close();
    relay.close();
  });

  return {
    client: connectMember(app.listeningOrigin, session),
    setAvailable(value: boolean) {
      isAvailable = value;
      for (const socket of sockets.splice(0)) socket.destroy();
    },
  };
}

test('the server reports a PostgreSQL outage and recovers without a restart', async ({
  server,
  operator,
  asset,
}) => {
  const { client, setAvailable } = await startServerBehindRelay(server, operator, 'DATABASE_URL');
  await client.createEntry(asset.id);

  setAvailable(false);
  expect((await client.get('/health')).status).toBe(503);
  await expect(client.createEntry(asset.id)).rejects.toThrow('cannot reach its database');

  setAvailable(true);
  expect((await client.createEntry(asset.id)).version).toBe(1);
});

test('the server reports an SMTP outage and recovers without a restart', async ({ server, operator }) => {
  const { client, setAvailable } = await startServerBehindRelay(server, operator, 'SMTP_URL');
  const { contact } = operator.session;

  setAvailable(false);
  expect(await client.post('/auth/codes', { contact })).toMatchObject({
    status: 503,
    body: { code: 'not_delivered' },
  });

  setAvailable(true);
  expect((await client.post('/auth/codes', { contact })).status).toBe(202);
});
