import { isEqual } from 'es-toolkit';
import type { League } from '../league';
import { yieldIfNeeded } from '../scheduling';
import { getBracket } from './bracket';
import type { Tournament } from './types';

/** The incoming tournaments that settle a match differently from the league's own copy. */
export function selectConflictingTournaments(
  league: League,
  incomingTournaments: readonly Tournament[],
): Tournament[] {
  return incomingTournaments.filter(({ id, links }) =>
    league.tournaments
      .get(id)
      ?.links.some((stored) =>
        links.some((link) => link.matchId === stored.matchId && !isEqual(link, stored)),
      ),
  );
}

/**
 * Returns the tournaments that are new to `league` or whose links change. Where both sides have
 * settled a match, the first link wins: the league's own, unless the id is in `overwrittenIds`.
 */
export async function mergeTournaments(
  league: League,
  incomingTournaments: readonly Tournament[],
  overwrittenIds: readonly string[] = [],
): Promise<Tournament[]> {
  const changed: Tournament[] = [];
  for (const incoming of incomingTournaments) {
    const stored = league.tournaments.get(incoming.id);
    const linkLists = [stored?.links ?? [], incoming.links];
    const combined = {
      ...(stored ?? incoming),
      links: (overwrittenIds.includes(incoming.id) ? linkLists.reverse() : linkLists).flat(),
    };
    const { validLinks } = await getBracket(combined, league.games);
    if (!isEqual(validLinks, stored?.links)) changed.push({ ...combined, links: validLinks });
    await yieldIfNeeded();
  }
  return changed;
}
