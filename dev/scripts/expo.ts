import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const API_PORT = process.env.PORT || '4000';

const PROJECT_DIRECTORIES = { phone: ROOT_DIRECTORY, browser: path.join(ROOT_DIRECTORY, 'dev') };

type Project = keyof typeof PROJECT_DIRECTORIES;

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Starts the Expo CLI without its calls to Expo's hosted services. */
export function spawnExpo(project: Project, args: string[], environment: Record<string, string> = {}) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORIES[project],
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
  });
}

export async function runExpo(project: Project, args: string[], environment?: Record<string, string>) {
  const [exitCode] = await once(spawnExpo(project, args, environment), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed: exitCode=${exitCode}`);
}

export function exitWithError(error: Error) {
  console.error(error.message);
  process.exit(1);
}
