import { midY, overlapX } from '../image/boxes.js';
import { placeBeneath } from './beneath.js';
import { placeBeside } from './beside.js';
import { lineOf } from './columns.js';
import { isFilled } from './entries.js';
import { CLEAR, fieldOf, isBareTotal, namesSubject } from './meaning.js';
import { placeOf } from './place.js';
import { inOtherSection, placeInSection } from './sections.js';

export { toSheet } from './sheet.js';

const DENOMINATIONS = { field: 'cashTally', strength: 0.87 };

/** A bare "Total" row counts for the field that heads its table, such as a cash denomination table. */
function totalRow(sheet, label, wordings) {
  const row = placeBeside(sheet, label, 'cashTally');
  if (!row) return [];
  const span = [label.box[0] - 4 * sheet.unit, 0, row.box[2], 0];
  for (const above of sheet.labels
    .filter(({ box }) => midY(box) < label.box[1] && overlapX(box, span) > 0)
    .reverse()) {
    const isRow = () => isFilled(placeBeside(sheet, above, 'cashTally'));
    const countsNotes = above.sense.has('denomination', 'coins');
    if (!countsNotes && !namesSubject(above.sense)) {
      if (isBareTotal(above.sense) && isRow()) break;
      continue;
    }
    const headsColumn = above.box[0] > label.box[2] && lineOf(sheet, above).length > 1;
    if (!countsNotes && headsColumn) continue;
    const named = countsNotes ? DENOMINATIONS : fieldOf(above.sense, wordings);
    if (
      !countsNotes &&
      (!named || label.sense.has('receipt') || isRow() || placeInSection(sheet, above, named.field))
    )
      break;
    return [
      {
        label,
        place: placeBeside(sheet, label, named.field),
        field: named.field,
        strength: named.strength - 0.02,
      },
    ];
  }
  return [];
}

/** A denomination table that runs across the page has its total in the last column. */
function totalColumn(sheet, label) {
  const countsNotes = lineOf(sheet, label).some(
    ({ box, sense }) => box[0] < label.box[0] && sense.has('coins', 'denomination'),
  );
  const place = countsNotes && placeBeneath(sheet, label, 'cashTally');
  return place?.headed ? [{ label, place, field: 'cashTally', strength: 0.75 }] : [];
}

function weigh(sheet, candidate) {
  const { place, field, strength } = candidate;
  const elsewhere = field !== 'reportDate' && inOtherSection(sheet, candidate);
  // With nothing beside it and no line to write on, a label is more likely a title.
  const blank = isFilled(place) ? 0 : place.ruled === false ? 0.28 : 0.06;
  return {
    ...candidate,
    doubts: [place.doubt, elsewhere && 'other section', strength < CLEAR && 'unclear label'].filter(Boolean),
    rank:
      strength -
      (elsewhere ? 0.3 : 0) -
      (place.doubt === 'several rows' ? 0.35 : place.doubt ? 0.15 : 0) -
      blank,
  };
}

/** Every place that a label offers for a field, best first: `{ field, label, place, strength, rank, doubts }`. */
export function findCandidates(sheet, wordings) {
  return sheet.labels
    .flatMap((label) => {
      const named = fieldOf(label.sense, wordings);
      if (!named)
        return isBareTotal(label.sense)
          ? [...totalRow(sheet, label, wordings), ...totalColumn(sheet, label)]
          : [];
      const place = placeOf(sheet, label, named.field);
      return place ? [{ ...named, label, place }] : [];
    })
    .map((candidate) => weigh(sheet, candidate))
    .sort((a, b) => b.rank - a.rank);
}
