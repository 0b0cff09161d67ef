import { requireValue, UserFacingError } from '../../domain/errors';
import { createGame } from '../../domain/game/lifecycle';
import { createResultGame } from '../../domain/game/result';
import { assertValidRules } from '../../domain/game/rules';
import { mapTeams, type Team } from '../../domain/game/teams';
import type { Game, GameSetup, Score } from '../../domain/game/types';
import { findFreeName, getNameKey, parseName } from '../../domain/names';
import { getBracket } from '../../domain/tournament/bracket';
import { findFreeTableId, getEntrant } from '../../domain/tournament/participation';
import type { Tournament } from '../../domain/tournament/types';
import { getTournamentError } from '../../domain/tournament/validation';
import { tournamentCodec } from '../codecs';
import { commitWithConfirmation, type ConfirmWarnings } from '../confirmation';
import { assertPlayersActive, prepareNewGame } from '../games/gameWrites';
import { commitChanges, prepareDelete, prepareInsert, prepareUpdate } from '../rows';
import type { Store } from '../store';
import { planLinkRemoval } from './unlinking';

export type TournamentSetup = Omit<Tournament, 'id' | 'createdAt' | 'links'>;

interface MatchReference {
  readonly tournamentId: string;
  readonly matchId: number;
}

export function createTournament(store: Store, setup: TournamentSetup): Promise<Tournament> {
  return store.database.write(async () => {
    const tournamentError = getTournamentError(setup);
    if (tournamentError) throw new UserFacingError(tournamentError);
    assertValidRules(setup.rules);
    await assertPlayersActive(store, setup.entrants.flat());
    const { tournaments } = await store.leagueCache.loadLeague();
    const takenKeys = new Set([...tournaments.values()].map(({ name }) => getNameKey(name)));
    const tournament = {
      ...setup,
      id: store.ids.createId(),
      name: findFreeName(parseName(setup.name, []), takenKeys),
      createdAt: store.clock.getTime(),
      links: [],
    };
    await commitChanges(store.database, [prepareInsert(tournamentCodec, tournament)]);
    return tournament;
  });
}

export function deleteTournament(
  store: Store,
  tournamentId: string,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  const plan = {
    changes: [prepareDelete('tournaments', tournamentId)],
    warnings: ['The bracket and its title are removed. Its games are kept.'],
  };
  return commitWithConfirmation(store, confirmWarnings, () => Promise.resolve(plan));
}

async function loadTournament(store: Store, tournamentId: string) {
  const league = await store.leagueCache.loadLeague();
  const tournament = league.tournaments.get(tournamentId);
  if (!tournament) throw new UserFacingError('This tournament was deleted');
  return { league, tournament };
}

async function loadPlayableMatch(store: Store, { tournamentId, matchId }: MatchReference) {
  const { league, tournament } = await loadTournament(store, tournamentId);
  const bracket = await getBracket(tournament, league.games);
  const match = bracket.matches.find(({ id }) => id === matchId);
  if (match?.status !== 'ready' && match?.status !== 'queued') {
    throw new UserFacingError('This match is not ready to be played');
  }
  const entrantIndexes = mapTeams((team) =>
    requireValue(match.entrantIndexes[team], 'the entrant of a playable match'),
  );
  const setup: GameSetup = {
    lineup: mapTeams((team) => getEntrant(tournament, entrantIndexes[team])),
    rules: tournament.rules,
    tableId: findFreeTableId(league, tournament, bracket),
  };
  const prepareLink = (settlement: { gameId: string } | { forfeitedBy: Team }) =>
    prepareUpdate(tournamentCodec, {
      ...tournament,
      links: [...bracket.validLinks, { matchId, entrantIndexes, ...settlement }],
    });
  return { setup, prepareLink };
}

function linkNewGame(
  store: Store,
  match: MatchReference,
  buildGame: (id: string, setup: GameSetup, now: number) => Game,
): Promise<Game> {
  return store.database.write(async () => {
    const { setup, prepareLink } = await loadPlayableMatch(store, match);
    const game = buildGame(store.ids.createId(), setup, store.clock.getTime());
    await commitChanges(store.database, [
      ...(await prepareNewGame(store, game)),
      prepareLink({ gameId: game.id }),
    ]);
    return game;
  });
}

export function startMatch(store: Store, match: MatchReference): Promise<Game> {
  return linkNewGame(store, match, createGame);
}

export function enterMatchResult(store: Store, match: MatchReference, score: Score): Promise<Game> {
  return linkNewGame(store, match, (id, { lineup }, now) =>
    createResultGame(id, { lineup, score, tableId: null, startedAt: now }, now),
  );
}

export function forfeitMatch(
  store: Store,
  match: MatchReference,
  forfeitedBy: Team,
): Promise<void> {
  return store.database.write(async () => {
    const { prepareLink } = await loadPlayableMatch(store, match);
    await commitChanges(store.database, [prepareLink({ forfeitedBy })]);
  });
}

export function revokeForfeit(
  store: Store,
  { tournamentId, matchId }: MatchReference,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  return commitWithConfirmation(store, confirmWarnings, async () => {
    const { league, tournament } = await loadTournament(store, tournamentId);
    const links = tournament.links.filter(
      (link) => !(link.matchId === matchId && 'forfeitedBy' in link),
    );
    return planLinkRemoval(league, { ...tournament, links });
  });
}
