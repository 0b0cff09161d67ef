import {
  PHOTO_FORMAT,
  type PhotoPicker,
  type PhotoPickFailure,
  type PhotoSource,
} from '../../src/services';
import { captureCameraFrame } from './camera';
import { renderJpeg } from './canvas';
import { chooseFile } from './files';

async function chooseImage(): Promise<ImageBitmap | null> {
  const file = await chooseFile('image/*');
  return file && createImageBitmap(file);
}

function cropToPhotoFormat(image: ImageBitmap): Promise<Uint8Array> {
  const scale = Math.max(PHOTO_FORMAT.width / image.width, PHOTO_FORMAT.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return renderJpeg((context) =>
    context.drawImage(
      image,
      (PHOTO_FORMAT.width - width) / 2,
      (PHOTO_FORMAT.height - height) / 2,
      width,
      height,
    ),
  );
}

async function classifyFailure(source: PhotoSource, error: unknown): Promise<PhotoPickFailure> {
  if (source === 'gallery') return 'unreadable';
  // Without a camera, getUserMedia reports the missing device even if permission is denied.
  const permission = await navigator.permissions.query({ name: 'camera' });
  const isDenied = permission.state === 'denied' || (error as Error).name === 'NotAllowedError';
  return isDenied ? 'cameraDenied' : 'cameraUnavailable';
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    try {
      const image = await (source === 'camera' ? captureCameraFrame() : chooseImage());
      return image
        ? { status: 'picked', jpeg: await cropToPhotoFormat(image) }
        : { status: 'cancelled' };
    } catch (error) {
      return { status: 'failed', reason: await classifyFailure(source, error) };
    }
  },
  openPermissionSettings() {
    alert(
      'A page cannot open the browser’s settings. Allow the camera from the icon in the address bar.',
    );
    return Promise.resolve();
  },
};
