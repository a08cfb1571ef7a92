import { formatDay } from '../days.js';
import { rupees, sumAmounts } from '../money.js';
import { dayOfSale, DISCOUNT_KINDS, ofKind } from '../sale.js';
import { schemeUsed } from './discountOverLimit.js';
import { assessDiscounts } from './discounts.js';
import { findingOf } from './finding.js';

const APPROVER_FAULTS = {
  missing: () => 'has no approver',
  unknown: (name) => `names ${name}, who is not on the list of approvers`,
  other_outlet: (name) => `names ${name}, who approves only for another outlet`,
  lapsed: (name, day) => `names ${name}, who had no authority to approve on ${formatDay(day)}`,
};

function faultsOf(line, day) {
  const { kind, standing, approverKey, proofKey, reuse } = line;
  const approverFault = APPROVER_FAULTS[standing]?.(line.approvedBy, day);
  const reused =
    reuse && `rests on proof ${line.proofRef}, which was used for another customer ${reuse.where}`;
  return [
    { key: `approver_${standing}:${kind}:${approverKey}`, fault: approverFault },
    { key: `proof_missing:${kind}`, fault: line.isProofMissing && 'needs a proof reference and has none' },
    { key: `proof_reused:${kind}:${proofKey}`, fault: reused },
  ].filter(({ fault }) => fault);
}

/** One reason for each fault, with the sum of the lines that have it. */
function lineReasons(lines, day) {
  const faults = new Map();
  for (const line of lines) {
    for (const { key, fault } of faultsOf(line, day)) {
      faults.set(key, { fault, kind: line.kind, amount: line.amount + (faults.get(key)?.amount ?? 0) });
    }
  }
  return [...faults].map(([key, { kind, amount, fault }]) => ({
    key,
    text: `A ${kind} discount of ${rupees(amount)} ${fault}.`,
  }));
}

function limitReasons({ all, bufferCap, topApprover }) {
  const reasons = [];
  if (all.overBufferCap > 0) {
    const excess = `${rupees(all.overBufferCap)} over the cap of ${rupees(bufferCap)}`;
    reasons.push({
      key: 'over_buffer_cap',
      text: `The buffer of ${rupees(all.given('buffer'))} is ${excess}.`,
    });
  }
  if (all.overApprover > 0) {
    const limit = `${topApprover.name} may approve ${rupees(topApprover.limit)} a car`;
    const needed = `the buffer and whatever is over a scheme come to ${rupees(all.discretionary)}`;
    reasons.push({ key: 'over_approver_limit', text: `${limit}, but ${needed}.` });
  }
  return reasons;
}

function limitsUsed({ all, lines, allowances, bufferCap, topApprover }) {
  const matters = (kind) => allowances[kind]?.needsProof || all.overScheme(kind) > 0;
  const kinds = DISCOUNT_KINDS.filter((kind) => ofKind(lines, kind).length && matters(kind));
  return [
    all.given('buffer') > 0 && { label: 'Buffer cap', text: rupees(bufferCap) },
    topApprover && {
      label: "Approver's limit",
      text: `${rupees(topApprover.limit)} a car for ${topApprover.name}, ${topApprover.title}`,
    },
    ...kinds.map((kind) => schemeUsed(kind, allowances[kind])),
  ].filter(Boolean);
}

/** The buffer is within its cap, and every line has its proof and an approver with the authority for it. */
export function unauthorizedDiscount(sale, policy) {
  const assessed = assessDiscounts(sale, policy);
  const { lines, all, sound, bufferCap } = assessed;
  const unsound = lines.filter((line) => !line.isSound);
  const amount = sumAmounts(unsound) + Math.max(sound.overBufferCap, sound.overApprover);
  const isBufferOnly = unsound.length === 0 && all.overApprover === 0;

  return findingOf('unauthorized_discount', {
    expected: isBufferOnly ? `Buffer up to ${rupees(bufferCap)}` : 'Every discount approved, within limits',
    actual: isBufferOnly
      ? `Buffer ${rupees(all.given('buffer'))}`
      : `${rupees(amount)} of ${rupees(sumAmounts(lines))} not authorized`,
    amount,
    reasons: [...limitReasons(assessed), ...lineReasons(unsound, dayOfSale(sale))],
    limits: limitsUsed(assessed),
  });
}
