import { VERIFICATION_STEPS } from '#core/verification.js';
import { button, text } from '../support/index.js';

/** A `geolocation` for `open` that is accurate enough. */
export const YARD = { latitude: 18.52043, longitude: 73.85674, accuracy: 12 };

/** In the open wizard, takes and keeps the photos of steps `from` to `to`, counted from 1. */
export async function takeVerificationPhotos(page, { from = 1, to = VERIFICATION_STEPS.length } = {}) {
  for (let step = from; step <= to; step += 1) {
    await text(page, `Step ${step} of 7`).waitFor();
    await button(page, 'Take photo').click();
    await button(page, 'Use photo').click();
  }
  await text(
    page,
    to < VERIFICATION_STEPS.length ? `Step ${to + 1} of 7` : 'Check the seven photos',
  ).waitFor();
}

export async function submitVerification(page) {
  await button(page, 'Submit verification').click();
  await button(page, 'Submit verification').waitFor({ state: 'hidden' });
}
