import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { findCenter } from '../../dev/chromium';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

async function playToSevenSix(app: AppDriver) {
  await app.startGame();
  await app.swipePoints('Ava', 6);
  await app.swipePoints('Cy', 6);
  await app.expectScore(6, 6);
  await app.swipePoints('Ben');
  await app.expectScore(7, 6);
}

async function playThreeActions(app: AppDriver) {
  await app.startGame();
  await app.tapButtons('Ava');
  for (const direction of ['down', 'left', 'up'] as const) await app.swipeTable(direction);
  await app.expectScore(1, 0);
}

test('1. a fresh install shows an empty state on each tab', async ({ app }) => {
  await app.expectText('No games yet');
  await app.expectButtons('New game');
  await app.openTab('Players');
  await app.expectText('Add players to start tracking');
  await app.openTab('Tables');
  await app.expectText('No tables yet');
});

test('2. a photographed table has a thumbnail and is the background of Live Mode', async ({
  app,
  page,
}) => {
  await app.addPhotographedTable('Garage');
  await expect(app.getButton(/^Garage/).locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await app.openTab('Games');
  await app.startGame({ table: 'Garage' });
  const photo = page.getByTestId('table-photo').filter({ visible: true });
  await expect(photo.locator('img')).toHaveJSProperty('naturalHeight', 900);
  expect(await photo.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
});

test('3. 7–6 with win-by-two shows no win sheet', async ({ app, page }) => {
  await playToSevenSix(app);
  await app.expectText('Game point');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('4. 8–6 shows the win sheet, and Confirm finishes the game', async ({ app }) => {
  await playToSevenSix(app);
  await app.swipeTable('up');
  await app.expectText('Team A wins 8–6');
  await app.tapButtons('Confirm');
  await app.expectText('Finished');
});

test('5. without win-by-two, 4–4 plays on and 5–4 wins', async ({ app, page }) => {
  await app.startGame({ scoreLimit: 5, winByTwo: false });
  await app.swipePoints('Ava', 4);
  await app.swipePoints('Cy', 4);
  await app.expectScore(4, 4);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.swipePoints('Ava');
  await app.expectText('Team A wins 5–4');
});

test('6. a long press removes the last action and recalculates the score', async ({
  app,
  page,
}) => {
  await playThreeActions(app);
  await app.touchscreen.longPressPoint(await findCenter(page.getByLabel('Swipe area')));
  await app.expectScore(0, 0);
  await app.tapButtons('Log');
  await app.expectLog(['Ava – Miss', 'Ava – Valid']);
});

test('7. tapping a teammate moves the selection and records no catch', async ({ app }) => {
  await app.startGame();
  await app.tapButtons('Ava', 'Ben', 'Log');
  await expect(app.getButton('Ben')).toHaveAttribute('aria-pressed', 'true');
  await expect(app.getButton('Ava')).toHaveAttribute('aria-pressed', 'false');
  await app.expectText('No throws yet');
});

test('8. a swipe with no thrower shows a hint and saves nothing', async ({ app, page }) => {
  await app.startGame();
  await app.swipeTable('up');
  await app.expectText('Tap a thrower first');
  await page.reload();
  await app.tapButtons(/0–0, In progress/, 'Log');
  await app.expectText('No throws yet');
});

test('9. a game in progress survives a restart', async ({ app, page }) => {
  await playThreeActions(app);
  await page.reload();
  await app.tapButtons(/1–0, In progress/, 'Log');
  await app.expectScore(1, 0);
  await app.expectLog(['Ava – Miss', 'Ava – Valid', 'Ava – Point']);
});

test('10. two finished games give 4 throws, 75% valid and a provisional mark', async ({ app }) => {
  await app.startGame({ scoreLimit: 2 });
  await app.swipePoints('Ava', 2);
  await app.tapButtons('Confirm', 'Rematch');
  await app.swipePoints('Ava');
  await app.swipeTable('down');
  await app.swipePoints('Ben');
  await app.tapButtons('Confirm', 'Back');
  await app.openTab('Players');
  await app.tapButtons(/^Ava, .*2 games.*provisional/);
  await app.expectButtons('Throws 4', 'Valid % 75%');
});

test('11. a denied camera is explained, and the gallery still works', async ({ app, context }) => {
  await context.grantPermissions([]);
  await app.openTab('Tables');
  await app.tapButtons('Add table', 'Camera');
  await app.expectText('Camera access off');
  await app.expectButtons('Open settings');
  await app.chooseFile('Pick from gallery', 'table.png', readFileSync('assets/icon.png'));
  await app.expectButtons('Remove photo');
  await app.fillField('Table name', 'Porch');
  await app.tapButtons('Save');
  await expect(app.getButton(/^Porch/).locator('img')).toHaveJSProperty('naturalHeight', 900);
});

test('12. a player in a game in progress cannot be deleted', async ({ app }) => {
  await app.startGame();
  await app.tapButtons('Menu', 'Exit');
  await app.openTab('Players');
  await app.tapButtons(/^Ava, /, 'Delete player');
  await app.expectText(/Ava is in a game that is still in progress/);
});
