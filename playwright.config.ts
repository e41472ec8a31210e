import { defineConfig } from '@playwright/test';

import { WEB_URL } from './dev/stack/environment';
import { CHROMIUM_ARGUMENTS, findChromium } from './test/support/browser/chromium';

export default defineConfig({
  tsconfig: './tsconfig.json',
  globalSetup: './test/support/browser/global-setup.ts',
  // The Functions emulator starts another process for each concurrent call.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', grepInvert: /@flights/ },
    // Runs last, because the Firestore emulator stays slow once it has held many row documents.
    { name: 'large-data', testDir: 'test/e2e', grep: /@flights/ },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 360_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
