// A recogniser's opinion is a Map from value to probability. What is not a value is left out of it.
import { sum } from '../statistics.js';
import { parseAmount, parseCount, parseDate } from './grammar.js';
import { toNumberAlphabet } from './lookalikes.js';

const GRAMMARS = { count: parseCount, amount: parseAmount, date: parseDate };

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

/** The chance, over all views, that the text matches a pattern. */
export const chanceOf = (views, pattern) =>
  sum(views.flatMap((view) => [...view]).map(([text, chance]) => (pattern.test(text) ? chance : 0))) /
  views.length;

// A struck-out figure before the one that replaces it, or a word after the figure.
const ASIDES = /^₹?\?+(?=[₹N\d])|(?<=[\d/=-])\?$/g;

export function ownOpinion(views, kind) {
  // An odd digit also draws some doubt, and must not be dropped as an aside. A true aside leaves next to none.
  const asideChance = 0.01 + 0.5 * chanceOf(views, /\?/) ** 8;
  const withoutAsides = (text) => [[text.replace(ASIDES, ''), text.includes('?') ? asideChance : 1]];
  return valuesIn(views, withoutAsides, GRAMMARS[kind]);
}

const asItIs = (text) => [[text, 1]];

export const generalOpinion = (views, kind) =>
  valuesIn(views, kind === 'date' ? asItIs : toNumberAlphabet, GRAMMARS[kind]);
