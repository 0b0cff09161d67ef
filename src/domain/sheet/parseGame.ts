import { memoize, uniq } from 'es-toolkit';
import { UserFacingError } from '../errors';
import { getResultScoreError } from '../game/result';
import { mapTeams, MAX_TEAM_SIZE, type ByTeam, type Team } from '../game/teams';
import type { Score } from '../game/types';
import { ID_PATTERN } from '../ids';
import { getNameError, getNameKey, MAX_NAME_LENGTH, normalizeName } from '../names';
import { isPlaceholder, parseScoreCell, unescapeFormula } from './cells';
import { getCell } from './columns';
import { parseDateCell } from './dates';
import type { ColumnMap, DateOrder, SheetGame, SheetRow } from './types';

// A UserFacingError thrown while parsing a game makes its rows unusable, and gives the reason.

/** A spreadsheet's error value, or a character that could not be decoded. */
const UNREADABLE_PATTERN = /^#(?:REF!|NAME\?|VALUE!)$|\uFFFD/;
const UNFINISHED_STATUS_PATTERN = /progress|abandon|cancel|postpon|void|scheduled|unfinished/i;

/** The part of a game that each layout stores in its own way. */
export interface RawResult {
  readonly nameCells: ByTeam<readonly string[]>;
  readonly score: Score;
}

export function requireScore(cell: string): number {
  const score = parseScoreCell(cell);
  if (score !== undefined) return score;
  throw new UserFacingError(cell === '' ? 'A score is missing' : `“${cell}” is not a score`);
}

/** Returns a parser that gives every spelling of a name the form in which it first appeared. */
function createNameParser(): (cell: string) => string {
  const namesByKey = new Map<string, string>();
  return memoize((cell: string) => {
    const key = getNameKey(unescapeFormula(cell));
    const name = namesByKey.get(key) ?? normalizeName(unescapeFormula(cell));
    if (name !== '' && getNameError(name)) {
      throw new UserFacingError(
        `“${name.slice(0, MAX_NAME_LENGTH)}…” is longer than ${MAX_NAME_LENGTH} characters`,
      );
    }
    if (UNREADABLE_PATTERN.test(name))
      throw new UserFacingError(`“${name}” is not a readable name`);
    namesByKey.set(key, name);
    return name;
  });
}

export function createGameParser(columns: ColumnMap, dateOrder: DateOrder) {
  const parsePlayerName = createNameParser();
  const parseTableName = createNameParser();
  const parseDate = memoize((cell: string) => {
    const date = parseDateCell(cell)[dateOrder];
    if (cell !== '' && !date)
      throw new UserFacingError(`“${cell}” is not a date with a day, month and year`);
    return date;
  });

  function parseTeam(cells: readonly string[], team: Team): string[] {
    const names = uniq(cells.map(parsePlayerName).filter(Boolean));
    if (names.length === 0) throw new UserFacingError(`Team ${team} has no players`);
    if (names.length > MAX_TEAM_SIZE)
      throw new UserFacingError(`Team ${team} has more than two players`);
    return names;
  }

  return function parseGame(row: SheetRow, parseResult: () => RawResult): SheetGame {
    const status = getCell(row, columns.status);
    if (UNFINISHED_STATUS_PATTERN.test(status))
      throw new UserFacingError(`The game is not finished (${status})`);

    const { nameCells, score } = parseResult();
    const id = ID_PATTERN.exec(getCell(row, columns.id))?.[0] ?? null;
    // The app's own export has no placeholders, so there "None" is somebody's name.
    const isName = (cell: string) => id !== null || !isPlaceholder(cell);
    const names = mapTeams((team) => parseTeam(nameCells[team].filter(isName), team));
    const sharedName = names.A.find((name) => names.B.includes(name));
    const reason = sharedName ? `${sharedName} is on both teams` : getResultScoreError(score);
    if (reason) throw new UserFacingError(reason);

    const tableCell = getCell(row, columns.table);
    const tableName = (isName(tableCell) && parseTableName(tableCell)) || null;
    return {
      line: row.line,
      id,
      date: parseDate(getCell(row, columns.date)),
      names,
      score,
      tableName,
    };
  };
}
