import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { MANIFEST_ENTRY } from '../backup/format';
import { UserFacingError } from '../errors';
import { listZipEntries } from '../files';
import { yieldIfNeeded } from '../scheduling';
import { UNPACKED_SHEET_LIMIT } from './limits';
import type { SheetRow } from './types';

const UNREADABLE_MESSAGE =
  'This file is damaged, or is not an .xlsx workbook. Save the sheet again as .xlsx or CSV.';

function formatCell(value: unknown): string {
  // The library returns a cell's calendar date as midnight UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean'
    ? String(value)
    : '';
}

export async function decodeWorkbook(
  bytes: Uint8Array,
): Promise<{ name: string; rows: SheetRow[] }[]> {
  const entries = listZipEntries(bytes, UNPACKED_SHEET_LIMIT);
  if (!entries) throw new UserFacingError(UNREADABLE_MESSAGE);
  if (entries.some(({ name }) => name === MANIFEST_ENTRY))
    throw new UserFacingError('This looks like a backup. Use “Restore a backup” for it.');
  try {
    // The library inflates large entries in a Worker, which Hermes lacks, so it gets them stored.
    const documents = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
    await yieldIfNeeded();
    const storedArchive = zipSync(documents, { level: 0 });
    await yieldIfNeeded();
    const sheets = await readWorkbook(storedArchive.buffer);
    await yieldIfNeeded();
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((values, index) => ({ line: index + 1, cells: values.map(formatCell) })),
    }));
  } catch (cause) {
    throw new UserFacingError(UNREADABLE_MESSAGE, { cause });
  }
}
