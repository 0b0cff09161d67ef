import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/chromium';

const PORT = 8137;

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  globalSetup: './browser/support/warmBundler.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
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
