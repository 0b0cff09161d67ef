import { mergePlayers } from '../../src/db/players/mergePlayers';
import type { Store } from '../../src/db/store';
import { getPlayerStats } from '../../src/domain/stats/playerStats';
import {
  describeStoredLog,
  findOrAddPlayer,
  storeFinishedGame,
  storeGame,
} from '../support/storeScript';
import { STORE_VARIANTS } from '../support/testStore';
import { listPairings, storeMatchWin, storeTournament } from '../support/tournamentScript';

describe.each(STORE_VARIANTS)('merging players on $adapterName', ({ openTestStore }) => {
  let store: Store;
  beforeEach(async () => {
    store = await openTestStore();
  });

  async function mergeMarcIntoMark() {
    const markId = await findOrAddPlayer(store, 'Mark');
    await mergePlayers(store, await findOrAddPlayer(store, 'Marc'), markId);
    return markId;
  }

  test('the kept player has the stats of both', async () => {
    await storeFinishedGame(store, 'Mark point', { lineup: 'Mark vs Cy' });
    await storeFinishedGame(store, 'Marc miss, Marc point', { lineup: 'Marc vs Cy' });
    const markId = await mergeMarcIntoMark();
    expect(getPlayerStats((await store.leagueCache.loadLeague()).games, markId)).toMatchObject({
      wins: 2,
      overallTally: { throws: 3 },
    });
  });

  test('logs name the kept player', async () => {
    const gameId = await storeGame(store, 'Marc point, Cy caught by Marc', {
      lineup: 'Marc vs Cy',
    });
    await mergeMarcIntoMark();
    expect(await describeStoredLog(store, gameId)).toEqual(['Mark – Point', 'Cy – Catch by Mark']);
  });

  test('a tournament keeps its results', async () => {
    await storeTournament(store, ['Ava', 'Marc', 'Cy']);
    await storeMatchWin(store, 'Marc vs Cy');
    await mergeMarcIntoMark();
    expect(await listPairings(store, 'ready')).toEqual(['Ava vs Mark']);
  });

  test('is rejected if both played in one game', async () => {
    await storeGame(store, '', { lineup: 'Marc vs Mark' });
    await expect(mergeMarcIntoMark()).rejects.toThrow('both played in the same game');
  });

  test('is rejected if both entered one tournament', async () => {
    await storeTournament(store, ['Ava', 'Marc', 'Mark']);
    await expect(mergeMarcIntoMark()).rejects.toThrow('both entered Cup');
  });
});
