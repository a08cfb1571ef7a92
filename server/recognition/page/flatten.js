import { boxAround, heightOf, midX, midY, widthOf } from '../image/boxes.js';
import { findComponents } from '../image/components.js';
import { createPlane, sample } from '../image/plane.js';
import { inkOf } from './ink.js';
import { invert, project } from './perspective.js';

// A sheet is redrawn at about this size whether it filled the photo or not, so later steps see one scale.
const TARGET_AREA = 1150 * 1350;
const MAX_SIDE = 2400;
const LETTER_INK = 60;
const MAX_BLOBS = 2500;

/** Where the letters and words of a half-size photo lie, at full size. Lone specks on the desk are left out. */
export function writtenPoints(half) {
  const blobs = findComponents(inkOf(half).ink, LETTER_INK, 8)
    .filter(
      ({ box }) => Math.min(widthOf(box), heightOf(box)) >= 4 && Math.max(widthOf(box), heightOf(box)) < 90,
    )
    .map(({ box }) => [2 * midX(box), 2 * midY(box)]);
  if (blobs.length > MAX_BLOBS) return blobs;
  const near = ([x, y]) =>
    blobs.filter((other) => Math.abs(other[0] - x) < 70 && Math.abs(other[1] - y) < 70);
  return blobs.filter((point) => near(point).length >= 3);
}

function warp(photo, [a, b, c, d, e, f, g, h, i], width, height) {
  const flat = createPlane(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const shrink = 1 / (g * x + h * y + i);
      const px = (a * x + b * y + c) * shrink;
      const py = (d * x + e * y + f) * shrink;
      if (px >= 0 && py >= 0 && px < photo.width && py < photo.height) {
        flat.data[y * width + x] = sample(photo, px, py);
      }
    }
  }
  return flat;
}

/**
 * Redraws the written part of the photo square-on; what lies outside the photo is black.
 * Returns the plane as `grey`, and the `matrix` that takes its points back to the photo.
 */
export function flatten(photo, matrix, written) {
  const toSheet = invert(matrix);
  const text = boxAround(written.map((point) => project(toSheet, point)));
  const [textWidth, textHeight] = [Math.max(widthOf(text), 500), Math.max(heightOf(text), 300)];
  // Values lie right of and below their labels, and lone digits are not among the points.
  const [left, top] = [text[0] - 0.04 * textWidth - 50, text[1] - 70];
  const [spanX, spanY] = [1.14 * textWidth + 100, textHeight + 180];
  const enlarge = Math.min(1.6, Math.max(1, Math.sqrt(TARGET_AREA / (spanX * spanY))));
  const scale = Math.min(enlarge, MAX_SIDE / Math.max(spanX, spanY));

  const placed = [0, 3, 6].flatMap((row) => {
    const [perX, perY, offset] = matrix.slice(row, row + 3);
    return [perX / scale, perY / scale, perX * left + perY * top + offset];
  });
  return {
    grey: warp(photo, placed, Math.round(spanX * scale), Math.round(spanY * scale)),
    matrix: placed,
  };
}
