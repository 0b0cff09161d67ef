import { clamp } from 'es-toolkit';
import { requireValue } from '../errors';
import type { Lineup } from '../game/teams';
import type { Score } from '../game/types';
import { getPointChance, getScoreLogLikelihood, type Gaussian } from './probability';

/** Covariances are kept for this many of the most recent players, which bounds a game's cost. */
const SLOT_COUNT = 32;
/** Standard deviation of a player's drift per game, as a fraction of the league's spread. */
const RELATIVE_DRIFT = 0.03;
/** Variance of the form on the day, which keeps one lopsided score from counting as certainty. */
const FORM_VARIANCE = 0.3 ** 2;
const NEWTON_STEP_COUNT = 5;

/** The covariance matrix is symmetric, so only its lower triangle is stored, row by row. */
function getTriangleIndex(row: number, column: number): number {
  return row < column ? (column * (column + 1)) / 2 + row : (row * (row + 1)) / 2 + column;
}

/** Team A's advantage is the mean skill of its players minus that of Team B's. */
function listCoefficients({ A, B }: Lineup): { playerId: string; coefficient: number }[] {
  return [
    ...A.map((playerId) => ({ playerId, coefficient: 1 / A.length })),
    ...B.map((playerId) => ({ playerId, coefficient: -1 / B.length })),
  ];
}

/** Laplace approximation of the posterior advantage after `score`. */
function observeScore(prior: Gaussian, score: Score) {
  const pointCount = score.A + score.B;
  let shift = 0;
  let information = 0;
  for (let step = 0; step < NEWTON_STEP_COUNT; step += 1) {
    const chance = getPointChance(prior.mean + shift);
    const gradient = score.A - pointCount * chance - shift / prior.variance;
    information = pointCount * chance * (1 - chance);
    shift += clamp(gradient / (information + 1 / prior.variance), -1, 1);
  }
  const varianceRatio = 1 + prior.variance * information;
  return {
    meanGain: shift / prior.variance,
    covarianceGain: information / varianceRatio,
    logEvidence:
      getScoreLogLikelihood(prior.mean + shift, score) -
      shift ** 2 / (2 * prior.variance) -
      Math.log(varianceRatio) / 2,
  };
}

/** A Kalman filter over players' skills, for one assumed standard deviation of skill in the league. */
export class SkillFilter {
  /** Log probability that the filter gave to all scores so far, before seeing each. */
  logEvidence = 0;
  private means = new Float64Array(SLOT_COUNT);
  private covariances = new Float64Array(getTriangleIndex(SLOT_COUNT, 0));
  /** Iterates from the least to the most recently used. */
  private slots = new Map<string, number>();
  private evictedSkills = new Map<string, Gaussian>();

  constructor(private readonly spread: number) {}

  clone(): SkillFilter {
    const copy = new SkillFilter(this.spread);
    copy.logEvidence = this.logEvidence;
    copy.means = this.means.slice();
    copy.covariances = this.covariances.slice();
    copy.slots = new Map(this.slots);
    copy.evictedSkills = new Map(this.evictedSkills);
    return copy;
  }

  getSkill(playerId: string): Gaussian {
    const slot = this.slots.get(playerId);
    if (slot === undefined)
      return this.evictedSkills.get(playerId) ?? { mean: 0, variance: this.spread ** 2 };
    return { mean: this.means[slot] ?? 0, variance: this.getCovariance(slot, slot) };
  }

  getAdvantage(lineup: Lineup): Gaussian {
    const terms = listCoefficients(lineup);
    let mean = 0;
    let variance = FORM_VARIANCE;
    for (const { playerId, coefficient } of terms) {
      const skill = this.getSkill(playerId);
      const slot = this.slots.get(playerId);
      mean += coefficient * skill.mean;
      for (const other of terms) {
        const covariance =
          other.playerId === playerId
            ? skill.variance
            : this.getCovariance(slot, this.slots.get(other.playerId));
        variance += coefficient * other.coefficient * covariance;
      }
    }
    return { mean, variance };
  }

  addResult(lineup: Lineup, score: Score): void {
    const { means, covariances } = this;
    const terms = listCoefficients(lineup).map(({ playerId, coefficient }) => ({
      slot: this.activatePlayer(playerId),
      coefficient,
    }));
    const { meanGain, covarianceGain, logEvidence } = observeScore(
      this.getAdvantage(lineup),
      score,
    );
    this.logEvidence += logEvidence;

    // The covariance of each slot's skill with this game's advantage.
    const influences = new Float64Array(SLOT_COUNT);
    const slotCount = this.slots.size;
    for (const { slot, coefficient } of terms) {
      for (let other = 0; other < slotCount; other += 1) {
        influences[other] =
          (influences[other] ?? 0) +
          coefficient * (covariances[getTriangleIndex(slot, other)] ?? 0);
      }
    }
    for (let row = 0, index = 0; row < slotCount; row += 1) {
      const influence = influences[row] ?? 0;
      const rowGain = covarianceGain * influence;
      means[row] = (means[row] ?? 0) + meanGain * influence;
      for (let column = 0; column <= row; column += 1, index += 1) {
        covariances[index] = (covariances[index] ?? 0) - rowGain * (influences[column] ?? 0);
      }
    }
  }

  private getCovariance(row: number | undefined, column: number | undefined): number {
    return row === undefined || column === undefined
      ? 0
      : (this.covariances[getTriangleIndex(row, column)] ?? 0);
  }

  /** Gives the player the most recently used slot, and applies one game's drift. */
  private activatePlayer(playerId: string): number {
    const skill = this.getSkill(playerId);
    const slot = this.slots.get(playerId) ?? this.allocateSlot();
    this.slots.delete(playerId);
    this.slots.set(playerId, slot);
    this.means[slot] = skill.mean;
    this.covariances[getTriangleIndex(slot, slot)] =
      skill.variance + (RELATIVE_DRIFT * this.spread) ** 2;
    return slot;
  }

  private allocateSlot(): number {
    if (this.slots.size < SLOT_COUNT) return this.slots.size;
    const [evictedId, slot] = requireValue(
      this.slots.entries().next().value,
      'the least recently used slot',
    );
    this.evictedSkills.set(evictedId, this.getSkill(evictedId));
    this.slots.delete(evictedId);
    for (let other = 0; other < SLOT_COUNT; other += 1) {
      this.covariances[getTriangleIndex(slot, other)] = 0;
    }
    return slot;
  }
}
