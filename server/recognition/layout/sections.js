import { heightOf, midY, overlapX } from '../image/boxes.js';
import { placeBeside } from './beside.js';
import { isFilled } from './entries.js';
import { cellAround } from './grid.js';
import { bestHeading, isBare, namesOtherFigure } from './meaning.js';

const ROW_GAP = 5;

/** Rows that begin in the cell next to a title whose own cell spans them all. */
function rowsBeside(sheet, title) {
  const cell = cellAround(sheet, title.box);
  if (!cell) return [];
  return sheet.labels.filter(({ box }) => {
    const own = midY(box) > cell[1] && midY(box) < cell[3] && box[0] > cell[2] && cellAround(sheet, box);
    return own && Math.abs(own[0] - cell[2]) < sheet.unit && heightOf(own) < 0.7 * heightOf(cell);
  });
}

function rowsBeneath({ labels, unit }, title) {
  const rows = [];
  for (const label of labels) {
    if (midY(label.box) < title.box[3] || overlapX(label.box, title.box) < -3 * unit) continue;
    if (!isBare(label.sense) || label.box[1] - (rows.at(-1) ?? title).box[3] > ROW_GAP * unit) break;
    rows.push(label);
  }
  return rows;
}

/** The slot of the row that a title gives its meaning to, such as "Issued" under "NDC". */
export function placeInSection(sheet, title, field) {
  const beside = rowsBeside(sheet, title);
  if (beside.length < 2 && isFilled(placeBeside(sheet, title, field))) return null;
  const rows = beside.length > 1 ? beside : rowsBeneath(sheet, title);
  if (!rows.some((row) => isFilled(placeBeside(sheet, row, field)))) return null;
  const best = bestHeading(rows, field);
  const place = best && placeBeside(sheet, best.label, field);
  return place && { ...place, doubt: place.doubt ?? (best.tied || rows.length < 2 ? 'several rows' : null) };
}

/** Whether a label stands under a title for other figures, such as "Month to date" or "Pending". */
export function inOtherSection(sheet, { label, place }) {
  if (label.sense.has('today') || place.headings?.some(({ sense }) => sense.has('today'))) return false;
  const title = sheet.labels.findLast(
    (above) =>
      midY(above.box) < label.box[1] &&
      above.box[0] < place.box[0] &&
      overlapX(above.box, [label.box[0] - 4 * sheet.unit, 0, place.box[2], 0]) > 0 &&
      above.sense.has('today', 'otherPeriod', 'nearMiss') &&
      isBare(above.sense) &&
      sheet.labels.every(
        (other) =>
          other === above ||
          Math.abs(midY(other.box) - midY(above.box)) > sheet.unit ||
          other.box[0] > place.box[2] ||
          other.box[2] < label.box[0],
      ) &&
      !isFilled(placeBeside(sheet, above)),
  );
  return Boolean(title) && namesOtherFigure(title.sense) && !title.sense.has('today');
}
