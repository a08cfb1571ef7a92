import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { effectOfCheck } from './observations.js';

const finding = fc
  .record({
    amount: fc.integer({ min: 1, max: 5 }),
    reasonKeys: fc.subarray(['cap', 'approver', 'proof'], { minLength: 1 }),
  })
  .map((facts) => ({ ...facts, expected: 'Nothing', actual: `${facts.amount}`, reasons: facts.reasonKeys }));
const resolved = (facts, corrected = false) => ({ ...facts, status: 'resolved', corrected });
const history = fc.array(
  fc.tuple(finding, fc.boolean()).map((pair) => resolved(...pair)),
  { maxLength: 4 },
);
const always = (...parts) => fc.assert(fc.property(...parts), { seed: 4 });

test('facts that a TL has resolved raise nothing again, whatever else was resolved', () => {
  always(history, finding, (earlier, facts) => {
    assert.equal(effectOfCheck([...earlier, resolved(facts)], facts), null);
  });
});

test('an amount above every resolved one, or a reason that none had, raises a new observation', () => {
  always(history, finding, (earlier, facts) => {
    assert.equal(effectOfCheck(earlier, { ...facts, amount: 6 }), 'raised');
    assert.equal(effectOfCheck(earlier, { ...facts, reasonKeys: [...facts.reasonKeys, 'new'] }), 'raised');
  });
});

test('a breach put back after its correction was resolved is raised again', () => {
  always(finding, (facts) => assert.equal(effectOfCheck([resolved(facts, true)], facts), 'raised'));
});

test('while one is open no second is raised, and repeating a check changes nothing', () => {
  always(history, finding, fc.boolean(), fc.option(finding), (earlier, facts, corrected, found) => {
    const open = { ...facts, status: 'open', corrected };
    assert.notEqual(effectOfCheck([...earlier, open], found), 'raised');
    assert.equal(effectOfCheck([...earlier, { ...open, ...found, corrected: !found }], found), null);
  });
});
