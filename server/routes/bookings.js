import { listQuery } from '#core/schemas/fields.js';
import * as schemas from '#core/schemas/sales.js';
import { cancelBooking, correctBooking, createBooking, saveDelivery } from '../controllers/bookings.js';
import { listBookings, listRevisions, showBooking } from '../controllers/bookingViews.js';
import {
  addPayment,
  listBookingPayments,
  listPayments,
  showPayment,
  voidPayment,
} from '../controllers/payments.js';
import { listBookingTimeline } from '../controllers/timeline.js';
import { route } from './route.js';

export default [
  route(
    'GET /bookings',
    { summary: 'List or search bookings', may: 'read', query: schemas.bookingQuery },
    listBookings,
  ),
  route(
    'POST /bookings',
    { summary: 'Add a booking', may: 'record', body: schemas.newBooking, creates: true },
    createBooking,
  ),
  route('GET /bookings/:bookingId', { summary: 'Show a booking', may: 'read' }, showBooking),
  route(
    'PATCH /bookings/:bookingId',
    { summary: 'Correct a booking', may: 'record', body: schemas.bookingChange },
    correctBooking,
  ),
  route(
    'POST /bookings/:bookingId/delivery',
    { summary: 'Save a delivery', may: 'record', body: schemas.delivery },
    saveDelivery,
  ),
  route(
    'POST /bookings/:bookingId/cancel',
    { summary: 'Cancel a booking', may: 'record', body: schemas.withReason },
    cancelBooking,
  ),
  route(
    'GET /bookings/:bookingId/revisions',
    { summary: "List a booking's revisions", may: 'read', query: listQuery() },
    listRevisions,
  ),
  route(
    'GET /bookings/:bookingId/timeline',
    { summary: "List a booking's Timeline", may: 'read', query: listQuery() },
    listBookingTimeline,
  ),
  route(
    'GET /bookings/:bookingId/payments',
    { summary: "List a booking's payments", may: 'read', query: listQuery() },
    listBookingPayments,
  ),
  route(
    'POST /bookings/:bookingId/payments',
    { summary: 'Add a payment', may: 'record', body: schemas.newPayment, creates: true },
    addPayment,
  ),
  route(
    'GET /payments',
    { summary: 'List payments', may: 'read', query: schemas.paymentQuery },
    listPayments,
  ),
  route('GET /payments/:paymentId', { summary: 'Show a payment', may: 'read' }, showPayment),
  route(
    'POST /payments/:paymentId/void',
    { summary: 'Void a payment', may: 'record', body: schemas.withReason },
    voidPayment,
  ),
];
