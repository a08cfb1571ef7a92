import { holdsCentreOf, overlapY } from '../image/boxes.js';
import { maxBy } from '../statistics.js';

/** The labels on one line with a label, itself included, from left to right. */
export const lineOf = ({ labels }, { box }) =>
  labels.filter((other) => overlapY(other.box, box) > 0).sort((a, b) => a.box[0] - b.box[0]);

/**
 * Where two unruled columns part: the middle of the widest lane through `area` that the fewest figures cross.
 * This holds however the figures are aligned under their headings.
 */
export function gutterIn({ loose, unit }, area) {
  const [from, to] = [Math.floor(area[0]), Math.ceil(area[2])];
  if (to <= from) return from;
  const crossings = new Uint16Array(to - from);
  for (const { box, pixels } of loose) {
    if (pixels.length < 0.5 * unit || !holdsCentreOf([-Infinity, area[1], Infinity, area[3]], box)) continue;
    const reach = Math.round(0.3 * unit);
    for (let x = Math.max(from, box[0] - reach); x < Math.min(to, box[2] + reach); x++) crossings[x - from]++;
  }
  const fewest = Math.min(...crossings);
  const lanes = [];
  crossings.forEach((count, x) => {
    if (count > fewest) return;
    if (lanes.at(-1)?.end === x) lanes.at(-1).end++;
    else lanes.push({ start: x, end: x + 1 });
  });
  const { start, end } = maxBy(lanes, (lane) => lane.end - lane.start);
  return from + (start + end) / 2;
}
