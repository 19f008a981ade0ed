import closeWithGrace from 'close-with-grace';

import { SECOND } from '../domain/limits';
import { readSettings } from './settings';
import { startServer } from './start';

async function main() {
  const app = await startServer(readSettings(process.env));
  closeWithGrace({ delay: 20 * SECOND, logger: app.log }, async ({ err }) => {
    if (err) app.log.error(err);
    await app.close();
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
