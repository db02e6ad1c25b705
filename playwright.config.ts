import { defineConfig } from '@playwright/test';
import which from 'which';

const DEV_SERVER_PORT = 8091;
const baseURL = `http://localhost:${DEV_SERVER_PORT}`;

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!executablePath) throw new Error('Chromium was not found: put "chromium" on PATH or set CHROMIUM_PATH');

export default defineConfig({
  fullyParallel: true,
  // A busy CI machine can delay a touch gesture. The report still marks a retried test as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 300_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: { executablePath },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    // A zone far from Bodrum exposes any use of the device's zone.
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --localhost --port ${DEV_SERVER_PORT}`,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    url: `${baseURL}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
