import { sortBy } from 'es-toolkit';
import type { Team } from '../game/teams';
import { ID_PATTERN } from '../ids';
import { isScoreLike, parseResultCell } from './cells';
import { NAME_ROLES } from './columns';
import { parseDateCell } from './dates';
import { interpretHeader, type HeaderMeaning } from './headers';
import type { ColumnMap, Worksheet } from './types';

const SAMPLE_ROW_COUNT = 50;

interface Column extends Partial<HeaderMeaning> {
  readonly index: number;
  readonly samples: readonly string[];
}

function holdsMostly({ samples }: Column, predicate: (cell: string) => unknown): boolean {
  return samples.filter(predicate).length > samples.length / 2;
}

function describeColumns({ headers, rows }: Worksheet): Column[] {
  return headers.map((header, index) => {
    const samples = rows
      .slice(0, SAMPLE_ROW_COUNT)
      .map((row) => row.cells[index] ?? '')
      .filter(Boolean);
    const column = { ...interpretHeader(header), index, samples };
    // A column titled just "Home" may hold that side's score.
    return column.subject === 'team' && column.side && holdsMostly(column, isScoreLike)
      ? { ...column, subject: 'score' }
      : column;
  });
}

/** Several candidates leave the role unassigned, so that the user is asked. */
function findOnlyIndex(candidates: readonly Column[]): number | undefined {
  return candidates.length === 1 ? candidates[0]?.index : undefined;
}

/** A "Winner" column beside "Team A" and "Team B" repeats one of them. */
function dropRedundantOutcomes(columns: readonly Column[]): readonly Column[] {
  const neutral = columns.filter((column) => !column.statesOutcome);
  return neutral.length >= 2 ? neutral : columns;
}

/** Without sides in the headers, as in "Player 1" to "Player 4", the first half is Team A. */
function selectSide(columns: readonly Column[], team: Team): readonly Column[] {
  if (columns.some((column) => column.side)) {
    const hasExplicitA = columns.some((column) => column.side === 'A');
    return columns.filter((column) => (column.side ?? (hasExplicitA ? undefined : 'A')) === team);
  }
  if (columns.length % 2 !== 0) return [];
  return team === 'A' ? columns.slice(0, columns.length / 2) : columns.slice(columns.length / 2);
}

function guessNameColumns(nameColumns: readonly Column[], team: Team): ColumnMap {
  const [firstRole, secondRole, teamRole] = NAME_ROLES[team];
  const allPlayers = nameColumns.filter((column) => column.subject === 'player');
  const allTeams = nameColumns.filter((column) => column.subject === 'team');
  const players = sortBy(selectSide(allPlayers, team), [(column) => Number(column.isSecond)]);
  if (players.length > 2) return {};
  if (players.length > 0)
    return { [firstRole]: players[0]?.index, [secondRole]: players[1]?.index };
  return { [teamRole]: findOnlyIndex(selectSide(allTeams, team)) };
}

function isDateCell(cell: string): boolean {
  return !isScoreLike(cell) && Object.values(parseDateCell(cell)).some(Boolean);
}

export function guessColumns(worksheet: Worksheet): ColumnMap {
  const columns = describeColumns(worksheet);
  const selectSubject = (...subjects: HeaderMeaning['subject'][]) =>
    columns.filter(({ subject }) => subject && subjects.includes(subject));

  const results = selectSubject('score').filter((column) => holdsMostly(column, parseResultCell));
  const scores = dropRedundantOutcomes(
    selectSubject('score').filter(
      (column) => !results.includes(column) && column.samples.length > 0,
    ),
  );
  const names = dropRedundantOutcomes(selectSubject('player', 'team'));
  const isRowPerPlayer =
    selectSubject('player').length === 1 && !names.some((column) => column.side);
  const teamScores = scores.filter(({ index }) => /team/i.test(worksheet.headers[index] ?? ''));

  const layoutColumns: ColumnMap = isRowPerPlayer
    ? {
        player: findOnlyIndex(selectSubject('player')),
        team: findOnlyIndex(names.filter((column) => column.subject === 'team')),
        game: findOnlyIndex(selectSubject('game')),
        score: findOnlyIndex(teamScores) ?? findOnlyIndex(scores),
      }
    : {
        ...guessNameColumns(names, 'A'),
        ...guessNameColumns(names, 'B'),
        ...(results.length === 1 && scores.length < 2
          ? { result: findOnlyIndex(results) }
          : {
              scoreA: findOnlyIndex(selectSide(scores, 'A')),
              scoreB: findOnlyIndex(selectSide(scores, 'B')),
            }),
        id: findOnlyIndex(
          selectSubject('id', 'game').filter((column) =>
            column.samples.some((cell) => ID_PATTERN.test(cell)),
          ),
        ),
      };

  const dateColumn = [...selectSubject('date'), ...columns].find(
    (column) => column.subject !== 'score' && holdsMostly(column, isDateCell),
  );
  return {
    ...layoutColumns,
    date: dateColumn?.index ?? selectSubject('date')[0]?.index,
    table: findOnlyIndex(selectSubject('table')),
    status: findOnlyIndex(selectSubject('status')),
  };
}
