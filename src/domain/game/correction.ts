import { UserFacingError } from '../errors';
import { formatCount } from '../format';
import { describeWinnerChange, formatScore } from './describe';
import { markFinished, markReopened } from './lifecycle';
import { applyThrow, replayLog } from './scoring';
import { getThrowError } from './throws';
import type { Action, Game, Throw, TimedThrow } from './types';
import { expireKeepPlaying, findPendingWinner, findWinningTeam } from './winning';

export type Correction =
  | { readonly operation: 'remove'; readonly actionId: string }
  | {
      readonly operation: 'replace' | 'insertBefore' | 'insertAfter';
      readonly actionId: string;
      readonly thrown: Throw;
    };

interface CorrectionPlan {
  readonly game: Game;
  readonly retiredActions: readonly Action[];
  /** Replacements for `retiredActions`, to be stored from the original game's `nextSeq` on. */
  readonly rewrittenThrows: readonly TimedThrow[];
  /** User-facing consequences that require confirmation. */
  readonly warnings: readonly string[];
}

/** Returns the throws that take the position of `target` in the corrected log. */
function listReplacements(target: Action, correction: Correction): TimedThrow[] {
  if (correction.operation === 'remove') return [];
  const thrown = { ...correction.thrown, createdAt: target.createdAt };
  switch (correction.operation) {
    case 'replace':
      return [thrown];
    case 'insertBefore':
      return [thrown, target];
    case 'insertAfter':
      return [target, thrown];
  }
}

/** Without redemption, no throw can follow the first winning throw. */
function truncateAfterWin(game: Game, log: readonly TimedThrow[]): readonly TimedThrow[] {
  if (game.rules.redemption) return log;
  let state = replayLog(game, []);
  for (const thrown of log) {
    state = applyThrow(state, thrown);
    if (findWinningTeam(state.score, game.rules)) break;
  }
  return log.slice(0, state.tally.logLength);
}

function replayWithStatus(game: Game, log: readonly TimedThrow[]): Game {
  const replayed = replayLog(game, log);
  if (game.status !== 'Finished') return expireKeepPlaying(game, replayed);
  const reopened = markReopened(replayed);
  return findPendingWinner(reopened) ? markFinished(reopened, log) : reopened;
}

function listWarnings(original: Game, corrected: Game, droppedCount: number): string[] {
  const warnings: string[] = [];
  const score = formatScore(corrected.score);
  const originalWinner = findWinningTeam(original.score, original.rules);
  const correctedWinner = findWinningTeam(corrected.score, corrected.rules);
  if (originalWinner && correctedWinner && originalWinner !== correctedWinner) {
    warnings.push(describeWinnerChange(corrected.score, correctedWinner));
  }
  if (original.status === 'Finished' && !correctedWinner) {
    warnings.push(`Nobody has won at ${score}, so the game goes back to In progress.`);
  }
  if (droppedCount > 0) {
    warnings.push(
      `The game ends earlier, at ${score}. This removes the ${formatCount(droppedCount, 'throw')} after that.`,
    );
  }
  return warnings;
}

export function planCorrection(
  game: Game,
  log: readonly Action[],
  correction: Correction,
): CorrectionPlan {
  const index = log.findIndex((action) => action.id === correction.actionId);
  const target = log[index];
  if (!target) throw new UserFacingError('That throw is no longer in the log');
  const throwError = correction.operation !== 'remove' && getThrowError(game, correction.thrown);
  if (throwError) throw new UserFacingError(throwError);

  const editedLog = [
    ...log.slice(0, index),
    ...listReplacements(target, correction),
    ...log.slice(index + 1),
  ];
  const correctedLog = truncateAfterWin(game, editedLog);
  const rewrittenThrows = correctedLog.slice(index);
  const corrected = replayWithStatus(game, correctedLog);
  return {
    game: { ...corrected, nextSeq: game.nextSeq + rewrittenThrows.length },
    retiredActions: log.slice(index),
    rewrittenThrows,
    warnings: listWarnings(game, corrected, editedLog.length - correctedLog.length),
  };
}
