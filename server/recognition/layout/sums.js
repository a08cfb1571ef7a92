import { midY, overlapX } from '../image/boxes.js';
import { placeBeside } from './beside.js';
import { isFilled, linesIn } from './entries.js';

const added = (places) => places.map((place) => ({ place, sign: 1 }));

/** The figures above a total's slot, back to the heading of its column or the title of its table. */
function figuresAbove(sheet, { label, place }) {
  const { box } = place.entries.at(-1);
  const start = sheet.labels.findLast(
    (other) =>
      other.box[3] < place.box[1] &&
      (overlapX(other.box, place.box) > sheet.unit ||
        (overlapX(other.box, label.box) > 0 && !other.sense.has('coins'))),
  );
  if (!start) return [];
  const lines = linesIn(sheet, [place.box[0], start.box[3] + 2, place.box[2], place.box[1]]);
  const inColumn = (entry) => overlapX(entry.box, box) > -sheet.unit;
  return lines.map((line) => ({
    ...line,
    entries: line.entries.length > 1 ? line.entries.filter(inColumn) : line.entries,
  }));
}

/** Cash is the total of all collections, less the other modes of payment listed with it. */
function totalLessOtherModes(sheet, { label }) {
  const column = sheet.labels.filter(
    ({ box }) => overlapX(box, label.box) > 0 && Math.abs(midY(box) - midY(label.box)) < 25 * sheet.unit,
  );
  const total = column.find(
    ({ box, sense }) => box[1] > label.box[3] && sense.has('total') && !sense.has('cash', 'otherMode'),
  );
  const modes = column.filter(({ box, sense }) => sense.has('otherMode') && box[1] < total?.box[1]);
  if (modes.length === 0) return [];
  const terms = [total, ...modes].map((row) => ({
    place: placeBeside(sheet, row, 'cashTally'),
    sign: row === total ? 1 : -1,
  }));
  return isFilled(terms[0].place) ? terms.filter(({ place }) => place) : [];
}

/** The `terms` (`{ place, sign }`) that may add up to a candidate's value. It is `certain` if they are meant to. */
export function sumAround(sheet, candidate) {
  const { place, field } = candidate;
  if (place.addends.length > 1) return { terms: added(place.addends), certain: true };
  if (field !== 'cashTally') return { terms: [], certain: false };
  const above = figuresAbove(sheet, candidate);
  return { terms: above.length > 2 ? added(above) : totalLessOtherModes(sheet, candidate), certain: false };
}
