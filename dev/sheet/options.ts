import { parseArgs } from 'node:util';
import { attempt } from 'es-toolkit';
import { UserFacingError } from '../../src/domain/errors';
import { getNameKey } from '../../src/domain/names';
import { parseScoreCell } from '../../src/domain/sheet/cells';
import { assignColumn } from '../../src/domain/sheet/columns';
import { guessColumns } from '../../src/domain/sheet/guess/guessColumns';
import {
  COLUMN_ROLES,
  type ColumnMap,
  type SheetOptions,
  type Worksheet,
} from '../../src/domain/sheet/types';

export const FLAG_HINTS: Record<keyof SheetOptions, string> = {
  columns: `--column ROLE=HEADER, where ROLE is one of ${COLUMN_ROLES.join(', ')}`,
  winnerScore: '--winner-score N',
  dateOrder: '--day-first, --month-first or --year-first',
};

const USAGE = [
  'Usage: npm run --silent sheet -- FILE, with any of',
  ...Object.values(FLAG_HINTS),
  '--sheet NAME',
].join('\n  ');

const FLAGS = {
  'winner-score': { type: 'string' },
  'day-first': { type: 'boolean' },
  'month-first': { type: 'boolean' },
  'year-first': { type: 'boolean' },
  column: { type: 'string', multiple: true },
  sheet: { type: 'string' },
} as const;

export function parseCommandLine() {
  const [, parsed] = attempt(() => parseArgs({ options: FLAGS, allowPositionals: true }));
  const [filePath, extra] = parsed?.positionals ?? [];
  if (
    !parsed ||
    !filePath ||
    extra ||
    (parsed.values['day-first'] && parsed.values['month-first'])
  ) {
    throw new UserFacingError(USAGE);
  }
  return { filePath, flags: parsed.values };
}

/** HEADER is the text of a header or, failing that, a one-based column number. */
function applyColumnFlag({ headers }: Worksheet, columns: ColumnMap, flag: string): ColumnMap {
  const [, roleName = '', header = ''] = /^(.*?)=(.*)$/s.exec(flag) ?? [];
  const role = COLUMN_ROLES.find((candidate) => candidate.toLowerCase() === roleName.toLowerCase());
  if (!role) throw new UserFacingError(`--column ${flag}: expected ${FLAG_HINTS.columns}`);

  const headerIndex = headers.findIndex(
    (candidate) => getNameKey(candidate) === getNameKey(header),
  );
  const columnIndex = headerIndex >= 0 ? headerIndex : Number(header) - 1;
  if (headers[columnIndex] === undefined) {
    throw new UserFacingError(`--column ${flag}: the headers are ${JSON.stringify(headers)}`);
  }
  return assignColumn(columns, columnIndex, role);
}

export function buildSheetOptions(
  worksheet: Worksheet,
  flags: ReturnType<typeof parseCommandLine>['flags'],
): SheetOptions {
  return {
    columns: (flags.column ?? []).reduce(
      (columns, flag) => applyColumnFlag(worksheet, columns, flag),
      guessColumns(worksheet),
    ),
    winnerScore: parseScoreCell(flags['winner-score'] ?? ''),
    ...(flags['day-first'] && { dateOrder: 'dayFirst' }),
    ...(flags['month-first'] && { dateOrder: 'monthFirst' }),
    ...(flags['year-first'] && { dateOrder: 'yearFirst' }),
  };
}
