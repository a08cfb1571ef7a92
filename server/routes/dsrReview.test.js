import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDsr, scriptedReader, submitDsr } from '../testing/dsrs.js';
import { startTestServer } from '../testing/index.js';
import { book, correct, deliver, pay } from '../testing/sales.js';

const [BEFORE, DAY, AFTER] = ['2025-11-04', '2025-11-05', '2025-11-06'];
const NOTHING = { dmsBookings: 0, cashTally: 0, deliveries: 0, ndcCount: 0 };
const reason = 'Entered by mistake';

test('each system value counts its own records, for the outlet and day', async (t) => {
  const { pc, otherPc } = await startTestServer({ t });
  const earlier = () => book(pc, { bookingDate: BEFORE });
  const sold = await book(pc, { bookingDate: DAY });
  const cancelled = await book(pc, { bookingDate: DAY });
  await pc.post(`/bookings/${cancelled.id}/cancel`, { reason });
  await deliver(pc, sold, { ndcDate: AFTER });
  await deliver(pc, await earlier(), { deliveryDate: DAY });
  await deliver(pc, await earlier(), { deliveryDate: DAY });
  await deliver(pc, await earlier(), { ndcDate: DAY });

  await pay(pc, sold, { amount: 50_000.1 });
  await pay(pc, sold, { amount: 0.2 });
  await pay(pc, sold, { amount: 10_000, refund: true });
  await pay(pc, sold, { mode: 'upi' });
  await pay(pc, sold, { paidOn: AFTER });
  await pc.post(`/payments/${(await pay(pc, sold)).id}/void`, { reason });
  await pay(otherPc, await book(otherPc, { bookingDate: DAY }));

  const { system, records } = await submitDsr(pc, DAY);
  assert.deepEqual(system, { dmsBookings: 2, cashTally: 40_000.3, deliveries: 3, ndcCount: 1 });
  const behind = (name) => records.filter(({ field }) => field === name);
  assert.deepEqual(
    behind('dmsBookings').map((record) => [record.bookingNo, record.cancelled]),
    [
      [sold.bookingNo, false],
      [cancelled.bookingNo, true],
    ],
  );
  assert.deepEqual(
    behind('cashTally').map(({ amount }) => amount),
    [50_000.1, 0.2, 10_000],
  );
  assert.deepEqual((await pc.get('/dsrs')).items[0].system, system);
});

test('five deliveries on the sheet against four in the system open a mismatch on approval', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  for (let car = 0; car < 4; car += 1)
    await deliver(pc, await book(pc, { bookingDate: BEFORE }), { deliveryDate: DAY });
  const { id, observations } = await submitDsr(pc, DAY, { values: { ...NOTHING, deliveries: 5 } });
  assert.deepEqual(observations, []);

  const approved = await tl.post(`/dsrs/${id}/approve`);
  assert.deepEqual(
    [approved.status, approved.reviewedBy, approved.observations.length],
    ['approved', tl.id, 1],
  );
  const raised = await pc.get(`/observations/${approved.observations[0].id}`);
  assert.deepEqual(raised, {
    ...raised,
    rule: 'dsr_mismatch',
    priority: 'standard',
    status: 'open',
    dsrId: id,
    expected: 'Deliveries 4',
    actual: 'Deliveries 5',
    amount: null,
  });
});

test('one observation lists every difference, down to a paisa, and a match raises none', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const approve = async (day, values) =>
    (await tl.post(`/dsrs/${(await submitDsr(pc, day, { values })).id}/approve`)).observations;
  assert.deepEqual(await approve(BEFORE, NOTHING), []);

  const [card, ...others] = await approve(DAY, { ...NOTHING, cashTally: 0.01, ndcCount: 2 });
  const { reasons, amount } = await tl.get(`/observations/${card.id}`);
  assert.deepEqual([others, amount], [[], 0.01]);
  assert.deepEqual(reasons, [
    'Cash tally: the sheet says ₹0.01, the system has ₹0.',
    'NDC count: the sheet says 2, the system has 0.',
  ]);
});

test('the TL sees each record added, changed or removed since submission', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const changed = await book(pc, { bookingDate: DAY });
  const voided = await pay(pc, await book(pc, { bookingDate: DAY }));
  const { id, changesSinceSubmission } = await submitDsr(pc, DAY);
  assert.deepEqual(changesSinceSubmission, []);

  await correct(pc, changed, { customerName: 'Asha R Rao' });
  const added = await book(pc, { bookingDate: DAY });
  await pc.post(`/payments/${voided.id}/void`, { reason });

  const dsr = await tl.get(`/dsrs/${id}`);
  assert.deepEqual(
    dsr.changesSinceSubmission.map((record) => [record.id, record.change]),
    [
      [changed.id, 'changed'],
      [added.id, 'added'],
      [voided.id, 'removed'],
    ],
  );
  assert.deepEqual(dsr.systemAtSubmission, { ...NOTHING, dmsBookings: 2, cashTally: 25_000 });
  assert.deepEqual(dsr.system, { ...NOTHING, dmsBookings: 3 });
});

test('approval uses the system values that the TL saw, and freezes them', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const { id, system: stale } = await submitDsr(pc, DAY);
  await pay(pc, await book(pc, { bookingDate: DAY }), { amount: 10.1 });
  await tl.refused(409, 'POST', `/dsrs/${id}/approve`, { system: stale });

  const { system } = await tl.get(`/dsrs/${id}`);
  const approved = await tl.post(`/dsrs/${id}/approve`, { system });
  await book(pc, { bookingDate: DAY });
  assert.deepEqual(await tl.get(`/dsrs/${id}`), approved);
  assert.deepEqual((await tl.get('/dsrs')).items[0].system, system);
});

test('only a TL of the outlet decides, and only a DSR that waits for review', async (t) => {
  const { pc, tl, admin, otherTl } = await startTestServer({ t });
  const [draft, approved, rejected] = [
    await readDsr(pc, BEFORE),
    await submitDsr(pc, DAY),
    await submitDsr(pc, AFTER),
  ];
  const refuses = async (user, status, { id }) => {
    for (const action of ['approve', 'reject'])
      await user.refused(status, 'POST', `/dsrs/${id}/${action}`, { reason });
  };
  await refuses(pc, 403, approved);
  await refuses(admin, 403, approved);
  await refuses(otherTl, 404, approved);

  await tl.post(`/dsrs/${approved.id}/approve`);
  await tl.post(`/dsrs/${rejected.id}/reject`, { reason });
  for (const dsr of [draft, approved, rejected]) await refuses(tl, 409, dsr);
});

test('of two TLs deciding at once, the slower is told who was first', async (t) => {
  const { pc, tl, addUser, outlet } = await startTestServer({ t });
  const leaders = [tl, await addUser('Second TL', 'tl', [outlet.id])];
  const { id } = await submitDsr(pc, DAY);
  const answers = await Promise.all(leaders.map((leader) => leader.send('POST', `/dsrs/${id}/approve`)));

  const [won, lost] = answers.sort((one, other) => one.status - other.status);
  assert.deepEqual([won.status, lost.status], [200, 409]);
  assert.equal(lost.body.error.message, `This DSR is already approved by ${won.body.reviewedByName}`);
  assert.equal((await tl.get(`/observations?dsrId=${id}`)).items.length, 1);
});

test('an approval whose reply was lost gives the same reply again', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const { id } = await submitDsr(pc, DAY);
  const approve = () => tl.post(`/dsrs/${id}/approve`, {}, { 'Idempotency-Key': 'approval' });
  assert.deepEqual(await approve(), await approve());
});

test('a rejection needs a reason, raises nothing, and leaves each step in the Timeline', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const { id } = await submitDsr(pc, DAY);
  for (const body of [undefined, { reason: '  ' }])
    assert.ok((await tl.refused(400, 'POST', `/dsrs/${id}/reject`, body)).fields.reason);

  const rejected = await tl.post(`/dsrs/${id}/reject`, { reason: 'Not signed' });
  assert.deepEqual(
    [rejected.status, rejected.rejectReason, rejected.observations],
    ['rejected', 'Not signed', []],
  );
  const { items } = await pc.get(`/timeline?entityId=${id}`);
  assert.deepEqual(
    items.map(({ action, userId }) => [action, userId]),
    [
      ['rejected', tl.id],
      ['submitted', pc.id],
      ['read', pc.id],
      ['created', pc.id],
    ],
  );
});

test('the outlet is asked for its drafts, and for rejected DSRs until they are retaken', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const reject = async () => tl.post(`/dsrs/${(await submitDsr(pc, DAY)).id}/reject`, { reason });
  const unfinished = async () => (await pc.get('/dsrs?unfinished=true')).items.map(({ id }) => id);
  const draft = await readDsr(pc, BEFORE);
  await reject();
  const latest = await reject();
  assert.deepEqual(await unfinished(), [latest.id, draft.id]);

  await submitDsr(pc, DAY);
  assert.deepEqual(await unfinished(), [draft.id]);
});

test('the TL is warned of another date on the sheet, and of a photo that the outlet used before', async (t) => {
  const reader = scriptedReader({ answer: { reportDate: DAY, warnings: ['blurred'] } });
  const { pc, tl, otherPc } = await startTestServer({ t, reader });
  const first = await submitDsr(pc, DAY);
  const again = await submitDsr(pc, AFTER);

  const { warnings, samePhoto } = await tl.get(`/dsrs/${again.id}`);
  assert.deepEqual(warnings, ['blurred', 'date_mismatch', 'duplicate_photo']);
  assert.deepEqual(
    samePhoto.map(({ id }) => id),
    [first.id],
  );
  assert.deepEqual((await tl.get(`/dsrs/${first.id}`)).warnings, ['blurred']);
  assert.deepEqual((await submitDsr(otherPc, DAY)).warnings, ['blurred']);
});

test('the queue runs oldest first across a TL’s outlets, in pages and by filter', async (t) => {
  const { pc, otherPc, addUser, outlet, otherOutlet } = await startTestServer({ t });
  const leader = await addUser('Area TL', 'tl', [outlet.id, otherOutlet.id]);
  await submitDsr(pc, AFTER);
  await submitDsr(otherPc, BEFORE);
  await submitDsr(pc, DAY);
  const days = async (query) =>
    (await leader.get(`/dsrs?${query}`)).items.map(({ reportDate }) => reportDate);

  assert.deepEqual(await days('status=pending_review'), [BEFORE, DAY, AFTER]);
  assert.deepEqual(await days(''), [AFTER, DAY, BEFORE]);
  assert.deepEqual(await days(`outletId=${otherOutlet.id}`), [BEFORE]);
  assert.deepEqual(await days(`from=${DAY}&to=${DAY}`), [DAY]);
  assert.deepEqual(await days(`reportDate=${AFTER}`), [AFTER]);
  const { next } = await leader.get('/dsrs?status=pending_review&limit=2');
  assert.deepEqual(await days(`status=pending_review&after=${next}`), [AFTER]);
});
