import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/phone';
import { chromiumOptions } from './scripts/chromium';

const chromium = chromiumOptions();
// A page lives for seconds: too briefly to repay optimising its code, or compiling what never runs.
chromium.args.push('--js-flags=--max-lazy --no-maglev --no-turbofan --no-flush-bytecode');

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build-app.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, so that a busy machine fails no test: no test measures time.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    // Layout is the same at any density, and Chromium paints in software here.
    deviceScaleFactor: 1,
    launchOptions: chromium,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
