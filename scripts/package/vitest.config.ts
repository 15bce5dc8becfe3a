import { defineConfig } from 'vitest/config';

// An install from git fetches every package and builds the app.
const PATIENCE_MS = 30 * 60_000;

export default defineConfig({
  test: {
    include: ['scripts/package/*.slow.ts'],
    testTimeout: PATIENCE_MS,
    hookTimeout: PATIENCE_MS,
  },
});
