import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { byField, DSR_FIELDS, submissionProblems } from './dsr.js';
import { recordChanges, systemValues } from './dsrRecords.js';
import { dsrMismatch } from './rules/dsrMismatch.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2, numRuns: 300 });
const values = fc.record(byField(() => fc.nat(1)));
const field = fc.constantFrom(...DSR_FIELDS);

test('no submitted value escapes both the reader’s certainty and a person’s word', () => {
  const reading = fc.record({
    ...byField(() => fc.option(fc.nat(1))),
    fields: fc.record(byField(() => fc.record({ confidence: fc.constantFrom(0, 0.79, 0.8, 1) }))),
  });
  holds(
    reading,
    values,
    fc.subarray(DSR_FIELDS),
    fc.constantFrom(undefined, ' ', 'Why'),
    (read, extracted, confirmed, note) => {
      const vouchedFor = (name) =>
        read[name] !== null && read.fields[name].confidence >= 0.8
          ? extracted[name] === read[name] || note === 'Why'
          : confirmed.includes(name);
      const accepted = Object.keys(submissionProblems(read, { extracted, confirmed, note })).length === 0;
      assert.equal(accepted, DSR_FIELDS.every(vouchedFor));
    },
  );
});

test('a mismatch is one finding that names exactly the fields that differ', () => {
  holds(values, values, (sheet, system) => {
    const differing = DSR_FIELDS.filter((name) => sheet[name] !== system[name]);
    assert.deepEqual(
      dsrMismatch(sheet, system).map(({ reasonKeys }) => reasonKeys),
      differing.length > 0 ? [differing] : [],
    );
  });
});

test('the records added and removed since submission explain the whole change in the system values', () => {
  const record = fc.record({
    id: fc.nat(),
    field,
    amount: fc.nat(),
    refund: fc.boolean(),
    earlier: fc.boolean(),
    now: fc.boolean(),
  });
  holds(fc.uniqueArray(record, { selector: ({ id }) => id }), (records) => {
    const [before, after] = ['earlier', 'now'].map((moment) => records.filter((each) => each[moment]));
    const sum = (kind) => systemValues(recordChanges(before, after).filter(({ change }) => change === kind));
    assert.deepEqual(
      systemValues(after),
      byField((name) => systemValues(before)[name] + sum('added')[name] - sum('removed')[name]),
    );
  });
});
