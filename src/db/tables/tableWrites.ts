import { UserFacingError } from '../../domain/errors';
import { findActiveTable, type League, type Table } from '../../domain/league';
import { parseName } from '../../domain/names';
import { tableCodec } from '../codecs';
import { commitChanges, fetchEntityMap, prepareInsert, prepareUpdate } from '../rows';
import type { Store } from '../store';
import { saveNewPhoto, writeWithPhotoCleanup } from './photoFiles';

export interface TableDraft {
  readonly name: string;
  /** JPEG bytes of a new photo, the `photoUri` of the stored one, or null for no photo. */
  readonly photo: Uint8Array | string | null;
  readonly isPhotoRotated: boolean;
}

function requireTable(tables: League['tables'], tableId: string): Table {
  const table = findActiveTable(tables, tableId);
  if (!table) throw new UserFacingError('This table was deleted');
  return table;
}

/** Updates the table with `tableId`, or creates one if it is undefined. */
export function saveTable(store: Store, draft: TableDraft, tableId?: string): Promise<Table> {
  return writeWithPhotoCleanup(store, async () => {
    const tables = await fetchEntityMap(store.database, tableCodec);
    const stored = tableId === undefined ? undefined : requireTable(tables, tableId);
    const others = [...tables.values()].filter((other) => !other.deleted && other !== stored);
    const table: Table = {
      id: stored?.id ?? store.ids.createId(),
      name: parseName(draft.name, others),
      photoUri:
        draft.photo === null || typeof draft.photo === 'string'
          ? draft.photo
          : await saveNewPhoto(store, draft.photo),
      isPhotoRotated: draft.isPhotoRotated,
      createdAt: stored?.createdAt ?? store.clock.getTime(),
      deleted: false,
    };
    await commitChanges(store.database, [
      stored ? prepareUpdate(tableCodec, table) : prepareInsert(tableCodec, table),
    ]);
    return table;
  });
}

export function deleteTable(store: Store, tableId: string): Promise<void> {
  return writeWithPhotoCleanup(store, async () => {
    const table = requireTable(await fetchEntityMap(store.database, tableCodec), tableId);
    await commitChanges(store.database, [
      prepareUpdate(tableCodec, { ...table, photoUri: null, deleted: true }),
    ]);
  });
}
