import { formatDecimal, formatPercent } from '../format';
import type { Game } from '../game/types';
import type { Player } from '../league';
import { compareNames } from '../names';
import { getPlayerStats, type PlayerStats } from './playerStats';
import { getPointsPerGame, getRankScore, getWinRate } from './rates';

export const MIN_RANKED_GAMES = 3;
// Equal rank scores can differ by floating-point error when their terms differ.
const TIE_TOLERANCE = 1e-9;

interface Metric {
  readonly label: string;
  readonly getValue: (stats: PlayerStats) => number | null;
  /** Number of games that the value is computed from. */
  readonly getSampleSize: (stats: PlayerStats) => number;
  readonly formatValue: (value: number | null) => string;
}

const METRICS = {
  rankScore: {
    label: 'Rank score',
    getValue: getRankScore,
    getSampleSize: (stats) => stats.throwGames,
    formatValue: formatDecimal,
  },
  winRate: {
    label: 'Win %',
    getValue: getWinRate,
    getSampleSize: (stats) => stats.games,
    formatValue: formatPercent,
  },
  pointsPerGame: {
    label: 'Points per game',
    getValue: getPointsPerGame,
    getSampleSize: (stats) => stats.pointGames,
    formatValue: formatDecimal,
  },
} satisfies Record<string, Metric>;

export type PlayerSort = keyof typeof METRICS | 'name';

export const PLAYER_SORTS: readonly PlayerSort[] = [
  'rankScore',
  'winRate',
  'pointsPerGame',
  'name',
];

export interface Standing {
  readonly player: Player;
  readonly stats: PlayerStats;
  readonly value: number | null;
  readonly isProvisional: boolean;
}

export function getSortLabel(sort: PlayerSort): string {
  return sort === 'name' ? 'Name' : METRICS[sort].label;
}

/** The name sort has no figure of its own and displays the rank score. */
export function getSortMetric(sort: PlayerSort): Metric {
  return METRICS[sort === 'name' ? 'rankScore' : sort];
}

function compareValuesDescending(first: number | null, second: number | null): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return Math.abs(second - first) < TIE_TOLERANCE ? 0 : second - first;
}

function compareStandings(first: Standing, second: Standing): number {
  return (
    Number(first.isProvisional) - Number(second.isProvisional) ||
    compareValuesDescending(first.value, second.value) ||
    second.stats.games - first.stats.games
  );
}

export function rankPlayers(
  players: readonly Player[],
  games: readonly Game[],
  sort: PlayerSort,
): Standing[] {
  const metric = getSortMetric(sort);
  const standings = players.map((player) => {
    const stats = getPlayerStats(games, player.id);
    const isProvisional = metric.getSampleSize(stats) < MIN_RANKED_GAMES;
    return { player, stats, value: metric.getValue(stats), isProvisional };
  });
  return standings.sort(
    (first, second) =>
      (sort === 'name' ? 0 : compareStandings(first, second)) ||
      compareNames(first.player, second.player),
  );
}
