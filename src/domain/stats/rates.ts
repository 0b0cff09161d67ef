import type { PlayerTally } from '../game/types';
import type { PlayerStats } from './playerStats';

export type WinRecord = Pick<PlayerStats, 'games' | 'wins'>;

function getRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

export function getWinRate({ wins, games }: WinRecord): number | null {
  return getRatio(wins, games);
}

export function formatWinRecord({ wins, games }: WinRecord): string {
  return `${wins}–${games - wins}`;
}

export function getPointsPerGame(stats: PlayerStats): number | null {
  return getRatio(stats.finishedTally.points, stats.pointGames);
}

export function getValidRate(tally: PlayerTally): number | null {
  return getRatio(tally.validThrows, tally.throws);
}

export function getCatchCount(tally: PlayerTally): number {
  return tally.kindCounts.Catch ?? 0;
}

export function getCatchRate(tally: PlayerTally): number | null {
  return getRatio(getCatchCount(tally), tally.catchChances);
}

/** Unrounded, because ties break on the exact value. */
export function getRankScore(stats: PlayerStats): number {
  return (
    (getWinRate(stats) ?? 0) * 50 +
    (getPointsPerGame(stats) ?? 0) * 10 +
    (getValidRate(stats.finishedTally) ?? 0) * 20 +
    (getCatchRate(stats.finishedTally) ?? 0) * 20
  );
}
