import type { Store } from '../../src/db/store';
import {
  createTournament,
  enterMatchResult,
  type TournamentSetup,
} from '../../src/db/tournaments/tournamentWrites';
import { requireValue } from '../../src/domain/errors';
import { DEFAULT_RULES } from '../../src/domain/game/rules';
import { getBracket } from '../../src/domain/tournament/bracket';
import type { MatchStatus } from '../../src/domain/tournament/bracketTypes';
import { describePairing } from '../../src/domain/tournament/describe';
import { findOrAddPlayer } from './storeScript';

// These helpers address the store's only tournament.

export async function storeTournament(
  store: Store,
  names = ['Ava', 'Ben', 'Cy', 'Di'],
  fields: Partial<TournamentSetup> = {},
) {
  const entrants = await Promise.all(
    names.map(async (name) => [await findOrAddPlayer(store, name)]),
  );
  return createTournament(store, {
    name: 'Cup',
    format: 'singleElimination',
    rules: DEFAULT_RULES,
    tableIds: [],
    entrants,
    ...fields,
  });
}

async function listMatches(store: Store) {
  const league = await store.leagueCache.loadLeague();
  const tournament = requireValue([...league.tournaments.values()][0], 'a tournament');
  return (await getBracket(tournament, league.games)).matches.map(
    ({ id, status, entrantIndexes }) => ({
      tournamentId: tournament.id,
      matchId: id,
      status,
      pairing: describePairing(league.players, tournament, entrantIndexes),
    }),
  );
}

export async function listPairings(store: Store, status: MatchStatus): Promise<string[]> {
  return (await listMatches(store))
    .filter((match) => match.status === status)
    .map((match) => match.pairing);
}

export async function findMatch(store: Store, pairing: string) {
  return requireValue(
    (await listMatches(store)).find((match) => match.pairing === pairing),
    `match "${pairing}"`,
  );
}

/** The first-named side wins. */
export async function storeMatchWin(store: Store, pairing: string): Promise<string> {
  return (await enterMatchResult(store, await findMatch(store, pairing), { A: 7, B: 3 })).id;
}
