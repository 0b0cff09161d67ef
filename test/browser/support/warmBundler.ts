import { chromium, type FullConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../../dev/chromium';

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

/** Metro bundles on the first request, which would otherwise count against a test's timeout. */
export default async function warmBundler(config: FullConfig): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ baseURL: config.projects[0]?.use.baseURL });
  await page.goto('/', { timeout: COLD_BUNDLE_TIMEOUT_MS });
  await browser.close();
}
