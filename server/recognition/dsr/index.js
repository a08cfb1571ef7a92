import { boxAround, cornersOf, grow } from '../image/boxes.js';
import { decodePhoto } from '../image/decode.js';
import { findCandidates, toSheet } from '../layout/index.js';
import { uprightFraction } from '../page/direction.js';
import { findPage } from '../page/index.js';
import { readPhrases } from '../page/phrases.js';
import { FIELDS, toAnswer, unreadSheet } from './answer.js';
import { readField } from './readField.js';

const PHOTO_SIDE = 2000;

const rounded = (number) => Number(number.toFixed(4));

function boxInPhoto({ toPhoto, photo, rotation, unit }, box) {
  const corners = cornersOf(grow(box, 0.4 * unit)).map((corner) =>
    uprightFraction(toPhoto(corner), photo, rotation),
  );
  return boxAround(corners).map(rounded);
}

/** Each field's reading on a sheet, by name, with its box on the flat page. A field with no label is left out. */
export async function readFields(sheet, wordings) {
  const candidates = findCandidates(sheet, wordings);
  const readings = {};
  for (const name of [...FIELDS, 'reportDate']) {
    const own = candidates.filter(({ field }) => field === name);
    if (own.length > 0) readings[name] = await readField(sheet, own);
  }
  return readings;
}

/** Reads the photo of a Daily Sales Report. `wordings` are the outlet's own labels, as `{ field, text }`. */
export async function readDsr(bytes, { wordings = [] } = {}) {
  const photo = await decodePhoto(bytes, PHOTO_SIDE);
  const page = await findPage(photo);
  if (!page) return unreadSheet(['blurred']);
  const sheet = toSheet(page, await readPhrases(page));
  const readings = await readFields(sheet, wordings);
  const placed = Object.entries(readings).map(([name, { value, confidence, box }]) => [
    name,
    { value, confidence: rounded(confidence), box: boxInPhoto(sheet, box) },
  ]);
  return toAnswer(Object.fromEntries(placed), { warnings: [], rotation: sheet.rotation });
}
