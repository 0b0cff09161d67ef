import { isEqual } from 'es-toolkit';
import type { League } from '../league';
import { createYielder } from '../scheduling';
import { getBracket } from './bracket';
import type { Tournament } from './types';

/**
 * Returns the tournaments that are new to `league` or whose links change. The league's own links
 * come first, so they win where both sides have settled a match.
 */
export async function mergeTournaments(
  league: League,
  incomingTournaments: readonly Tournament[],
): Promise<Tournament[]> {
  const yieldIfNeeded = createYielder();
  const changed: Tournament[] = [];
  for (const incoming of incomingTournaments) {
    const stored = league.tournaments.get(incoming.id);
    const combined = stored ? { ...stored, links: [...stored.links, ...incoming.links] } : incoming;
    const { validLinks } = await getBracket(combined, league.games);
    if (!isEqual(validLinks, stored?.links)) changed.push({ ...combined, links: validLinks });
    await yieldIfNeeded();
  }
  return changed;
}
