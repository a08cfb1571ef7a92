import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '../statistics.js';
import { likelyTexts } from './ctc.js';

const classes = ['', '0', '5'];
const textsIn = (rows) => likelyTexts({ data: rows.flat(), steps: rows.length, classes });

function byTryingEveryPath(rows) {
  const paths = rows.reduce(
    (sofar, row) =>
      sofar.flatMap(([path, chance]) =>
        row.map((next, index) => [path + (classes[index] || '_'), chance * next]),
      ),
    [['', 1]],
  );
  const spelt = (path) => path.replace(/(.)\1+/g, '$1').replaceAll('_', '');
  return (text) => sum(paths.map(([path, chance]) => (spelt(path) === text ? chance : 0)));
}

test('repeats are one digit unless a blank parts them', () => {
  const rows = [2, 1, 1, 0, 1].map((index) => [0, 0, 0].with(index, 1));
  assert.equal(textsIn(rows).get('500'), 1);
});

test('a text has the chance of all the paths that spell it', () => {
  const row = fc
    .array(fc.integer({ min: 1, max: 20 }), { minLength: 3, maxLength: 3 })
    .map((weights) => weights.map((weight) => weight / sum(weights)));
  const property = fc.property(fc.array(row, { minLength: 1, maxLength: 4 }), (rows) => {
    const [texts, expected] = [textsIn(rows), byTryingEveryPath(rows)];
    for (const [text, chance] of texts) assert.ok(Math.abs(chance - expected(text)) < 1e-9, text);
    assert.ok(Math.abs(sum([...texts.values()]) - 1) < 1e-9);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
