import { range } from 'es-toolkit';
import { UserFacingError } from '../errors';
import { assertWithinLimit, isZip } from '../files';
import { mapInSlices } from '../scheduling';
import { isScoreLike } from './cells';
import { listMissingColumns } from './columns';
import { decodeTextRows } from './decodeText';
import { decodeWorkbook } from './decodeWorkbook';
import { guessColumns } from './guess/guessColumns';
import { interpretHeader } from './headers';
import { assertSheetDimensions, SHEET_SIZE_LIMIT } from './limits';
import type { SheetRow, Worksheet } from './types';

const MIN_COLUMN_COUNT = 3;
const MAX_TITLE_ROW_COUNT = 30;

function trimRow({ line, cells }: SheetRow): SheetRow {
  const trimmed = cells.map((cell) => cell.trim());
  return { line, cells: trimmed.slice(0, trimmed.findLastIndex(Boolean) + 1) };
}

function isWideRow({ cells }: SheetRow): boolean {
  return cells.filter(Boolean).length >= MIN_COLUMN_COUNT;
}

/** The header is the first row of known words or, failing that, the row above the first scores. */
function splitAtHeader(rows: readonly SheetRow[]): {
  header?: SheetRow;
  body: readonly SheetRow[];
} {
  const topRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  const knownIndex = topRows.findIndex(
    ({ cells }) =>
      !cells.some(isScoreLike) && cells.filter(interpretHeader).length >= MIN_COLUMN_COUNT,
  );
  const bodyIndex =
    knownIndex >= 0
      ? knownIndex + 1
      : topRows.findIndex((row) => isWideRow(row) && row.cells.some(isScoreLike));
  const header = rows[bodyIndex - 1];
  return header && isWideRow(header) ? { header, body: rows.slice(bodyIndex) } : { body: rows };
}

async function buildWorksheet(name: string, rawRows: readonly SheetRow[]): Promise<Worksheet> {
  const rows = (await mapInSlices(rawRows, trimRow)).filter(({ cells }) => cells.length > 0);
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  assertSheetDimensions(rows.length, columnCount);

  const { header, body } = splitAtHeader(rows);
  const isRepeatedHeader = ({ cells }: SheetRow) =>
    header?.cells.every((cell, index) => cell === cells[index]);
  return {
    name,
    headers: range(columnCount).map((index) => header?.cells[index] ?? ''),
    rows: body.filter((row) => !isRepeatedHeader(row)),
  };
}

/** Returns the non-empty worksheets of a CSV, TSV or .xlsx file, those that look like results first. */
export async function decodeSheetFile(bytes: Uint8Array): Promise<[Worksheet, ...Worksheet[]]> {
  assertWithinLimit(bytes.length, SHEET_SIZE_LIMIT);
  const sheets = isZip(bytes)
    ? await decodeWorkbook(bytes)
    : [{ name: '', rows: await decodeTextRows(bytes) }];
  const worksheets = await Promise.all(sheets.map(({ name, rows }) => buildWorksheet(name, rows)));
  const countMissing = (worksheet: Worksheet) => listMissingColumns(guessColumns(worksheet)).length;
  const [best, ...others] = worksheets
    .filter(({ rows }) => rows.length > 0)
    .sort((first, second) => countMissing(first) - countMissing(second));
  if (!best) throw new UserFacingError('This file has no results in it.');
  return [best, ...others];
}
