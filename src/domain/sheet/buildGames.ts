import { parseISO } from 'date-fns';
import { memoize } from 'es-toolkit';
import { requireValue } from '../errors';
import { createResultGame } from '../game/result';
import { mapTeams } from '../game/teams';
import type { Game } from '../game/types';
import type { Player, Table } from '../league';
import { getNameKey } from '../names';
import { mapInSlices } from '../scheduling';
import type { IdentifiedGame } from './gameIdentity';

/** Keys below this are counters for undated games. It is 12 January 1970 as a timestamp. */
const MAX_UNDATED_SORT_KEY = 1e9;

/** Local noon, so that the calendar date survives a change of time zone. */
export function getNoonTimestamp(isoDate: string): number {
  return parseISO(`${isoDate}T12:00`).getTime();
}

/**
 * Returns a function that gives consecutive results their sort keys. Results of one day keep their
 * order. An undated one follows the previous result or, without one, precedes all dated games.
 */
export function createSortKeyAllocator(
  storedGames: readonly Game[],
): (startedAt: number | null) => number {
  const usedKeys = new Set(storedGames.map((game) => game.sortKey));
  const lastKeysByDay = new Map<number, number>();
  let sortKey = storedGames.findLast((game) => game.sortKey < MAX_UNDATED_SORT_KEY)?.sortKey ?? 0;
  return (startedAt) => {
    if (startedAt !== null) sortKey = lastKeysByDay.get(startedAt) ?? startedAt;
    while (usedKeys.has(sortKey)) sortKey += 1;
    usedKeys.add(sortKey);
    if (startedAt !== null) lastKeysByDay.set(startedAt, sortKey);
    return sortKey;
  };
}

function createIdLookup(items: readonly (Player | Table)[]): (name: string) => string {
  const idsByKey = new Map(items.map(({ id, name }) => [getNameKey(name), id]));
  return memoize((name: string) =>
    requireValue(idsByKey.get(getNameKey(name)), `the id of "${name}"`),
  );
}

interface ImportTarget {
  readonly importId: string;
  /** Includes the players and tables that the import creates. */
  readonly players: readonly Player[];
  readonly tables: readonly Table[];
  readonly storedGames: readonly Game[];
}

export function buildImportedGames(
  sheetGames: readonly IdentifiedGame[],
  target: ImportTarget,
): Promise<Game[]> {
  const getPlayerId = createIdLookup(target.players);
  const getTableId = createIdLookup(target.tables);
  const getTimestamp = memoize(getNoonTimestamp);
  const allocateSortKey = createSortKeyAllocator(target.storedGames);
  return mapInSlices(sheetGames, ({ id, date, names, score, tableName }) => {
    const startedAt = date === null ? null : getTimestamp(date);
    const lineup = mapTeams((team) => names[team].map(getPlayerId));
    const tableId = tableName === null ? null : getTableId(tableName);
    const game = createResultGame(
      id,
      { lineup, score, tableId, startedAt },
      allocateSortKey(startedAt),
    );
    return { ...game, importId: target.importId };
  });
}
