import assert from 'node:assert/strict';
import { test } from 'node:test';
import { VERIFICATION_STEPS } from '#core/verification.js';
import { fixture, startTestServer } from '../testing/index.js';
import { book, deliver } from '../testing/sales.js';

async function begin(t) {
  const server = await startTestServer({ t });
  const booking = await deliver(server.pc, await book(server.pc));
  const { id } = await server.pc.post('/verifications', { bookingId: booking.id });
  const { imageKey } = await server.pc.upload(fixture('dsr/printed.jpg'));
  const place = { lat: 18.52, lng: 73.85, accuracyM: 100, takenAt: new Date().toISOString() };
  return {
    ...server,
    booking,
    id,
    path: `/verifications/${id}`,
    photo: (step) => ({ step, imageKey, ...place }),
  };
}

test('seven photos in order, each placed, timed and labelled, verify a booking', async (t) => {
  const { pc, tl, booking, path, photo } = await begin(t);
  assert.equal(booking.verificationMissing, true);
  for (const step of VERIFICATION_STEPS) await pc.post(`${path}/photos`, photo(step));
  const { status, photos } = await pc.post(`${path}/submit`);

  assert.equal(status, 'submitted');
  assert.deepEqual(
    photos.map(({ step, imageKey, lat, lng, accuracyM, takenAt, label }) => ({
      step,
      imageKey,
      lat,
      lng,
      accuracyM,
      takenAt,
      label,
    })),
    VERIFICATION_STEPS.map((step) => ({ ...photo(step), label: `VERIFIED-${step}-${booking.bookingNo}` })),
  );
  assert.equal((await tl.get(`/bookings/${booking.id}`)).verificationMissing, false);
  await tl.get(`/media/${photos[0].imageKey}`);
  await pc.refused(409, 'POST', `${path}/photos`, photo('front'));
});

test('no step can be skipped', async (t) => {
  const { pc, path, photo } = await begin(t);
  assert.match((await pc.refused(409, 'POST', `${path}/photos`, photo('rear'))).message, /Front/);
  await pc.post(`${path}/photos`, photo('front'));
  assert.match((await pc.refused(409, 'POST', `${path}/submit`)).message, /Rear/);
});

test('a photo needs a location accurate to 100 m', async (t) => {
  const { pc, path, photo } = await begin(t);
  for (const bad of [{ accuracyM: 100.1 }, { accuracyM: null }, { lat: undefined }, { lng: 181 }]) {
    await pc.refused(400, 'POST', `${path}/photos`, { ...photo('front'), ...bad });
  }
});

test('starting again resumes, and a retake replaces a photo but keeps the earlier one on record', async (t) => {
  const { pc, otherPc, booking, id, path, photo } = await begin(t);
  await pc.post(`${path}/photos`, photo('front'));
  await pc.post(`${path}/photos`, { ...photo('front'), accuracyM: 8 });
  const resumed = await pc.post('/verifications', { bookingId: booking.id });
  assert.deepEqual([resumed.id, resumed.photos.map(({ accuracyM }) => accuracyM)], [id, [8]]);
  assert.equal((await pc.get('/timeline?entity=verification_photo')).items.length, 2);
  await otherPc.refused(404, 'GET', path);
});

test('a cancelled booking is not verified, nor is any by an admin or another outlet', async (t) => {
  const { pc, admin, otherPc } = await startTestServer({ t });
  const body = { bookingId: (await book(pc)).id };
  await admin.refused(403, 'POST', '/verifications', body);
  await otherPc.refused(404, 'POST', '/verifications', body);
  await pc.post(`/bookings/${body.bookingId}/cancel`, { reason: 'Customer withdrew' });
  await pc.refused(409, 'POST', '/verifications', body);
});
