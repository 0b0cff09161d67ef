import { omit } from 'es-toolkit';
import { TEAMS } from '../game/teams';
import { COLUMN_ROLES, ROLE_LABELS, type ColumnMap, type ColumnRole, type SheetRow } from './types';

export const NAME_ROLES = { A: ['a1', 'a2', 'teamA'], B: ['b1', 'b2', 'teamB'] } as const;

export const PLAYER_ROW_ROLES: readonly ColumnRole[] = [
  'game',
  'team',
  'player',
  'partner',
  'score',
];
export const GAME_ROW_ROLES: readonly ColumnRole[] = [
  ...NAME_ROLES.A,
  ...NAME_ROLES.B,
  'scoreA',
  'scoreB',
  'matchup',
  'result',
  'winner',
];

/** Pairs of role sets that describe the same data in two ways. */
const EXCLUSIVE_ROLE_SETS: readonly (readonly [readonly ColumnRole[], readonly ColumnRole[]])[] = [
  [['a1', 'a2'], ['teamA']],
  [['b1', 'b2'], ['teamB']],
  [['scoreA', 'scoreB'], ['result']],
  [[...NAME_ROLES.A, ...NAME_ROLES.B], ['matchup']],
  [PLAYER_ROW_ROLES, GAME_ROW_ROLES],
];

export function getCell(row: SheetRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

export function findColumnRole(columns: ColumnMap, columnIndex: number): ColumnRole | undefined {
  return COLUMN_ROLES.find((role) => columns[role] === columnIndex);
}

/** Gives a column `role`, or none if it is null, and unassigns whatever contradicts that. */
export function assignColumn(
  columns: ColumnMap,
  columnIndex: number,
  role: ColumnRole | null,
): ColumnMap {
  const previousRoles = COLUMN_ROLES.filter((other) => columns[other] === columnIndex);
  if (role === null) return omit(columns, previousRoles);
  const excludedRoles = EXCLUSIVE_ROLE_SETS.flatMap(([first, second]) => [
    ...(first.includes(role) ? second : []),
    ...(second.includes(role) ? first : []),
  ]);
  return { ...omit(columns, [...previousRoles, ...excludedRoles]), [role]: columnIndex };
}

function hasAnyRole(columns: ColumnMap, roles: readonly ColumnRole[]): boolean {
  return roles.some((role) => columns[role] !== undefined);
}

export function isRowPerPlayer(columns: ColumnMap): boolean {
  return hasAnyRole(columns, PLAYER_ROW_ROLES);
}

/** User-facing names of the data that no column provides. */
export function listMissingColumns(columns: ColumnMap): string[] {
  if (isRowPerPlayer(columns)) {
    return (['game', 'player', 'score'] as const)
      .filter((role) => columns[role] === undefined)
      .map((role) => `the ${ROLE_LABELS[role].toLowerCase()}`);
  }
  return [
    ...TEAMS.filter((team) => !hasAnyRole(columns, [...NAME_ROLES[team], 'matchup'])).map(
      (team) => `Team ${team}’s players`,
    ),
    ...(hasAnyRole(columns, ['scoreA', 'scoreB', 'result']) ? [] : ['the scores']),
  ];
}
