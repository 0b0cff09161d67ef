import { ID_PATTERN } from '../../ids';
import { MAX_NAME_LENGTH } from '../../names';
import { isScoreLike } from '../cells';
import { findColumnRole, listMissingColumns } from '../columns';
import { isDateCell } from '../dates';
import type { ColumnMap, Worksheet } from '../types';
import {
  findOnlyIndex,
  holdsMostly,
  profileColumns,
  SAMPLE_ROW_COUNT,
  selectSubjects,
  type ColumnProfile,
} from './columnProfiles';
import { guessNameColumns } from './guessNames';
import { guessPlayerRowColumns, hasMirroredRows } from './guessPlayerRows';
import { guessScoreColumns, guessWinnerColumn } from './guessScores';

/** A titled date comes first, then a form's submission time, then any column of dates. */
function guessDateColumn(columns: readonly ColumnProfile[]): number | undefined {
  const titled = [...selectSubjects(columns, 'date'), ...selectSubjects(columns, 'timestamp')];
  const untitled = columns.filter((column) => !column.subject && !holdsMostly(column, isScoreLike));
  const readable =
    titled.find(({ samples }) => samples.some(isDateCell)) ??
    untitled.find((column) => holdsMostly(column, isDateCell));
  // Dates that cannot be read are reported rather than dropped, unlike weekdays or day numbers.
  return (
    readable ??
    titled.find((column) => holdsMostly(column, (cell) => /\d/.test(cell) && !/^\d+$/.test(cell)))
  )?.index;
}

function guessGameRowColumns(columns: readonly ColumnProfile[]): ColumnMap {
  const names = guessNameColumns(columns);
  const layout = {
    ...names,
    ...guessScoreColumns(columns, names.a1 !== undefined && names.a2 === undefined),
  };
  const idColumns = selectSubjects(columns, 'id', 'game').filter(({ samples }) =>
    samples.some((cell) => ID_PATTERN.test(cell)),
  );
  return {
    ...layout,
    winner: guessWinnerColumn(columns.filter(({ index }) => !findColumnRole(layout, index))),
    id: findOnlyIndex(idColumns),
  };
}

/** Assigns only the roles that the headers and the first rows make plain. */
export function guessColumns(worksheet: Worksheet): ColumnMap {
  const columns = profileColumns(worksheet);
  const rows = worksheet.rows.slice(0, SAMPLE_ROW_COUNT);
  const common = {
    date: guessDateColumn(columns),
    table: findOnlyIndex(
      selectSubjects(columns, 'table').filter(({ samples }) =>
        samples.every((cell) => Array.from(cell).length <= MAX_NAME_LENGTH),
      ),
    ),
    status: findOnlyIndex(selectSubjects(columns, 'status')),
  };
  const game = findOnlyIndex(selectSubjects(columns, 'game'));
  const gameRows = { ...common, ...guessGameRowColumns(columns) };
  const playerRows = guessPlayerRowColumns(columns, rows, { ...common, game });
  const fitsPlayerRowsBetter =
    listMissingColumns(playerRows).length < listMissingColumns(gameRows).length;
  return fitsPlayerRowsBetter || hasMirroredRows(rows, { ...gameRows, game })
    ? playerRows
    : gameRows;
}
