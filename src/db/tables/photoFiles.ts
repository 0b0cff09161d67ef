import { tableCodec } from '../codecs';
import { fetchEntities } from '../rows';
import type { Store } from '../store';

/** Every photo gets a new file name, so a failed write never damages a referenced file. */
export async function saveNewPhoto(store: Store, jpeg: Uint8Array): Promise<string> {
  const name = `${store.ids.createId()}.jpg`;
  await store.photoStore.savePhoto(name, jpeg);
  return name;
}

async function deleteUnreferencedPhotos({ database, photoStore }: Store): Promise<void> {
  const tables = await fetchEntities(database, tableCodec);
  const referencedNames = new Set(tables.map((table) => table.photoUri));
  for (const name of await photoStore.listPhotos()) {
    if (!referencedNames.has(name)) await photoStore.deletePhoto(name);
  }
}

/**
 * Runs `write` in the writer queue, then deletes every photo file that no table refers to. That
 * covers replaced photos, deleted tables, failed writes and writes that a crash interrupted.
 */
export function writeWithPhotoCleanup<Result>(
  store: Store,
  write: () => Promise<Result>,
): Promise<Result> {
  return store.database.write(async () => {
    try {
      return await write();
    } finally {
      // A cleanup failure must not mask the outcome of the write. The next write retries it.
      await Promise.allSettled([deleteUnreferencedPhotos(store)]);
    }
  });
}
