import { beneath, dropBetween, leftOf, rightOf } from './geometry.js';
import { hasKind } from './labels.js';

// How far beneath its label a value may lie, in text heights.
const REACH = 2.8;

const namesRow = ({ meaning, words, colon }) =>
  meaning === 'heading' || (!colon && hasKind(words, 'tradeIn'));

/** Whether a value already belongs to the label on its left. */
export function isClaimed(value, cells) {
  const [left] = leftOf(value, cells);
  return Boolean(left?.meaning) && !namesRow(left);
}

/** The values to the right of a label, up to the next label. */
export function valuesRight(label, cells) {
  const row = rightOf(label, cells);
  const nextLabel = row.findIndex(({ meaning }) => meaning);
  return nextLabel < 0 ? row : row.slice(0, nextLabel);
}

/** The column of values beneath a cell, up to the next label or gap. */
export function valuesBeneath(top, cells) {
  const column = [];
  for (const cell of beneath(top, cells)) {
    const above = column.at(-1) ?? top;
    if (cell.meaning || isClaimed(cell, cells) || dropBetween(above, cell) > REACH * above.size) break;
    column.push(cell);
  }
  return column;
}

/** Whether a label is one of a row of column headings, some of which may be unknown. */
export function headsColumn(label, cells) {
  const row = [...leftOf(label, cells).reverse(), label, ...rightOf(label, cells)];
  const sideBySide = row.some((cell, place) => cell.meaning && row[place + 1]?.meaning);
  return !label.colon && sideBySide && !row.some(({ text }) => /\d{3}/.test(text));
}

/** The runs of cells that may hold a label's value, likeliest first. */
export function placesFor(label, cells) {
  const column = valuesBeneath(label, cells);
  return headsColumn(label, cells) && column.length ? [column] : [valuesRight(label, cells), column];
}

/** The one value that all agree on, or null. */
export function only(values) {
  const distinct = new Set(values.filter(Boolean));
  return distinct.size === 1 ? [...distinct][0] : null;
}
