import {
  grow,
  heightOf,
  holdsCentreOf,
  midX,
  midY,
  overlapX,
  overlapY,
  union,
  widthOf,
} from '../image/boxes.js';
import { maxBy, sum } from '../statistics.js';

// A mark this much paler than the slot's darkest is a fold, a shadow's edge or the rim of a pasted slip.
const FAINT = { amidFigures: 0.33, alone: 0.55 };

const DARK = 90;

const boxOf = (marks) => union(marks.map(({ box }) => box));
const inkIn = (marks) => sum(marks.map(({ pixels }) => pixels.length));

const isFigure = ({ box, pixels }, unit) => heightOf(box) >= 0.55 * unit && pixels.length >= 0.9 * unit;
const isDash = ({ box }, unit) =>
  widthOf(box) >= Math.max(0.28 * unit, 1.7 * heightOf(box)) && widthOf(box) < 5 * unit;

function groupByGaps(marks, unit) {
  const groups = [];
  for (const mark of marks.toSorted((a, b) => a.box[0] - b.box[0])) {
    const last = groups.at(-1);
    const box = last && boxOf(last);
    const gap = last && Math.max(1.8 * unit, 1.15 * Math.max(heightOf(box), heightOf(mark.box)));
    if (last && mark.box[0] - box[2] < gap) last.push(mark);
    else groups.push([mark]);
  }
  return groups;
}

/** A comma or a tail from the next row can fall inside the slot; it lies off the line that the entry is on. */
function onMainLine(group) {
  const inLineWith = ({ box }) => group.filter((mark) => overlapY(mark.box, box) > 0.4 * heightOf(mark.box));
  const main = maxBy(group, (mark) => inkIn(inLineWith(mark)) + heightOf(mark.box)).box;
  const isBy = (box, other) => overlapY(box, other) > -0.25 * heightOf(main);
  // A line may climb, so a mark also counts when it is level with its nearest neighbour on the line.
  const line = [];
  for (const mark of group.toSorted((a, b) => overlapX(b.box, main) - overlapX(a.box, main))) {
    const follows = ({ box }) =>
      overlapX(box, mark.box) > -heightOf(main) &&
      overlapY(box, mark.box) > 0.6 * Math.max(heightOf(box), heightOf(mark.box));
    if (isBy(mark.box, main) || line.some(follows)) line.push(mark);
  }
  return line;
}

/** Adds the dots, commas and broken-off strokes that belong with the figures. */
function withSmallMarks(figures, { loose, unit }, slot) {
  const box = boxOf(figures);
  const height = heightOf(box);
  const isSmall = (mark) =>
    !isFigure(mark, unit) ||
    (heightOf(mark.box) < 0.55 * height && mark.box[1] < box[3] && midY(mark.box) > midY(box));
  const line = [
    box[0] - 0.3 * height,
    box[1] - 0.12 * height,
    Math.max(box[2], slot[2]) + unit,
    box[3] + 0.2 * height,
  ];
  const small = loose.filter(
    (mark) =>
      holdsCentreOf(line, mark.box) &&
      isSmall(mark) &&
      widthOf(mark.box) < 3 * height &&
      !figures.includes(mark),
  );
  // Zeros shrink as the pen hurries, so each that is more than a speck carries the figure further.
  let end = box[2];
  for (const mark of small.sort((a, b) => a.box[0] - b.box[0])) {
    if (mark.box[0] < end + 0.6 * height && heightOf(mark.box) > 0.3 * unit) end = Math.max(end, mark.box[2]);
  }
  return [...figures, ...small.filter((mark) => mark.box[0] < end + 0.6 * height)];
}

function dashIn(marks, { loose, unit }, slot) {
  const inner = grow(slot, -0.2 * unit, -0.12 * unit);
  const isClear = (dash) =>
    !loose.some(
      (mark) =>
        isFigure(mark, unit) &&
        overlapX(mark.box, dash.box) > -0.4 * unit &&
        Math.abs(midY(mark.box) - midY(dash.box)) < 0.5 * heightOf(mark.box) + 0.3 * unit,
    );
  const dashes = marks.filter(
    (mark) => isDash(mark, unit) && holdsCentreOf(inner, mark.box) && isClear(mark),
  );
  const dash = maxBy(dashes, (mark) => inkIn([mark]) * mark.peak);
  return dash
    ? [
        dashes.filter(
          (mark) =>
            Math.abs(midY(mark.box) - midY(dash.box)) < 0.4 * unit &&
            Math.abs(midX(mark.box) - midX(dash.box)) < 2 * unit,
        ),
      ]
    : [];
}

export const isFilled = (place) => place?.entries.length > 0;

export const slotAt = (sheet, box) => ({ box, entries: entriesIn(sheet, box), doubt: null, addends: [] });

/** A slot for each line of writing in a stretch of a column, top to bottom. */
export function linesIn(sheet, [x0, y0, x1, y1]) {
  const boxes = sheet.loose
    .filter((mark) => isFigure(mark, sheet.unit) && holdsCentreOf([x0, y0, x1, y1], mark.box))
    .map(({ box }) => box)
    .sort((a, b) => heightOf(b) - heightOf(a));
  const lines = [];
  for (const box of boxes)
    if (!lines.some((line) => overlapY(line, box) > 0.25 * heightOf(box))) lines.push(box);
  lines.sort((a, b) => a[1] - b[1]);
  const edges = [y0, ...lines.slice(1).map((line, i) => (lines[i][3] + line[1]) / 2), y1];
  return lines.map((_, i) => slotAt(sheet, [x0, edges[i], x1, edges[i + 1]]));
}

export function joinEntries(entries) {
  const marks = entries.flatMap((entry) => entry.marks);
  return { marks, box: boxOf(marks) };
}

/** Follows a figure out of its slot, where the pen ran on past the side. A longer run outside is the neighbour's. */
function withOverrun(figures, { loose, unit }, slot) {
  const own = boxOf(figures);
  const height = heightOf(own);
  const outside = loose.filter(
    (mark) =>
      overlapY(mark.box, own) > 0.7 * heightOf(mark.box) &&
      (midX(mark.box) < slot[0] || midX(mark.box) >= slot[2]) &&
      (isFigure(mark, unit) || midY(mark.box) > midY(own)),
  );
  const all = [...figures];
  for (
    let next;
    (next = outside.find((mark) => !all.includes(mark) && overlapX(mark.box, boxOf(all)) > -0.4 * height));
  )
    all.push(next);
  const goesOn = outside.some(
    (mark) => !all.includes(mark) && isFigure(mark, unit) && overlapX(mark.box, boxOf(all)) > -height,
  );
  return !goesOn && widthOf(boxOf(all)) - widthOf(own) < Math.min(0.8 * widthOf(own), 3 * height)
    ? all
    : figures;
}

/** Whether a mark dips in from the next row: most of the figures in line with it lie above or below the slot. */
function isNextRows({ box }, { loose, unit }, slot) {
  if (box[1] > slot[1] && box[3] < slot[3]) return false;
  const line = loose.filter(
    (mark) =>
      isFigure(mark, unit) &&
      midX(mark.box) > slot[0] &&
      midX(mark.box) < slot[2] &&
      overlapY(mark.box, box) > 0.55 * Math.max(heightOf(box), heightOf(mark.box)),
  );
  return line.filter((mark) => holdsCentreOf(slot, mark.box)).length < 0.4 * line.length;
}

/** What is written in a slot of the sheet: its separate entries from left to right, each `{ marks, box }`. */
export function entriesIn(sheet, slot) {
  const inside = sheet.loose.filter(({ box }) => holdsCentreOf(slot, box));
  const candidates = inside.filter((mark) => isFigure(mark, sheet.unit) && !isNextRows(mark, sheet, slot));
  const darkest = Math.max(...candidates.map(({ peak }) => peak));
  const groups = groupByGaps(
    candidates.filter(({ peak }) => peak > FAINT.amidFigures * darkest),
    sheet.unit,
  )
    .filter((group) => group.some(({ peak }) => peak > FAINT.alone * darkest || peak > DARK))
    .map((group) => withSmallMarks(withOverrun(onMainLine(group), sheet, slot), sheet, slot));
  return (groups.length > 0 ? groups : dashIn(inside, sheet, slot)).map((marks) => ({
    marks,
    box: boxOf(marks),
  }));
}
