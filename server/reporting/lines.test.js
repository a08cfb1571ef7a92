import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assessDiscounts } from '#core/rules/discounts.js';
import { DISCOUNT_LINE_RULES, findingsOf } from '#core/rules/index.js';
import { DISCOUNT_KINDS } from '#core/sale.js';
import { figuresOfLines, linesAfterAudit } from './lines.js';

const paise = fc.integer({ min: 0, max: 30_000_00 });
const kind = fc.constantFrom(...DISCOUNT_KINDS);
const approvedBy = fc.constantFrom('Manager', 'GM', 'Stranger', '');
const sales = fc.record({
  outletId: fc.constant('north'),
  bookingDate: fc.constant('2026-01-10'),
  bufferDiscountMax: paise,
  discountLines: fc.array(fc.record({ stage: fc.constant('booking'), kind, amount: paise, approvedBy })),
});
const approver = (name) => paise.map((limit) => ({ name, title: name, limit, outletIds: ['north'] }));
const policies = fc.record({
  thresholds: fc.constant({}),
  schemes: fc.array(
    fc.record({ kind, maxAmount: paise, validFrom: fc.constant('2026-01-01'), seq: fc.nat() }),
  ),
  approvers: fc.tuple(approver('Manager'), approver('GM')),
});

test('no rupee counts twice, and none is lost', () => {
  function holds(sale, policy) {
    const assessed = assessDiscounts(sale, policy);
    const lines = linesAfterAudit([], { assessed, hiddenAmount: 0 });
    const findings = findingsOf(sale, policy, DISCOUNT_LINE_RULES);
    const sum = (rows, figure) => rows.reduce((total, row) => total + row[figure], 0);

    for (const finding of findings) {
      assert.equal(sum(figuresOfLines(lines, [finding]), 'breachAmount'), finding.amount);
    }
    const recovered = figuresOfLines(
      lines,
      findings.map((each) => ({ ...each, recoveredAmount: each.amount })),
    );
    assert.equal(sum(recovered, 'givenAmount'), sum(sale.discountLines, 'amount'));
    for (const figure of ['atStakeAmount', 'breachAmount', 'recoveredAmount']) {
      assert.equal(sum(recovered, figure), sum(assessed.lines, 'atStakeAmount'));
      assert.ok(recovered.every((line) => line[figure] <= line.givenAmount));
    }
    assert.deepEqual(linesAfterAudit(lines, { hiddenAmount: 0 }), lines);
  }
  fc.assert(fc.property(sales, policies, holds), { seed: 5, numRuns: 1000 });
});
