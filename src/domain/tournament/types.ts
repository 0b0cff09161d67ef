import type { Rules } from '../game/rules';
import type { ByTeam, Team } from '../game/teams';

export const TOURNAMENT_FORMATS = ['singleElimination', 'doubleElimination', 'roundRobin'] as const;

export type TournamentFormat = (typeof TOURNAMENT_FORMATS)[number];

/** Records how a match is settled: by a game, or by one side's forfeit. */
export type MatchLink = {
  readonly matchId: number;
  /** Indexes into `Tournament.entrants`. The link is void if the match has other entrants. */
  readonly entrantIndexes: ByTeam<number>;
} & ({ readonly gameId: string } | { readonly forfeitedBy: Team });

export interface Tournament {
  readonly id: string;
  readonly name: string;
  readonly createdAt: number;
  readonly format: TournamentFormat;
  readonly rules: Rules;
  readonly tableIds: readonly string[];
  /** Player ids of each entrant, in seed order. */
  readonly entrants: readonly (readonly string[])[];
  /** In creation order, so every link follows the links that its match depends on. */
  readonly links: readonly MatchLink[];
}
