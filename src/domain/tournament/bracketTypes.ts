import type { Team } from '../game/teams';
import type { Game } from '../game/types';
import type { StageMatch } from './stage';
import type { MatchLink } from './types';

/**
 * `ready` matches can all be played at once. A `queued` one has free entrants too, but one of them
 * has an earlier ready match. A `waiting` one lacks an entrant, or has one who is playing.
 */
export type MatchStatus = 'waiting' | 'queued' | 'ready' | 'playing' | 'decided' | 'bye';

export interface MatchOutcome {
  /** Null while the game is in progress. */
  readonly winner: Team | null;
  /** Null for a forfeit. */
  readonly game: Game | null;
}

export interface Match extends StageMatch, MatchOutcome {
  readonly status: MatchStatus;
  readonly roundTitle: string;
}

export interface RoundRobinStanding {
  readonly entrantIndex: number;
  readonly wins: number;
  readonly losses: number;
  readonly pointDifference: number;
}

export interface Bracket {
  readonly matches: readonly Match[];
  /** The tournament's links, without those that a changed or deleted game has voided. */
  readonly validLinks: readonly MatchLink[];
  /** Best first. Empty for elimination formats. */
  readonly standings: readonly RoundRobinStanding[];
  readonly championIndex: number | null;
}
