import { sum } from '../statistics.js';

/**
 * How far each recogniser is believed (`weight`), the chance it leaves to a value that it did not think of
 * (`floor`), and the belief in a value that neither thought of (`rest`). training/calibrate.js fits these.
 */
export const TRUST = { ownWeight: 1, ownFloor: 1e-7, generalWeight: 0.26, generalFloor: 6e-5, rest: 0.16 };

// The fit is made on generated ink, and real pens will be stranger, so every value's odds are divided by this.
const CAUTION = 10;
const withCaution = (share) => share / (share + CAUTION * (1 - share));

// Cash is mostly a round sum, so of two rival readings the one that ends in more zeros is likelier.
// No coins make up odd paise.
const roundness = (rupees) =>
  rupees % 0.25 ? 0.1 : 1.5 ** [10, 100, 1000].filter((step) => rupees % step === 0).length;

/** Each value's share of the two opinions' joint belief, as a Map. */
export function sharesOf(own, general, trust = TRUST) {
  const belief = (ownChance = 0, generalChance = 0) =>
    (ownChance + trust.ownFloor) ** trust.ownWeight *
    (generalChance + trust.generalFloor) ** trust.generalWeight;
  const values = [...new Set([...own.keys(), ...general.keys()])];
  const beliefs = values.map((value) => belief(own.get(value), general.get(value)));
  const unexplained = Math.max(0, 1 - sum([...own.values()]));
  const total = sum(beliefs) + trust.rest * belief(unexplained);
  return new Map(values.map((value, index) => [value, beliefs[index] / total]));
}

/** Moves belief towards round sums. That can change the order and add doubt, but no value's share ever rises. */
function favouringRoundSums(choices) {
  const weighted = sum(choices.map(({ value, share }) => share * roundness(value)));
  const typical = weighted / sum(choices.map(({ share }) => share));
  return choices.map(({ value, share }) => ({
    value,
    share: share * Math.min(1, roundness(value) / typical),
  }));
}

/** The values that the opinions offer, as `{ value, share }`, best first. */
export function weigh(own, general, kind) {
  const choices = [...sharesOf(own, general)].map(([value, share]) => ({ value, share: withCaution(share) }));
  return (kind === 'amount' ? favouringRoundSums(choices) : choices).sort((a, b) => b.share - a.share);
}
