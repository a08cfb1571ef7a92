import { thirdPartyPayment } from '#core/rules/thirdPartyPayment.js';
import { errors } from '../errors/index.js';
import { bookings } from '../models/bookings.js';
import { ownOutlet } from '../models/outlets.js';
import { paymentPage, payments } from '../models/payments.js';
import { openObservations, recordFindings } from './findings.js';
import { requireNotFuture } from './outletChecks.js';
import { auditSale } from './saleAudit.js';

/** Checks the payer, and the balance after an NDC. Answers with the booking's open observations. */
async function audited(context, booking, payment) {
  const { outletId, bookingId, id: paymentId, voidReason: reason } = payment;
  const findings = thirdPartyPayment(booking, payment);
  await recordFindings(context, { outletId, bookingId, paymentId }, ['third_party_payment'], findings, {
    reason,
    passing: { third_party_payment: 'Payment voided' },
  });
  if (booking.ndcDate) await auditSale(context, booking, ['hidden_discount'], reason);
  return { ...payment, observations: await openObservations(context, { bookingId }) };
}

/** A cancelled booking still takes payments: its advance is refunded, and the day's cash must tally. */
export async function addPayment(context, values) {
  const booking = await bookings.get(context, values.bookingId);
  const { outletId } = booking;
  requireNotFuture(context, await ownOutlet(context, outletId), { paidOn: values.paidOn });
  const payment = await payments.insert(context, { ...values, outletId, recordedBy: context.user.id });
  return audited(context, booking, payment);
}

export async function voidPayment(context, { paymentId, reason }) {
  const payment = await payments.get(context, paymentId);
  if (payment.voidedAt) throw errors.alreadyVoided();
  const changes = { voidedAt: context.now, voidedBy: context.user.id, voidReason: reason };
  const voided = await payments.update(context, payment, changes, { action: 'voided', reason });
  return audited(context, await bookings.get(context, payment.bookingId), voided);
}

export const showPayment = (context, { paymentId }) => payments.get(context, paymentId);

export const listPayments = (context, query) => paymentPage(context, query);

export async function listBookingPayments(context, query) {
  await bookings.get(context, query.bookingId);
  return paymentPage(context, query);
}
