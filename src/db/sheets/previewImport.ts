import { formatCount } from '../../domain/format';
import type { League } from '../../domain/league';
import { formatIsoDate } from '../../domain/sheet/dates';
import { planImport, type ImportPlan, type NameAliases } from '../../domain/sheet/planImport';
import { readSheet } from '../../domain/sheet/readSheet';
import type { RowProblem, SheetOptions, SheetReading, Worksheet } from '../../domain/sheet/types';
import type { Store } from '../store';

export interface ImportDraft extends SheetOptions {
  readonly fileName: string;
  readonly worksheet: Worksheet;
  readonly aliases: NameAliases;
}

export interface ImportPreview {
  readonly draft: ImportDraft;
  readonly reading: SheetReading;
  readonly plan: ImportPlan;
  /** User-facing remarks that do not prevent the import. */
  readonly warnings: readonly string[];
  readonly problems: readonly RowProblem[];
}

function listWarnings(league: League, plan: ImportPlan, fileName: string, now: number): string[] {
  const warnings: string[] = [];
  const removedGames = league.games.filter(
    ({ id, importId }) =>
      league.imports.get(importId ?? '')?.fileName === fileName && !plan.gameIds.has(id),
  );
  if (removedGames.length > 0) {
    warnings.push(
      `An earlier import of this file added ${formatCount(removedGames.length, 'game')} that it no longer has. If you corrected rows, take that import back first, or both versions will count.`,
    );
  }
  const today = formatIsoDate(now);
  const futureGame = plan.newGames.find(({ date }) => date !== null && date > today);
  if (futureGame) warnings.push(`Line ${futureGame.line} is dated in the future.`);
  return warnings;
}

export async function previewImport(store: Store, draft: ImportDraft): Promise<ImportPreview> {
  const reading = await readSheet(draft.worksheet, draft);
  const league = await store.leagueCache.loadLeague();
  const plan = await planImport(league, reading.games, draft.aliases);
  const warnings = listWarnings(league, plan, draft.fileName, store.clock.getTime());
  return { draft, reading, plan, warnings, problems: [...reading.problems, ...plan.problems] };
}
