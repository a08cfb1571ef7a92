import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ctc } from './ctc.js';

const [TOKENS, FRAMES] = [3, 5];
const scores = fc.array(fc.double({ min: -3, max: 3, noNaN: true }), {
  minLength: TOKENS * FRAMES,
  maxLength: TOKENS * FRAMES,
});
const labels = fc.array(fc.integer({ min: 1, max: TOKENS - 1 }), { maxLength: 3 });
const anywhere = (label) => label.map((token) => ({ token, from: 0, to: FRAMES }));
const SEEDED = { seed: 1, numRuns: 40 };

function softmax(values) {
  const total = (frame) =>
    values.slice(frame * TOKENS, (frame + 1) * TOKENS).reduce((sum, value) => sum + Math.exp(value), 0);
  return Float64Array.from(values, (value, index) => Math.exp(value) / total(Math.floor(index / TOKENS)));
}

function chanceByTryingEveryPath(probabilities, label) {
  let total = 0;
  for (let number = 0; number < TOKENS ** FRAMES; number++) {
    const path = [...number.toString(TOKENS).padStart(FRAMES, '0')].map(Number);
    const spelt = path.filter((token, frame) => token !== 0 && token !== path[frame - 1]);
    if (spelt.join() !== label.join()) continue;
    total += path.reduce((chance, token, frame) => chance * probabilities[frame * TOKENS + token], 1);
  }
  return total;
}

test('the loss counts every path that spells the label', () => {
  const property = fc.property(scores, labels, (values, label) => {
    const expected = -Math.log(chanceByTryingEveryPath(softmax(values), label));
    assert.ok(Math.abs(ctc(softmax(values), TOKENS, anywhere(label)).loss - expected) < 1e-6);
  });
  fc.assert(property, SEEDED);
});

test('the gradient is the slope of the loss', () => {
  const property = fc.property(scores, labels, fc.nat(TOKENS * FRAMES - 1), (values, label, index) => {
    const nudged = (by) => ctc(softmax(values.with(index, values[index] + by)), TOKENS, anywhere(label));
    const slope = (nudged(1e-4).loss - nudged(-1e-4).loss) / 2e-4;
    assert.ok(Math.abs(nudged(0).gradient[index] - slope) < 1e-4);
  });
  fc.assert(property, SEEDED);
});

test('a label too long for its frames teaches nothing', () => {
  const { gradient } = ctc(softmax([0, 0, 0, 0, 0, 0]), TOKENS, anywhere([1, 1]));
  assert.deepEqual([...gradient], [0, 0, 0, 0, 0, 0]);
});

test('a token is encouraged only in the frames that it may take', () => {
  const even = softmax(Array(TOKENS * FRAMES).fill(0));
  const { gradient } = ctc(even, TOKENS, [{ token: 1, from: 1.5, to: 3.2 }]);
  const encouraged = [0, 1, 2, 3, 4].filter((frame) => gradient[frame * TOKENS + 1] < 0);
  assert.deepEqual(encouraged, [2, 3]);
});
