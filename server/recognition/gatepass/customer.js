import { hasKind } from './labels.js';
import { placesFor } from './values.js';

const TITLE = /^(?:(?:mr|mrs|ms|miss|smt|shri|sri|dr|kum|m\/s)(?:\.\s*|\s+))+/i;
// What follows a name: a relative, a phone number, an address, or the rest of a sentence.
const AFTER_NAME = [/\b[sdwc]\/o.*/i, /[,(\d].*/, /\s(?:to|on|at|vide|is|has|against|with|for)\b.*/];
const IN_SENTENCE = /(?:^I,|\b(?:permit|allow|that|to|by)(?= (?:Mr|Mrs|Ms|Smt|Shri|Dr|M\/s)\b)) (\p{Lu}.*)/u;
const LONGEST_NAME = 8;

/** The name that a text opens with, without its title, or null. */
export function parseName(text) {
  const cut = AFTER_NAME.reduce(
    (rest, tail) => rest.replace(tail, ''),
    text.replace(/^(?:\(.*?\))?[\s\p{Pd}.=»>]+/u, '').replace(TITLE, ''),
  );
  const name = cut.replace(/[\s/-]+$/, '');
  const isName = /^\p{L}[\p{L}\p{M} .&'’-]{2,}$/u.test(name) && name.split(' ').length <= LONGEST_NAME;
  // The "BK" of "BK-26-104" is no name.
  return isName && !/^[^\s(,]*\d/.test(text) ? name : null;
}

const found = (name, { box, size }) => (name ? [{ name, box, size }] : []);

function namesAt(label, cells) {
  const places = placesFor(label, cells);
  // What stands to the right of "Customer Details" is another block's heading.
  for (const run of hasKind(label.words, 'section') && !label.colon ? places.slice(-1) : places) {
    // In "Customer / Grahak   Anita Joshi", the label runs on in words that are not known.
    const runsOn = !label.closes && !label.colon && /\/$/.test(label.text) && run.length > 1;
    const cell = run[runsOn ? 1 : 0];
    if (!label.closes && !label.colon && /^\p{Ll}/u.test(cell?.text ?? '')) return [];
    const name = cell && parseName(cell.text);
    if (name) return found(name, cell);
  }
  return [];
}

/** The first name under a customer's label, else under a plain "Name", else in a sentence: `{ name, box }`. */
export function findCustomer(pages) {
  const first = (namesIn) =>
    pages.flatMap((cells, page) =>
      cells.flatMap((cell) => namesIn(cell, cells)).map((name) => ({ ...name, page })),
    )[0];
  const under = (wanted) => first((cell, cells) => (cell.meaning === wanted ? namesAt(cell, cells) : []));
  const inSentence = () => first((cell) => found(parseName(IN_SENTENCE.exec(cell.text)?.[1] ?? ''), cell));
  return under('customer') ?? under('name') ?? inSentence() ?? null;
}
