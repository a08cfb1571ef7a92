/** Works out a sale's discounts against the set-up. The two discount rules and the summary word the result. */
import { sumAmounts } from '../money.js';
import { atStage, DISCOUNT_KINDS, ofKind, stageOf } from '../sale.js';
import { sumBy } from '../sums.js';
import { matchKey } from '../text.js';
import { excessOver } from './finding.js';
import { allowanceFor, approverFor } from './setUp.js';

/** One line per kind, approver and proof, in a fixed order, so that splitting or reordering changes nothing. */
export function countedLines(sale, stage = stageOf(sale)) {
  const merged = new Map();
  for (const { kind, amount, approvedBy, proofRef } of atStage(sale.discountLines, stage)) {
    if (amount === 0) continue;
    const keys = { approverKey: matchKey(approvedBy), proofKey: matchKey(proofRef) };
    const key = `${DISCOUNT_KINDS.indexOf(kind)} ${keys.approverKey} ${keys.proofKey}`;
    const line = merged.get(key) ?? { kind, approvedBy, proofRef, ...keys, amount: 0 };
    merged.set(key, { ...line, amount: line.amount + amount });
  }
  return [...merged.keys()].sort().map((key) => merged.get(key));
}

function judgeLine(sale, policy, line, allowance) {
  const { standing, approver } = approverFor(sale, policy, line.approvedBy);
  const needsProof = Boolean(allowance?.needsProof);
  const isProofMissing = needsProof && !line.proofKey;
  const reuse = needsProof ? sale.reusedProofs?.find((use) => use.proofKey === line.proofKey) : undefined;
  const isSound = ['valid', 'not_checked'].includes(standing) && !isProofMissing && !reuse;
  const approvedBy = approver?.name ?? line.approvedBy?.trim() ?? '';
  return { ...line, approvedBy, standing, approver, isProofMissing, reuse, isSound };
}

/** How far some lines pass each limit. Discretionary is the buffer plus whatever is over a scheme cap. */
function excesses(lines, { allowances, bufferCap, topApprover }) {
  const given = (kind) => sumAmounts(ofKind(lines, kind));
  const overScheme = (kind) => (allowances[kind] ? excessOver(given(kind), allowances[kind].capAmount) : 0);
  const discretionary = sumBy(DISCOUNT_KINDS, (kind) => (kind === 'buffer' ? given(kind) : overScheme(kind)));
  return {
    given,
    overScheme,
    discretionary,
    overBufferCap: excessOver(given('buffer'), bufferCap),
    overApprover: topApprover ? excessOver(discretionary, topApprover.limit) : 0,
  };
}

/**
 * Gives each line its rupees at stake, counting no rupee twice. An unsound line is at stake in full. Over
 * the sound ones, what passes the approver's limit is first the rupees already over a cap, then more buffer.
 */
function withStakes(lines, sound) {
  const overCap = (kind) => Math.max(sound.overScheme(kind), kind === 'buffer' ? sound.overBufferCap : 0);
  const overCaps = sumBy(DISCOUNT_KINDS, overCap);

  return DISCOUNT_KINDS.flatMap((kind) => {
    let stake = overCap(kind) + (kind === 'buffer' ? excessOver(sound.overApprover, overCaps) : 0);
    let unshared = sound.given(kind);
    return ofKind(lines, kind).map((line) => {
      if (!line.isSound) return { ...line, atStakeAmount: line.amount };
      const atStakeAmount = Math.round(stake * (line.amount / unshared));
      stake -= atStakeAmount;
      unshared -= line.amount;
      return { ...line, atStakeAmount };
    });
  });
}

/** The judged `lines`, the limits that apply, and the excesses of `all` the lines and of the `sound` ones. */
export function assessDiscounts(sale, policy) {
  const counted = countedLines(sale);
  const allowanceOf = (kind) => allowanceFor(sale, policy, kind, sumAmounts(ofKind(counted, kind)));
  const allowances = Object.fromEntries(DISCOUNT_KINDS.map((kind) => [kind, allowanceOf(kind)]));
  const lines = counted.map((line) => judgeLine(sale, policy, line, allowances[line.kind]));

  const [topApprover] = lines
    .filter((line) => line.standing === 'valid')
    .map((line) => line.approver)
    .sort((one, other) => other.limit - one.limit);
  const caps = { allowances, bufferCap: sale.bufferDiscountMax, topApprover };
  const soundLines = lines.filter((line) => line.isSound);
  const sound = excesses(soundLines, caps);
  return { ...caps, lines: withStakes(lines, sound), all: excesses(lines, caps), sound };
}
