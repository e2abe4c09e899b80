import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/chromium';

export default defineConfig({
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots', testMatch: 'capture*.ts' },
    {
      name: 'benchmark',
      testDir: 'scripts/benchmark',
      testMatch: 'runBenchmark.ts',
      timeout: 0,
      use: { timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone },
    },
  ],
  globalSetup: './e2e/servePreview.ts',
});
