import { defineConfig } from '@playwright/test';

import { findChromium, PHONE_OPTIONS } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
