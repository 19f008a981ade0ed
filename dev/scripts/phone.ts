import { networkInterfaces } from 'node:os';

import { API_PORT, exitWithError, runExpo } from './expo';

function getLanServerUrl() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress)
    throw new Error('No IPv4 LAN address found: set BRIMLOG_SERVER_URL to a URL that the phone can reach');
  return `http://${lanAddress.address}:${API_PORT}`;
}

async function main() {
  const serverUrl = process.env.BRIMLOG_SERVER_URL || getLanServerUrl();
  console.log(`The phone connects to ${serverUrl}, which "npm run dev" serves.`);
  await runExpo('phone', ['start', '--port', '8082', ...process.argv.slice(2)], {
    BRIMLOG_SERVER_URL: serverUrl,
  });
}

main().catch(exitWithError);
