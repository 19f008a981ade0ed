import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startMailCatcher } from '../../dev/backend/mailCatcher';
import { connect } from '../../server/db/connect';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { createTestDatabase, type TestDatabase } from './database';
import { createHttpClient } from './http';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server in this process, with its own database, storage directory and mail catcher. */
export async function startTestServer(
  settings: Record<string, string> = {},
  existingDatabase?: TestDatabase,
) {
  const database = existingDatabase ?? (await createTestDatabase());
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'brimlog-test-'));
  const mail = await startMailCatcher();
  const environment = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    STORAGE_DIR: storageDirectory,
    SMTP_URL: mail.url,
    MAIL_FROM: 'codes@brimlog.test',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...settings,
  };
  const app = await startServer(readSettings(environment));
  const db = await connect(database.url);

  return {
    url: app.listeningOrigin,
    anonymous: createHttpClient(app.listeningOrigin),
    app,
    db,
    database,
    mail,
    environment,
    async stop() {
      app.server.closeAllConnections();
      await Promise.all([app.close(), db.$client.end(), mail.close()]);
      await rm(storageDirectory, { recursive: true, force: true });
      await database.drop();
    },
  };
}
