import { SALE_RULES } from '#core/rules/index.js';
import { isDelivered, newSale, withCorrection, withDelivery } from '#core/sale.js';
import { deliveryProblems } from '#core/schemas/sales.js';
import { errors } from '../errors/index.js';
import { bookingRevisions } from '../models/bookingRevisions.js';
import { asEntered, bookingNumbered, bookings, hasDependents, lookupKeys } from '../models/bookings.js';
import { currentThresholds } from '../models/network.js';
import { ownOutlet } from '../models/outlets.js';
import { showBooking } from './bookingViews.js';
import { rematchGatePasses } from './gatePassMatching.js';
import { requireNotFuture } from './outletChecks.js';
import { auditSale, withdrawFromAudit } from './saleAudit.js';

/** Checks what a booking says of itself: its outlet, date and number. */
async function requireSound(context, sale) {
  const { outletId, bookingNo, bookingDate } = sale;
  requireNotFuture(context, await ownOutlet(context, outletId), { bookingDate });
  if (isDelivered(sale) && bookingDate > sale.deliveryDate) throw errors.bookedAfterDelivery();
  const namesake = await bookingNumbered(context, outletId, bookingNo);
  if (namesake && namesake.id !== sale.id) throw errors.bookingNoTaken(namesake.bookingNo);
}

async function changeableBooking(context, bookingId, revision) {
  const booking = await bookings.get(context, bookingId);
  if (booking.status === 'cancelled') throw errors.bookingCancelled();
  if (typeof revision === 'number' && revision !== booking.revision)
    throw errors.staleRevision(booking.revision);
  return booking;
}

/** What follows every save: the revision is kept, the rules run, and waiting gate passes are matched. */
async function settle(context, saved, { action, reason }) {
  const booking = asEntered(saved);
  const { id: bookingId, revision } = booking;
  await bookingRevisions.insert(context, {
    bookingId,
    revision,
    action,
    reason,
    booking,
    userId: context.user.id,
  });
  if (saved.status === 'cancelled') {
    await withdrawFromAudit(context, saved);
  } else {
    await auditSale(context, saved, SALE_RULES, reason);
    await rematchGatePasses(context, saved);
  }
  return showBooking(context, { bookingId });
}

async function revise(context, booking, sale, change) {
  const values = { ...sale, ...lookupKeys(sale), revision: booking.revision + 1, updatedAt: context.now };
  return settle(context, await bookings.update(context, booking, values, change), change);
}

export async function createBooking(context, values) {
  const sale = newSale(values, await currentThresholds(context));
  await requireSound(context, sale);
  const first = { ...sale, ...lookupKeys(sale), pcId: context.user.id, revision: 1, updatedAt: context.now };
  return settle(context, await bookings.insert(context, first), { action: 'created' });
}

export async function correctBooking(context, { bookingId, revision, reason, ...changes }) {
  const booking = await changeableBooking(context, bookingId, revision);
  const sale = withCorrection(booking, changes);
  await requireSound(context, sale);
  if (isDelivered(sale) && sale.exchange?.status === 'pending') throw errors.exchangeAfterDelivery();
  const isMoved = sale.outletId !== booking.outletId;
  if (isMoved && (booking.status !== 'booked' || (await hasDependents(context, bookingId)))) {
    throw errors.cannotMove();
  }
  return revise(context, booking, sale, { action: 'corrected', reason });
}

export async function saveDelivery(context, { bookingId, ...delivery }) {
  const { revision, reason, deliveryDate, ndcDate } = delivery;
  const booking = await changeableBooking(context, bookingId, revision);
  const problems = deliveryProblems(booking, delivery);
  if (Object.keys(problems).length) throw errors.invalid(problems);
  requireNotFuture(context, await ownOutlet(context, booking.outletId), { deliveryDate, ndcDate });
  const action = isDelivered(booking) ? 'delivery_corrected' : 'delivered';
  return revise(context, booking, withDelivery(booking, delivery), { action, reason });
}

export async function cancelBooking(context, { bookingId, reason }) {
  const booking = await changeableBooking(context, bookingId);
  if (booking.status !== 'booked') throw errors.alreadyDelivered();
  const sale = { ...booking, status: 'cancelled', cancelReason: reason };
  return revise(context, booking, sale, { action: 'cancelled', reason });
}
