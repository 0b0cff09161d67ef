import { expect } from '@playwright/test';
import { findCenter } from '../../dev/chromium';
import { test } from './support/fixtures';

test('a game scored by gestures across a reload gives each player the right numbers', async ({
  app,
  page,
}) => {
  await app.addPhotographedTable('Garage');
  await app.openTab('Games');
  await app.startGame({ table: 'Garage' });
  await app.swipePoints('Ava', 6);
  await app.swipeTable('down');
  await app.tapButtons('Di', 'Di');
  await app.swipeTable('right');
  await app.tapButtons('Ben');
  await app.swipePoints('Cy', 6);
  await app.expectScore(6, 6);
  await page.reload();
  await app.tapButtons(/6–6, In progress/);
  await app.swipePoints('Ben', 2);
  await app.tapButtons('Confirm');
  for (const row of [
    'Ava: Throws 8, Valid 7, Valid % 88%, Points 6, Catches 0',
    'Ben: Throws 2, Valid 2, Valid % 100%, Points 2, Catches 1',
    'Cy: Throws 6, Valid 6, Valid % 100%, Points 6, Catches 0',
    'Di: Throws 2, Valid 2, Valid % 100%, Points 0, Catches 1',
  ]) {
    await expect(page.getByRole('row', { name: row })).toBeVisible();
  }
  await app.tapButtons('Back');
  await app.openTab('Players');
  await app.expectButtons(
    /^Ava, Rank score 127.5,/,
    /^Ben, Rank score 92.9,/,
    /^Cy, Rank score 80.0,/,
    /^Di, Rank score 22.2,/,
  );
});

for (const target of ['Cy', 'Point', 'Throw 1: Ava – Point']) {
  test(`a long press on "${target}" is one undo and no tap`, async ({ app }) => {
    await app.startGame();
    await app.swipePoints('Ava', 2);
    await app.tapButtons('Log');
    await app.touchscreen.longPressPoint(await findCenter(app.getButton(target)));
    await app.tapButtons('Miss');
    await app.expectLog(['Ava – Point', 'Ava – Miss']);
  });
}

test('a swipe that starts on an opponent’s chip is no catch', async ({ app }) => {
  await app.startGame();
  await app.tapButtons('Ava');
  await app.touchscreen.swipeFromPoint(await findCenter(app.getButton('Cy')), 0, 50);
  await app.tapButtons('Log');
  await app.expectLog(['Ava – Miss']);
});

test('a diagonal swipe shows a hint', async ({ app, page }) => {
  await app.startGame();
  await app.tapButtons('Ava');
  await app.touchscreen.swipeFromPoint(await findCenter(page.getByLabel('Swipe area')), 70, -70);
  await app.expectText('Swipe straight, and a little further');
});

test('a mouse drag from a chip is a swipe and no click', async ({ app, page }) => {
  await app.startGame();
  await app.getButton('Ava').click();
  await app.getButton('Cy').hover();
  await page.mouse.down();
  await page.mouse.move(70, 300, { steps: 5 });
  await page.mouse.up();
  await app.getButton('Log').click();
  await app.expectLog(['Ava – Miss']);
});

test.describe('double taps', () => {
  // Before the first tap, so that no timer from the real clock fires while this one is paused.
  test.beforeEach(({ page }) => page.clock.install());

  test('a double tap on Start creates one game and no throw', async ({ app }) => {
    await app.tapButtons('New game');
    await app.enterNames(['Ava', 'Ben', 'Cy']);
    await app.doubleTapButton('Start', 'Undo');
    await app.tapButtons('Log');
    await app.expectText('No throws yet');
    await app.tapButtons('Menu', 'Exit');
    await expect(app.getButton(/, In progress,/)).toHaveCount(1);
  });

  test('a double tap on More records no team point', async ({ app }) => {
    await app.startGame();
    await app.doubleTapButton('More', 'Close');
    await app.tapButtons('Close');
    await app.expectScore(0, 0);
  });

  test('a double tap on the winning point does not confirm the win', async ({ app }) => {
    await app.startGame({ scoreLimit: 1, winByTwo: false });
    await app.doubleTapButton('Point', 'Confirm');
    await app.tapButtons('Undo last action');
    await app.expectText('Undone: Ava – Point');
  });
});
