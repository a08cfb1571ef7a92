import { sum } from '../statistics.js';
import { cropEntry } from './crop.js';
import { bodyOf } from './fitLine.js';
import { chanceOf, generalOpinion, ownOpinion } from './opinions.js';
import { readWithGeneralModel, readWithNumberModel } from './recognisers.js';
import { weigh } from './weigh.js';

// When the number model is this sure in all its views, a second opinion could not bring it into doubt.
const BEYOND_DOUBT = 0.998;

const totalOf = (opinion) => Math.min(1, sum([...opinion.values()]));

/**
 * What each recogniser makes of a crop from a sheet whose print is `unit` px high. PP-OCR is asked only while the
 * number model is less sure than `askBelow`.
 */
export async function opinionsOn({ crop, unit }, kind, { askBelow = BEYOND_DOUBT, model } = {}) {
  const body = bodyOf(crop, 0.7 * unit);
  const views = await readWithNumberModel(crop, body, model);
  const own = ownOpinion(views, kind);
  const [spoilt, empty] = [chanceOf(views, /\?/), chanceOf(views, /^[₹.,]*$/)];
  const isSettled = Math.max(empty, ...own.values()) >= askBelow;
  const general = generalOpinion(isSettled ? [] : await readWithGeneralModel(crop, body), kind);
  // The number model has no letters, so a date with a month's name is PP-OCR's alone.
  if (kind === 'date' && totalOf(own) < 0.2)
    return { own: general, general, spoilt: 1 - totalOf(general), empty };
  return { own, general, spoilt, empty };
}

/**
 * Reads one entry as a `kind` of value: 'count', 'amount' or 'date'. Returns its `choices` as `{ value, share }`,
 * best first, where `share` is a cautious chance that the ink says that value. Also gives the chances that
 * the entry is `legible` as that kind, `spoilt` (struck out, blotted or holding a word) or `empty` (only specks).
 * A `quick` reading uses the number model alone.
 */
export async function readEntry(sheet, entry, kind, { quick = false } = {}) {
  const ink = { crop: cropEntry(sheet, entry), unit: sheet.unit };
  const { own, general, spoilt, empty } = await opinionsOn(ink, kind, quick ? { askBelow: 0 } : {});
  return { entry, choices: weigh(own, general, kind), legible: totalOf(own), spoilt, empty };
}
