import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { inPaise, inRupees, MAX_PAISE, parseMoney, rupees, toRupees } from './money.js';

const anyPaise = fc.integer({ min: 0, max: MAX_PAISE });

test('amounts are read as people type them', () => {
  for (const typed of ['1,25,000', '125,000', 'Rs. 125000/-', ' ₹ 1,25,000.00 ', 'INR 125000', 125000]) {
    assert.deepEqual(parseMoney(typed), { paise: 125000_00 }, typed);
  }
  assert.deepEqual(parseMoney('₹1,25,000.5'), { paise: 125000_50 });
});

test('a doubtful amount is refused with its reason', () => {
  const reasons = {
    '12,5': /commas/,
    '-5': /negative/,
    1.234: /two decimals/,
    1000000000.01: /100 crore/,
    '1e3': /figures/,
    '': /Enter/,
  };
  for (const [typed, reason] of Object.entries(reasons)) assert.match(parseMoney(typed).problem, reason);
});

test('amounts are shown in lakhs', () => {
  assert.deepEqual([1123000_00, 1, -30000_00].map(rupees), ['₹11,23,000', '₹0.01', '−₹30,000']);
});

test('no paisa is lost between text, JSON and storage', () => {
  const survives = fc.property(anyPaise, (paise) => {
    assert.deepEqual(parseMoney(rupees(paise)), { paise });
    assert.deepEqual(parseMoney(toRupees(paise)), { paise });
    const record = { revision: 2, lines: [{ amount: paise }], recoveredAmount: null };
    assert.deepEqual(inPaise(inRupees(record)), record);
  });
  fc.assert(survives, { seed: 1, numRuns: 500 });
});

test('any text gives an amount in range or a reason', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0123456789,.-/₹Rs e') });
  const answers = fc.property(typing, (typed) => {
    const { paise, problem } = parseMoney(typed);
    assert.ok(problem || (Number.isInteger(paise) && paise >= 0 && paise <= MAX_PAISE));
  });
  fc.assert(answers, { seed: 1, numRuns: 2000 });
});
