import { grow, holdsCentreOf, midY, overlapX } from '../image/boxes.js';
import { placeBeneath, placeWithin } from './beneath.js';
import { placeBeside } from './beside.js';
import { isFilled } from './entries.js';
import { findLabels } from './labels.js';
import { CLEAR, fieldOf, isBareTotal, namesSubject } from './meaning.js';
import { inOtherSection, placeInSection } from './sections.js';

/** The page with its `labels`, and the `loose` marks that belong to none of them. */
export function toSheet(page, phrases) {
  const labels = findLabels(page, phrases);
  const printed = new Set(labels.flatMap(({ marks }) => marks));
  const areas = labels.map(({ box }) => grow(box, 2, 0.15 * page.unit));
  const loose = page.marks.filter(
    (mark) => !printed.has(mark) && !areas.some((area) => holdsCentreOf(area, mark.box)),
  );
  return { ...page, labels, loose };
}

/** Where a label's value is written, or would be: `{ box, entries, addends, doubt }`, or null for a mere heading. */
function placeOf(sheet, label, field) {
  const inSection = field !== 'reportDate' && placeInSection(sheet, label, field);
  if (inSection) return inSection;
  const within = placeWithin(sheet, label);
  const beside = placeBeside(sheet, label, field);
  if (within && (!isFilled(beside) || beside.inLabelCell)) return within;
  if (isFilled(beside)) return beside;
  const beneath = placeBeneath(sheet, label, field);
  if (beside && isFilled(beneath))
    return beneath.addends.length > 0 ? beneath : { ...beneath, doubt: 'blank beside' };
  return beside ?? beneath;
}

const labelsAbove = (sheet, label, place) =>
  sheet.labels
    .filter(
      ({ box }) =>
        midY(box) < label.box[1] && overlapX(box, [label.box[0] - 4 * sheet.unit, 0, place.box[2], 0]) > 0,
    )
    .reverse();

/** A bare "Total" row counts for the field that heads its table, such as a cash denomination table. */
function totalCandidate(sheet, label, wordings) {
  const row = placeBeside(sheet, label, 'cashTally');
  if (!row) return [];
  for (const above of labelsAbove(sheet, label, row)) {
    if (isBareTotal(above.sense) && isFilled(placeBeside(sheet, above, 'cashTally'))) break;
    const named = above.sense.has('denomination')
      ? { field: 'cashTally', strength: 0.85 }
      : fieldOf(above.sense, wordings);
    if (!named && !namesSubject(above.sense)) continue;
    const isRow = !above.sense.has('denomination') && isFilled(placeBeside(sheet, above, 'cashTally'));
    if (above.box[0] > row.box[0] - sheet.unit && !above.sense.has('denomination')) continue;
    if (named?.field === 'reportDate' || !named || isRow) break;
    const place = placeBeside(sheet, label, named.field);
    return [{ label, place, field: named.field, strength: named.strength - 0.02 }];
  }
  return [];
}

function weigh(sheet, candidate) {
  const { place, field, strength } = candidate;
  const elsewhere = field !== 'reportDate' && inOtherSection(sheet, candidate);
  return {
    ...candidate,
    doubts: [place.doubt, elsewhere && 'other section', strength < CLEAR && 'unclear label'].filter(Boolean),
    rank: strength - (elsewhere ? 0.3 : 0) - (place.doubt ? 0.15 : 0) - (isFilled(place) ? 0 : 0.06),
  };
}

/** Every place that a label offers for a field, best first: `{ field, label, place, rank, doubts }`. */
export function findCandidates(sheet, wordings) {
  return sheet.labels
    .flatMap((label) => {
      const named = fieldOf(label.sense, wordings);
      if (!named) return isBareTotal(label.sense) ? totalCandidate(sheet, label, wordings) : [];
      const place = placeOf(sheet, label, named.field);
      return place ? [{ ...named, label, place }] : [];
    })
    .map((candidate) => weigh(sheet, candidate))
    .sort((a, b) => b.rank - a.rank);
}
