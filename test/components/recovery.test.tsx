import { IncompatibleDatabaseError } from '../../src/db/errors';
import { storeGame } from '../support/storeScript';
import { openMemoryStore } from '../support/testStore';
import { expectText, pressButton, renderApp } from './renderApp';

test('a database from a newer version is explained', async () => {
  renderApp(await openMemoryStore(), {
    openDatabaseAdapter: () => Promise.reject(new IncompatibleDatabaseError('league', 1)),
  });
  await expectText(/saved by a newer version.*Nothing has been changed/);
});

test('opening the database can be retried', async () => {
  const store = await openMemoryStore();
  const openDatabaseAdapter = jest
    .fn()
    .mockRejectedValueOnce(new Error('Simulated I/O error'))
    .mockResolvedValue(store.database.adapter.underlyingAdapter);
  renderApp(store, { openDatabaseAdapter });
  await pressButton('Try again');
  await expectText('No games yet');
});

test('a screen that throws offers a way back', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const store = await openMemoryStore();
  await storeGame(store);
  const acquireLock = () => {
    throw new Error('Simulated crash');
  };
  renderApp(store, { wakeLock: { acquireLock } });
  await pressButton(/, In progress,/);
  await pressButton('Go back');
  await expectText('New game');
  logError.mockRestore();
});
