import { grow } from '../image/boxes.js';
import { createPlane, percentile } from '../image/plane.js';
import { CLEAR } from '../layout/meaning.js';
import { FIELDS } from './answer.js';
import { isInFrame } from './frame.js';

const SAMPLE_STEP = 13;
const DARK_PAPER = 70;
const SOFT_EDGE = 0.11;

/** `dark` and `blurred`, from the paper's brightness and how much of it the sharpest edges lose in two pixels. */
export function photoWarnings({ data, width }) {
  const count = Math.max(0, Math.floor((data.length - 2 * width) / SAMPLE_STEP));
  const [tones, edges] = [createPlane(count, 1), createPlane(count, 1)];
  for (let n = 0, i = 0; n < count; n++, i += SAMPLE_STEP) {
    tones.data[n] = data[i];
    edges.data[n] = Math.max(Math.abs(data[i + 2] - data[i]), Math.abs(data[i + 2 * width] - data[i]));
  }
  const paper = percentile(tones, 0.9);
  if (paper < DARK_PAPER) return ['dark'];
  return percentile(edges, 0.995) < SOFT_EDGE * paper ? ['blurred'] : [];
}

const isTitle = ({ sense }) =>
  sense.has('title') || ['today', 'sales', 'report'].filter((concept) => sense.has(concept)).length > 1;

/** How like a DSR a sheet is: `surely`, `perhaps` or `not`. A bill can mention cash and delivery too. */
export function likenessToDsr(sheet, candidates) {
  const named = FIELDS.filter((name) =>
    candidates.some(({ field, strength }) => field === name && strength >= CLEAR),
  );
  const signs = named.length + (sheet.labels.some(isTitle) ? 2 : 0) + (named.includes('ndcCount') ? 1 : 0);
  return signs >= 4 ? 'surely' : signs >= 2 ? 'perhaps' : 'not';
}

/** Print runs into the photo's edge, or comes near it while a field is missing. */
export function isCutOff(sheet, readings) {
  const margin = FIELDS.every((name) => readings[name]) ? 0.3 : 5;
  return (
    Object.values(readings).some(({ doubts }) => doubts.includes('cut off')) ||
    sheet.labels.some(({ box }) => !isInFrame(sheet, grow(box, margin * sheet.unit)))
  );
}
