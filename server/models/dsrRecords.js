/** The bookings and payments from which the system works out its own figures for a DSR. */
import { among, prepared } from '../database/prepared.js';
import { byArrival } from './table.js';

const NAMES = ['bookings.id as bookingId', 'bookings.bookingNo', 'bookings.customerName'];

const bookingsBy = (day) =>
  prepared((db, { outletIds, days }) =>
    db
      .selectFrom('bookings')
      .select(['seq', 'id', 'outletId', `${day} as day`, 'model', 'status', 'revision', ...NAMES])
      .where(among(db, 'outletId', outletIds))
      .where(among(db, day, days)),
  );

const BOOKING_ROWS = {
  dmsBookings: bookingsBy('bookingDate'),
  deliveries: bookingsBy('deliveryDate'),
  ndcCount: bookingsBy('ndcDate'),
};

async function bookingsFor(db, field, scope) {
  const rows = (await BOOKING_ROWS[field](db, scope)).sort(byArrival);
  return rows.map(({ status, ...row }) => ({ field, cancelled: status === 'cancelled', ...row }));
}

const cashRows = prepared((db, { outletIds, days }) =>
  db
    .selectFrom('payments')
    .innerJoin('bookings', 'bookings.id', 'payments.bookingId')
    .select([
      'payments.seq',
      'payments.id',
      'payments.outletId',
      'paidOn as day',
      'payments.amount',
      'refund',
    ])
    .select(NAMES)
    .where(among(db, 'payments.outletId', outletIds))
    .where(among(db, 'paidOn', days))
    .where('mode', '=', 'cash')
    .where('voidedAt', 'is', null),
);

async function cashPayments(db, scope) {
  const rows = (await cashRows(db, scope)).sort(byArrival);
  return rows.map((row) => ({ field: 'cashTally', ...row, refund: row.refund === 1 }));
}

/** Today's view of the records behind each of these DSRs, by DSR id, in four queries however many there are. */
export async function currentRecords({ db }, dsrs) {
  if (dsrs.length === 0) return new Map();
  const distinct = (name) => [...new Set(dsrs.map((dsr) => dsr[name]))];
  const scope = { outletIds: distinct('outletId'), days: distinct('reportDate') };

  const found = [await cashPayments(db, scope)];
  for (const field of Object.keys(BOOKING_ROWS)) found.push(await bookingsFor(db, field, scope));

  const byDay = new Map(dsrs.map((dsr) => [`${dsr.outletId} ${dsr.reportDate}`, []]));
  for (const { seq, outletId, day, ...record } of found.flat()) byDay.get(`${outletId} ${day}`)?.push(record);
  return new Map(dsrs.map((dsr) => [dsr.id, byDay.get(`${dsr.outletId} ${dsr.reportDate}`)]));
}

export const currentRecordsOf = async (context, dsr) => (await currentRecords(context, [dsr])).get(dsr.id);
