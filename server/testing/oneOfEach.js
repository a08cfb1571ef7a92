import { today } from '#core/days.js';
import { VERIFICATION_STEPS } from '#core/verification.js';
import { carPhoto, gatePassPdf } from '../demo/paperwork.js';
import { submitDsr } from './dsrs.js';
import { addApprover, addPrice, addScheme } from './policy.js';
import { book, deliver, discount, pay } from './sales.js';

const VIN = 'MZZSM81CLT0000001';

async function verify(pc, bookingId) {
  const { id } = await pc.post('/verifications', { bookingId });
  for (const step of VERIFICATION_STEPS) {
    const { imageKey } = await pc.upload(carPhoto(step));
    const place = { lat: 18.5, lng: 73.8, accuracyM: 10, takenAt: new Date().toISOString() };
    await pc.post(`/verifications/${id}/photos`, { step, imageKey, ...place });
  }
  return pc.post(`/verifications/${id}/submit`);
}

async function gateOut(pc, { outletId, customerName }) {
  const printed = { vin: VIN, customerName, gateOutAt: new Date().toISOString() };
  const { fileKey } = await pc.upload(gatePassPdf({ outletName: 'North', ...printed }));
  const { id } = await pc.post('/gatepasses', { outletId, fileKey });
  return pc.post(`/gatepasses/${id}/confirm`, printed);
}

/** A record of every kind, all of `outlet` alone. */
export async function addOneOfEach({ admin, pc, tl, outlet }) {
  const scheme = await addScheme(admin, { outletId: outlet.id });
  const approver = await addApprover(admin, outlet);
  const price = await addPrice(admin);
  const wording = await admin.post('/dsr-wordings', {
    outletId: outlet.id,
    field: 'deliveries',
    text: 'Keys given',
  });

  const booked = await book(pc, {
    customerName: 'आशा Rao',
    vin: VIN,
    discountLines: [discount('buffer', 8000)],
  });
  const payment = await pay(pc, booked);
  const booking = await deliver(pc, booked);
  const [observation] = booking.observations;
  const { imageKey } = await pc.upload(carPhoto('proof'));
  await pc.post(`/observations/${observation.id}/comments`, {
    text: 'जाँच लिया 👍',
    attachmentKeys: [imageKey],
  });
  const violation = await tl.post(`/observations/${observation.id}/convert`);
  const verification = await verify(pc, booking.id);
  const gatePass = await gateOut(pc, booking);
  const dsr = await submitDsr(pc, today(), { values: {} });

  return {
    scheme,
    approver,
    price,
    wording,
    booking,
    payment,
    observation,
    violation,
    verification,
    gatePass,
    dsr,
  };
}
