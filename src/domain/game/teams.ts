export const TEAMS = ['A', 'B'] as const;
export const MAX_TEAM_SIZE = 2;

export type Team = (typeof TEAMS)[number];
export type ByTeam<T> = Readonly<Record<Team, T>>;
/** Player ids of each team, in throwing order. */
export type Lineup = ByTeam<readonly string[]>;

export function getOpposingTeam(team: Team): Team {
  return team === 'A' ? 'B' : 'A';
}

export function mapTeams<T>(getValue: (team: Team) => T): Record<Team, T> {
  return { A: getValue('A'), B: getValue('B') };
}

export function listPlayerIds(lineup: Lineup): string[] {
  return [...lineup.A, ...lineup.B];
}

export function findTeam(lineup: Lineup, playerId: string): Team | undefined {
  if (lineup.A.includes(playerId)) return 'A';
  return lineup.B.includes(playerId) ? 'B' : undefined;
}

export function getLineupError(lineup: Lineup): string | undefined {
  if (TEAMS.some((team) => lineup[team].length < 1 || lineup[team].length > MAX_TEAM_SIZE)) {
    return 'Each team needs one or two players';
  }
  const playerIds = listPlayerIds(lineup);
  return new Set(playerIds).size < playerIds.length
    ? 'A player can be in a game only once'
    : undefined;
}
