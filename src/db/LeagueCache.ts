import { Q, type Database } from '@nozbe/watermelondb';
import { chunk } from 'es-toolkit';
import { distinctUntilChanged, type Observable } from 'rxjs';
import type { Game } from '../domain/game/types';
import { compareGames, type League } from '../domain/league';
import { createYielder } from '../domain/scheduling';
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
const GAMES_PER_QUERY = 200;

/** Loads the league on first use, then refetches only what committed batches have changed. */
export class LeagueCache {
  private snapshot: League | undefined;
  private pendingRefresh: Promise<League> | undefined;
  private staleCollections = new Set<CollectionName>();
  private staleGameIds = new Set<string>();

  constructor(private readonly database: Database) {
    for (const name of LEAGUE_COLLECTIONS) {
      database.get(name).changes.subscribe((changes) => {
        this.staleCollections.add(name);
        if (name !== 'games') return;
        for (const { record } of changes) this.staleGameIds.add(record.id);
      });
    }
  }

  hasLoaded(): boolean {
    return this.snapshot !== undefined;
  }

  /** Returns the snapshot if it is current, so that a screen can render on its first frame. */
  peekLeague(): League | undefined {
    return this.pendingRefresh || this.staleCollections.size > 0 ? undefined : this.snapshot;
  }

  /** Bypasses the work queue: it never delays a throw, and is safe inside `database.write`. */
  async loadLeague(): Promise<League> {
    let league = this.peekLeague();
    while (!league) {
      this.pendingRefresh ??= this.refreshSnapshot().finally(() => {
        this.pendingRefresh = undefined;
      });
      await this.pendingRefresh;
      league = this.peekLeague();
    }
    return league;
  }

  observeLeague(): Observable<League> {
    return observeQuery(this.database, LEAGUE_COLLECTIONS, () => this.loadLeague()).pipe(
      distinctUntilChanged(),
    );
  }

  private async refreshSnapshot(): Promise<League> {
    const { snapshot: previous, staleCollections, staleGameIds } = this;
    // If a query fails, the snapshot stays undefined and the next call reloads everything.
    this.snapshot = undefined;
    this.staleCollections = new Set();
    this.staleGameIds = new Set();

    const refreshMap = async <Name extends CollectionName, Entity>(
      codec: Codec<Name, Entity>,
      cached: ReadonlyMap<string, Entity> | undefined,
    ) =>
      cached && !staleCollections.has(codec.collection)
        ? cached
        : fetchEntityMap(this.database, codec);

    const gameIds = previous
      ? staleGameIds
      : new Set(await fetchIds(this.database, 'games', Q.sortBy('sort_key')));
    this.snapshot = {
      players: await refreshMap(playerCodec, previous?.players),
      tables: await refreshMap(tableCodec, previous?.tables),
      tournaments: await refreshMap(tournamentCodec, previous?.tournaments),
      imports: await refreshMap(importCodec, previous?.imports),
      games: await this.refreshGames(previous?.games ?? [], gameIds),
    };
    return this.snapshot;
  }

  private async refreshGames(
    cached: readonly Game[],
    gameIds: ReadonlySet<string>,
  ): Promise<readonly Game[]> {
    if (gameIds.size === 0) return cached;
    const games = cached.filter((game) => !gameIds.has(game.id));
    const yieldIfNeeded = createYielder();
    for (const ids of chunk([...gameIds], GAMES_PER_QUERY)) {
      await yieldIfNeeded();
      games.push(...(await fetchGames(this.database, matchAnyOf('id', ids))));
    }
    return games.sort(compareGames);
  }
}
