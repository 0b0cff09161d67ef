import { DEFAULT_RULES } from './game/rules';
import { listPlayerIds } from './game/teams';
import type { Game, GameSetup } from './game/types';
import { memoizeByIdentity } from './memoize';
import { compareNames } from './names';
import type { Tournament } from './tournament/types';

export interface Player {
  readonly id: string;
  readonly name: string;
  readonly createdAt: number;
  readonly archived: boolean;
  /** Names of the players that were merged into this one, which a results sheet may still use. */
  readonly formerNames: readonly string[];
}

export interface Table {
  readonly id: string;
  readonly name: string;
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  readonly photoUri: string | null;
  /** Live Mode rotates the photo by 90 degrees. */
  readonly isPhotoRotated: boolean;
  readonly createdAt: number;
  readonly deleted: boolean;
}

export interface SheetImport {
  readonly id: string;
  readonly fileName: string;
  readonly createdAt: number;
  readonly createdPlayerIds: readonly string[];
  readonly createdTableIds: readonly string[];
}

/** An immutable snapshot of everything except actions. Unchanged parts keep their identity. */
export interface League {
  readonly players: ReadonlyMap<string, Player>;
  readonly tables: ReadonlyMap<string, Table>;
  readonly tournaments: ReadonlyMap<string, Tournament>;
  readonly imports: ReadonlyMap<string, SheetImport>;
  /** Oldest first. */
  readonly games: readonly Game[];
}

export function createPlayer(id: string, name: string, createdAt: number): Player {
  return { id, name, createdAt, archived: false, formerNames: [] };
}

export function compareGames(first: Game, second: Game): number {
  return first.sortKey - second.sortKey || (first.id < second.id ? -1 : 1);
}

export const indexGamesById = memoizeByIdentity(
  (games: readonly Game[]): ReadonlyMap<string, Game> =>
    new Map(games.map((game) => [game.id, game])),
);

export function listActivePlayers(league: League): Player[] {
  return [...league.players.values()].filter((player) => !player.archived);
}

export function listActiveTables(league: League): Table[] {
  return [...league.tables.values()].filter((table) => !table.deleted).sort(compareNames);
}

const indexGamesByPlayer = memoizeByIdentity((games: readonly Game[]) => {
  const gamesByPlayer = new Map<string, Game[]>();
  for (const game of games) {
    for (const playerId of listPlayerIds(game.lineup)) {
      const playerGames = gamesByPlayer.get(playerId);
      if (playerGames) playerGames.push(game);
      else gamesByPlayer.set(playerId, [game]);
    }
  }
  return gamesByPlayer;
});

export function listPlayerGames(games: readonly Game[], playerId: string): readonly Game[] {
  return indexGamesByPlayer(games).get(playerId) ?? [];
}

/** Active players, ordered by their latest game or, without one, their creation. */
export function listPlayersByRecency(league: League): Player[] {
  const getRecency = (player: Player) =>
    listPlayerGames(league.games, player.id).at(-1)?.sortKey ?? player.createdAt;
  return listActivePlayers(league).sort(
    (first, second) => getRecency(second) - getRecency(first) || compareNames(first, second),
  );
}

export function findActiveTable(
  tables: League['tables'],
  tableId: string | null,
): Table | undefined {
  const table = tableId === null ? undefined : tables.get(tableId);
  return table?.deleted ? undefined : table;
}

/** The setup that plays `game` again. A result-only game has no playable rules of its own. */
export function getRepeatSetup(tables: League['tables'], game: Game): GameSetup {
  return {
    lineup: game.lineup,
    tableId: findActiveTable(tables, game.tableId)?.id ?? null,
    rules: game.rules.recording === 'resultOnly' ? DEFAULT_RULES : game.rules,
  };
}

export function getTableLabel(tables: League['tables'], tableId: string | null): string {
  if (tableId === null) return 'No table';
  return findActiveTable(tables, tableId)?.name ?? 'Deleted table';
}
