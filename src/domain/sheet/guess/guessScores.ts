import { isScoreLike, parseResultCell, parseScoreCell } from '../cells';
import type { ColumnMap } from '../types';
import { findOnlyIndex, holdsMostly, selectSubjects, type ColumnProfile } from './columnProfiles';
import { omitOutcomeColumns, selectSide } from './guessNames';

export function selectScoreColumns(columns: readonly ColumnProfile[]): ColumnProfile[] {
  return selectSubjects(columns, 'score').filter(({ samples }) =>
    samples.some((cell) => parseScoreCell(cell) !== undefined),
  );
}

function isPartOfResult(column: ColumnProfile, result: ColumnProfile): boolean {
  return holdsMostly(column, (cell, rowIndex) =>
    Object.values(parseResultCell(result.samples[rowIndex] ?? '') ?? {}).includes(
      parseScoreCell(cell) ?? NaN,
    ),
  );
}

export function guessScoreColumns(
  columns: readonly ColumnProfile[],
  isSingles: boolean,
): ColumnMap {
  const titled = selectSubjects(columns, 'score');
  const results = titled.filter((column) =>
    holdsMostly(column, (cell) => parseScoreCell(cell) === undefined && /\d/.test(cell)),
  );
  const explicit = selectScoreColumns(columns).filter(
    (column) => !results.includes(column) && (isSingles || !column.isIndividual),
  );
  // Numbers under just "Home" are scores, unless a titled score shows that they are team numbers.
  const implicit =
    titled.length > 0
      ? []
      : selectSubjects(columns, 'team').filter(
          (column) => column.side && holdsMostly(column, isScoreLike),
        );
  const scores = omitOutcomeColumns([...explicit, ...implicit]);

  const [result] = results.filter(
    (column) => column.samples.some(parseResultCell) || scores.length === 0,
  );
  if (
    result &&
    !(scores.length === 2 && scores.every((column) => isPartOfResult(column, result)))
  ) {
    return { result: findOnlyIndex(results) };
  }
  return {
    scoreA: findOnlyIndex(selectSide(scores, 'A')),
    scoreB: findOnlyIndex(selectSide(scores, 'B')),
  };
}

/** A column of text that says who won, such as "Winner", "W/L" or "Result". */
export function guessWinnerColumn(unassigned: readonly ColumnProfile[]): number | undefined {
  return findOnlyIndex(
    unassigned.filter(
      (column) =>
        (column.statesOutcome ? column.side === 'A' : column.subject === 'score' && !column.side) &&
        holdsMostly(
          column,
          (cell) => !isScoreLike(cell) || (column.subject === 'team' && /^[12]$/.test(cell)),
        ),
    ),
  );
}
