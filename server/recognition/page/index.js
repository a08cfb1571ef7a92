import { heightOf, widthOf } from '../image/boxes.js';
import { findComponents } from '../image/components.js';
import { halve } from '../image/plane.js';
import { detectText } from '../ocr/detect.js';
import { quantile } from '../statistics.js';
import { invertDarkBands } from './bands.js';
import { isUpsideDown, mainDirection, rotationFor } from './direction.js';
import { findEdges } from './edges.js';
import { eraseStamp } from './eraseStamp.js';
import { findStamps } from './findStamps.js';
import { flatten, writtenPoints } from './flatten.js';
import { inkOf } from './ink.js';
import { findMarks } from './marks.js';
import { fitPerspective, project } from './perspective.js';
import { separateRules } from './rules.js';
import { traceLevelLines } from './traceLines.js';

const GLANCE_SIDE = 576;
const LETTER_INK = 64;
const MIN_LETTERS = 20;
const LONG_RULE = 250;
const MAX_SLOPE = 0.009;

const doubled = ({ x, y, angle, length, thickness }) => ({
  x: 2 * x,
  y: 2 * y,
  angle,
  length: 2 * length,
  thickness: 2 * thickness,
});

/** About the height of a printed capital, which is the measure for every distance on the sheet. */
function printHeight(ink) {
  const heights = findComponents(ink, LETTER_INK, 20)
    .filter(({ box }) => heightOf(box) >= 8 && heightOf(box) < 70 && widthOf(box) < 8 * heightOf(box))
    .map(({ box }) => heightOf(box));
  return heights.length < MIN_LETTERS ? null : quantile(heights, 0.55) * 1.1;
}

function flatView(photo, evidence, written) {
  const { grey, matrix } = flatten(photo, fitPerspective(evidence), written);
  invertDarkBands(grey);
  const { ink, paperAt } = inkOf(grey);
  return {
    grey,
    ink,
    paperAt,
    matrix,
    toPhoto: (point) => project(matrix, point),
    level: traceLevelLines(ink),
  };
}

/** Dotted lines make no edges in the photo, but show on the flat page. If they still slope, they are new evidence. */
function slopingRules({ level, toPhoto }) {
  const long = level.filter(({ clear }) => clear > LONG_RULE);
  const slopes = long.map(({ from, to, at }) => Math.abs(at(to) - at(from)) / (to - from));
  if (long.length < 3 || quantile(slopes, 0.7) < MAX_SLOPE) return [];
  return long.map(({ from, to, at }) => {
    const [[x0, y0], [x1, y1]] = [from, to].map((x) => toPhoto([x, at(x)]));
    return { x: (x0 + x1) / 2, y: (y0 + y1) / 2, angle: Math.atan2(y1 - y0, x1 - x0), length: to - from };
  });
}

/**
 * Turns a photo into a flat, upright, evenly lit page with its ruling and stamps set apart from its `writing`.
 * Returns null when the photo holds no legible text.
 */
export async function findPage(photo) {
  const half = halve(photo);
  const bars = await detectText(half, GLANCE_SIDE / Math.max(half.width, half.height));
  const direction = mainDirection(bars.map(doubled));
  if (!direction) return null;
  const { lines } = direction;
  const angle = direction.angle + ((await isUpsideDown(photo, direction)) ? Math.PI : 0);
  const edges = findEdges(half, angle).map(doubled);
  const written = [...writtenPoints(half), ...lines.map(({ x, y }) => [x, y])];

  const first = flatView(photo, { lines, angle, edges }, written);
  const rules = slopingRules(first);
  const view =
    rules.length > 0 ? flatView(photo, { lines, angle, edges: [...edges, ...rules] }, written) : first;
  const unit = printHeight(view.ink);
  if (!unit) return null;

  const { level, ...flat } = view;
  const page = {
    ...flat,
    photo,
    unit,
    rotation: rotationFor(angle),
    ...separateRules({ ...flat, unit }, level),
  };
  const stamps = findStamps(page);
  for (const stamp of stamps) eraseStamp(page, stamp);
  return {
    ...page,
    stamps: stamps.map(({ centre, radius }) => ({ centre, radius })),
    marks: findMarks(page),
  };
}
