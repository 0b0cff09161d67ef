import type { Team } from '../domain/game/teams';
import type { ThrowKind } from '../domain/game/throwKinds';
import type { Action } from '../domain/game/types';
import type { Player, SheetImport, Table } from '../domain/league';
import type { Tournament } from '../domain/tournament/types';
import type { Codec } from './rows';

export const playerCodec: Codec<'players', Player> = {
  collection: 'players',
  encodeRow: (player) => ({
    id: player.id,
    name: player.name,
    created_at: player.createdAt,
    archived: player.archived,
    former_names_json: JSON.stringify(player.formerNames),
  }),
  decodeRow: (row) => ({
    id: row.id,
    name: row.name,
    createdAt: row.created_at,
    archived: Boolean(row.archived),
    formerNames: JSON.parse(row.former_names_json) as string[],
  }),
};

export const tableCodec: Codec<'tables', Table> = {
  collection: 'tables',
  encodeRow: (table) => ({
    id: table.id,
    name: table.name,
    photo_uri: table.photoUri,
    is_photo_rotated: table.isPhotoRotated,
    created_at: table.createdAt,
    deleted: table.deleted,
  }),
  decodeRow: (row) => ({
    id: row.id,
    name: row.name,
    photoUri: row.photo_uri,
    isPhotoRotated: Boolean(row.is_photo_rotated),
    createdAt: row.created_at,
    deleted: Boolean(row.deleted),
  }),
};

export const actionCodec: Codec<'actions', Action> = {
  collection: 'actions',
  encodeRow: (action) => ({
    id: action.id,
    game_id: action.gameId,
    seq: action.seq,
    thrower_id: action.throwerId,
    type: action.type,
    catcher_id: action.catcherId,
    team: action.team,
    created_at: action.createdAt,
    undone: action.undone,
  }),
  decodeRow: (row) => ({
    id: row.id,
    gameId: row.game_id,
    seq: row.seq,
    throwerId: row.thrower_id,
    type: row.type as ThrowKind,
    catcherId: row.catcher_id,
    team: row.team as Team,
    createdAt: row.created_at,
    undone: Boolean(row.undone),
  }),
};

export const tournamentCodec: Codec<'tournaments', Tournament> = {
  collection: 'tournaments',
  encodeRow: (tournament) => ({
    id: tournament.id,
    name: tournament.name,
    created_at: tournament.createdAt,
    format: tournament.format,
    rules_json: JSON.stringify(tournament.rules),
    table_ids_json: JSON.stringify(tournament.tableIds),
    entrants_json: JSON.stringify(tournament.entrants),
    links_json: JSON.stringify(tournament.links),
  }),
  decodeRow: (row) => ({
    id: row.id,
    name: row.name,
    createdAt: row.created_at,
    format: row.format as Tournament['format'],
    rules: JSON.parse(row.rules_json) as Tournament['rules'],
    tableIds: JSON.parse(row.table_ids_json) as Tournament['tableIds'],
    entrants: JSON.parse(row.entrants_json) as Tournament['entrants'],
    links: JSON.parse(row.links_json) as Tournament['links'],
  }),
};

export const importCodec: Codec<'imports', SheetImport> = {
  collection: 'imports',
  encodeRow: (sheetImport) => ({
    id: sheetImport.id,
    file_name: sheetImport.fileName,
    created_at: sheetImport.createdAt,
    player_ids_json: JSON.stringify(sheetImport.createdPlayerIds),
    table_ids_json: JSON.stringify(sheetImport.createdTableIds),
  }),
  decodeRow: (row) => ({
    id: row.id,
    fileName: row.file_name,
    createdAt: row.created_at,
    createdPlayerIds: JSON.parse(row.player_ids_json) as string[],
    createdTableIds: JSON.parse(row.table_ids_json) as string[],
  }),
};
