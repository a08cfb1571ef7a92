import { heightOf, widthOf } from '../image/boxes.js';
import { findComponents } from '../image/components.js';
import { createPlane, darkerThan, sample } from '../image/plane.js';

export const BLOCK = 4;
const STROKE_REACH = 3;
const BLOT_REACH = 12;
const BLOT_DARKNESS = 0.55;
const MAX_BLOT = { width: 160, height: 30 };
const DIMMEST_PAPER = 50;

export function blockMeans({ data, width, height }) {
  const out = createPlane(Math.ceil(width / BLOCK), Math.ceil(height / BLOCK));
  for (let y = 0; y < out.height; y++) {
    for (let x = 0; x < out.width; x++) {
      const corner = Math.min(y * BLOCK, height - BLOCK) * width + Math.min(x * BLOCK, width - BLOCK);
      let total = 0;
      for (let row = 0, i = corner; row < BLOCK; row++, i += width) {
        total += data[i] + data[i + 1] + data[i + 2] + data[i + 3];
      }
      out.data[y * out.width + x] = total >> 4;
    }
  }
  return out;
}

const larger = (a, b) => a - ((a - b) & ((a - b) >> 31));

/** Gives each pixel of `start..end` the brightest tone within `reach` steps of `stride`, doubling the span at each pass. */
function spread(data, start, end, stride, reach) {
  for (let done = 0; done < reach;) {
    const steps = Math.min(done + 1, reach - done);
    const jump = steps * stride;
    for (let i = start; i < end - jump; i++) data[i] = larger(data[i], data[i + jump]);
    for (let i = end - 1; i >= start + jump; i--) data[i] = larger(data[i], data[i - jump]);
    done += steps;
  }
}

/** Morphological closing: fills in whatever is dark and narrower than twice `reach`. */
export function close({ data: tones, width, height }, reach) {
  const data = tones.slice();
  // Spreading the bright, and then the bright of the negative, is dilation and then erosion.
  for (let pass = 0; pass < 2; pass++) {
    for (let row = 0; row < data.length; row += width) spread(data, row, row + width, 1, reach);
    spread(data, 0, data.length, width, reach);
    for (let i = 0; i < data.length; i++) data[i] = 255 - data[i];
  }
  return { data, width, height };
}

/** The paper's brightness under the ink. Shadows and shaded cells count as paper; blots do not. */
function paperOf(grey) {
  const blocks = blockMeans(grey);
  const paper = close(blocks, STROKE_REACH);
  const wide = close(paper, BLOT_REACH);
  const solid = darkerThan(paper, BLOT_DARKNESS, wide);
  for (const { pixels, box } of findComponents(solid, 1)) {
    if (widthOf(box) > MAX_BLOT.width || heightOf(box) > MAX_BLOT.height) continue;
    for (const i of pixels) paper.data[i] = wide.data[i];
  }
  return paper;
}

const INK_BY_TONES = Uint8Array.from({ length: 256 * 256 }, (_, i) => {
  const [paper, tone] = [i >> 8, i & 255];
  return Math.max(0, (255 * (paper - tone)) / Math.max(paper, DIMMEST_PAPER));
});

/** How much light each pixel takes from the paper around it: 0 for paper in any light, 255 for black. */
export function inkOf(grey) {
  const { data, width, height } = grey;
  const paper = paperOf(grey);
  const ink = createPlane(width, height);
  const [inks, tones] = [ink.data, paper.data];
  for (let y = 0; y < height; y++) {
    const row = (y >> 2) * paper.width;
    for (let x = 0, i = y * width; x < width; x++, i++)
      inks[i] = INK_BY_TONES[(tones[row + (x >> 2)] << 8) | data[i]];
  }
  return { ink, paperAt: (x, y) => sample(paper, x / BLOCK, y / BLOCK) };
}
