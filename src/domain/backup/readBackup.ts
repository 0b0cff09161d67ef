import { requireValue } from '../errors';
import { listPlayerIds } from '../game/teams';
import type { Game, GameWithActions } from '../game/types';
import { yieldIfNeeded, type ProgressListener } from '../scheduling';
import { getTournamentError } from '../tournament/validation';
import { ArchiveReader, createDamageError } from './ArchiveReader';
import {
  gameFileSchema,
  getGamesEntryName,
  getPhotoEntryName,
  LEAGUE_ENTRY,
  leagueSchema,
  type BackupGame,
  type BackupLeague,
} from './format';
import { decodeActions, decodeGameRecord } from './gameRecords';

/** A backup whose every part has been checked. */
export interface Backup extends BackupLeague {
  /** Decodes on each call, so that only one file's actions are in memory at a time. */
  readonly readGameFile: (index: number) => GameWithActions[];
  readonly readPhoto: (tableId: string) => Uint8Array;
}

function collectUniqueIds(records: readonly { id: string }[], subject: string): Set<string> {
  const ids = new Set(records.map((record) => record.id));
  if (ids.size < records.length) throw createDamageError(`two ${subject} share an id`);
  return ids;
}

function assertReferencesValid(league: BackupLeague, games: readonly Game[]): void {
  const playerIds = collectUniqueIds(league.players, 'players');
  const tableIds = collectUniqueIds(league.tables, 'tables');
  collectUniqueIds(games, 'games');
  collectUniqueIds(league.tournaments, 'tournaments');
  collectUniqueIds(league.imports, 'imports');

  for (const { lineup, tableId } of games) {
    if (
      listPlayerIds(lineup).some((id) => !playerIds.has(id)) ||
      (tableId !== null && !tableIds.has(tableId))
    ) {
      throw createDamageError('a game refers to a missing player or table');
    }
  }
  for (const tournament of league.tournaments) {
    if (
      getTournamentError(tournament) ||
      tournament.entrants.flat().some((id) => !playerIds.has(id))
    ) {
      throw createDamageError(`the teams of ${tournament.name} are not valid`);
    }
  }
}

export async function readBackup(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const archive = new ArchiveReader(bytes);
  await yieldIfNeeded();
  const league = archive.readVerifiedJson(LEAGUE_ENTRY, leagueSchema);

  const gamesByFile: Game[][] = [];
  for (let index = 0; index < league.gameFileCount; index += 1) {
    await yieldIfNeeded();
    const name = getGamesEntryName(index);
    const games = archive.readVerifiedJson(name, gameFileSchema).map(decodeGameRecord);
    if (!games.every((game) => game !== null))
      throw createDamageError(`a game in ${name} does not add up`);
    gamesByFile.push(games);
    onProgress?.((index + 1) / league.gameFileCount);
  }
  for (const table of league.tables) {
    await yieldIfNeeded();
    if (table.hasPhoto) archive.verifyChecksum(getPhotoEntryName(table.id));
  }
  await yieldIfNeeded();
  assertReferencesValid(league, gamesByFile.flat());
  await yieldIfNeeded();

  return {
    ...league,
    readGameFile: (fileIndex) =>
      (archive.readJson(getGamesEntryName(fileIndex)) as BackupGame[]).map((record, index) => ({
        game: requireValue(gamesByFile[fileIndex]?.[index], 'the verified game'),
        actions: decodeActions(record),
      })),
    readPhoto: (tableId) => archive.readBytes(getPhotoEntryName(tableId)),
  };
}
