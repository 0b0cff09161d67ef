import { UserFacingError } from '../errors';
import { getOpposingTeam, mapTeams, TEAMS, type Team } from '../game/teams';
import type { Score } from '../game/types';
import { parseResultCell, splitTeamCell } from './cells';
import { getCell, NAME_ROLES } from './columns';
import { interpretHeader } from './headers';
import { requireScore, type RawResult } from './parseGame';
import type { ColumnMap, SheetOptions, SheetRow } from './types';

// The layouts with one row per game.

/** The side whose score the sheet omits, because it is the same for every winner. */
export function findUnscoredTeam(columns: ColumnMap): Team | undefined {
  return TEAMS.find(
    (team) =>
      columns[`score${team}`] === undefined &&
      columns[`score${getOpposingTeam(team)}`] !== undefined,
  );
}

/** The side that wins every row, if the layout implies one. */
export function findDeclaredWinner(
  headers: readonly string[],
  columns: ColumnMap,
): Team | undefined {
  const hasWinnerHeader = (team: Team) =>
    NAME_ROLES[team].some((role) => {
      const meaning = interpretHeader(headers[columns[role] ?? -1] ?? '');
      return meaning?.statesOutcome && meaning.side === 'A';
    });
  return TEAMS.find(hasWinnerHeader) ?? findUnscoredTeam(columns);
}

function readNameCells(row: SheetRow, columns: ColumnMap, team: Team): string[] {
  const roles = NAME_ROLES[team].filter((role) => columns[role] !== undefined);
  const cells = roles.map((role) => getCell(row, columns[role]));
  return cells.length > 1 ? cells : splitTeamCell(cells.join(''), roles[0] === `team${team}`);
}

function readScore(row: SheetRow, { columns, winnerScore = 0 }: SheetOptions): Score {
  if (columns.result === undefined) {
    return mapTeams((team) => {
      const columnIndex = columns[`score${team}`];
      return columnIndex === undefined ? winnerScore : requireScore(getCell(row, columnIndex));
    });
  }
  const cell = getCell(row, columns.result);
  const score = parseResultCell(cell);
  if (score) return score;
  throw new UserFacingError(
    cell === '' ? 'The result is missing' : `“${cell}” is not a result such as 7–5`,
  );
}

export function parseGameRow(
  row: SheetRow,
  options: SheetOptions,
  declaredWinner: Team | undefined,
): RawResult {
  const score = readScore(row, options);
  if (declaredWinner) {
    const losingScore = score[getOpposingTeam(declaredWinner)];
    if (losingScore >= score[declaredWinner]) {
      throw new UserFacingError(
        `The losers’ ${losingScore} is not below the winners’ ${score[declaredWinner]}`,
      );
    }
  }
  return { nameCells: mapTeams((team) => readNameCells(row, options.columns, team)), score };
}
