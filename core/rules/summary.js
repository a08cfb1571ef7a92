/** What the Discounts tab shows. A `status` is passed, breach, not_checked or none (nothing given). */
import { sumAmounts } from '../money.js';
import { DISCOUNT_KINDS, isDelivered, ofKind, stageOf, total } from '../sale.js';
import { sum, sumBy } from '../sums.js';
import { schemeUsed } from './discountOverLimit.js';
import { assessDiscounts } from './discounts.js';
import { varianceOf } from './exchangeVariance.js';
import { excessOver } from './finding.js';
import { checkListPrice, checkNdc } from './hiddenDiscount.js';
import { freeVasAmount } from './vas.js';

function capOf(kind, { allowances, bufferCap }) {
  const allowance = allowances[kind];
  if (kind === 'buffer' && (!allowance || bufferCap <= allowance.capAmount)) {
    return { allowedAmount: bufferCap, basis: 'The buffer cap when the booking was first saved' };
  }
  if (!allowance) return { allowedAmount: null, basis: 'No scheme of this kind has been set up' };
  return { allowedAmount: allowance.capAmount, basis: schemeUsed(kind, allowance).text };
}

const approvalOf = ({ approvedBy, standing, approver, amount, proofRef, isProofMissing, reuse }) => ({
  approvedBy,
  standing,
  title: approver?.title ?? null,
  limit: approver?.limit ?? null,
  amount,
  proofRef: proofRef ?? null,
  proofFault: (isProofMissing && 'missing') || (reuse && 'reused') || null,
});

function kindSummary(sale, assessed, kind) {
  const lines = ofKind(assessed.lines, kind);
  const { allowedAmount, basis } = capOf(kind, assessed);
  const bookedAmount = total(ofKind(sale.discountLines, kind), 'booking');
  const givenAmount = sumAmounts(lines);
  const atStakeAmount = sumBy(lines, (line) => line.atStakeAmount);
  const unbreached = allowedAmount === null ? 'not_checked' : 'passed';
  return {
    kind,
    status: (givenAmount === 0 && 'none') || (atStakeAmount > 0 ? 'breach' : unbreached),
    allowedAmount,
    basis,
    needsProof: Boolean(assessed.allowances[kind]?.needsProof),
    bookedAmount,
    deliveredAmount: isDelivered(sale) ? givenAmount : null,
    riseAmount: excessOver(givenAmount, bookedAmount),
    excessAmount: allowedAmount === null ? 0 : excessOver(givenAmount, allowedAmount),
    atStakeAmount,
    approvals: lines.map(approvalOf),
  };
}

function authoritySummary({ all, topApprover }) {
  const checked = all.overApprover > 0 ? 'breach' : 'passed';
  return {
    status: (all.discretionary === 0 && 'none') || (topApprover ? checked : 'not_checked'),
    discretionaryAmount: all.discretionary,
    approvedBy: topApprover?.name ?? null,
    limit: topApprover?.limit ?? null,
  };
}

/** Per kind: allowed, booked, delivered, excess and approvers; and whether their authority sufficed. */
export function discountSummary(sale, policy) {
  const assessed = assessDiscounts(sale, policy);
  return {
    kinds: DISCOUNT_KINDS.map((kind) => kindSummary(sale, assessed, kind)),
    authority: authoritySummary(assessed),
  };
}

/** All that the customer gained, as a share of the list price or, without one, of the ex-showroom price. */
function effectiveDiscount(sale, { listAmount, chargedAmount, shortfallAmount }) {
  const { variance, variancePct } = varianceOf(sale.exchange ?? {});
  const parts = {
    discountAmount: total(sale.discountLines, stageOf(sale)),
    shortfallAmount,
    freeVasAmount: freeVasAmount(sale),
    tradeInRiseAmount: variancePct > 0 ? variance : 0,
  };
  const amount = sum(Object.values(parts));
  const base = listAmount ?? chargedAmount;
  return { ...parts, amount, percent: base > 0 ? (amount * 100) / base : null };
}

export function hiddenSummary(sale, policy) {
  const listPrice = checkListPrice(sale, policy);
  return { listPrice, ndc: checkNdc(sale, policy), effective: effectiveDiscount(sale, listPrice) };
}
