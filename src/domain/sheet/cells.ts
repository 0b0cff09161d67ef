import type { ByTeam } from '../game/teams';
import type { Score } from '../game/types';

/** Matches text that a spreadsheet would evaluate, and text that already looks escaped. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const SCORE_PATTERN = /^'?(\d+(?:[.,]00?)?|\d(?:[.,]\d+)?e\+?\d+)$/i;
const RESULT_PATTERN = /^'?(\d+)\s*(?:[-‐‑‒–—−:x/]|to)\s*(\d+)(?:\s*\(?ot\)?)?$/i;
const PARTNER_SEPARATOR = /\s+(?:and|with|w\/|und|et|y|[-–])\s+|\s*[&/+;|\n]\s*/i;
const TEAM_SEPARATOR = /\s+(?:vs?\.?|versus)\s+/i;
/** What people and spreadsheets write where there is no name. */
const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|#?n\/a|none|null|solo|bye|tbd|forfeit)$/i;

export function parseScoreCell(cell: string): number | undefined {
  const match = SCORE_PATTERN.exec(cell.normalize('NFKC'));
  return match ? Number(match[1]?.replace(',', '.')) : undefined;
}

export function parseResultCell(cell: string): Score | undefined {
  const match = RESULT_PATTERN.exec(cell.normalize('NFKC'));
  return match ? { A: Number(match[1]), B: Number(match[2]) } : undefined;
}

export function isScoreLike(cell: string): boolean {
  return (parseScoreCell(cell) ?? parseResultCell(cell)) !== undefined;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

export function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}

export function splitMatchupCell(cell: string): ByTeam<string> | undefined {
  const [A, B, extra] = cell.split(TEAM_SEPARATOR);
  return A && B && !extra ? { A, B } : undefined;
}

/** A comma separates partners only if nothing else does, since it also occurs in "Smith, Jo". */
export function splitTeamCell(cell: string, splitsOnComma: boolean): string[] {
  if (isPlaceholder(cell)) return [cell];
  const names = cell.split(PARTNER_SEPARATOR);
  return names.length === 1 && splitsOnComma ? cell.split(',') : names;
}
