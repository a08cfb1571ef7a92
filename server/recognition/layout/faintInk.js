import { grow, heightOf, holdsCentreOf, overlapX, overlapY, union, widthOf } from '../image/boxes.js';
import { findComponents } from '../image/components.js';
import { createPlane, percentile } from '../image/plane.js';
import { FAINTEST_INK, toMark } from '../page/marks.js';
import { median } from '../statistics.js';
import { entriesIn } from './entries.js';
import { namesSubject } from './meaning.js';
import { isRemnant } from './remnants.js';

// As shares of the entry's usual darkness: where a stroke ends, and how dark a stroke of its own must get.
const STROKE_EDGE = 0.24;
const STROKE_PEAK = 0.42;
const NOISE_FLOOR = 15;
// As shares of a slot's darkest ink.
const STAMP_INK = 0.75;
const PEN_OVER_STAMP = [0.5, 0.65];
const STAMP_LETTERS = 3;

/** The marks that lie wholly inside an area when ink is taken to begin at `level`, or above the area's noise. */
function marksIn({ writing }, area, level) {
  const [left, top] = [area[0], area[1]].map((edge) => Math.max(0, Math.round(edge)));
  const patch = createPlane(
    Math.min(writing.width, Math.round(area[2])) - left,
    Math.min(writing.height, Math.round(area[3])) - top,
  );
  const onPage = (i) => (top + ((i / patch.width) | 0)) * writing.width + left + (i % patch.width);
  for (let i = 0; i < patch.data.length; i++) patch.data[i] = writing.data[onPage(i)];
  return findComponents(patch, Math.round(Math.max(level, NOISE_FLOOR + percentile(patch, 0.55))), 6)
    .filter(({ box }) => box[1] > 1 && box[3] < patch.height - 1 && box[0] > 1 && box[2] < patch.width - 1)
    .map(({ pixels }) => toMark(pixels.map(onPage), writing));
}

/** Where a stamp's pale letters lie across a slot, the entries that its darkest strokes make, at each darkness tried. */
export function entriesOverStamp(sheet, slot) {
  const peaks = sheet.marks
    .filter(({ box }) => holdsCentreOf(slot, box) && heightOf(box) > 0.4 * sheet.unit)
    .map(({ peak }) => peak);
  const darkest = Math.max(...peaks);
  if (peaks.filter((peak) => peak < STAMP_INK * darkest).length < STAMP_LETTERS) return [];
  const isPen = ({ box, peak }) =>
    peak > STAMP_INK * darkest &&
    !sheet.labels.some((label) => namesSubject(label.sense) && holdsCentreOf(label.box, box));
  return PEN_OVER_STAMP.flatMap((share) =>
    entriesIn(
      { ...sheet, loose: marksIn(sheet, grow(slot, sheet.unit), share * darkest).filter(isPen) },
      slot,
    ),
  );
}

/** A pale pen leaves strokes, and even whole digits, too light to be marks. Looks again, by the entry's own darkness. */
export function withFaintStrokes(sheet, entry) {
  const darkness = median(entry.marks.flatMap(({ peak, pixels }) => pixels.map(() => peak)));
  const height = Math.max(heightOf(entry.box), sheet.unit);
  if (STROKE_EDGE * darkness >= FAINTEST_INK || heightOf(entry.box) < 0.55 * sheet.unit) return entry;

  const own = new Set(entry.marks.flatMap(({ pixels }) => pixels));
  const isStroke = (mark) =>
    mark.peak > STROKE_PEAK * darkness &&
    overlapY(mark.box, grow(entry.box, 0.1 * height)) > 0.5 * heightOf(mark.box) &&
    widthOf(mark.box) < 3 * height &&
    !isRemnant(sheet, mark) &&
    !sheet.labels.some(({ box }) => holdsCentreOf(grow(box, 4), mark.box));
  const found = marksIn(sheet, grow(entry.box, 3 * height, 0.6 * height), STROKE_EDGE * darkness)
    .filter((mark) => mark.pixels.some((i) => own.has(i)) || isStroke(mark))
    .sort((a, b) => overlapX(b.box, entry.box) - overlapX(a.box, entry.box));

  let { marks, box } = entry;
  for (const mark of found) {
    if (overlapX(mark.box, box) > -0.6 * height) [marks, box] = [[...marks, mark], union([box, mark.box])];
  }
  return { marks, box };
}
