import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

async function finishShortGame(app: AppDriver) {
  await app.startGame({ scoreLimit: 2 });
  await app.tapButtons('Point', 'Miss', 'Miss', 'Miss', 'Point', 'Confirm');
}

test.describe('touch counts', () => {
  test('a 120-throw game takes 120 touches', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.startGame();
    await expect(app.getButton('Caught by Di')).toBeInViewport({ ratio: 1 });
    const rounds = range(30).map((round) => [
      'Miss',
      'Caught by Cy',
      'Valid',
      round < 23 ? 'Caught by Ben' : 'Point',
    ]);
    expect(await app.countTouches(() => app.tapButtons(...rounds.flat()))).toBe(120);
    await app.tapButtons('Confirm');
    await expect(page.getByRole('row', { name: /Throws 30,/ })).toHaveCount(4);
  });

  test('a rematch takes 1 touch', async ({ app }) => {
    await finishShortGame(app);
    expect(await app.countTouches(() => app.tapButtons('Rematch'))).toBe(1);
    await app.expectScore(0, 0);
    await app.expectText('First to 2');
  });

  test('changing a throw six back takes 3 touches', async ({ app }) => {
    await app.startGame();
    await app.tapButtons(...range(7).map(() => 'Miss'));
    expect(
      await app.countTouches(() => app.tapButtons('Log', 'Throw 2: Ben – Miss', 'Point')),
    ).toBe(3);
    await app.expectScore(1, 0);
  });

  test('changing a throw in a confirmed game takes 2 touches', async ({ app }) => {
    await finishShortGame(app);
    expect(
      await app.countTouches(() => app.tapButtons('Throw 2: Ben – Miss', 'Caught by Di')),
    ).toBe(2);
    await app.expectButtons('Throw 2: Ben – Catch by Di');
  });
});

test('pad buttons keep their positions when the other team is up', async ({ app }) => {
  await app.startGame();
  const initialBox = await app.getButton('Caught by Cy').boundingBox();
  await app.tapButtons('Miss', 'Miss');
  expect(await app.getButton('Caught by Ava').boundingBox()).toEqual(initialBox);
});

test('undo gives the turn back and redo passes it on', async ({ app }) => {
  await app.startGame();
  await app.tapButtons('Miss', 'Point', 'Undo');
  await app.expectText('Ben is up');
  await app.tapButtons('Redo');
  await app.expectText('Cy is up');
});

test('a collapsed pad stays collapsed after a restart', async ({ app, page }) => {
  await app.startGame();
  await app.tapButtons('Hide throw pad');
  await expect(app.getButton('Miss')).toHaveCount(0);
  await page.reload();
  await app.tapButtons(/, In progress,/);
  await app.expectButtons('Show throw pad');
});

test('a missed throw can be inserted', async ({ app }) => {
  await app.startGame();
  await app.tapButtons('Miss', 'Log', 'Throw 1: Ava – Miss', 'Insert before', 'Di', 'Point');
  await app.expectLog(['Di – Point', 'Ava – Miss']);
});

test('moving a catch to the other team asks for its catcher', async ({ app }) => {
  await app.startGame();
  await app.tapButtons('Caught by Cy', 'Log', /^Throw 1/, 'Di', 'Caught by Ben');
  await app.expectLog(['Di – Catch by Ben']);
});

test('a correction that unfinishes the game asks first', async ({ app }) => {
  await finishShortGame(app);
  await app.tapButtons('Throw 1: Ava – Point', 'Remove throw');
  await app.expectText('Nobody has won at 1–0, so the game goes back to In progress.');
  await app.tapButtons('Make the change', 'Resume game');
  await app.expectScore(1, 0);
});

test('a reopened game returns to its win sheet', async ({ app }) => {
  await finishShortGame(app);
  await app.tapButtons('Edit game', 'Reopen game', 'Undo last action');
  await app.expectScore(1, 0);
});

test('a wrongly picked player can be replaced by a new one', async ({ app }) => {
  await finishShortGame(app);
  await app.tapButtons('Edit game', 'Replace Ava');
  await app.fillField('Player name', 'Eli');
  await app.tapButtons('Add Eli');
  await app.expectButtons('Throw 1: Eli – Point');
});

test('Winners stay keeps the winners and fills the other side', async ({ app }) => {
  await finishShortGame(app);
  await app.tapButtons('Winners stay');
  await app.enterNames(['Eli']);
  await app.tapButtons('Start', 'Menu', 'Exit');
  await app.expectButtons(/^Ava & Ben vs Eli, 0–0/);
});

test('New game opens on the defaults until "Same as last game" is pressed', async ({
  app,
  page,
}) => {
  await finishShortGame(app);
  await app.tapButtons('Back', 'New game');
  await expect(page.getByLabel('Score limit 7')).toBeVisible();
  await app.tapButtons('Same as last game');
  await expect(page.getByLabel('Score limit 2')).toBeVisible();
});

test('house throws and team points score their values', async ({ app }) => {
  await app.startGame({ houseRules: ['Sink', 'FIFA'] });
  await app.tapButtons('More');
  await expect(app.getButton('Cup hit')).toHaveCount(0);
  await app.tapButtons('Sink', 'More', 'FIFA by Di', 'More', 'Team B point');
  await app.expectScore(3, 2);
});

test('with redemption, a win can be confirmed after playing on', async ({ app }) => {
  await app.startGame({ scoreLimit: 2, houseRules: ['Redemption'] });
  await app.tapButtons('Point', 'Point', 'Keep playing', 'Miss', 'Confirm win');
  await app.expectLog(['Ava – Point', 'Ben – Point', 'Cy – Miss']);
});

test('a points-only pad has one Point button per player', async ({ app }) => {
  await app.startGame({ houseRules: ['Points only'] });
  await app.tapButtons('Point Di', 'Point Di', 'Point Ben');
  await app.expectScore(1, 2);
  await expect(app.getButton('Miss')).toHaveCount(0);
});

test('a whole game can be scored without a pointer', async ({ app }) => {
  await app.startGame({ scoreLimit: 2 });
  for (const name of ['Caught by Cy', 'Miss', 'Point', 'Point', 'Confirm'])
    await app.getButton(name).press('Enter');
  await app.expectText('Finished');
});
