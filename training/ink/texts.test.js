import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeLabel } from '../contract.js';
import { createRandom } from './random.js';
import { labelOf, randomText } from './texts.js';

function labels(seed) {
  const random = createRandom(seed);
  return Array.from({ length: 1000 }, () => labelOf(randomText(random)));
}

test('labels use the whole alphabet of the model, and nothing else', () => {
  const used = [...new Set(labels(1).flatMap(encodeLabel))].sort((left, right) => left - right);
  assert.deepEqual(
    used,
    Array.from({ length: 18 }, (_, index) => index + 1),
  );
});

test('a seed always gives the same texts, and another seed gives others', () => {
  assert.deepEqual(labels(1), labels(1));
  assert.notDeepEqual(labels(1), labels(2));
});

test('neighbouring unreadable pieces are one reject token', () => {
  assert.equal(labelOf([...'4??0?'].map((label) => ({ label }))), '4?0?');
});
