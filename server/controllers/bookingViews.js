/** How a booking is answered, alone or in a list. */
import { dues } from '#core/rules/dues.js';
import { isPastThreshold, varianceOf } from '#core/rules/exchangeVariance.js';
import { isVerificationMissing, LINE_LISTS } from '#core/sale.js';
import { asEntered, bookingPage, bookings, openObservationCounts } from '../models/bookings.js';
import { revisionPage } from '../models/bookingRevisions.js';
import { paymentsOf } from '../models/payments.js';
import { openObservations } from './findings.js';

function linesOf(booking, name) {
  const idOf = (place) => `${booking.id}:${booking.revision}:${name}:${place}`;
  return booking[name].map((line, place) => ({ id: idOf(place), bookingId: booking.id, ...line }));
}

const exchangeOf = ({ id, exchange, audit }) =>
  exchange && {
    bookingId: id,
    ...exchange,
    ...varianceOf(exchange),
    pastThreshold: isPastThreshold(exchange, audit.exchangeVariancePct),
  };

function present(booking, payments) {
  const { due, paid, balance } = dues({ ...booking, payments });
  const lines = Object.fromEntries(LINE_LISTS.map((name) => [name, linesOf(booking, name)]));
  // Lists pass through here, and assigning to a fresh object is several times quicker than spreading.
  return Object.assign(asEntered(booking), lines, {
    exchange: exchangeOf(booking),
    verificationMissing: isVerificationMissing(booking),
    due,
    paid,
    balance,
    payments,
  });
}

/** The booking as it now stands, with its payments, open observations and the figures of its last audit. */
export async function showBooking(context, { bookingId }) {
  const booking = await bookings.get(context, bookingId);
  const payments = await paymentsOf(context, [bookingId]);
  const observations = await openObservations(context, { bookingId });
  return Object.assign(present(booking, payments), { audit: booking.audit, observations });
}

export async function listBookings(context, query) {
  const { items, next } = await bookingPage(context, query);
  const ids = items.map((booking) => booking.id);
  const payments = await paymentsOf(context, ids);
  const own = ({ id }) => payments.filter((payment) => payment.bookingId === id);
  const counts = await openObservationCounts(context, ids);
  const listed = (booking) =>
    Object.assign(present(booking, own(booking)), { openObservations: counts.get(booking.id) ?? 0 });
  return { items: items.map(listed), next };
}

export async function listRevisions(context, query) {
  await bookings.get(context, query.bookingId);
  return revisionPage(context, query);
}
