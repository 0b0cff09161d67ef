import { partition, sortBy } from 'es-toolkit';
import { mapTeams, TEAMS, type Team } from '../../game/teams';
import { getNameKey } from '../../names';
import { splitMatchupCell } from '../cells';
import { NAME_ROLES } from '../columns';
import type { ColumnMap } from '../types';
import {
  findOnlyIndex,
  holdsMostly,
  selectNameColumns,
  selectSubjects,
  type ColumnProfile,
} from './columnProfiles';

/** Without sides in the headers, as in "Player 1" to "Player 4", the first half is Team A. */
export function selectSide(columns: readonly ColumnProfile[], team: Team): ColumnProfile[] {
  if (columns.some((column) => column.side)) {
    const defaultSide = columns.some((column) => column.side === 'A') ? undefined : 'A';
    return columns.filter((column) => (column.side ?? defaultSide) === team);
  }
  if (columns.length % 2 !== 0 || columns.some(({ subject }) => subject !== columns[0]?.subject))
    return [];
  return team === 'A' ? columns.slice(0, columns.length / 2) : columns.slice(columns.length / 2);
}

/** Beside two neutral columns, such as "Home" and "Away", one titled "Winner" is not a side. */
export function omitOutcomeColumns(columns: readonly ColumnProfile[]): readonly ColumnProfile[] {
  const neutral = columns.filter((column) => !column.statesOutcome);
  return neutral.filter(({ subject }) => subject !== 'partner').length >= 2 ? neutral : columns;
}

/** A side's columns, first player first. A team column beside two player columns is a team's name. */
function listSideColumns(nameColumns: readonly ColumnProfile[], team: Team): ColumnProfile[] {
  const [partners, others] = partition(nameColumns, (column) => column.subject === 'partner');
  const players = selectSubjects(others, 'player');
  const leaders = selectSide(players.length >= 2 ? players : others, team);
  const followsOneOf = (partner: ColumnProfile, candidates: ColumnProfile[]) =>
    candidates.some(({ index }) => index === partner.index - 1);
  const sidePartners = partners.every((partner) => followsOneOf(partner, others))
    ? partners.filter((partner) => followsOneOf(partner, leaders))
    : selectSide(partners, team);
  return [...sortBy(leaders, [(column) => Number(column.isSecond)]), ...sidePartners];
}

/** An unrecognised column that names further players means that the teams would be incomplete. */
function hasUnassignedPlayers(
  columns: readonly ColumnProfile[],
  assigned: readonly ColumnProfile[],
): boolean {
  const knownKeys = new Set(assigned.flatMap((column) => column.samples).map(getNameKey));
  const isOtherPlayer = (cell: string, rowIndex: number) =>
    knownKeys.has(getNameKey(cell)) &&
    assigned.every(({ samples }) => getNameKey(samples[rowIndex] ?? '') !== getNameKey(cell));
  return (
    assigned.length < 4 &&
    columns.filter((column) => holdsMostly(column, isOtherPlayer)).length >= 4 - assigned.length
  );
}

export function guessNameColumns(columns: readonly ColumnProfile[]): ColumnMap {
  const matchups = columns.filter((column) => holdsMostly(column, splitMatchupCell));
  const nameColumns = omitOutcomeColumns(
    selectNameColumns(columns).filter((column) => !matchups.includes(column)),
  );
  const sides = mapTeams((team) => listSideColumns(nameColumns, team));
  if (TEAMS.some((team) => sides[team].length === 0) && matchups.length > 0)
    return { matchup: findOnlyIndex(matchups) };
  if (hasUnassignedPlayers(columns, [...sides.A, ...sides.B])) return {};

  const { A, B } = mapTeams((team): ColumnMap => {
    const [firstRole, secondRole, teamRole] = NAME_ROLES[team];
    const [first, second, third] = sides[team];
    if (third || second?.subject === 'team') return {};
    return first?.subject === 'team' && !second
      ? { [teamRole]: first.index }
      : { [firstRole]: first?.index, [secondRole]: second?.index };
  });
  return { ...A, ...B };
}
