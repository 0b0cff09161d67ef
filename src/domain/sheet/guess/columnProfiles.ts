import { isScoreLike } from '../cells';
import { interpretHeader, type HeaderMeaning } from '../headers';
import type { Worksheet } from '../types';

export const SAMPLE_ROW_COUNT = 60;

export interface ColumnProfile extends Partial<HeaderMeaning> {
  readonly index: number;
  readonly header: string;
  /** One cell per sampled row, empty ones included. */
  readonly samples: readonly string[];
}

export function holdsMostly(
  { samples }: ColumnProfile,
  predicate: (cell: string, rowIndex: number) => unknown,
): boolean {
  return (
    samples.filter((cell, rowIndex) => cell !== '' && predicate(cell, rowIndex)).length >
    samples.filter(Boolean).length / 2
  );
}

export function selectSubjects(
  columns: readonly ColumnProfile[],
  ...subjects: HeaderMeaning['subject'][]
): ColumnProfile[] {
  return columns.filter(({ subject }) => subject && subjects.includes(subject));
}

export function selectNameColumns(columns: readonly ColumnProfile[]): ColumnProfile[] {
  return selectSubjects(columns, 'player', 'partner', 'team').filter(
    (column) => !holdsMostly(column, isScoreLike),
  );
}

/** Several candidates leave the role unassigned, so that the user is asked. */
export function findOnlyIndex(candidates: readonly ColumnProfile[]): number | undefined {
  return candidates.length === 1 ? candidates[0]?.index : undefined;
}

export function profileColumns({ headers, rows }: Worksheet): ColumnProfile[] {
  const columns = headers.map((header, index): ColumnProfile => ({
    ...interpretHeader(header),
    index,
    header,
    samples: rows.slice(0, SAMPLE_ROW_COUNT).map((row) => row.cells[index] ?? ''),
  }));
  // A header that was merged across two partners' columns is exported above the first alone.
  const merged = columns.filter(
    (column) =>
      column.header === '' &&
      columns[column.index - 1]?.subject === 'team' &&
      holdsMostly(column, (cell) => !isScoreLike(cell)),
  );
  return columns.map((column) =>
    merged.length === 2 && merged.includes(column) ? { ...column, subject: 'partner' } : column,
  );
}
