import { dayOf } from '#core/days.js';
import { complianceLabel, nextStep, VERIFICATION_STEPS } from '#core/verification.js';
import { errors } from '../errors/index.js';
import { bookings } from '../models/bookings.js';
import { ownOutlet } from '../models/outlets.js';
import { photosOf, verificationPhotos, verifications } from '../models/verifications.js';
import { attachMedia } from './media.js';
import { requireNotFuture } from './outletChecks.js';

/** Each verification with the latest photo of each step. Retaken photos stay in the Timeline. */
async function withPhotos(context, records) {
  const photos = await photosOf(
    context,
    records.map(({ id }) => id),
  );
  const latest = (id, step) =>
    photos.findLast((photo) => photo.verificationId === id && photo.step === step) ?? [];
  return records.map((record) => ({
    ...record,
    photos: VERIFICATION_STEPS.flatMap((step) => latest(record.id, step)),
  }));
}

async function unverifiedBooking(context, bookingId) {
  const booking = await bookings.get(context, bookingId);
  if (booking.status === 'cancelled') throw errors.bookingCancelled();
  if (booking.verified) throw errors.alreadyVerified();
  return booking;
}

export async function listVerifications(context, { after, limit, ...filters }) {
  const page = await verifications.page(verifications.visible(context, filters), { after, limit });
  return { ...page, items: await withPhotos(context, page.items) };
}

export async function showVerification(context, { verificationId }) {
  const [verification] = await withPhotos(context, [await verifications.get(context, verificationId)]);
  return verification;
}

/** Resumes the one under way. A phone that began offline sends its own `id`, which its photos then name. */
export async function startVerification(context, { id, bookingId }) {
  const { outletId } = await unverifiedBooking(context, bookingId);
  const underWay = !id && (await verifications.find(context, { bookingId })).at(-1);
  const values = { id, outletId, bookingId, status: 'in_progress', startedBy: context.user.id };
  const verification = underWay || (await verifications.insert(context, values, { action: 'started' }));
  return showVerification(context, { verificationId: verification.id });
}

export async function addVerificationPhoto(context, photo) {
  const { outletId, bookingId, photos } = await showVerification(context, photo);
  const { bookingNo } = await unverifiedBooking(context, bookingId);
  const isRetake = photos.some(({ step }) => step === photo.step);
  if (!isRetake && photo.step !== nextStep(photos)) throw errors.stepSkipped(nextStep(photos));
  const outlet = await ownOutlet(context, outletId);
  requireNotFuture(context, outlet, { takenAt: dayOf(photo.takenAt, outlet.timeZone) });

  await attachMedia(context, {
    key: photo.imageKey,
    kind: 'photo',
    field: 'imageKey',
    outletIds: [outletId],
  });
  const values = { ...photo, outletId, bookingId, label: complianceLabel(photo.step, bookingNo) };
  await verificationPhotos.insert(context, values, { action: isRetake ? 'retaken' : 'taken' });
  return showVerification(context, photo);
}

export async function submitVerification(context, input) {
  const verification = await showVerification(context, input);
  const booking = await unverifiedBooking(context, verification.bookingId);
  const missing = nextStep(verification.photos);
  if (missing) throw errors.stepsMissing(missing);
  await bookings.update(context, booking, { verified: true }, { action: 'verified' });
  return verifications.update(
    context,
    verification,
    { status: 'submitted', submittedAt: context.now },
    { action: 'submitted' },
  );
}
