import type { Database } from '@nozbe/watermelondb';
import { BehaviorSubject } from 'rxjs';
import type { Action } from '../domain/game/types';
import type { Services } from '../services';
import { LeagueCache } from './LeagueCache';
import { RatingCache } from './RatingCache';
import { createDatabase } from './rows';

export type StoreServices = Pick<Services, 'openDatabaseAdapter' | 'clock' | 'ids' | 'photoStore'>;

/** The first argument of every read and write. */
export interface Store extends Omit<StoreServices, 'openDatabaseAdapter'> {
  readonly database: Database;
  readonly leagueCache: LeagueCache;
  readonly ratingCache: RatingCache;
  /** Undone actions that can be redone, the next one last. Held in memory only. */
  readonly redoStack: BehaviorSubject<readonly Action[]>;
}

export async function openStore({
  openDatabaseAdapter,
  clock,
  ids,
  photoStore,
}: StoreServices): Promise<Store> {
  const database = createDatabase(await openDatabaseAdapter());
  const leagueCache = new LeagueCache(database);
  const redoStack = new BehaviorSubject<readonly Action[]>([]);
  // Any change to a game invalidates the stack. Undo and redo set it again after their own batch.
  database.get('games').changes.subscribe(() => redoStack.next([]));
  return {
    database,
    clock,
    ids,
    photoStore,
    redoStack,
    leagueCache,
    ratingCache: new RatingCache(leagueCache),
  };
}
