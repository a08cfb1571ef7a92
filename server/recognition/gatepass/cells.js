import { beneath, boxAround, dropBetween, rightOf } from './geometry.js';
import { hasKind, labelWords, meaningOf, NUMBERS } from './labels.js';
import { toPhrases } from './phrases.js';

// These are labels even in the middle of a sentence, with no colon.
const INLINE = [...NUMBERS, 'out', 'issued', 'when', 'customer'];
const LONGEST_LABEL = 9;
const WRAP_GAP = 0.5;

const isColon = (word) => word?.text.startsWith(':');
const hasDigit = ({ text }) => /\d/.test(text);

const isValue = (cell) => Boolean(cell) && !cell.meaning && !labelWords(cell.text);

function cellOf(words) {
  return { text: words.map(({ text }) => text).join(' '), box: boxAround(words), size: words[0].size };
}

const knownOrNot = (text) => labelWords(text) ?? [text.toLowerCase().replaceAll('.', '')];

function labelOf(words, colon) {
  const known = words.flatMap(({ text }) => labelWords(text) ?? text.split(/[/_(]/).flatMap(knownOrNot));
  return { ...cellOf(words), words: known, meaning: meaningOf(known) ?? (colon ? 'other' : null), colon };
}

/** A short phrase with no value in it is one label, unknown words and all: "VIN (17 characters)". */
function isQualifiedLabel(words) {
  const { text, meaning, words: known } = labelOf(words, false);
  if (words.length > LONGEST_LABEL || /\d{3}|\d\D+\d|\d\s?[ap]\.?m/i.test(text)) return false;
  return (
    NUMBERS.includes(meaning) || (hasKind(known, 'out') && (hasKind(known, 'when') || known.includes('gate')))
  );
}

/** Where the label that starts at this word ends, if one does. */
function labelEnd(words, start) {
  let end = start;
  while (end < words.length && !isColon(words[end]) && labelWords(words[end].text)) end++;
  const colon = words.findIndex(isColon);
  const opensWithLabel =
    start === 0 &&
    colon > 0 &&
    colon <= LONGEST_LABEL &&
    !words.slice(0, colon).some(({ text }) => /\d{3}/.test(text));
  if (opensWithLabel) return colon;
  if (start === 0 && colon < 0 && isQualifiedLabel(words)) return words.length;
  if (end === start) return null;
  const label = labelOf(words.slice(start, end), isColon(words[end]));
  if (label.colon || INLINE.includes(label.meaning)) return end;
  const standsAlone = start === 0 && end === words.length;
  const leadsNumber = end < words.length && hasDigit(words[end]);
  return label.meaning && (standsAlone || leadsNumber || hasKind(label.words, 'tradeIn')) ? end : null;
}

function splitPhrase(words) {
  const cells = [];
  let value = [];
  const closeValue = () => {
    if (value.some(({ text }) => /[\p{L}\d]/u.test(text))) cells.push(cellOf(value));
    value = [];
  };
  for (let at = 0; at < words.length;) {
    const end = /\p{L}/u.test(words[at].text) ? labelEnd(words, at) : null;
    if (end) {
      closeValue();
      cells.push(labelOf(words.slice(at, end), isColon(words[end])));
    } else if (!isColon(words[at])) value.push(words[at]);
    at = end ?? at + 1;
  }
  closeValue();
  return cells.map((cell, place) => ({ ...cell, opens: place === 0, closes: place === cells.length - 1 }));
}

/** The second line of a label wrapped in a narrow cell, such as "Gate Out" over "Date & Time". */
function wrappedPart(label, cells) {
  const [next] = beneath(label, cells);
  if (label.colon || !next || dropBetween(label, next) > WRAP_GAP * label.size) return null;
  const words = next.words ?? labelWords(next.text.replaceAll(' ', ''));
  if (!words) return null;
  const [upperValue, lowerValue] = [label, next].map((line) => rightOf(line, cells)[0]);
  const twoRows = upperValue !== lowerValue && isValue(upperValue) && isValue(lowerValue);
  const completes = [null, 'when', 'name'].includes(meaningOf(words)) || hasKind(label.words, 'tradeIn');
  return completes && !twoRows ? { next, words } : null;
}

/**
 * A page's text as cells. A label has a `meaning` and its `words`; any other cell is a value.
 * `opens` and `closes` say whether a cell is the first and the last of its phrase.
 */
export function toCells(fragments) {
  const cells = toPhrases(fragments)
    .flatMap(splitPhrase)
    .sort((a, b) => a.box[1] - b.box[1] || a.box[0] - b.box[0]);
  for (const label of cells) {
    const wrapped = label.meaning && wrappedPart(label, cells);
    if (!wrapped) continue;
    const words = [...label.words, ...wrapped.words];
    Object.assign(label, { words, meaning: meaningOf(words), box: boxAround([label, wrapped.next]) });
    cells.splice(cells.indexOf(wrapped.next), 1);
  }
  return cells;
}
