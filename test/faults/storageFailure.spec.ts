import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { expect } from '@playwright/test';
import { openNodeStore } from '../../dev/node/nodeStore';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectory';
import { fetchPreferences } from '../../src/db/preferences';
import type { Store } from '../../src/db/store';
import { captureLeague } from '../support/leagueState';
import { LONG_WRITES } from './longWrites';
import { prepareWriteTargets, SINGLE_BATCH_WRITES } from './singleBatchWrites';
import { completeLongWrite, test } from './templateLeague';

const DUPLICATED_INSERT: BatchOperation = [
  'create',
  'preferences',
  { id: 'duplicate', _status: 'created', _changed: '' },
];

/** Makes SQLite itself fail at the last statement of one batch, so that it has to randomValue back. */
function failInsideBatch(store: Store, batchIndex: number): void {
  const adapter = store.database.adapter.underlyingAdapter;
  const runBatch = adapter.batch.bind(adapter);
  let index = 0;
  adapter.batch = (operations, callback) =>
    runBatch(
      index++ === batchIndex ? [...operations, DUPLICATED_INSERT, DUPLICATED_INSERT] : operations,
      callback,
    );
}

/** Leaves a partial file, as a full disk does. */
function failPhotoWrites({ photoStore }: Store): void {
  const savePhoto = photoStore.savePhoto.bind(photoStore);
  photoStore.savePhoto = async (path) => {
    await savePhoto(path, new Uint8Array());
    throw new Error('Simulated photo write failure');
  };
}

async function captureState(store: Store) {
  return {
    league: await captureLeague(store),
    preferences: await fetchPreferences(store),
    photos: await store.photoStore.listPhotos(),
  };
}

async function expectNoTrace(
  write: (typeof SINGLE_BATCH_WRITES)[string] | undefined,
  injectFailure: (store: Store) => void,
  message: RegExp,
) {
  const directory = createTemporaryDirectory();
  const store = await openNodeStore(directory);
  const targets = await prepareWriteTargets(store);
  const before = await captureState(store);
  injectFailure(store);
  await expect(write?.(store, targets)).rejects.toThrow(message);
  expect(await captureState(store)).toEqual(before);
  expect(await captureState(await openNodeStore(directory))).toEqual(before);
}

for (const [name, write] of Object.entries(SINGLE_BATCH_WRITES)) {
  test(`a disk failure in ${name} leaves no trace in memory or on disk`, () =>
    expectNoTrace(write, (store) => failInsideBatch(store, 0), /UNIQUE/));
}

test('a photo store failure in saveTable leaves no trace', () =>
  expectNoTrace(SINGLE_BATCH_WRITES.saveTable, failPhotoWrites, /photo write/));

for (const [name, write] of Object.entries(LONG_WRITES)) {
  test(`after a disk failure in any batch of ${name}, a second run completes it`, async ({
    copyTemplate,
  }) => {
    const expected = await completeLongWrite(name, copyTemplate());
    let batchIndex = 0;
    for (let hasFailed = true; hasFailed; batchIndex += 1) {
      const directory = copyTemplate();
      const store = await openNodeStore(directory);
      failInsideBatch(store, batchIndex);
      hasFailed = (await Promise.allSettled([write(store, directory)]))[0].status === 'rejected';
      expect(await completeLongWrite(name, directory)).toEqual(expected);
    }
    expect(batchIndex).toBeGreaterThan(2);
  });
}

test('after a photo store failure in restore, a second run completes it', async ({
  copyTemplate,
}) => {
  const directory = copyTemplate();
  const store = await openNodeStore(directory);
  failPhotoWrites(store);
  await expect(LONG_WRITES.restore?.(store, directory)).rejects.toThrow(/photo write/);
  expect(await completeLongWrite('restore', directory)).toEqual(
    await completeLongWrite('restore', copyTemplate()),
  );
});
