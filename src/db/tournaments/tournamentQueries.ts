import { switchMap, type Observable } from 'rxjs';
import type { League } from '../../domain/league';
import { yieldIfNeeded } from '../../domain/scheduling';
import { getBracket } from '../../domain/tournament/bracket';
import type { Bracket } from '../../domain/tournament/bracketTypes';
import { listTitles } from '../../domain/tournament/participation';
import type { Tournament } from '../../domain/tournament/types';
import type { Store } from '../store';

export interface TournamentView {
  readonly league: League;
  readonly tournament: Tournament;
  readonly bracket: Bracket;
}

async function buildView(league: League, tournament: Tournament): Promise<TournamentView> {
  return { league, tournament, bracket: await getBracket(tournament, league.games) };
}

/** Emits null if the tournament does not exist. */
export function observeTournament(
  { leagueCache }: Store,
  tournamentId: string,
): Observable<TournamentView | null> {
  return leagueCache.observeLeague().pipe(
    switchMap(async (league) => {
      const tournament = league.tournaments.get(tournamentId);
      return tournament ? buildView(league, tournament) : null;
    }),
  );
}

/** Newest first. */
export function observeTournaments({ leagueCache }: Store): Observable<TournamentView[]> {
  return leagueCache.observeLeague().pipe(
    switchMap(async (league) => {
      const views: TournamentView[] = [];
      for (const tournament of league.tournaments.values()) {
        views.push(await buildView(league, tournament));
        await yieldIfNeeded();
      }
      return views.sort(
        (first, second) => second.tournament.createdAt - first.tournament.createdAt,
      );
    }),
  );
}

export function observeTitles({ leagueCache }: Store, playerId: string): Observable<Tournament[]> {
  return leagueCache.observeLeague().pipe(switchMap((league) => listTitles(league, playerId)));
}
