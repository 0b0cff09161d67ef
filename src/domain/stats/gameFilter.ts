import { setHours, startOfDay, startOfYear, subDays } from 'date-fns';
import { TEAMS } from '../game/teams';
import type { Game } from '../game/types';

const NIGHT_END_HOUR = 6;

function getTonightStart(now: number): Date {
  const today = setHours(startOfDay(now), NIGHT_END_HOUR);
  return today.getTime() <= now ? today : subDays(today, 1);
}

export const PERIODS = {
  tonight: { label: 'Tonight', getStart: getTonightStart },
  last30Days: { label: 'Last 30 days', getStart: (now: number) => subDays(now, 30) },
  thisYear: { label: 'This year', getStart: (now: number) => startOfYear(now) },
};

export const TEAM_SIZE_LABELS = { 1: 'Singles', 2: 'Doubles' };

export type Period = keyof typeof PERIODS;
export type TeamSize = keyof typeof TEAM_SIZE_LABELS;

/** A null field does not restrict the games. */
export interface GameFilter {
  readonly period: Period | null;
  readonly teamSize: TeamSize | null;
}

export function getPeriodLabel(period: Period | null): string {
  return period ? PERIODS[period].label : 'All time';
}

export function describeFilter({ period, teamSize }: GameFilter): string {
  return getPeriodLabel(period) + (teamSize ? ` · ${TEAM_SIZE_LABELS[teamSize]}` : '');
}

export function isFilterActive({ period, teamSize }: GameFilter): boolean {
  return period !== null || teamSize !== null;
}

/** An undated game is in no period, and one against two is neither singles nor doubles. */
export function filterGames(
  games: readonly Game[],
  filter: GameFilter,
  now: number,
): readonly Game[] {
  if (!isFilterActive(filter)) return games;
  const startTime = filter.period && PERIODS[filter.period].getStart(now).getTime();
  return games.filter(
    ({ startedAt, lineup }) =>
      (startTime === null || (startedAt !== null && startedAt >= startTime)) &&
      (filter.teamSize === null || TEAMS.every((team) => lineup[team].length === filter.teamSize)),
  );
}
