import { abandonGame, correctScore, deleteGame } from '../../src/db/games/revisionWrites';
import { deletePlayer } from '../../src/db/players/playerWrites';
import type { Store } from '../../src/db/store';
import { saveTable } from '../../src/db/tables/tableWrites';
import {
  deleteTournament,
  forfeitMatch,
  revokeForfeit,
  startMatch,
} from '../../src/db/tournaments/tournamentWrites';
import { copyLeague, describeStoredResults } from '../support/leagueState';
import { acceptWarnings, findOrAddPlayer } from '../support/storeScript';
import { STORE_VARIANTS } from '../support/testStore';
import {
  findMatch,
  listPairings,
  storeMatchWin,
  storeTournament,
} from '../support/tournamentScript';

describe.each(STORE_VARIANTS)('tournaments on $adapterName', ({ openTestStore }) => {
  let store: Store;
  let tournamentId: string;
  let tableIds: string[];
  beforeEach(async () => {
    store = await openTestStore();
    const tables = await Promise.all(
      ['Garage', 'Porch'].map((name) =>
        saveTable(store, { name, photo: null, isPhotoRotated: false }),
      ),
    );
    tableIds = tables.map(({ id }) => id);
    tournamentId = (await storeTournament(store, undefined, { tableIds })).id;
  });

  const startPairing = async (pairing: string) =>
    startMatch(store, await findMatch(store, pairing));

  /** Returns the id of the first semi-final's game. */
  async function playToChampion() {
    const gameId = await storeMatchWin(store, 'Ava vs Di');
    await storeMatchWin(store, 'Ben vs Cy');
    await storeMatchWin(store, 'Ava vs Ben');
    return gameId;
  }

  test('concurrent matches get different tables', async () => {
    const games = [await startPairing('Ava vs Di'), await startPairing('Ben vs Cy')];
    expect(games.map((game) => game.tableId)).toEqual(tableIds);
  });

  test('a match cannot be started twice', async () => {
    await startPairing('Ava vs Di');
    await expect(startPairing('Ava vs Di')).rejects.toThrow('not ready');
  });

  test('an abandoned match is ready again', async () => {
    await abandonGame(store, (await startPairing('Ava vs Di')).id, acceptWarnings);
    expect(await listPairings(store, 'ready')).toContain('Ava vs Di');
  });

  test('a forfeit decides the match and creates no game', async () => {
    await forfeitMatch(store, await findMatch(store, 'Ava vs Di'), 'A');
    expect([await listPairings(store, 'decided'), await describeStoredResults(store)]).toEqual([
      ['Ava vs Di'],
      [],
    ]);
  });

  test('a forfeit can be revoked', async () => {
    const match = await findMatch(store, 'Ava vs Di');
    await forfeitMatch(store, match, 'A');
    await revokeForfeit(store, match, acceptWarnings);
    expect(await listPairings(store, 'decided')).toEqual([]);
  });

  test('deleting a game first names the matches that depend on it', async () => {
    const confirmWarnings = jest.fn().mockResolvedValue(false);
    await deleteGame(store, await playToChampion(), confirmWarnings);
    expect(confirmWarnings).toHaveBeenCalledWith([
      expect.any(String),
      expect.stringContaining('will be unlinked: Ava vs Ben.'),
    ]);
  });

  test('a corrected winner advances in place of the old one', async () => {
    await correctScore(store, await playToChampion(), { A: 3, B: 7 }, acceptWarnings);
    expect(await listPairings(store, 'ready')).toEqual(['Di vs Ben']);
  });

  test('a correction that keeps the winner unlinks nothing', async () => {
    await correctScore(store, await playToChampion(), { A: 7, B: 5 }, acceptWarnings);
    expect(await listPairings(store, 'decided')).toHaveLength(3);
  });

  test('deleting the tournament keeps its games', async () => {
    await playToChampion();
    await deleteTournament(store, tournamentId, acceptWarnings);
    expect(await describeStoredResults(store)).toHaveLength(3);
  });

  test('a player in a running tournament cannot be deleted', async () => {
    await expect(
      deletePlayer(store, await findOrAddPlayer(store, 'Ava'), acceptWarnings),
    ).rejects.toThrow('still running');
  });

  test('where two phones settled one match, the picked version advances', async () => {
    await storeMatchWin(store, 'Ben vs Cy');
    const otherPhone = await openTestStore('other');
    await copyLeague(store, otherPhone);
    await storeMatchWin(store, 'Ava vs Di');
    await forfeitMatch(otherPhone, await findMatch(otherPhone, 'Ava vs Di'), 'A');
    await copyLeague(otherPhone, store, [tournamentId]);
    expect(await listPairings(store, 'ready')).toEqual(['Di vs Ben']);
  });

  test('a restore combines the results that two phones entered', async () => {
    const otherPhone = await openTestStore('other');
    await copyLeague(store, otherPhone);
    await storeMatchWin(store, 'Ava vs Di');
    await storeMatchWin(otherPhone, 'Ben vs Cy');
    await copyLeague(otherPhone, store);
    expect(await listPairings(store, 'ready')).toEqual(['Ava vs Ben']);
  });
});
