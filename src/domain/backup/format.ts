import { z } from 'zod';
import { MEGABYTE, type SizeLimit } from '../files';
import { rulesSchema } from '../game/rules';
import { MAX_TEAM_SIZE, TEAMS } from '../game/teams';
import { ALL_KINDS } from '../game/throwKinds';
import { GAME_STATUSES } from '../game/types';
import { ID_PATTERN } from '../ids';
import { getNameError, normalizeName } from '../names';
import { TOURNAMENT_FORMATS } from '../tournament/types';

// docs/files-and-privacy.md describes this format. A change to it needs a new BACKUP_VERSION.

export const BACKUP_FORMAT = 'beer-die-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_SIZE_LIMIT: SizeLimit = { subject: 'a backup', maxBytes: 200 * MEGABYTE };

export const MANIFEST_ENTRY = 'manifest.json';
export const LEAGUE_ENTRY = 'league.json';
export const getGamesEntryName = (index: number) => `games/${index}.json`;
export const getPhotoEntryName = (tableId: string) => `photos/${tableId}.jpg`;

const MAX_TIMESTAMP = Date.UTC(9999, 0);

const id = z.string().regex(ID_PATTERN);
const timestamp = z.int().min(0).max(MAX_TIMESTAMP);
const count = z.int().min(0);
const name = z.string().refine((value) => value === normalizeName(value) && !getNameError(value));
const teamMembers = z.array(id).min(1).max(MAX_TEAM_SIZE);

export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});
export const manifestSchema = manifestHeaderSchema.extend({
  checksums: z.record(z.string(), count),
});

const linkSchema = z.object({ matchId: count, entrantIndexes: z.object({ A: count, B: count }) });

export const leagueSchema = z.object({
  createdAt: timestamp,
  gameFileCount: count,
  players: z.array(
    z.object({ id, name, createdAt: timestamp, archived: z.boolean(), formerNames: z.array(name) }),
  ),
  tables: z.array(
    z.object({
      id,
      name,
      createdAt: timestamp,
      deleted: z.boolean(),
      isPhotoRotated: z.boolean(),
      hasPhoto: z.boolean(),
    }),
  ),
  tournaments: z.array(
    z.object({
      id,
      name,
      createdAt: timestamp,
      format: z.enum(TOURNAMENT_FORMATS),
      rules: rulesSchema,
      tableIds: z.array(id),
      entrants: z.array(teamMembers),
      links: z.array(
        z.union([
          linkSchema.extend({ gameId: id }),
          linkSchema.extend({ forfeitedBy: z.enum(TEAMS) }),
        ]),
      ),
    }),
  ),
  imports: z.array(
    z.object({
      id,
      fileName: z.string(),
      createdAt: timestamp,
      createdPlayerIds: z.array(id),
      createdTableIds: z.array(id),
    }),
  ),
});

/** Kind, team, thrower, catcher, time since the game's `sortKey`, undone. Players are lineup indexes. */
const actionSchema = z.tuple([
  z.enum(ALL_KINDS),
  z.enum(TEAMS),
  z.number(),
  z.number(),
  z.number(),
  z.boolean(),
]);

const gameSchema = z.object({
  id,
  tableId: id.nullable(),
  lineup: z.object({ A: teamMembers, B: teamMembers }),
  rules: rulesSchema,
  status: z.enum(GAME_STATUSES),
  score: z.object({ A: count, B: count }),
  winner: z.enum(TEAMS).nullable(),
  startedAt: timestamp.nullable(),
  endedAt: timestamp.nullable(),
  sortKey: timestamp,
  keepPlaying: z.boolean(),
  importId: id.nullable(),
  actions: z.array(actionSchema),
});

export const gameFileSchema = z.array(gameSchema);

export type BackupLeague = z.infer<typeof leagueSchema>;
export type BackupGame = z.infer<typeof gameSchema>;

export function isTimestamp(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= MAX_TIMESTAMP;
}
