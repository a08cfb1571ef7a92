import { midY } from '../image/boxes.js';
import { cellAround, floorsAlong, rulesAround, wallsAlong } from './grid.js';

const COMB_WIDTH = { min: 1.4, max: 3.6 };
const PAPER_EDGE = 0.16;

/** Where the paper ends along a row: the first sharp, lasting change in brightness beyond all the print. */
export function paperEnd({ paperAt, labels, grey, unit, horizontal }, y) {
  const ruled = horizontal.filter(
    (rule) => Math.abs(rule.at(rule.to) - y) < 3 * unit && rule.to < grey.width - 3 * unit,
  );
  for (
    let x = Math.max(...labels.map(({ box }) => box[2]), ...ruled.map(({ to }) => to - unit));
    x < grey.width - 12;
    x += 4
  ) {
    const stepAt = (row) => Math.abs(Math.log((paperAt(x + 8, row) + 1) / (paperAt(x - 8, row) + 1)));
    if ([-4, 0, 4].every((offset) => stepAt(y + offset * unit) > PAPER_EDGE)) return x - 4;
  }
  return grey.width;
}

/** Whether a wall is the right side of its table: the row's rules stop there. */
function endsTable(sheet, x, y) {
  const [before, after] = [-1, 0.7].map((side) => rulesAround(sheet, x + side * sheet.unit, y));
  const goesOn = (side) => Math.abs(before[side]?.at - after[side]?.at) < 5;
  const resumes = (side) =>
    floorsAlong(sheet, x + 4 * sheet.unit).some(({ at }) => Math.abs(before[side]?.at - at) < 5);
  const nextIsNear = wallsAlong(sheet, y).some(({ at }) => at > x + 6 && at < x + 4 * sheet.unit);
  const sides = ['top', 'bottom'];
  return !sides.some(goesOn) && (nextIsNear || !sides.every(resumes));
}

/** The stretches of a label's row between its upright rules, with a comb of one-digit boxes as a single stretch. */
export function stretchesOf(sheet, label, end) {
  const y = midY(label.box);
  const walls = wallsAlong(sheet, y)
    .map(({ at }) => at)
    .filter((x) => x > label.box[2] - 3 && x < end);
  const edges = [label.box[2], ...walls, end];
  const inTable = cellAround(sheet, label.box);
  const stretches = [];
  for (let i = 0; i + 1 < edges.length; i++) {
    const [from, to] = [edges[i], edges[i + 1]];
    if (inTable && i > 1 && endsTable(sheet, from, y)) break;
    if (to - from <= sheet.unit) continue;
    const walled = i > 0 && i < walls.length;
    const narrow =
      walled && to - from < COMB_WIDTH.max * sheet.unit && to - from > COMB_WIDTH.min * sheet.unit;
    const last = stretches.at(-1);
    const missedOne = last?.comb && walled && to - from < 2 * COMB_WIDTH.max * sheet.unit && !inTable;
    if ((narrow && last?.narrow) || missedOne) Object.assign(last, { to, comb: true });
    else stretches.push({ from, to, walled, narrow, first: i === 0, open: i === walls.length });
  }
  return stretches;
}
