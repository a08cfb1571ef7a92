import { maxBy, sum } from '../statistics.js';
import { readPlace } from './readPlace.js';

const MAX_TERMS = 24;
const BEAM = 60;
// How often a sheet's sum is right and rightly picked out, and how often an unrelated sum gives a value by luck.
const SOUND = 0.7;
const LUCK = { count: 0.08, amount: 0.0002 };

const paise = (rupees) => Math.round(100 * rupees);

/** What the terms may add up to, as a Map from paise to probability. */
async function outcomesOf(sheet, terms, kind) {
  let outcomes = new Map([[0, 1]]);
  for (const { place, sign } of terms) {
    const { choices, doubts } = await readPlace(sheet, place, kind, { quick: true });
    if (doubts.includes('several entries')) return new Map();
    const next = new Map();
    for (const [total, chance] of outcomes) {
      for (const { value, share } of choices.slice(0, 3)) {
        const reached = total + sign * paise(value);
        next.set(reached, (next.get(reached) ?? 0) + chance * share);
      }
    }
    outcomes = new Map([...next].sort((a, b) => b[1] - a[1]).slice(0, BEAM));
  }
  return outcomes;
}

/**
 * Weighs a reading's choices by the sheet's own arithmetic. The sum only chooses among what the ink may say:
 * a total that was added up wrongly is still read as it is written.
 */
export async function weighBySum(sheet, reading, { terms, certain }, kind) {
  const filled = terms.filter(({ place }) => place.entries.length > 0);
  if (filled.length === 0 || filled.length > MAX_TERMS) return reading;
  const outcomes = await outcomesOf(sheet, filled, kind);
  const chanceOf = (value) => outcomes.get(paise(value)) ?? 0;
  const support = (value) => 1 + (SOUND * chanceOf(value)) / ((1 - SOUND) * LUCK[kind]);
  const total = 1 + sum(reading.choices.map(({ value, share }) => share * (support(value) - 1)));
  const choices = reading.choices
    .map(({ value, share }) => ({ value, share: (share * support(value)) / total }))
    .sort((a, b) => b.share - a.share);

  if (support(choices[0].value) > 10) return { ...reading, choices, doubts: [] };
  const differs = certain && outcomes.size > 0 && maxBy([...outcomes.values()], Number) > 0.7;
  return { ...reading, choices, doubts: differs ? [...reading.doubts, 'sum differs'] : reading.doubts };
}
