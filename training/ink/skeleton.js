import { createPlane, sampleAt } from './plane.js';

const GRID = 40;

const ringAround = (width) => [-width, 1 - width, 1, width + 1, width, width - 1, -1, -width - 1];

/** Guo and Hall's test of whether a pixel can go without breaking or shortening the stroke. */
function isSpare(pattern, pass) {
  const [n, ne, e, se, s, sw, w, nw] = Array.from({ length: 8 }, (_, bit) => (pattern >> bit) & 1);
  const crossings = (!n & (ne | e)) + (!e & (se | s)) + (!s & (sw | w)) + (!w & (nw | n));
  const neighbours = Math.min(
    (nw | n) + (ne | e) + (se | s) + (sw | w),
    (n | ne) + (e | se) + (s | sw) + (w | nw),
  );
  const facing = pass ? (n | ne | !se) & e : (s | sw | !nw) & w;
  return crossings === 1 && neighbours >= 2 && neighbours <= 3 && !facing;
}

const SPARE = [0, 1].map((pass) => Array.from({ length: 256 }, (_, pattern) => isSpare(pattern, pass)));

function patternAround(cells, index, ring) {
  let pattern = 0;
  for (let bit = 0; bit < 8; bit++) pattern |= cells[index + ring[bit]] << bit;
  return pattern;
}

/** The middle of a point's neighbours on the line, which takes the grid's steps out of it. */
function smoothed(cells, index, width) {
  let [sumX, sumY, count] = [0, 0, 0];
  for (let dy = -2; dy <= 2; dy++) {
    for (let dx = -2; dx <= 2; dx++) {
      if (!cells[index + dy * width + dx]) continue;
      sumX += dx;
      sumY += dy;
      count++;
    }
  }
  return [(index % width) + sumX / count, Math.floor(index / width) + sumY / count];
}

/**
 * The centre line of a picture glyph as loose `points`, so that any pen can write a person's digit again, and
 * the `strokeWidth` that it had.
 */
export function centreLine({ plane, unit, top }) {
  const zoom = GRID / unit;
  const { width, height, data: cells } = createPlane(plane.width * zoom + 4, plane.height * zoom + 4);
  let inked = [];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      if (sampleAt(plane, (x - 2) / zoom, (y - 2) / zoom) < 0.42) continue;
      cells[y * width + x] = 1;
      inked.push(y * width + x);
    }
  }
  const [ring, area] = [ringAround(width), inked.length];
  for (let pass = 0, idle = 0; idle < 2; pass++) {
    const spare = inked.filter((index) => SPARE[pass % 2][patternAround(cells, index, ring)]);
    for (const index of spare) cells[index] = 0;
    inked = inked.filter((index) => cells[index]);
    idle = spare.length ? 0 : idle + 1;
  }
  const points = inked.map((index) => {
    const [x, y] = smoothed(cells, index, width);
    return [(x - 2) / GRID, (y - 2) / GRID + top];
  });
  return { points, strokeWidth: area / inked.length / GRID };
}
