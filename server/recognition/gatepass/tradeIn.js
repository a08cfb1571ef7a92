import { leftOf, middleX, middleY, rightOf, sameRow } from './geometry.js';
import { hasKind, NUMBERS } from './labels.js';

const NONE = /^(no|nil|none|n\.?\/?a\.?|not applicable)$/i;
// "Exchange bonus" or "Exchange: No" is a term of the sale, and opens no section about another car.
const TERMS = ['bonus', 'amount', 'value'];

const isTradeIn = ({ words }) => Boolean(words) && hasKind(words, 'tradeIn');

function isHeading(cell, cells) {
  if (!isTradeIn(cell)) return cell.meaning === 'heading';
  if (NUMBERS.includes(cell.meaning) || cell.words.some((word) => TERMS.includes(word))) return false;
  return !NONE.test(rightOf(cell, cells)[0]?.text ?? '');
}

/** "Old Madras Road" and "New & Used Cars" open no section about a trade-in. */
function opensSection(heading) {
  const { words, colon, opens, closes } = heading;
  if (!isTradeIn(heading)) return true;
  const isAboutCar =
    colon ||
    (opens && closes) ||
    hasKind(words, 'vehicle') ||
    words.includes('in') ||
    words.includes('tradein');
  return isAboutCar && !hasKind(words, 'fresh');
}

const isTitle = ({ words, opens, closes }) => opens && closes && /pass$/.test(words?.at(-1));

/** Of headings side by side, the one whose column the value is in. */
function overColumn(value, headings) {
  const distance = (heading) =>
    Math.min(Math.abs(heading.box[0] - value.box[0]), Math.abs(middleX(heading) - middleX(value)));
  const started = headings.filter(({ box }) => box[0] < value.box[2]);
  return (started.length ? started : headings).reduce((a, b) => (distance(b) < distance(a) ? b : a));
}

/**
 * Makes a test of whether a value is about the customer's old car: 'named' so by its label or its row,
 * 'placed' under such a heading, or false.
 */
export function tradeInTest(cells) {
  const headings = cells.filter((cell) => isHeading(cell, cells));
  const sections = cells.filter((cell) => (headings.includes(cell) ? opensSection(cell) : isTitle(cell)));
  const pageMiddle =
    (Math.min(...cells.map(({ box }) => box[0])) + Math.max(...cells.map(({ box }) => box[2]))) / 2;
  return (label, value) => {
    if (isTradeIn(label)) return 'named';
    if (hasKind(label.words, 'fresh')) return false;
    const [inRow] = leftOf(value, headings);
    if (inRow) return isTradeIn(inRow) && 'named';
    const above = sections.filter((heading) => {
      const inOtherHalf = heading.box[0] > Math.max(pageMiddle, value.box[2]);
      return middleY(heading) < middleY(value) && !sameRow(heading, value) && !inOtherHalf;
    });
    if (!above.length) return false;
    const nearest = above.filter((heading) => sameRow(heading, above.at(-1)));
    return isTradeIn(overColumn(value, nearest)) && 'placed';
  };
}
