import { assessDiscounts, countedLines } from '#core/rules/discounts.js';
import { DISCOUNT_LINE_RULES, findingsOf, SALE_RULES, summaryOf } from '#core/rules/index.js';
import { passingFigures } from '#core/rules/passingFigures.js';
import { isForCar, isInForce } from '#core/rules/setUp.js';
import { dayOfSale } from '#core/sale.js';
import { matchKey } from '#core/text.js';
import {
  firstProofUses,
  replaceDiscountLines,
  replaceHiddenDiscount,
  replaceProofUses,
} from '../models/auditedDiscounts.js';
import { bookingsObserved, keepAudit } from '../models/bookings.js';
import { paymentsOf } from '../models/payments.js';
import { auditPolicy } from '../models/policy.js';
import { recordFindings } from './findings.js';

/** A proof belongs to the customer who used it first. Another outlet's booking is never named. */
async function claimProofs(context, booking) {
  const lines = booking.status === 'cancelled' ? [] : countedLines(booking);
  const proofKeys = [...new Set(lines.map((line) => line.proofKey).filter(Boolean))];
  await replaceProofUses(context, booking.id, proofKeys);
  return (await firstProofUses(context, proofKeys))
    .filter((use) => matchKey(use.customerName) !== matchKey(booking.customerName))
    .map(({ proofKey, outletId, bookingNo }) => ({
      proofKey,
      where: outletId === booking.outletId ? `on booking ${bookingNo}` : 'at another outlet',
    }));
}

/**
 * Runs `rules` on a booking: raises or updates its observations, and keeps the figures behind them.
 * `reason` is why the booking was edited.
 */
export async function auditSale(context, booking, rules = SALE_RULES, reason) {
  if (booking.status === 'cancelled') return;
  const { id, outletId, model } = booking;
  const checksLines = rules.some((rule) => DISCOUNT_LINE_RULES.includes(rule));
  const policy = await auditPolicy(context, outletId, { models: [model] });
  const sale = {
    ...booking,
    payments: await paymentsOf(context, [id]),
    reusedProofs: checksLines ? await claimProofs(context, booking) : [],
  };

  const findings = findingsOf(sale, policy, rules);
  await keepAudit(context, id, { ...booking.audit, ...summaryOf(sale, policy, rules) });
  if (checksLines) await replaceDiscountLines(context, sale, assessDiscounts(sale, policy).lines);
  if (rules.includes('hidden_discount')) {
    const hidden = findings.find((finding) => finding.rule === 'hidden_discount');
    await replaceHiddenDiscount(context, sale, hidden?.amount ?? 0);
  }
  const passing = passingFigures(sale);
  await recordFindings(context, { outletId, bookingId: id }, rules, findings, { reason, passing });
}

/** A cancelled booking gives no discount: it leaves the report and frees its proofs. Its observations stay. */
export async function withdrawFromAudit(context, booking) {
  await replaceProofUses(context, booking.id, []);
  await replaceDiscountLines(context, booking, []);
  await replaceHiddenDiscount(context, booking, 0);
}

async function recheck(context, rules, isCovered) {
  for await (const booking of bookingsObserved(context, rules)) {
    if (isCovered(booking)) await auditSale(context, booking, rules);
  }
}

/**
 * Checks again the open observations that these added or ended set-up rows cover.
 * With no rows given, it checks all those of `outletIds`, or of every outlet.
 */
export async function recheckOpenObservations(context, { outletIds, schemes, prices, approvers } = {}) {
  if (!schemes && !prices && !approvers) {
    const isAtOutlet = (booking) => !outletIds || outletIds.includes(booking.outletId);
    return recheck(context, [...DISCOUNT_LINE_RULES, 'hidden_discount'], isAtOutlet);
  }
  // A row that has just been ended covers the days after its end too.
  const hasStarted = ({ validFrom }, booking) => isInForce({ validFrom }, dayOfSale(booking));
  const forCar = (rows, booking) => rows?.some((row) => hasStarted(row, booking) && isForCar(row, booking));
  const forOutlet = (booking) => approvers?.some((row) => row.outletIds.includes(booking.outletId));

  if (schemes || approvers) {
    await recheck(context, DISCOUNT_LINE_RULES, (booking) => forCar(schemes, booking) || forOutlet(booking));
  }
  if (prices) await recheck(context, ['hidden_discount'], (booking) => forCar(prices, booking));
}
