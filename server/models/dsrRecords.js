/** The bookings and payments from which the system works out its own figures for a DSR. */

const BOOKING_DAYS = { dmsBookings: 'bookingDate', deliveries: 'deliveryDate', ndcCount: 'ndcDate' };
const NAMES = ['bookings.id as bookingId', 'bookings.bookingNo', 'bookings.customerName'];

async function bookingsFor(db, field, { outletIds, days }) {
  const day = BOOKING_DAYS[field];
  const rows = await db
    .selectFrom('bookings')
    .select(['id', 'outletId', `${day} as day`, 'model', 'status', 'revision', ...NAMES])
    .where('outletId', 'in', outletIds)
    .where(day, 'in', days)
    .orderBy('seq')
    .execute();
  return rows.map(({ status, ...row }) => ({ ...row, field, cancelled: status === 'cancelled' }));
}

async function cashPayments(db, { outletIds, days }) {
  const rows = await db
    .selectFrom('payments')
    .innerJoin('bookings', 'bookings.id', 'payments.bookingId')
    .select(['payments.id', 'payments.outletId', 'paidOn as day', 'payments.amount', 'refund', ...NAMES])
    .where('payments.outletId', 'in', outletIds)
    .where('paidOn', 'in', days)
    .where('mode', '=', 'cash')
    .where('voidedAt', 'is', null)
    .orderBy('payments.seq')
    .execute();
  return rows.map((row) => ({ ...row, field: 'cashTally', refund: row.refund === 1 }));
}

/** Today's view of the records behind each of these DSRs, by DSR id, in four queries however many there are. */
export async function currentRecords({ db }, dsrs) {
  if (dsrs.length === 0) return new Map();
  const distinct = (name) => [...new Set(dsrs.map((dsr) => dsr[name]))];
  const scope = { outletIds: distinct('outletId'), days: distinct('reportDate') };

  const found = [await cashPayments(db, scope)];
  for (const field of Object.keys(BOOKING_DAYS)) found.push(await bookingsFor(db, field, scope));

  const byDay = new Map(dsrs.map((dsr) => [`${dsr.outletId} ${dsr.reportDate}`, []]));
  for (const { outletId, day, ...record } of found.flat()) byDay.get(`${outletId} ${day}`)?.push(record);
  return new Map(dsrs.map((dsr) => [dsr.id, byDay.get(`${dsr.outletId} ${dsr.reportDate}`)]));
}

export const currentRecordsOf = async (context, dsr) => (await currentRecords(context, [dsr])).get(dsr.id);
