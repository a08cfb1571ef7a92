/** A quick look at a photo for what a retake would cure. It runs on the phone, so it needs no signal. */

/** The limits below hold for a copy whose longer side is this many pixels. */
export const CHECKED_SIDE = 640;

const DARKEST_PAPER = 80;
const SOFTEST_EDGES = 0.12;
const STROKE_REACH = 3;
const PALEST_INK = 0.78;
const DEEPEST_SHADE = 0.7;
const BORDER_DEPTHS = [1, 3, 5, 7];
const MOST_BORDER_STROKES = 6;

function percentile(histogram, share) {
  const wanted = share * histogram.reduce((sum, count) => sum + count, 0);
  let seen = 0;
  return histogram.findIndex((count) => (seen += count) >= wanted);
}

/** How bright the paper is, and how crisp its sharpest edges are. The margins are left out: they show the desk. */
function measure({ data, width, height }) {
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
  return { paper, crispness: percentile(edges, 0.998) / paper };
}

/** How many thin dark marks, with paper on both sides, a line of pixels crosses. */
function strokesAlong(line, paper) {
  const inked = line.map((tone, at) => {
    const beside = Math.min(line[at - STROKE_REACH], line[at + STROKE_REACH]);
    return beside > DEEPEST_SHADE * paper && tone < PALEST_INK * beside;
  });
  return inked.filter((ink, at) => ink && !inked[at - 1]).length;
}

/** Writing or rule lines that run into a side of the photo mean that the sheet goes on beyond it. */
function isCutOff({ data, width, height }, paper) {
  const row = (y) => Array.from({ length: width }, (_, x) => data[(y * width + x) * 4 + 1]);
  const column = (x) => Array.from({ length: height }, (_, y) => data[(y * width + x) * 4 + 1]);
  const sides = [row, column, (depth) => row(height - 1 - depth), (depth) => column(width - 1 - depth)];
  const strokesAt = (side) => BORDER_DEPTHS.reduce((sum, depth) => sum + strokesAlong(side(depth), paper), 0);
  return sides.some((side) => strokesAt(side) > MOST_BORDER_STROKES);
}

/** The worst of `dark`, `blurred` and `cut_off`, if any, from RGBA pixels. */
export function photoWarnings(pixels) {
  const { paper, crispness } = measure(pixels);
  if (paper < DARKEST_PAPER) return ['dark'];
  if (crispness < SOFTEST_EDGES) return ['blurred'];
  return isCutOff(pixels, paper) ? ['cut_off'] : [];
}
