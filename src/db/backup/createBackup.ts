import { omit } from 'es-toolkit';
import { ArchiveWriter } from '../../domain/backup/ArchiveWriter';
import { getGamesEntryName, getPhotoEntryName, LEAGUE_ENTRY } from '../../domain/backup/format';
import { encodeGameRecord } from '../../domain/backup/gameRecords';
import { listIds } from '../../domain/ids';
import type { Table } from '../../domain/league';
import { yieldIfNeeded, type ProgressListener } from '../../domain/scheduling';
import { formatIsoDate } from '../../domain/sheet/dates';
import type { OutgoingFile } from '../../services';
import { mapGameBatches } from '../games/gameBatches';
import { fetchGamesWithActions } from '../games/gameReads';
import type { Store } from '../store';

async function addPhotos(store: Store, archive: ArchiveWriter, tables: Iterable<Table>) {
  const records = [];
  for (const table of tables) {
    const jpeg = table.photoUri === null ? null : await store.photoStore.readPhoto(table.photoUri);
    if (jpeg) archive.addBytes(getPhotoEntryName(table.id), jpeg);
    records.push({ ...omit(table, ['photoUri']), hasPhoto: jpeg !== null });
    await yieldIfNeeded();
  }
  return records;
}

/** Holds the work queue, so the file describes one consistent state. */
export function createBackup(
  store: Store,
  onProgress?: ProgressListener,
): Promise<OutgoingFile & { createdAt: number }> {
  return store.database.read(async () => {
    const createdAt = store.clock.getTime();
    const league = await store.leagueCache.loadLeague();
    const archive = new ArchiveWriter();
    const gameFiles = await mapGameBatches(
      league.games,
      async (batch, index) => {
        const games = await fetchGamesWithActions(store.database, listIds(batch));
        archive.addJson(getGamesEntryName(index), games.map(encodeGameRecord));
      },
      onProgress,
    );
    archive.addJson(LEAGUE_ENTRY, {
      createdAt,
      gameFileCount: gameFiles.length,
      players: [...league.players.values()],
      tables: await addPhotos(store, archive, league.tables.values()),
      tournaments: [...league.tournaments.values()],
      imports: [...league.imports.values()],
    });
    const name = `beer-die-backup-${formatIsoDate(createdAt)}.zip`;
    return { name, mimeType: 'application/zip', chunks: archive.finishArchive(), createdAt };
  });
}
