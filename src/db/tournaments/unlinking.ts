import type { Game } from '../../domain/game/types';
import type { League } from '../../domain/league';
import { getBracket } from '../../domain/tournament/bracket';
import { describePairing } from '../../domain/tournament/describe';
import { findGameTournament } from '../../domain/tournament/participation';
import type { Tournament } from '../../domain/tournament/types';
import { tournamentCodec } from '../codecs';
import type { WritePlan } from '../confirmation';
import { prepareUpdate } from '../rows';
import type { Store } from '../store';

/** Plans the removal of void links, with a warning for all but the link of `revisedGameId`. */
export async function planLinkRemoval(
  league: League,
  tournament: Tournament,
  revisedGameId?: string,
): Promise<WritePlan> {
  const { validLinks } = await getBracket(tournament, league.games);
  const dependentPairings = tournament.links
    .filter(
      (link) => !validLinks.includes(link) && !('gameId' in link && link.gameId === revisedGameId),
    )
    .map((link) => describePairing(league.players, tournament, link.entrantIndexes));
  const warning = `Later matches in ${tournament.name} depend on this result and will be unlinked: ${dependentPairings.join('; ')}. Their games are kept.`;
  return {
    changes: [prepareUpdate(tournamentCodec, { ...tournament, links: validLinks })],
    warnings: dependentPairings.length > 0 ? [warning] : [],
  };
}

/** Plans the effect on its tournament of replacing a game with `revised`, or of deleting it. */
export async function planUnlinking(
  store: Store,
  gameId: string,
  revised: Game | null,
): Promise<WritePlan> {
  const league = await store.leagueCache.loadLeague();
  const tournament = findGameTournament(league, gameId);
  if (!tournament) return { changes: [], warnings: [] };
  const games = league.games.flatMap((game) => (game.id === gameId ? (revised ?? []) : game));
  return planLinkRemoval({ ...league, games }, tournament, gameId);
}
