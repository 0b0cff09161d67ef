import { median } from 'es-toolkit';
import { DEFAULT_RULES, SCORE_LIMIT_RANGE } from '../../src/domain/game/rules';
import type { Game } from '../../src/domain/game/types';
import { getLeadingScore } from '../../src/domain/game/winning';
import { RatingModel } from '../../src/domain/rating/RatingModel';
import { getWinChance } from '../../src/domain/rating/winChance';

const LIMIT_SAMPLE_SIZE = 9;

/**
 * Returns Team A's chance in each game, from the earlier games alone. A sheet states no score limit,
 * and a game's own score would leak its result, so the limit is the median of recent winning scores.
 */
export function predictResults(results: readonly Pick<Game, 'lineup' | 'score'>[]): number[] {
  const model = new RatingModel();
  return results.map(({ lineup, score }, index) => {
    const recentScores = results
      .slice(Math.max(0, index - LIMIT_SAMPLE_SIZE), index)
      .map((result) => getLeadingScore(result.score));
    const scoreLimit =
      index === 0
        ? DEFAULT_RULES.scoreLimit
        : Math.min(Math.floor(median(recentScores)), SCORE_LIMIT_RANGE.max);
    const chance = getWinChance(model.getAdvantage(lineup), { scoreLimit, winByTwo: false });
    model.addResult(lineup, score);
    return chance;
  });
}
