import { boxAround, heightOf, midX, midY, widthOf } from '../image/boxes.js';
import { findComponents } from '../image/components.js';
import { createPlane } from '../image/plane.js';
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
  const hasCompany = ([x, y]) => {
    let near = 0;
    return blobs.some((other) => Math.abs(other[1] - y) < 70 && Math.abs(other[0] - x) < 70 && ++near >= 3);
  };
  return blobs.filter(hasCompany);
}

/** Bilinear, in whole numbers: positions are in 256ths of a pixel. */
function warp({ data, width: stride, height: rows }, matrix, width, height) {
  const m = Float64Array.from(matrix);
  const flat = createPlane(width, height);
  const tones = flat.data;
  for (let y = 0, to = 0; y < height; y++) {
    let across = m[1] * y + m[2];
    let down = m[4] * y + m[5];
    let depth = m[7] * y + m[8];
    for (let x = 0; x < width; x++, to++, across += m[0], down += m[3], depth += m[6]) {
      const px = ((256 * across) / depth) | 0;
      const py = ((256 * down) / depth) | 0;
      if (px < 0 || py < 0 || px >> 8 >= stride - 1 || py >> 8 >= rows - 1) continue;
      const i = (py >> 8) * stride + (px >> 8);
      const upper = (data[i] << 8) + (data[i + 1] - data[i]) * (px & 255);
      const lower = (data[i + stride] << 8) + (data[i + stride + 1] - data[i + stride]) * (px & 255);
      tones[to] = ((upper << 8) + (lower - upper) * (py & 255)) >> 16;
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
