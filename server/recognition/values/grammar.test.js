import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ALPHABET } from '../models/numbers.js';
import { maxBy } from '../statistics.js';
import { parseAmount, parseCount, parseDate } from './grammar.js';

const SEEDED = { seed: 1, numRuns: 300 };
const best = (readings) => maxBy(readings, ([, plausibility]) => plausibility) ?? [];

test('a count may have a leading zero, and Nil or a dash is none', () => {
  for (const [text, value] of Object.entries({ 7: 7, '05': 5, '00': 0, N: 0, '-N-': 0, '-': 0, '--': 0 }))
    assert.deepEqual(parseCount(text), [[value, 1]], text);
});

test('a slash in a count is probably a slanted 1', () => {
  assert.deepEqual(best(parseCount('/2')), [12, 0.5]);
  assert.deepEqual(best(parseCount('2/')), [21, 0.5]);
});

test('amounts, words and blanks are not counts', () => {
  for (const text of ['', '?', '1?', '₹5', '1,200', '4.5', '2026'])
    assert.deepEqual(parseCount(text), [], text);
});

test('any ordinary way to write an amount gives that amount', () => {
  const property = fc.property(
    fc.integer({ min: 100, max: 4_999_999 }).filter((rupees) => rupees % 1000 !== 1),
    fc.constantFrom('', '₹', '₹.', '='),
    fc.constantFrom('en-IN', 'en-US', null),
    fc.constantFrom(
      ['', 0],
      ['/-', 0],
      ['/=', 0],
      ['.00', 0],
      ['=00', 0],
      ['-00', 0],
      ['.50/-', 0.5],
      ['.75', 0.75],
    ),
    (rupees, sign, locale, [ending, paise]) => {
      const text = sign + (locale ? rupees.toLocaleString(locale) : rupees) + ending;
      assert.deepEqual(best(parseAmount(text)), [rupees + paise, 1], text);
    },
  );
  fc.assert(property, SEEDED);
});

test('commas may look like dots, but not stand where no comma does', () => {
  assert.deepEqual(best(parseAmount('1.25.000/-')), [125000, 1]);
  assert.ok(best(parseAmount('1,25,0000/-'))[1] < 0.01);
});

test('a last 1 may be the stroke of "/-", unless one follows it', () => {
  assert.equal(best(parseAmount('250001-'))[0], 25000);
  assert.deepEqual(
    parseAmount('50001').map(([value]) => value),
    [50001, 5000],
  );
  assert.deepEqual(parseAmount('5001/-'), [[5001, 1]]);
  assert.equal(best(parseAmount('11,001'))[0], 11001);
});

test('dates are day first, and must exist', () => {
  for (const text of [
    '5/11/26',
    '05-11-2026',
    '5.11.2026',
    '2026-11-05',
    '5th Nov 2026',
    'Nov 5, 2026',
    '0511112026',
  ])
    assert.equal(best(parseDate(text))[0], '2026-11-05', text);
  for (const text of ['31/11/2026', '5/13/2026', '5/11/1926', ''])
    assert.deepEqual(parseDate(text), [], text);
});

test('whatever a recogniser offers, a value is a sound figure with a plausibility up to 1', () => {
  const texts = fc.array(fc.constantFrom(...ALPHABET, ...'0123456789000'), { maxLength: 14 });
  const property = fc.property(texts, (tokens) => {
    const text = tokens.join('');
    for (const [value, plausibility] of [...parseCount(text), ...parseAmount(text)]) {
      assert.ok(value >= 0 && value < 1e9 && Number(value.toFixed(2)) === value, text);
      assert.ok(plausibility > 0 && plausibility <= 1, text);
    }
  });
  fc.assert(property, SEEDED);
});
