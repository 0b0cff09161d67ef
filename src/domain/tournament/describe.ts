import { formatCount, formatDate } from '../format';
import { joinPlayerNames, type PlayerNames } from '../game/describe';
import { TEAMS, type ByTeam } from '../game/teams';
import { getEntrant } from './participation';
import type { Tournament } from './types';
import { FORMATS } from './validation';

export function getEntrantName(
  players: PlayerNames,
  tournament: Tournament,
  entrantIndex: number | null,
): string {
  return joinPlayerNames(players, getEntrant(tournament, entrantIndex)) || 'To be decided';
}

export function describePairing(
  players: PlayerNames,
  tournament: Tournament,
  entrantIndexes: ByTeam<number | null>,
): string {
  return TEAMS.map((team) => getEntrantName(players, tournament, entrantIndexes[team])).join(
    ' vs ',
  );
}

export function describeTournament({ createdAt, format, entrants }: Tournament): string {
  const noun = entrants[0]?.length === 1 ? 'player' : 'team';
  return [formatDate(createdAt), FORMATS[format].label, formatCount(entrants.length, noun)].join(
    ' · ',
  );
}
