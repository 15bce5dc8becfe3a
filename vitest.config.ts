import { defineConfig } from 'vitest/config';

// Generous, so that a busy machine fails no test: no test measures time.
const patience = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], ...patience } },
      { test: { name: 'server', include: ['server/test/**/*.test.ts'], ...patience } },
      { test: { name: 'sync', include: ['mobile/test/sync/**/*.test.ts'], ...patience } },
      { test: { name: 'tools', include: ['{scripts,demo,bench}/**/*.test.ts'], ...patience } },
    ],
  },
});
