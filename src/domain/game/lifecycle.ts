import { UserFacingError } from '../errors';
import { assertValidRules, isKindEnabled, type Rules } from './rules';
import { applyThrow, createEmptyTally, getScoringTeam, replayLog } from './scoring';
import { getLineupError } from './teams';
import { THROW_KINDS } from './throwKinds';
import { getThrowError } from './throws';
import type { Game, GameSetup, Throw, TimedThrow } from './types';
import {
  expireKeepPlaying,
  findPendingWinner,
  getLeadingScore,
  isAwaitingConfirmation,
} from './winning';

export function createGame(id: string, { tableId, lineup, rules }: GameSetup, now: number): Game {
  assertValidRules(rules);
  const lineupError = getLineupError(lineup);
  if (lineupError) throw new UserFacingError(lineupError);
  return {
    id,
    tableId,
    lineup,
    rules,
    status: 'InProgress',
    score: { A: 0, B: 0 },
    tally: createEmptyTally(lineup),
    winner: null,
    startedAt: now,
    endedAt: null,
    sortKey: now,
    nextSeq: 1,
    keepPlaying: false,
    importId: null,
  };
}

function assertInProgress(game: Game): void {
  if (game.status !== 'InProgress') throw new UserFacingError('This game is over');
}

export function appendThrow(game: Game, thrown: Throw): Game {
  assertInProgress(game);
  if (isAwaitingConfirmation(game)) throw new UserFacingError('Confirm the win or undo it first');
  const throwError = getThrowError(game, thrown);
  if (throwError) throw new UserFacingError(throwError);
  return expireKeepPlaying(game, { ...applyThrow(game, thrown), nextSeq: game.nextSeq + 1 });
}

export function removeLastThrow(game: Game, log: readonly Throw[]): Game {
  assertInProgress(game);
  return expireKeepPlaying(game, replayLog(game, log.slice(0, -1)));
}

export function markFinished(game: Game, log: readonly TimedThrow[]): Game {
  assertInProgress(game);
  const winner = findPendingWinner(game);
  if (!winner) throw new UserFacingError('No team has won yet');
  const winningThrow = log.findLast((thrown) => getScoringTeam(thrown) === winner);
  return {
    ...game,
    status: 'Finished',
    winner,
    endedAt: winningThrow?.createdAt ?? null,
    keepPlaying: false,
  };
}

export function markKeepPlaying(game: Game): Game {
  if (!game.rules.redemption || !findPendingWinner(game)) {
    throw new UserFacingError('There is no win to play on from');
  }
  return { ...game, keepPlaying: true };
}

export function markAbandoned(game: Game, now: number): Game {
  assertInProgress(game);
  return { ...game, status: 'Abandoned', endedAt: now, keepPlaying: false };
}

export function markReopened(game: Game): Game {
  if (game.rules.recording === 'resultOnly') {
    throw new UserFacingError('This game has only a result, so there is nothing to reopen');
  }
  return { ...game, status: 'InProgress', winner: null, endedAt: null };
}

/** Returns the user-facing reason why the rules can no longer be edited. */
export function getRulesLockReason({ score, rules }: Game): string | undefined {
  return getLeadingScore(score) >= rules.scoreLimit
    ? `The rules are locked because a team has reached the limit of ${rules.scoreLimit}`
    : undefined;
}

export function changeRules(game: Game, log: readonly Throw[], rules: Rules): Game {
  assertInProgress(game);
  assertValidRules(rules);
  const lockReason = getRulesLockReason(game);
  if (lockReason) throw new UserFacingError(lockReason);

  if (rules.recording !== game.rules.recording && log.length > 0) {
    throw new UserFacingError('Points only cannot be switched on or off after the first throw');
  }
  const disabledThrow = log.find((thrown) => !isKindEnabled(rules, thrown.type));
  if (disabledThrow) {
    throw new UserFacingError(
      `This game already has a ${THROW_KINDS[disabledThrow.type].label}, which these rules leave out`,
    );
  }
  const changed = replayLog({ ...game, rules }, log);
  const leadingScore = getLeadingScore(changed.score);
  if (rules.scoreLimit <= leadingScore) {
    throw new UserFacingError(`The limit must be above the leading score of ${leadingScore}`);
  }
  return changed;
}
