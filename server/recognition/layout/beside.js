import { grow, holdsCentreOf, midX, midY, overlapX, widthOf } from '../image/boxes.js';
import { maxBy } from '../statistics.js';
import { gutterIn, lineOf } from './columns.js';
import { entriesIn } from './entries.js';
import { cellAround, floorsAlong, wallsAlong } from './grid.js';
import { headingFit, isQualifier } from './meaning.js';
import { labelsRightOf, rowAt } from './rows.js';

const COMB_WIDTH = 3.4;
const PAPER_EDGE = 0.16;

const isUnitWord = ({ sense }) =>
  sense.unknown <= 1 &&
  sense.words.every(({ concept }) => ['amount', 'count', 'filler', 'vehicle'].includes(concept));

/** Where the paper ends along a row: the first sharp, lasting change in brightness beyond all the print. */
function paperEnd({ paperAt, labels, grey, unit }, y) {
  for (let x = Math.max(...labels.map(({ box }) => box[2])); x < grey.width - 12; x += 4) {
    const stepAt = (row) => Math.abs(Math.log((paperAt(x + 8, row) + 1) / (paperAt(x - 8, row) + 1)));
    if ([-4, 0, 4].every((offset) => stepAt(y + offset * unit) > PAPER_EDGE)) return x - 4;
  }
  return grey.width;
}

/** The stretches of the row between its upright rules, with a comb of one-digit boxes as a single stretch. */
function stretchesOf(sheet, label, end) {
  const walls = wallsAlong(sheet, midY(label.box))
    .map(({ at }) => at)
    .filter((x) => x > label.box[2] - 3 && x < end);
  const edges = [label.box[2], ...walls, end];
  const stretches = [];
  for (let i = 0; i + 1 < edges.length; i++) {
    const [from, to] = [edges[i], edges[i + 1]];
    const walled = i > 0 && i < walls.length;
    const narrow = walled && to - from < COMB_WIDTH * sheet.unit && to - from > 1.4 * sheet.unit;
    const last = stretches.at(-1);
    if (narrow && last?.narrow) last.to = to;
    else stretches.push({ from, to, walled, narrow, first: i === 0, open: i === walls.length });
  }
  // Two walls with no floor between them are the gap between two tables.
  const isGap = ({ from, to, walled }, i) => {
    const [y, x] = [midY(label.box), (from + to) / 2];
    const sides = wallsAlong(sheet, y).filter(({ at }) => at === from || at === to);
    const floors = floorsAlong(sheet, x).filter(({ at }) =>
      sides.every(({ rule }) => at > rule.from - 8 && at < rule.to + 8),
    );
    return walled && to - from > 8 && stretches[i - 1].walled && floors.length === 0;
  };
  const gap = stretches.findIndex(isGap);
  return stretches.slice(0, gap < 0 ? undefined : gap).filter(({ from, to }) => to - from > sheet.unit);
}

/** "Nos." heads a column only in a row of headings; beside a figure it is that figure's unit. */
function headsColumn(sheet, label) {
  const { box, sense } = label;
  if (!isQualifier(sense) && !sense.has('aside')) return false;
  return (
    !isUnitWord(label) ||
    entriesIn(sheet, grow(box, 16 * sheet.unit, 0.3 * sheet.unit)).length === 0 ||
    lineOf(sheet, label).length > 2
  );
}

/** The nearest row of column headings above a stretch. */
function headingsOver(sheet, label, { from, to }) {
  const isOver = ({ box }) => box[3] < label.box[1] && box[0] > from - sheet.unit && midX(box) < to;
  const nearest = sheet.labels.findLast((other) => isOver(other) && headsColumn(sheet, other));
  return nearest ? lineOf(sheet, nearest).filter(isOver) : [];
}

/** A heading that spans several columns, such as "Today" over "Nos." and "Amount". */
function groupHeading(sheet, heading) {
  return sheet.labels.findLast(({ box, sense }) => {
    if (box[3] > heading.box[1] || box[3] < heading.box[1] - 3 * sheet.unit || !isQualifier(sense))
      return false;
    return overlapX(cellAround(sheet, box) ?? box, heading.box) > 0;
  });
}

function slotsIn(sheet, label, stretch) {
  const headings = headingsOver(sheet, label, stretch);
  const cuts = headings
    .slice(1)
    .map(({ box }, i) => gutterIn(sheet, [headings[i].box[2], box[3], box[0], label.box[3] + sheet.unit]));
  const edges = [stretch.from, ...cuts, stretch.to];
  return edges.slice(1).map((to, i) => {
    const from = edges[i];
    const row = rowAt(
      sheet,
      label,
      stretch.first && cuts.length === 0 ? Math.min(from + 4 * sheet.unit, (from + to) / 2) : (from + to) / 2,
    );
    const box = [from, row.top, to, row.bottom];
    const heading = headings[i];
    return {
      box,
      entries: entriesIn(sheet, box),
      headings: heading ? [heading, groupHeading(sheet, heading)].filter(Boolean) : [],
      // Whether the form asks for a value here, so that an empty slot means a blank.
      asked: stretch.walled
        ? row.ruled || Boolean(heading)
        : stretch.open && (stretch.first ? row.ruled || cuts.length > 0 : row.ruled && Boolean(heading)),
      inLabelCell: stretch.first && !stretch.open,
    };
  });
}

/** Every slot along a label's row, up to the next label. */
function slotsBeside(sheet, label) {
  const following = labelsRightOf(sheet, label);
  const next = following.find((other) => !isUnitWord(other));
  const end = next ? next.box[0] : paperEnd(sheet, midY(label.box));
  return stretchesOf(sheet, label, end)
    .filter((stretch) => stretch.first || !stretch.open || !next || !cellAround(sheet, next.box))
    .flatMap((stretch) =>
      slotsIn(sheet, label, stretch).filter(
        (slot) =>
          slot.asked ||
          stretch.first ||
          stretch.walled ||
          slot.headings.length > 0 ||
          rowAt(sheet, label, stretch.from + sheet.unit).ruled,
      ),
    )
    .filter(
      (slot) =>
        slot.entries.length > 0 ||
        (slot.asked &&
          widthOf(slot.box) > 2 * sheet.unit &&
          !following.some(({ box }) => isUnitColumn(slot, box, sheet.unit))),
    );
}

const isUnitColumn = (slot, box, unit) =>
  holdsCentreOf(slot.box, box) && widthOf(slot.box) < widthOf(box) + 6 * unit;

/** The slot along a label's row that holds the day's figure for `field`, with a `doubt` when that is a guess. */
export function placeBeside(sheet, label, field) {
  const inline = labelsRightOf(sheet, label);
  const qualifiers = inline.slice(
    0,
    Math.max(
      0,
      [...inline, null].findIndex((other) => !other || !isQualifier(other.sense)),
    ),
  );
  const today = qualifiers.find(({ sense }) => sense.has('today', 'actual') && headingFit(sense, field) > 0);
  const all = slotsBeside(sheet, today ?? label);
  const cells = all.filter((slot) => !slot.inLabelCell);
  const slots =
    cells.some((slot) => slot.entries.length > 0) || !all.some((slot) => slot.entries.length > 0)
      ? cells
      : all;
  if (slots.length === 0) return null;

  const fit = (slot) => slot.headings.reduce((total, { sense }) => total + headingFit(sense, field), 0);
  const best = maxBy(slots, (slot) => fit(slot) + (slot.entries.length > 0 ? 0.9 : 0));
  const rivals = slots.filter((slot) => slot !== best && slot.entries.length > 0 && fit(slot) >= fit(best));
  const isTotal = best.headings.some(({ sense }) => sense.has('total'));
  return {
    ...best,
    doubt: fit(best) < 0 || rivals.length > 0 ? 'several columns' : null,
    addends: isTotal ? slots.filter((slot) => slot.box[0] < best.box[0] && fit(slot) >= 0) : [],
  };
}
