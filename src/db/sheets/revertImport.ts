import { partition } from 'es-toolkit';
import { listPlayerIds } from '../../domain/game/teams';
import type { ProgressListener } from '../../domain/scheduling';
import { mapGameBatches } from '../games/gameBatches';
import { prepareGamesDelete } from '../games/gameChanges';
import { commitChanges, prepareDelete } from '../rows';
import type { Store } from '../store';

/** Deletes an import's games, and those of its players and tables that nothing else uses. */
export function revertImport(
  store: Store,
  importId: string,
  onProgress?: ProgressListener,
): Promise<void> {
  return store.database.write(async () => {
    const league = await store.leagueCache.loadLeague();
    const sheetImport = league.imports.get(importId);
    if (!sheetImport) return;

    const [importedGames, otherGames] = partition(
      league.games,
      (game) => game.importId === importId,
    );
    await mapGameBatches(
      importedGames,
      async (batch) => commitChanges(store.database, await prepareGamesDelete(store, batch)),
      onProgress,
    );

    const usedIds = new Set([
      ...otherGames.flatMap((game) => [game.tableId, ...listPlayerIds(game.lineup)]),
      ...[...league.tournaments.values()].flatMap(({ tableIds, entrants }) => [
        ...tableIds,
        ...entrants.flat(),
      ]),
      ...[...league.tables.values()].flatMap((table) => (table.photoUri === null ? [] : table.id)),
    ]);
    // The import's own record goes last, so an interrupted run can be repeated.
    await commitChanges(store.database, [
      ...sheetImport.createdPlayerIds
        .filter((id) => !usedIds.has(id))
        .map((id) => prepareDelete('players', id)),
      ...sheetImport.createdTableIds
        .filter((id) => !usedIds.has(id))
        .map((id) => prepareDelete('tables', id)),
      prepareDelete('imports', importId),
    ]);
  });
}
