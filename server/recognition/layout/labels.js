import { heightOf, holdsCentreOf, midX, midY, overlapX, union } from '../image/boxes.js';
import { quantile } from '../statistics.js';
import { cellAround, ruleBetween } from './grid.js';
import { understand } from './meaning.js';

const SERIAL = /^\s*\(?(\d{1,2}|[a-z]|[ivx]{1,4})[.)]\s*$/i;
const WRITTEN_VALUE =
  /^\W*(rs|inr|re)?\W*(n[il1|/]{1,2}[lec]?|[\d\W]*\d[\d\Wolisbqz]*(nos?|only|units?|cars?)?)\W*$/i;
const WRITTEN_DATE = /\d\W*(st|nd|rd|th)?\W*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W*\d/i;
const RUPEE_SIGN = /^\W*r[se5]\W*($|\d)/i;
const TRAILING_VALUE = /(\b(rs|inr)\W*)?\d[\d\W]*$|nil\W*$/i;

/** Whether text is words, as against a figure that the recogniser took for letters. */
function isWording(text, sense, confidence) {
  if (WRITTEN_VALUE.test(text) || (WRITTEN_DATE.test(text) && sense.letters.length < 12)) return false;
  const digits = text.replace(/^\W*\d\d?[.)]|\D/g, '').length;
  if (RUPEE_SIGN.test(text)) return false;
  const known = sense.letters.length - sense.unknown;
  if (known >= 4 && known > digits) return true;
  if (known >= 2 && sense.unknown === 0 && digits === 0 && confidence > 0.7) return true;
  if (/^[A-Z]{3}$/.test(text) && !/^N|L$/.test(text)) return confidence > 0.93;
  return sense.letters.length >= 4 && sense.letters.length > 2 * digits && confidence > 0.85;
}

/** The span of `text` that is the label proper, without a figure before or after it. */
function labelSpan(text) {
  const { words } = understand(text);
  const lead = text.search(/[a-z]{2}|[a-z]\.[a-z]/i);
  const before = text.slice(0, Math.max(0, lead));
  const start = lead > 0 && !SERIAL.test(before) ? lead : 0;
  if (/[:=]\W*$/.test(text)) return [start, text.length];
  const date = text.search(new RegExp(`\\d?${WRITTEN_DATE.source}`, 'i'));
  const value = date > lead ? date : text.search(TRAILING_VALUE);
  let end = value > lead ? value : text.length;
  const lastWord = words.findLast((word) => word.end <= end);
  const rest = lastWord ? text.slice(lastWord.end, end) : '';
  if (lastWord && rest.replace(/[^a-z]/gi, '').length <= 2)
    end = lastWord.end + rest.match(/^s?[.\s]*\)?/)[0].trimEnd().length;
  return [start, end];
}

/** A phrase may hold several labels with their values, as in "Bookings: 3 Deliveries: 5". */
function labelsIn(phrase, unit) {
  const labels = [];
  for (const piece of phrase.text.matchAll(/.+?(?::|[._]{3,}|$)/g)) {
    if (WRITTEN_VALUE.test(piece[0])) continue;
    const bare = piece[0].replace(/[._]{3,}$/, '');
    const [start, end] = labelSpan(bare).map((place) => place + piece.index);
    const text = phrase.text.slice(start, end);
    const sense = understand(text);
    if (!isWording(text, sense, phrase.confidence)) continue;
    const left = start === 0 ? -Infinity : phrase.xs[start] - 0.6 * unit;
    const right = end === phrase.text.length ? Infinity : phrase.xs[end - 1] + 0.3 * unit;
    const marks = phrase.marks.filter(({ box }) => midX(box) > left && box[0] < right);
    if (marks.length === 0) continue;
    const [x0, y0, x1, y1] = union(marks.map(({ box }) => box));
    labels.push({
      text,
      sense,
      marks,
      box: [x0, Math.max(y0, phrase.box[1]), x1, Math.min(y1, phrase.box[3])],
    });
  }
  return labels;
}

const letterHeight = ({ marks }) =>
  quantile(
    marks.map(({ box }) => heightOf(box)),
    0.85,
  );

/** Whether `lower` carries on the wording of `upper`. */
function isWrapped(page, upper, lower, labels) {
  const { unit } = page;
  const gap = lower.box[1] - upper.box[3];
  if (midY(lower.box) < upper.box[3] || gap > 1.3 * unit || overlapX(upper.box, lower.box) <= 0) return false;
  if (/:\s*$/.test(upper.text) || heightOf(upper.box) > 3.2 * unit + heightOf(lower.box)) return false;
  if (ruleBetween(page, midX(lower.box), midY(upper.box), midY(lower.box))) return false;
  const cell = cellAround(page, upper.box);
  if (cell && heightOf(cell) < 8 * unit && labels.filter(({ box }) => holdsCentreOf(cell, box)).length <= 3)
    return true;
  const aligned = [0, 2].some((side) => Math.abs(upper.box[side] - lower.box[side]) < 2 * unit);
  return gap < 0.85 * unit && (aligned || Math.abs(midX(upper.box) - midX(lower.box)) < unit);
}

/** The page's printed wordings, top to bottom, each `{ text, sense, box, marks }`, with wrapped lines joined. */
export function findLabels(page, phrases) {
  const lines = phrases.flatMap((phrase) => labelsIn(phrase, page.unit)).sort((a, b) => a.box[1] - b.box[1]);
  const labels = [];
  for (const line of lines) {
    const upper = labels.findLast((label) => isWrapped(page, label, line, lines));
    if (!upper) {
      labels.push({ ...line });
      continue;
    }
    // Smaller print under a label is a hint for the writer, and no part of its meaning.
    if (letterHeight(line) > 0.72 * letterHeight(upper) || /^\(/.test(line.text))
      upper.text = `${upper.text} ${line.text}`;
    upper.sense = understand(upper.text);
    upper.box = union([upper.box, line.box]);
    upper.marks = [...upper.marks, ...line.marks];
  }
  return labels;
}
