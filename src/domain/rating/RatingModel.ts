import { listPlayerIds, type Lineup } from '../game/teams';
import type { Score } from '../game/types';
import { normalizeLogWeights, type Gaussian } from './probability';
import { SkillFilter } from './SkillFilter';

/** From a league where luck decides most games to one where skill does. */
const SKILL_SPREADS = [0.2, 0.45, 0.9];
/** Below 1, because real games fit no model exactly and would otherwise be over-trusted. */
const EVIDENCE_EXPONENT = 0.5;
const RATING_PER_SKILL = 400;

export const INITIAL_RATING = 1500;

export const RATING_EXPLANATION = `Everyone starts at ${INITIAL_RATING} and moves up by doing better than expected, given the score, the partner and the opponents. The ± shows how unsure the number still is, and shrinks with more games.`;

export interface Rating {
  readonly value: number;
  /** One standard deviation. */
  readonly uncertainty: number;
  readonly gameCount: number;
}

/** Averages one filter per spread, each weighted by how well it has predicted this league. */
export class RatingModel {
  private weights: number[];

  constructor(
    private readonly filters = SKILL_SPREADS.map((spread) => new SkillFilter(spread)),
    private readonly gameCounts = new Map<string, number>(),
  ) {
    this.weights = this.computeWeights();
  }

  clone(): RatingModel {
    return new RatingModel(
      this.filters.map((filter) => filter.clone()),
      new Map(this.gameCounts),
    );
  }

  getRating(playerId: string): Rating {
    const { mean, variance } = this.averageFilters((filter) => filter.getSkill(playerId));
    return {
      value: INITIAL_RATING + RATING_PER_SKILL * mean,
      uncertainty: RATING_PER_SKILL * Math.sqrt(variance),
      gameCount: this.gameCounts.get(playerId) ?? 0,
    };
  }

  /** The belief about Team A's log odds of winning each point. */
  getAdvantage(lineup: Lineup): Gaussian {
    return this.averageFilters((filter) => filter.getAdvantage(lineup));
  }

  addResult(lineup: Lineup, score: Score): void {
    for (const filter of this.filters) filter.addResult(lineup, score);
    for (const id of listPlayerIds(lineup))
      this.gameCounts.set(id, (this.gameCounts.get(id) ?? 0) + 1);
    this.weights = this.computeWeights();
  }

  private computeWeights(): number[] {
    return normalizeLogWeights(
      this.filters.map((filter) => EVIDENCE_EXPONENT * filter.logEvidence),
    );
  }

  /** Returns the Gaussian with the mean and variance of the weighted mixture. */
  private averageFilters(getBelief: (filter: SkillFilter) => Gaussian): Gaussian {
    let mean = 0;
    let secondMoment = 0;
    this.filters.forEach((filter, index) => {
      const belief = getBelief(filter);
      const weight = this.weights[index] ?? 0;
      mean += weight * belief.mean;
      secondMoment += weight * (belief.variance + belief.mean ** 2);
    });
    return { mean, variance: secondMoment - mean ** 2 };
  }
}

/** A model that can be queried but not changed. */
export type RatingLookup = Pick<RatingModel, 'getRating' | 'getAdvantage'>;
