import { connect } from './db/connect';
import { renewEpoch } from './changes/epoch';
import { blame, readSettings } from './settings';

async function main() {
  const db = await connect(readSettings(process.env).DATABASE_URL).catch(blame('DATABASE_URL'));
  await renewEpoch(db);
  await db.$client.end();
  console.log('Marked as restored. Phones will pull afresh and send again what this database lacks.');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
