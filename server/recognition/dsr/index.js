import { boxAround, cornersOf, grow } from '../image/boxes.js';
import { decodePhoto } from '../image/decode.js';
import { findCandidates, toSheet } from '../layout/index.js';
import { uprightFraction } from '../page/direction.js';
import { findPage } from '../page/index.js';
import { readPhrases } from '../page/phrases.js';
import { FIELDS, toAnswer, unreadSheet } from './answer.js';
import { confidenceOf } from './doubts.js';
import { readField } from './readField.js';
import { isCutOff, likenessToDsr, photoWarnings } from './warnings.js';

const PHOTO_SIDE = 2000;

const rounded = (number) => Number(number.toFixed(4));

function boxInPhoto({ toPhoto, photo, rotation, unit }, box) {
  const corners = cornersOf(grow(box, 0.4 * unit)).map((corner) =>
    uprightFraction(toPhoto(corner), photo, rotation),
  );
  return boxAround(corners).map(rounded);
}

/** Each field's reading, by name, and the sheet's own warnings. A field with no label is left out. */
export async function readSheet(sheet, wordings) {
  const candidates = findCandidates(sheet, wordings);
  const likeness = likenessToDsr(sheet, candidates);
  if (likeness === 'not') return { readings: {}, warnings: ['not_a_dsr'] };

  const readings = {};
  for (const name of [...FIELDS, 'reportDate']) {
    const own = candidates.filter(({ field }) => field === name);
    if (own.length > 0) readings[name] = await readField(sheet, own);
    if (likeness === 'perhaps') readings[name]?.doubts.push('perhaps no DSR');
  }
  return { readings, warnings: isCutOff(sheet, readings) ? ['cut_off'] : [] };
}

/** Reads the photo of a Daily Sales Report. `wordings` are the outlet's own labels, as `{ field, text }`. */
export async function readDsr(bytes, { wordings = [] } = {}) {
  const photo = await decodePhoto(bytes, PHOTO_SIDE);
  const flaws = photoWarnings(photo);
  const page = await findPage(photo);
  const sheet = page && toSheet(page, await readPhrases(page));
  const { readings, warnings } = sheet ? await readSheet(sheet, wordings) : { warnings: ['not_a_dsr'] };
  // What a dark or blurred photo shows cannot be told.
  if (warnings.includes('not_a_dsr')) return unreadSheet(flaws.length > 0 ? flaws : warnings, page?.rotation);

  const placed = Object.entries(readings).map(([name, { value, share, doubts, box }]) => {
    const confidence = rounded(confidenceOf(share, [...doubts, ...flaws]));
    return [name, { value, confidence, box: boxInPhoto(sheet, box) }];
  });
  return toAnswer(Object.fromEntries(placed), {
    warnings: [...flaws, ...warnings],
    rotation: sheet.rotation,
  });
}
