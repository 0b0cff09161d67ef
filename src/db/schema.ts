import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

const text = { type: 'string' } as const;
const number = { type: 'number' } as const;
const boolean = { type: 'boolean' } as const;
const optionalText = { type: 'string', isOptional: true } as const;
const optionalNumber = { type: 'number', isOptional: true } as const;
const indexedText = { type: 'string', isIndexed: true } as const;
const indexedNumber = { type: 'number', isIndexed: true } as const;

const COLUMNS = {
  players: { name: text, created_at: number, archived: boolean, former_names_json: text },
  tables: {
    name: text,
    photo_uri: optionalText,
    is_photo_rotated: boolean,
    created_at: number,
    deleted: boolean,
  },
  games: {
    table_id: optionalText,
    score_limit: number,
    win_by_two: boolean,
    recording: text,
    throw_order: text,
    redemption: boolean,
    house_points_json: text,
    status: text,
    score_a: number,
    score_b: number,
    tally_json: text,
    winner: optionalText,
    started_at: optionalNumber,
    ended_at: optionalNumber,
    sort_key: indexedNumber,
    next_seq: number,
    keep_playing: boolean,
    import_id: optionalText,
    saved_at: number,
  },
  game_players: { game_id: indexedText, player_id: indexedText, team: text, position: number },
  actions: {
    game_id: indexedText,
    seq: number,
    thrower_id: optionalText,
    type: text,
    catcher_id: optionalText,
    team: text,
    created_at: number,
    undone: boolean,
  },
  tournaments: {
    name: text,
    created_at: number,
    format: text,
    rules_json: text,
    table_ids_json: text,
    entrants_json: text,
    links_json: text,
  },
  imports: { file_name: text, created_at: number, player_ids_json: text, table_ids_json: text },
  preferences: { values_json: text },
};

export type CollectionName = keyof typeof COLUMNS;

export const COLLECTION_NAMES = Object.keys(COLUMNS) as CollectionName[];

interface RawTypes {
  string: string;
  number: number;
  /** SQLite returns booleans as integers. */
  boolean: boolean | 0 | 1;
}

type RawValue<Column> = Column extends { type: infer Type extends keyof RawTypes }
  ? RawTypes[Type] | (Column extends { isOptional: true } ? null : never)
  : never;

/** The stored form of a record, derived from `COLUMNS` so that the two cannot diverge. */
export type Row<Name extends CollectionName> = { id: string } & {
  [Column in keyof (typeof COLUMNS)[Name]]: RawValue<(typeof COLUMNS)[Name][Column]>;
};

/** With these, the end of a log is read without a sort, and game ids are listed without their rows. */
function extendIndexes(sql: string): string {
  return sql
    .replace('on "actions" ("game_id")', 'on "actions" ("game_id", "seq")')
    .replace('on "games" ("sort_key")', 'on "games" ("sort_key", "_status", "id")');
}

export const schema = appSchema({
  version: 1,
  tables: COLLECTION_NAMES.map((name) =>
    tableSchema({
      name,
      columns: Object.entries(COLUMNS[name]).map(([column, spec]) => ({ name: column, ...spec })),
    }),
  ),
  // By default a batch of 1,000 operations drops and rebuilds every index, which makes a restore
  // quadratic in the size of the league.
  unsafeSql: (sql, kind) => (kind === 'setup' ? extendIndexes(sql) : ''),
});

/** Every schema version after 1 needs an entry: WatermelonDB cannot open an older file without it. */
export const migrations = schemaMigrations({ migrations: [] });
