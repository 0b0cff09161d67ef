import { Q, type Database } from '@nozbe/watermelondb';
import { chunk } from 'es-toolkit';
import { distinctUntilChanged, type Observable } from 'rxjs';
import type { Game } from '../domain/game/types';
import { compareGames, type League } from '../domain/league';
import { yieldIfNeeded } from '../domain/scheduling';
import { importCodec, playerCodec, tableCodec, tournamentCodec } from './codecs';
import { fetchGames } from './games/gameReads';
import { fetchEntityMap, fetchIds, matchAnyOf, observeQuery, type Codec } from './rows';
import type { CollectionName } from './schema';

const LEAGUE_COLLECTIONS: CollectionName[] = [
  'players',
  'tables',
  'tournaments',
  'imports',
  'games',
];
const GAMES_PER_QUERY = 100;

/** Loads the league on first use, then refetches only the records that batches have changed. */
export class LeagueCache {
  private snapshot: League | undefined;
  private pendingRefresh: Promise<void> | undefined;
  private staleIds = new Map<CollectionName, Set<string>>();

  constructor(private readonly database: Database) {
    for (const name of LEAGUE_COLLECTIONS) {
      database.get(name).changes.subscribe((changes) => {
        const ids = this.staleIds.get(name) ?? new Set();
        for (const { record } of changes) ids.add(record.id);
        this.staleIds.set(name, ids);
      });
    }
  }

  hasLoaded(): boolean {
    return this.snapshot !== undefined;
  }

  /** Returns the snapshot if it is current, so that a screen can render on its first frame. */
  peekLeague(): League | undefined {
    return this.pendingRefresh || this.staleIds.size > 0 ? undefined : this.snapshot;
  }

  /** Bypasses the work queue: it never delays a throw, and is safe inside `database.write`. */
  async loadLeague(): Promise<League> {
    let league = this.peekLeague();
    while (!league) {
      await (this.pendingRefresh ??= this.refreshSnapshot());
      league = this.peekLeague();
    }
    return league;
  }

  observeLeague(): Observable<League> {
    return observeQuery(this.database, LEAGUE_COLLECTIONS, () => this.loadLeague()).pipe(
      distinctUntilChanged(),
    );
  }

  private async refreshSnapshot(): Promise<void> {
    const { staleIds } = this;
    this.staleIds = new Map();
    try {
      this.snapshot = await this.fetchLeague(this.snapshot, staleIds);
    } catch (error) {
      // `staleIds` is lost, so the next call has to reload everything.
      this.snapshot = undefined;
      throw error;
    } finally {
      this.pendingRefresh = undefined;
    }
  }

  private async fetchLeague(
    previous: League | undefined,
    staleIds: ReadonlyMap<CollectionName, ReadonlySet<string>>,
  ): Promise<League> {
    const refreshMap = async <Name extends CollectionName, Entity>(
      codec: Codec<Name, Entity>,
      cached: ReadonlyMap<string, Entity> | undefined,
    ) => {
      if (!cached) return fetchEntityMap(this.database, codec);
      const ids = staleIds.get(codec.collection);
      if (!ids) return cached;
      const changed = await fetchEntityMap(this.database, codec, matchAnyOf('id', ids));
      return new Map([...[...cached].filter(([id]) => !ids.has(id)), ...changed]);
    };

    const gameIds = previous
      ? staleIds.get('games')
      : new Set(await fetchIds(this.database, 'games', Q.sortBy('sort_key')));
    const cachedGames = previous?.games ?? [];
    return {
      players: await refreshMap(playerCodec, previous?.players),
      tables: await refreshMap(tableCodec, previous?.tables),
      tournaments: await refreshMap(tournamentCodec, previous?.tournaments),
      imports: await refreshMap(importCodec, previous?.imports),
      games: gameIds ? await this.refreshGames(cachedGames, gameIds) : cachedGames,
    };
  }

  private async refreshGames(
    cached: readonly Game[],
    gameIds: ReadonlySet<string>,
  ): Promise<Game[]> {
    const games = cached.filter((game) => !gameIds.has(game.id));
    for (const ids of chunk([...gameIds], GAMES_PER_QUERY)) {
      await yieldIfNeeded();
      games.push(...(await fetchGames(this.database, matchAnyOf('id', ids))));
    }
    return games.sort(compareGames);
  }
}
