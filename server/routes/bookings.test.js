import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '#core/days.js';
import { startTestServer } from '../testing/index.js';
import {
  book,
  bookingBody,
  correct,
  deliver,
  deliveryBody,
  discount,
  pay,
  paymentBody,
} from '../testing/sales.js';

const numbersIn = async (user, query) =>
  (await user.get(`/bookings?${new URLSearchParams(query)}`)).items.map(({ bookingNo }) => bookingNo);

test('a booking is saved as people type it', async (t) => {
  const { pc } = await startTestServer({ t });
  const booking = await book(pc, {
    bookingDate: '5/1/2024',
    vin: 'ma1 ta2bc3-d4e56789',
    priceLines: [{ kind: 'ex_showroom', amount: 'Rs. 125000/-' }],
  });
  const { status, revision, pcId, bookingDate, vin, priceLines } = booking;
  assert.deepEqual(
    [status, revision, pcId, bookingDate, vin],
    ['booked', 1, pc.id, '2024-01-05', 'MA1TA2BC3D4E56789'],
  );
  assert.deepEqual([priceLines[0].stage, priceLines[0].amount], ['booking', 125_000]);
  assert.deepEqual(await pc.get(`/bookings/${booking.id}`), booking);
});

test('bad input is refused at its field', async (t) => {
  const { pc, today } = await startTestServer({ t });
  const faults = {
    bookingDate: { bookingDate: addDays(today(), 1) },
    vin: { vin: 'MA1TA2BC3D4E5678O' },
    customerName: { customerName: 'A\0B' },
    'priceLines.0.amount': { priceLines: [{ kind: 'tax', amount: -1 }] },
    'discountLines.0.kind': { discountLines: [discount('festival', 1, 'GM')] },
    discountLines: { discountLines: Array(101).fill(discount('sales', 1, 'GM')) },
  };
  for (const [field, fault] of Object.entries(faults)) {
    const { fields } = await pc.refused(400, 'POST', '/bookings', bookingBody(pc, fault));
    assert.deepEqual(Object.keys(fields), [field]);
  }
});

test('booking numbers are unique per outlet, and a repeat makes no second booking', async (t) => {
  const { pc, otherPc } = await startTestServer({ t });
  const same = { id: randomUUID(), bookingNo: 'BK-1' };
  assert.deepEqual(await book(pc, same), await book(pc, same));
  await pc.refused(409, 'POST', '/bookings', bookingBody(pc, { bookingNo: 'bk-1' }));
  await book(otherPc, { bookingNo: 'BK-1' });

  const second = await book(pc);
  await pc.refused(409, 'PATCH', `/bookings/${second.id}`, {
    bookingNo: 'BK-1',
    reason: 'Typo',
    revision: 1,
  });
});

test('a correction changes only what it names, and keeps the earlier revision', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const booking = await book(pc, { vin: 'MA1TA2BC3D4E56789', discountLines: [discount('sales', 900, 'GM')] });
  const path = `/bookings/${booking.id}`;
  await pc.refused(400, 'PATCH', path, { customerName: 'Dev Shah', revision: 1 });

  const corrected = await correct(tl, booking, { customerName: 'Dev Shah', vin: null });
  assert.deepEqual([corrected.revision, corrected.vin, corrected.due], [2, null, booking.due]);
  await pc.refused(409, 'PATCH', path, { customerName: 'Late', reason: 'Typo', revision: 1 });

  const revisions = (await pc.get(`${path}/revisions`)).items;
  assert.deepEqual(
    revisions.map((each) => [each.revision, each.userName, each.reason, each.booking.customerName]),
    [
      [2, tl.name, 'Typed wrongly', 'Dev Shah'],
      [1, pc.name, null, 'Asha Rao'],
    ],
  );
  const [{ before, after, reason, userName }] = (await pc.get(`${path}/timeline`)).items;
  assert.deepEqual(
    [before.customerName, after.customerName, reason, userName],
    ['Asha Rao', 'Dev Shah', 'Typed wrongly', tl.name],
  );
});

test('a booking moves to another of your outlets only while nothing hangs on it', async (t) => {
  const { pc, addUser, outlet, otherOutlet } = await startTestServer({ t });
  const both = await addUser('Area TL', 'tl', [outlet.id, otherOutlet.id]);
  const move = { outletId: otherOutlet.id, reason: 'Wrong outlet', revision: 1 };
  const [bare, paid] = [await book(pc), await book(pc)];
  await pay(pc, paid);
  await pc.refused(404, 'PATCH', `/bookings/${bare.id}`, move);
  await both.refused(409, 'PATCH', `/bookings/${paid.id}`, move);
  assert.equal((await both.patch(`/bookings/${bare.id}`, move)).outletId, otherOutlet.id);
});

test('a booking is cancelled only before delivery, and keeps its data', async (t) => {
  const { pc } = await startTestServer({ t });
  const booking = await book(pc, { discountLines: [discount('buffer', 900)] });
  const path = `/bookings/${booking.id}`;
  await pc.refused(400, 'POST', `${path}/cancel`, { reason: ' ' });
  const cancelled = await pc.post(`${path}/cancel`, { reason: 'Loan refused' });
  assert.deepEqual(
    [cancelled.status, cancelled.priceLines.length, cancelled.observations.length],
    ['cancelled', 4, 1],
  );

  await pc.refused(409, 'POST', `${path}/cancel`, { reason: 'Again' });
  await pc.refused(409, 'POST', `${path}/delivery`, deliveryBody(booking));
  await pc.refused(409, 'PATCH', path, { reason: 'Typo', revision: cancelled.revision });
  assert.equal((await pay(pc, booking, { refund: true })).refund, true);

  const delivered = await deliver(pc, await book(pc));
  await pc.refused(409, 'POST', `/bookings/${delivered.id}/cancel`, { reason: 'Too late' });
});

test('an admin only reads, and another outlet sees nothing', async (t) => {
  const { pc, admin, otherPc, otherTl, anonymous } = await startTestServer({ t });
  const booking = await book(pc);
  const path = `/bookings/${booking.id}`;
  const writes = [
    ['POST', '/bookings', bookingBody(pc)],
    ['PATCH', path, { reason: 'Typo', revision: 1 }],
    ['POST', `${path}/delivery`, deliveryBody(booking)],
    ['POST', `${path}/payments`, paymentBody(booking)],
    ['POST', `${path}/cancel`, { reason: 'Gone' }],
  ];
  const reads = ['', '/timeline', '/revisions', '/payments'].map((part) => ['GET', path + part]);

  for (const call of writes) await admin.refused(403, ...call);
  for (const [, read] of reads) await admin.get(read);
  for (const call of [...writes, ...reads]) {
    await anonymous.refused(401, ...call);
    for (const stranger of [otherPc, otherTl]) await stranger.refused(404, ...call);
  }
  assert.deepEqual(await numbersIn(otherTl, { q: booking.bookingNo }), []);
  assert.deepEqual(await numbersIn(otherTl, { outletId: booking.outletId }), []);
});

test('search finds a literal substring of any length, in any letter case', async (t) => {
  const { pc } = await startTestServer({ t });
  const first = await book(pc, {
    bookingNo: 'A/1',
    customerName: 'Émile "100%" O\'Neil',
    vin: 'MA1TA2BC3D4E56789',
  });
  await book(pc, { bookingNo: 'B_2', customerName: 'आशा राव \\ Sons' });
  const searches = {
    'A/1': ['a/1', '/', 'éMILE', 'É', '%', '"100%"', "o'n", 'd4e567', 'ma1ta2bc3d4e56789'],
    B_2: ['_', 'b_2', 'आशा', 'रा', '\\', 'व \\ s'],
    '': ['a_1', '1émile', 'a/1\némile', 'a OR b', 'so*', 'x'.repeat(3000)],
  };
  for (const [found, texts] of Object.entries(searches)) {
    for (const q of texts) assert.equal((await numbersIn(pc, { q })).join(), found, q);
  }
  await correct(pc, first, { customerName: 'Meera Iyer' });
  assert.deepEqual([await numbersIn(pc, { q: 'émile' }), await numbersIn(pc, { q: 'iyer' })], [[], ['A/1']]);
});

test('search agrees with a plain substring test, page after page, for each role', async (t) => {
  const { pc, otherPc, admin } = await startTestServer({ t });
  const unit = fc.constantFrom(...'aAb1 -"%_\\*:éÉरा🚗');
  const texts = (maxLength, numRuns) =>
    fc.sample(fc.string({ unit, minLength: 1, maxLength, size: 'max' }), { seed: 7, numRuns });
  const saved = [];
  for (const [place, name] of texts(20, 16).entries()) {
    saved.unshift(
      await book(place % 3 ? pc : otherPc, { bookingNo: `N${place}`, customerName: `x${name}x` }),
    );
  }
  async function everyPage(user, q, after = '') {
    const { items, next } = await user.get(`/bookings?${new URLSearchParams({ q, after, limit: 3 })}`);
    return [...items.map(({ id }) => id), ...(next ? await everyPage(user, q, next) : [])];
  }
  const pieces = saved.map(({ customerName }, place) => [...customerName].slice(1, 2 + (place % 6)).join(''));

  for (const q of [...texts(3, 20), ...pieces]) {
    const holds = (text) => text.toLowerCase().includes(q.toLowerCase());
    const found = saved.filter(({ bookingNo, customerName }) => holds(bookingNo) || holds(customerName));
    const own = found.filter(({ pcId }) => pcId === pc.id);
    assert.deepEqual(
      [await everyPage(admin, q), await everyPage(pc, q)],
      [found, own].map((list) => list.map(({ id }) => id)),
      q,
    );
  }
});

test('the list filters by status, days and model, a page at a time', async (t) => {
  const { pc, today } = await startTestServer({ t });
  const yesterday = addDays(today(), -1);
  const old = await book(pc, { bookingNo: 'old', bookingDate: yesterday, model: 'Terra X' });
  await deliver(pc, old, { deliveryDate: today(), ndcDate: yesterday });
  await book(pc, { bookingNo: 'new' });

  const onlyOld = { status: 'delivered', bookingDate: yesterday, deliveryDate: today(), ndcDate: yesterday };
  for (const filter of Object.entries({ ...onlyOld, to: yesterday, model: 'terrax' })) {
    assert.deepEqual(await numbersIn(pc, [filter]), ['old']);
  }
  assert.deepEqual(await numbersIn(pc, { from: today() }), ['new']);
  const { next } = await pc.get('/bookings?limit=1');
  assert.deepEqual(await numbersIn(pc, { after: next }), ['old']);
});
