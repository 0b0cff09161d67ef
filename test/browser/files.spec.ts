import { expect } from '@playwright/test';
import { buildWorkbook } from '../../dev/sample/workbook';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

async function openSheet(app: AppDriver, content: string | Buffer) {
  await app.tapButtons('Settings', 'Import a results sheet');
  await app.chooseFile('Choose a sheet', 'league', content);
}

test('a backup restores into an empty install, photos included', async ({ app, page }) => {
  await page.goto('/?sample=small');
  await app.tapButtons('Settings');
  const backup = await app.downloadFile('Back up');
  await app.expectText(/^0 games are newer/);

  await page.goto('/');
  await app.tapButtons('Settings', 'Restore a backup');
  await app.chooseFile('Choose a backup file', 'backup.zip', backup);
  await app.tapButtons('Restore', 'Settings');
  await app.expectText('20 games are only on this phone.');
  await app.tapButtons('Back');
  await app.openTab('Tables');
  await expect(app.getButton(/^Garage/).locator('img')).toHaveJSProperty('naturalWidth', 1600);
});

test('a foreign file is rejected with the cause', async ({ app }) => {
  await app.tapButtons('Settings', 'Restore a backup');
  await app.chooseFile('Choose a backup file', 'notes.txt', 'Bring cups');
  await app.expectText('This file is not a Beer Die backup.');
});

test('a sheet is imported after its questions are answered', async ({ app }) => {
  await openSheet(
    app,
    'Date,Winners,Losers,Loser score\n3/4/2025,Mark & Pia,Raj,4\n3/4/2025,Pia,Pia,2\n5/4/2025,Raj,Marc,9',
  );
  await expect(app.getButton('Import')).toBeDisabled();
  await app.fillField('Winners’ score', '11');
  await app.tapButtons('Day first');
  await app.expectText('Pia is on both teams');
  await app.toggleSwitch('Marc is Mark');
  await app.tapButtons('Import 2 games, skip 1 row');
  await app.expectButtons(/^Mark & Pia vs Raj, 11–4, Finished, Apr 3, 2025/, /^Raj vs Mark, 11–9/);
});

test('columns of a workbook with unknown headers can be assigned', async ({ app }) => {
  await openSheet(
    app,
    Buffer.from(
      buildWorkbook({
        Kaudet: [
          ['Koti', 'Vieras', 'Tulos'],
          ['Päivi', 'Raj', '7-4'],
        ],
      }),
    ),
  );
  await app.tapButtons(
    'Koti: Not used',
    'Team A, both names',
    'Vieras: Not used',
    'Team B, both names',
    'Tulos: Not used',
    /^Both scores/,
    'Import 1 game',
  );
  await app.expectButtons(/^Päivi vs Raj, 7–4, Finished, No date/);
});

test('an import can be taken back', async ({ app }) => {
  await openSheet(app, 'Home,Away,Result\nPia,Raj,7-4');
  await app.tapButtons(
    'Import 1 game',
    'Settings',
    'Import a results sheet',
    'Take back league',
    'Take it back',
    'Back',
    'Back',
  );
  await app.expectText('No games yet');
});

test('a result can be entered by hand', async ({ app }) => {
  await app.tapButtons('Settings', 'Enter a result');
  await app.enterNames(['Ava', 'Ben', 'Cy']);
  await app.fillField('Team A score', '9');
  await app.fillField('Team B score', '11');
  await app.fillField('Date (optional)', '2025-07-04');
  await app.tapButtons('Save');
  await app.expectText('Result added to Games');
  await app.tapButtons('Back');
  await app.expectButtons(/^Ava & Ben vs Cy, 9–11, Finished, Jul 4, 2025/);
});

test('two players are merged after a confirmation that shows both', async ({ app }) => {
  await openSheet(app, 'Home,Away,Result\nMark,Raj,7-4\nMarc,Raj,7-2');
  await app.tapButtons(
    'Import 2 games',
    'Settings',
    'Merge players',
    'Player to keep',
    'Mark',
    'Duplicate',
    'Marc',
    'Merge',
  );
  await app.expectText(/^Marc: 1 game/);
  await app.tapButtons('Merge them', 'Back', 'Back');
  await expect(app.getButton(/^Mark vs Raj/)).toHaveCount(2);
});

test('a near-duplicate name gets a suggestion and can still be added', async ({ app }) => {
  await app.tapButtons('New game');
  await app.enterNames(['Mark']);
  await app.fillField('Player name', 'Marc');
  await app.expectButtons('Did you mean Mark?');
  await app.tapButtons('Add Marc');
  await app.expectButtons('Remove Marc');
});

test('the games export has a header and a line per game', async ({ app, page }) => {
  await page.goto('/?sample=small');
  await app.tapButtons('Settings');
  expect((await app.downloadFile('Export games')).toString().trim().split('\r\n')).toHaveLength(21);
});

test('a result is shared as a PNG image', async ({ app, page }) => {
  await page.goto('/?sample=small');
  await app.tapButtons(/, Finished,/, 'Share result');
  expect((await app.downloadFile('Share image')).toString('ascii', 1, 4)).toBe('PNG');
});
