import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { migrations, schema } from '../../src/db/schema';
import { ID_LENGTH } from '../../src/domain/ids';
import type { Clock, IdSource, PhotoStore } from '../../src/services';

export const START_TIME = new Date(2026, 5, 13, 19, 0).getTime();

/** Advances one second per reading. */
export function createFixedClock(startTime = START_TIME): Clock {
  let time = startTime;
  return { getTime: () => (time += 1000) };
}

export function createSequentialIds(prefix = 'id'): IdSource {
  let count = 0;
  return { createId: () => prefix + String((count += 1)).padStart(ID_LENGTH - prefix.length, '0') };
}

export function createMemoryPhotoStore(): PhotoStore {
  const files = new Map<string, Uint8Array>();
  return {
    savePhoto(path, jpeg) {
      files.set(path, jpeg);
      return Promise.resolve();
    },
    deletePhoto(path) {
      files.delete(path);
      return Promise.resolve();
    },
    readPhoto: (path) => Promise.resolve(files.get(path) ?? null),
    getPhotoUri: (path) => Promise.resolve(files.has(path) ? `memory://${path}` : null),
    listPhotos: () => Promise.resolve([...files.keys()]),
  };
}

export function createMemoryAdapter(): DatabaseAdapter {
  return new LokiJSAdapter({
    schema,
    migrations,
    useWebWorker: false,
    useIncrementalIndexedDB: false,
    extraLokiOptions: { autosave: false },
  });
}

/** Makes one batch fail, after `skippedCount` batches have succeeded. */
export function failBatch(adapter: DatabaseAdapter, skippedCount = 0): void {
  const runBatch = adapter.batch.bind(adapter);
  let batchIndex = 0;
  adapter.batch = (operations, callback) => {
    if (batchIndex++ === skippedCount) callback({ error: new Error('Simulated disk failure') });
    else runBatch(operations, callback);
  };
}
