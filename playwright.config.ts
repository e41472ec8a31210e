import './test/support/browser/worker-environment';

import { defineConfig } from '@playwright/test';

import { WEB_URL } from './dev/stack/environment';
import { CHROMIUM_ARGUMENTS, findChromium } from './test/support/browser/chromium';

export default defineConfig({
  tsconfig: './tsconfig.json',
  globalSetup: './test/support/browser/global-setup.ts',
  build: { external: ['**/functions/lib/*.js'] },
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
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
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 360_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
