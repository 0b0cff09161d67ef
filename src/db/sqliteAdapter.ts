import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { IncompatibleDatabaseError } from './errors';
import { migrations, schema } from './schema';

/** A flag outside the database that distinguishes a first install from an unknown schema version. */
interface CreationMarker {
  readonly exists: boolean;
  create(): void;
}

/** WatermelonDB erases a database of an unknown version, always through `_setUpWithSchema`. */
class NonResettingAdapter extends SQLiteAdapter {
  override _setUpWithSchema(callback: (result: { error: Error }) => void): void {
    callback({ error: new IncompatibleDatabaseError(this.dbName, this.schema.version) });
  }
}

export async function openSqliteAdapter(
  dbName: string,
  marker: CreationMarker,
): Promise<SQLiteAdapter> {
  const Adapter = marker.exists ? NonResettingAdapter : SQLiteAdapter;
  // JSI is off because WatermelonDB's Android JSI library is not built for 16 KB memory pages.
  const adapter = new Adapter({ dbName, schema, migrations, jsi: false });
  await adapter.initializingPromise;
  if (!marker.exists) marker.create();
  return adapter;
}
