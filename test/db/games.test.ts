import { range } from 'es-toolkit';
import { fetchGame, fetchLog } from '../../src/db/games/gameReads';
import { replacePlayer } from '../../src/db/games/gameWrites';
import { correctLog, deleteGame, reopenGame } from '../../src/db/games/revisionWrites';
import { recordNextThrow, redoThrow, undoThrow } from '../../src/db/games/throwWrites';
import { fetchIds } from '../../src/db/rows';
import type { Store } from '../../src/db/store';
import { failBatch } from '../support/fakes';
import {
  acceptWarnings,
  declineWarnings,
  describeStoredLog,
  fetchAllGames,
  findOrAddPlayer,
  storeFinishedGame,
  storeGame,
  storeThrows,
} from '../support/storeScript';
import { STORE_VARIANTS } from '../support/testStore';

describe.each(STORE_VARIANTS)('games on $adapterName', ({ openTestStore }) => {
  let store: Store;
  beforeEach(async () => {
    store = await openTestStore();
  });

  async function removeFirstThrow(gameId: string, confirmWarnings = acceptWarnings) {
    const [first] = await fetchLog(store.database, gameId);
    return correctLog(
      store,
      gameId,
      { operation: 'remove', actionId: first?.id ?? '' },
      confirmWarnings,
    );
  }

  async function listSeqs(gameId: string) {
    return (await fetchLog(store.database, gameId)).map((action) => action.seq);
  }

  test('a burst of fifty throws is stored in order, each for the next player', async () => {
    const gameId = await storeGame(store);
    await Promise.all(
      range(50).map(() => recordNextThrow(store, gameId, { type: 'Miss', catcherId: null })),
    );
    const expected = range(50).map(
      (index) => `${['Ava', 'Ben', 'Cy', 'Di'][index % 4] ?? ''} – Miss`,
    );
    expect(await describeStoredLog(store, gameId)).toEqual(expected);
  });

  test('a seq is not reused after undo', async () => {
    const gameId = await storeGame(store, 'Ava point, Ben point');
    await undoThrow(store, gameId);
    await storeThrows(store, gameId, 'Ben miss');
    expect(await listSeqs(gameId)).toEqual([1, 3]);
  });

  test('undo with an empty log is rejected', async () => {
    await expect(undoThrow(store, await storeGame(store))).rejects.toThrow('Nothing to undo');
  });

  test('redo restores undone throws in playing order', async () => {
    const gameId = await storeGame(store, 'Ava point, Ben miss');
    for (const write of [undoThrow, undoThrow, redoThrow, redoThrow]) await write(store, gameId);
    expect(await describeStoredLog(store, gameId)).toEqual(['Ava – Point', 'Ben – Miss']);
  });

  test.each([
    ['a new throw', (gameId: string) => storeThrows(store, gameId, 'Cy miss')],
    ['a correction', removeFirstThrow],
  ])('%s clears the redo stack', async (_, changeLog) => {
    const gameId = await storeGame(store, 'Ava point, Ben miss');
    await undoThrow(store, gameId);
    await changeLog(gameId);
    await expect(redoThrow(store, gameId)).rejects.toThrow('Nothing to redo');
  });

  test('a correction rewrites the rest of the log with fresh seqs', async () => {
    const gameId = await storeGame(store, 'Ava point, Ben miss, Cy valid');
    await removeFirstThrow(gameId);
    expect(await listSeqs(gameId)).toEqual([4, 5]);
  });

  test('a declined correction changes nothing', async () => {
    const gameId = await storeFinishedGame(store);
    const before = await fetchAllGames(store);
    await removeFirstThrow(gameId, declineWarnings);
    expect(await fetchAllGames(store)).toEqual(before);
  });

  test('a failed throw leaves no trace in the next one', async () => {
    const gameId = await storeGame(store);
    failBatch(store.database.adapter.underlyingAdapter);
    await expect(storeThrows(store, gameId, 'Ava point')).rejects.toThrow('disk failure');
    await storeThrows(store, gameId, 'Cy point');
    expect(await fetchGame(store.database, gameId)).toMatchObject({
      score: { A: 0, B: 1 },
      nextSeq: 2,
    });
  });

  test('a replacement player takes over the throws and catches', async () => {
    const gameId = await storeGame(store, 'Ava point, Cy caught by Ava');
    await replacePlayer(
      store,
      gameId,
      await findOrAddPlayer(store, 'Ava'),
      await findOrAddPlayer(store, 'Eli'),
    );
    expect(await describeStoredLog(store, gameId)).toEqual(['Eli – Point', 'Cy – Catch by Eli']);
  });

  test('a reopened game is in progress with no winner', async () => {
    const gameId = await storeFinishedGame(store);
    await reopenGame(store, gameId, acceptWarnings);
    expect(await fetchGame(store.database, gameId)).toMatchObject({
      status: 'InProgress',
      winner: null,
      endedAt: null,
    });
  });

  test.each(['games', 'game_players', 'actions'] as const)(
    'deleting the only game empties %s',
    async (collection) => {
      const gameId = await storeGame(store, 'Ava point, Ben miss');
      await undoThrow(store, gameId);
      await deleteGame(store, gameId, acceptWarnings);
      expect(await fetchIds(store.database, collection)).toEqual([]);
    },
  );
});
