import { isEqual, omit } from 'es-toolkit';
import { matchBackup, type BackupMatch } from '../../domain/backup/matchRecords';
import type { Backup } from '../../domain/backup/readBackup';
import { areActionsEqual } from '../../domain/game/actions';
import type { Game, GameWithActions } from '../../domain/game/types';
import { listIds } from '../../domain/ids';
import type { League } from '../../domain/league';
import { yieldIfNeeded, type ProgressListener } from '../../domain/scheduling';
import {
  mergeTournaments,
  selectConflictingTournaments,
} from '../../domain/tournament/mergeTournaments';
import type { Tournament } from '../../domain/tournament/types';
import { fetchGamesWithActions } from '../games/gameReads';
import type { Store } from '../store';

interface GameConflict {
  readonly stored: Game;
  readonly incoming: Game;
}

/** `players` and `tables` are this phone's, with those that the restore adds. */
export interface RestorePlan extends Pick<League, 'players' | 'tables'> {
  readonly match: BackupMatch;
  readonly newGameCount: number;
  readonly identicalGameCount: number;
  readonly conflicts: readonly GameConflict[];
  readonly tournamentConflicts: readonly Tournament[];
  readonly newPhotoCount: number;
  /** Tournaments that are new or gain results. */
  readonly changedTournamentCount: number;
}

/** Two phones that import the same sheet give a game different values for these. */
const PHONE_SPECIFIC_FIELDS = ['importId', 'sortKey'] as const;

function areGamesEqual(first: GameWithActions, second: GameWithActions): boolean {
  return (
    isEqual(omit(first.game, PHONE_SPECIFIC_FIELDS), omit(second.game, PHONE_SPECIFIC_FIELDS)) &&
    first.actions.every((action, index) => {
      const other = second.actions[index];
      return other !== undefined && areActionsEqual(action, other);
    })
  );
}

/** The backup's tables whose photo this phone lacks. */
export async function listMissingPhotos(
  store: Store,
  league: League,
  backup: Backup,
  match: BackupMatch,
): Promise<Backup['tables']> {
  const storedPaths = new Set<string | null>(await store.photoStore.listPhotos());
  return backup.tables.filter(({ id, hasPhoto }) => {
    const local = league.tables.get(match.mapTableId(id));
    return hasPhoto && (!local || (!local.deleted && !storedPaths.has(local.photoUri)));
  });
}

/** Describes what `restoreBackup` would do, and writes nothing. */
export async function planRestore(
  store: Store,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestorePlan> {
  const league = await store.leagueCache.loadLeague();
  const match = matchBackup(league, backup);
  const newGames: Game[] = [];
  const conflicts: GameConflict[] = [];
  let identicalGameCount = 0;

  for (let index = 0; index < backup.gameFileCount; index += 1) {
    const incomingGames = backup.readGameFile(index).map(match.translateGame);
    const storedGames = await fetchGamesWithActions(
      store.database,
      listIds(incomingGames.map(({ game }) => game)),
    );
    for (const incoming of incomingGames) {
      const stored = storedGames.find(({ game }) => game.id === incoming.game.id);
      if (!stored) newGames.push(incoming.game);
      else if (areGamesEqual(stored, incoming)) identicalGameCount += 1;
      else conflicts.push({ stored: stored.game, incoming: incoming.game });
    }
    onProgress?.((index + 1) / backup.gameFileCount);
    await yieldIfNeeded();
  }

  const changedTournaments = await mergeTournaments(
    { ...league, games: [...league.games, ...newGames] },
    match.tournaments,
  );
  return {
    match,
    players: new Map(
      [...league.players.values(), ...match.newPlayers].map((player) => [player.id, player]),
    ),
    tables: new Map(
      [...league.tables.values(), ...match.newTables].map((table) => [table.id, table]),
    ),
    newGameCount: newGames.length,
    identicalGameCount,
    conflicts,
    tournamentConflicts: selectConflictingTournaments(league, match.tournaments),
    newPhotoCount: (await listMissingPhotos(store, league, backup, match)).length,
    changedTournamentCount: changedTournaments.length,
  };
}
