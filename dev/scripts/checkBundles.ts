import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { exitWithError, ROOT_DIRECTORY, runExpo } from './expo';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTES = 6_000_000;
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^\/(dev|test|bench|server)\/|^\/(src|domain)\/.*__tests__/;

async function checkBundle(platform: string) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`No Hermes bundle in directory=${bundleDirectory}`);
  const bundlePath = path.join(bundleDirectory, bundleName);

  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  // Guards against a change of the source map's path format, which would make the next check vacuous.
  if (!sources.includes('/src/services/sync/worker.ts'))
    throw new Error(`Source map lacks the sync worker: platform=${platform}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(
      `Bundle contains forbidden modules: platform=${platform} sources=${forbiddenSources.join(',')}`,
    );

  const { size } = await stat(bundlePath);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`Bundle too large: platform=${platform} bytes=${size} limit=${MAX_BUNDLE_BYTES}`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/ or test/`,
  );
}

async function main() {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo('phone', ['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    BRIMLOG_SERVER_URL: 'https://brimlog.example',
  });
  for (const platform of PLATFORMS) await checkBundle(platform);
}

main().catch(exitWithError);
