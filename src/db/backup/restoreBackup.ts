import { matchBackup, type BackupMatch } from '../../domain/backup/matchRecords';
import type { Backup } from '../../domain/backup/readBackup';
import { requireValue } from '../../domain/errors';
import type { GameWithActions } from '../../domain/game/types';
import { indexGamesById } from '../../domain/league';
import { yieldIfNeeded, type ProgressListener } from '../../domain/scheduling';
import { mergeTournaments } from '../../domain/tournament/mergeTournaments';
import { importCodec, playerCodec, tableCodec, tournamentCodec } from '../codecs';
import { prepareGameInsert, prepareGameReplace } from '../games/gameChanges';
import { fetchGamesWithActions } from '../games/gameReads';
import { commitChanges, prepareInsert, prepareUpdate, type RowChange } from '../rows';
import type { Store } from '../store';
import { saveNewPhoto, writeWithPhotoCleanup } from '../tables/photoFiles';
import { listMissingPhotos } from './planRestore';

async function restorePhotos(store: Store, backup: Backup, match: BackupMatch): Promise<void> {
  const league = await store.leagueCache.loadLeague();
  for (const { id, isPhotoRotated } of await listMissingPhotos(store, league, backup, match)) {
    const table = requireValue(league.tables.get(match.mapTableId(id)), 'the restored table');
    const photoUri = await saveNewPhoto(store, backup.readPhoto(id));
    await commitChanges(store.database, [
      prepareUpdate(tableCodec, { ...table, photoUri, isPhotoRotated }),
    ]);
    await yieldIfNeeded();
  }
}

async function prepareOverwrite(store: Store, incoming: GameWithActions): Promise<RowChange[]> {
  const storedGames = await fetchGamesWithActions(store.database, [incoming.game.id]);
  return storedGames.flatMap((stored) => prepareGameReplace(store, stored, incoming));
}

async function restoreTournaments(
  store: Store,
  match: BackupMatch,
  overwrittenIds: readonly string[],
): Promise<void> {
  const league = await store.leagueCache.loadLeague();
  const changes = (await mergeTournaments(league, match.tournaments, overwrittenIds)).map(
    (tournament) =>
      league.tournaments.has(tournament.id)
        ? prepareUpdate(tournamentCodec, tournament)
        : prepareInsert(tournamentCodec, tournament),
  );
  await commitChanges(store.database, changes);
}

/**
 * Adds what the league lacks, and overwrites only the records in `overwrittenIds`. Each record is
 * written after those that it refers to, so the league is sound after every batch.
 */
export function restoreBackup(
  store: Store,
  backup: Backup,
  overwrittenIds: readonly string[] = [],
  onProgress?: ProgressListener,
): Promise<void> {
  return writeWithPhotoCleanup(store, async () => {
    const league = await store.leagueCache.loadLeague();
    const storedGames = indexGamesById(league.games);
    const match = matchBackup(league, backup);
    await commitChanges(store.database, [
      ...match.newPlayers.map((player) => prepareInsert(playerCodec, player)),
      ...match.newTables.map((table) => prepareInsert(tableCodec, table)),
      ...match.newImports.map((sheetImport) => prepareInsert(importCodec, sheetImport)),
    ]);
    await restorePhotos(store, backup, match);

    for (let index = 0; index < backup.gameFileCount; index += 1) {
      const changes: RowChange[][] = [];
      for (const incoming of backup.readGameFile(index).map(match.translateGame)) {
        if (!storedGames.has(incoming.game.id)) changes.push(prepareGameInsert(store, incoming));
        else if (overwrittenIds.includes(incoming.game.id))
          changes.push(await prepareOverwrite(store, incoming));
      }
      await commitChanges(store.database, changes.flat());
      onProgress?.((index + 1) / backup.gameFileCount);
      await yieldIfNeeded();
    }
    await restoreTournaments(store, match, overwrittenIds);
  });
}
