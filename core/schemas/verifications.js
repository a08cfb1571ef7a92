import { z } from 'zod';
import { VERIFICATION_STEPS, WORST_ACCURACY_M } from '../verification.js';
import { id, instant, listQuery, mediaKey, oneOf } from './fields.js';

const degrees = (most) => {
  const message = `Give degrees from -${most} to ${most}`;
  return z.number(message).min(-most, message).max(most, message);
};

export const newVerification = z.object({ id: id.optional(), bookingId: id });

export const verificationPhoto = z.object({
  id: id.optional(),
  step: oneOf(VERIFICATION_STEPS),
  imageKey: mediaKey,
  lat: degrees(90),
  lng: degrees(180),
  accuracyM: z
    .number("Give the location's accuracy in metres")
    .min(0, 'An accuracy cannot be negative')
    .max(
      WORST_ACCURACY_M,
      `The location must be accurate to ${WORST_ACCURACY_M} m. Move into the open and try again`,
    ),
  takenAt: instant,
});

export const verificationQuery = listQuery({
  outletId: id,
  bookingId: id,
  status: oneOf(['in_progress', 'submitted']),
});
