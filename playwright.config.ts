import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/checks/chromium';
import { APP_URL } from './e2e/support/addresses';

// A zone where it is late morning, so that no test meets midnight by chance. Its sign counts westward.
const hoursWest = new Date().getUTCHours() - 11;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: process.env.E2E_DEV_PORT ? undefined : './e2e/support/serve.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    timezoneId: `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
});
