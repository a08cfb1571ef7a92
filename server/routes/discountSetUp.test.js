import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#core/days.js';
import { startTestServer } from '../testing/index.js';
import { amountsByRule, book, correct, deliver, discount, setUpDiscounts } from '../testing/sales.js';

async function start(t) {
  const server = await startTestServer({ t });
  await setUpDiscounts(server);
  const daysAgo = (count) => addDays(server.today(), -count);
  const addScheme = (scheme) =>
    server.admin.post('/schemes', { kind: 'loyalty', validFrom: daysAgo(100), ...scheme });
  return { ...server, daysAgo, addScheme };
}

const loyalty = (amount, proofRef) => ({ discountLines: [discount('loyalty', amount, 'GM', proofRef)] });
const allowedLoyalty = ({ audit }) => audit.kinds.find(({ kind }) => kind === 'loyalty').allowedAmount;
const reasonsOf = ({ observations }) => observations.flatMap(({ reasons }) => reasons).join(' ');

test('the most specific scheme wins, and then the latest start', async (t) => {
  const { pc, outlet, addScheme, daysAgo } = await start(t);
  const steps = [
    { maxAmount: 9000 },
    { maxAmount: 8000, validFrom: daysAgo(5) },
    { maxAmount: 7000, outletId: outlet.id },
    { maxAmount: 6000, model: 'aria' },
    { maxAmount: 0, model: 'Aria', variant: 'zx', validFrom: daysAgo(200) },
  ];
  for (const scheme of steps) {
    await addScheme(scheme);
    assert.equal(allowedLoyalty(await book(pc)), scheme.maxAmount);
  }
  assert.deepEqual(amountsByRule(await book(pc, loyalty(100))), { discount_over_limit: 100 });
});

test('a kind that has schemes, but none in force for the car, allows nothing', async (t) => {
  const { pc, otherOutlet, addScheme } = await start(t);
  await addScheme({ maxAmount: 9000, outletId: otherOutlet.id });
  const booking = await book(pc, loyalty(4000));
  assert.deepEqual(amountsByRule(booking), { discount_over_limit: 4000 });
  assert.match(reasonsOf(booking), /no loyalty scheme in force/);
});

test("a delivery keeps its booking date's better scheme and price for 30 days", async (t) => {
  const { pc, admin, addScheme, daysAgo, today } = await start(t);
  await addScheme({ maxAmount: 10_000, validTo: daysAgo(10) });
  await addScheme({ maxAmount: 4000, validFrom: daysAgo(9) });
  const car = { model: 'Aria', variant: 'ZX' };
  await admin.post('/prices', { ...car, exShowroom: 850_000, validFrom: daysAgo(100) });
  await admin.post('/prices', { ...car, exShowroom: 870_000, validFrom: daysAgo(9) });

  async function deliveredAfter(days) {
    const booking = await book(pc, { bookingDate: daysAgo(days), ...loyalty(10_000) });
    return amountsByRule(await deliver(pc, booking, { deliveryDate: today() }));
  }
  assert.deepEqual(await deliveredAfter(30), {});
  assert.deepEqual(await deliveredAfter(31), { discount_over_limit: 6000, hidden_discount: 20_000 });
});

test("a delivery takes its own date's scheme where that is better", async (t) => {
  const { pc, addScheme, daysAgo, today } = await start(t);
  await addScheme({ maxAmount: 4000 });
  await addScheme({ maxAmount: 10_000, validFrom: daysAgo(2) });
  const booking = await book(pc, { bookingDate: daysAgo(10) });
  assert.deepEqual(
    (await deliver(pc, booking, { deliveryDate: today(), ...loyalty(10_000) })).observations,
    [],
  );
});

test('a lapsed approver, or one of another outlet, does not count', async (t) => {
  const { pc, admin, outlet, otherOutlet, daysAgo } = await start(t);
  const approver = { title: 'Manager', limit: 50_000 };
  await admin.post('/approvers', { ...approver, name: 'Past', outletIds: [outlet.id], validTo: daysAgo(1) });
  await admin.post('/approvers', { ...approver, name: 'South', outletIds: [otherOutlet.id] });
  const approvedBy = (name, more) => book(pc, { discountLines: [discount('sales', 7000, name)], ...more });

  assert.match(reasonsOf(await approvedBy('Past')), /names Past, who had no authority/);
  assert.match(reasonsOf(await approvedBy('South')), /only for another outlet/);
  assert.deepEqual((await approvedBy('Past', { bookingDate: daysAgo(1) })).observations, []);
});

test('a required proof must be given, and belongs to the customer who used it first', async (t) => {
  const { pc, otherPc, addScheme } = await start(t);
  await addScheme({ maxAmount: 10_000, needsProof: true });
  assert.deepEqual(amountsByRule(await book(pc, loyalty(6000))), { unauthorized_discount: 6000 });

  const first = await book(pc, loyalty(6000, 'RC 123'));
  const sameCustomer = await book(pc, { customerName: 'ASHA  RAO', ...loyalty(6000, 'rc123') });
  assert.deepEqual([...first.observations, ...sameCustomer.observations], []);

  const borrowed = { customerName: 'Dev Shah', ...loyalty(5000, 'rc123') };
  assert.match(reasonsOf(await book(pc, borrowed)), new RegExp(`on booking ${first.bookingNo}`));
  const elsewhere = await book(otherPc, borrowed);
  assert.deepEqual(amountsByRule(elsewhere), { unauthorized_discount: 5000 });
  assert.match(reasonsOf(elsewhere), /at another outlet/);
  assert.doesNotMatch(JSON.stringify(elsewhere), new RegExp(`${first.bookingNo}|Asha`));

  assert.deepEqual((await deliver(pc, first)).observations, []);
});

test('a cancelled booking frees its proof', async (t) => {
  const { pc, addScheme } = await start(t);
  await addScheme({ maxAmount: 10_000, needsProof: true });
  const first = await book(pc, loyalty(6000, 'V-9'));
  await pc.post(`/bookings/${first.id}/cancel`, { reason: 'Loan refused' });
  assert.deepEqual((await book(pc, { customerName: 'Dev Shah', ...loyalty(6000, 'V-9') })).observations, []);
});

test('adding set-up checks again the open observations that it covers, and no others', async (t) => {
  const { pc, admin, outlet, addScheme, daysAgo } = await start(t);
  const car = { model: 'Aria', variant: 'ZX' };
  await admin.post('/prices', { ...car, exShowroom: 900_000, validFrom: daysAgo(100) });
  const booking = await book(pc, { discountLines: [discount('sales', 30_000, 'New Head')] });
  async function corrected() {
    const { observations } = await pc.get(`/bookings/${booking.id}`);
    assert.equal(observations.length, 3);
    return observations.filter((each) => each.corrected).map(({ rule }) => rule);
  }

  await addScheme({ kind: 'sales', maxAmount: 30_000, model: 'Other' });
  assert.deepEqual(await corrected(), []);
  await addScheme({ kind: 'sales', maxAmount: 30_000, model: 'Aria' });
  assert.deepEqual(await corrected(), ['discount_over_limit']);
  await admin.post('/approvers', { name: 'New Head', title: 'Head', outletIds: [outlet.id], limit: 1 });
  assert.equal((await corrected()).length, 2);
  await admin.post('/prices', { ...car, exShowroom: 850_000, validFrom: daysAgo(1) });
  assert.equal((await corrected()).length, 3);
});

test('after resolution the same facts raise nothing, and a higher amount raises again', async (t) => {
  const { pc, tl } = await start(t);
  const buffer = (amount) => ({ discountLines: [discount('buffer', amount, 'GM')] });
  const booking = await book(pc, buffer(8000));
  await tl.post(`/observations/${booking.observations[0].id}/resolve`, { comment: 'Agreed with the GM' });

  const delivered = await deliver(pc, await correct(pc, booking, { customerName: 'Asha R' }));
  assert.deepEqual(delivered.observations, []);
  const again = await deliver(pc, delivered, {
    ...buffer(9000),
    reason: 'More',
    revision: delivered.revision,
  });
  assert.deepEqual(amountsByRule(again), { unauthorized_discount: 4000 });
});
