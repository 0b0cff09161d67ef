import { range } from 'es-toolkit';
import type { AppDriver } from './AppDriver';

/** A string or pattern taps that button. The screen is inspected after every step. */
type Step = string | RegExp | ((app: AppDriver) => Promise<unknown>);

const tapButtons =
  (...names: (string | RegExp)[]): Step =>
  (app) =>
    app.tapButtons(...names);
const openTab =
  (name: Parameters<AppDriver['openTab']>[0]): Step =>
  (app) =>
    app.openTab(name);

const openSample: Step = async (app) => {
  await app.page.goto('/?sample=small');
  await app.expectButtons('All');
};

const chooseOwnBackup: Step = async (app) => {
  const backup = await app.downloadFile('Back up');
  await app.tapButtons(
    'Back',
    /, In progress,/,
    'Miss',
    'Menu',
    'Exit',
    /, Finished,/,
    'Delete game',
    'Delete',
    'Settings',
    'Restore a backup',
  );
  await app.chooseFile('Choose a backup file', 'backup.zip', backup);
  await app.expectText('1 difference');
};

const chooseSheet: Step = async (app) => {
  await app.chooseFile(
    'Choose a sheet',
    'league.csv',
    'Date,Home,Away,Result\n3/4/2025,Eva & Pia,Raj,7-4\n,Pia,Pia,7-2',
  );
  await app.expectButtons('Day first');
};

const pickEveryone = tapButtons(
  ...['Ava', 'Ben', 'Cy', 'Di', 'Eli', 'Farah'].map((name) => new RegExp(`^${name}`)),
);

/** Routes that together visit every screen and sheet. */
export const SCREEN_TOURS: Record<string, Step[]> = {
  'empty states': [
    (app) => app.expectText('No games yet'),
    'New game',
    tapButtons('Back', 'Tournaments'),
    'Back',
    openTab('Players'),
    'Add player',
    tapButtons('Close', 'League'),
    'Back',
    openTab('Tables'),
    tapButtons('Add table', 'Save'),
  ],
  'Live Mode': [
    openSample,
    /, In progress,/,
    tapButtons(/^Cy/, 'Log'),
    /^Throw 58/,
    tapButtons('Close', 'Log', 'More'),
    tapButtons('Close', 'Menu'),
    'Edit rules',
    'House rules',
    tapButtons('5', 'Save', 'Point'),
    tapButtons(...range(3).flatMap(() => ['More', 'Team A point'])),
  ],
  games: [
    openSample,
    /, Finished,/,
    'Edit game',
    /^Replace/,
    tapButtons('Close', 'Share result'),
    tapButtons('Close', 'Delete game'),
    tapButtons('Cancel', 'Winners stay', /^Cy/, /^Ben/),
  ],
  players: [
    openSample,
    openTab('Players'),
    'Filter',
    tapButtons('Done', 'Skill rating', 'Seed view'),
    'Share standings',
    tapButtons('Close', /^Seed 1,/, /^Catch rate/),
    tapButtons('Compare with another player', 'Second player'),
    /^Ava/,
    tapButtons('Back', /^All \d+ games/),
    tapButtons('Back', 'Back', 'League'),
  ],
  tables: [openSample, openTab('Tables'), /^Garage/],
  settings: [
    openSample,
    'Settings',
    'About and privacy',
    tapButtons('Back', 'Enter a result'),
    tapButtons('Back', 'Merge players'),
    tapButtons('Back', 'Import a results sheet'),
    chooseSheet,
    'Day first',
    /^Home:/,
    tapButtons('Close', /^Import 1/, 'Settings', 'Import a results sheet'),
    'Back',
    chooseOwnBackup,
  ],
  tournaments: [
    openSample,
    tapButtons('Tournaments', 'New tournament'),
    pickEveryone,
    tapButtons('Round robin', 'Create'),
    /^Options for/,
    'Enter result',
    tapButtons('Close', 'Back', 'New tournament'),
    pickEveryone,
    tapButtons('Create', /^Options for/, /^Forfeit by/),
    tapButtons(/^Options for/, /^Forfeit by/),
    'Share bracket',
    tapButtons('Close', 'Back'),
  ],
};

export async function runTour(
  app: AppDriver,
  steps: Step[],
  inspectScreen: (stepIndex: number) => Promise<void>,
): Promise<void> {
  for (const [index, step] of steps.entries()) {
    await (typeof step === 'function' ? step(app) : app.tapButtons(step));
    await inspectScreen(index);
  }
}
