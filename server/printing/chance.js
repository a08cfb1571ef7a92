import { createHash } from 'node:crypto';

/** Seeded choices: the same seed always draws the same sheet. */
export function createChance(seed) {
  let state = createHash('sha256').update(String(seed)).digest().readUInt32BE();
  const next = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  const between = (low, high) => low + next() * (high - low);
  const whole = (low, high) => Math.floor(between(low, high + 1));
  return {
    between,
    whole,
    around: (spread) => between(-spread, spread),
    odds: (probability) => next() < probability,
    pick: (items) => items[whole(0, items.length - 1)],
    shuffle: (items) =>
      items
        .map((item) => ({ item, order: next() }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
  };
}
