import { useState } from 'react';
import { View } from 'react-native';
import type { PhotoPickFailure, PhotoSource } from '../../services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { layout } from '../../ui/theme';
import { useServices } from '../shared/appContext';
import { useRunTask } from '../shared/useTask';

const FAILURES: Record<
  PhotoPickFailure,
  { title: string; message: string; isPermission?: boolean; offersGallery?: boolean }
> = {
  cameraDenied: {
    title: 'Camera access off',
    message: 'Allow the camera in settings, or use a photo that you already have.',
    isPermission: true,
    offersGallery: true,
  },
  galleryDenied: {
    title: 'Photo access off',
    message: 'Allow access to your photos in settings.',
    isPermission: true,
  },
  cameraUnavailable: {
    title: 'No camera available',
    message: 'Use a photo that you already have instead.',
    offersGallery: true,
  },
  unreadable: { title: 'That photo could not be read', message: 'Try another one.' },
};

export function PhotoSourceButtons({ onPicked }: { onPicked: (jpeg: Uint8Array) => void }) {
  const { photoPicker } = useServices();
  const runTask = useRunTask();
  const [failureReason, setFailureReason] = useState<PhotoPickFailure>();
  const failure = failureReason && FAILURES[failureReason];

  // Not run through runTask, whose guard would lock the buttons if the picker never settles.
  async function pickPhoto(source: PhotoSource) {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'failed') setFailureReason(result.reason);
    if (result.status !== 'picked') return;
    setFailureReason(undefined);
    onPicked(result.jpeg);
  }

  const openSettings = () =>
    runTask(() => photoPicker.openPermissionSettings(), {
      title: 'Settings did not open',
      message: 'Open the phone’s settings and find this app there.',
    });

  return (
    <>
      <View style={layout.columns}>
        <Button
          label="Camera"
          icon="camera"
          onPress={() => void pickPhoto('camera')}
          style={layout.fill}
        />
        <Button
          label="Gallery"
          icon="gallery"
          onPress={() => void pickPhoto('gallery')}
          style={layout.fill}
        />
      </View>
      {failure && (
        <Notice title={failure.title} message={failure.message}>
          {failure.isPermission && <Button label="Open settings" onPress={openSettings} />}
          {failure.offersGallery && (
            <Button label="Pick from gallery" onPress={() => void pickPhoto('gallery')} />
          )}
        </Notice>
      )}
    </>
  );
}
