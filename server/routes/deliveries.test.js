import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#core/days.js';
import { startTestServer } from '../testing/index.js';
import { amountsByRule, book, correct, deliver, deliveryBody, priceLines } from '../testing/sales.js';

const pathOf = (booking) => `/bookings/${booking.id}/delivery`;
const vas = (kind, description, amount, more) => ({ kind, description, amount, billed: true, ...more });

test('the delivered price may differ by the threshold, either way, and no more', async (t) => {
  const { pc } = await startTestServer({ t });
  const raisedBy = async (extra) => deliver(pc, await book(pc), { priceLines: priceLines(extra) });
  assert.deepEqual((await raisedBy(500)).observations, []);
  assert.deepEqual((await raisedBy(-500)).observations, []);
  assert.deepEqual(amountsByRule(await raisedBy(500.01)), { price_variance: 500.01 });
  assert.deepEqual(amountsByRule(await raisedBy(-501)), { price_variance: 501 });

  const { status, observations } = await raisedBy(1000);
  const { priority, expected, actual } = observations[0];
  assert.deepEqual(
    [status, priority, expected, actual],
    ['delivered', 'priority', '₹10,00,000', '₹10,01,000'],
  );
});

test('an exchange is settled at delivery, and its variance judged as a percentage', async (t) => {
  const { pc } = await startTestServer({ t });
  const bookAt = (bookedValuation) => book(pc, { exchange: { oldVehicle: 'Hatch 2018', bookedValuation } });
  async function settled(bookedValuation, finalValuation, status = 'confirmed') {
    const answer = await deliver(pc, await bookAt(bookedValuation), { exchange: { status, finalValuation } });
    return [answer.exchange.variance, answer.exchange.variancePct, amountsByRule(answer)];
  }
  assert.deepEqual(await settled(300_000, 270_000), [-30_000, -10, { exchange_variance: 30_000 }]);
  assert.deepEqual(await settled(300_000, 315_000), [15_000, 5, {}]);
  assert.deepEqual((await settled(300_000, 315_000.01))[2], { exchange_variance: 15_000.01 });
  assert.deepEqual(await settled(300_000, 0), [-300_000, -100, { exchange_variance: 300_000 }]);
  assert.deepEqual(await settled(0, 50_000), [50_000, null, {}]);
  assert.deepEqual(await settled(300_000, undefined, 'dropped'), [null, null, {}]);

  const booking = await bookAt(300_000);
  assert.equal(booking.exchange.status, 'pending');
  for (const exchange of [undefined, { status: 'pending' }, { status: 'confirmed' }]) {
    await pc.refused(400, 'POST', pathOf(booking), deliveryBody(booking, { exchange }));
  }
});

test('VAS that is unbilled, left out or free is raised; a dropped line is not', async (t) => {
  const { pc } = await startTestServer({ t });
  const mats = vas('accessory', 'Floor mats', 3000);
  const warranty = vas('extended_warranty', 'Five years', 18_000);
  const outcome = async (vasLines) =>
    deliver(pc, await book(pc, { vasLines: [mats, warranty] }), { vasLines });
  const amounts = async (vasLines) => amountsByRule(await outcome(vasLines));

  assert.deepEqual(
    await amounts([
      { ...warranty, description: 'EW' },
      { ...mats, description: 'floor  MATS' },
    ]),
    {},
  );
  assert.deepEqual(await amounts([]), { unbilled_accessory: 3000, hidden_discount: 18_000 });
  assert.deepEqual(await amounts([mats, { ...warranty, billed: false }]), { hidden_discount: 18_000 });
  assert.deepEqual(await amounts([{ ...mats, amount: 0 }, warranty]), { hidden_discount: 0 });
  assert.deepEqual(await amounts([vas('accessory', 'Cover', 900), warranty]), { unbilled_accessory: 3000 });
  const dropped = (line) => ({ ...line, amount: 0, billed: false, dropped: true });
  assert.deepEqual(await amounts([dropped(mats), dropped(warranty)]), {});

  const { observations } = await outcome([{ ...mats, billed: false }, warranty]);
  assert.deepEqual([observations[0].rule, observations[0].priority], ['unbilled_accessory', 'standard']);
  assert.deepEqual((await book(pc, { vasLines: [{ ...mats, billed: false }] })).observations, []);
});

test('a delivery whose reply is lost makes one revision and one set of observations', async (t) => {
  const { pc } = await startTestServer({ t });
  const booking = await book(pc);
  const body = deliveryBody(booking, { priceLines: priceLines(1000) });
  const send = () => pc.post(pathOf(booking), body, { 'Idempotency-Key': 'lost-reply' });
  const first = await send();
  for (const repeat of await Promise.all([send(), send(), send()])) assert.deepEqual(repeat, first);

  assert.equal((await pc.get(`/bookings/${booking.id}/revisions`)).items.length, 2);
  assert.equal((await pc.get(`/observations?bookingId=${booking.id}`)).items.length, 1);
});

test('saving a delivery again needs a reason and the latest revision', async (t) => {
  const { pc } = await startTestServer({ t });
  const delivered = await deliver(pc, await book(pc), { priceLines: priceLines(1000) });
  const { revision } = delivered;
  const refused = (status, more) =>
    pc.refused(status, 'POST', pathOf(delivered), deliveryBody(delivered, more));
  assert.ok((await refused(400, { revision })).fields.reason);
  assert.ok((await refused(400, { reason: 'Typo' })).fields.revision);
  await refused(409, { reason: 'Typo', revision: revision - 1 });

  const again = await deliver(pc, delivered, { reason: 'Typo', revision });
  assert.equal(again.revision, revision + 1);
  assert.equal(again.priceLines.length, 8);
  assert.equal(again.observations[0].corrected, true);
});

test('correcting the booked price after delivery does not hide the variance', async (t) => {
  const { pc } = await startTestServer({ t });
  const delivered = await deliver(pc, await book(pc), { priceLines: priceLines(1000) });
  const { observations } = await correct(pc, delivered, { priceLines: priceLines(1000) });
  assert.deepEqual([observations[0].status, observations[0].corrected], ['open', true]);
});

test('a delivery is dated between its booking and today, and then lacks its verification', async (t) => {
  const { pc, today } = await startTestServer({ t });
  const booking = await book(pc, { vin: 'MA1TA2BC3D4E56789' });
  const [yesterday, tomorrow] = [addDays(today(), -1), addDays(today(), 1)];
  for (const dates of [{ deliveryDate: yesterday }, { deliveryDate: tomorrow }, { ndcDate: tomorrow }]) {
    const { fields } = await pc.refused(400, 'POST', pathOf(booking), deliveryBody(booking, dates));
    assert.deepEqual(Object.keys(fields), Object.keys(dates));
  }
  const delivered = await deliver(pc, booking, { vin: '', chassisNo: 'd4e-56789' });
  assert.deepEqual([delivered.vin, delivered.chassisNo], [booking.vin, 'D4E56789']);
  assert.deepEqual([booking.verificationMissing, delivered.verificationMissing], [false, true]);
});

test('a delivered booking sent back as it was answered keeps its two stages apart', async (t) => {
  const { pc } = await startTestServer({ t });
  const delivered = await deliver(pc, await book(pc), { vasLines: [vas('rsa', 'One year', 2000)] });
  const linesOf = (booking) =>
    [...booking.priceLines, ...booking.vasLines].map(({ stage, kind, amount }) => [stage, kind, amount]);

  const corrected = await correct(pc, delivered, { ...delivered, customerName: 'Asha Iyer' });
  const again = await pc.post(pathOf(corrected), { ...corrected, reason: 'Checked again' });
  for (const booking of [corrected, again]) {
    assert.deepEqual([linesOf(booking), booking.observations], [linesOf(delivered), []]);
  }
});

test('an empty line list may be sent as null', async (t) => {
  const { pc } = await startTestServer({ t });
  const { discountLines, vasLines } = await deliver(pc, await book(pc, { vasLines: null }), {
    discountLines: null,
  });
  assert.deepEqual([discountLines, vasLines], [[], []]);
});

test('a threshold that is loosened later does not pass for a correction', async (t) => {
  const { pc, admin } = await startTestServer({ t });
  const exchange = { oldVehicle: 'Hatch 2018', bookedValuation: 300_000 };
  const settled = {
    priceLines: priceLines(1000),
    exchange: { status: 'confirmed', finalValuation: 270_000 },
  };
  const delivered = await deliver(pc, await book(pc, { exchange }), settled);
  await admin.patch('/thresholds', { priceVarianceAbs: 5000, exchangeVariancePct: 20 });
  const marks = ({ observations }) => observations.map(({ corrected }) => corrected);

  const renamed = await correct(pc, delivered, { customerName: 'Asha Iyer' });
  assert.deepEqual([marks(renamed), renamed.exchange.pastThreshold], [[false, false], true]);
  assert.deepEqual(marks(await correct(pc, renamed, { priceLines: priceLines(500) })), [true, false]);
  assert.deepEqual(marks(await deliver(pc, await book(pc, { exchange }), settled)), []);
});

test('a correction cannot leave a delivered car with an unsettled trade-in', async (t) => {
  const { pc } = await startTestServer({ t });
  const delivered = await deliver(pc, await book(pc));
  const again = { reason: 'Trade-in left out', revision: delivered.revision };
  const exchange = { oldVehicle: 'Hatch 2018', bookedValuation: 300_000 };
  await pc.refused(409, 'PATCH', `/bookings/${delivered.id}`, { ...again, exchange });

  const settled = await deliver(pc, delivered, {
    ...again,
    exchange: { status: 'confirmed', finalValuation: 270_000 },
  });
  assert.deepEqual(amountsByRule(await correct(pc, settled, { exchange })), { exchange_variance: 30_000 });
});
