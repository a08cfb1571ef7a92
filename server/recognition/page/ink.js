import { heightOf, widthOf } from '../image/boxes.js';
import { findComponents } from '../image/components.js';
import { createPlane, sample, transpose } from '../image/plane.js';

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
      out.data[y * out.width + x] = total / BLOCK ** 2;
    }
  }
  return out;
}

function spreadRows({ data, width, height }, reach, sign) {
  const out = createPlane(width, height);
  for (let row = 0; row < data.length; row += width) {
    for (let x = 0; x < width; x++) {
      let extreme = sign * data[row + x];
      const end = row + Math.min(width - 1, x + reach);
      for (let i = row + Math.max(0, x - reach); i <= end; i++) extreme = Math.max(extreme, sign * data[i]);
      out.data[row + x] = sign * extreme;
    }
  }
  return out;
}

/** Morphological closing: fills in whatever is dark and narrower than twice `reach`. */
export function close(plane, reach) {
  const brightest = spreadRows(transpose(spreadRows(plane, reach, 1)), reach, 1);
  return spreadRows(transpose(spreadRows(brightest, reach, -1)), reach, -1);
}

/** The paper's brightness under the ink. Shadows and shaded cells count as paper; blots do not. */
function paperOf(grey) {
  const blocks = blockMeans(grey);
  const paper = close(blocks, STROKE_REACH);
  const wide = close(paper, BLOT_REACH);
  const solid = { ...paper, data: paper.data.map((tone, i) => tone < BLOT_DARKNESS * wide.data[i]) };
  for (const { pixels, box } of findComponents(solid, 1)) {
    if (widthOf(box) > MAX_BLOT.width || heightOf(box) > MAX_BLOT.height) continue;
    for (const i of pixels) paper.data[i] = wide.data[i];
  }
  return paper;
}

/** How much light each pixel takes from the paper around it: 0 for paper in any light, 255 for black. */
export function inkOf(grey) {
  const { data, width, height } = grey;
  const paper = paperOf(grey);
  const ink = createPlane(width, height);
  for (let y = 0; y < height; y++) {
    const row = ((y / BLOCK) | 0) * paper.width;
    for (let x = 0, i = y * width; x < width; x++, i++) {
      const tone = paper.data[row + ((x / BLOCK) | 0)];
      if (data[i] < tone) ink.data[i] = (255 * (tone - data[i])) / Math.max(tone, DIMMEST_PAPER);
    }
  }
  return { ink, paperAt: (x, y) => sample(paper, x / BLOCK, y / BLOCK) };
}
