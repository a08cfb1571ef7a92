import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '#core/days.js';
import { startTestServer } from '../testing/index.js';
import { amountsByRule, book, deliver, discount, pay, paymentBody } from '../testing/sales.js';

const voidIt = (user, payment) => user.post(`/payments/${payment.id}/void`, { reason: 'Entered twice' });

test('due, paid and balance follow the lines, the trade-in, refunds and voids', async (t) => {
  const { pc } = await startTestServer({ t });
  const booking = await book(pc, {
    discountLines: [discount('sales', 20_000, 'GM')],
    vasLines: [{ kind: 'rsa', description: 'Two years', amount: 2000, billed: false }],
    exchange: { oldVehicle: 'Hatch 2018', bookedValuation: 300_000 },
  });
  assert.equal(booking.due, 980_000);

  await pay(pc, booking, { amount: '₹1,25,000.50' });
  await pay(pc, booking, { amount: 5000, refund: true });
  await voidIt(pc, await pay(pc, booking));
  const { due, paid, balance, payments } = await deliver(pc, booking);
  assert.deepEqual([due, paid, balance, payments.length], [682_000, 120_000.5, 561_999.5, 3]);
});

test('each third-party payment raises its own observation, which a void marks corrected', async (t) => {
  const { pc } = await startTestServer({ t });
  const booking = await book(pc);
  assert.deepEqual((await pay(pc, booking)).observations, []);
  const first = await pay(pc, booking, { thirdParty: true, payerName: 'Ravi Traders' });
  assert.deepEqual(amountsByRule(first), { third_party_payment: 25_000 });
  assert.equal(first.observations[0].priority, 'priority');
  await pay(pc, booking, { thirdParty: true, payerName: 'Ravi Traders' });

  const { observations, voidedAt } = await voidIt(pc, first);
  assert.ok(voidedAt);
  assert.deepEqual(observations.map(({ corrected }) => corrected).sort(), [false, true]);
  await pc.refused(409, 'POST', `/payments/${first.id}/void`, { reason: 'Again' });
});

test('a balance after the NDC is a hidden discount, checked again at each payment', async (t) => {
  const { pc, today } = await startTestServer({ t });
  const booking = await deliver(pc, await book(pc), { ndcDate: today() });
  assert.deepEqual([booking.observations, booking.audit.ndc.status], [[], 'not_checked']);

  assert.deepEqual(amountsByRule(await pay(pc, booking, { amount: 900_000 })), { hidden_discount: 100_000 });
  assert.deepEqual(amountsByRule(await pay(pc, booking, { amount: 99_499 })), { hidden_discount: 501 });
  const last = await pay(pc, booking, { amount: 1 });
  assert.equal(last.observations[0].corrected, true);
  assert.equal((await voidIt(pc, last)).observations[0].corrected, false);
});

test('payments are listed by booking, day, mode and whether they are voided', async (t) => {
  const { pc, otherPc, today } = await startTestServer({ t });
  const booking = await book(pc);
  const cash = await pay(pc, booking);
  const card = await pay(pc, booking, { mode: 'card', paidOn: addDays(today(), -1) });
  await voidIt(pc, card);
  const idsOf = async (path, user = pc) => (await user.get(path)).items.map(({ id }) => id);

  assert.deepEqual(await idsOf(`/bookings/${booking.id}/payments`), [card.id, cash.id]);
  assert.deepEqual(await idsOf(`/payments?paidOn=${today()}`), [cash.id]);
  assert.deepEqual(await idsOf('/payments?mode=card'), [card.id]);
  assert.deepEqual(await idsOf('/payments?voided=false'), [cash.id]);
  assert.deepEqual(await idsOf(`/payments?bookingId=${booking.id}`, otherPc), []);
  await otherPc.refused(404, 'GET', `/payments/${cash.id}`);
  await otherPc.refused(404, 'POST', `/payments/${cash.id}/void`, { reason: 'Not mine' });
});

test('a repeated payment is saved once, and a bad one is refused at its field', async (t) => {
  const { pc, today } = await startTestServer({ t });
  const booking = await book(pc);
  const id = randomUUID();
  assert.deepEqual(await pay(pc, booking, { id }), await pay(pc, booking, { id }));
  assert.equal((await pc.get(`/bookings/${booking.id}`)).paid, 25_000);

  const faults = [{ amount: 0 }, { amount: -5 }, { amount: '12,5' }, { mode: 'barter' }, { payerName: ' ' }];
  for (const fault of [...faults, { paidOn: addDays(today(), 1) }]) {
    const { fields } = await pc.refused(
      400,
      'POST',
      `/bookings/${booking.id}/payments`,
      paymentBody(booking, fault),
    );
    assert.deepEqual(Object.keys(fields), Object.keys(fault));
  }
});
