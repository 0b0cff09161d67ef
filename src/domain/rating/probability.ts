export interface Gaussian {
  readonly mean: number;
  readonly variance: number;
}

/** Team A's chance of winning one point, given its advantage in log odds. */
export function getPointChance(advantage: number): number {
  return 1 / (1 + Math.exp(-advantage));
}

export function getScoreLogLikelihood(advantage: number, score: { A: number; B: number }): number {
  return (
    score.A * Math.log(getPointChance(advantage)) + score.B * Math.log(getPointChance(-advantage))
  );
}

/** Converts unnormalized log weights to weights that sum to 1. */
export function normalizeLogWeights(logWeights: readonly number[]): number[] {
  const maxLogWeight = Math.max(...logWeights);
  const weights = logWeights.map((logWeight) => Math.exp(logWeight - maxLogWeight));
  const total = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / total);
}
