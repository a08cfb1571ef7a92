import { BOOKING_STATUSES, PAYMENT_MODES } from '#core/sale.js';
import { anyText, day, flag, id, listQuery, oneOf, text } from '#core/schemas/fields.js';
import * as schemas from '#core/schemas/sales.js';
import {
  listBookings,
  listBookingTimeline,
  listRevisions,
  showBooking,
} from '../controllers/bookingAnswers.js';
import { cancelBooking, correctBooking, createBooking, saveDelivery } from '../controllers/bookings.js';
import {
  addPayment,
  listBookingPayments,
  listPayments,
  showPayment,
  voidPayment,
} from '../controllers/payments.js';
import { route } from './route.js';

const bookingQuery = listQuery({
  outletId: id,
  status: oneOf(BOOKING_STATUSES),
  bookingDate: day,
  deliveryDate: day,
  ndcDate: day,
  from: day,
  to: day,
  model: text(),
  q: anyText(),
});

const paymentQuery = listQuery({
  outletId: id,
  bookingId: id,
  mode: oneOf(PAYMENT_MODES),
  paidOn: day,
  voided: flag,
});

const list = (summary, query = listQuery()) => ({ summary, may: 'read', query });
const write = (summary, body, more) => ({ summary, may: 'record', body, ...more });
const creates = true;

export default [
  route('GET /bookings', list('List or search bookings', bookingQuery), listBookings),
  route('POST /bookings', write('Add a booking', schemas.newBooking, { creates }), createBooking),
  route('GET /bookings/:bookingId', { summary: 'Show a booking', may: 'read' }, showBooking),
  route('PATCH /bookings/:bookingId', write('Correct a booking', schemas.bookingChange), correctBooking),
  route('POST /bookings/:bookingId/delivery', write('Save a delivery', schemas.delivery), saveDelivery),
  route('POST /bookings/:bookingId/cancel', write('Cancel a booking', schemas.withReason), cancelBooking),
  route('GET /bookings/:bookingId/revisions', list("List a booking's revisions"), listRevisions),
  route('GET /bookings/:bookingId/timeline', list("List a booking's Timeline"), listBookingTimeline),
  route('GET /bookings/:bookingId/payments', list("List a booking's payments"), listBookingPayments),
  route(
    'POST /bookings/:bookingId/payments',
    write('Add a payment', schemas.newPayment, { creates }),
    addPayment,
  ),
  route('GET /payments', list('List payments', paymentQuery), listPayments),
  route('GET /payments/:paymentId', { summary: 'Show a payment', may: 'read' }, showPayment),
  route('POST /payments/:paymentId/void', write('Void a payment', schemas.withReason), voidPayment),
];
