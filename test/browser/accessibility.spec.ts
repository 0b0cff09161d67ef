import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { runTour, SCREEN_TOURS } from './support/screenTours';

const DISPLAYS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
] as const;

for (const display of DISPLAYS) {
  test.describe(`${display.colorScheme} at width ${display.viewport.width}`, () => {
    test.use(display);

    for (const [name, steps] of Object.entries(SCREEN_TOURS)) {
      test(`axe finds no violation in ${name}`, async ({ app, page }) => {
        await runTour(app, steps, async (stepIndex) => {
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const findings = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html ?? ''}`);
          expect.soft(findings, `after step ${stepIndex}`).toEqual([]);
        });
      });
    }
  });
}
