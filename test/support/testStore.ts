import { openNodeAdapter } from '../../dev/node/sqliteAdapter';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectory';
import { openStore, type Store } from '../../src/db/store';
import {
  createFixedClock,
  createMemoryAdapter,
  createMemoryPhotoStore,
  createSequentialIds,
} from './fakes';

function createFakeServices(idPrefix: string) {
  return {
    clock: createFixedClock(),
    ids: createSequentialIds(idPrefix),
    photoStore: createMemoryPhotoStore(),
  };
}

export function openMemoryStore(idPrefix = 'id'): Promise<Store> {
  return openStore({
    ...createFakeServices(idPrefix),
    openDatabaseAdapter: () => Promise.resolve(createMemoryAdapter()),
  });
}

export function openSqliteStore(
  idPrefix = 'id',
  directory = createTemporaryDirectory(),
): Promise<Store> {
  return openStore({
    ...createFakeServices(idPrefix),
    openDatabaseAdapter: () => openNodeAdapter(directory),
  });
}

export const STORE_VARIANTS = [
  { adapterName: 'Loki', openTestStore: openMemoryStore },
  { adapterName: 'SQLite', openTestStore: openSqliteStore },
];
