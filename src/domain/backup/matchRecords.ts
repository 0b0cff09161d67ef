import { partition } from 'es-toolkit';
import { remapPlayers } from '../game/remapPlayers';
import type { GameWithActions } from '../game/types';
import type { League, Player, SheetImport, Table } from '../league';
import { findFreeName, getNameKey } from '../names';
import type { Tournament } from '../tournament/types';
import type { BackupLeague } from './format';

interface NamedRecord {
  readonly id: string;
  readonly name: string;
  /** A deleted record holds no claim to its name. */
  readonly deleted?: boolean;
}

/** Matches by id, then by name. No two incoming records ever match the same local one. */
function matchRecords<Incoming extends NamedRecord>(
  local: ReadonlyMap<string, NamedRecord>,
  incoming: readonly Incoming[],
) {
  const [matchedById, others] = partition(incoming, (record) => local.has(record.id));
  const localIds = new Map(matchedById.map(({ id }) => [id, id]));
  const nameHolders = [...local.values()].filter((record) => !record.deleted);
  const takenKeys = new Set(nameHolders.map((record) => getNameKey(record.name)));
  const unclaimedIds = new Map(
    nameHolders.filter(({ id }) => !localIds.has(id)).map(({ id, name }) => [getNameKey(name), id]),
  );

  const added: Incoming[] = [];
  for (const record of others) {
    const key = getNameKey(record.name);
    const localId = unclaimedIds.get(key);
    if (record.deleted) {
      added.push(record);
    } else if (localId === undefined) {
      const name = findFreeName(record.name, takenKeys);
      takenKeys.add(getNameKey(name));
      added.push({ ...record, name });
    } else {
      unclaimedIds.delete(key);
      localIds.set(record.id, localId);
    }
  }
  return { added, mapId: (id: string) => localIds.get(id) ?? id };
}

/** A backup's records, translated to the ids that this phone uses. */
export interface BackupMatch {
  readonly newPlayers: readonly Player[];
  readonly newTables: readonly Table[];
  readonly newImports: readonly SheetImport[];
  readonly tournaments: readonly Tournament[];
  readonly mapTableId: (backupId: string) => string;
  readonly translateGame: (game: GameWithActions) => GameWithActions;
}

export function matchBackup(league: League, backup: BackupLeague): BackupMatch {
  const players = matchRecords(league.players, backup.players);
  const tables = matchRecords(league.tables, backup.tables);
  const keepsPlayerIds = backup.players.every(({ id }) => players.mapId(id) === id);
  return {
    newPlayers: players.added,
    newTables: tables.added.map((table) => ({ ...table, photoUri: null })),
    // Their created ids stay unmapped: a record matched by name was not created by the import.
    newImports: backup.imports.filter(({ id }) => !league.imports.has(id)),
    tournaments: backup.tournaments.map((tournament) => ({
      ...tournament,
      entrants: tournament.entrants.map((playerIds) => playerIds.map(players.mapId)),
      tableIds: tournament.tableIds.map(tables.mapId),
    })),
    mapTableId: tables.mapId,
    translateGame(original) {
      const { game, actions } = keepsPlayerIds ? original : remapPlayers(original, players.mapId);
      return { game: { ...game, tableId: game.tableId && tables.mapId(game.tableId) }, actions };
    },
  };
}
