import { buildTimeline } from '../../src/domain/game/timeline';
import { listGameRecords, listPlayerAwards } from '../../src/domain/stats/awards';
import { getPairRecords, listBestDuos } from '../../src/domain/stats/breakdowns';
import { filterGames } from '../../src/domain/stats/gameFilter';
import { listHighlights } from '../../src/domain/stats/highlights';
import { buildLeague, parseResult, playFinishedGame, raceTo } from '../support/gameScript';

const RESULTS = [
  'Ava & Ben 7-3 Cy & Di',
  'Ben & Ava 7-0 Cy & Di',
  'Ava & Ben 5-7 Cy & Di',
  'Ava & Cy 7-5 Ben & Di',
  'Ava 7-4 Ben',
  'Ava 7-4 Ben & Cy',
];
const league = buildLeague(RESULTS.map((result) => parseResult(result)));

describe('filters', () => {
  test.each([
    ['tonight', '2026-06-13T21:00', '2026-06-14T02:30', true],
    ['tonight', '2026-06-13T21:00', '2026-06-14T06:00', false],
    ['tonight', '2026-06-13T02:00', '2026-06-13T21:00', false],
    ['last30Days', '2026-05-15T21:00', '2026-06-13T21:00', true],
    ['thisYear', '2025-12-31T23:00', '2026-01-01T01:00', false],
    ['thisYear', null, '2026-01-01T01:00', false],
  ] as const)('%s includes a game of %s at %s: %s', (period, startedAt, now, isIncluded) => {
    const game = parseResult('Ava 7-0 Ben', {
      startedAt: startedAt && new Date(startedAt).getTime(),
    });
    expect(
      filterGames([game], { period, teamSize: null }, new Date(now).getTime()).includes(game),
    ).toBe(isIncluded);
  });

  test.each([
    [1, 1],
    [2, 4],
  ] as const)('a team size of %i leaves out one against two', (teamSize, expectedCount) => {
    expect(filterGames(league.games, { period: null, teamSize }, 0)).toHaveLength(expectedCount);
  });
});

test('highlights name the comeback, the longest run and the best performer', () => {
  const { game, actions } = playFinishedGame(
    'Cy point, Di point, Ava point, Cy caught by Ava, Ben point, Ava point',
    raceTo(3),
  );
  expect(
    listHighlights(game, buildTimeline(game, actions), league.players).map(
      ({ description }) => description,
    ),
  ).toEqual([
    'Team A won from 0–2 down',
    'Team A scored 3 in a row',
    'Ava, with 2 points and 1 catch',
  ]);
});

test('two players have a record together and one against each other', () => {
  expect(getPairRecords(league.games, 'Ava', 'Ben')).toMatchObject({
    together: { games: 3, wins: 2 },
    against: { games: 3, wins: 3 },
  });
});

test('a duo needs three games, in either order of partners', () => {
  expect(listBestDuos(league).map(({ subject }) => subject.name)).toEqual(['Ava & Ben', 'Cy & Di']);
});

test('awards go only to players with the minimum sample, and ties share them', () => {
  expect(listPlayerAwards(league)).toMatchObject([
    { title: 'Hot streak', holder: 'Ava', value: '3' },
    { title: 'House regular', holder: 'Ava & Ben', value: '6' },
  ]);
});

test('the biggest win is a record', () => {
  expect(listGameRecords(league)).toMatchObject([{ title: 'Biggest win', value: '7–0' }]);
});

test('there are no records below five finished games', () => {
  expect(listGameRecords(buildLeague(league.games.slice(0, 4)))).toEqual([]);
});
