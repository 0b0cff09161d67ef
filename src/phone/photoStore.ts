import { Directory, File, Paths } from 'expo-file-system';
import { PHOTO_DIRECTORY, type PhotoStore } from '../services';

/* eslint-disable @typescript-eslint/require-await -- async turns a synchronous throw into a rejection. */

const directory = new Directory(Paths.document, PHOTO_DIRECTORY);

function findFile(path: string): File | null {
  const file = new File(Paths.document, path);
  return file.exists ? file : null;
}

export const photoStore: PhotoStore = {
  async savePhoto(path, jpeg) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(jpeg);
  },
  readPhoto: async (path) => findFile(path)?.bytes() ?? null,
  getPhotoUri: async (path) => findFile(path)?.uri ?? null,
  deletePhoto: async (path) => findFile(path)?.delete(),
  listPhotos: async () =>
    directory.exists ? directory.list().map((file) => `${PHOTO_DIRECTORY}/${file.name}`) : [],
};
