import { heightOf, widthOf } from '../image/boxes.js';
import { createPlane } from '../image/plane.js';
import { quantile } from '../statistics.js';

const MARGIN = 3;

/** An entry's own ink on clean paper, from 0 to 255 at its darkest strokes. */
export function cropEntry({ writing }, { marks, box }) {
  const [left, top] = [box[0] - MARGIN, box[1] - MARGIN];
  const crop = createPlane(widthOf(box) + 2 * MARGIN, heightOf(box) + 2 * MARGIN);
  const pixels = marks.flatMap((mark) => mark.pixels);
  const darkest = quantile(
    pixels.map((i) => writing.data[i]),
    0.97,
  );
  for (const pixel of pixels) {
    const [x, y] = [(pixel % writing.width) - left, ((pixel / writing.width) | 0) - top];
    // A stroke's soft edge lies just outside its mark.
    for (let dy = -1; dy <= 1; dy++) {
      for (let dx = -1; dx <= 1; dx++) {
        const ink = writing.data[pixel + dy * writing.width + dx] ?? 0;
        crop.data[(y + dy) * crop.width + x + dx] = Math.min(255, (255 * ink) / darkest);
      }
    }
  }
  return crop;
}
