import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions, PHONE_CONTEXT } from '../dev/chromium';

const PORT = 8137;

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'browser' },
    { name: 'faults', testDir: 'faults', timeout: 3_600_000 },
  ],
  outputDir: '../test-results',
  globalSetup: './browser/support/warmBundler.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    ...PHONE_CONTEXT,
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  // The development build, because only it reports React's warnings as console errors.
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    port: PORT,
    // Turns off file watching, so that no reload interrupts a test.
    env: { CI: '1' },
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
  },
});
