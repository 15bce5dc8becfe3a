import { defineConfig } from 'vitest/config';

// Each install compiles SQLite where no prebuilt binary can be fetched, which takes minutes.
export default defineConfig({
  test: { include: ['scripts/package/*.slow.ts'], testTimeout: 30 * 60_000 },
});
