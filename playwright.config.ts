import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/chromium';

const PREVIEW_PORT = 4173;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots', testMatch: 'capture*.ts' },
  ],
  webServer: {
    command: `serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
