import { holdsCentreOf, widthOf } from '../image/boxes.js';
import { maxBy, sum } from '../statistics.js';
import { gutterIn } from './columns.js';
import { isFilled, joinEntries, slotAt } from './entries.js';
import { cellAround } from './grid.js';
import { groupHeading, headingsOver } from './headings.js';
import { bestHeading, headingFit, isQualifier, isUnitWord } from './meaning.js';
import { labelsRightOf, rowAt } from './rows.js';
import { paperEnd, stretchesOf } from './stretches.js';

/** Far from the figure, beyond all the print, a sliver of ink is the paper's edge or the desk. */
function withoutDesk({ labels, unit }, slot) {
  const edge = Math.max(...labels.map(({ box }) => box[2]), slot.entries[0]?.box[2] + 6 * unit);
  return { ...slot, entries: slot.entries.filter(({ box }) => box[0] < edge + unit) };
}

function slotsIn(sheet, label, stretch) {
  const { unit } = sheet;
  const { first, open, walled } = stretch;
  const headings = headingsOver(sheet, label, stretch);
  const cuts = headings
    .slice(1)
    .map(({ box }, i) => gutterIn(sheet, [headings[i].box[2], box[3], box[0], label.box[3] + unit]));
  const edges = [stretch.from, ...cuts, stretch.to];
  return edges.slice(1).map((to, i) => {
    const [from, heading] = [edges[i], headings[i]];
    const row = rowAt(
      sheet,
      label,
      first && cuts.length === 0 ? Math.min(from + 4 * unit, (from + to) / 2) : (from + to) / 2,
    );
    const slot = withoutDesk(sheet, slotAt(sheet, [from, row.top, to, row.bottom]));
    return {
      ...slot,
      entries: stretch.comb && isFilled(slot) ? [joinEntries(slot.entries)] : slot.entries,
      headings: heading ? [heading, groupHeading(sheet, heading)].filter(Boolean) : [],
      // Whether the form asks for a value here, so that an empty slot means a blank.
      asked: walled ? row.ruled || Boolean(heading) : open && (first || (row.ruled && Boolean(heading))),
      ruled: walled || (row.ruled && !row.underlined),
      inLabelCell: first && !open && !(heading && isQualifier(heading.sense)),
      outside: open && !first && !heading && !rowAt(sheet, label, from + unit).ruled,
    };
  });
}

/** Every slot along a label's row, up to the next label. */
function slotsBeside(sheet, label) {
  const following = labelsRightOf(sheet, label);
  const next = following.find(({ sense }) => !isUnitWord(sense));
  const isUnitColumn = (slot) =>
    following.some(
      ({ box }) => holdsCentreOf(slot.box, box) && widthOf(slot.box) < widthOf(box) + 6 * sheet.unit,
    );
  return stretchesOf(sheet, label, next ? next.box[0] : paperEnd(sheet, (label.box[1] + label.box[3]) / 2))
    .filter(({ first, open }) => first || !open || !next || !cellAround(sheet, next.box))
    .flatMap((stretch) => slotsIn(sheet, label, stretch))
    .filter(
      (slot) =>
        !slot.outside &&
        (isFilled(slot) || (slot.asked && widthOf(slot.box) > 2 * sheet.unit && !isUnitColumn(slot))),
    );
}

/** In "Bookings: Today __ MTD __", the word that the day's figure follows. */
function inlineHeading(sheet, label, field) {
  const following = labelsRightOf(sheet, label);
  const count = following.findIndex(({ sense }) => !isQualifier(sense));
  const headings = following
    .slice(0, count < 0 ? undefined : count)
    .filter(({ sense }) => !isUnitWord(sense));
  return (
    headings.length > 0 && !slotsBeside(sheet, label).some(isFilled) && bestHeading(headings, field)?.label
  );
}

/** The slot along a label's row that holds the day's figure for `field`, with a `doubt` when that is a guess. */
export function placeBeside(sheet, label, field) {
  const inline = inlineHeading(sheet, label, field);
  const all = inline
    ? slotsBeside(sheet, inline).map((slot) => ({ ...slot, headings: [] }))
    : slotsBeside(sheet, label);
  const cells = all.filter((slot) => !slot.inLabelCell);
  const slots = cells.some(isFilled) || !all.some(isFilled) ? cells : all;
  if (slots.length === 0) return null;

  const fit = ({ headings }) => sum(headings.map(({ sense }) => headingFit(sense, field)));
  // Without headings to go by, an amount is the longest figure in its row and a count is the first.
  const length = ({ entries }) =>
    field === 'cashTally' ? sum(entries.map(({ box }) => widthOf(box))) / sheet.grey.width / 10 : 0;
  const best = maxBy(slots, (slot) => fit(slot) + (isFilled(slot) ? 0.9 : 0) + length(slot));
  const rivals = slots.filter((slot) => slot !== best && isFilled(slot) && fit(slot) > fit(best) - 0.9);
  const isTotal = best.headings.some(({ sense }) => sense.has('total'));
  return {
    ...best,
    doubt:
      fit(best) < -5 || rivals.length > 0 || (best.inLabelCell && cells.length > 0)
        ? 'several columns'
        : null,
    addends: isTotal ? slots.filter((slot) => slot.box[0] < best.box[0] && fit(slot) >= 0) : [],
  };
}
