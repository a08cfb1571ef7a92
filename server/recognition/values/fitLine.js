import { resample } from '../image/plane.js';

const MAX_WIDTH = 640;
const OUTLYING_INK = 0.04;

/** How the line of writing climbs or falls. One or two figures say little about that, so they count as level. */
function slopeOf({ data, width, height }) {
  let [mass, sumX, sumY, sumXX, sumXY, sumYY] = [1e-6, 0, 0, 0, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const ink = data[y * width + x];
      if (ink === 0) continue;
      mass += ink;
      sumX += ink * x;
      sumY += ink * y;
      sumXX += ink * x * x;
      sumXY += ink * x * y;
      sumYY += ink * y * y;
    }
  }
  const spread = (products, first, second) => products - (first * second) / mass;
  return spread(sumXY, sumX, sumY) / (spread(sumXX, sumX, sumX) + 5 * spread(sumYY, sumY, sumY) + 1);
}

/**
 * Where the figures stand in a crop: `{ left, right, slope, middle, height }`, with `middle` taken at x = 0.
 * The height leaves out the ends of a tall "/-" and of commas, so that figures come out one size whatever is
 * written around them. Ink lower than `minHeight`, such as a dash, stays small.
 */
export function bodyOf(crop, minHeight) {
  const { data, width, height } = crop;
  const slope = slopeOf(crop);
  const spare = Math.ceil(Math.abs(slope) * width);
  const rows = new Float64Array(height + 2 * spare + 1);
  let [left, right] = [width, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[y * width + x] === 0) continue;
      rows[Math.round(y - slope * x) + spare] += data[y * width + x];
      left = Math.min(left, x);
      right = Math.max(right, x + 1);
    }
  }
  for (let row = 1; row < rows.length; row++) rows[row] += rows[row - 1];
  const level = (share) => rows.findIndex((above) => above >= share * rows.at(-1)) + 0.5 - spare;
  const span = (share) => level(1 - share) - level(share);
  return {
    left: Math.min(left, right),
    right,
    slope,
    middle: (level(0.015) + level(0.985)) / 2,
    height: Math.max(span(OUTLYING_INK), 0.58 * span(0.002), minHeight),
  };
}

/**
 * Draws a crop's `body` level and `bodyHeight` px high in a line `height` px high, whose width is a multiple of
 * `step`. `stretch` widens the writing and `lean` slants it.
 */
export function fitLine(crop, body, { height, bodyHeight, padding, step, stretch = 1, lean = 0 }) {
  const scale = bodyHeight / body.height;
  const length = body.right - body.left;
  const room = 2 * padding + Math.abs(lean) * bodyHeight;
  const scaleX = Math.min(scale * stretch, (MAX_WIDTH - room) / length);
  const width = Math.ceil((length * scaleX + room) / step) * step;
  const left = (body.left + body.right - width / scaleX) / 2;
  const down = [(lean * height) / scale, height / scale];
  const frame = {
    origin: [left - down[0] / 2, body.middle + body.slope * left - down[1] / 2],
    across: [width / scaleX, (body.slope * width) / scaleX],
    down,
  };
  return { ...resample(crop, frame, width, height), fromCrop: (x) => (x - left) * scaleX };
}
