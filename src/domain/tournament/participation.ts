import { findActiveTable, type League } from '../league';
import { yieldIfNeeded } from '../scheduling';
import { getBracket } from './bracket';
import type { Bracket } from './bracketTypes';
import type { Tournament } from './types';

export function listPlayerTournaments(league: League, playerId: string): Tournament[] {
  return [...league.tournaments.values()].filter(({ entrants }) =>
    entrants.some((playerIds) => playerIds.includes(playerId)),
  );
}

export function findGameTournament(league: League, gameId: string): Tournament | undefined {
  return [...league.tournaments.values()].find(({ links }) =>
    links.some((link) => 'gameId' in link && link.gameId === gameId),
  );
}

export async function findRunningTournament(
  league: League,
  playerId: string,
): Promise<Tournament | undefined> {
  for (const tournament of listPlayerTournaments(league, playerId)) {
    if ((await getBracket(tournament, league.games)).championIndex === null) return tournament;
  }
  return undefined;
}

/** The tournaments that the player won, newest first. */
export async function listTitles(league: League, playerId: string): Promise<Tournament[]> {
  const titles: Tournament[] = [];
  for (const tournament of listPlayerTournaments(league, playerId)) {
    const { championIndex } = await getBracket(tournament, league.games);
    if (getEntrant(tournament, championIndex).includes(playerId)) titles.push(tournament);
    await yieldIfNeeded();
  }
  return titles.sort((first, second) => second.createdAt - first.createdAt);
}

/** Returns null if the tournament has no tables, or a match is in progress on each. */
export function findFreeTableId(
  league: League,
  tournament: Tournament,
  bracket: Bracket,
): string | null {
  const busyIds = bracket.matches.map(({ status, game }) => status === 'playing' && game?.tableId);
  return (
    tournament.tableIds.find((id) => findActiveTable(league.tables, id) && !busyIds.includes(id)) ??
    null
  );
}

/** Returns the entrant's player ids, or none for an undetermined entrant. */
export function getEntrant(tournament: Tournament, entrantIndex: number | null): readonly string[] {
  return tournament.entrants[entrantIndex ?? -1] ?? [];
}
