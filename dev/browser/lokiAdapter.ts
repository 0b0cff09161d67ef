import type { DatabaseAdapter, RawRecord } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import IndexedDbStorage from 'lokijs/src/incremental-indexeddb-adapter';
import { IncompatibleDatabaseError } from '../../src/db/errors';
import { migrations, schema } from '../../src/db/schema';

interface Loki {
  collections: { binaryIndices: object }[];
  getCollection(name: string): { by(field: 'id', id: string): RawRecord };
  saveDatabase(callback: (error?: unknown) => void): void;
}

function invertOperation(loki: Loki, [type, table, target]: BatchOperation): BatchOperation {
  const id = typeof target === 'string' ? target : target.id;
  if (type === 'create') return ['destroyPermanently', table, id];
  const stored = { ...loki.getCollection(table).by('id', id), $loki: undefined };
  return [type === 'update' ? 'update' : 'create', table, stored];
}

/** Gives Loki the guarantees of SQLite: a batch is on disk when it succeeds, and gone if it fails. */
class DurableLokiAdapter extends LokiJSAdapter {
  override batch(operations: BatchOperation[], callback: ResultCallback<void>): void {
    const applyAndSave = (loki: Loki) => {
      const rollback = operations.map((operation) => invertOperation(loki, operation));
      const reportSave = (cause?: unknown) => {
        if (!cause) callback({ value: undefined });
        else
          super.batch(rollback, () =>
            callback({ error: new Error('IndexedDB write failed', { cause }) }),
          );
      };
      super.batch(operations, (result) =>
        'error' in result ? callback(result) : loki.saveDatabase(reportSave),
      );
    };
    this.unsafeExecute({ loki: applyAndSave }, (result) => {
      if ('error' in result) callback(result);
    });
  }
}

/** WatermelonDB resets both an empty database and one of an unknown version. Only the first is safe. */
class NonDeletingStorage extends IndexedDbStorage {
  private isEmpty = false;

  override loadDatabase(dbName: string, callback: (stored: unknown) => void): void {
    super.loadDatabase(dbName, (stored) => {
      this.isEmpty = !stored;
      callback(stored);
    });
  }

  override deleteDatabase(dbName: string, callback: (error?: Error) => void): void {
    callback(this.isEmpty ? undefined : new IncompatibleDatabaseError(dbName, schema.version));
  }
}

/** Loki serializes each index whole on every save, which costs more than scanning without one. */
function dropSecondaryIndexes(loki: Loki): void {
  for (const collection of loki.collections) collection.binaryIndices = {};
}

/** Two tabs would overwrite each other's saves, so the newer tab takes the database over. */
function acquireDatabaseLock(dbName: string): void {
  navigator.locks
    .request(dbName, { steal: true }, () => new Promise(() => undefined))
    .catch(() => {
      document.body.textContent = 'Beer Die is open in another tab. Reload to use it here.';
    });
}

export function openLokiAdapter(dbName: string): Promise<DatabaseAdapter> {
  acquireDatabaseLock(dbName);
  const extraLokiOptions = { autosave: false, adapter: new NonDeletingStorage() };
  return new Promise((resolve, reject) => {
    const adapter = new DurableLokiAdapter({
      dbName,
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions,
      onSetUpError: reject,
    });
    adapter.unsafeExecute({ loki: dropSecondaryIndexes }, () => resolve(adapter));
  });
}
