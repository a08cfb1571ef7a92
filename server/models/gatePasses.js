import { bookings } from './bookings.js';
import { table } from './table.js';

export const gatePasses = table('gatePasses', {
  entity: 'gate_pass',
  noun: 'gate pass',
  json: ['reading'],
  flags: ['manual'],
  unlogged: ['sha256', 'reading', 'uploadedBy', 'confirmedAt'],
});

export const gatePassPage = (context, { after, limit, confirmed, ...filters }) =>
  gatePasses.page(
    gatePasses
      .visible(context, filters)
      .$if(confirmed !== undefined, (query) => query.where('matchStatus', confirmed ? 'is not' : 'is', null)),
    { after, limit },
  );

/** Looked up after paging: with a join, SQLite sorts every pass of a TL's outlets to give one page. */
export async function bookingsOfPasses({ db }, passes) {
  const ids = passes.flatMap(({ bookingId }) => bookingId ?? []);
  if (ids.length === 0) return [];
  return bookings.all(
    db.selectFrom('bookings').select(['id', 'bookingNo', 'verified']).where('id', 'in', ids),
  );
}

/** Matching looks across the whole network, so what these find must not be shown to the caller. */
const sameVehicle = (db, name, { vin, chassisNo }) =>
  db
    .selectFrom(name)
    .selectAll()
    .where((eb) => eb('vin', '=', vin ?? '').or('chassisNo', '=', chassisNo ?? ''))
    .orderBy('seq');

export const liveBookingsOf = ({ db }, vehicle) =>
  bookings.all(sameVehicle(db, 'bookings', vehicle).where('status', '!=', 'cancelled'));

export const passesOf = ({ db }, vehicle) => gatePasses.all(sameVehicle(db, 'gatePasses', vehicle));
