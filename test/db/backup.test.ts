import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { firstValueFrom } from 'rxjs';
import { observeBackupStatus } from '../../src/db/backup/backupStatus';
import { planRestore } from '../../src/db/backup/planRestore';
import { restoreBackup } from '../../src/db/backup/restoreBackup';
import { renamePlayer } from '../../src/db/players/playerWrites';
import { updatePreferences } from '../../src/db/preferences';
import type { Store } from '../../src/db/store';
import { deleteTable, saveTable } from '../../src/db/tables/tableWrites';
import { ArchiveWriter } from '../../src/domain/backup/ArchiveWriter';
import { readBackup } from '../../src/domain/backup/readBackup';
import {
  captureLeague,
  copyLeague,
  createBackupBytes,
  describeStoredResults,
  listIntegrityViolations,
} from '../support/leagueState';
import { createMutationArbitrary, ignoreRefusal } from '../support/mutations';
import { applyHistory, historyArbitrary } from '../support/randomOperations';
import { importContent } from '../support/sheets';
import { findOrAddPlayer, storeFinishedGame, storeGame, storeThrows } from '../support/storeScript';
import { openMemoryStore, STORE_VARIANTS } from '../support/testStore';
import { storeMatchWin, storeTournament } from '../support/tournamentScript';

async function populateEveryRecordType(store: Store): Promise<Store> {
  const table = { name: 'Garage', photo: Uint8Array.of(1, 2, 3), isPhotoRotated: true };
  await deleteTable(store, (await saveTable(store, table)).id);
  await storeFinishedGame(store, 'Cy caught by Ben, Ava point', {
    tableId: (await saveTable(store, table)).id,
  });
  await importContent(store, 'Home,Away,Result\nZoë,Ava,7-2');
  await storeTournament(store);
  await storeMatchWin(store, 'Ava vs Di');
  return store;
}

/** Rewrites one entry and its checksum, as a deliberate editor would. */
function rewriteEntry(
  bytes: Uint8Array,
  entryName: string,
  editText: (text: string) => string,
): Uint8Array {
  const archive = new ArchiveWriter();
  for (const [name, content] of Object.entries(unzipSync(bytes))) {
    if (name !== 'manifest.json')
      archive.addBytes(name, name === entryName ? strToU8(editText(strFromU8(content))) : content);
  }
  return Buffer.concat(archive.finishArchive());
}

describe.each(STORE_VARIANTS)('restore on $adapterName', ({ openTestStore }) => {
  let source: Store;
  let target: Store;
  beforeEach(async () => {
    source = await openTestStore('source');
    target = await openTestStore('target');
  });

  async function divergeOneGame() {
    const gameId = await storeGame(source, 'Ava point');
    await copyLeague(source, target);
    await storeThrows(source, gameId, 'Ava point');
    await storeThrows(target, gameId, 'Cy point, Cy point');
    return gameId;
  }

  test.each([1, 2])('restoring %i times copies every kind of record once', async (restoreCount) => {
    await populateEveryRecordType(source);
    for (let count = 0; count < restoreCount; count += 1) await copyLeague(source, target);
    expect(await captureLeague(target)).toEqual(await captureLeague(source));
  });

  test('the preview reports a game that differs', async () => {
    await divergeOneGame();
    const plan = await planRestore(target, await readBackup(await createBackupBytes(source)));
    expect(plan).toMatchObject({
      newGameCount: 0,
      conflicts: [{ stored: { score: { A: 1, B: 2 } }, incoming: { score: { A: 2, B: 0 } } }],
    });
  });

  test('this phone’s version of a game stays by default', async () => {
    await divergeOneGame();
    await copyLeague(source, target);
    expect(await describeStoredResults(target)).toEqual(['Ava & Ben 1–2 Cy & Di']);
  });

  test('the backup’s version replaces a game when it is picked', async () => {
    await copyLeague(source, target, [await divergeOneGame()]);
    expect(await captureLeague(target)).toEqual(await captureLeague(source));
  });

  test('a name that a renamed player now holds does not merge two people', async () => {
    await findOrAddPlayer(source, 'Ava');
    await copyLeague(source, target);
    await renamePlayer(target, await findOrAddPlayer(target, 'Ava'), 'Ben');
    await storeGame(source, '', { lineup: 'Ava vs Ben' });
    await copyLeague(source, target);
    expect(await describeStoredResults(target)).toEqual(['Ben 0–0 Ben (2)']);
  });

  test('the status counts the games changed since the last backup', async () => {
    await storeGame(source);
    const changedId = await storeGame(source);
    await updatePreferences(source, { lastBackupAt: source.clock.getTime() });
    await storeThrows(source, changedId, 'Ava point');
    expect((await firstValueFrom(observeBackupStatus(source))).newerGameCount).toBe(1);
  });
});

describe('a bad file', () => {
  let bytes: Uint8Array;
  beforeAll(async () => {
    bytes = await createBackupBytes(await populateEveryRecordType(await openMemoryStore()));
  });

  const replaceEntry = (name: string, text: string) =>
    zipSync({ ...unzipSync(bytes), [name]: strToU8(text) });

  test.each([
    ['cut short', () => bytes.slice(0, -40)],
    ['not a Beer Die backup', () => strToU8('Home,Away,Result')],
    ['not a Beer Die backup', () => zipSync({ 'manifest.json': strToU8('{}') })],
    [
      'newer version',
      () => replaceEntry('manifest.json', '{"format":"beer-die-backup","version":2}'),
    ],
    ['does not match its checksum', () => replaceEntry('games/0.json', '[]')],
    [
      'does not add up',
      () => rewriteEntry(bytes, 'games/0.json', (text) => text.replace('"Point"', '"Miss"')),
    ],
    [
      'invalid value at “players.0.id”',
      () => rewriteEntry(bytes, 'league.json', (text) => text.replace('"id":"id0', '"id":"../')),
    ],
  ])('is rejected with "%s"', async (message, createFile) => {
    await expect(readBackup(createFile())).rejects.toThrow(message);
  });

  test('is never written: the writer enforces the reader’s size limit', () => {
    expect(() =>
      new ArchiveWriter().addBytes('photos/huge.jpg', new Uint8Array(200_000_000)),
    ).toThrow('limit for a backup is 200 MB');
  });

  async function assertRestoreIsSound(mutated: Uint8Array) {
    const store = await openMemoryStore('target');
    await readBackup(mutated).then((backup) => restoreBackup(store, backup), ignoreRefusal);
    expect(await listIntegrityViolations(store)).toEqual([]);
  }

  test('with mutated bytes never crashes or leaves part of a game', () =>
    fc.assert(fc.asyncProperty(createMutationArbitrary(bytes), assertRestoreIsSound)));

  test('with mutated digits and valid checksums never crashes or leaves part of a game', () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(400)), fc.nat(9), (position, digit) => {
        let index = 0;
        return assertRestoreIsSound(
          rewriteEntry(bytes, 'games/0.json', (text) =>
            text.replace(/\d/g, (original) => (index++ === position ? String(digit) : original)),
          ),
        );
      }),
      { numRuns: 300 },
    ));
});

describe('for any history', () => {
  test('backup then restore gives the same league', () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, async (history) => {
        const [source, target] = await Promise.all([
          openMemoryStore('source'),
          openMemoryStore('target'),
        ]);
        await applyHistory(source, history);
        await copyLeague(source, target);
        expect(await captureLeague(target)).toEqual(await captureLeague(source));
      }),
      { numRuns: 40 },
    ));

  test('two phones combine to the same league in either order', () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, historyArbitrary, async (firstHistory, secondHistory) => {
        const [first, second] = await Promise.all([
          openMemoryStore('first'),
          openMemoryStore('second'),
        ]);
        await applyHistory(first, firstHistory);
        await applyHistory(second, secondHistory);
        const firstBackup = await readBackup(await createBackupBytes(first));
        await copyLeague(second, first);
        await restoreBackup(second, firstBackup);
        expect(await captureLeague(first)).toEqual(await captureLeague(second));
      }),
      { numRuns: 20 },
    ));
});
