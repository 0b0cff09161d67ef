import { distinctUntilChanged, switchMap, type Observable } from 'rxjs';
import type { Game } from '../domain/game/types';
import { memoizeByIdentity } from '../domain/memoize';
import { buildRatingHistory, type RatingHistory } from '../domain/rating/ratingHistory';
import type { LeagueCache } from './LeagueCache';

/** Ratings are keyed by the league's immutable list of games, so they cannot be stale. */
export class RatingCache {
  private latest: { games: readonly Game[]; history: RatingHistory } | undefined;

  private readonly rateGames = memoizeByIdentity(async (games: readonly Game[]) => {
    const history = await buildRatingHistory(games, this.latest?.history);
    this.latest = { games, history };
    return history;
  });

  constructor(private readonly leagueCache: LeagueCache) {}

  peekRatings(): RatingHistory | undefined {
    return this.latest?.games === this.leagueCache.peekLeague()?.games
      ? this.latest?.history
      : undefined;
  }

  async loadRatings(): Promise<RatingHistory> {
    return this.rateGames((await this.leagueCache.loadLeague()).games);
  }

  observeRatings(): Observable<RatingHistory> {
    return this.leagueCache.observeLeague().pipe(
      switchMap(({ games }) => this.rateGames(games)),
      distinctUntilChanged(),
    );
  }
}
