import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoStore } from '../../src/services';
import { createObjectUrl } from './files';

export function createPhotoStore(dbName: string): PhotoStore {
  const photos = createStore(`${dbName}-photos`, 'photos');
  const readPhoto = async (path: string) => (await get<Uint8Array>(path, photos)) ?? null;
  return {
    savePhoto: (path, jpeg) => set(path, jpeg, photos),
    readPhoto,
    async getPhotoUri(path) {
      const jpeg = await readPhoto(path);
      return jpeg && createObjectUrl([jpeg], 'image/jpeg');
    },
    deletePhoto: (path) => del(path, photos),
    listPhotos: () => keys<string>(photos),
  };
}
