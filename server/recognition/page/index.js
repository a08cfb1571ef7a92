import { heightOf, widthOf } from '../image/boxes.js';
import { findComponents } from '../image/components.js';
import { halve } from '../image/plane.js';
import { detectText } from '../ocr/detect.js';
import { quantile } from '../statistics.js';
import { isUpsideDown, mainDirection, rotationFor } from './direction.js';
import { findEdges } from './edges.js';
import { flatten, writtenPoints } from './flatten.js';
import { inkOf } from './ink.js';
import { findMarks } from './marks.js';
import { fitPerspective, project } from './perspective.js';
import { separateRules } from './rules.js';

const GLANCE_SIDE = 576;
const LETTER_INK = 64;
const MIN_LETTERS = 20;

/** The height of a printed capital, which is the measure for every distance on the sheet. */
function printHeight(ink) {
  const heights = findComponents(ink, LETTER_INK, 20)
    .filter(({ box }) => heightOf(box) >= 8 && heightOf(box) < 70 && widthOf(box) < 8 * heightOf(box))
    .map(({ box }) => heightOf(box));
  return heights.length < MIN_LETTERS ? null : quantile(heights, 0.55) * 1.1;
}

/**
 * Turns a photo into a flat, upright, evenly lit page with its ruling set apart from its `writing`.
 * Returns null when the photo holds no legible text.
 */
export async function findPage(photo) {
  const half = halve(photo);
  const direction = mainDirection(await detectText(photo, GLANCE_SIDE / Math.max(photo.width, photo.height)));
  if (!direction) return null;
  const { lines } = direction;
  const angle = direction.angle + ((await isUpsideDown(photo, direction)) ? Math.PI : 0);
  const perspective = fitPerspective({ lines, angle, edges: findEdges(half, angle) });
  const { grey, matrix } = flatten(photo, perspective, [
    ...writtenPoints(half),
    ...lines.map(({ x, y }) => [x, y]),
  ]);
  const { ink, paperAt } = inkOf(grey);
  const unit = printHeight(ink);
  if (!unit) return null;
  const page = {
    photo,
    rotation: rotationFor(angle),
    matrix,
    toPhoto: (point) => project(matrix, point),
    grey,
    paperAt,
    ink,
    unit,
    ...separateRules({ ink, paperAt, unit }),
  };
  return { ...page, marks: findMarks(page) };
}
