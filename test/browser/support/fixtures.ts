import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { Touchscreen } from './Touchscreen';

function isExternalUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return !['data:', 'blob:'].includes(protocol) && hostname !== 'localhost';
}

/** Opens a fresh install. Any console error or request that leaves localhost fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context }, runTest) => {
    const problems: string[] = [];
    const checkUrl = (connection: { url: () => string }) => {
      if (isExternalUrl(connection.url())) problems.push(`External request: ${connection.url()}`);
    };
    page.on('request', checkUrl);
    page.on('websocket', checkUrl);
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });

    await page.goto('/');
    await runTest(new AppDriver(page, new Touchscreen(page, await context.newCDPSession(page))));
    expect(problems).toEqual([]);
  },
});
