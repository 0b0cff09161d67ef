import { changeRules, markAbandoned, markKeepPlaying } from '../../src/domain/game/lifecycle';
import { getPlayerTally } from '../../src/domain/game/scoring';
import { getNextThrowerId } from '../../src/domain/game/throws';
import {
  findPendingWinner,
  findWinningTeam,
  isAwaitingConfirmation,
  isPossibleFinalScore,
  listTeamsAtGamePoint,
} from '../../src/domain/game/winning';
import { continueGame, raceTo, playFinishedGame, playGame } from '../support/gameScript';

const HOUSE_RULES = { scoreLimit: 21, housePoints: { Sink: 3, CupHit: 2, Fifa: 1, SelfSink: 2 } };

describe('scoring', () => {
  test.each([
    ['Ava point', 1, 0],
    ['Ava miss, Ben valid, Cy caught by Ava', 0, 0],
    ['B point', 0, 1],
    ['Ava sink', 3, 0],
    ['Cy cup', 0, 2],
    ['Ava fifa by Cy', 0, 1],
    ['Ava self-sink', 0, 2],
  ])('"%s" makes it %i–%i', (script, A, B) => {
    expect(playGame(script, HOUSE_RULES).game.score).toEqual({ A, B });
  });

  test('a player’s points include sinks and cup hits, and not FIFAs', () => {
    const { game } = playGame('Ava sink, Ava cup, Cy fifa by Ava', HOUSE_RULES);
    expect(getPlayerTally(game, 'Ava')).toMatchObject({
      points: 5,
      kindCounts: { Sink: 1, CupHit: 1, Fifa: 1 },
    });
  });

  test('a team point changes no player’s tally', () => {
    expect(playGame('A point').game.tally.players).toEqual(playGame('').game.tally.players);
  });

  test.each([
    ['Ava caught by Ben', {}, 'must be made by an opponent'],
    ['Ava sink', {}, 'Sink is not switched on'],
    ['Ava miss', { recording: 'pointsOnly' } as const, 'records points only'],
    ['Ava point, Cy point', raceTo(1), 'Confirm the win or undo it first'],
  ])('rejects "%s" under %j', (script, rules, message) => {
    expect(() => playGame(script, rules)).toThrow(message);
  });

  test('rejects a player on both teams', () => {
    expect(() => playGame('', {}, 'Ava vs Ava')).toThrow('only once');
  });

  test.each([0, 51, 7.5])('rejects a score limit of %d', (scoreLimit) => {
    expect(() => playGame('', { scoreLimit })).toThrow('from 1 to 50');
  });
});

describe('winning', () => {
  test.each([
    [7, 6, true, null],
    [8, 6, true, 'A'],
    [5, 7, true, 'B'],
    [7, 6, false, 'A'],
    [6, 0, false, null],
    [7, 7, false, null],
  ])('at %i–%i to 7 with winByTwo %s, the winner is %s', (A, B, winByTwo, expected) => {
    expect(findWinningTeam({ A, B }, { scoreLimit: 7, winByTwo })).toBe(expected);
  });

  test.each([
    [7, 5, true],
    [9, 7, true],
    [7, 6, false],
    [77, 5, false],
  ])('%i–%i as a final score to 7 is possible: %s', (A, B, expected) => {
    expect(isPossibleFinalScore({ A, B }, playGame('').game.rules)).toBe(expected);
  });

  test('endedAt is the time of the winning throw', () => {
    const { game, actions } = playFinishedGame('Ava miss, Ben point', raceTo(1));
    expect(game.endedAt).toBe(actions[1]?.createdAt);
  });

  test('a finished game accepts no throw', () => {
    expect(() => continueGame(playFinishedGame('Ava point', raceTo(1)).game, 'Cy miss')).toThrow(
      'This game is over',
    );
  });

  test('an abandoned game keeps its score and has no winner', () => {
    expect(markAbandoned(playGame('Ava point').game, 0)).toMatchObject({
      score: { A: 1, B: 0 },
      winner: null,
    });
  });

  test.each([
    ['Ava point', true, ['A']],
    ['Ava point, Cy point', true, []],
    ['Ava point, Cy point', false, ['A', 'B']],
  ])('game point after "%s" to 2 with winByTwo %s is %j', (script, winByTwo, expected) => {
    expect(listTeamsAtGamePoint(playGame(script, { scoreLimit: 2, winByTwo }).game)).toEqual(
      expected,
    );
  });
});

describe('redemption', () => {
  const playingOn = markKeepPlaying(playGame('Ava point', { ...raceTo(1), redemption: true }).game);

  test('the win stays confirmable after a miss', () => {
    expect(findPendingWinner(continueGame(playingOn, 'Cy miss, Di miss'))).toBe('A');
  });

  test('a tie removes the win', () => {
    expect(findPendingWinner(continueGame(playingOn, 'Cy point'))).toBeNull();
  });

  test('the next win prompts again', () => {
    expect(isAwaitingConfirmation(continueGame(playingOn, 'Cy point, Ava point'))).toBe(true);
  });
});

describe('editing rules', () => {
  const { game, actions } = playGame('Ava sink', { housePoints: { Sink: 3 } });

  test('a new throw value rescores the log', () => {
    expect(changeRules(game, actions, { ...game.rules, housePoints: { Sink: 5 } }).score.A).toBe(5);
  });

  test.each([
    [{ scoreLimit: 3 }, 'above the leading score of 3'],
    [{ housePoints: {} }, 'already has a Sink'],
    [{ recording: 'pointsOnly' } as const, 'after the first throw'],
  ])('rejects %j', (fields, message) => {
    expect(() => changeRules(game, actions, { ...game.rules, ...fields })).toThrow(message);
  });

  test('is locked once a team has reached the limit', () => {
    const overtime = playGame('Ava point, Cy point, Ava point', { scoreLimit: 2 });
    expect(() => changeRules(overtime.game, overtime.actions, game.rules)).toThrow('locked');
  });
});

describe('who is up', () => {
  test.each([
    ['', 'teamByTeam', 'Ava'],
    ['Ava miss', 'teamByTeam', 'Ben'],
    ['Ben miss', 'teamByTeam', 'Cy'],
    ['Di miss', 'teamByTeam', 'Ava'],
    ['Ava miss, B point', 'teamByTeam', 'Ben'],
    ['Ava miss', 'alternating', 'Cy'],
    ['Cy miss', 'alternating', 'Ben'],
  ] as const)('after "%s" in %s order is %s', (script, throwOrder, expected) => {
    expect(getNextThrowerId(playGame(script, { throwOrder }).game)).toBe(expected);
  });

  test('skips the missing partner in one against two', () => {
    expect(
      getNextThrowerId(playGame('Cy miss', { throwOrder: 'alternating' }, 'Ava vs Cy & Di').game),
    ).toBe('Di');
  });
});
