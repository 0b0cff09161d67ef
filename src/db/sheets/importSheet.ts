import { listIds } from '../../domain/ids';
import { createPlayer, listActiveTables, type SheetImport } from '../../domain/league';
import type { ProgressListener } from '../../domain/scheduling';
import { buildImportedGames } from '../../domain/sheet/buildGames';
import { planImport, type NameAliases } from '../../domain/sheet/planImport';
import type { SheetGame } from '../../domain/sheet/types';
import { importCodec, playerCodec, tableCodec } from '../codecs';
import { mapGameBatches } from '../games/gameBatches';
import { prepareGameInsert } from '../games/gameChanges';
import { commitChanges, prepareInsert } from '../rows';
import type { Store } from '../store';

interface ImportRequest {
  readonly fileName: string;
  readonly games: readonly SheetGame[];
  readonly aliases?: NameAliases;
}

/** Resolves to the number of games added. After an interruption, a second run adds the rest. */
export function importSheet(
  store: Store,
  request: ImportRequest,
  onProgress?: ProgressListener,
): Promise<number> {
  return store.database.write(async () => {
    const league = await store.leagueCache.loadLeague();
    const plan = await planImport(league, request.games, request.aliases);
    if (plan.newGames.length === 0) return 0;

    const createdAt = store.clock.getTime();
    const players = plan.newPlayerNames.map((name) =>
      createPlayer(store.ids.createId(), name, createdAt),
    );
    const tables = plan.newTableNames.map((name) => ({
      id: store.ids.createId(),
      name,
      createdAt,
      photoUri: null,
      isPhotoRotated: false,
      deleted: false,
    }));
    const sheetImport: SheetImport = {
      id: store.ids.createId(),
      fileName: request.fileName,
      createdAt,
      createdPlayerIds: listIds(players),
      createdTableIds: listIds(tables),
    };
    const games = await buildImportedGames(plan.newGames, {
      importId: sheetImport.id,
      players: [...league.players.values(), ...players],
      tables: [...listActiveTables(league), ...tables],
      storedGames: league.games,
    });

    await commitChanges(store.database, [
      prepareInsert(importCodec, sheetImport),
      ...players.map((player) => prepareInsert(playerCodec, player)),
      ...tables.map((table) => prepareInsert(tableCodec, table)),
    ]);
    await mapGameBatches(
      games,
      (batch) =>
        commitChanges(
          store.database,
          batch.flatMap((game) => prepareGameInsert(store, { game, actions: [] })),
        ),
      onProgress,
    );
    return games.length;
  });
}
