import { omit } from 'es-toolkit';
import { createAction, selectLog } from '../game/actions';
import { getResultScoreError } from '../game/result';
import { createEmptyTally, replayLog } from '../game/scoring';
import { getLineupError, listPlayerIds, mapTeams, TEAMS } from '../game/teams';
import { getThrowError } from '../game/throws';
import type { Action, Game, GameWithActions } from '../game/types';
import { findPendingWinner, findWinningTeam } from '../game/winning';
import { isTimestamp, type BackupGame } from './format';

export function encodeGameRecord({ game, actions }: GameWithActions): BackupGame {
  const playerIds: (string | null)[] = listPlayerIds(game.lineup);
  return {
    ...omit(game, ['tally', 'nextSeq']),
    lineup: mapTeams((team) => [...game.lineup[team]]),
    actions: actions.map((action) => [
      action.type,
      action.team,
      playerIds.indexOf(action.throwerId),
      playerIds.indexOf(action.catcherId),
      action.createdAt - game.sortKey,
      action.undone,
    ]),
  };
}

export function decodeActions(record: BackupGame): Action[] {
  const playerIds = listPlayerIds(record.lineup);
  return record.actions.map(([type, team, throwerIndex, catcherIndex, elapsed, undone], index) => {
    const action = createAction(record.id, index + 1, {
      type,
      team,
      createdAt: record.sortKey + elapsed,
      throwerId: playerIds[throwerIndex] ?? null,
      catcherId: playerIds[catcherIndex] ?? null,
    });
    return undone ? { ...action, undone } : action;
  });
}

function areActionsValid(game: Game, actions: readonly Action[]): boolean {
  return actions.every(
    (action) =>
      isTimestamp(action.createdAt) &&
      // An undone throw may be of a kind that was switched off later.
      (action.undone || !getThrowError(game, action)),
  );
}

function isOutcomeValid(game: Game): boolean {
  const isFinished = game.status === 'Finished';
  if (game.rules.recording === 'resultOnly' && (!isFinished || getResultScoreError(game.score)))
    return false;
  if (game.keepPlaying && !findPendingWinner(game)) return false;
  return isFinished
    ? game.winner !== null && game.winner === findWinningTeam(game.score, game.rules)
    : game.winner === null;
}

/** Replays the record's log. Returns null if the record is not a game that the app could produce. */
export function decodeGameRecord(record: BackupGame): Game | null {
  const declared: Game = {
    ...omit(record, ['actions']),
    nextSeq: record.actions.length + 1,
    tally: createEmptyTally(record.lineup),
  };
  const actions = decodeActions(record);
  if (getLineupError(declared.lineup) || !areActionsValid(declared, actions)) return null;
  const game = replayLog(declared, selectLog(actions));
  const isScoreCorrect = TEAMS.every((team) => game.score[team] === declared.score[team]);
  return isScoreCorrect && isOutcomeValid(game) ? game : null;
}
