import { heightOf, midX, widthOf } from '../image/boxes.js';
import { boxOfPixels, findComponents } from '../image/components.js';

export const FAINTEST_INK = 34;
const MIN_PEAK = 52;
const FRAME = 7;

export function toMark(pixels, { data, width }) {
  return {
    pixels,
    box: boxOfPixels(pixels, width),
    peak: pixels.reduce((peak, i) => Math.max(peak, data[i]), 0),
  };
}

const splitAt = ({ pixels }, y, writing) =>
  [true, false].map((above) =>
    toMark(
      pixels.filter((i) => i / writing.width < y === above),
      writing,
    ),
  );

/** Figures in neighbouring rows often touch across the rule between them; one figure that straddles it stays whole. */
function splitAtRules(mark, { writing, horizontal, unit }) {
  const { box } = mark;
  if (heightOf(box) < 2.9 * unit) return [mark];
  const x = midX(box);
  const rule = horizontal.find(
    (line) =>
      line.from < x && line.to > x && line.at(x) > box[1] + 1.2 * unit && line.at(x) < box[3] - 1.2 * unit,
  );
  if (!rule) return [mark];
  return splitAt(mark, rule.at(x), writing).flatMap((part) =>
    splitAtRules(part, { writing, horizontal, unit }),
  );
}

/** In a soft photo, a descender joins two lines of print. Such a mark has a waist between two dense bands. */
function splitAtWaist(mark, { writing, unit }) {
  const { box, pixels } = mark;
  const height = heightOf(box);
  if (height < 1.8 * unit || height > 4.5 * unit || widthOf(box) < 2.5 * unit) return [mark];
  const rows = new Uint16Array(height);
  for (const i of pixels) rows[((i / writing.width) | 0) - box[1]]++;
  const margin = Math.round(0.75 * unit);
  const waist = rows.indexOf(Math.min(...rows.slice(margin, -margin)), margin);
  const isDense = (band) =>
    band.filter((count) => count > Math.max(1.3 * unit, 4 * rows[waist])).length > 0.45 * unit;
  if (!isDense(rows.slice(0, waist)) || !isDense(rows.slice(waist))) return [mark];
  return splitAt(mark, box[1] + waist, writing).flatMap((part) => splitAtWaist(part, { writing, unit }));
}

/** Boxes set close together do not trace as rules, and come here as hollow marks. Keeps what was written in one. */
function withoutFrame(mark, { writing, unit }) {
  const { box, pixels } = mark;
  if (heightOf(box) < 2 * unit || widthOf(box) < 5 * unit) return [mark];
  const [xOf, yOf] = [(i) => i % writing.width, (i) => (i / writing.width) | 0];
  const isNear = (i, side) => Math.abs((side % 2 ? yOf(i) : xOf(i)) - box[side]) < FRAME;
  const covered = (side) =>
    new Set(pixels.filter((i) => isNear(i, side)).map(side % 2 ? xOf : yOf)).size >
    0.85 * (side % 2 ? widthOf(box) : heightOf(box));
  const sides = [0, 1, 2, 3].filter(covered);
  if (sides.length < 3) return [mark];
  const inner = pixels.filter((i) => !sides.some((side) => isNear(i, side)));
  return inner.length > 2 * unit ? [toMark(inner, writing)] : [];
}

/** Each connected piece of writing, as `{ pixels, box, peak }`. */
export function findMarks(page) {
  const { data } = page.writing;
  return findComponents(page.writing, FAINTEST_INK, 4)
    .map((mark) => ({ ...mark, peak: mark.pixels.reduce((peak, i) => Math.max(peak, data[i]), 0) }))
    .filter(({ peak }) => peak >= MIN_PEAK)
    .flatMap((mark) => withoutFrame(mark, page))
    .flatMap((mark) => splitAtRules(mark, page))
    .flatMap((mark) => splitAtWaist(mark, page));
}
