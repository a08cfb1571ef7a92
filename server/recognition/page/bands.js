import { heightOf, widthOf } from '../image/boxes.js';
import { findComponents } from '../image/components.js';
import { createPlane, darkerThan } from '../image/plane.js';
import { median } from '../statistics.js';
import { BLOCK, blockMeans, close } from './ink.js';

// Sizes are in blocks.
const MIN_RUN = 14;
const MIN_WIDTH = 30;
const BAND_HEIGHT = { min: 6, max: 44 };
const MAX_LETTERING = 12;
const DARKNESS = 0.62;

/** Dark stretches that are too long to be letters and too thick to be rules. */
function slabsOf(dark) {
  const { data, width } = dark;
  const slabs = createPlane(width, dark.height);
  for (let i = 0, run = 0; i < data.length - width; i++) {
    run = data[i] && data[i + width] && i % width !== 0 ? run + 1 : 0;
    if (run < MIN_RUN) continue;
    slabs.data.fill(1, i - MIN_RUN + 1, i + 1).fill(1, i + width - MIN_RUN + 1, i + width + 1);
  }
  // Lettering that nearly fills a band parts it in two, but for the dark margins at its ends.
  for (let i = 0; i < data.length - width; i++) {
    if (!slabs.data[i] || slabs.data[i + width]) continue;
    let end = i + width;
    while (data[end] && data[end + 1] && !slabs.data[end] && end < i + MAX_LETTERING * width) end += width;
    if (slabs.data[end]) for (let between = i; between < end; between += width) slabs.data[between] = 1;
  }
  return slabs;
}

/** How many blocks well inside a band are lighter than its fill. */
function letteredArea({ data, width }, columns, { fill, paper }) {
  let area = 0;
  for (const [x, [top, bottom]] of columns) {
    const margin = Math.ceil((bottom - top) / 4);
    if (!columns.has(x - margin) || !columns.has(x + margin)) continue;
    for (let y = top + margin; y <= bottom - margin; y++)
      if (data[y * width + x] > fill + 0.25 * (paper - fill)) area++;
  }
  return area;
}

function redraw({ data, width }, columns, { fill, paper }) {
  for (const [block, [top, bottom]] of columns) {
    for (let x = block * BLOCK; x < (block + 1) * BLOCK; x++) {
      let [first, last] = [top * BLOCK, (bottom + 1) * BLOCK - 1];
      const isDark = (y) => data[y * width + x] < (fill + paper) / 2;
      for (let step = 0; step < BLOCK && isDark(first - 1); step++) first--;
      for (let step = 0; step < BLOCK && isDark(last + 1); step++) last++;
      // The band's outer rows stay dark, and become the rules of its cells.
      for (let y = first + 2; y <= last - 2; y++) {
        data[y * width + x] = Math.min(paper, Math.max(fill, paper + fill - data[y * width + x] + 8));
      }
    }
  }
}

/** Redraws, in place, heading bands that are printed light on dark as dark on light. */
export function invertDarkBands(grey) {
  const blocks = blockMeans(grey);
  const paper = close(blocks, BAND_HEIGHT.max / 2);
  const dark = darkerThan(blocks, DARKNESS, paper);
  for (const { pixels, box } of findComponents(slabsOf(dark), 1)) {
    if (heightOf(box) < BAND_HEIGHT.min || heightOf(box) > BAND_HEIGHT.max) continue;
    if (widthOf(box) < Math.max(MIN_WIDTH, 2 * heightOf(box))) continue;
    const columns = new Map();
    for (const i of pixels) {
      const [x, y] = [i % blocks.width, Math.floor(i / blocks.width)];
      const [top, bottom] = columns.get(x) ?? [y, y];
      columns.set(x, [Math.min(top, y), Math.max(bottom, y)]);
    }
    const enclosed = [...columns.values()].reduce((area, [top, bottom]) => area + bottom - top + 1, 0);
    const toneIn = (plane) => median(pixels.map((i) => plane.data[i]));
    const tones = { fill: toneIn(blocks), paper: toneIn(paper) };
    // A blot has no lettering in it, and ragged sides.
    if (
      letteredArea(blocks, columns, tones) < 0.01 * enclosed ||
      enclosed < 0.6 * widthOf(box) * heightOf(box)
    )
      continue;
    const usual = [0, 1].map((side) => median([...columns.values()].map((rows) => rows[side])));
    for (const [x, rows] of columns)
      if (rows[1] - rows[0] < 0.7 * (usual[1] - usual[0])) columns.set(x, usual);
    redraw(grey, columns, tones);
  }
}
