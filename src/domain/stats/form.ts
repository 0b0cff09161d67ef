import type { Game } from '../game/types';
import { hasWon } from '../game/winning';
import { listPlayerGames } from '../league';

export type Outcome = 'won' | 'lost';

interface Streak<Value> {
  readonly value: Value;
  readonly length: number;
}

/** The outcomes of the player's finished games, oldest first. */
export function listPlayerOutcomes(games: readonly Game[], playerId: string): readonly Outcome[] {
  return listPlayerGames(games, playerId)
    .filter((game) => game.status === 'Finished')
    .map((game) => (hasWon(game, playerId) ? 'won' : 'lost'));
}

/** Run-length encodes `values`. */
export function listStreaks<Value>(values: readonly Value[]): Streak<Value>[] {
  const streaks: { value: Value; length: number }[] = [];
  for (const value of values) {
    const current = streaks.at(-1);
    if (current && current.value === value) current.length += 1;
    else streaks.push({ value, length: 1 });
  }
  return streaks;
}

export function getLongestWinStreak(outcomes: readonly Outcome[]): number {
  return listStreaks(outcomes).reduce(
    (longest, { value, length }) => (value === 'won' ? Math.max(longest, length) : longest),
    0,
  );
}
