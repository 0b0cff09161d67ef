import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.page.goto('/?sample=small');
});

test('Fair teams makes a lopsided matchup more even', async ({ app, page }) => {
  await app.openTab('Players');
  await app.tapButtons('Skill rating');
  await app.expectButtons(/, Skill rating/);
  const rankedNames = await app
    .getButton(/, Skill rating/)
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel?.split(',')[0] ?? ''));
  await app.openTab('Games');
  await app.tapButtons('New game', ...rankedNames.slice(0, 2), ...rankedNames.slice(-2));

  const getImbalance = async () =>
    Math.abs(50 - parseInt(await page.getByLabel(/^Win chance/).innerText(), 10));
  const initialImbalance = await getImbalance();
  await app.tapButtons('Fair teams');
  await expect.poll(getImbalance).toBeLessThan(initialImbalance);
});

test('Tonight lists only the players of tonight’s games', async ({ app, page }) => {
  await app.expectButtons('All');
  await page.clock.setSystemTime(Date.now() + 48 * 3_600_000);
  await app.startGame({ scoreLimit: 1, winByTwo: false });
  await app.tapButtons('Point', 'Confirm', 'Back');
  await app.openTab('Players');
  await app.tapButtons('Filter', 'Tonight', 'Done');
  await expect(app.getButton(/, Rank score/)).toHaveCount(4);
});

test('a search keeps each player’s seed', async ({ app, page }) => {
  await page.goto('/?sample=usual');
  await app.openTab('Players');
  await app.tapButtons('Name', 'Seed view');
  await app.fillField('Search by name', 'zoe b');
  await expect(app.getButton(/^Seed \d/)).toHaveAccessibleName(/^Seed 40, Zoë Baker,/);
});
