import { grow, heightOf, holdsCentreOf, midY, overlapX, overlapY, widthOf } from '../image/boxes.js';
import { joinEntries } from '../layout/entries.js';
import { entriesOverStamp, withFaintStrokes } from '../layout/faintInk.js';
import { isUnitWord, namesSubject } from '../layout/meaning.js';
import { maxBy, sum } from '../statistics.js';
import { readEntry } from '../values/readEntry.js';
import { isInFrame } from './frame.js';
import { isSpoilt } from './spoilt.js';

const MAX_ENTRIES = 4;
const LEGIBLE = 0.3;
const PALE_INK = 75;

const inkIn = ({ marks }) => sum(marks.map(({ pixels }) => pixels.length));

/**
 * Whether the photo ends within some `digits` of a figure. Those that touch its edge are lost in its black,
 * so a figure that stops a little short of it may be cut too.
 */
function endsWithin(digits, sheet, place, { box }) {
  const reach = Math.min(box[2] + digits * 0.7 * heightOf(box), place.box[2] + sheet.unit);
  return !isInFrame(sheet, grow(box.with(2, Math.max(box[2], reach)), 4));
}

/** Figure-sized ink that stands in line with the entry, as close as one more digit would. */
function hasStrayInk({ loose }, { box }) {
  const height = heightOf(box);
  return loose.some(
    (mark) =>
      overlapX(mark.box, box) > -0.35 * height &&
      overlapY(mark.box, box) > 0.5 * height &&
      !holdsCentreOf(box, mark.box),
  );
}

/** Words that lie across the entry or in its slot are a stamp's, and may have taken part of the figure. */
const isOverprinted = ({ labels, overprints }, place, { box }) =>
  [...labels, ...overprints].some(
    (label) =>
      !isUnitWord(label.sense) &&
      !namesSubject(label.sense) &&
      (holdsCentreOf(place.box, label.box) || (overlapX(label.box, box) > 0 && overlapY(label.box, box) > 0)),
  );

const overruns = ({ box }, place, unit) => box[0] < place.box[0] - unit || box[2] > place.box[2] + 1.5 * unit;

const isStamped = ({ stamps }, { box }) =>
  stamps.some(({ centre: [x, y], radius }) => {
    const nearest = [Math.min(Math.max(x, box[0]), box[2]), Math.min(Math.max(y, box[1]), box[3])];
    return Math.hypot(nearest[0] - x, nearest[1] - y) < radius + 0.5 * heightOf(box);
  });

function doubtsAbout(sheet, place, entry) {
  const { box } = entry;
  const fromEdge = Math.min(midY(box) - place.box[1], place.box[3] - midY(box));
  return [
    (hasStrayInk(sheet, entry) || isOverprinted(sheet, place, entry) || overruns(entry, place, sheet.unit)) &&
      'stray ink',
    fromEdge < 0.12 * heightOf(box) && 'between rows',
    (!isInFrame(sheet, grow(box, 2.5 * sheet.unit, 0.5 * sheet.unit)) ||
      endsWithin(3, sheet, place, entry)) &&
      'cut off',
    isStamped(sheet, entry) && 'stamped',
    entry.marks.every(({ peak }) => peak < PALE_INK) && 'pale ink',
  ].filter(Boolean);
}

/** Of several entries in one place, the one that is the value, or else all of them read as one. */
async function chooseAmong(sheet, readings, kind, options) {
  const best = maxBy(readings, ({ legible, entry }) => legible * inkIn(entry) ** 0.3);
  const others = readings.filter((reading) => reading !== best && reading.empty < 0.7);
  const isNear = ({ entry }) => overlapX(entry.box, best.entry.box) > -3.5 * heightOf(best.entry.box);
  const rivals = others.filter(({ legible }) => legible > LEGIBLE);
  if (rivals.length === 0) return { ...best, doubts: others.some(isNear) ? ['corrected'] : [] };

  const parts = [best, ...rivals.filter(isNear)].map(({ entry }) => entry);
  const whole = parts.length > 1 ? await readEntry(sheet, joinEntries(parts), kind, options) : best;
  return { ...(whole.legible > 0.5 ? whole : best), doubts: ['several entries'] };
}

/** A reading that makes no sense may be of a stamp, with the figure in darker ink across it. */
async function throughStamp(sheet, place, reading, kind, options) {
  if (reading.legible > 0.5 || reading.choices[0]?.share > 0.2) return reading;
  const readings = [];
  for (const entry of entriesOverStamp(sheet, place.box).slice(0, MAX_ENTRIES))
    readings.push(await readEntry(sheet, entry, kind, options));
  const best = maxBy(readings, ({ legible, entry }) => legible * widthOf(entry.box));
  return best?.legible > 0.5 ? { ...best, doubts: ['stray ink'] } : reading;
}

/** What is written in a place: `{ choices, box, doubts }`. A blank, a blot or half a figure has no choices. */
export async function readPlace(sheet, place, kind, options) {
  const readings = [];
  for (const entry of place.entries.slice(0, MAX_ENTRIES))
    readings.push(await readEntry(sheet, withFaintStrokes(sheet, entry), kind, options));
  if (readings.length === 0) return { choices: [], box: place.box, doubts: [] };

  const reading = await throughStamp(
    sheet,
    place,
    await chooseAmong(sheet, readings, kind, options),
    kind,
    options,
  );
  const { entry, choices, doubts } = reading;
  const unreadable = isSpoilt(sheet, reading) || endsWithin(1.5, sheet, place, entry);
  return {
    choices: unreadable ? [] : choices,
    box: entry.box,
    doubts: [...doubts, ...doubtsAbout(sheet, place, entry)],
  };
}
