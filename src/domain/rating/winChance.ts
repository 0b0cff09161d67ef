import { clamp, minBy, range, sum } from 'es-toolkit';
import { listPlayerIds, type Lineup } from '../game/teams';
import type { Score } from '../game/types';
import { findWinningTeam, type WinCondition } from '../game/winning';
import {
  getPointChance,
  getScoreLogLikelihood,
  normalizeLogWeights,
  type Gaussian,
} from './probability';
import type { RatingLookup } from './RatingModel';

/** Integration nodes, in standard deviations from the mean. */
const Z_SCORES = range(-20, 21).map((step) => step / 5);

/** Team A's exact chance of winning from `score` if it takes each point with `pointChance`. */
function getRaceChance(
  pointChance: number,
  score: Score,
  { scoreLimit, winByTwo }: WinCondition,
): number {
  const target = Math.max(scoreLimit, Math.min(score.A, score.B) + (winByTwo ? 2 : 1));
  const neededByA = target - score.A;
  const neededByB = target - score.B;
  const lossChance = 1 - pointChance;

  // `reachChance` is the chance of passing the score where A needs one more and B has gained `conceded`.
  let reachChance = pointChance ** (neededByA - 1);
  let winChance = 0;
  for (let conceded = 0; conceded < neededByB - 1; conceded += 1) {
    winChance += reachChance * pointChance;
    reachChance *= (lossChance * (neededByA + conceded)) / (conceded + 1);
  }
  const chanceFromTie = winByTwo
    ? pointChance ** 2 / (pointChance ** 2 + lossChance ** 2)
    : pointChance;
  return winChance + reachChance * chanceFromTie;
}

/** Team A's chance, averaged over the pre-game belief after updating it with `score`. */
export function getWinChance(
  advantage: Gaussian,
  rules: WinCondition,
  score: Score = { A: 0, B: 0 },
): number {
  const winner = findWinningTeam(score, rules);
  if (winner) return winner === 'A' ? 1 : 0;

  const nodes = Z_SCORES.map((zScore) => ({
    zScore,
    value: advantage.mean + zScore * Math.sqrt(advantage.variance),
  }));
  const weights = normalizeLogWeights(
    nodes.map(({ zScore, value }) => getScoreLogLikelihood(value, score) - zScore ** 2 / 2),
  );
  return sum(
    nodes.map(
      ({ value }, index) =>
        (weights[index] ?? 0) * getRaceChance(getPointChance(value), score, rules),
    ),
  );
}

/** Whole percentages that sum to 100, and show certainty only for a decided game. */
export function splitIntoPercentages(chanceA: number): Score {
  const isDecided = chanceA === 0 || chanceA === 1;
  const percentA = isDecided ? chanceA * 100 : clamp(Math.round(chanceA * 100), 1, 99);
  return { A: percentA, B: 100 - percentA };
}

/** The most even split of four players. The first player stays on Team A, and a tie keeps `lineup`. */
export function findFairestLineup(
  model: RatingLookup,
  lineup: Lineup,
  rules: WinCondition,
): Lineup {
  const playerIds = listPlayerIds(lineup);
  const others = playerIds.slice(1);
  const splits = others.map((partnerId) => ({
    A: [...playerIds.slice(0, 1), partnerId],
    B: others.filter((id) => id !== partnerId),
  }));
  return (
    minBy(splits, (split) => Math.abs(getWinChance(model.getAdvantage(split), rules) - 0.5)) ??
    lineup
  );
}
