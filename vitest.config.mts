import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,src}/**/__tests__/*.test.ts', 'test/{server,sync,simulation,upgrade}/*.test.ts'],
    // A zone with a half-hour offset from UTC exposes code that confuses local and UTC days.
    env: { TZ: 'Australia/Darwin' },
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
