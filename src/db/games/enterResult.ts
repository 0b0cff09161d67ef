import { createResultGame, type GameResult } from '../../domain/game/result';
import type { Game } from '../../domain/game/types';
import { createSortKeyAllocator } from '../../domain/sheet/buildGames';
import { commitChanges } from '../rows';
import type { Store } from '../store';
import { prepareNewGame } from './gameWrites';

export function enterResult(store: Store, result: GameResult): Promise<Game> {
  return store.database.write(async () => {
    const allocateSortKey = createSortKeyAllocator((await store.leagueCache.loadLeague()).games);
    const game = createResultGame(store.ids.createId(), result, allocateSortKey(result.startedAt));
    await commitChanges(store.database, await prepareNewGame(store, game));
    return game;
  });
}
