import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '../../domain/limits';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { DATABASE_URL, ensureDatabase } from '../backend/database';
import { startMailCatcher, type MailCatcher } from '../backend/mailCatcher';
import { seedSampleFleet } from '../backend/sampleFleet';
import { postTrackerReports } from '../backend/simulatedTrackers';
import { signInSupervisor, TEST_LOGINS } from '../backend/testLogins';
import { API_PORT, exitWithError, ROOT_DIRECTORY, spawnExpo } from './expo';

const APP_PORT = process.env.APP_PORT || '8081';
const SERVER_URL = `http://127.0.0.1:${API_PORT}`;
const TRACKER_INTERVAL = 20 * SECOND;

const logTrackerError = (error: Error) =>
  console.warn(`Simulated trackers stopped until the next start: ${error.message}`);

async function runTrackers(trackerKey: string) {
  for (;;) {
    await postTrackerReports(SERVER_URL, trackerKey);
    await sleep(TRACKER_INTERVAL);
  }
}

async function startSampleFleet(mail: MailCatcher) {
  const supervisor = await signInSupervisor(SERVER_URL, mail, seedSampleFleet);
  const { key } = await supervisor.api.telemetry.replaceKey();
  runTrackers(key).catch(logTrackerError);
}

function printInstructions() {
  const logins = Object.values(TEST_LOGINS).map(({ contact }) => contact);
  console.log(`
  App          http://localhost:${APP_PORT}
  API          ${SERVER_URL}
  Test logins  ${logins.join(', ')}

  Any other address can create an empty organisation. Sign-in codes are printed here. Ctrl-C stops everything.
`);
}

async function main() {
  await ensureDatabase(DATABASE_URL);
  const mail = await startMailCatcher();
  const server = await startServer(
    readSettings({
      DATABASE_URL,
      PORT: API_PORT,
      STORAGE_DIR: path.join(ROOT_DIRECTORY, '.data', 'attachments'),
      SMTP_URL: mail.url,
      MAIL_FROM: 'Brimlog <codes@brimlog.test>',
      LOG_LEVEL: 'warn',
    }),
  );
  // The app remains usable if this fails, for example after the test supervisor was demoted.
  await startSampleFleet(mail).catch(logTrackerError);
  mail.addListener((address, code) => console.log(`  Sign-in code for ${address}: ${code}`));
  printInstructions();

  const expo = spawnExpo('browser', ['start', '--web', '--port', APP_PORT], {
    EXPO_PUBLIC_SERVER_URL: SERVER_URL,
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  await server.close();
  process.exit(exitCode ?? 0);
}

main().catch(exitWithError);
