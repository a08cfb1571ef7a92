import { createHash } from 'node:crypto';

/** A source of choices seeded by any text or number (the SFC32 generator). */
export function createRandom(seed) {
  const digest = createHash('sha256').update(String(seed)).digest();
  const state = Int32Array.from([0, 4, 8, 12], (offset) => digest.readInt32LE(offset));
  function next() {
    const mixed = (state[0] + state[1] + state[3]++) | 0;
    state[0] = state[1] ^ (state[1] >>> 9);
    state[1] = state[2] + (state[2] << 3);
    state[2] = ((state[2] << 21) | (state[2] >>> 11)) + mixed;
    return (mixed >>> 0) / 2 ** 32;
  }
  const between = (low, high) => low + next() * (high - low);
  return {
    between,
    integer: (low, high) => Math.floor(between(low, high + 1)),
    chance: (probability) => next() < probability,
    pick: (list) => list[Math.floor(next() * list.length)],
    /** Bell-shaped about zero, and never past three deviations. */
    normal: (deviation) => (next() + next() + next() - 1.5) * 2 * deviation,
    /** Picks from [weight, value] pairs. */
    weighted(pairs) {
      let left = next() * pairs.reduce((sum, [weight]) => sum + weight, 0);
      return pairs.find(([weight]) => (left -= weight) <= 0)[1];
    },
  };
}
