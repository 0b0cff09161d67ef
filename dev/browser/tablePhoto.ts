import { PHOTO_FORMAT } from '../../src/services';
import { createRandom } from '../sample/random';
import { renderJpeg } from './canvas';

const { width, height } = PHOTO_FORMAT;

/** Draws a painted plywood table from above, with a cup in each corner. */
export function drawTablePhoto(tableIndex: number): Promise<Uint8Array> {
  const random = createRandom(tableIndex);
  const paint = `hsl(${(205 + tableIndex * 137) % 360} 55% 36%)`;
  return renderJpeg((context) => {
    const fillRectangle = (color: string, ...bounds: [number, number, number, number]) => {
      context.fillStyle = color;
      context.fillRect(...bounds);
    };
    const fillCircle = (color: string, x: number, y: number, radius: number) => {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    };

    fillRectangle('#D9AE72', 0, 0, width, height);
    for (const x of [0, width - 330]) fillRectangle(paint, x, 0, 330, height);
    for (const x of [330, width / 2 - 8, width - 346]) fillRectangle('#F7F1E1', x, 0, 16, height);
    fillCircle('#F7F1E1', width / 2, height / 2, 190);
    fillCircle(paint, width / 2, height / 2, 172);
    for (let line = 0; line < 500; line += 1) {
      const grain = `rgba(70, 38, 8, ${random.nextFloat() * 0.09})`;
      fillRectangle(
        grain,
        random.nextInt(width) - 300,
        random.nextInt(height),
        700,
        1 + random.nextInt(4),
      );
    }
    for (const x of [110, width - 110]) {
      for (const y of [150, height - 150]) {
        fillCircle('#C8202B', x, y, 52);
        fillCircle('#FFFFFF', x, y, 46);
        fillCircle('#E3A21A', x, y, 38);
      }
    }
  });
}
