import { PHOTO_DIRECTORY } from '../../services';
import { tableCodec } from '../codecs';
import { fetchEntities } from '../rows';
import type { Store } from '../store';

/** Every photo gets a new file name, so a failed write never damages a referenced file. */
export async function saveNewPhoto(store: Store, jpeg: Uint8Array): Promise<string> {
  const path = `${PHOTO_DIRECTORY}/${store.ids.createId()}.jpg`;
  await store.photoStore.savePhoto(path, jpeg);
  return path;
}

async function deleteUnreferencedPhotos({ database, photoStore }: Store): Promise<void> {
  const tables = await fetchEntities(database, tableCodec);
  const referencedPaths = new Set(tables.map((table) => table.photoUri));
  for (const path of await photoStore.listPhotos()) {
    if (!referencedPaths.has(path)) await photoStore.deletePhoto(path);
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
