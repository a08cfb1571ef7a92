import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALPHABET } from '../../server/recognition/models/numbers.js';
import { SETS } from '../sheets/sets.js';
import { createRandom } from './random.js';
import { createSample } from './samples.js';
import { loadSource, SOURCES } from './sources.js';

const source = loadSource(SOURCES.validation);

function samples(seed, length) {
  const random = createRandom(seed);
  return Array.from({ length }, () => createSample(random, source));
}

test('labels use the whole alphabet of the model, and never two reject tokens in a row', () => {
  const labels = samples(1, 300).map(({ label }) => label);
  assert.deepEqual(new Set(labels.join('')), new Set(ALPHABET.slice(1)));
  assert.ok(!labels.some((label) => label.includes('??')));
});

test('a seed always gives the same samples, and another seed gives others', () => {
  assert.deepEqual(samples(1, 10), samples(1, 10));
  assert.notDeepEqual(samples(1, 10), samples(2, 10));
});

test('no handwriting font or person of the test sheets is trained on', () => {
  const { script, mnist } = SOURCES.training;
  for (const { hands, mnist: tested } of Object.values(SETS)) {
    assert.deepEqual(
      hands.filter((name) => script.includes(name)),
      [],
    );
    assert.ok(tested[0] >= mnist[1]);
  }
});
