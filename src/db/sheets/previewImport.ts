import { planImport, type ImportPlan, type NameAliases } from '../../domain/sheet/planImport';
import { readSheet } from '../../domain/sheet/readSheet';
import type { RowProblem, SheetOptions, SheetReading, Worksheet } from '../../domain/sheet/types';
import type { Store } from '../store';

export interface ImportDraft extends SheetOptions {
  readonly worksheet: Worksheet;
  readonly aliases: NameAliases;
}

export interface ImportPreview {
  readonly draft: ImportDraft;
  readonly reading: SheetReading;
  readonly plan: ImportPlan;
  readonly problems: readonly RowProblem[];
}

export async function previewImport(store: Store, draft: ImportDraft): Promise<ImportPreview> {
  const reading = await readSheet(draft.worksheet, draft);
  const plan = await planImport(await store.leagueCache.loadLeague(), reading.games, draft.aliases);
  return { draft, reading, plan, problems: [...reading.problems, ...plan.problems] };
}
