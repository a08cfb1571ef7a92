import { WORDS_BY_CONCEPT } from './vocabulary.js';

const WORDS = Object.entries(WORDS_BY_CONCEPT).flatMap(([concept, words]) =>
  words.split(/\s+/).map((word) => ({ word, concept })),
);
const WORDS_BY_LENGTH = Array.from({ length: 20 }, (_, length) =>
  WORDS.filter(({ word }) => word.length === length),
);
// Many typefaces draw l and I alike.
const shapeOf = (word) => word.replaceAll('l', 'i');
const EXACT = new Map(
  WORDS.map((entry) => [entry.word.length > 3 ? shapeOf(entry.word) : entry.word, entry]),
);
const LOOKALIKES = { 0: 'o', 1: 'l', 5: 's' };

const COST = { word: 0.9, typo: 1.3, unknownLetter: 1, straddle: 0.5 };
const typosAllowed = (length) => (length >= 9 ? 2 : length >= 5 ? 1 : 0);

/** Edits between two words, giving up (with a number above `limit`) as soon as that many are needed. */
export function editDistance(a, b, limit) {
  let row = Array.from({ length: b.length + 1 }, (_, i) => i);
  for (let i = 1; i <= a.length; i++) {
    const next = [i];
    for (let j = 1; j <= b.length; j++) {
      next[j] = Math.min(row[j] + 1, next[j - 1] + 1, row[j - 1] + (a[i - 1] === b[j - 1] ? 0 : 1));
    }
    row = next;
    if (Math.min(...row) > limit) return limit + 1;
  }
  return row[b.length];
}

/** The text's letters in lower case, with where each stood. A digit amid letters is a misread letter. */
export function lettersOf(text) {
  const repaired = text
    .toLowerCase()
    .replace(/(?<=[a-z])[015](?=[a-z])|(?<=\bn)0/g, (digit) => LOOKALIKES[digit]);
  const found = [...repaired.matchAll(/[a-z]/g)];
  return { letters: found.map(([letter]) => letter).join(''), places: found.map(({ index }) => index) };
}

function closestWord(piece) {
  const exact = EXACT.get(piece.length > 3 ? shapeOf(piece) : piece);
  if (exact) return { ...exact, typos: 0 };
  if (piece.length < 4) return null;
  let best = null;
  for (const length of [piece.length, piece.length + 1, piece.length - 1]) {
    const limit = typosAllowed(Math.min(length, piece.length + 1));
    if (limit === 0) continue;
    for (const entry of WORDS_BY_LENGTH[length] ?? []) {
      if (entry.word[0] !== piece[0] && entry.word.at(-1) !== piece.at(-1)) continue;
      if (entry.word[1] !== piece[1] && entry.word.at(-2) !== piece.at(-2)) continue;
      const typos = editDistance(piece, entry.word, limit);
      // "Planed" is as near to "placed" as to "planned", and the near miss is the safer guess.
      const isCloser = !best || typos < best.typos || (typos === best.typos && entry.concept === 'nearMiss');
      if (typos <= limit && isCloser) best = { ...entry, typos };
    }
  }
  return best;
}

/**
 * Splits text into known words, however it is spaced and despite a misread letter or two.
 * Returns `words` (`{ word, concept, typos, start, end }`, as places in `text`) and the count of `unknown` letters.
 */
export function splitWords(text) {
  const { letters, places } = lettersOf(text);
  // The recogniser often loses a space but seldom adds one, so a word is unlikely to lie across one.
  const straddles = (start, end) =>
    /\w\w\W*\s/.test(text.slice(Math.max(0, places[start] - 1), places[end - 1]));
  const best = [{ cost: 0, words: [], unknown: 0 }];
  for (let end = 1; end <= letters.length; end++) {
    const skipped = best[end - 1];
    best[end] = {
      cost: skipped.cost + COST.unknownLetter,
      words: skipped.words,
      unknown: skipped.unknown + 1,
    };
    for (let start = Math.max(0, end - 17); start <= end - 2; start++) {
      const before = best[start];
      if (before.cost + COST.word >= best[end].cost) continue;
      const match = closestWord(letters.slice(start, end));
      if (!match) continue;
      const straddling = straddles(start, end) ? COST.straddle * (1 + 2 * match.typos) : 0;
      const cost = before.cost + COST.word + COST.typo * match.typos + straddling;
      if (cost >= best[end].cost) continue;
      const word = { ...match, start: places[start], end: places[end - 1] + 1 };
      best[end] = { cost, words: [...before.words, word], unknown: before.unknown };
    }
  }
  const { words, unknown } = best.at(-1);
  // Two- and three-letter words turn up by chance inside names, so they count only where little else is unknown.
  const isChance = ({ word }) =>
    word.length <= 3 && unknown > 2 && !/^(dms|ndc|mtd|ytd|upi|not|non)$/.test(word);
  // Nor does "voided" count in "Provided", where it takes a typo and leaves letters over.
  const isLeftOver = (place) =>
    /[a-z]/i.test(text[place] ?? '') && !words.some(({ start, end }) => start <= place && place < end);
  const isPiece = ({ word, typos, start, end }) =>
    typos > 0 && word.length < 7 && unknown > 1 && (isLeftOver(start - 1) || isLeftOver(end));
  const doubted = words.filter((word) => isChance(word) || isPiece(word));
  return {
    words: words.filter((word) => !doubted.includes(word)),
    unknown: unknown + doubted.map(({ word }) => word).join('').length,
    letters,
  };
}
