import { placesFor } from './values.js';

const TITLE = /^(?:(?:mr|mrs|ms|miss|smt|shri|sri|dr|kum|m\/s)(?:\.\s*|\s+))+/i;
// What follows a name: a relative, a phone number, an address, or the rest of a sentence.
const AFTER_NAME = [/\b[sdwc]\/o.*/i, /[,(\d].*/, /\s(?:to|on|at|vide|is|has|against|with|for)\b.*/];
const LONGEST_NAME = 8;

/** The name that a text opens with, without its title, or null. */
export function parseName(text) {
  const cut = AFTER_NAME.reduce(
    (rest, tail) => rest.replace(tail, ''),
    text.replace(/^[\s.=-]+/, '').replace(TITLE, ''),
  );
  const name = cut.replace(/[\s/-]+$/, '');
  const isName = /^\p{L}[\p{L}\p{M} .&'’-]{2,}$/u.test(name) && name.split(' ').length <= LONGEST_NAME;
  // The "BK" of "BK-26-104" is no name.
  return isName && !/^[^\s(,]*\d/.test(text) ? name : null;
}

function nameAt(label, cells) {
  for (const [cell] of placesFor(label, cells)) {
    const name = cell && parseName(cell.text);
    const continuesSentence =
      name && !label.colon && /^\p{Ll}/u.test(name) && cell.box[0] - label.box[2] < label.size;
    if (name && !continuesSentence) return { name, box: cell.box, size: cell.size };
  }
  return null;
}

/** The first name under a customer's label or, failing that, under a plain "Name": `{ name, box }`. */
export function findCustomer(pages) {
  const names = (wanted) =>
    pages.flatMap((cells, page) =>
      cells
        .filter(({ meaning }) => meaning === wanted)
        .flatMap((label) => {
          const found = nameAt(label, cells);
          return found ? [{ ...found, page }] : [];
        }),
    );
  return names('customer')[0] ?? names('name')[0] ?? null;
}
