import { Q, type Database } from '@nozbe/watermelondb';
import { groupBy } from 'es-toolkit';
import { UserFacingError } from '../../domain/errors';
import type { Action, Game, GameWithActions } from '../../domain/game/types';
import { listIds } from '../../domain/ids';
import { compareGames } from '../../domain/league';
import { actionCodec } from '../codecs';
import { fetchEntities, fetchRows, matchAnyOf } from '../rows';
import { decodeGame } from './gameCodec';

export async function fetchGames(database: Database, ...clauses: Q.Clause[]): Promise<Game[]> {
  const rows = await fetchRows(database, 'games', ...clauses);
  const gameIds = listIds(rows);
  const lineupRows = await fetchRows(database, 'game_players', matchAnyOf('game_id', gameIds));
  const lineupRowsByGame = groupBy(lineupRows, (row) => row.game_id);
  return rows.map((row) => decodeGame(row, lineupRowsByGame[row.id] ?? []));
}

export async function fetchGame(database: Database, gameId: string): Promise<Game> {
  const [game] = await fetchGames(database, Q.where('id', gameId));
  if (!game) throw new UserFacingError('This game was deleted');
  return game;
}

function fetchActiveActions(database: Database, gameId: string, ...clauses: Q.Clause[]) {
  return fetchEntities(
    database,
    actionCodec,
    Q.where('game_id', gameId),
    Q.where('undone', false),
    ...clauses,
  );
}

export function fetchLog(database: Database, gameId: string): Promise<Action[]> {
  return fetchActiveActions(database, gameId, Q.sortBy('seq'));
}

/** The last `count` entries of the log, newest first. */
export function fetchRecentActions(
  database: Database,
  gameId: string,
  count: number,
): Promise<Action[]> {
  return fetchActiveActions(database, gameId, Q.sortBy('seq', Q.desc), Q.take(count));
}

/** Oldest first. Omits ids that match no game. */
export async function fetchGamesWithActions(
  database: Database,
  gameIds: readonly string[],
): Promise<GameWithActions[]> {
  const games = await fetchGames(database, matchAnyOf('id', gameIds));
  const actions = await fetchEntities(
    database,
    actionCodec,
    matchAnyOf('game_id', gameIds),
    Q.sortBy('game_id'),
    Q.sortBy('seq'),
  );
  const actionsByGame = groupBy(actions, (action) => action.gameId);
  return games.sort(compareGames).map((game) => ({ game, actions: actionsByGame[game.id] ?? [] }));
}
