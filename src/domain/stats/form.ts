import { TEAMS } from '../game/teams';
import type { Game } from '../game/types';
import { memoizeByIdentity } from '../memoize';

export type Outcome = 'won' | 'lost';

export interface Streak<Value> {
  readonly value: Value;
  readonly length: number;
}

const groupOutcomesByPlayer = memoizeByIdentity((games: readonly Game[]) => {
  const outcomesByPlayer = new Map<string, Outcome[]>();
  for (const { lineup, winner } of games.filter((game) => game.status === 'Finished')) {
    for (const team of TEAMS) {
      for (const playerId of lineup[team]) {
        const outcomes = outcomesByPlayer.get(playerId) ?? [];
        outcomes.push(winner === team ? 'won' : 'lost');
        outcomesByPlayer.set(playerId, outcomes);
      }
    }
  }
  return outcomesByPlayer;
});

/** The outcomes of the player's finished games, oldest first. */
export function listPlayerOutcomes(games: readonly Game[], playerId: string): readonly Outcome[] {
  return groupOutcomesByPlayer(games).get(playerId) ?? [];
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
