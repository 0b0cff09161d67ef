import { addPlayer, deletePlayer, renamePlayer } from '../../src/db/players/playerWrites';
import type { Store } from '../../src/db/store';
import { deleteTable, saveTable } from '../../src/db/tables/tableWrites';
import { failBatch } from '../support/fakes';
import {
  acceptWarnings,
  findOrAddPlayer,
  storeFinishedGame,
  storeGame,
} from '../support/storeScript';
import { STORE_VARIANTS } from '../support/testStore';

const GARAGE = { name: 'Garage', photo: Uint8Array.of(1), isPhotoRotated: false };

describe.each(STORE_VARIANTS)('players and tables on $adapterName', ({ openTestStore }) => {
  let store: Store;
  beforeEach(async () => {
    store = await openTestStore();
  });

  async function deleteAva() {
    const playerId = await findOrAddPlayer(store, 'Ava');
    await deletePlayer(store, playerId, acceptWarnings);
    return (await store.leagueCache.loadLeague()).players.get(playerId);
  }

  test('of two concurrent players with one name, only the first is added', async () => {
    const results = await Promise.allSettled([addPlayer(store, 'José'), addPlayer(store, 'JOSÉ ')]);
    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
  });

  test('a player can change the case of their own name', async () => {
    const { id } = await addPlayer(store, 'ava');
    expect((await renamePlayer(store, id, 'Ava')).name).toBe('Ava');
  });

  test('deleting a player without games removes them', async () => {
    expect(await deleteAva()).toBeUndefined();
  });

  test('deleting a player with games archives them', async () => {
    await storeFinishedGame(store);
    expect(await deleteAva()).toMatchObject({ name: 'Ava', archived: true });
  });

  test('a player in a game in progress cannot be deleted', async () => {
    await storeGame(store);
    await expect(deleteAva()).rejects.toThrow('still in progress');
  });

  test('an archived player cannot start a game', async () => {
    await storeFinishedGame(store);
    await deleteAva();
    await expect(storeGame(store)).rejects.toThrow('Ava is archived');
  });

  test('table names are unique ignoring case', async () => {
    await saveTable(store, GARAGE);
    await expect(saveTable(store, { ...GARAGE, name: 'GARAGE' })).rejects.toThrow('already taken');
  });

  test('a deleted table frees its name', async () => {
    await deleteTable(store, (await saveTable(store, GARAGE)).id);
    expect((await saveTable(store, GARAGE)).name).toBe('Garage');
  });

  test('a deleted table’s photo file is removed', async () => {
    await deleteTable(store, (await saveTable(store, GARAGE)).id);
    expect(await store.photoStore.listPhotos()).toEqual([]);
  });

  test('a replaced photo file is removed', async () => {
    const { id } = await saveTable(store, GARAGE);
    const { photoUri } = await saveTable(store, GARAGE, id);
    expect(await store.photoStore.listPhotos()).toEqual([photoUri]);
  });

  test('a failed save keeps the old photo and discards the new one', async () => {
    const { id, photoUri } = await saveTable(store, GARAGE);
    failBatch(store.database.adapter.underlyingAdapter);
    await expect(saveTable(store, GARAGE, id)).rejects.toThrow('disk failure');
    expect(await store.photoStore.listPhotos()).toEqual([photoUri]);
  });
});
