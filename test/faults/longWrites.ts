import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { range } from 'es-toolkit';
import { restoreBackup } from '../../src/db/backup/restoreBackup';
import { deleteGame } from '../../src/db/games/revisionWrites';
import { mergePlayers } from '../../src/db/players/mergePlayers';
import { revertImport } from '../../src/db/sheets/revertImport';
import type { Store } from '../../src/db/store';
import { readBackup } from '../../src/domain/backup/readBackup';
import { importContent } from '../support/sheets';
import { acceptWarnings, findOrAddPlayer } from '../support/storeScript';

export const BACKUP_FILE_NAME = 'backup.zip';

export function buildLongSheet(namePrefix: string): string {
  return [
    'Home,Away,Result',
    ...range(400).map((index) => `${namePrefix} ${index % 9},Ben,21-${index % 20}`),
  ].join('\n');
}

/** Writes of several batches. Running one again after an interruption must complete it. */
export const LONG_WRITES: Record<string, (store: Store, directory: string) => Promise<unknown>> = {
  restore: async (store, directory) =>
    restoreBackup(store, await readBackup(await readFile(path.join(directory, BACKUP_FILE_NAME)))),
  import: (store) => importContent(store, buildLongSheet('Visitor')),
  merge: async (store) =>
    mergePlayers(store, await findOrAddPlayer(store, 'Ava'), await findOrAddPlayer(store, 'Eva')),
  async revertImport(store) {
    for (const importId of (await store.leagueCache.loadLeague()).imports.keys())
      await revertImport(store, importId);
  },
  async deleteGames(store) {
    for (const { id, tally } of (await store.leagueCache.loadLeague()).games) {
      if (tally.logLength > 0) await deleteGame(store, id, acceptWarnings);
    }
  },
};
