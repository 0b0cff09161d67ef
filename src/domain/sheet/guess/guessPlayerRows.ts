import { getCell } from '../columns';
import { groupRowsByGame, hasIndividualScores } from '../playerRows';
import type { ColumnMap, SheetRow } from '../types';
import {
  findOnlyIndex,
  selectNameColumns,
  selectSubjects,
  type ColumnProfile,
} from './columnProfiles';
import { selectScoreColumns } from './guessScores';

/** Each game also has a row from the other side's view, with other names and the scores reversed. */
export function hasMirroredRows(
  rows: readonly SheetRow[],
  { scoreA, scoreB, a1, teamA, date, game }: ColumnMap,
): boolean {
  const player = a1 ?? teamA;
  const isMirror = (first: SheetRow, second: SheetRow) =>
    getCell(first, player) !== getCell(second, player) &&
    getCell(first, scoreA) === getCell(second, scoreB) &&
    getCell(first, scoreB) === getCell(second, scoreA);
  if (game === undefined || scoreA === undefined) return false;
  const groups = groupRowsByGame(rows, { game, date, player });
  return (
    groups.filter((group) => group.some((row) => isMirror(group[0], row))).length >
    groups.length / 2
  );
}

export function guessPlayerRowColumns(
  columns: readonly ColumnProfile[],
  rows: readonly SheetRow[],
  common: ColumnMap,
): ColumnMap {
  const own = columns.filter((column) => !column.side);
  const people = selectSubjects(own, 'player', 'partner');
  const teams = selectSubjects(own, 'team');
  const [player, partner] = people.length > 0 ? people : selectNameColumns(teams).slice(-1);
  const layout = {
    ...common,
    player: player?.index,
    partner: partner?.index,
    team: findOnlyIndex(teams.filter((column) => column !== player)),
  };

  const scores = selectScoreColumns(own);
  const teamScores = scores.filter(({ header }) => /team/i.test(header));
  const sharedScores = scores.filter(
    ({ index }) => !hasIndividualScores(rows, { ...layout, score: index }),
  );
  return { ...layout, score: findOnlyIndex(teamScores) ?? findOnlyIndex(sharedScores) };
}
