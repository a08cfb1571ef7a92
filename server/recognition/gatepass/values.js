import { above, beneath, dropBetween, leftOf, middleY, rightOf } from './geometry.js';
import { hasKind } from './labels.js';

// How far beneath its label a value may lie, in text heights.
const REACH = 2.8;

const namesRow = ({ meaning, words, colon }) =>
  meaning === 'heading' || (!colon && hasKind(words, 'tradeIn'));

/** Whether a value already belongs to the label on its left. */
function isClaimed(value, cells) {
  const [left] = leftOf(value, cells);
  return Boolean(left?.meaning) && !namesRow(left);
}

/** The values to the right of a label, up to the next label. */
function valuesRight(label, cells) {
  const row = rightOf(label, cells);
  const nextLabel = row.findIndex(({ meaning }) => meaning);
  return nextLabel < 0 ? row : row.slice(0, nextLabel);
}

/** The value that a label is the caption of: printed over it, and nearer to it than to anything else. */
function captioned(label, cells) {
  const [value] = above(label, cells);
  if (!label.meaning || label.colon || !value || value.meaning || isClaimed(value, cells)) return null;
  const pitch = (one, other) => (other ? Math.abs(middleY(one) - middleY(other)) : Infinity);
  const nextNearest = Math.min(pitch(value, above(value, cells)[0]), pitch(label, beneath(label, cells)[0]));
  const isClose = dropBetween(value, label) < 1.2 * value.size && pitch(label, value) < 0.8 * nextNearest;
  return isClose && valuesRight(label, cells).length === 0 ? value : null;
}

function hasCaption(value, cells) {
  const [next] = beneath(value, cells);
  return Boolean(next) && captioned(next, cells) === value;
}

/** Where a sentence goes on after a label that ends its line. */
function onNextLine(label, cells) {
  const start = leftOf(label, cells).find(({ opens }) => opens) ?? label;
  const [next] = beneath({ ...start, box: start.box.with(2, start.box[0] + start.size) }, cells);
  return next && !next.meaning && dropBetween(label, next) < 1.2 * label.size ? [next] : [];
}

/** The column of values beneath a cell, up to the next label or gap. */
export function valuesBeneath(top, cells) {
  const column = [];
  for (const cell of beneath(top, cells)) {
    const last = column.at(-1) ?? top;
    if (cell.meaning || dropBetween(last, cell) > REACH * last.size) break;
    if (isClaimed(cell, cells) || hasCaption(cell, cells)) break;
    column.push(cell);
  }
  return column;
}

/** Whether a label is one of a row of column headings, some of which may be unknown. */
function headsColumn(label, cells) {
  const row = [...leftOf(label, cells).reverse(), label, ...rightOf(label, cells)];
  const sideBySide = row.some((cell, place) => cell.meaning && row[place + 1]?.meaning);
  return !label.colon && sideBySide && !row.some(({ text }) => /\d{3}/.test(text));
}

/** The runs of cells that may hold a label's value, likeliest first. */
export function placesFor(label, cells) {
  const column = valuesBeneath(label, cells);
  const over = captioned(label, cells);
  if (over) return [[over]];
  if (headsColumn(label, cells) && column.length) return [column];
  return [
    valuesRight(label, cells),
    ...(label.closes && !label.opens ? [onNextLine(label, cells)] : []),
    column,
  ];
}

/** The labels that a value could belong to: the nearest on its left, over it and under it. */
export const labelsAround = (value, cells) => {
  const beside = leftOf(value, cells).find(({ meaning }) => meaning);
  const caption = hasCaption(value, cells) && beneath(value, cells)[0];
  return [beside, caption || (!isClaimed(value, cells) && above(value, cells)[0])].filter(
    (cell) => cell?.meaning,
  );
};

/** The one value that all agree on, or null. */
export function only(values) {
  const distinct = new Set(values.filter(Boolean));
  return distinct.size === 1 ? [...distinct][0] : null;
}
