import { Database, Model, Q, type DatabaseAdapter } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { switchMap, type Observable } from 'rxjs';
import { COLLECTION_NAMES, type CollectionName, type Row } from './schema';

// The app reads raw rows and uses a Model for the duration of one batch only. A cached Model keeps
// its unsaved values after a failed batch, and the cache would retain every action ever written.

export interface Codec<Name extends CollectionName, Entity> {
  readonly collection: Name;
  readonly encodeRow: (entity: Entity) => Row<Name>;
  readonly decodeRow: (row: Row<Name>) => Entity;
}

export interface RowChange {
  readonly operation: 'insert' | 'update' | 'delete';
  readonly collection: CollectionName;
  readonly row: { readonly id: string };
}

export function createDatabase(adapter: DatabaseAdapter): Database {
  const modelClasses = COLLECTION_NAMES.map(
    (name) =>
      class extends Model {
        static override table = name;
      },
  );
  return new Database({ adapter, modelClasses });
}

export function fetchRows<Name extends CollectionName>(
  database: Database,
  collection: Name,
  ...clauses: Q.Clause[]
): Promise<Row<Name>[]> {
  return database.get(collection).query(clauses).unsafeFetchRaw() as Promise<Row<Name>[]>;
}

export function fetchIds(
  database: Database,
  collection: CollectionName,
  ...clauses: Q.Clause[]
): Promise<string[]> {
  return database.get(collection).query(clauses).fetchIds();
}

export async function fetchEntities<Name extends CollectionName, Entity>(
  database: Database,
  codec: Codec<Name, Entity>,
  ...clauses: Q.Clause[]
): Promise<Entity[]> {
  return (await fetchRows(database, codec.collection, ...clauses)).map(codec.decodeRow);
}

export async function fetchEntityMap<Name extends CollectionName, Entity>(
  database: Database,
  codec: Codec<Name, Entity>,
  ...clauses: Q.Clause[]
): Promise<Map<string, Entity>> {
  const rows = await fetchRows(database, codec.collection, ...clauses);
  return new Map(rows.map((row) => [row.id, codec.decodeRow(row)]));
}

export function matchAnyOf(column: string, values: Iterable<string>): Q.Clause {
  return Q.where(column, Q.oneOf([...new Set(values)]));
}

/**
 * Runs `fetchResult` on subscription and after every batch that changes one of `collections`. A
 * fetch that a batch interleaves with is discarded, so no result mixes two states.
 */
export function observeQuery<Result>(
  database: Database,
  collections: CollectionName[],
  fetchResult: () => Promise<Result>,
): Observable<Result> {
  return database.withChangesForTables(collections).pipe(switchMap(fetchResult));
}

export function prepareInsert<Name extends CollectionName, Entity>(
  codec: Codec<Name, Entity>,
  entity: NoInfer<Entity>,
): RowChange {
  return { operation: 'insert', collection: codec.collection, row: codec.encodeRow(entity) };
}

export function prepareUpdate<Name extends CollectionName, Entity>(
  codec: Codec<Name, Entity>,
  entity: NoInfer<Entity>,
): RowChange {
  return { operation: 'update', collection: codec.collection, row: codec.encodeRow(entity) };
}

export function prepareDelete(collection: CollectionName, id: string): RowChange {
  return { operation: 'delete', collection, row: { id } };
}

function prepareModel(database: Database, change: RowChange): Model {
  const collection = database.get(change.collection);
  if (change.operation === 'insert') return collection.prepareCreateFromDirtyRaw(change.row);
  // The library's declaration types `modelClass` as an instance.
  const ModelClass = collection.modelClass as unknown as typeof Model;
  const model = new ModelClass(collection, sanitizedRaw(change.row, collection.schema));
  return change.operation === 'update' ? model.prepareUpdate() : model.prepareDestroyPermanently();
}

/** Applies `changes` as one transaction. Must be called inside `database.write`. */
export async function commitChanges(
  database: Database,
  changes: readonly RowChange[],
): Promise<void> {
  const models = changes.map((change) => prepareModel(database, change));
  await database.batch(models);
  for (const model of models) model.collection._cache.delete(model);
}
