import { EMPTY_PLAYER_TALLY, getPlayerTally } from '../game/scoring';
import { listPlayerIds } from '../game/teams';
import type { ThrowKind } from '../game/throwKinds';
import type { Game, PlayerTally } from '../game/types';
import { hasWon } from '../game/winning';
import { memoizeByIdentity } from '../memoize';

type Mutable<T> = { -readonly [Key in keyof T]: Mutable<T[Key]> };

export interface PlayerStats {
  /** Finished games. */
  readonly games: number;
  readonly wins: number;
  /** Finished games that record who scored. */
  readonly pointGames: number;
  /** Finished games that record every throw. */
  readonly throwGames: number;
  /** Abandoned and in-progress games. */
  readonly unfinishedGames: number;
  readonly finishedTally: PlayerTally;
  /** Covers games of every status. */
  readonly overallTally: PlayerTally;
}

function createEmptyStats(): Mutable<PlayerStats> {
  return {
    games: 0,
    wins: 0,
    pointGames: 0,
    throwGames: 0,
    unfinishedGames: 0,
    finishedTally: { ...EMPTY_PLAYER_TALLY, kindCounts: {} },
    overallTally: { ...EMPTY_PLAYER_TALLY, kindCounts: {} },
  };
}

function addTally(total: Mutable<PlayerTally>, tally: PlayerTally): void {
  total.throws += tally.throws;
  total.validThrows += tally.validThrows;
  total.points += tally.points;
  total.catchChances += tally.catchChances;
  let kind: ThrowKind;
  for (kind in tally.kindCounts) {
    total.kindCounts[kind] = (total.kindCounts[kind] ?? 0) + (tally.kindCounts[kind] ?? 0);
  }
}

function addGame(stats: Mutable<PlayerStats>, game: Game, playerId: string): void {
  const isFinished = game.status === 'Finished';
  addTally(isFinished ? stats.finishedTally : stats.overallTally, getPlayerTally(game, playerId));
  if (!isFinished) {
    stats.unfinishedGames += 1;
    return;
  }
  stats.games += 1;
  if (hasWon(game, playerId)) stats.wins += 1;
  if (game.rules.recording !== 'resultOnly') stats.pointGames += 1;
  if (game.rules.recording === 'everyThrow') stats.throwGames += 1;
}

const sumStatsByPlayer = memoizeByIdentity((games: readonly Game[]) => {
  const statsByPlayer = new Map<string, Mutable<PlayerStats>>();
  for (const game of games) {
    for (const playerId of listPlayerIds(game.lineup)) {
      const stats = statsByPlayer.get(playerId) ?? createEmptyStats();
      addGame(stats, game, playerId);
      statsByPlayer.set(playerId, stats);
    }
  }
  // So far `overallTally` holds the unfinished games alone, so that each game is summed only once.
  for (const stats of statsByPlayer.values()) addTally(stats.overallTally, stats.finishedTally);
  return statsByPlayer;
});

export function getPlayerStats(games: readonly Game[], playerId: string): PlayerStats {
  return sumStatsByPlayer(games).get(playerId) ?? createEmptyStats();
}
