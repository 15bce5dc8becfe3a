import { defineConfig } from 'vitest/config';

// Generous, so that a busy machine fails no test: no test measures time.
const patience = { testTimeout: 60_000, hookTimeout: 60_000 };

// A command that a test starts must not find the developer's own database or bucket.
const env = { DATABASE_URL: '', S3_URL: '', S3_ACCESS_KEY_ID: '', S3_SECRET_ACCESS_KEY: '' };

// A worker loads the code once for all its files. These tests therefore mock no modules.
const loadOnce = { isolate: false, restoreMocks: true, ...patience };

// Under Node the app's sync code takes the browser's twins, which need no native modules.
const resolve = {
  alias: { '#': `${import.meta.dirname}/mobile/src` },
  extensions: ['.web.ts', '.ts', '.js', '.json'],
};

// It mocks a module.
const HISTORIES = 'mobile/test/sync/convergence.test.ts';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], ...loadOnce } },
      { test: { name: 'server', include: ['server/test/**/*.test.ts'], env, ...loadOnce } },
      {
        resolve,
        test: {
          name: 'sync',
          include: ['mobile/test/sync/**/*.test.ts'],
          exclude: [HISTORIES],
          ...loadOnce,
        },
      },
      { resolve, test: { name: 'histories', include: [HISTORIES], ...patience } },
      { test: { name: 'tools', include: ['{scripts,demo,bench}/**/*.test.ts'], ...patience } },
    ],
  },
});
