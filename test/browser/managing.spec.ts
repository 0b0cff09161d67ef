import { expect } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

async function abandonOneGame(app: AppDriver, table?: string) {
  await app.openTab('Games');
  await app.startGame({ table });
  await app.tapButtons('Point', 'Menu', 'Abandon game', 'Abandon');
}

test('Start is disabled until each team has a player', async ({ app }) => {
  await app.tapButtons('New game');
  await app.enterNames(['Ava']);
  await expect(app.getButton('Start')).toBeDisabled();
  await app.tapButtons('Team B');
  await app.enterNames(['Cy']);
  await expect(app.getButton('Start')).toBeEnabled();
});

test('the status filter narrows the list', async ({ app }) => {
  await abandonOneGame(app);
  await app.startGame();
  await app.tapButtons('Menu', 'Exit', 'Abandoned');
  await expect(app.getButton(/ vs /)).toHaveAccessibleName(/1–0, Abandoned/);
});

test('a game is deleted after confirmation', async ({ app }) => {
  await abandonOneGame(app);
  await app.tapButtons(/1–0, Abandoned/, 'Delete game', 'Delete');
  await app.expectText('No games yet');
});

test('edited rules apply to the game', async ({ app }) => {
  await app.startGame();
  await app.tapButtons('Menu', 'Edit rules', '11', 'Save');
  await app.expectText('First to 11');
});

test('Edit rules explains its lock', async ({ app }) => {
  await app.startGame({ scoreLimit: 1 });
  await app.tapButtons('Point', 'Menu');
  await app.expectText(/locked because a team has reached the limit/);
});

test('typing an archived player’s name offers Restore', async ({ app }) => {
  await abandonOneGame(app);
  await app.openTab('Players');
  await app.tapButtons(/^Ava, /, 'Delete player', 'Delete');
  await app.openTab('Games');
  await app.tapButtons('New game');
  await app.fillField('Player name', 'ava');
  await app.tapButtons('Restore');
  await app.expectButtons('Remove Ava');
});

test('a rename to another player’s name is rejected beside the field', async ({ app }) => {
  await abandonOneGame(app);
  await app.openTab('Players');
  await app.tapButtons(/^Ava, /, 'Rename player');
  await app.fillField('Player name', 'BEN');
  await app.tapButtons('Save');
  await app.expectText('The name Ben is already taken');
});

test('a deleted table’s games are labelled', async ({ app }) => {
  await app.addPhotographedTable('Garage');
  await abandonOneGame(app, 'Garage');
  await app.openTab('Tables');
  await app.tapButtons('Garage 1 game', 'Delete table', 'Delete');
  await app.openTab('Games');
  await app.expectButtons(/Deleted table$/);
});

test('a missing photo file gives the plain green background', async ({ app, page }) => {
  await app.addPhotographedTable('Garage');
  await app.expectButtons(/^Garage/);
  await page.evaluate(() => void indexedDB.deleteDatabase('league-photos'));
  await page.reload();
  await app.startGame({ table: 'Garage' });
  await expect(page.getByTestId('table-background')).toHaveCSS(
    'background-color',
    'rgb(30, 107, 63)',
  );
  await expect(page.getByTestId('table-photo')).toHaveCount(0);
});

test('leaving the table editor asks before discarding a typed name', async ({ app }) => {
  await app.openTab('Tables');
  await app.tapButtons('Add table');
  await app.fillField('Table name', 'Porch');
  await app.tapButtons('Back', 'Discard');
  await app.expectText('No tables yet');
});
