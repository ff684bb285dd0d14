import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.build/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    // Each test would otherwise copy the whole site into its cache. offline.spec.ts allows them.
    serviceWorkers: 'block',
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
  },
});
