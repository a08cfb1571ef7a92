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
  const main = maxBy(group, ({ box, pixels }) => heightOf(box) * Math.sqrt(pixels.length)).box;
  return group.filter(
    ({ box }) => Math.min(box[3], main[3]) - Math.max(box[1], main[1]) > -0.25 * heightOf(main),
  );
}

/** Adds the dots, commas and broken-off strokes that belong with the figures. */
function withSmallMarks(figures, { loose, unit }, slot) {
  const box = boxOf(figures);
  const height = heightOf(box);
  const reach = [
    box[0] - 0.3 * height,
    box[1] - 0.12 * height,
    Math.min(box[2] + 0.9 * height, slot[2] + unit),
    box[3] + 0.2 * height,
  ];
  const isSmall = (mark) =>
    !isFigure(mark, unit) ||
    (heightOf(mark.box) < 0.55 * height && mark.box[1] < box[3] && midY(mark.box) > midY(box));
  return [
    ...figures,
    ...loose.filter((mark) => !figures.includes(mark) && isSmall(mark) && holdsCentreOf(reach, mark.box)),
  ];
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

/** What is written in a slot of the sheet: its separate entries from left to right, each `{ marks, box }`. */
export function entriesIn(sheet, slot) {
  const inside = sheet.loose.filter(({ box }) => holdsCentreOf(slot, box));
  const figures = inside.filter((mark) => isFigure(mark, sheet.unit));
  const groups = groupByGaps(figures, sheet.unit).map((group) =>
    withSmallMarks(onMainLine(group), sheet, slot),
  );
  return (groups.length > 0 ? groups : dashIn(inside, sheet, slot)).map((marks) => ({
    marks,
    box: boxOf(marks),
  }));
}
