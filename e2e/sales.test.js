import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountsByRule, book, correct, discount, setUpDiscounts } from '../server/testing/sales.js';
import {
  chooseAction,
  enterBooking,
  enterDelivery,
  enterPayment,
  fillBooking,
  line,
  openTab,
  saveForm,
} from './steps/sales.js';
import { submitVerification, takeVerificationPhotos, YARD } from './steps/verification.js';
import {
  assertAccessible,
  button,
  field,
  loseSignal,
  openFromMenu,
  startApp,
  text,
} from './support/index.js';

const see = (page, wanted) => text(page, wanted).waitFor();
const onlyBooking = async (user) => user.get(`/bookings/${(await user.get('/bookings')).items[0].id}`);

/** A PC's page on a booking made with `overrides`, which totals 10,00,000 unless they say otherwise. */
async function openBooking(t, overrides) {
  const app = await startApp(t);
  await setUpDiscounts(app);
  const booking = await book(app.pc, overrides);
  const page = await app.open(app.pc, { path: `bookings/${booking.id}`, geolocation: YARD });
  await see(page, 'Payments');
  return { ...app, booking, page };
}

test('acceptance 5: a delivery 1,000 above its booking raises a priority price variance', async (t) => {
  const { pc, open } = await startApp(t);
  const page = await open(pc);
  await enterBooking(page, { prices: { 'Ex-showroom': '9,60,000', Insurance: 40_000 } });
  await enterDelivery(page, { prices: { Insurance: 41_000 } });
  await see(page, 'Price variance +₹1,000');
  await see(page, 'Verification missing');
  await assertAccessible(page);

  await button(page, /1 observation/).click();
  await button(page, /Price variance/).waitFor();
  const [{ rule, priority, amount }, ...others] = (await onlyBooking(pc)).observations;
  assert.deepEqual([rule, priority, amount, others], ['price_variance', 'priority', 1000, []]);
});

test('acceptance 6: an exchange delivered 10% under its valuation shows red and is raised', async (t) => {
  const { pc, open } = await startApp(t);
  const page = await open(pc);
  await enterBooking(page, { exchange: { oldVehicle: 'Alto 2016', bookedValuation: 300_000 } });
  await enterDelivery(page, { exchange: { status: 'Confirmed', finalValuation: 270_000 } });
  await openTab(page, 'Exchange');

  const variance = page.getByRole('alert').getByText('Variance −₹30,000 (−10%)');
  const colour = await variance.evaluate((element) => getComputedStyle(element).color);
  const [red, green, blue] = colour.match(/\d+/g).map(Number);
  assert.ok(red > 3 * Math.max(green, blue), colour);
  await assertAccessible(page);
  assert.deepEqual(amountsByRule(await onlyBooking(pc)), { exchange_variance: 30_000 });
});

test('acceptance 11: a delivery saved offline is queued, then sent and audited', async (t) => {
  const { pc, page } = await openBooking(t);
  await loseSignal(page);
  await enterDelivery(page, { prices: { Insurance: 42_000 } });
  await button(page, /Delivery.*Pending/).waitFor();
  assert.equal((await onlyBooking(pc)).status, 'booked');

  await page.context().setOffline(false);
  await button(page, /1 observation/).waitFor();
  const delivered = await onlyBooking(pc);
  assert.deepEqual([delivered.status, amountsByRule(delivered)], ['delivered', { price_variance: 2000 }]);
});

test('with no signal, each discount shows what is allowed and what saving would raise', async (t) => {
  const app = await startApp(t);
  await setUpDiscounts(app);
  await app.admin.post('/prices', {
    model: 'Aria',
    variant: 'ZX',
    exShowroom: 1_000_000,
    validFrom: '2020-01-01',
  });
  const page = await app.open(app.pc, { path: 'bookings/new' });
  const discounts = [
    { kind: 'Sales', amount: 20_000, approvedBy: 'Manager' },
    { kind: 'Buffer', amount: 4000, approvedBy: 'Manager' },
    { kind: 'Loyalty', amount: 1000, approvedBy: 'Manager' },
  ];
  await fillBooking(page, { prices: {}, discounts, vas: [{ kind: 'Extended warranty', amount: 9000 }] });
  await button(page, 'Use list price ₹10,00,000').click();
  await see(page, 'Saving would raise nothing');
  await see(page, 'Due ₹9,84,000');
  await see(line(page, 'Loyalty discount'), 'Not checked');

  await loseSignal(page);
  await field(line(page, 'Sales discount'), 'Amount').fill('23000');
  await see(line(page, 'Sales discount'), 'Allowed ₹20,000 · ₹3,000 over');
  await see(line(page, 'Buffer discount'), 'Manager may approve ₹5,000 a car');
  await see(page, 'Discount over limit · ₹3,000');
  await see(page, 'Unauthorized discount · ₹2,000');
  await assertAccessible(page);

  await saveForm(page, 'Save booking');
  await page.context().setOffline(false);
  await button(page, /2 observations/).waitFor();
  const raised = amountsByRule(await onlyBooking(app.pc));
  assert.deepEqual(raised, { discount_over_limit: 3000, unauthorized_discount: 2000 });
  for (const [tab, shown] of [
    ['Discounts', '2.8% of list price'],
    ['VAS', '₹9,000'],
  ]) {
    await openTab(page, tab);
    await see(page, shown);
    await assertAccessible(page);
  }
});

test('a half-filled booking survives a reload, and is forgotten once saved', async (t) => {
  const { pc, open } = await startApp(t);
  const page = await open(pc, { path: 'bookings/new' });
  await fillBooking(page, { vas: [{ kind: 'Accessory', description: 'Floor mats', amount: 2345 }] });
  await page.waitForFunction(() =>
    Object.values(localStorage).some((kept) => kept.includes('"amount":2345')),
  );
  await page.reload();

  await see(page, 'Due ₹10,02,345');
  await saveForm(page, 'Save booking');
  assert.equal((await onlyBooking(pc)).vasLines[0].description, 'Floor mats');
  await openFromMenu(page, 'Bookings');
  await button(page, 'New booking').click();
  assert.equal(await field(page, 'Customer name').inputValue(), '');
});

test('a correction needs a reason, keeps the earlier revision and never hides the breach', async (t) => {
  const { pc, page } = await openBooking(t, { discountLines: [discount('buffer', 8000, 'GM')] });
  await chooseAction(page, 'Correct booking');
  await field(line(page, 'Buffer discount'), 'Amount').fill('5000');
  await button(page, 'Save correction').click();
  await see(page, 'Give a reason');
  await field(page, 'Reason').fill('Misread the deal sheet');
  await saveForm(page, 'Save correction');

  await openTab(page, 'Timeline');
  for (const shown of ['Reason: Misread the deal sheet', '₹8,000 · GM', '₹5,000 · GM'])
    await see(page, shown);
  await assertAccessible(page);
  await page.getByRole('radio', { name: 'Revisions' }).click();
  await button(page, /^Revision 1/).click();
  await see(page.getByRole('dialog'), '₹8,000 · GM');
  const [{ status, corrected }] = (await onlyBooking(pc)).observations;
  assert.deepEqual([status, corrected], ['open', true]);
});

test("a correction does not overwrite another person's without asking", async (t) => {
  const { pc, tl, booking, page } = await openBooking(t);
  await chooseAction(page, 'Correct booking');
  await field(page, 'Reason').fill('Tax was wrong');
  await correct(tl, booking, { customerName: 'Asha R. Rao' });
  await button(page, 'Save correction').click();
  await button(page, 'Load latest').click();

  await field(page, 'Tax').fill('91000');
  await field(page, 'Reason').fill('Tax was wrong');
  await saveForm(page, 'Save correction');
  const { customerName, due, revision } = await onlyBooking(pc);
  assert.deepEqual([customerName, due, revision], ['Asha R. Rao', 1_001_000, 3]);
});

test('payments, refunds and voids move the balance, and a third party is raised', async (t) => {
  const { pc, page } = await openBooking(t);
  await enterPayment(page, { amount: '50,000' });
  await enterPayment(page, { amount: 200_000, mode: 'UPI', payerName: 'Vikram Rao' });
  await enterPayment(page, { amount: 5000, refund: true });
  await see(page, '₹7,55,000');

  await button(page, 'Void ₹50,000').click();
  await field(page, 'Reason').fill('Entered on the wrong booking');
  await button(page, 'Void payment').click();
  await see(page, 'Payment voided');
  await see(page, '₹8,05,000');
  const booking = await onlyBooking(pc);
  assert.deepEqual([booking.paid, amountsByRule(booking)], [195_000, { third_party_payment: 200_000 }]);
  await button(page, 'Add payment or refund').click();
  await button(page, 'In full: ₹8,05,000').waitFor();
  await assertAccessible(page);
});

test('a cancelled booking keeps its data, and is still found', async (t) => {
  const { pc, page } = await openBooking(t);
  await book(pc, { customerName: 'Imran Khan' });
  await chooseAction(page, 'Cancel booking');
  await field(page, 'Reason').fill('Loan refused');
  await button(page, 'Cancel booking').click();
  await see(page, 'Booking cancelled');
  await see(page, '₹8,50,000');
  assert.equal(await button(page, 'Record delivery').count(), 0);

  await openFromMenu(page, 'Bookings');
  await button(page, /Imran Khan/).waitFor();
  await field(page, 'Number, name or VIN').fill('SHA r');
  await button(page, /Imran Khan/).waitFor({ state: 'detached' });
  await button(page, /Asha Rao.*Cancelled/).waitFor();
  await assertAccessible(page);
});

test('a whole sale entered offline waits behind its refused booking, which reopens for correction', async (t) => {
  const { pc, page, booking } = await openBooking(t);
  await loseSignal(page);
  await enterBooking(page, { bookingNo: booking.bookingNo, customerName: 'Imran Khan' });
  await enterPayment(page, { amount: 400_000 });
  await enterDelivery(page, { prices: { Other: 900 } });
  await openFromMenu(page, 'Bookings');
  await button(page, /Imran Khan.*₹4,00,000 paid of ₹10,00,900.*Pending.*Verification missing/).click();
  await button(page, 'Verify vehicle').click();
  await takeVerificationPhotos(page);
  await submitVerification(page);

  await page.context().setOffline(false);
  await button(page, /Booking.*Needs correcting/).click();
  await see(page, 'already has a booking numbered');
  await field(page, 'Booking number').fill('BK-77');
  await saveForm(page, 'Save booking');
  await button(page, /1 observation/).waitFor();
  await button(page, /^Verification/).waitFor({ state: 'hidden' });
  const { bookingNo, verified, balance } = await onlyBooking(pc);
  assert.deepEqual([bookingNo, verified, balance], ['BK-77', true, 600_900]);
});

test('a booking that was never opened on this device can be found and delivered with no signal', async (t) => {
  const { pc, tl, open } = await startApp(t);
  await book(tl);
  const page = await open(pc);
  await page.waitForFunction(() => Object.values(localStorage).some((kept) => kept.includes('Asha Rao')));
  await loseSignal(page);
  await openFromMenu(page, 'Bookings');
  await field(page, 'Number, name or VIN').fill('asha');
  await button(page, /Asha Rao/).click();
  await enterDelivery(page);
  await page.context().setOffline(false);
  await button(page, /^Delivery/).waitFor({ state: 'detached' });
  assert.equal((await onlyBooking(pc)).status, 'delivered');
});
