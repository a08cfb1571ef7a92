import { heightOf, midX, union } from '../image/boxes.js';
import { maxBy } from '../statistics.js';
import { namesSubject, understand } from './meaning.js';

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|[o0]ct|n[o0]v|dec)';
const SERIAL = /^\s*\(?(\d{1,2}|[a-z]|[ivx]{1,4})[.)]\s*$/i;
const WRITTEN_VALUE =
  /^\W*(rs|inr|re)?\W*(n[il1|/]{1,2}[lec]?|[\d\W]*\d[\d\Wolisbqz]*(nos?|only|units?|cars?)?)\W*$/i;
const WRITTEN_DATE = new RegExp(`\\d?\\d\\W*(st|nd|rd|th)?\\W*${MONTH}[a-z]*\\W*\\d`, 'i');
const PIECE_OF_DATE = new RegExp(
  `^\\W*(\\w?\\w\\W|\\d)*\\W*${MONTH}(\\W+\\w{0,4}|\\W*\\d[\\w\\W]{0,6})?\\W*$`,
  'i',
);
const DIGIT_LOOKALIKES = /^(rs)?[\d\Wolisbqzyg]{4,}$/i;
const RUPEE_SIGN = /^\W*(r[se5]|ps)\W*($|\d)/i;
// Any other two letters that stand alone are more likely two digits.
const SHORT_LABEL = /^(no|sr|sl|dt|dd|lm|ly|bf|cf|qr)$/;
const TRAILING_VALUE = /(\b(rs|inr)[^\w)]*)?\d[\d\W]*$|nil\W*$|(?<=[\s)])rs[\d\Woli]{5,}$/i;

/** Whether text is words, as against a figure that the recogniser took for letters. */
function isWording(text, sense, confidence) {
  if (/^\((?!nil)[a-z][a-z. ]{1,6}\)\W*$/i.test(text)) return true;
  if (WRITTEN_VALUE.test(text) || RUPEE_SIGN.test(text) || DIGIT_LOOKALIKES.test(text)) return false;
  const digits = text.replace(/^\W*\d\d?[.)]|\D/g, '').length;
  const known = sense.letters.length - sense.unknown;
  if (known >= 4 && known > digits) return true;
  if (known >= 2 && sense.unknown === 0 && digits === 0 && confidence > 0.7)
    return known > 2 || (SHORT_LABEL.test(sense.letters) && (text.length > 2 || confidence > 0.9));
  if (/^[A-Z]{3}$/.test(text) && !/^N|L$/.test(text)) return confidence > 0.85;
  return sense.letters.length >= 4 && sense.letters.length > 2 * digits && confidence > 0.85;
}

/** Handwriting comes back as "Rs bb48.00": digits among letters that look like digits, or that make no word. */
function isMisreadFigure(text) {
  const figure = text.replace(/^\W*(r[se5]|ps|inr)/i, '');
  if (!/\d.*\d/.test(figure) || understand(figure).words.some(({ word }) => word.length > 2 || word === 'dt'))
    return false;
  return figure !== text || !/[^\d\Wolisbqzygd]/i.test(figure);
}

/** The span of `text` that is the label proper, without a figure before or after it. */
function labelSpan(text) {
  const lead = text.search(/[a-z]{2}|[a-z]\.[a-z]/i);
  const before = text.slice(0, Math.max(0, lead));
  const start = lead > 0 && /\d/.test(before) && !SERIAL.test(before) ? lead : 0;
  if (/[:=]\W*$/.test(text)) return [start, text.length];
  const date = text.search(WRITTEN_DATE);
  const value = date > lead ? date : text.search(TRAILING_VALUE);
  const end = value > lead ? value : text.length;
  // A letter or two after the last word is a figure misread.
  const lastWord = understand(text).words.findLast((word) => word.end <= end);
  const rest = text.slice(lastWord?.end, end);
  if (!(lastWord?.end > 2) || rest.replace(/[^a-z]/gi, '').length > 2) return [start, end];
  return [start, lastWord.end + rest.match(/^s?[.\s]*(\([^)]*\)?|₹?\))?/)[0].trimEnd().length];
}

const isHeading = (text) => {
  const sense = understand(text);
  return namesSubject(sense) ? 'subject' : sense.has('today', 'otherPeriod', 'actual') ? 'period' : null;
};

/** Headings of unruled columns can stand as close as words. They part at a gap that is much the widest. */
function parted({ text, xs, marks }, [start, end], unit) {
  const own = marks.filter(({ box }) => box[2] > xs[start] && box[0] < xs[end - 1]);
  const gaps = own.slice(1).map(({ box }, i) => ({
    x: box[0],
    width: box[0] - Math.max(...own.slice(0, i + 1).map((mark) => mark.box[2])),
  }));
  const widest = maxBy(gaps, ({ width }) => width);
  const rest = Math.max(
    0,
    ...gaps.filter((gap) => gap !== widest && gap.width < 0.75 * unit).map(({ width }) => width),
  );
  if (!(widest?.width > 0.75 * unit && widest.width > 1.6 * rest && rest > 0.2 * unit)) return [[start, end]];
  const cut = xs.findIndex((x) => x > widest.x - widest.width / 2);
  const [left, right] = [text.slice(start, cut), text.slice(cut, end)];
  return isHeading(left) && isHeading(left) === isHeading(right) && !right.trim().startsWith('(')
    ? [
        [start, cut],
        [cut, end],
      ].flatMap((span) => parted({ text, xs, marks }, span, unit))
    : [[start, end]];
}

function wordingAt(phrase, [start, end], unit) {
  const text = phrase.text.slice(start, end).trim();
  const sense = understand(text);
  const left = start === 0 ? -Infinity : phrase.xs[start] - 0.6 * unit;
  const right = end === phrase.text.length ? Infinity : phrase.xs[end - 1] + 0.3 * unit;
  // The recogniser may pass over a lone figure after the last letter.
  const last = phrase.partial ? Infinity : phrase.xs[end - 1] + 1.1 * unit;
  const marks = phrase.marks.filter(({ box }) => midX(box) > left && box[0] < Math.min(right, last));
  if (marks.length === 0 || !(phrase.partial || isWording(text, sense, phrase.confidence))) return [];
  // A label never ends in the middle of a word.
  for (const mark of phrase.marks.slice(phrase.marks.indexOf(marks.at(-1)) + 1)) {
    if (
      /[:.=-]$/.test(text) ||
      mark.box[0] - marks.at(-1).box[2] > 0.22 * unit ||
      heightOf(mark.box) > 1.3 * unit
    )
      break;
    marks.push(mark);
  }
  const [x0, y0, x1, y1] = union(marks.map(({ box }) => box));
  return [{ text, sense, marks, box: [x0, Math.max(y0, phrase.box[1]), x1, Math.min(y1, phrase.box[3])] }];
}

/** The printed wordings in a phrase, which may hold several with their values: "Bookings: 3 Deliveries: 5". */
export function wordingsIn(read, unit) {
  // The recogniser has no rupee sign, and gives a digit for the one in "(₹)".
  const phrase = { ...read, text: read.text.replace(/(?<=[a-z. ]\((in ?)?)[^rs)](?=\)|$)/gi, '₹') };
  return [...phrase.text.matchAll(/.+?(?::-?|\/-|[._]{3,}|$)/g)]
    .filter(([piece]) => !WRITTEN_VALUE.test(piece) && !PIECE_OF_DATE.test(piece) && !isMisreadFigure(piece))
    .map(({ 0: piece, index }) => labelSpan(piece.replace(/[._]{3,}$/, '')).map((place) => place + index))
    .flatMap((span) => parted(phrase, span, unit))
    .flatMap((span) => wordingAt(phrase, span, unit));
}
