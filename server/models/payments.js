import { among, prepared } from '../database/prepared.js';
import { byArrival, table } from './table.js';

export const payments = table('payments', {
  entity: 'payment',
  flags: ['thirdParty', 'refund'],
  unlogged: ['recordedBy', 'voidedBy', 'voidReason'],
});

const paymentRows = prepared((db, { bookingIds }) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where(among(db, 'bookingId', bookingIds)),
);

/** Every payment of these bookings, voided ones too, oldest first. */
export const paymentsOf = async ({ db }, bookingIds) =>
  (await paymentRows(db, { bookingIds })).sort(byArrival).map(payments.decode);

/** Not a join, with which SQLite would sort every payment of a TL's outlets for each page. */
const ofItsBooking = (column) => (select) =>
  select.selectFrom('bookings').select(column).whereRef('bookings.id', '=', 'payments.bookingId').as(column);

export function paymentPage(context, { after, limit, voided, ...filters }) {
  const query = payments
    .visible(context, filters)
    .select(['bookingNo', 'customerName'].map(ofItsBooking))
    .$if(voided !== undefined, (narrowed) => narrowed.where('voidedAt', voided ? 'is not' : 'is', null));
  return payments.page(query, { after, limit });
}
