import { UserFacingError } from '../errors';
import { getOpposingTeam, mapTeams, TEAMS, type ByTeam, type Team } from '../game/teams';
import type { Score } from '../game/types';
import { getNameKey } from '../names';
import { parseResultCell, splitMatchupCell, splitTeamCell } from './cells';
import { getCell, NAME_ROLES } from './columns';
import { isDateCell } from './dates';
import { interpretHeader } from './headers';
import { requireScore, type RawResult } from './parseGame';
import type { ColumnMap, ColumnRole, SheetOptions, SheetRow } from './types';

// The layouts with one row per game.

/** The side whose score the sheet omits, because it is the same for every winner. */
export function findUnscoredTeam(columns: ColumnMap): Team | undefined {
  return TEAMS.find(
    (team) =>
      columns[`score${team}`] === undefined &&
      columns[`score${getOpposingTeam(team)}`] !== undefined,
  );
}

function interpretRole(headers: readonly string[], columns: ColumnMap, role: ColumnRole) {
  return interpretHeader(headers[columns[role] ?? -1] ?? '');
}

/** The side that wins every row, if the layout implies one. */
export function findDeclaredWinner(
  headers: readonly string[],
  columns: ColumnMap,
): Team | undefined {
  const hasWinnerHeader = (team: Team) =>
    NAME_ROLES[team]
      .map((role) => interpretRole(headers, columns, role))
      .some((meaning) => meaning?.statesOutcome && meaning.side === 'A');
  return TEAMS.find(hasWinnerHeader) ?? findUnscoredTeam(columns);
}

function readNameCells(row: SheetRow, columns: ColumnMap, team: Team): string[] {
  if (columns.matchup !== undefined)
    return splitTeamCell(splitMatchupCell(getCell(row, columns.matchup))?.[team] ?? '', true);
  const roles = NAME_ROLES[team].filter((role) => columns[role] !== undefined);
  const cells = roles.map((role) => getCell(row, columns[role]));
  return cells.length > 1 ? cells : splitTeamCell(cells.join(''), roles[0] === `team${team}`);
}

function requireResult(cell: string): Score {
  const score = parseResultCell(cell);
  if (score) return score;
  if (isDateCell(cell) || /^(\d+-[a-z]{3}|[a-z]{3}-\d+|1899-.*)$/i.test(cell)) {
    throw new UserFacingError(
      'The spreadsheet turned this result into a date or time. Format the column as text and type it again',
    );
  }
  throw new UserFacingError(
    cell === '' ? 'The result is missing' : `“${cell}” is not a result such as 7–5`,
  );
}

function readScore(row: SheetRow, { columns, winnerScore = 0 }: SheetOptions): Score {
  if (columns.result !== undefined) return requireResult(getCell(row, columns.result));
  return mapTeams((team) => {
    const columnIndex = columns[`score${team}`];
    return columnIndex === undefined ? winnerScore : requireScore(getCell(row, columnIndex));
  });
}

/** Reads players' names, a side such as "Away" or "2", or Team A's outcome such as "L". */
function parseWinnerCell(cell: string, nameCells: ByTeam<readonly string[]>): Team | undefined {
  const keys = splitTeamCell(cell, true).map(getNameKey);
  const namedTeam = TEAMS.find((team) =>
    keys.every((key) => key !== '' && nameCells[team].map(getNameKey).includes(key)),
  );
  return namedTeam ?? interpretHeader(`Team ${cell}`)?.side;
}

export function createGameRowParser(
  headers: readonly string[],
  options: SheetOptions,
): (row: SheetRow) => RawResult {
  const { columns } = options;
  const declaredWinner = findDeclaredWinner(headers, columns);
  const hasOutcomeScores =
    findUnscoredTeam(columns) !== undefined ||
    TEAMS.some((team) => interpretRole(headers, columns, `score${team}`)?.statesOutcome);

  /** Scores that are not tied to a side are turned to agree with the winner column. */
  function applyWinnerCell(cell: string, { nameCells, score }: RawResult): Score {
    const winner = parseWinnerCell(cell, nameCells);
    if (!winner && (hasOutcomeScores || (columns.result !== undefined && cell !== ''))) {
      throw new UserFacingError(`The winner “${cell}” is neither team`);
    }
    if (!winner || score[winner] >= score[getOpposingTeam(winner)]) return score;
    if (hasOutcomeScores || columns.result !== undefined) return { A: score.B, B: score.A };
    throw new UserFacingError(`The winner “${cell}” has the lower score`);
  }

  return (row) => {
    const score = readScore(row, options);
    const nameCells = mapTeams((team) => readNameCells(row, columns, team));
    if (columns.winner !== undefined) {
      return {
        nameCells,
        score: applyWinnerCell(getCell(row, columns.winner), { nameCells, score }),
      };
    }
    if (declaredWinner && score[getOpposingTeam(declaredWinner)] >= score[declaredWinner]) {
      throw new UserFacingError(
        `The losers’ ${score[getOpposingTeam(declaredWinner)]} is not below the winners’ ${score[declaredWinner]}`,
      );
    }
    return { nameCells, score };
  };
}
