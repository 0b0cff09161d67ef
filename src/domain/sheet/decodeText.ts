import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import { maxBy } from 'es-toolkit';
import { parse } from 'papaparse';
import { UserFacingError } from '../errors';
import { mapInSlices, yieldIfNeeded } from '../scheduling';
import { isScoreLike } from './cells';
import type { SheetRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_LENGTH = 20_000;

/** Papa Parse's own guess counts columns, which a title row or "Ava, Ben" in a cell misleads. */
function findDelimiter(text: string): string | undefined {
  return maxBy(DELIMITERS, (delimiter) => {
    const rows = parse<string[]>(text.slice(0, PREVIEW_LENGTH), { delimiter }).data;
    return rows.filter((cells) => cells.some((cell) => isScoreLike(cell.trim()))).flat().length;
  });
}

/** The bytes around the first non-ASCII one, because detection on a whole file is slow. */
function sampleNonAscii(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - 200);
  return bytes.subarray(start, start + 2000);
}

export async function decodeTextRows(bytes: Uint8Array): Promise<SheetRow[]> {
  await yieldIfNeeded();
  const encoding = normalizeEncoding(detect(sampleNonAscii(bytes)) ?? '') ?? undefined;
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (text.includes('\0\0')) {
    throw new UserFacingError(
      'This is not a CSV, TSV or .xlsx file. Save the sheet in one of those formats.',
    );
  }

  await yieldIfNeeded();
  const { data, errors } = parse<string[]>(text, { delimiter: findDelimiter(text), newline: '\n' });
  let nextLine = 1;
  const rows = await mapInSlices(data, (cells) => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells };
  });

  // A stray quotation mark swallows the rows after it, so they could not be reported one by one.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new UserFacingError(
      `Line ${rows[quoteError.row ?? 0]?.line ?? 1} has a stray quotation mark. Remove it, or save the file from a spreadsheet.`,
    );
  }
  return rows;
}
