import { uniq, uniqBy } from 'es-toolkit';
import { UserFacingError } from '../errors';
import { mapTeams } from '../game/teams';
import { getNameKey } from '../names';
import { parseScoreCell, splitTeamCell } from './cells';
import { getCell } from './columns';
import { requireScore, type RawResult } from './parseGame';
import type { ColumnMap, SheetRow } from './types';

// The layout with one row per player, or per team.

const TEAM_B_PATTERN = /\b(?:b|2|away)$/;

export type RowGroup = [SheetRow, ...SheetRow[]];

/** A blank cell repeats the one above it, which is how merged cells are exported. */
function fillDown(rows: readonly SheetRow[], columnIndex: number | undefined): string[] {
  let previous = '';
  return rows.map((row) => (previous = getNameKey(getCell(row, columnIndex)) || previous));
}

/** A lone player beside a game of three is one game with a typo, which must not become one against two. */
function joinOrphanRows(groups: readonly RowGroup[], columns: ColumnMap): RowGroup[] {
  const isOrphanRow = ([row, ...others]: RowGroup) =>
    others.length === 0 && getCell(row, columns.team ?? columns.score) !== '';
  const joined: RowGroup[] = [];
  for (const group of groups) {
    const previous = joined.at(-1);
    const isSplitGame =
      previous && previous.length + group.length === 4 && [previous, group].some(isOrphanRow);
    if (isSplitGame) previous.push(...group);
    else joined.push(group);
  }
  return joined;
}

/** The date is part of the key, because game numbers may restart each night. */
export function groupRowsByGame(rows: readonly SheetRow[], columns: ColumnMap): RowGroup[] {
  const gameLabels = fillDown(rows, columns.game);
  const dates = fillDown(rows, columns.date);
  const hasMergedCells =
    rows.filter((row) => getCell(row, columns.game) === '').length >= rows.length / 2;
  // A remark below the table can fall in the player column, and must not join the last game.
  const isNote = (row: SheetRow) =>
    getCell(row, columns.player) === '' ||
    (!hasMergedCells && row.cells.filter(Boolean).length === 1);
  const groups = new Map<string, RowGroup>();
  for (const [index, row] of rows.entries()) {
    const key = isNote(row) ? String(row.line) : [dates[index], gameLabels[index]].join('\n');
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return joinOrphanRows([...groups.values()], columns);
}

/** Without a team column, teammates are the rows that share a score. */
function groupRowsByTeam(rows: RowGroup, columns: ColumnMap): SheetRow[][] {
  const rowLabels = fillDown(rows, columns.team ?? columns.score);
  const isTeamB = (label: string) =>
    Number(columns.team !== undefined && TEAM_B_PATTERN.test(label));
  return uniq(rowLabels)
    .sort((first, second) => isTeamB(first) - isTeamB(second))
    .map((label) => rows.filter((_, index) => rowLabels[index] === label));
}

function listDistinctScores(teamRows: readonly SheetRow[], columns: ColumnMap): string[] {
  return uniqBy(teamRows.map((row) => getCell(row, columns.score)).filter(Boolean), parseScoreCell);
}

export function hasIndividualScores(rows: readonly SheetRow[], columns: ColumnMap): boolean {
  const teams = groupRowsByGame(rows, columns).flatMap((group) => groupRowsByTeam(group, columns));
  return (
    teams.filter((teamRows) => listDistinctScores(teamRows, columns).length > 1).length >
    teams.length / 5
  );
}

function readTeamScore(teamRows: readonly SheetRow[], columns: ColumnMap): number {
  const [cell = '', otherCell] = listDistinctScores(teamRows, columns);
  if (otherCell)
    throw new UserFacingError(`Teammates have different team scores (${cell} and ${otherCell})`);
  return requireScore(cell);
}

export function parsePlayerRows(rows: RowGroup, columns: ColumnMap): RawResult {
  if (rows.some((row) => getCell(row, columns.player) === '')) {
    throw new UserFacingError('A player’s name is missing');
  }
  if ([columns.game, columns.date].some((index) => uniq(fillDown(rows, index)).length > 1)) {
    throw new UserFacingError('These rows look like one game, but differ in their game or date');
  }
  const teams = groupRowsByTeam(rows, columns);
  const [A, B, extra] = teams;
  if (!A || !B || extra)
    throw new UserFacingError(`This game needs two teams and has ${teams.length}`);

  const teamRows = { A, B };
  const readNameCells = (row: SheetRow) => [
    ...splitTeamCell(getCell(row, columns.player), false),
    getCell(row, columns.partner),
  ];
  return {
    nameCells: mapTeams((team) => teamRows[team].flatMap(readNameCells)),
    score: mapTeams((team) => readTeamScore(teamRows[team], columns)),
  };
}
