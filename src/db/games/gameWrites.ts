import { UserFacingError } from '../../domain/errors';
import {
  changeRules,
  createGame,
  markFinished,
  markKeepPlaying,
} from '../../domain/game/lifecycle';
import { remapPlayers } from '../../domain/game/remapPlayers';
import type { Rules } from '../../domain/game/rules';
import { listPlayerIds } from '../../domain/game/teams';
import type { Action, Game, GameSetup } from '../../domain/game/types';
import { playerCodec } from '../codecs';
import { commitChanges, fetchEntityMap, matchAnyOf, type RowChange } from '../rows';
import type { Store } from '../store';
import { prepareGameInsert, prepareGameReplace, prepareGameUpdate } from './gameChanges';
import { fetchGame, fetchGamesWithActions, fetchLog } from './gameReads';

/** A form or a rematch can refer to a player who has since been deleted or archived. */
export async function assertPlayersActive(
  store: Store,
  playerIds: readonly string[],
): Promise<void> {
  const players = await fetchEntityMap(store.database, playerCodec, matchAnyOf('id', playerIds));
  for (const playerId of playerIds) {
    const player = players.get(playerId);
    if (!player) throw new UserFacingError('One of these players was deleted');
    if (player.archived)
      throw new UserFacingError(`${player.name} is archived. Restore them first.`);
  }
}

export async function prepareNewGame(store: Store, game: Game): Promise<RowChange[]> {
  await assertPlayersActive(store, listPlayerIds(game.lineup));
  return prepareGameInsert(store, { game, actions: [] });
}

export function startGame(store: Store, setup: GameSetup): Promise<Game> {
  return store.database.write(async () => {
    const game = createGame(store.ids.createId(), setup, store.clock.getTime());
    await commitChanges(store.database, await prepareNewGame(store, game));
    return game;
  });
}

function updateGame(
  store: Store,
  gameId: string,
  transformGame: (game: Game, log: readonly Action[]) => Game,
): Promise<Game> {
  return store.database.write(async () => {
    const game = transformGame(
      await fetchGame(store.database, gameId),
      await fetchLog(store.database, gameId),
    );
    await commitChanges(store.database, [prepareGameUpdate(store, game)]);
    return game;
  });
}

export function confirmWin(store: Store, gameId: string): Promise<Game> {
  return updateGame(store, gameId, markFinished);
}

export function keepPlaying(store: Store, gameId: string): Promise<Game> {
  return updateGame(store, gameId, markKeepPlaying);
}

export function editRules(store: Store, gameId: string, rules: Rules): Promise<Game> {
  return updateGame(store, gameId, (game, log) => changeRules(game, log, rules));
}

export function replaceTable(store: Store, gameId: string, tableId: string | null): Promise<Game> {
  return updateGame(store, gameId, (game) => ({ ...game, tableId }));
}

export async function preparePlayerReplacement(
  store: Store,
  gameIds: readonly string[],
  oldPlayerId: string,
  newPlayerId: string,
): Promise<RowChange[]> {
  const storedGames = await fetchGamesWithActions(store.database, gameIds);
  const mapId = (id: string) => (id === oldPlayerId ? newPlayerId : id);
  return storedGames.flatMap((stored) =>
    prepareGameReplace(store, stored, remapPlayers(stored, mapId)),
  );
}

export function replacePlayer(
  store: Store,
  gameId: string,
  oldPlayerId: string,
  newPlayerId: string,
): Promise<void> {
  return store.database.write(async () => {
    await assertPlayersActive(store, [newPlayerId]);
    await commitChanges(
      store.database,
      await preparePlayerReplacement(store, [gameId], oldPlayerId, newPlayerId),
    );
  });
}
