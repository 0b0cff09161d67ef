import { findTeam, getOpposingTeam, MAX_TEAM_SIZE, type Lineup, type Team } from './teams';

/** A lineup that is being picked. The next pick goes to `activeTeam`. */
export interface LineupDraft {
  readonly lineup: Lineup;
  readonly activeTeam: Team;
}

export const EMPTY_LINEUP: Lineup = { A: [], B: [] };

export function findOpenTeam(lineup: Lineup, preferredTeam: Team): Team | undefined {
  return [preferredTeam, getOpposingTeam(preferredTeam)].find(
    (team) => lineup[team].length < MAX_TEAM_SIZE,
  );
}

export function createLineupDraft(lineup: Lineup): LineupDraft {
  return { lineup, activeTeam: lineup.A.length === 0 ? 'A' : 'B' };
}

export function addToDraft(draft: LineupDraft, playerId: string): LineupDraft {
  const team = findOpenTeam(draft.lineup, draft.activeTeam);
  if (!team || findTeam(draft.lineup, playerId)) return draft;
  const lineup = { ...draft.lineup, [team]: [...draft.lineup[team], playerId] };
  return { lineup, activeTeam: findOpenTeam(lineup, team) ?? team };
}

export function removeFromDraft(draft: LineupDraft, playerId: string): LineupDraft {
  const team = findTeam(draft.lineup, playerId);
  if (!team) return draft;
  const lineup = { ...draft.lineup, [team]: draft.lineup[team].filter((id) => id !== playerId) };
  return { lineup, activeTeam: team };
}
