import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DISCOUNT_KINDS, newSale, PRICE_KINDS, VAS_KINDS, withDelivery } from '../sale.js';
import { assessDiscounts } from './discounts.js';
import { findingsOf, summaryOf } from './index.js';

const RUNS = { seed: 20_270_106, numRuns: 400 };
const DAY = '2027-01-05';

const paise = fc.oneof(fc.constantFrom(0, 1, 5000_00, 20_000_00), fc.integer({ min: 0, max: 40_000_00 }));
const listOf = (fields) => fc.array(fc.record(fields), { maxLength: 6 });

const discountLines = listOf({
  kind: fc.constantFrom(...DISCOUNT_KINDS),
  amount: paise,
  approvedBy: fc.constantFrom('Manager', 'Manager', 'GM', 'Stranger', null),
  proofRef: fc.constantFrom('OWN', 'OWN', 'USED', null),
});
const priceLines = listOf({ kind: fc.constantFrom(...PRICE_KINDS), amount: paise });
const vasLines = listOf({
  kind: fc.constantFrom(...VAS_KINDS),
  description: fc.constantFrom('One', 'Two'),
  amount: paise,
  billed: fc.boolean(),
});
const stage = fc.record({ priceLines, discountLines, vasLines });

const approver = (name, limit, seq) => ({ name, title: name, limit, seq, outletIds: ['north'] });
const policies = fc
  .record({
    bufferDiscountMax: paise,
    schemes: listOf({ kind: fc.constantFrom(...DISCOUNT_KINDS), maxAmount: paise, needsProof: fc.boolean() }),
  })
  .map(({ bufferDiscountMax, schemes }) => ({
    thresholds: {
      bufferDiscountMax,
      priceVarianceAbs: 500_00,
      exchangeVariancePct: 5,
      bookingProtectionDays: 30,
    },
    schemes: schemes.map((scheme, seq) => ({ ...scheme, seq, validFrom: DAY })),
    approvers: [approver('Manager', 5000_00, 1), approver('GM', 50_000_00, 2)],
    prices: [{ model: 'Aria', variant: 'ZX', exShowroom: 30_000_00, validFrom: DAY, seq: 1 }],
  }));

function saleOf(policy, booked, delivered) {
  const car = { outletId: 'north', model: 'Aria', variant: 'ZX', bookingDate: DAY };
  const reusedProofs = [{ proofKey: 'used', where: 'at another outlet' }];
  const sale = newSale({ ...car, ...booked, reusedProofs }, policy.thresholds);
  return delivered ? withDelivery(sale, { ...delivered, deliveryDate: DAY }) : sale;
}

const verdicts = (sale, policy) =>
  findingsOf(sale, policy).map(({ rule, amount, reasonKeys }) => [rule, amount, reasonKeys.sort()]);

const split = (lines, share) =>
  lines.flatMap((line) => {
    const amount = Math.floor(line.amount * share);
    return [
      { ...line, amount },
      { ...line, amount: line.amount - amount },
    ];
  });

test('splitting or reordering price and discount lines changes no finding and no figure', () => {
  const shares = fc.double({ min: 0, max: 1, noNaN: true });
  const property = fc.property(policies, stage, fc.option(stage), shares, fc.gen(), (...drawn) => {
    const [policy, booked, delivered, share, draw] = drawn;
    const shuffled = (lines) => draw(fc.shuffledSubarray, lines, { minLength: lines.length });
    const retyped = (lines) =>
      lines && {
        ...lines,
        priceLines: shuffled(split(lines.priceLines, share)),
        discountLines: shuffled(split(lines.discountLines, share)),
      };
    const plain = saleOf(policy, booked, delivered);
    const other = saleOf(policy, retyped(booked), retyped(delivered));
    assert.deepEqual(findingsOf(other, policy), findingsOf(plain, policy));
    assert.deepEqual(summaryOf(other, policy), summaryOf(plain, policy));
  });
  fc.assert(property, RUNS);
});

test('reordering VAS lines changes no verdict', () => {
  const property = fc.property(policies, stage, stage, (policy, booked, delivered) => {
    const reversed = (lines) => ({ ...lines, vasLines: [...lines.vasLines].reverse() });
    assert.deepEqual(
      verdicts(saleOf(policy, reversed(booked), reversed(delivered)), policy),
      verdicts(saleOf(policy, booked, delivered), policy),
    );
  });
  fc.assert(property, RUNS);
});

test('splitting the VAS lines of a delivery changes no verdict', () => {
  const charged = vasLines.map((lines) => lines.map((line) => ({ ...line, amount: line.amount + 2 })));
  const property = fc.property(policies, stage, charged, (policy, lines, vas) => {
    const booked = { ...lines, vasLines: vas };
    const halved = { ...booked, vasLines: split(vas, 0.5) };
    assert.deepEqual(
      verdicts(saleOf(policy, booked, halved), policy),
      verdicts(saleOf(policy, booked, booked), policy),
    );
  });
  fc.assert(property, RUNS);
});

test('letter case and spacing change no verdict', () => {
  const respelt = (text) => text && ` ${[...text.toLowerCase()].join(' ')} `;
  const property = fc.property(policies, stage, (policy, booked) => {
    const lines = booked.discountLines.map((line) => ({
      ...line,
      approvedBy: respelt(line.approvedBy),
      proofRef: respelt(line.proofRef),
    }));
    const retyped = { ...booked, discountLines: lines, model: respelt('Aria'), variant: respelt('ZX') };
    assert.deepEqual(verdicts(saleOf(policy, retyped), policy), verdicts(saleOf(policy, booked), policy));
  });
  fc.assert(property, RUNS);
});

test('giving more on a line never leaves less at stake', () => {
  const property = fc.property(policies, stage, paise, (policy, booked, extra) => {
    const atStake = (lines) =>
      assessDiscounts(saleOf(policy, { ...booked, discountLines: lines }), policy).lines.reduce(
        (sum, line) => sum + line.atStakeAmount,
        0,
      );
    const [first, ...others] = booked.discountLines.filter((line) => line.amount > 0);
    fc.pre(Boolean(first));
    const rise =
      atStake([{ ...first, amount: first.amount + extra }, ...others]) - atStake([first, ...others]);
    assert.ok(rise >= 0 && rise <= extra);
  });
  fc.assert(property, RUNS);
});

test('no rupee is at stake twice, and none that a rule names is missed', () => {
  const property = fc.property(policies, stage, (policy, booked) => {
    const sale = saleOf(policy, booked);
    const { lines } = assessDiscounts(sale, policy);
    for (const { atStakeAmount, amount } of lines) {
      assert.ok(Number.isInteger(atStakeAmount) && atStakeAmount >= 0 && atStakeAmount <= amount);
    }
    const atStake = lines.reduce((sum, line) => sum + line.atStakeAmount, 0);
    const amountOf = (rule) => findingsOf(sale, policy, [rule])[0]?.amount ?? 0;
    const [unauthorized, overLimit] = [amountOf('unauthorized_discount'), amountOf('discount_over_limit')];
    assert.ok(atStake >= Math.max(unauthorized, overLimit));
    assert.ok(atStake <= unauthorized + overLimit);
  });
  fc.assert(property, RUNS);
});

test("once delivered, the booking's own discount lines no longer count", () => {
  const property = fc.property(policies, stage, stage, (policy, booked, delivered) => {
    const without = saleOf(policy, { ...booked, discountLines: [] }, delivered);
    assert.deepEqual(findingsOf(saleOf(policy, booked, delivered), policy), findingsOf(without, policy));
  });
  fc.assert(property, RUNS);
});
