import type { ByTeam } from '../game/teams';
import type { Score } from '../game/types';

export interface SheetRow {
  /** One-based line of a text file, or row number of a worksheet. */
  readonly line: number;
  readonly cells: readonly string[];
}

export interface Worksheet {
  readonly name: string;
  /** One per column. Empty strings if the sheet has no header row. */
  readonly headers: readonly string[];
  /** The non-empty rows below the header. */
  readonly rows: readonly SheetRow[];
}

export const ROLE_LABELS = {
  date: 'Date',
  a1: 'Team A player 1',
  a2: 'Team A player 2',
  teamA: 'Team A, both names',
  scoreA: 'Team A score',
  b1: 'Team B player 1',
  b2: 'Team B player 2',
  teamB: 'Team B, both names',
  scoreB: 'Team B score',
  matchup: 'Both teams, as in Ava vs Cy',
  winner: 'Who won',
  result: 'Both scores, as in 7–5',
  table: 'Table',
  game: 'Player’s game',
  team: 'Player’s team',
  player: 'Player',
  partner: 'Player’s partner',
  score: 'Player’s team score',
  id: 'Game ID from this app',
  status: 'Status',
};

export type ColumnRole = keyof typeof ROLE_LABELS;

export const COLUMN_ROLES = Object.keys(ROLE_LABELS) as readonly ColumnRole[];

/** Zero-based column index of each assigned role. */
export type ColumnMap = Readonly<Partial<Record<ColumnRole, number>>>;

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export interface SheetOptions {
  readonly columns: ColumnMap;
  readonly winnerScore?: number;
  readonly dateOrder?: DateOrder;
}

export interface SheetGame {
  readonly line: number;
  /** Present only in a sheet that this app exported. */
  readonly id: string | null;
  /** YYYY-MM-DD. */
  readonly date: string | null;
  readonly names: ByTeam<readonly string[]>;
  readonly score: Score;
  readonly tableName: string | null;
}

export interface RowProblem {
  readonly line: number;
  readonly reason: string;
}

export interface SheetQuestion {
  /** The field of `SheetOptions` that answers it. */
  readonly option: keyof SheetOptions;
  readonly message: string;
  readonly isAnswered: boolean;
}

export interface SheetReading {
  readonly questions: readonly SheetQuestion[];
  /** Empty until every question is answered. */
  readonly games: readonly SheetGame[];
  readonly problems: readonly RowProblem[];
}
