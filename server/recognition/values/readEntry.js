import { maxBy, sum } from '../statistics.js';
import { cropEntry } from './crop.js';
import { parseAmount, parseCount, parseDate } from './grammar.js';
import { toNumberAlphabet } from './lookalikes.js';
import { readWithGeneralModel, readWithNumberModel } from './recognisers.js';

const GRAMMARS = { count: parseCount, amount: parseAmount, date: parseDate };
// How far each recogniser is believed, and the chance it leaves to a value that it did not think of.
const OWN = { weight: 1, floor: 0.001 };
const GENERAL = { weight: 0.7, floor: 0.004 };

const asItIs = (text) => [[text, 1]];

/** Averages a recogniser's views into a Map from value to probability. What is not a value is left out of it. */
function valuesIn(views, spell, parse) {
  const values = new Map();
  for (const [raw, chance] of views.flatMap((view) => [...view])) {
    for (const [text, likeness] of spell(raw)) {
      for (const [value, plausibility] of parse(text)) {
        values.set(value, (values.get(value) ?? 0) + (chance * likeness * plausibility) / views.length);
      }
    }
  }
  return values;
}

const chanceOf = (views, pattern) =>
  sum(
    views
      .flatMap((view) => [...view])
      .map(([text, chance]) => (pattern.test(text) ? chance / views.length : 0)),
  );

/** Each value's share of the two recognisers' joint belief, best first. */
function combine(own, general) {
  const belief = (value) =>
    ((own.get(value) ?? 0) + OWN.floor) ** OWN.weight *
    ((general.get(value) ?? 0) + GENERAL.floor) ** GENERAL.weight;
  const values = [...new Set([...own.keys(), ...general.keys()])];
  const total = sum(values.map(belief)) + belief(null);
  return values
    .map((value) => ({
      value,
      share: belief(value) / total,
      own: own.get(value) ?? 0,
      general: general.get(value) ?? 0,
    }))
    .sort((a, b) => b.share - a.share);
}

// A struck-out figure before the one that replaces it, or a word after a count.
const withoutAsides = (text) => [
  [text.replace(/^₹?\?+(?=[₹N\d])/, '').replace(/(?<=[\d/=-])\?$/, ''), text.includes('?') ? 0.5 : 1],
];

/**
 * Reads one entry as a `kind` of value. Returns its `choices` (`{ value, share, own, general }`, best first),
 * and the chances that it is `spoilt` (struck out, blotted or a word) or `empty` (only specks).
 * A `quick` reading uses the number model alone.
 */
export async function readEntry(sheet, entry, kind, { quick = false } = {}) {
  const crop = cropEntry(sheet, entry);
  const ownViews = await readWithNumberModel(crop, sheet.unit);
  const generalViews = quick ? [] : await readWithGeneralModel(crop, sheet.unit);
  const own = valuesIn(ownViews, withoutAsides, GRAMMARS[kind]);
  const general = valuesIn(generalViews, kind === 'date' ? asItIs : toNumberAlphabet, GRAMMARS[kind]);
  return {
    entry,
    choices: combine(own, general),
    spoilt: chanceOf(ownViews, /\?/),
    empty: chanceOf(ownViews, /^[₹.,]*$/),
    texts: [ownViews[0], generalViews[0]].map(
      (view) => view && maxBy([...view], ([, chance]) => chance)?.[0],
    ),
  };
}
