import { createPlane, sample } from '../image/plane.js';

const BAND = 6;
const STRETCH = 80;
const INKED = 40;
const DOT_REACH = 3;

/** The line's own ink at each half pixel across it. A low quantile along it leaves out the writing on it. */
function crossSection(ink, line, start, end) {
  const count = Math.max(1, Math.floor((end - start) / 5) + 1);
  const tones = new Uint8Array(count);
  return Array.from({ length: 4 * BAND + 1 }, (_, half) => {
    for (let i = 0, x = start; i < count; i++, x += 5)
      tones[i] = sample(ink, x, line.at(x) + half / 2 - BAND) + 0.5;
    return tones.sort()[Math.floor(count * (line.dotted ? 0.7 : 0.35))];
  });
}

/** How far the line's ink reaches from its centre, upwards (-1) or downwards (1). */
function reachOf(section, direction) {
  const faint = 0.25 * Math.max(...section.slice(2 * BAND - 2, 2 * BAND + 3)) + 4;
  let reach = 2;
  while (reach < BAND - 1 && section[2 * (BAND + direction * reach)] > faint) reach++;
  return reach;
}

/** Ink that runs on unbroken past a pixel, as a pen stroke does and a dot does not. */
function unbrokenInk(data, i) {
  let [left, right] = [data[i], data[i]];
  for (let step = 1; step <= 2 * DOT_REACH; step++) {
    left = Math.min(left, data[i - step]);
    right = Math.min(right, data[i + step]);
  }
  return Math.max(left, right);
}

function eraseStretch(ink, out, line, start, end) {
  const { data, width } = ink;
  const section = crossSection(
    ink,
    line,
    Math.max(line.from, start - STRETCH),
    Math.min(line.to, end + STRETCH),
  );
  const [up, down] = [reachOf(section, -1), reachOf(section, 1)];
  for (let x = start; x <= end; x++) {
    const y = Math.round(line.at(x));
    const centre = y * width + x;
    const beside = (rows, away) =>
      Math.min(data[centre + rows * width], 2 * data[centre + (rows + away) * width]) || 0;
    const [above, below] = [beside(-up - 1, -1), beside(down + 1, 1)];
    for (let row = -up; row <= down; row++) {
      const i = centre + row * width;
      if (!(data[i] > 0)) continue;
      const half = Math.round(2 * (y + row - line.at(x) + BAND));
      const own = Math.max(section[half - 1], section[half], section[half + 1]);
      // Inks multiply, so this is the pen's share of the pixel, less a margin for the line's unevenness.
      const shareOver = (tone, rule) => (255 * (tone - rule)) / Math.max(60, 255 - rule);
      const pen = line.dotted
        ? Math.max(shareOver(data[i], 1.45 * own + 4), unbrokenInk(data, i) > own + 8 ? data[i] : 0)
        : shareOver(data[i], 1.12 * own + 3);
      const nearer = row < 0 ? above : row > 0 ? below : Math.max(above, below);
      const kept = Math.max(nearer > INKED ? nearer : 0, pen > 0.7 * INKED ? 1.3 * pen : 0);
      out.data[i] = Math.min(out.data[i], kept);
    }
  }
}

/** The ink without the given level lines. Strokes that cross a line, touch it or darken it are kept. */
export function eraseLines(ink, lines) {
  const out = createPlane(ink.width, ink.height);
  out.data.set(ink.data);
  for (const line of lines) {
    for (let start = line.from - 1; start <= line.to; start += STRETCH) {
      eraseStretch(ink, out, line, start, Math.min(line.to + 1, start + STRETCH - 1));
    }
  }
  return out;
}
