import { boxAround, gapBetween, middleY } from './geometry.js';
import { labelWords } from './labels.js';

// Gaps, in text heights.
const WITHIN_WORD = 0.12;
const WITHIN_PHRASE = 0.7;
const WITHIN_COMB = 2.6;

const isOneCharacter = ({ text }) => /^[a-z\d]$/i.test(text);

const blank = (text) => ' '.repeat(text.length);

function continues(last, next) {
  const size = Math.min(last.size, next.size);
  // A form may give each character a box of its own.
  const reach = isOneCharacter(last) && isOneCharacter(next) ? WITHIN_COMB : WITHIN_PHRASE;
  return Math.abs(middleY(last) - middleY(next)) < 0.35 * size && gapBetween(last, next) < reach * size;
}

/** Some printers make bold by drawing the text twice. */
const repeats = (last, next) =>
  last.text === next.text && Math.abs(last.box[0] - next.box[0]) < 0.15 * last.size;

/** Cuts a fragment at its spaces and colons, sharing its width by length. A time keeps its colons. */
function wordsOf({ text, box: [x0, y0, x1, y1], size }) {
  const at = (index) => x0 + ((x1 - x0) * index) / text.length;
  return [...text.matchAll(/:-?|(?:\d:(?=\d)|[^\s:|=])+/g)].map(({ 0: word, index }) => ({
    text: word,
    box: [at(index), y0, at(index + word.length), y1],
    size,
  }));
}

function joinWords(fragments) {
  const words = [];
  for (const fragment of fragments) {
    const [first, ...rest] = wordsOf(fragment);
    const last = words.at(-1);
    if (!first) continue;
    const touching = last && !fragment.whole && gapBetween(last, first) < WITHIN_WORD * first.size;
    if (touching)
      words.push(
        ...wordsOf({ ...first, text: words.pop().text + first.text, box: boxAround([last, first]) }),
      );
    else words.push(first);
    words.push(...rest);
  }
  return words;
}

/**
 * Blanks out fill-in lines. A font's special shapes may come with no character: a dot stands in for a raised
 * colon or dash, and "ti" for the ligature in a label.
 */
function tidy(text) {
  return text
    .normalize('NFKC')
    .replace(/(?<=\d)\p{C}(?=\d)/gu, '.')
    .replace(/\S+/g, (word) => {
      const mended = word.replace(/(?<=[a-z])\p{C}(?=[a-z])/gu, 'ti');
      return labelWords(mended) ? mended : word;
    })
    .replace(/[_.]{2,}|\p{C}/gu, blank)
    .replace(/(?<=\b(?:vin|no|number|chassis|out|date|time))[.#–—-]+(?=[A-Z]*\d)/gi, blank);
}

/** A label set with wide letter spacing arrives in scraps: "G AT E O U T". */
function closeUp(words) {
  const text = words.map((word) => word.text).join('');
  const isSpacedOut = words.filter(isOneCharacter).length >= 2 && labelWords(text);
  return isSpacedOut ? wordsOf({ text, box: boxAround(words), size: words[0].size }) : words;
}

/** Gathers fragments, drawn in any order, into phrases: lists of words that lie close on one line. */
export function toPhrases(fragments) {
  const runs = [];
  const placed = fragments.map((fragment) => ({
    ...fragment,
    text: tidy(fragment.text),
    size: fragment.box[3] - fragment.box[1],
  }));
  for (const fragment of placed.sort((a, b) => a.box[0] - b.box[0] || a.box[1] - b.box[1])) {
    if (!fragment.text.trim()) continue;
    const run = runs.find((candidate) => continues(candidate.at(-1), fragment));
    if (!run) runs.push([fragment]);
    else if (!repeats(run.at(-1), fragment)) run.push(fragment);
  }
  return runs.map(joinWords).map(closeUp);
}
