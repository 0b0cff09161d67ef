import { getThrowPoints, listEnabledKinds, type Rules } from './rules';
import { getOpposingTeam, TEAMS, type Team } from './teams';
import type { Game, Score } from './types';

export type WinCondition = Pick<Rules, 'scoreLimit' | 'winByTwo'>;

export function getLeadingScore(score: Score): number {
  return Math.max(score.A, score.B);
}

export function findWinningTeam(score: Score, { scoreLimit, winByTwo }: WinCondition): Team | null {
  const leader = score.A > score.B ? 'A' : 'B';
  const lead = score[leader] - score[getOpposingTeam(leader)];
  return score[leader] >= scoreLimit && lead >= (winByTwo ? 2 : 1) ? leader : null;
}

/** Whether a game under `rules` could end on `score`, rather than earlier or later. */
export function isPossibleFinalScore(score: Score, rules: Rules): boolean {
  const winner = findWinningTeam(score, rules);
  if (!winner) return false;
  const scoresBeforeLastThrow = listEnabledKinds(rules).map((kind) => ({
    ...score,
    [winner]: score[winner] - getThrowPoints(rules, kind),
  }));
  return (
    rules.redemption || scoresBeforeLastThrow.some((previous) => !findWinningTeam(previous, rules))
  );
}

/** The team whose win the scorekeeper can confirm. */
export function findPendingWinner(game: Game): Team | null {
  return game.status === 'InProgress' ? findWinningTeam(game.score, game.rules) : null;
}

export function hasWon({ winner, lineup }: Game, playerId: string): boolean {
  return winner !== null && lineup[winner].includes(playerId);
}

export function isAwaitingConfirmation(game: Game): boolean {
  return findPendingWinner(game) !== null && !game.keepPlaying;
}

export function listTeamsAtGamePoint({ score, rules }: Game): Team[] {
  if (findWinningTeam(score, rules)) return [];
  return TEAMS.filter(
    (team) => findWinningTeam({ ...score, [team]: score[team] + 1 }, rules) === team,
  );
}

/** `keepPlaying` dismisses one win. It resets when that win lapses, so the next one prompts again. */
export function expireKeepPlaying(previous: Game, next: Game): Game {
  return findPendingWinner(previous) === findPendingWinner(next)
    ? next
    : { ...next, keepPlaying: false };
}
