import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import { openCamera, openPicker } from 'react-native-image-crop-picker';
import { PHOTO_FORMAT, type PhotoPicker, type PhotoPickResult } from '../services';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  cropping: true,
  forceJpg: true,
  width: PHOTO_FORMAT.width,
  height: PHOTO_FORMAT.height,
  compressImageQuality: PHOTO_FORMAT.quality,
} as const;

const RESULTS_BY_ERROR_CODE: Record<string, PhotoPickResult> = {
  E_PICKER_CANCELLED: { status: 'cancelled' },
  E_NO_CAMERA_PERMISSION: { status: 'failed', reason: 'cameraDenied' },
  E_NO_LIBRARY_PERMISSION: { status: 'failed', reason: 'galleryDenied' },
  E_CAMERA_IS_NOT_AVAILABLE: { status: 'failed', reason: 'cameraUnavailable' },
  E_CANNOT_LAUNCH_CAMERA: { status: 'failed', reason: 'cameraUnavailable' },
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: { status: 'failed', reason: 'cameraUnavailable' },
};

/** The picker's app-private working directory on Android and on iOS. */
const WORKING_DIRECTORY_PATTERN =
  /\/(Android\/data\/[^/]+\/files\/Pictures|tmp\/react-native-image-crop-picker)\/?$/;

async function readAndDeleteOutput(path: string): Promise<Uint8Array> {
  // `path` is bare on iOS and a file URI on Android.
  const file = new File(path.startsWith('file://') ? path : `file://${path}`);
  const jpeg = await file.bytes();
  // Android also leaves the camera's original there, with its GPS data, and clean() skips it.
  if (WORKING_DIRECTORY_PATTERN.test(file.parentDirectory.uri)) file.parentDirectory.delete();
  return jpeg;
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    try {
      const image = await (source === 'camera'
        ? openCamera(PICKER_OPTIONS)
        : openPicker(PICKER_OPTIONS));
      return { status: 'picked', jpeg: await readAndDeleteOutput(image.path) };
    } catch (error) {
      const { code = '' } = error as { code?: string };
      return RESULTS_BY_ERROR_CODE[code] ?? { status: 'failed', reason: 'unreadable' };
    }
  },
  openPermissionSettings: () => Linking.openSettings(),
};
