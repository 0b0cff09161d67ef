import * as fc from 'fast-check';
import type { Store } from '../../src/db/store';
import { findWinningTeam } from '../../src/domain/game/winning';
import { getPlayerStats } from '../../src/domain/stats/playerStats';
import { applyHistory, historyArbitrary } from '../support/randomOperations';
import { recountPlayer, recountScore } from '../support/recount';
import { fetchAllGames } from '../support/storeScript';
import { STORE_VARIANTS } from '../support/testStore';

describe.each(STORE_VARIANTS)(
  'after any history on $adapterName',
  ({ adapterName, openTestStore }) => {
    function assertAfterAnyHistory(assertState: (store: Store) => Promise<void>) {
      const property = fc.asyncProperty(historyArbitrary, async (history) => {
        const store = await openTestStore();
        await applyHistory(store, history);
        await assertState(store);
      });
      return fc.assert(property, { numRuns: adapterName === 'SQLite' ? 10 : 50 });
    }

    test('every stored score equals a recount', () =>
      assertAfterAnyHistory(async (store) => {
        const games = await fetchAllGames(store);
        expect(games.map(({ game }) => game.score)).toEqual(games.map(recountScore));
      }));

    test('every player’s stats equal a recount', () =>
      assertAfterAnyHistory(async (store) => {
        const league = await store.leagueCache.loadLeague();
        const storedGames = await fetchAllGames(store);
        for (const playerId of league.players.keys()) {
          const { games, wins, overallTally } = getPlayerStats(league.games, playerId);
          const { kindCounts, ...counts } = overallTally;
          expect({
            games,
            wins,
            ...counts,
            catches: kindCounts.Catch ?? 0,
            fifas: kindCounts.Fifa ?? 0,
          }).toEqual(recountPlayer(storedGames, playerId));
        }
      }));

    test('exactly the finished games have a winner, who meets the win condition', () =>
      assertAfterAnyHistory(async (store) => {
        for (const { game } of await fetchAllGames(store)) {
          expect(game.winner).toBe(
            game.status === 'Finished'
              ? (findWinningTeam(game.score, game.rules) ?? 'a winner')
              : null,
          );
        }
      }));
  },
);
