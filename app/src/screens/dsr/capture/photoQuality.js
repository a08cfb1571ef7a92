/** A quick look at a photo for what a retake would cure. It runs on the phone, so it needs no signal. */

/** The limits below hold for a copy whose longer side is this many pixels. */
export const CHECKED_SIDE = 640;

const DARKEST_PAPER = 80;
const SOFTEST_EDGES = 0.12;

function percentile(histogram, share) {
  const wanted = share * histogram.reduce((sum, count) => sum + count, 0);
  let seen = 0;
  return histogram.findIndex((count) => (seen += count) >= wanted);
}

/** `['dark']`, `['blurred']` or nothing, from RGBA pixels. The margins are left out: they show the desk. */
export function photoWarnings({ data, width, height }) {
  const tones = new Uint32Array(256);
  const edges = new Uint32Array(256);
  const row = width * 4;
  const [marginX, marginY] = [Math.ceil(width / 8), Math.ceil(height / 8)];
  for (let y = marginY; y < height - marginY; y += 1) {
    for (let x = marginX; x < width - marginX; x += 1) {
      const green = y * row + x * 4 + 1;
      const around = data[green - 4] + data[green + 4] + data[green - row] + data[green + row];
      tones[data[green]] += 1;
      edges[Math.min(255, Math.abs(4 * data[green] - around) >> 1)] += 1;
    }
  }
  const paper = percentile(tones, 0.9);
  if (paper < DARKEST_PAPER) return ['dark'];
  return percentile(edges, 0.998) / paper < SOFTEST_EDGES ? ['blurred'] : [];
}
