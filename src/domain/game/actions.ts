import type { Action, TimedThrow } from './types';

export function createAction(id: string, gameId: string, seq: number, thrown: TimedThrow): Action {
  const { type, throwerId, catcherId, team, createdAt } = thrown;
  return { id, gameId, seq, throwerId, type, catcherId, team, createdAt, undone: false };
}

export function selectLog(actions: readonly Action[]): Action[] {
  return actions.filter((action) => !action.undone);
}

/** Field by field, because a generic deep comparison is too slow for every action of a league. */
export function areActionsEqual(first: Action, second: Action): boolean {
  return (
    first.id === second.id &&
    first.seq === second.seq &&
    first.throwerId === second.throwerId &&
    first.type === second.type &&
    first.catcherId === second.catcherId &&
    first.team === second.team &&
    first.createdAt === second.createdAt &&
    first.undone === second.undone
  );
}
