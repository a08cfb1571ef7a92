import { findingOf } from './finding.js';

const ONE_BOOKING = 'One booking for this vehicle, not yet gated out';

function conflict(key, text, booking) {
  const figures = { expected: ONE_BOOKING, actual: text, amount: null, reasons: [{ key, text }] };
  return { matchStatus: 'conflict', booking, findings: findingOf('gate_pass_conflict', figures) };
}

const numbersOf = (bookings) => bookings.map((booking) => booking.bookingNo).join(' and ');

/**
 * Matches a gate pass on its VIN, then on its chassis number. `bookings` are the network's live ones that have
 * either, and `earlierPasses` the matched passes with its VIN. Another outlet's booking is never named.
 */
export function matchGatePass({ outletId, vin, chassisNo }, bookings, earlierPasses) {
  const byVin = bookings.filter((booking) => vin && booking.vin === vin);
  if (byVin.some((booking) => booking.outletId !== outletId)) {
    return conflict('other_outlet', `VIN ${vin} is booked at another outlet.`);
  }
  if (byVin.length > 1) return conflict('shared_vin', `Bookings ${numbersOf(byVin)} share VIN ${vin}.`);

  const hasChassis = (booking) =>
    chassisNo && booking.chassisNo === chassisNo && booking.outletId === outletId;
  const candidates = byVin.length > 0 ? byVin : bookings.filter(hasChassis);
  if (candidates.length > 1) {
    return conflict('shared_chassis', `Bookings ${numbersOf(candidates)} share chassis number ${chassisNo}.`);
  }

  const [booking] = candidates;
  if (vin && booking?.vin && booking.vin !== vin) {
    const reason = `The chassis number matches booking ${booking.bookingNo}, whose VIN is ${booking.vin}, not ${vin}.`;
    return conflict('other_vin', reason, booking);
  }
  if (booking?.status === 'gated_out') {
    return conflict(
      'second_pass',
      `Booking ${booking.bookingNo} has already gone out on another gate pass.`,
      booking,
    );
  }
  if (earlierPasses.length > 0) {
    return conflict('linked_vin', `VIN ${vin} has already gone out against a different booking.`, booking);
  }
  return { matchStatus: booking ? 'matched' : 'unmatched', booking, findings: [] };
}
