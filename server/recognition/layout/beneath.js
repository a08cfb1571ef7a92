import { grow, heightOf, holdsCentreOf, midX, midY, overlapX, overlapY } from '../image/boxes.js';
import { maxBy } from '../statistics.js';
import { gutterIn } from './columns.js';
import { slotAt } from './entries.js';
import { cellAround, floorsAlong, rulesAround } from './grid.js';
import { headingFit, isQualifier } from './meaning.js';
import { rowAt } from './rows.js';

const UNRULED_DEPTH = 5.5;
const ROW_GAP = 5;

/** The sides of the column under a heading, and how far down its rules run (if it has any). */
function columnOf(sheet, label) {
  const { unit, labels } = sheet;
  const { box } = label;
  const peers = labels.filter((other) => other !== label && overlapY(other.box, box) > 0);
  const before = Math.max(...peers.map((peer) => peer.box[2]).filter((x) => x <= box[0]));
  const after = Math.min(...peers.map((peer) => peer.box[0]).filter((x) => x >= box[2]));
  for (const depth of [2.5, 1.5, -0.5]) {
    const { left, right } = rulesAround(sheet, midX(box), box[3] + depth * unit);
    if (left?.at > before - unit && right?.at < after + unit) {
      return { from: left.at, to: right.at, end: Math.max(left.rule.to, right.rule.to) };
    }
  }
  const lane = (x0, x1) => gutterIn(sheet, [x0, box[3], x1, box[3] + 12 * unit]);
  const from = lane(Math.max(before, box[0] - 16 * unit), box[0]);
  return { from, to: lane(box[2], Math.min(after, box[2] + 16 * unit)), end: null };
}

/** The labels that head the rows beside a column, for as long as they follow on from one another. */
function rowLabelsBeside(sheet, column, top, bottom) {
  const rows = [];
  for (const label of sheet.labels.filter(
    ({ box }) => box[2] < column.from + sheet.unit && midY(box) > top && midY(box) < bottom,
  )) {
    if (!column.end && label.box[1] - (rows.at(-1)?.box[3] ?? top) > ROW_GAP * sheet.unit) break;
    if (rows.length > 0 && overlapY(rows.at(-1).box, label.box) > 0) {
      if (label.box[0] > rows.at(-1).box[0]) rows[rows.length - 1] = label;
    } else rows.push(label);
  }
  return rows;
}

/** The column's cells from `top` down to `bottom`. */ function cellsDown(sheet, { from, to }, top, bottom) {
  const floors = floorsAlong(sheet, (from + to) / 2)
    .map(({ at }) => at)
    .filter((y) => y > top && y < bottom - 4);
  const edges = [top, ...floors, bottom];
  return edges
    .slice(1)
    .map((y, i) => slotAt(sheet, [from, edges[i], to, y]))
    .filter(({ box }) => heightOf(box) > 1.2 * sheet.unit);
}

function placeInRows(sheet, column, rows, field, top) {
  const slotOf = (row) => {
    const band = rowAt(sheet, row, (column.from + column.to) / 2);
    return slotAt(sheet, [column.from, band.top, column.to, band.bottom]);
  };
  const best = maxBy(rows, ({ sense }) =>
    isQualifier(sense) || sense.has('total') ? headingFit(sense, field) : 0,
  );
  if (headingFit(best.sense, field) <= 0) return null;
  const slot = slotOf(best);
  if (!best.sense.has('total')) return slot;
  const parts = column.end
    ? cellsDown(sheet, column, top, slot.box[1])
    : rows.slice(0, rows.indexOf(best)).map(slotOf);
  return { ...slot, addends: parts };
}

/** The slot under a column heading that holds the day's figure: its only row, its Today row or its Total row. */
export function placeBeneath(sheet, label, field) {
  const { unit, labels } = sheet;
  const column = columnOf(sheet, label);
  const under = labels.filter(
    ({ box }) => midY(box) > label.box[3] && overlapX(box, [column.from, 0, column.to, 0]) > 0.5 * unit,
  );

  const span = cellAround(sheet, label.box) ?? [column.from, 0, column.to, 0];
  const subheadings = labels.filter(
    ({ box, sense }) =>
      midY(box) > label.box[3] &&
      box[1] < label.box[3] + 2.5 * unit &&
      midX(box) > span[0] &&
      midX(box) < span[2] &&
      isQualifier(sense),
  );
  const subheading = maxBy(subheadings, ({ sense }) => headingFit(sense, field));
  if (subheading)
    return headingFit(subheading.sense, field) < 0 ? null : placeBeneath(sheet, subheading, field);

  const top = label.box[3] + 2;
  const stop = under[0]?.box[1] ?? Infinity;
  const bottom = Math.min(stop, column.end ?? Infinity);
  const rows = rowLabelsBeside(sheet, column, top, bottom - 0.3 * unit);
  const inRows = rows.length > 0 && placeInRows(sheet, column, rows, field, top);
  if (inRows) return inRows;

  const cells = cellsDown(
    sheet,
    column,
    top,
    column.end ? bottom : Math.min(bottom, top + UNRULED_DEPTH * unit),
  );
  const filled = cells.filter(({ entries }) => entries.length > 0);
  if (filled.length === 0) {
    const blank = column.end && cells.findLast(({ box }) => box[3] < stop - 2 && heightOf(box) > 1.8 * unit);
    return blank || null;
  }
  const several = column.end ? filled.length > 1 : rows.length > 1;
  return { ...filled[0], doubt: several ? 'several rows' : null };
}

/** A value written inside its label's own box, above or below the wording. */
export function placeWithin(sheet, label) {
  const cell = cellAround(sheet, label.box);
  if (!cell || heightOf(cell) < heightOf(label.box) + 2.2 * sheet.unit) return null;
  const others = sheet.labels.filter((other) => other !== label && holdsCentreOf(cell, other.box));
  if (others.some(({ sense }) => !isQualifier(sense) || sense.has('today', 'otherPeriod', 'nearMiss')))
    return null;
  const slot = slotAt(sheet, grow(cell, -2), true);
  const offLine = ({ box }) =>
    Math.abs(midY(box) - midY(label.box)) > heightOf(label.box) / 2 + 0.4 * sheet.unit;
  const offCentre = Math.abs(midY(cell) - midY(label.box)) > 0.6 * sheet.unit;
  return offCentre && slot.entries.some(offLine) ? slot : null;
}
