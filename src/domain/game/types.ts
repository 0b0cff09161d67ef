import type { Rules } from './rules';
import type { ByTeam, Lineup, Team } from './teams';
import type { ThrowKind } from './throwKinds';

export const GAME_STATUSES = ['InProgress', 'Finished', 'Abandoned'] as const;

export type GameStatus = (typeof GAME_STATUSES)[number];
export type Score = ByTeam<number>;

export interface ThrowOutcome {
  readonly type: ThrowKind;
  readonly catcherId: string | null;
}

export interface Throw extends ThrowOutcome {
  /** Null for a team point, whose thrower is unknown. */
  readonly throwerId: string | null;
  /** The throwing team. */
  readonly team: Team;
}

export interface TimedThrow extends Throw {
  readonly createdAt: number;
}

/** A stored throw. A game's log is its actions that are not undone, in `seq` order. */
export interface Action extends TimedThrow {
  readonly id: string;
  readonly gameId: string;
  readonly seq: number;
  readonly undone: boolean;
}

export interface PlayerTally {
  readonly throws: number;
  readonly validThrows: number;
  readonly points: number;
  readonly catchChances: number;
  /** Throws of each kind credited to the player, as thrower or as the named defender. */
  readonly kindCounts: Readonly<Partial<Record<ThrowKind, number>>>;
}

/** Everything that stats and the next throw need from a log, so that neither reads it. */
export interface GameTally {
  readonly logLength: number;
  readonly lastThrowerId: string | null;
  readonly players: Readonly<Record<string, PlayerTally>>;
}

export interface Game {
  readonly id: string;
  readonly tableId: string | null;
  readonly lineup: Lineup;
  readonly rules: Rules;
  readonly status: GameStatus;
  readonly score: Score;
  readonly tally: GameTally;
  readonly winner: Team | null;
  /** Null for a result-only game without a date. */
  readonly startedAt: number | null;
  readonly endedAt: number | null;
  /** Chronological sort key. Equals `startedAt` for games scored in the app. */
  readonly sortKey: number;
  readonly nextSeq: number;
  /** The scorekeeper dismissed the current win under the redemption rule. */
  readonly keepPlaying: boolean;
  /** The sheet import that created the game. */
  readonly importId: string | null;
}

export type GameSetup = Pick<Game, 'tableId' | 'lineup' | 'rules'>;

/** A game with all of its actions, undone ones included, in `seq` order. */
export interface GameWithActions {
  readonly game: Game;
  readonly actions: readonly Action[];
}
