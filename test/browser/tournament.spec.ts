import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

const NAMES = ['Ava', 'Ben', 'Cy', 'Di', 'Eli', 'Flo', 'Gus', 'Hal', 'Ivy', 'Jo'];

async function enterResult(app: AppDriver, winner: string, loser: string) {
  await app.tapButtons(
    new RegExp(`^Options for (${winner} vs ${loser}|${loser} vs ${winner})`),
    'Enter result',
  );
  await app.fillField(`${winner} score`, '1');
  await app.fillField(`${loser} score`, '0');
  await app.tapButtons('Save');
}

test('five teams play to a champion, with a restart and a correction on the way', async ({
  app,
  page,
}) => {
  await app.tapButtons('Tournaments', 'New tournament', 'Doubles');
  await app.enterNames(NAMES);
  await app.tapButtons('By hand', ...range(6).map(() => 'Decrease score limit'));
  await app.toggleSwitch('Win by two');
  await app.tapButtons(
    'Create',
    'Play Gus & Hal vs Ivy & Jo',
    'Point',
    'Confirm',
    'Back to tournament',
  );
  await app.tapButtons('Play Ava & Ben vs Gus & Hal', 'Point', 'Confirm', 'Back to tournament');

  await page.reload();
  await app.tapButtons(/^Gus & Hal vs Ivy & Jo/, 'Throw 1: Gus – Point', 'Ivy');
  await app.expectText(/will be unlinked: Ava & Ben vs Gus & Hal/);
  await app.tapButtons('Make the change', 'Back to tournament');

  await enterResult(app, 'Ivy & Jo', 'Ava & Ben');
  await app.tapButtons('Options for Cy & Di vs Eli & Flo', 'Forfeit by Cy & Di');
  await app.tapButtons('Play Ivy & Jo vs Eli & Flo', 'Point', 'Confirm', 'Back to tournament');
  await expect(page.getByRole('heading', { name: 'Champion: Ivy & Jo' })).toBeVisible();

  await app.tapButtons('Back');
  await app.openTab('Players');
  await app.tapButtons(/^Ivy, .*3 games · 3–0/);
  await app.expectText('Titles');
});

test('twenty known players reach the first throw of a ten-team knockout in 25 touches', async ({
  app,
  page,
}) => {
  const names = range(20).map((index) => `Player ${index + 1}`);
  await app.tapButtons('Tournaments', 'New tournament');
  await app.enterNames(names);
  await page.reload();

  const touchCount = await app.countTouches(() =>
    app.tapButtons('Tournaments', 'New tournament', ...names, 'Create', /^Play /, 'Point'),
  );
  await app.expectScore(1, 0);
  expect(touchCount).toBe(25);
});

test('an odd player out is named before the tournament is created', async ({ app }) => {
  await app.tapButtons('Tournaments', 'New tournament');
  await app.enterNames(NAMES.slice(0, 5));
  await app.tapButtons('Create');
  await app.expectText('Eli has no partner and sits this one out.');
});

test('the Seed view opens a tournament seeded by its sort', async ({ app, page }) => {
  await page.goto('/?sample=small');
  await app.openTab('Players');
  await app.tapButtons('Win %', 'Seed view');
  await app.expectButtons(/^Seed 1, /, /^Seed 8, /);
  await app.tapButtons('New tournament');
  await app.expectText('Seed by');
  await expect(app.getButton('Win %')).toHaveAttribute('aria-pressed', 'true');
});
