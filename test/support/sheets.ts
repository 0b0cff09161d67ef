import { strToU8 } from 'fflate';
import { importSheet } from '../../src/db/sheets/importSheet';
import type { Store } from '../../src/db/store';
import { decodeSheetFile } from '../../src/domain/sheet/decodeSheet';
import { guessColumns } from '../../src/domain/sheet/guess/guessColumns';
import { readSheet } from '../../src/domain/sheet/readSheet';
import type { SheetGame, SheetOptions } from '../../src/domain/sheet/types';

export async function readSheetContent(
  content: string | Uint8Array,
  options: Partial<SheetOptions> = {},
) {
  const [worksheet] = await decodeSheetFile(
    typeof content === 'string' ? strToU8(content) : content,
  );
  return readSheet(worksheet, { columns: guessColumns(worksheet), ...options });
}

export async function importContent(store: Store, content: string | Uint8Array): Promise<number> {
  return importSheet(store, {
    fileName: 'league.csv',
    games: (await readSheetContent(content)).games,
  });
}

/** Formats as "2026-06-14 Ava & Ben 7-3 Cy & Di". */
export function describeSheetGame({ date, names, score }: SheetGame): string {
  return `${date ?? 'undated'} ${names.A.join(' & ')} ${score.A}-${score.B} ${names.B.join(' & ')}`;
}
