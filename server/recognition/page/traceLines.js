import { median } from '../statistics.js';

const SIDE = 4;
const MIN_RIDGE = 9;
const MAX_DRIFT = 2;
const FOLD_SHADE = 10;

/** Mean ink of each row within each upright strip. */
function stripProfiles({ data, width, height }, stripWidth) {
  const profiles = Array.from({ length: Math.floor(width / stripWidth) }, () => new Float32Array(height));
  for (let y = 0; y < height; y++) {
    for (let strip = 0, i = y * width; strip < profiles.length; strip++) {
      let total = 0;
      for (const end = i + stripWidth; i < end; i++) total += data[i];
      profiles[strip][y] = total / stripWidth;
    }
  }
  return profiles;
}

/** Rows that are darker than the clear paper on both sides. The edges of letters have ink on one side. */
function ridgesOf(profile) {
  const ridges = [];
  for (let y = SIDE + 1; y < profile.length - SIDE - 1; y++) {
    const level = profile[y];
    if (level < MIN_RIDGE || level < profile[y - 1] || level <= profile[y + 1]) continue;
    const side = Math.max(
      Math.min(profile[y - SIDE], profile[y - SIDE - 1]),
      Math.min(profile[y + SIDE], profile[y + SIDE + 1]),
    );
    if (level - side < MIN_RIDGE || side > 0.3 * level + FOLD_SHADE * Math.min(1, level / 60) + 3) continue;
    const centre =
      y + (profile[y + 1] - profile[y - 1]) / (2 * (2 * level - profile[y - 1] - profile[y + 1]));
    ridges.push({ y: centre, level });
  }
  return ridges;
}

function inkedAt(profile, { y, level }) {
  const row = Math.round(y);
  return Math.max(profile[row - 1], profile[row], profile[row + 1]) > 0.55 * level;
}

/** Joins ridges from strip to strip. A chain survives under writing for as long as its row stays inked. */
function chainRidges(profiles) {
  const chains = [];
  let open = [];
  profiles.forEach((profile, strip) => {
    for (const ridge of ridgesOf(profile)) {
      let chain = open.find((points) => {
        const last = points.at(-1);
        return last.strip < strip && Math.abs(last.y - ridge.y) <= MAX_DRIFT + 0.1 * (strip - last.strip);
      });
      if (!chain) {
        chain = [];
        chains.push(chain);
        open.push(chain);
      }
      chain.push({ ...ridge, strip });
    }
    open = open.filter((points) => {
      const level = Math.min(...points.slice(-3).map((point) => point.level));
      return points.at(-1).strip === strip || inkedAt(profile, { y: points.at(-1).y, level });
    });
  });
  return chains;
}

/**
 * Follows the line's ink from `start` in steps of `step`, and returns its last x.
 * A dotted line is followed across its gaps, but not into the letters of its label.
 */
function followInk({ data, width }, { start, step, y, level, dotted, maxGap }) {
  const row = Math.round(y) * width;
  const floor = Math.max(16, 0.55 * level);
  let last = start;
  for (let x = start; x >= 0 && x < width && Math.abs(x - last) <= (dotted ? maxGap : 2); x += step) {
    const i = row + x;
    if (dotted && data[i - SIDE * width] > 2 * floor) break;
    if (Math.max(data[i - width], data[i], data[i + width]) > floor) last = x;
  }
  return last;
}

/** Drops a chain's stray first and last points: the foot of a letter that happens to be in line with it. */
function trimStrays(points) {
  const level = median(points.map((point) => point.level));
  const isSteady = (point, next) =>
    next &&
    Math.abs(next.strip - point.strip) === 1 &&
    point.level < 1.6 * level &&
    Math.abs(next.y - point.y) < 1.2;
  const first = points.findIndex((point, i) => isSteady(point, points[i + 1]));
  const last = points.findLastIndex((point, i) => isSteady(point, points[i - 1]));
  return first < 0 ? [] : points.slice(first, last + 1);
}

/** The share of the line's length that is not a gap between dots or dashes. */
function solidity({ data, width }, from, to, at) {
  const peaks = [];
  for (let x = from; x <= to; x++) {
    const i = Math.round(at(x)) * width + x;
    peaks.push(Math.max(data[i - width], data[i], data[i + width]));
  }
  const unbroken = peaks.filter((peak, i) => {
    for (let near = Math.max(0, i - 4); near <= i + 4 && near < peaks.length; near++)
      if (peak <= 0.62 * peaks[near]) return false;
    return true;
  });
  return unbroken.length / peaks.length;
}

/**
 * Thin, nearly level lines in an ink plane, solid or dotted, bent by folds or not. Each is
 * `{ from, to, at(x), level, dotted, clear }`, where `clear` is the length that has bare paper on both sides.
 */
export function traceLines(ink, { stripWidth, maxGap }) {
  return chainRidges(stripProfiles(ink, stripWidth))
    .map(trimStrays)
    .filter((points) => points.length >= 2)
    .map((points) => {
      const xs = points.map(({ strip }) => Math.round((strip + 0.5) * stripWidth));
      const ys = points.map((point, i) =>
        i === 0 || i === points.length - 1 ? point.y : median(points.slice(i - 1, i + 2).map(({ y }) => y)),
      );
      const course = new Float32Array(ink.width).fill(ys[0]).fill(ys.at(-1), xs.at(-1));
      for (let i = 1; i < xs.length; i++) {
        for (let x = xs[i - 1]; x < xs[i]; x++) {
          course[x] = ys[i - 1] + ((ys[i] - ys[i - 1]) * (x - xs[i - 1])) / (xs[i] - xs[i - 1]);
        }
      }
      const at = (x) => course[Math.max(0, Math.min(ink.width - 1, Math.round(x)))];
      const level = median(points.map((point) => point.level));
      const dotted = solidity(ink, xs[0], xs.at(-1), at) < 0.8;
      const trail = { level, dotted, maxGap };
      return {
        from: followInk(ink, { ...trail, start: xs[0], step: -1, y: ys[0] }),
        to: followInk(ink, { ...trail, start: xs.at(-1), step: 1, y: ys.at(-1) }),
        at,
        level,
        dotted,
        clear: points.length * stripWidth,
      };
    });
}

export const traceLevelLines = (ink) =>
  traceLines(ink, { stripWidth: 20, maxGap: 7 }).filter(({ from, to, clear }) => clear > 0.25 * (to - from));
