import type { Action, TimedThrow } from './types';

/**
 * The id extends the game's id. A seq is never reused, so it is unique, and the actions of one game
 * stay adjacent in the primary key index however large the league grows.
 */
export function createAction(gameId: string, seq: number, thrown: TimedThrow): Action {
  const { type, throwerId, catcherId, team, createdAt } = thrown;
  return {
    id: `${gameId}S${seq}`,
    gameId,
    seq,
    throwerId,
    type,
    catcherId,
    team,
    createdAt,
    undone: false,
  };
}

export function selectLog(actions: readonly Action[]): Action[] {
  return actions.filter((action) => !action.undone);
}

/** Field by field, because a generic deep comparison is too slow for every action of a league. */
export function areActionsEqual(first: Action, second: Action): boolean {
  return (
    first.id === second.id &&
    first.throwerId === second.throwerId &&
    first.type === second.type &&
    first.catcherId === second.catcherId &&
    first.team === second.team &&
    first.createdAt === second.createdAt &&
    first.undone === second.undone
  );
}
