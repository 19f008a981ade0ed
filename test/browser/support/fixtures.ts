import { test as baseTest } from '@playwright/test';

import type { Session } from '../../../domain/account';
import { createFleet, type Fleet } from '../../support/fleet';
import { startTestServer, type TestServer } from '../../support/server';
import { AppDriver, expect, type LaunchOptions } from './AppDriver';

type LaunchApp = (user?: { session: Session }, options?: LaunchOptions) => Promise<AppDriver>;

interface Fixtures {
  fleet: Fleet;
  /** Creates a phone without starting the app, so that a test can add faults first. */
  installApp: LaunchApp;
  /** Starts the app and, for a signed-in user, waits for the first sync. */
  openApp: LaunchApp;
}

export const test = baseTest.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  fleet: async ({ server }, provide) => provide(await createFleet(server)),

  installApp: async ({ browser, server }, provide) => {
    const apps: AppDriver[] = [];
    await provide(async (user, options) => {
      const app = await AppDriver.launch(browser, server.url, user?.session, options);
      apps.push(app);
      return app;
    });
    const uncaughtErrors = apps.flatMap((app) => app.uncaughtErrors);
    for (const app of apps) await app.close();
    expect(uncaughtErrors).toEqual([]);
  },

  openApp: ({ installApp }, provide) =>
    provide(async (user, options) => {
      const app = await installApp(user, options);
      await app.start();
      if (user) await app.expectText(/^Last synced/);
      return app;
    }),
});

export { expect };
