import { UserFacingError } from '../errors';
import { MEGABYTE, type SizeLimit } from '../files';

export const SHEET_SIZE_LIMIT: SizeLimit = { subject: 'a results sheet', maxBytes: 10 * MEGABYTE };
export const UNPACKED_SHEET_LIMIT: SizeLimit = {
  subject: 'an unpacked workbook',
  maxBytes: 50 * MEGABYTE,
};

const MAX_ROW_COUNT = 100_000;
const MAX_COLUMN_COUNT = 200;

export function assertSheetDimensions(rowCount: number, columnCount: number): void {
  if (rowCount > MAX_ROW_COUNT || columnCount > MAX_COLUMN_COUNT) {
    throw new UserFacingError(
      `This sheet is too large. The limit is ${MAX_ROW_COUNT.toLocaleString('en')} rows and ${MAX_COLUMN_COUNT} columns.`,
    );
  }
}
