import assert from 'node:assert/strict';
import { test } from 'node:test';
import { VERIFICATION_STEPS } from '#core/verification.js';
import { book, deliver } from '../server/testing/sales.js';
import { chooseAction, enterBooking, openTab } from './steps/sales.js';
import { submitVerification, takeVerificationPhotos, YARD } from './steps/verification.js';
import {
  assertAccessible,
  button,
  DESKTOP,
  loseSignal,
  screenshot,
  startApp,
  text,
} from './support/index.js';

async function openWizard(t, options) {
  const { pc, open } = await startApp(t);
  const booking = await deliver(pc, await book(pc));
  const page = await open(pc, { path: `verification/${booking.id}`, ...options });
  const stored = async () => (await pc.get(`/verifications?bookingId=${booking.id}`)).items;
  return { page, booking, stored };
}

test('acceptance 7: with location denied, the wizard blocks and offers the way to settings', async (t) => {
  const { page, stored } = await openWizard(t, { permissions: ['camera'] });
  await text(page, 'Location is required').waitFor();
  assert.equal(await button(page, 'Take photo').count(), 0);
  await assertAccessible(page);
  await screenshot(page, 'verification-blocked');
  await button(page, 'Open settings').click();
  await text(page, 'Site settings').waitFor();
  assert.deepEqual(await stored(), []);

  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Try again').click();
  await text(page, 'Step 1 of 7').waitFor();
});

test('acceptance 8: each of the seven photos stores lat, lng, takenAt and its label', async (t) => {
  const began = new Date().toISOString();
  const { page, booking, stored } = await openWizard(t, { geolocation: YARD });
  await button(page, 'Take photo').click({ trial: true });
  await assertAccessible(page);
  await screenshot(page, 'verification-step');
  await takeVerificationPhotos(page);
  await assertAccessible(page);
  await screenshot(page, 'verification-summary');
  await submitVerification(page);

  const [{ status, photos }] = await stored();
  assert.equal(status, 'submitted');
  assert.deepEqual(
    photos.map(({ lat, lng, accuracyM, label }) => [lat, lng, accuracyM, label]),
    VERIFICATION_STEPS.map((step) => [...Object.values(YARD), `VERIFIED-${step}-${booking.bookingNo}`]),
  );
  const times = [began, ...photos.map(({ takenAt }) => takenAt), new Date().toISOString()];
  assert.deepEqual(times, times.toSorted());
});

test('a fix worse than 100 m asks for a retry', async (t) => {
  const { page } = await openWizard(t, { geolocation: { ...YARD, accuracy: 101 } });
  await button(page, 'Take photo').click();
  await text(page, 'only accurate to 101 m').waitFor();
  assert.equal(await button(page, 'Use photo').count(), 0);
  await assertAccessible(page);
  await screenshot(page, 'verification-retry');

  await page.context().setGeolocation({ ...YARD, accuracy: 100 });
  await button(page, 'Retry').click();
  await button(page, 'Use photo').click();
  await text(page, 'Step 2 of 7').waitFor();
});

test('a verification resumes after a restart, and is finished and retaken with no signal', async (t) => {
  const { page, stored } = await openWizard(t, { geolocation: YARD });
  await takeVerificationPhotos(page, { to: 2 });
  await page.reload();
  await text(page, 'Step 3 of 7').waitFor();

  await loseSignal(page);
  await takeVerificationPhotos(page, { from: 3 });
  await page.context().setGeolocation({ ...YARD, accuracy: 5 });
  await button(page, 'Retake Front').click();
  await button(page, 'Take photo').click();
  await button(page, 'Use photo').click();
  await submitVerification(page);

  const submitted = page.waitForResponse(/\/submit$/);
  await page.context().setOffline(false);
  await submitted;
  const verifications = await stored();
  assert.deepEqual(
    verifications.map(({ status, photos }) => [status, photos.map(({ accuracyM }) => accuracyM)]),
    [['submitted', [5, 12, 12, 12, 12, 12, 12]]],
  );
});

test('a booking that is itself still queued can be verified, and the TL then sees the photos', async (t) => {
  const { pc, tl, open } = await startApp(t);
  const page = await open(pc, { geolocation: YARD });
  await text(page, 'DSRs pending review').waitFor();
  await loseSignal(page);
  await enterBooking(page, { bookingNo: 'BK-7' });
  await chooseAction(page, 'Verify vehicle');
  await takeVerificationPhotos(page, { to: 3 });
  await button(page, 'Back').click();
  await openTab(page, 'Verification');
  await text(page, '3 of 7 photos taken').waitFor();
  await button(page, 'Resume verification').click({ trial: true });
  await screenshot(page, 'verification-tab');
  await button(page, 'Resume verification').click();
  await takeVerificationPhotos(page, { from: 4 });
  await submitVerification(page);
  await text(page, 'waiting to be sent').waitFor();

  await page.context().setOffline(false);
  await text(page, 'Submitted on').waitFor();
  const [booking] = (await tl.get('/bookings')).items;
  const desk = await open(tl, { path: `bookings/${booking.id}/verification`, viewport: DESKTOP });
  await text(desk, 'VERIFIED-chassis_stamp-BK-7').waitFor();
  await assertAccessible(desk);
  await screenshot(desk, 'verification-tab-wide');
});
