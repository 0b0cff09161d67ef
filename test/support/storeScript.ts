import { fetchGame, fetchGamesWithActions, fetchLog } from '../../src/db/games/gameReads';
import { confirmWin, startGame } from '../../src/db/games/gameWrites';
import { recordThrow } from '../../src/db/games/throwWrites';
import { addPlayer } from '../../src/db/players/playerWrites';
import { fetchIds } from '../../src/db/rows';
import type { Store } from '../../src/db/store';
import { requireValue } from '../../src/domain/errors';
import { describeThrow } from '../../src/domain/game/describe';
import { DEFAULT_RULES, type Rules } from '../../src/domain/game/rules';
import type { Lineup } from '../../src/domain/game/teams';
import type { GameWithActions } from '../../src/domain/game/types';

import { findByName } from '../../src/domain/names';
import { DOUBLES, raceTo, parseLineup, parseThrows } from './gameScript';

export const acceptWarnings = () => Promise.resolve(true);
export const declineWarnings = () => Promise.resolve(false);

export async function findOrAddPlayer(store: Store, name: string): Promise<string> {
  const { players } = await store.leagueCache.loadLeague();
  return (findByName(players.values(), name) ?? (await addPlayer(store, name))).id;
}

export async function storeLineup(store: Store, text: string): Promise<Lineup> {
  const names = parseLineup(text);
  const findIds = (team: readonly string[]) =>
    Promise.all(team.map((name) => findOrAddPlayer(store, name)));
  return { A: await findIds(names.A), B: await findIds(names.B) };
}

export async function storeThrows(store: Store, gameId: string, script: string): Promise<void> {
  const { players } = await store.leagueCache.loadLeague();
  const getId = (name: string) =>
    requireValue(findByName(players.values(), name), `player "${name}"`).id;
  for (const thrown of parseThrows(await fetchGame(store.database, gameId), script, getId)) {
    await recordThrow(store, gameId, thrown);
  }
}

export interface GameOptions {
  rules?: Partial<Rules>;
  lineup?: string;
  tableId?: string;
}

/** Starts a game, records `script` in it, and returns its id. */
export async function storeGame(
  store: Store,
  script = '',
  { rules, lineup = DOUBLES, tableId }: GameOptions = {},
): Promise<string> {
  const game = await startGame(store, {
    lineup: await storeLineup(store, lineup),
    rules: { ...DEFAULT_RULES, ...rules },
    tableId: tableId ?? null,
  });
  await storeThrows(store, game.id, script);
  return game.id;
}

/** The limit defaults to one point. */
export async function storeFinishedGame(
  store: Store,
  script = 'Ava point',
  options: GameOptions = {},
): Promise<string> {
  const gameId = await storeGame(store, script, { rules: raceTo(1), ...options });
  await confirmWin(store, gameId);
  return gameId;
}

export async function describeStoredLog(store: Store, gameId: string): Promise<string[]> {
  const { players } = await store.leagueCache.loadLeague();
  return (await fetchLog(store.database, gameId)).map((action) => describeThrow(players, action));
}

/** Reads every game from the database, bypassing the league cache. */
export async function fetchAllGames({ database }: Store): Promise<GameWithActions[]> {
  return fetchGamesWithActions(database, await fetchIds(database, 'games'));
}
