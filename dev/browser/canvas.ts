import { requireValue } from '../../src/domain/errors';
import { PHOTO_FORMAT } from '../../src/services';
import { readBlob } from './files';

export async function renderJpeg(
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(PHOTO_FORMAT.width, PHOTO_FORMAT.height);
  draw(requireValue(canvas.getContext('2d'), 'the 2D context'));
  return readBlob(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_FORMAT.quality }),
  );
}
