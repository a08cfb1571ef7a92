import { assessDiscounts, countedLines } from '#core/rules/discounts.js';
import { DISCOUNT_LINE_RULES, findingsOf, SALE_RULES, summaryOf } from '#core/rules/index.js';
import { isForCar, isInForce } from '#core/rules/setUp.js';
import { dayOfSale, stageOf } from '#core/sale.js';
import { matchKey } from '#core/text.js';
import { firstProofUses, replaceAuditedDiscounts, replaceProofUses } from '../models/auditedDiscounts.js';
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

function reportLines(sale, policy) {
  const { outletId, model, modelKey, bufferDiscountMax } = sale;
  const car = { outletId, model, modelKey, bufferDiscountMax, stage: stageOf(sale), day: dayOfSale(sale) };
  return assessDiscounts(sale, policy).lines.map(
    ({ kind, approvedBy, approverKey, amount, atStakeAmount }) => ({
      ...car,
      kind,
      approvedBy,
      approverKey,
      amount,
      atStakeAmount,
    }),
  );
}

/** Runs `rules` on a booking: raises or updates its observations, and keeps the figures behind them. */
export async function auditSale(context, booking, rules = SALE_RULES) {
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
  const hidden = findings.find((finding) => finding.rule === 'hidden_discount');
  await keepAudit(context, id, {
    audit: { ...booking.audit, ...summaryOf(sale, policy, rules) },
    hiddenAmount: rules.includes('hidden_discount') ? (hidden?.amount ?? 0) : undefined,
  });
  if (checksLines) await replaceAuditedDiscounts(context, id, reportLines(sale, policy));
  await recordFindings(context, { outletId, bookingId: id }, rules, findings);
}

/** A cancelled booking gives no discount: it leaves the report and frees its proofs. Its observations stay. */
export async function withdrawFromAudit(context, booking) {
  await replaceProofUses(context, booking.id, []);
  await replaceAuditedDiscounts(context, booking.id, []);
  await keepAudit(context, booking.id, { hiddenAmount: 0 });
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
