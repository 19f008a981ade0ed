import { test as baseTest } from 'vitest';

import { startFaultProxy, type FaultProxy } from './faultProxy';
import { createFleet, type Fleet } from './fleet';
import { startTestServer, type TestServer } from './server';
import { TestPhone } from './TestPhone';

interface Fixtures extends Pick<Fleet, 'supervisor' | 'operator' | 'asset'> {
  server: TestServer;
  fleet: Fleet;
  proxy: FaultProxy;
  /** The operator's phone after its first sync. It connects through `proxy`. */
  phone: TestPhone;
  /** The same for the supervisor. */
  supervisorPhone: TestPhone;
}

export async function startSyncedPhone(proxy: FaultProxy, { session }: Fleet['operator']) {
  const phone = await TestPhone.start(proxy.apiUrl, session);
  await phone.sync();
  proxy.requestLog.length = 0;
  return phone;
}

/** Provides one server per test file and a fresh organisation per test. */
export const test = baseTest.extend<Fixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  fleet: async ({ server }, provide) => provide(await createFleet(server)),
  supervisor: ({ fleet }, provide) => provide(fleet.supervisor),
  operator: ({ fleet }, provide) => provide(fleet.operator),
  asset: ({ fleet }, provide) => provide(fleet.asset),
  proxy: async ({ server }, provide) => {
    const proxy = await startFaultProxy(server.url);
    await provide(proxy);
    proxy.close();
  },
  phone: async ({ proxy, operator }, provide) => provide(await startSyncedPhone(proxy, operator)),
  supervisorPhone: async ({ proxy, supervisor }, provide) =>
    provide(await startSyncedPhone(proxy, supervisor)),
});
