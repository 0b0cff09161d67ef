import { existsSync, mkdirSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { customAlphabet } from 'nanoid';
import { openStore, type Store } from '../../src/db/store';
import { ID_ALPHABET, ID_LENGTH } from '../../src/domain/ids';
import { PHOTO_DIRECTORY, type PhotoStore } from '../../src/services';
import { openNodeAdapter } from './sqliteAdapter';

function createPhotoStore(directory: string): PhotoStore {
  const resolvePath = (photoPath: string) => path.join(directory, photoPath);
  const findFile = (photoPath: string) =>
    existsSync(resolvePath(photoPath)) ? resolvePath(photoPath) : null;
  mkdirSync(resolvePath(PHOTO_DIRECTORY), { recursive: true });
  return {
    savePhoto: (photoPath, jpeg) => writeFile(resolvePath(photoPath), jpeg),
    readPhoto: async (photoPath) => (findFile(photoPath) ? readFile(resolvePath(photoPath)) : null),
    getPhotoUri: (photoPath) => Promise.resolve(findFile(photoPath)),
    deletePhoto: (photoPath) => rm(resolvePath(photoPath), { force: true }),
    listPhotos: async () =>
      (await readdir(resolvePath(PHOTO_DIRECTORY))).map((name) => `${PHOTO_DIRECTORY}/${name}`),
  };
}

/** A store whose database and photos are files in `directory`, as on a phone. */
export function openNodeStore(directory: string): Promise<Store> {
  return openStore({
    openDatabaseAdapter: () => openNodeAdapter(directory),
    clock: { getTime: Date.now },
    ids: { createId: customAlphabet(ID_ALPHABET, ID_LENGTH) },
    photoStore: createPhotoStore(directory),
  });
}
