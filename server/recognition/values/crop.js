import { grow, heightOf, widthOf } from '../image/boxes.js';
import { createPlane, frameOf, resample } from '../image/plane.js';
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

/**
 * Fits a crop into a line `height` px high, with its ink `inkHeight` px high, widened by `stretch`.
 * Ink lower than `minHeight`, such as a dash, stays small.
 */
export function fitLine(crop, { height, inkHeight, stretch, minHeight, padding, step, minWidth = 0 }) {
  const ink = grow([0, 0, crop.width, crop.height], -MARGIN);
  const scale = inkHeight / Math.max(heightOf(ink), minHeight);
  const width = Math.min(1280, Math.ceil((widthOf(ink) * scale * stretch + 2 * padding) / step) * step);
  const spareX = Math.max(0, (width / (scale * stretch) - widthOf(ink)) / 2);
  const frame = frameOf(grow(ink, spareX, (height / scale - heightOf(ink)) / 2));
  const lineWidth = Math.max(width, minWidth);
  return resample(crop, { ...frame, across: [(frame.across[0] * lineWidth) / width, 0] }, lineWidth, height);
}
