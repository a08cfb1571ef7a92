import { gateOutWithoutDelivery } from '#core/rules/gateOutWithoutDelivery.js';
import { matchGatePass } from '#core/rules/gatePassMatch.js';
import { bookings } from '../models/bookings.js';
import { gatePasses, liveBookingsOf, passesOf } from '../models/gatePasses.js';
import { recordFindings } from './findings.js';

function checkDelivery(context, pass, booking) {
  const subject = { outletId: pass.outletId, gatePassId: pass.id, bookingId: booking.id };
  return recordFindings(context, subject, ['gate_out_without_delivery'], gateOutWithoutDelivery(booking));
}

/** Matches a pass with these values, gates its booking out, and raises what the match finds. */
export async function settleGatePass(context, pass, values = {}) {
  const vehicle = { ...pass, ...values };
  const earlierPasses = (await passesOf(context, { vin: vehicle.vin })).filter(({ bookingId }) => bookingId);
  const { matchStatus, booking, findings } = matchGatePass(
    vehicle,
    await liveBookingsOf(context, vehicle),
    earlierPasses,
  );
  const bookingId = matchStatus === 'matched' ? booking.id : null;
  await gatePasses.update(context, pass, { ...values, matchStatus, bookingId }, { action: matchStatus });

  if (matchStatus === 'matched') {
    const gatedOut = { status: 'gated_out', gateOutAt: vehicle.gateOutAt };
    await bookings.update(context, booking, gatedOut, { action: 'gated_out' });
    await checkDelivery(context, pass, booking);
  }
  // With no findings, an earlier conflict's observation is marked corrected and stays open for the TL.
  if ([pass.matchStatus, matchStatus].includes('conflict')) {
    const subject = { outletId: pass.outletId, gatePassId: pass.id, bookingId: booking?.id };
    await recordFindings(context, subject, ['gate_pass_conflict'], findings);
  }
}

/** What happens at another outlet is done in nobody's name, so that it does not tell who booked the car. */
const actingAt = (context, outletId) => ({ ...context, user: { role: 'pc', outletIds: [outletId] } });

/** After a sale is saved: unmatched passes for its car are matched again, and a late delivery is noted. */
export async function rematchGatePasses(context, booking) {
  if (booking.status === 'gated_out') {
    const [pass] = await gatePasses.find(context, { bookingId: booking.id });
    if (pass) await checkDelivery(context, pass, booking);
  }
  if (!booking.vin && !booking.chassisNo) return;
  for (const pass of await passesOf(context, booking)) {
    if (pass.matchStatus !== 'unmatched') continue;
    await settleGatePass(
      pass.outletId === booking.outletId ? context : actingAt(context, pass.outletId),
      pass,
    );
  }
}
