import type { RatingLookup } from '../../src/domain/rating/RatingModel';
import {
  changePlayers,
  createTournamentDraft,
  findUnpairedPlayerId,
  moveEntrantUp,
  rebuildEntrants,
  swapPlayers,
  type TournamentDraft,
} from '../../src/domain/tournament/draft';
import { buildLeague, parseResult } from '../support/gameScript';

const RATINGS: Record<string, number> = {
  Ava: 1800,
  Ben: 1700,
  Cy: 1600,
  Di: 1200,
  Newcomer: 1900,
};

const model: RatingLookup = {
  getRating: (id) => ({
    value: RATINGS[id] ?? 0,
    uncertainty: 0,
    gameCount: id === 'Newcomer' ? 1 : 9,
  }),
  getAdvantage: jest.fn(),
};
const context = {
  model,
  league: buildLeague(Object.keys(RATINGS).map((name) => parseResult(`${name} 7-0 Other`))),
};

function buildDraft(playerIds: string[], fields: Partial<TournamentDraft> = {}) {
  return rebuildEntrants(
    { ...createTournamentDraft('skillRating'), playerIds, ...fields },
    context,
  );
}

test('balanced pairs join the strongest and the weakest, seeded by their mean', () => {
  expect(buildDraft(['Ava', 'Ben', 'Cy', 'Di']).entrants).toEqual([
    ['Ben', 'Cy'],
    ['Ava', 'Di'],
  ]);
});

test('pairs by hand follow the picking order', () => {
  expect(buildDraft(['Di', 'Cy', 'Ben', 'Ava'], { pairing: 'manual' }).entrants).toEqual([
    ['Ben', 'Ava'],
    ['Di', 'Cy'],
  ]);
});

test('a provisional player is seeded last', () => {
  expect(buildDraft(['Newcomer', 'Di', 'Ava'], { teamSize: 1 }).entrants.flat()).toEqual([
    'Ava',
    'Di',
    'Newcomer',
  ]);
});

test('a seed can be moved up', () => {
  expect(
    moveEntrantUp(buildDraft(['Ava', 'Ben', 'Cy'], { teamSize: 1 }), 2).entrants.flat(),
  ).toEqual(['Ava', 'Cy', 'Ben']);
});

test('a latecomer joins behind seeds that were ordered by hand', () => {
  const reordered = moveEntrantUp(buildDraft(['Ben', 'Cy'], { teamSize: 1 }), 1);
  expect(changePlayers(reordered, ['Ben', 'Cy', 'Ava'], context).entrants.flat()).toEqual([
    'Cy',
    'Ben',
    'Ava',
  ]);
});

test('the last pick of an odd number is unpaired', () => {
  expect(findUnpairedPlayerId(buildDraft(['Ava', 'Ben', 'Cy']))).toBe('Cy');
});

test('a swap changes who is unpaired', () => {
  expect(
    findUnpairedPlayerId(swapPlayers(buildDraft(['Ava', 'Ben', 'Cy']), 'Cy', 'Ava', context)),
  ).toBe('Ava');
});
