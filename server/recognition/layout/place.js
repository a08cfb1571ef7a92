import { heightOf, overlapY, widthOf } from '../image/boxes.js';
import { placeAbove, placeBeneath, placeWithin } from './beneath.js';
import { placeBeside } from './beside.js';
import { lineOf } from './columns.js';
import { isFilled } from './entries.js';
import { namesSubject } from './meaning.js';
import { placeInSection } from './sections.js';

/** A dash or a lone stroke may be a scrap of ruling; anything bulkier was written. */
const holdsFigure = (place, unit) =>
  place?.entries.some(({ box }) => heightOf(box) > 0.55 * unit && widthOf(box) > 0.4 * unit);

/** Whether the labels in line with this one have their figures beneath them. */
function peersReadDown(sheet, label) {
  const others = (labels) => labels.filter((other) => other !== label && namesSubject(other.sense));
  const inRow = others(lineOf(sheet, label));
  const peers = inRow.length > 0 ? inRow : others(sheet.labels);
  const down = peers.filter(
    (peer) => !holdsFigure(placeBeside(sheet, peer), sheet.unit) && isFilled(placeBeneath(sheet, peer)),
  );
  return down.length > 0 && down.length >= peers.length / 2;
}

const hasOwnLabel = ({ labels }, { entries: [{ box }] }) =>
  labels.some((label) => label.box[2] < box[0] && overlapY(label.box, box) > 0);

function besideOrBeneath(sheet, label, field, beside) {
  const beneath = placeBeneath(sheet, label, field);
  if (!beneath || (field === 'reportDate' && beneath.headed)) return beside;
  if (beneath.headed && !holdsFigure(beside, sheet.unit)) return beneath;
  if (field !== 'reportDate' && peersReadDown(sheet, label) && (isFilled(beneath) || !isFilled(beside))) {
    return holdsFigure(beside, sheet.unit) && !beside.inLabelCell
      ? { ...beside, doubt: 'beside or beneath' }
      : beneath;
  }
  if (!isFilled(beneath) || isFilled(beside) || hasOwnLabel(sheet, beneath)) return beside;
  return beside ? { ...beneath, doubt: beneath.doubt ?? 'beside or beneath' } : beneath;
}

/** Where a label's value is written, or would be: `{ box, entries, addends, doubt }`, or null for a mere heading. */
export function placeOf(sheet, label, field) {
  const inSection = field !== 'reportDate' && placeInSection(sheet, label, field);
  if (inSection) return inSection;
  const [within, beside] = [placeWithin(sheet, label), placeBeside(sheet, label, field)];
  if (within && (!isFilled(beside) || beside.inLabelCell)) return within;
  const place = besideOrBeneath(sheet, label, field, beside);
  if (place?.headed || isFilled(beside)) return place;

  // A caption under its line, as under a signature.
  const above = placeAbove(sheet, label);
  const gapBeneath = isFilled(place) ? place.entries[0].box[1] - label.box[3] : Infinity;
  const isCaption =
    isFilled(above) &&
    !hasOwnLabel(sheet, above) &&
    label.box[1] - above.entries[0].box[3] < 0.6 * gapBeneath;
  return isCaption ? { ...above, doubt: 'beside or beneath' } : place;
}
