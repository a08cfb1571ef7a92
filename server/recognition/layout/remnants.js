import { heightOf, midX, midY, widthOf } from '../image/boxes.js';
import { floorsAlong } from './grid.js';

const THIN = 5;
const PAPER_EDGE = 0.3;

/** The side of a box with its round corners, which joins the ends of two level rules. */
function isBoxEnd({ horizontal, unit }, { box, pixels }) {
  const endsAt = (y) =>
    horizontal.some(
      ({ from, to, at }) =>
        Math.abs(at(midX(box)) - y) < 7 &&
        [from, to].some((x) => x > box[0] - 0.7 * unit && x < box[2] + 0.7 * unit),
    );
  return (
    pixels.length < 4.5 * (heightOf(box) + 2 * widthOf(box)) &&
    widthOf(box) < 2.5 * unit &&
    endsAt(box[1]) &&
    endsAt(box[3])
  );
}

/** A thin upright mark that runs from one rule to the next is a piece of ruling, missed where a fold lay along it. */
export function isStrayWall(page, mark) {
  const { box } = mark;
  if (heightOf(box) < 2.2 * page.unit) return false;
  if (isBoxEnd(page, mark)) return true;
  if (widthOf(box) > THIN + 1 + 0.03 * heightOf(box)) return false;
  const floors = floorsAlong(page, midX(box));
  return [box[1], box[3]].every((end) => floors.some(({ at }) => Math.abs(at - end) < 6));
}

const carriesOn = (rules, along, across, reach) =>
  rules.some(
    (rule) => along > rule.from - reach && along < rule.to + reach && Math.abs(rule.at(along) - across) < 3,
  );

/** Whether a mark is what erasing left of a rule, or a stretch of the paper's edge. */
export function isRemnant({ horizontal, vertical, paperAt, unit }, { box, pixels }) {
  const [x, y, width, height] = [midX(box), midY(box), widthOf(box), heightOf(box)];
  if (pixels.length < width || height > 6 * unit || (width > 8 * unit && height < 0.8 * unit)) return true;
  const isStep = (dx, dy) =>
    Math.abs(Math.log((paperAt(x + dx, y + dy) + 1) / (paperAt(x - dx, y - dy) + 1))) > PAPER_EDGE;
  if (height <= THIN && width > 1.5 * height) return carriesOn(horizontal, x, y, 4 * unit) || isStep(0, 7);
  return (width <= THIN && carriesOn(vertical, y, x, 2 * unit)) || (width <= 2 * THIN && isStep(7, 0));
}
