import { grow, heightOf, holdsCentreOf, midX, midY, overlapX, overlapY } from '../image/boxes.js';
import { minBy } from '../statistics.js';
import { gutterIn, lineOf } from './columns.js';
import { isFilled, linesIn, slotAt } from './entries.js';
import { cellAround, floorsAlong, rulesAround } from './grid.js';
import { bestHeading, isQualifier, isUnitWord } from './meaning.js';
import { rowAt } from './rows.js';

const UNRULED_DEPTH = 5.5;
const ROW_GAP = 6;

/** The sides of the column under a heading, and how far down its rules run (if it has any). */
function columnOf(sheet, label) {
  const { unit } = sheet;
  const { box } = label;
  const peers = lineOf(sheet, label);
  const before = Math.max(...peers.map((peer) => peer.box[2]).filter((x) => x <= box[0]));
  const after = Math.min(...peers.map((peer) => peer.box[0]).filter((x) => x >= box[2]));
  for (const depth of [2.5, 1.5, -0.5]) {
    const { left, right } = rulesAround(sheet, midX(box), box[3] + depth * unit);
    const end = Math.max(left?.rule.to, right?.rule.to);
    if (left?.at > before - unit && right?.at < after + unit)
      return { from: left.at, to: right.at, end: end > box[3] + 2.5 * unit ? end : null };
  }
  const lane = (x0, x1) => gutterIn(sheet, [x0, box[3], x1, box[3] + 9 * unit]);
  return {
    from: lane(Math.max(before, box[0] - 16 * unit), box[0]),
    to: lane(box[2], Math.min(after, box[2] + 16 * unit)),
    end: null,
  };
}

/** The labels that head the rows beside a column, for as long as they follow on from one another. */
function rowLabelsBeside({ labels, unit }, column, top, bottom) {
  const rows = [];
  for (const label of labels.filter(
    ({ box }) => box[2] < column.from + unit && midY(box) > top && midY(box) < bottom,
  )) {
    const last = rows.at(-1);
    if (!column.end && label.box[1] - (last?.box[3] ?? top) > ROW_GAP * unit) break;
    if (last && overlapY(last.box, label.box) > 0) {
      if (isQualifier(label.sense) && (!isQualifier(last.sense) || label.box[0] > last.box[0]))
        rows[rows.length - 1] = label;
    } else if (!column.end && last?.sense.has('total') && !isQualifier(label.sense)) break;
    else rows.push(label);
  }
  return rows;
}

/** The column's cells from `top` down to `bottom`, or its lines of writing where it has no level rules. */
function cellsDown(sheet, { from, to }, top, bottom) {
  const floors = floorsAlong(sheet, (from + to) / 2)
    .map(({ at }) => at)
    .filter((y) => y > top && y < bottom - 4);
  const edges = [top, ...floors, bottom];
  return edges
    .slice(1)
    .map((y, i) => [from, edges[i], to, y])
    .filter((box) => heightOf(box) > 1.2 * sheet.unit)
    .flatMap((box) => {
      const lines = heightOf(box) > 5 * sheet.unit ? linesIn(sheet, box) : [];
      return lines.length > 1 ? lines : [slotAt(sheet, box)];
    });
}

function placeInRows(sheet, column, rows, { field, top }) {
  const best = bestHeading(
    rows.filter(({ sense }) => !isUnitWord(sense) || rows.length <= 2),
    field,
  );
  if (!best) return null;
  const slotOf = (row) => {
    const band = rowAt(sheet, row, (column.from + column.to) / 2);
    return slotAt(sheet, [column.from, band.top, column.to, band.bottom]);
  };
  const slot = { ...slotOf(best.label), headed: true, doubt: best.tied ? 'several rows' : null };
  const earlier = rows.slice(0, rows.indexOf(best.label));
  const addsThemAll =
    best.label.sense.has('total') &&
    !earlier.some(({ sense }) => isQualifier(sense) || sense.has('subtotal'));
  return addsThemAll ? { ...slot, addends: cellsDown(sheet, column, top, slot.box[1]) } : slot;
}

/** The headings that divide a label's column, such as "Today" and "MTD". */
function subheadingsOf(sheet, label) {
  const peers = lineOf(sheet, label);
  const cell = cellAround(sheet, label.box);
  const isOwnCell = cell && peers.every((peer) => peer === label || !holdsCentreOf(cell, peer.box));
  const isUnder = (box) =>
    isOwnCell
      ? midX(box) > cell[0] && midX(box) < cell[2]
      : overlapX(box, label.box) > -8 * sheet.unit &&
        minBy(peers, (peer) => Math.abs(midX(peer.box) - midX(box))) === label;
  const under = sheet.labels.filter(
    ({ box }) => midY(box) > label.box[3] && box[1] < label.box[3] + 3 * sheet.unit && isUnder(box),
  );
  return under.filter(({ sense }) => isQualifier(sense));
}

/**
 * The slot under a column heading that holds the day's figure: its only row, its Today row or its Total row.
 * It is `headed` if a further heading points to it.
 */
export function placeBeneath(sheet, label, field) {
  const { unit } = sheet;
  const subheadings = subheadingsOf(sheet, label);
  if (subheadings.length > 0) {
    const best = bestHeading(subheadings, field);
    const place = best && placeBeneath(sheet, best.label, field);
    if (place)
      return {
        ...place,
        headed: subheadings.length > 1 || place.headed,
        doubt: best.tied ? 'several columns' : place.doubt,
      };
    if (!subheadings.every(({ sense }) => isUnitWord(sense))) return null;
  }

  const column = columnOf(sheet, label);
  const top = label.box[3] + 2;
  // Within a ruled column, unknown words are a stamp or a misread figure, and do not end it.
  const ends = ({ box, sense }) =>
    midY(box) > top &&
    overlapX(box, [column.from, 0, column.to, 0]) > 0.5 * unit &&
    !isUnitWord(sense) &&
    !(column.end && sense.unknown > sense.letters.length / 2);
  const bottom = Math.min(sheet.labels.find(ends)?.box[1] ?? sheet.grey.height, column.end ?? Infinity);
  const inRows = placeInRows(sheet, column, rowLabelsBeside(sheet, column, top, bottom - 0.3 * unit), {
    field,
    top,
  });
  if (inRows) return inRows;

  const cells = cellsDown(
    sheet,
    column,
    top,
    column.end ? bottom : Math.min(bottom, top + 1.6 * UNRULED_DEPTH * unit),
  );
  const filled = cells.filter(isFilled);
  if (filled.length === 0)
    return (column.end && cells.findLast(({ box }) => heightOf(box) > 1.8 * unit)) || null;
  if (!column.end && filled[0].entries[0].box[1] > top + UNRULED_DEPTH * unit) return null;
  return { ...filled[0], doubt: filled.length > 1 ? 'several rows' : null };
}

/** What is written on a line just above a label. */
export function placeAbove(sheet, { box }) {
  const line = floorsAlong(sheet, midX(box)).findLast(
    ({ at }) => at < box[1] + 2 && at > box[1] - 1.5 * sheet.unit,
  );
  return line && !cellAround(sheet, box)
    ? slotAt(sheet, [line.rule.from, line.at - 3 * sheet.unit, line.rule.to, line.at])
    : null;
}

/** A value written inside its label's own box, above or below the wording. */
export function placeWithin(sheet, label) {
  const cell = cellAround(sheet, label.box);
  if (!cell || heightOf(cell) < heightOf(label.box) + 2.2 * sheet.unit) return null;
  if (
    sheet.labels.some(
      (other) => other !== label && holdsCentreOf(cell, other.box) && !isUnitWord(other.sense),
    )
  )
    return null;
  const slot = slotAt(sheet, grow(cell, -2));
  const offLine = ({ box }) =>
    Math.abs(midY(box) - midY(label.box)) > heightOf(label.box) / 2 + 0.4 * sheet.unit;
  const offCentre = Math.abs(midY(cell) - midY(label.box)) > 0.6 * sheet.unit;
  return offCentre && slot.entries.some(offLine) ? slot : null;
}
