import { assessDiscounts, countedLines } from '#core/rules/discounts.js';
import { DISCOUNT_LINE_RULES, findingsOf, SALE_RULES, summaryOf } from '#core/rules/index.js';
import { passingFigures } from '#core/rules/passingFigures.js';
import { matchKey } from '#core/text.js';
import { keepAudit } from '../models/bookings.js';
import { observationsOf } from '../models/observations.js';
import { paymentsOf } from '../models/payments.js';
import { auditPolicy } from '../models/policy.js';
import { firstProofUses, replaceProofUses } from '../models/proofUses.js';
import { dropFromReport, reportSale } from '../models/reportedSales.js';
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
    observations: booking.audit ? await observationsOf(context, { bookingId: id }) : [],
    reusedProofs: checksLines ? await claimProofs(context, booking) : [],
  };

  const findings = findingsOf(sale, policy, rules);
  await keepAudit(context, id, { ...booking.audit, ...summaryOf(sale, policy, rules) });
  const hidden = findings.find((finding) => finding.rule === 'hidden_discount');
  await reportSale(context, sale, {
    assessed: checksLines ? assessDiscounts(sale, policy) : undefined,
    hiddenAmount: rules.includes('hidden_discount') ? (hidden?.amount ?? 0) : undefined,
  });
  const passing = passingFigures(sale);
  await recordFindings(context, { outletId, bookingId: id }, rules, findings, { reason, passing });
}

/** A cancelled booking gives no discount: it leaves the report and frees its proofs. Its observations stay. */
export async function withdrawFromAudit(context, booking) {
  await replaceProofUses(context, booking.id, []);
  await dropFromReport(context, booking);
}
