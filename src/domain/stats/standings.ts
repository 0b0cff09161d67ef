import { formatInteger } from '../format';
import type { Game } from '../game/types';
import type { Player } from '../league';
import { compareNames } from '../names';
import { RATING_EXPLANATION, type Rating, type RatingLookup } from '../rating/RatingModel';
import { RANK_SCORE_FIGURE, TOTAL_FIGURES, type Figure } from './figures';
import { getPlayerStats, type PlayerStats } from './playerStats';

export const MIN_RANKED_GAMES = 3;
// Equal rank scores can differ by floating-point error when their terms differ.
const TIE_TOLERANCE = 1e-9;

interface Metric extends Omit<Figure, 'getValue'> {
  readonly getValue: (stats: PlayerStats, rating: Rating) => number | null;
  /** Number of games that the value is computed from. */
  readonly getSampleSize: (stats: PlayerStats, rating: Rating) => number;
}

const METRICS = {
  rankScore: { ...RANK_SCORE_FIGURE, getSampleSize: (stats) => stats.throwGames },
  winRate: { ...TOTAL_FIGURES.winRate, getSampleSize: (stats) => stats.games },
  pointsPerGame: { ...TOTAL_FIGURES.pointsPerGame, getSampleSize: (stats) => stats.pointGames },
  skillRating: {
    label: 'Skill rating',
    explanation: RATING_EXPLANATION,
    getValue: (_, rating) => rating.value,
    getSampleSize: (_, rating) => rating.gameCount,
    formatValue: formatInteger,
  },
} satisfies Record<string, Metric>;

export type PlayerSort = keyof typeof METRICS | 'name';

export const PLAYER_SORTS: readonly PlayerSort[] = [
  'rankScore',
  'winRate',
  'pointsPerGame',
  'name',
  'skillRating',
];

export interface Standing {
  readonly player: Player;
  readonly stats: PlayerStats;
  readonly rating: Rating;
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

export function getStanding(
  player: Player,
  games: readonly Game[],
  model: RatingLookup,
  sort: PlayerSort,
): Standing {
  const metric = getSortMetric(sort);
  const stats = getPlayerStats(games, player.id);
  const rating = model.getRating(player.id);
  const isProvisional = metric.getSampleSize(stats, rating) < MIN_RANKED_GAMES;
  return { player, stats, rating, value: metric.getValue(stats, rating), isProvisional };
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
  model: RatingLookup,
  sort: PlayerSort,
): Standing[] {
  return players
    .map((player) => getStanding(player, games, model, sort))
    .sort(
      (first, second) =>
        (sort === 'name' ? 0 : compareStandings(first, second)) ||
        compareNames(first.player, second.player),
    );
}
