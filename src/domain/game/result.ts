import { UserFacingError } from '../errors';
import { createGame } from './lifecycle';
import { DEFAULT_RULES, SCORE_LIMIT_RANGE, type Rules } from './rules';
import { TEAMS } from './teams';
import type { Game, Score } from './types';
import { getLeadingScore } from './winning';

export const MAX_RESULT_SCORE = 999;

export type GameResult = Pick<Game, 'lineup' | 'score' | 'tableId' | 'startedAt'>;

export function getResultScoreError(score: Score): string | undefined {
  const isInRange = TEAMS.every(
    (team) => Number.isInteger(score[team]) && score[team] >= 0 && score[team] <= MAX_RESULT_SCORE,
  );
  if (!isInRange) return `Each score must be a whole number from 0 to ${MAX_RESULT_SCORE}`;
  return score.A === score.B ? 'A game cannot end in a tie' : undefined;
}

/** Creates a finished game that has a score and no log. */
export function createResultGame(id: string, result: GameResult, sortKey: number): Game {
  const { lineup, score, tableId, startedAt } = result;
  const scoreError = getResultScoreError(score);
  if (scoreError) throw new UserFacingError(scoreError);
  const rules: Rules = {
    ...DEFAULT_RULES,
    recording: 'resultOnly',
    scoreLimit: Math.min(getLeadingScore(score), SCORE_LIMIT_RANGE.max),
    winByTwo: false,
  };
  return {
    ...createGame(id, { tableId, lineup, rules }, sortKey),
    status: 'Finished',
    score,
    winner: score.A > score.B ? 'A' : 'B',
    startedAt,
  };
}
