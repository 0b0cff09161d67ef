import { Q, type Database } from '@nozbe/watermelondb';
import { concat, distinctUntilChanged, map, type Observable } from 'rxjs';
import { listPlayerIds } from '../../domain/game/teams';
import type { Action, Game } from '../../domain/game/types';
import { compareGames, type League } from '../../domain/league';
import { playerCodec, tableCodec } from '../codecs';
import { fetchEntityMap, matchAnyOf, observeQuery } from '../rows';
import type { Store } from '../store';
import { fetchGames, fetchLog, fetchRecentActions } from './gameReads';

// The first page and the views of one game bypass the league cache, so their cost is constant.

const FIRST_PAGE_SIZE = 10;
const RECENT_ACTION_COUNT = 10;

/** Games with the players and tables that they refer to. */
export type GamePage = Pick<League, 'games' | 'players' | 'tables'>;

export interface GameView extends Pick<League, 'players' | 'tables'> {
  readonly game: Game;
  readonly actions: readonly Action[];
}

async function fetchGamePage(database: Database, ...clauses: Q.Clause[]): Promise<GamePage> {
  const games = await fetchGames(database, ...clauses);
  const playerIds = games.flatMap((game) => listPlayerIds(game.lineup));
  const tableIds = games.flatMap((game) => game.tableId ?? []);
  const [players, tables] = await Promise.all([
    fetchEntityMap(database, playerCodec, matchAnyOf('id', playerIds)),
    fetchEntityMap(database, tableCodec, matchAnyOf('id', tableIds)),
  ]);
  return { games: games.sort(compareGames), players, tables };
}

/** Emits the newest games first if the league is still to be loaded, then the whole league. */
export function observeGameList({ database, leagueCache }: Store): Observable<GamePage> {
  if (leagueCache.hasLoaded()) return leagueCache.observeLeague();
  const firstPage = fetchGamePage(database, Q.sortBy('sort_key', Q.desc), Q.take(FIRST_PAGE_SIZE));
  return concat(firstPage, leagueCache.observeLeague());
}

function observeGameView(
  database: Database,
  gameId: string,
  fetchActions: () => Promise<Action[]>,
): Observable<GameView | null> {
  return observeQuery(database, ['games', 'players', 'tables'], async () => {
    const [{ games, players, tables }, actions] = await Promise.all([
      fetchGamePage(database, Q.where('id', gameId)),
      fetchActions(),
    ]);
    return games[0] ? { game: games[0], players, tables, actions } : null;
  });
}

/** `actions` holds the last ten, newest first. Emits null if the game does not exist. */
export function observeLiveGame({ database }: Store, gameId: string): Observable<GameView | null> {
  return observeGameView(database, gameId, () =>
    fetchRecentActions(database, gameId, RECENT_ACTION_COUNT),
  );
}

/** `actions` holds the whole log. Emits null if the game does not exist. */
export function observeGameDetail(
  { database }: Store,
  gameId: string,
): Observable<GameView | null> {
  return observeGameView(database, gameId, () => fetchLog(database, gameId));
}

export function observeCanRedo({ redoStack }: Store, gameId: string): Observable<boolean> {
  return redoStack.pipe(
    map((actions) => actions.at(-1)?.gameId === gameId),
    distinctUntilChanged(),
  );
}
