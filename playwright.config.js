// Browser tests: the dev entry's web build in Chromium at phone size, against the real server.
import { defineConfig } from '@playwright/test';

import { CHROMIUM, PHONE } from './test/support/browser.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/buildWebApp.js',
  fullyParallel: true,
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: CHROMIUM, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
