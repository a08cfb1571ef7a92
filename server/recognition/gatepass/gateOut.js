import { instantAt, parseDay } from '#core/days.js';
import { leftOf } from './geometry.js';
import { hasKind } from './labels.js';
import { labelsAround, only, placesFor } from './values.js';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
const MARK = String.raw`[\s/.,'-]{0,3}`;
const NUMBER_MARK = String.raw`\s?[/.-]\s?`;
// A scan may lose the space before the time, so a year gives way to a time that follows it.
const YEAR = String.raw`(?:20\d\d(?![:\d])|20\d\d(?=\d\d?[:.]?\d\d)|\d\d(?![:\d])|\d\d(?=\d\d?[:.]\d\d))`;
const DATE = new RegExp(
  [
    String.raw`(20\d\d)[/.-](\d\d?)[/.-](\d\d?)`,
    `(${DAY})${NUMBER_MARK}(\\d\\d?)${NUMBER_MARK}(${YEAR})`,
    `(${DAY})${MARK}(${MONTH})${MARK}(${YEAR})`,
    `(${MONTH})${MARK}(${DAY})${MARK}(${YEAR})`,
  ]
    .map((spelling) => `(?<!\\d)${spelling}`)
    .join('|'),
  'i',
);
const TIME =
  /(?<![\d.:])(\d\d?)(?:\s?[:.]\s?(\d\d)(?:[:.](\d\d)(?:\.\d+)?)?|(\d\d)(?=\s?h(?:ou)?rs?)|(?=\s?[ap]\.?m\b))(?![\d:])\s?(?:([ap])\.?\s?m|(z\b|utc|gmt(?!\s?[+-])))?/i;

function parseTime(text) {
  const [, hours, minutes, seconds = '00', bareMinutes, half, universal] = text.match(TIME) ?? [];
  if (!hours) return null;
  const twelveHour = half && hours <= 12;
  const hour = twelveHour ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const minute = minutes ?? bareMinutes ?? '00';
  if (hour > 23 || minute > 59 || seconds > 59) return null;
  return `${String(hour).padStart(2, '0')}:${minute}:${seconds}${universal ? 'Z' : ''}`;
}

/** The day and the time in a text, each null if it has none, and both if the day is impossible. A time in UTC ends in Z. */
export function parseWhen(text) {
  const date = text.match(DATE);
  const day = date && parseDay(date.slice(1).filter(Boolean).join(' '));
  if (date && !day) return { day: null, time: null };
  return { day, time: parseTime(date ? text.replace(date[0], ' ') : text) };
}

function whenAt(label, cells) {
  const readings = placesFor(label, cells).map((run) =>
    parseWhen(
      run
        .slice(0, 3)
        .map(({ text }) => text)
        .join(' '),
    ),
  );
  return readings.find(({ day, time }) => day || time) ?? {};
}

/** In "Invoice No. 12  Date 5/1/27" the date is the invoice's. */
function followsOtherEvent(label, cells) {
  const before = leftOf(label, cells).find(({ meaning }) => meaning && meaning !== 'when');
  return label.meaning === 'when' && Boolean(before) && hasKind(before.words, 'event');
}

/** Whether a label is a place to write the time in, and no title or sentence. */
function asksWhen({ label: { words, text, colon, opens, closes } }) {
  const isSentence = !colon && (!opens || !closes || /\p{Ll}{3}\.$/u.test(text));
  return !isSentence && (hasKind(words, 'when') || (words.includes('gate') && !words.includes('pass')));
}

/** Full dates with times in a sentence about the car's leaving, or under a label that names no other event. */
function unlabelled(cells) {
  return cells.flatMap((cell) => {
    const when = cell.meaning ? {} : parseWhen(cell.text);
    if (!when.day || !when.time) return [];
    const labels = labelsAround(cell, cells);
    const inSentence = /\d,? at \d/.test(cell.text);
    const isOtherEvent =
      labels.some(({ words }) => hasKind(words, 'event')) || /print|generat/i.test(cell.text);
    return (inSentence || labels.some(({ colon }) => colon)) && !isOtherEvent ? [when] : [];
  });
}

/**
 * When the car left. A gate-out label may borrow its missing half from the pass's own date or time, but one
 * left blank means that the car has not left. A day with no time is unread.
 */
export function findGateOut(pages, timeZone) {
  const [out, issued, plain] = ['out', 'issued', 'when'].map((wanted) =>
    pages.flatMap((cells) =>
      cells
        .filter((label) => label.meaning === wanted && !followsOtherEvent(label, cells))
        .map((label) => ({ ...whenAt(label, cells), label })),
    ),
  );
  const filled = ({ day, time }) => day || time;
  if (!out.some(filled) && out.some(asksWhen)) return null;

  const firstOf = (part, groups) =>
    only(groups.find((group) => group.some((when) => when[part]))?.map((when) => when[part]) ?? []);
  const fallbacks = [issued, plain, pages.flatMap(unlabelled)];
  const day = firstOf('day', [out, ...fallbacks]);
  const timeLeftBlank = out.some((when) => asksWhen(when) && when.label.words.includes('time') && !when.time);
  const sameDay = (group) => group.filter((when) => !when.day || when.day === day);
  const time = firstOf('time', timeLeftBlank ? [out] : [out, ...fallbacks.map(sameDay)]);
  if (!day || !time) return null;
  return time.endsWith('Z') ? instantAt(day, time.slice(0, -1), 'UTC') : instantAt(day, time, timeZone);
}
