import { defineConfig } from '@playwright/test';

import { CHROMIUM, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 15_000, launchOptions: CHROMIUM },
});
