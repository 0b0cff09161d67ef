import { partition } from 'es-toolkit';
import { listPlayerIds } from '../../domain/game/teams';
import type { Game } from '../../domain/game/types';
import type { ProgressListener } from '../../domain/scheduling';
import { importCodec } from '../codecs';
import { mapGameBatches } from '../games/gameBatches';
import { prepareGamesDelete } from '../games/gameChanges';
import { commitChanges, prepareDelete, prepareUpdate } from '../rows';
import type { Store } from '../store';

function listReferencedIds({ tableId, lineup }: Game): (string | null)[] {
  return [tableId, ...listPlayerIds(lineup)];
}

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
      ...otherGames.flatMap(listReferencedIds),
      ...[...league.tournaments.values()].flatMap(({ tableIds, entrants }) => [
        ...tableIds,
        ...entrants.flat(),
      ]),
      ...[...league.tables.values()].flatMap((table) => (table.photoUri === null ? [] : table.id)),
    ]);
    // A later import inherits the records that it still uses, and removes them when it is reverted.
    const otherImports = [...league.imports.values()]
      .filter((other) => other !== sheetImport)
      .map((other) => {
        const ids = new Set(
          otherGames.filter((game) => game.importId === other.id).flatMap(listReferencedIds),
        );
        return {
          ...other,
          createdPlayerIds: [
            ...other.createdPlayerIds,
            ...sheetImport.createdPlayerIds.filter((id) => ids.has(id)),
          ],
          createdTableIds: [
            ...other.createdTableIds,
            ...sheetImport.createdTableIds.filter((id) => ids.has(id)),
          ],
        };
      });
    // The import's own record goes last, so an interrupted run can be repeated.
    await commitChanges(store.database, [
      ...sheetImport.createdPlayerIds
        .filter((id) => !usedIds.has(id))
        .map((id) => prepareDelete('players', id)),
      ...sheetImport.createdTableIds
        .filter((id) => !usedIds.has(id))
        .map((id) => prepareDelete('tables', id)),
      ...otherImports.map((other) => prepareUpdate(importCodec, other)),
      prepareDelete('imports', importId),
    ]);
  });
}
