import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from '../../dev/scripts/expo';

/** Runs the production entry point in a child process. */
export function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment, TZ: 'UTC', LOG_LEVEL: 'info' },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  process.once('exit', () => child.kill());
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function waitForUrl() {
    for (;;) {
      const url = /listening at (http:[^"]+)/.exec(output)?.[1];
      if (url) return url;
      if (child.exitCode !== null)
        throw new Error(`Server exited: exitCode=${child.exitCode} output=${output}`);
      await Promise.race([once(child.stdout, 'data'), exitCode]);
    }
  }

  return {
    pid: child.pid!,
    exitCode,
    waitForUrl,
    getOutput: () => output,
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}
