import { markAbandoned } from '../../src/domain/game/lifecycle';
import type { Game } from '../../src/domain/game/types';
import { RatingModel } from '../../src/domain/rating/RatingModel';
import { listBestTables, listBestTeammates } from '../../src/domain/stats/breakdowns';
import { formatFigure, RANK_SCORE_FIGURE, TOTAL_FIGURES } from '../../src/domain/stats/figures';
import { getPlayerStats } from '../../src/domain/stats/playerStats';
import { rankPlayers, type PlayerSort } from '../../src/domain/stats/standings';
import {
  buildLeague,
  raceTo,
  parseResult,
  playFinishedGame,
  playGame,
} from '../support/gameScript';

function getFigures(games: readonly Game[], playerId = 'Ava') {
  const stats = getPlayerStats(games, playerId);
  return Object.fromEntries(
    [RANK_SCORE_FIGURE, ...Object.values(TOTAL_FIGURES)].map((figure) => [
      figure.label,
      formatFigure(figure, stats),
    ]),
  );
}

function rankGames(games: readonly Game[], sort: PlayerSort) {
  return rankPlayers([...buildLeague(games).players.values()], games, new RatingModel(), sort);
}

function repeatResult(count: number, text: string, tableId: string | null = null) {
  return Array.from({ length: count }, () => parseResult(text, { tableId }));
}

describe('figures', () => {
  const won = playFinishedGame('Ava miss, Ava point', raceTo(1)).game;

  test('the rank formula takes fractions', () => {
    const win = playFinishedGame(
      'Ava miss, Cy caught by Ava, Cy caught by Ava, Di caught by Ben, Ava point, Ava point, Ava point',
      raceTo(3),
    );
    const loss = playFinishedGame(
      `Ava miss, Cy caught by Ava, Cy caught by Ava, Di caught by Ben, ${'Ava point, Cy point, '.repeat(3)}Cy point`,
      raceTo(4),
    );
    expect(getFigures([win.game, loss.game])).toMatchObject({
      'Win %': '50%',
      'Points per game': '3.0',
      'Valid %': '75%',
      'Catch rate': '40%',
      'Rank score': '78.0',
    });
  });

  test('a rate with nothing to divide by shows a dash and adds nothing to the rank score', () => {
    expect(getFigures([])).toMatchObject({
      'Win %': '—',
      'Valid %': '—',
      'Catch rate': '—',
      'Points per game': '—',
      'Rank score': '0.0',
    });
  });

  test('unfinished games count for action stats and not for the rank score', () => {
    const games = [won, markAbandoned(playGame('Ava point').game, 0), playGame('Ava point').game];
    expect(getFigures(games)).toMatchObject({
      Games: '1',
      Throws: '4',
      Points: '3',
      'Valid %': '75%',
      'Rank score': '70.0',
    });
  });

  test('a points-only game counts for wins and points, and not for throw rates', () => {
    const pointsOnly = playFinishedGame('Cy point, Ava point, Ava point', {
      ...raceTo(2),
      recording: 'pointsOnly',
    }).game;
    expect(getFigures([won, pointsOnly])).toMatchObject({
      Wins: '2',
      'Points per game': '1.5',
      Throws: '2',
      'Valid %': '50%',
      'Catch rate': '—',
    });
  });

  test('a result-only game counts for wins and not for points per game', () => {
    expect(getFigures([won, parseResult('Ava 7-3 Cy')])).toMatchObject({
      Wins: '2',
      Points: '1',
      'Points per game': '1.0',
    });
  });
});

describe('standings', () => {
  const games = [
    ...repeatResult(3, 'Cy 7-0 Ben'),
    ...repeatResult(4, 'Di 7-0 Eli'),
    parseResult('Ava 7-0 Eli'),
  ];
  const listNames = (sort: PlayerSort, ranked = games) =>
    rankGames(ranked, sort).map(({ player }) => player.name);

  test('ties break on more games, and provisional players come last', () => {
    expect(listNames('winRate')).toEqual(['Di', 'Cy', 'Eli', 'Ben', 'Ava']);
  });

  test('the name sort leaves provisional players in alphabetical order', () => {
    expect(listNames('name')).toEqual(['Ava', 'Ben', 'Cy', 'Di', 'Eli']);
  });

  test('a missing rate sorts below zero', () => {
    const mixed = [
      parseResult('Ava 7-0 Ben'),
      playFinishedGame('Di point', raceTo(1), 'Cy vs Di').game,
    ];
    expect(listNames('pointsPerGame', mixed)).toEqual(['Di', 'Cy', 'Ava', 'Ben']);
  });

  test('the rank score stays provisional until three games record every throw', () => {
    expect(rankGames(games, 'rankScore').filter((standing) => !standing.isProvisional)).toEqual([]);
  });
});

describe('best teammates and tables', () => {
  test('teammates need two shared games and are ordered by win rate', () => {
    const league = buildLeague([
      ...repeatResult(2, 'Ava & Ben 3-7 Eli'),
      ...repeatResult(2, 'Ava & Cy 7-3 Eli'),
      parseResult('Ava & Di 7-0 Eli'),
    ]);
    expect(listBestTeammates(league, 'Ava').map(({ subject }) => subject.name)).toEqual([
      'Cy',
      'Ben',
    ]);
  });

  test('at most five are listed', () => {
    const league = buildLeague(
      'BCDEFG'.split('').flatMap((name) => repeatResult(2, `Ava & ${name} 7-0 Zed`)),
    );
    expect(listBestTeammates(league, 'Ava')).toHaveLength(5);
  });

  test('"No table" and deleted tables are not ranked', () => {
    const league = buildLeague(
      [null, 'Deleted', 'Garage'].flatMap((tableId) => repeatResult(2, 'Ava 7-0 Ben', tableId)),
    );
    expect(listBestTables(league, 'Ava').map(({ subject }) => subject.name)).toEqual(['Garage']);
  });
});
