import { isDelivered } from '../sale.js';
import { findingOf } from './finding.js';

/** A car may leave the gate only after its delivery is recorded. */
export function gateOutWithoutDelivery(booking) {
  if (isDelivered(booking)) return [];
  const text = `The car of booking ${booking.bookingNo} left the gate with no delivery recorded.`;
  return findingOf('gate_out_without_delivery', {
    expected: 'A delivery before gate-out',
    actual: 'No delivery recorded',
    amount: null,
    reasons: [{ key: 'no_delivery', text }],
  });
}
