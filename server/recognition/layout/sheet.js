import { grow, heightOf, holdsCentreOf, midX, midY, overlapX } from '../image/boxes.js';
import { median, quantile } from '../statistics.js';
import { ruleBetween } from './grid.js';
import { findLabels } from './labels.js';
import { isQualifier, namesSubject } from './meaning.js';
import { isRemnant, isStrayWall } from './remnants.js';

/** A "(₹)" that has wrapped under its label is too short to be read as words. */
const isWrappedSign = (page, { box }) =>
  heightOf(box) < 1.45 * page.unit &&
  page.labels.some(
    (label) =>
      Math.abs(box[1] - label.box[3]) < 0.7 * page.unit &&
      overlapX(label.box, box) > 0 &&
      label.sense.has('cash') &&
      !ruleBetween(page, midX(box), midY(label.box), midY(box)),
  );

const darknessOf = ({ marks }) => median(marks.map(({ peak }) => peak));

/** A rubber stamp's words are paler than the form's print, and mean nothing to it. */
function isOverprintAmong(labels) {
  const print = quantile(labels.map(darknessOf), 0.25);
  return (label) =>
    darknessOf(label) < 0.72 * print &&
    !namesSubject(label.sense) &&
    !isQualifier(label.sense) &&
    !label.sense.has('report', 'title', 'date');
}

/** The page with its `labels`, and the `loose` marks that belong neither to them nor to the ruling. */
export function toSheet(found, phrases) {
  const { unit, labels } = findLabels(found, phrases);
  const overprints = labels.filter(isOverprintAmong(labels));
  const page = { ...found, unit, overprints, labels: labels.filter((label) => !overprints.includes(label)) };
  const walls = page.marks.filter((mark) => isStrayWall(page, mark));
  const vertical = [
    ...page.vertical,
    ...walls.map(({ box }) => ({ from: box[1], to: box[3], at: () => midX(box) })),
  ];
  const stamped = overprints.flatMap((words) =>
    words.marks.filter(({ peak }) => peak < 1.25 * darknessOf(words)),
  );
  const printed = new Set([...walls, ...stamped, ...page.labels.flatMap(({ marks }) => marks)]);
  const areas = page.labels.map(({ box }) => grow(box, 2, 0.15 * page.unit));
  const loose = page.marks.filter(
    (mark) =>
      !printed.has(mark) &&
      !areas.some((area) => holdsCentreOf(area, mark.box)) &&
      !isRemnant(page, mark) &&
      !isWrappedSign(page, mark),
  );
  return { ...page, vertical, loose };
}
