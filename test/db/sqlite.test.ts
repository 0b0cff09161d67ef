import { readFileSync, writeFileSync } from 'node:fs';
import SQLite from 'better-sqlite3';
import { getDatabasePath } from '../../dev/node/sqliteAdapter';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectory';
import { IncompatibleDatabaseError } from '../../src/db/errors';
import type { Store } from '../../src/db/store';
import { describeStoredLog, fetchAllGames, storeGame, storeThrows } from '../support/storeScript';
import { openSqliteStore } from '../support/testStore';

let directory: string;
let store: Store;
let gameId: string;

beforeEach(async () => {
  directory = createTemporaryDirectory();
  store = await openSqliteStore('id', directory);
  gameId = await storeGame(store, 'Ava point');
});

const reopenStore = () => openSqliteStore('reopened', directory);
const readDatabaseFile = () => readFileSync(getDatabasePath(directory), 'base64');

function executeSql(sql: string) {
  new SQLite(getDatabasePath(directory)).exec(sql).close();
}

test('a reopened database holds the same games', async () => {
  expect(await fetchAllGames(await reopenStore())).toEqual(await fetchAllGames(store));
});

test('an action is rolled back if the score in its batch fails', async () => {
  executeSql(
    `create trigger fail before update on games begin select raise(abort, 'disk full'); end`,
  );
  await expect(storeThrows(store, gameId, 'Ben point')).rejects.toMatchObject({
    message: 'disk full',
  });
  expect(await describeStoredLog(await reopenStore(), gameId)).toEqual(['Ava – Point']);
});

test('a database of a newer version is rejected and left untouched', async () => {
  executeSql('pragma user_version = 99');
  const before = readDatabaseFile();
  await expect(reopenStore()).rejects.toThrow(IncompatibleDatabaseError);
  expect(readDatabaseFile()).toBe(before);
});

test('a corrupt database is rejected and left untouched', async () => {
  writeFileSync(getDatabasePath(directory), 'not a database'.repeat(100));
  const before = readDatabaseFile();
  await expect(reopenStore()).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  expect(readDatabaseFile()).toBe(before);
});

test('the end of a log is read from an index without sorting', () => {
  const plan = new SQLite(getDatabasePath(directory))
    .prepare(
      `explain query plan select * from actions where game_id is 'x' order by seq desc limit 10`,
    )
    .all();
  expect(plan).toMatchObject([
    { detail: 'SEARCH actions USING INDEX actions_game_id (game_id=?)' },
  ]);
});
