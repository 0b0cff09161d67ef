import { meanBy, range, sumBy } from 'es-toolkit';
import { generateLeague } from '../../dev/sample/generateLeague';
import { createRandom } from '../../dev/sample/random';
import { predictResults } from '../../dev/sheet/predictResults';
import { DEFAULT_RULES } from '../../src/domain/game/rules';
import type { Score } from '../../src/domain/game/types';
import { findWinningTeam, type WinCondition } from '../../src/domain/game/winning';
import { buildRatingHistory, listPlayerRatings } from '../../src/domain/rating/ratingHistory';
import {
  findFairestLineup,
  getWinChance,
  splitIntoPercentages,
} from '../../src/domain/rating/winChance';
import { START_TIME } from '../support/fakes';
import { DOUBLES, parseLineup, parseResult } from '../support/gameScript';

async function rateResults(...results: string[]) {
  return (await buildRatingHistory(results.map((result) => parseResult(result)))).model;
}

const rateAva = async (...results: string[]) =>
  (await rateResults(...results)).getRating('Ava').value;

describe('win chance', () => {
  const advantage = { mean: 0.3, variance: 0.25 };

  /** Plays whole games from 0–0, and counts only those that pass through `score`. */
  function simulateWinChance(rules: WinCondition, score: Score): number {
    const random = createRandom(7);
    const outcomes: number[] = [];
    while (outcomes.length < 10_000) {
      const pointChance =
        1 / (1 + Math.exp(-advantage.mean - Math.sqrt(advantage.variance) * random.nextNormal()));
      const current = { A: 0, B: 0 };
      let hasPassedScore = false;
      while (!findWinningTeam(current, rules)) {
        hasPassedScore ||= current.A === score.A && current.B === score.B;
        current[random.nextFloat() < pointChance ? 'A' : 'B'] += 1;
      }
      if (hasPassedScore) outcomes.push(Number(current.A > current.B));
    }
    return meanBy(outcomes, Number);
  }

  test.each([
    [7, true, 0, 0],
    [7, true, 6, 7],
    [7, false, 3, 5],
    [7, false, 6, 6],
    [1, true, 0, 1],
    [21, true, 2, 4],
  ])('to %i with winByTwo %s at %i–%i matches a simulation', (scoreLimit, winByTwo, A, B) => {
    const rules = { scoreLimit, winByTwo };
    expect(
      Math.abs(getWinChance(advantage, rules, { A, B }) - simulateWinChance(rules, { A, B })),
    ).toBeLessThan(0.015);
  });

  test('between equal teams, game point at 7–6 is worth exactly three quarters', () => {
    expect(getWinChance({ mean: 0, variance: 0 }, DEFAULT_RULES, { A: 7, B: 6 })).toBeCloseTo(
      0.75,
      12,
    );
  });

  test('an open game never displays as certain', () => {
    expect(splitIntoPercentages(0.9999)).toEqual({ A: 99, B: 1 });
  });

  test('a prediction does not depend on its own game’s score', () => {
    const predictAfterOneWin = (result: string) =>
      predictResults([parseResult('Ava 7-2 Ben'), parseResult(result)]);
    expect(predictAfterOneWin('Ava 7-0 Ben')).toEqual(predictAfterOneWin('Ava 19-21 Ben'));
  });
});

describe('skill rating', () => {
  test('a wider margin earns more', async () => {
    expect(await rateAva('Ava 7-0 Ben')).toBeGreaterThan(await rateAva('Ava 7-5 Ben'));
  });

  test('a stronger opponent earns more', async () => {
    expect(await rateAva('Ben 7-0 Cy', 'Ava 7-5 Ben')).toBeGreaterThan(
      await rateAva('Ben 7-0 Cy', 'Ava 7-5 Cy'),
    );
  });

  test('a weaker partner earns more', async () => {
    expect(await rateAva('Ben 7-0 Cy', 'Ava & Cy 7-5 Di')).toBeGreaterThan(
      await rateAva('Ben 7-0 Cy', 'Ava & Ben 7-5 Di'),
    );
  });

  test('extreme scores keep it finite', async () => {
    expect(
      Number.isFinite(
        await rateAva(
          ...range(50).map((index) => (index < 45 ? 'Ava 999-0 Ben' : 'Ava 0-999 Ben')),
        ),
      ),
    ).toBe(true);
  });

  test('fair teams split the two strongest players', async () => {
    const model = await rateResults('Ava 7-0 Di', 'Ben 7-4 Cy');
    expect(findFairestLineup(model, parseLineup(DOUBLES), DEFAULT_RULES)).toEqual(
      parseLineup('Ava & Di vs Ben & Cy'),
    );
  });
});

describe('in a generated league', () => {
  const league = generateLeague({ gameCount: 800, playerCount: 40, tableCount: 1 }, 3, START_TIME);
  const games = [...league.games].map(({ game }) => game);
  const playerIds = league.players.map(({ id }) => id);

  async function listErrors() {
    const { model } = await buildRatingHistory(games);
    const meanSkill = meanBy(playerIds, league.getSkill);
    return playerIds.map((id) => {
      const { value, uncertainty } = model.getRating(id);
      const trueOffset = 400 * (league.getSkill(id) - meanSkill);
      return { trueOffset, error: value - 1500 - trueOffset, uncertainty };
    });
  }

  test('ratings explain over 80% of the variance of the true skills', async () => {
    const errors = await listErrors();
    expect(
      1 -
        sumBy(errors, ({ error }) => error ** 2) /
          sumBy(errors, ({ trueOffset }) => trueOffset ** 2),
    ).toBeGreaterThan(0.8);
  });

  test('at least 90% of true skills are within twice the uncertainty', async () => {
    expect(
      meanBy(await listErrors(), ({ error, uncertainty }) =>
        Number(Math.abs(error) < 2 * uncertainty),
      ),
    ).toBeGreaterThanOrEqual(0.9);
  });

  test.each([
    ['an added game', () => games.slice(0, -5)],
    [
      'a deleted game',
      () => games.toSpliced(300, 0, parseResult(`${playerIds[0] ?? ''} 7-0 Other`)),
    ],
    [
      'a corrected game',
      () =>
        games.map((game, index) => (index === 101 ? { ...game, score: { A: 0, B: 50 } } : game)),
    ],
  ])('reusing checkpoints after %s equals a rebuild', async (_, listPreviousGames) => {
    const incremental = await buildRatingHistory(
      games,
      await buildRatingHistory(listPreviousGames()),
    );
    const rebuilt = await buildRatingHistory(games);
    expect(playerIds.map((id) => listPlayerRatings(incremental, id))).toEqual(
      playerIds.map((id) => listPlayerRatings(rebuilt, id)),
    );
  });
});
