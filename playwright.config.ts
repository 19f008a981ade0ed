import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { getLaunchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: Math.min(availableParallelism(), 3),
  timeout: 90_000,

  reporter: 'list',
  use: { launchOptions: getLaunchOptions() },
});
