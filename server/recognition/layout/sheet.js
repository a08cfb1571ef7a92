import { grow, heightOf, holdsCentreOf, midX, midY, widthOf } from '../image/boxes.js';
import { floorsAlong } from './grid.js';
import { findLabels } from './labels.js';

const THIN = 5;

/** A thin upright mark that runs from one rule to the next is a piece of ruling, missed where a fold lay along it. */
function isStrayWall(page, { box }) {
  if (heightOf(box) < 2.2 * page.unit || widthOf(box) > THIN + 1 + 0.03 * heightOf(box)) return false;
  const floors = floorsAlong(page, midX(box));
  return [box[1], box[3]].every((end) => floors.some(({ at }) => Math.abs(at - end) < 6));
}

const carriesOn = (rules, along, across, reach) =>
  rules.some(
    (rule) => along > rule.from - reach && along < rule.to + reach && Math.abs(rule.at(along) - across) < 3,
  );

/** Whether a mark is what erasing left of a rule, or a stretch of the paper's edge. */
function isRemnant({ horizontal, vertical, unit }, { box }) {
  if (heightOf(box) > 6 * unit) return true;
  const isFlat = heightOf(box) <= THIN && widthOf(box) > 1.5 * heightOf(box);
  if (isFlat) return carriesOn(horizontal, midX(box), midY(box), 4 * unit);
  return widthOf(box) <= THIN && carriesOn(vertical, midY(box), midX(box), 2 * unit);
}

/** The page with its `labels`, and the `loose` marks that belong neither to them nor to the ruling. */
export function toSheet(found, phrases) {
  const page = { ...found, ...findLabels(found, phrases) };
  const walls = page.marks.filter((mark) => isStrayWall(page, mark));
  const vertical = [
    ...page.vertical,
    ...walls.map(({ box }) => ({ from: box[1], to: box[3], at: () => midX(box) })),
  ];
  const printed = new Set([...walls, ...page.labels.flatMap(({ marks }) => marks)]);
  const areas = page.labels.map(({ box }) => grow(box, 2, 0.15 * page.unit));
  const loose = page.marks.filter(
    (mark) =>
      !printed.has(mark) && !areas.some((area) => holdsCentreOf(area, mark.box)) && !isRemnant(page, mark),
  );
  return { ...page, vertical, loose };
}
