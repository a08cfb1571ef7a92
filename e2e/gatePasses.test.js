import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReader } from '../server/recognition/index.js';
import { book, deliver } from '../server/testing/sales.js';
import { confirmGatePass, printedOn, uploadGatePass } from './steps/gatePasses.js';
import {
  assertAccessible,
  button,
  DESKTOP,
  field,
  loseSignal,
  openFromMenu,
  screenshot,
  startApp,
  text,
} from './support/index.js';

const PDF = 'ruled-table.pdf';
const { vin, chassisNo, customerName } = printedOn(PDF);
const OTHER_VIN = 'MA3EWDE1S00654321';

const startWithReader = (t) => startApp(t, { reader: createReader({ threads: 1 }) });
const result = (page, name) => page.getByRole('heading', { name, exact: true }).waitFor();

test('acceptance 3: a gate pass with a booked VIN is Matched, and the booking is gated out', async (t) => {
  const { pc, open } = await startWithReader(t);
  const booking = await deliver(pc, await book(pc, { vin }));
  const page = await open(pc);
  await uploadGatePass(page, PDF);

  const labels = ['VIN', 'Chassis number', 'Gate-out date', 'Gate-out time', 'Customer name'];
  const shown = await Promise.all(labels.map((label) => field(page, label).inputValue()));
  assert.deepEqual(shown, [vin, chassisNo, '2026-10-30', '18:45', customerName]);
  await assertAccessible(page);
  await screenshot(page, 'gate-pass-confirm');
  await confirmGatePass(page);

  await result(page, 'Matched');
  await text(page, booking.bookingNo).waitFor();
  await text(page, 'Verification missing').waitFor();
  await assertAccessible(page);
  await screenshot(page, 'gate-pass-matched');
  assert.equal((await pc.get(`/bookings/${booking.id}`)).status, 'gated_out');
  assert.equal((await pc.get('/gatepasses')).items[0].manual, false);
});

test('acceptance 4: a gate pass whose VIN no booking has is Unmatched, and no booking changes', async (t) => {
  const { pc, open } = await startWithReader(t);
  await deliver(pc, await book(pc, { vin: OTHER_VIN }));
  const before = await pc.get('/bookings');
  const page = await open(pc);
  await uploadGatePass(page, PDF);
  await confirmGatePass(page);

  await result(page, 'Unmatched');
  assert.deepEqual(await pc.get('/bookings'), before);

  await openFromMenu(page, 'Home');
  await button(page, /^1 Unmatched gate pass/).click();
  await text(page, vin).waitFor();
  await assertAccessible(page);
  await screenshot(page, 'gate-pass-list');
});

test('a VIN that two bookings share is a Conflict, shown with its observation', async (t) => {
  const { pc, open } = await startWithReader(t);
  await Promise.all([book(pc, { vin: OTHER_VIN }), book(pc, { vin: OTHER_VIN })]);
  const page = await open(pc, { viewport: DESKTOP });
  await uploadGatePass(page, PDF);
  await confirmGatePass(page);
  await button(page, 'Correct or match again').click();
  await field(page, 'VIN').fill(OTHER_VIN);
  await confirmGatePass(page);

  await result(page, 'Conflict');
  await text(page, `share VIN ${OTHER_VIN}`).waitFor();
  await result(page, 'As read from the PDF');
  await screenshot(page, 'gate-pass-conflict');
});

test('a locked, broken or VIN-less PDF says why, and its typed values are flagged manual', async (t) => {
  const { pc, open } = await startWithReader(t);
  const page = await open(pc);
  const reasons = {
    'locked.pdf': 'locked with a password',
    'truncated.pdf': 'damaged',
    'no-vin.pdf': 'No VIN could be read',
  };

  for (const [serial, [file, reason]] of Object.entries(reasons).entries()) {
    const booking = await deliver(pc, await book(pc, { vin: `MA3EWDE1S0000000${serial}` }));
    await uploadGatePass(page, file);
    await text(page, reason).waitFor();
    await button(page, 'Confirm').click();
    await text(page, 'Enter the VIN or the chassis number').waitFor();
    await screenshot(page, 'gate-pass-typed');

    await field(page, 'VIN').fill(`ma3-ewde1s 0000000${serial}`);
    await field(page, 'Gate-out date').fill('2026-01-05');
    await field(page, 'Gate-out time').fill('16:00');
    await confirmGatePass(page);
    await result(page, 'Matched');
    await text(page, 'Manual').waitFor();
    const [pass] = (await pc.get(`/gatepasses?bookingId=${booking.id}`)).items;
    assert.deepEqual([pass.manual, pass.gateOutAt], [true, '2026-01-05T10:30:00.000Z']);
  }
});

test('a PDF added offline is read later, and a confirmation made offline is matched later', async (t) => {
  const { pc, open } = await startWithReader(t);
  await deliver(pc, await book(pc, { vin }));
  const page = await open(pc);
  await text(page, 'Unmatched gate passes').waitFor();
  await loseSignal(page);
  await uploadGatePass(page, PDF);
  await button(page, new RegExp(`Gate pass ${PDF}.*Pending`)).waitFor();

  await page.context().setOffline(false);
  await button(page, new RegExp(`${customerName}.*To confirm`)).click();
  await field(page, 'VIN').waitFor();
  await loseSignal(page);
  await confirmGatePass(page);
  await result(page, 'Not matched yet');
  await screenshot(page, 'gate-pass-queued');
  assert.equal((await pc.get('/gatepasses')).items[0].matchStatus, null);

  await page.context().setOffline(false);
  await result(page, 'Matched');
});
