import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fixedReader } from '../server/recognition/index.js';
import { book } from '../server/testing/sales.js';
import { confirmGatePass, uploadGatePass } from './steps/gatePasses.js';
import { enterBooking, enterDelivery, enterPayment, fillBooking, saveForm } from './steps/sales.js';
import { submitVerification, takeVerificationPhotos, YARD } from './steps/verification.js';
import {
  assertAccessible,
  button,
  field,
  fixture,
  loseSignal,
  openFromMenu,
  screenshot,
  signIn,
  startApp,
  text,
} from './support/index.js';

const HOUR_MS = 3_600_000;
const GATE_PASS = 'ruled-table.pdf';

/** Closes the app, and opens it again on the same device. */
async function restart(page) {
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto('/');
  return reopened;
}

/** The writes that the server accepts from now on, by the last word of their paths. */
function watchWrites(page) {
  const accepted = [];
  page.on('response', (response) => {
    const action = response.url().split('/').at(-1);
    const isWork = response.request().method() === 'POST' && !['login', 'refresh', 'read'].includes(action);
    if (isWork && response.ok()) accepted.push(action);
  });
  return accepted;
}

test('a whole day with no signal and an expired token arrives once, in order, and is audited', async (t) => {
  const { pc, open, advanceClock } = await startApp(t, { camera: fixture('dsr/ruled-table.jpg') });
  const { vin, customerName } = await fixedReader.readGatePass();
  const observation = await pc.post('/observations', {
    bookingId: (await book(pc)).id,
    description: 'Mats fitted with no bill',
  });

  let page = await open(pc, { geolocation: YARD, serviceWorkers: 'allow' });
  async function openThread() {
    await openFromMenu(page, 'Observations');
    await button(page, /Mats fitted/).click();
    await field(page, 'Comment').waitFor();
  }
  await openThread();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await loseSignal(page);
  advanceClock(13 * HOUR_MS);

  page = await restart(page);
  await text(page, 'Offline').waitFor();
  await enterBooking(page, { bookingNo: 'BK-DAY', customerName, vin });
  await enterPayment(page, { amount: 400_000 });
  await enterDelivery(page, { prices: { Other: 1000 } });
  await button(page, 'Verify vehicle').click();
  await takeVerificationPhotos(page);
  await submitVerification(page);
  await openFromMenu(page, 'DSRs');
  await page.waitForURL(/dsrs/);
  for (const step of ['Capture DSR', 'Take photo', 'Use photo']) await button(page, step).click();
  await text(page, 'DSR photo for').waitFor();
  await uploadGatePass(page, GATE_PASS);
  await text(page, `Gate pass ${GATE_PASS}`).waitFor();
  await openThread();
  await field(page, 'Comment').fill('Billed this evening');
  await button(page, 'Send comment').click();
  await text(page, '15 waiting to send').waitFor();

  page = await restart(page);
  await button(page, /15 waiting to send/).click();
  await text(page, 'Delivery: BK-DAY').waitFor();
  await assertAccessible(page);
  await screenshot(page, 'outbox');

  const accepted = watchWrites(page);
  await page.context().setOffline(false);
  await text(page, 'Your session has ended').waitFor();
  assert.deepEqual(accepted, []);
  await signIn(page, pc);
  await text(page, 'Nothing is waiting').waitFor();

  const sevenPhotos = Array(7).fill(['media', 'photos']).flat();
  const sale = ['bookings', 'payments', 'delivery', 'verifications', ...sevenPhotos, 'submit'];
  assert.deepEqual(accepted, [...sale, 'media', 'capture', 'media', 'gatepasses', 'comments']);

  await openFromMenu(page, 'Gate passes');
  await button(page, new RegExp(customerName)).click();
  await confirmGatePass(page);

  const listed = async (path, pick) => (await pc.get(path)).items.map(pick);
  const [id] = await listed('/bookings?q=BK-DAY', (booking) => booking.id);
  assert.deepEqual(await listed('/bookings?q=BK-DAY', ({ status }) => status), ['gated_out']);
  assert.deepEqual(await listed('/payments', ({ amount }) => amount), [400_000]);
  assert.deepEqual(await listed(`/observations?bookingId=${id}`, ({ rule }) => rule), ['price_variance']);
  assert.deepEqual(await listed('/verifications', ({ photos }) => photos.length), [7]);
  assert.deepEqual(await listed('/dsrs', ({ status }) => status), ['draft']);
  assert.equal((await pc.get(`/observations/${observation.id}`)).comments.length, 1);
});

test('a server fault is retried three times, then Retry leads to a refusal that can be corrected', async (t) => {
  const { pc, open } = await startApp(t);
  const { bookingNo } = await book(pc);
  const page = await open(pc);
  let tries = 0;
  await page.route('/bookings', (route) =>
    route.request().method() === 'POST' && ++tries <= 4 ? route.fulfill({ status: 502 }) : route.continue(),
  );
  await enterBooking(page, { bookingNo });
  await button(page, /1 not sent/).click();
  await text(page, 'error 502').waitFor();
  assert.equal(tries, 4);

  await button(page, 'Retry').click();
  await button(page, 'Correct').waitFor();
  await assertAccessible(page);
  await screenshot(page, 'outbox-parked');
  await button(page, 'Correct').click();
  await field(page, 'Booking number').fill('BK-FREE');
  await saveForm(page, 'Save booking');
  assert.equal((await pc.get('/bookings?q=BK-FREE')).items.length, 1);
});

test('a full disk is said plainly, and the form keeps what was typed', async (t) => {
  const { pc, open } = await startApp(t);
  const page = await open(pc, { path: 'bookings/new' });
  await fillBooking(page);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.freeSpace = () => (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save booking').click();
  await text(page, 'Its storage may be full').waitFor();

  await page.evaluate(() => void window.freeSpace());
  await saveForm(page, 'Save booking');
  assert.equal((await pc.get('/bookings')).items.length, 1);
});

test('a save that fails brings the first error into view', async (t) => {
  const { pc, open } = await startApp(t);
  const page = await open(pc, { path: 'bookings/new' });
  await field(page, 'A vehicle is traded in').click();
  await button(page, 'Save booking').click();
  const error = await text(page, 'Enter the booking number').elementHandle();
  await page.waitForFunction((element) => element.getBoundingClientRect().top > 56, error);
  await screenshot(page, 'form-errors');
});
