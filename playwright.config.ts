import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST, PREVIEW_PORT } from './dev/emulatorSettings';
import { getChromiumLaunchOptions } from './scripts/chromium';

const baseURL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'tests/acceptance' },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.browser.bench.ts',
      workers: 1,
      // The emulator answers the first load of a 30-year log slowly.
      expect: { timeout: 300_000 },
    },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: { command: 'tsx dev/server/servePreview.ts', url: baseURL, timeout: 900_000 },
});
