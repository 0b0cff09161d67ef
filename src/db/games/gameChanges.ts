import { areActionsEqual } from '../../domain/game/actions';
import type { Game, GameWithActions } from '../../domain/game/types';
import { listIds } from '../../domain/ids';
import { actionCodec } from '../codecs';
import {
  fetchIds,
  matchAnyOf,
  prepareDelete,
  prepareInsert,
  prepareUpdate,
  type RowChange,
} from '../rows';
import type { Store } from '../store';
import { encodeGameRow, encodeLineupRows } from './gameCodec';

function prepareGameRow(store: Store, operation: RowChange['operation'], game: Game): RowChange {
  return { operation, collection: 'games', row: encodeGameRow(game, store.clock.getTime()) };
}

function prepareLineupRows(operation: RowChange['operation'], game: Game): RowChange[] {
  return encodeLineupRows(game).map((row) => ({ operation, collection: 'game_players', row }));
}

export function prepareGameInsert(store: Store, { game, actions }: GameWithActions): RowChange[] {
  return [
    prepareGameRow(store, 'insert', game),
    ...prepareLineupRows('insert', game),
    ...actions.map((action) => prepareInsert(actionCodec, action)),
  ];
}

/** Updates the game's own row. The lineup and the actions are left as they are. */
export function prepareGameUpdate(store: Store, game: Game): RowChange {
  return prepareGameRow(store, 'update', game);
}

/** Updates the game's row and its lineup, whose team sizes may differ from those of `stored`. */
function prepareLineupUpdate(store: Store, stored: Game, game: Game): RowChange[] {
  const storedIds = encodeLineupRows(stored).map((row) => row.id);
  const rows = encodeLineupRows(game);
  return [
    prepareGameUpdate(store, game),
    ...rows.map((row): RowChange => ({
      operation: storedIds.includes(row.id) ? 'update' : 'insert',
      collection: 'game_players',
      row,
    })),
    ...storedIds
      .filter((id) => !rows.some((row) => row.id === id))
      .map((id) => prepareDelete('game_players', id)),
  ];
}

/** Turns `stored` into `replacement`, writing only the actions that differ. */
export function prepareGameReplace(
  store: Store,
  stored: GameWithActions,
  replacement: GameWithActions,
): RowChange[] {
  const unmatched = new Map(stored.actions.map((action) => [action.id, action]));
  const changes = prepareLineupUpdate(store, stored.game, replacement.game);
  for (const action of replacement.actions) {
    const storedAction = unmatched.get(action.id);
    unmatched.delete(action.id);
    if (!storedAction) changes.push(prepareInsert(actionCodec, action));
    else if (!areActionsEqual(storedAction, action))
      changes.push(prepareUpdate(actionCodec, action));
  }
  return [...changes, ...[...unmatched.keys()].map((id) => prepareDelete('actions', id))];
}

export async function prepareGamesDelete(
  store: Store,
  games: readonly Game[],
): Promise<RowChange[]> {
  const gameIds = listIds(games);
  const actionIds = await fetchIds(store.database, 'actions', matchAnyOf('game_id', gameIds));
  return [
    ...actionIds.map((id) => prepareDelete('actions', id)),
    ...games.flatMap((game) => prepareLineupRows('delete', game)),
    ...gameIds.map((id) => prepareDelete('games', id)),
  ];
}
