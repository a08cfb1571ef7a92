import { bookings } from './bookings.js';
import { table } from './table.js';

export const gatePasses = table('gatePasses', {
  entity: 'gate_pass',
  noun: 'gate pass',
  json: ['reading'],
  flags: ['manual', 'bookingVerified'],
  unlogged: ['sha256', 'reading', 'uploadedBy', 'confirmedAt'],
});

/** Passes with their booking's number, and whether its car was verified. */
export function withBooking(context, { confirmed, ...filters }) {
  return gatePasses
    .visible(context, filters)
    .leftJoin('bookings', 'bookings.id', 'gatePasses.bookingId')
    .select(['bookings.bookingNo', 'bookings.verified as bookingVerified'])
    .$if(confirmed !== undefined, (query) => query.where('matchStatus', confirmed ? 'is not' : 'is', null));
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
