import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fixture, startTestServer } from '../testing/index.js';
import { catchUp, idsOf, kindsOf, listed, raiseViolation, say } from '../testing/observations.js';
import { book } from '../testing/sales.js';

const move = (user, { path }, status, comment) => user.post(`${path}/status`, { status, comment });
const refuseMove = (user, code, { path }, status) => user.refused(code, 'POST', `${path}/status`, { status });

test('a violation goes from open to under review to a final decision, and no other way', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  for (const decision of ['upheld', 'dismissed']) {
    const violation = await raiseViolation(pc);
    assert.deepEqual([violation.status, violation.raisedBy], ['open', pc.id]);
    await refuseMove(tl, 409, violation, decision);
    await refuseMove(tl, 400, violation, 'closed');
    await move(tl, violation, 'under_review');
    await refuseMove(tl, 409, violation, 'open');

    const decided = await move(tl, violation, decision, 'Both were heard.');
    assert.deepEqual([decided.status, kindsOf(decided)], [decision, ['raised', 'moved', 'moved']]);
    assert.deepEqual(
      decided.comments.map(({ text }) => text),
      ['Both were heard.'],
    );
    for (const status of ['open', 'under_review', 'upheld', 'dismissed'])
      await refuseMove(tl, 409, violation, status);
  }
});

test('only a TL of the outlet that raised it moves it, and of two at once one wins', async (t) => {
  const { admin, pc, tl, otherTl, outlet, otherOutlet, addUser } = await startTestServer({ t });
  const violation = await raiseViolation(pc, { outletIds: [otherOutlet.id, outlet.id] });
  for (const user of [pc, admin, otherTl]) await refuseMove(user, 403, violation, 'under_review');
  await move(tl, violation, 'under_review');

  const secondTl = await addUser('Second TL', 'tl', [outlet.id]);
  const answers = await Promise.all([
    tl.send('POST', `${violation.path}/status`, { status: 'upheld' }),
    secondTl.send('POST', `${violation.path}/status`, { status: 'dismissed' }),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test("both outlets named see it, its thread and its files, but not each other's bookings", async (t) => {
  const { admin, pc, otherPc, outlet, otherOutlet, addUser } = await startTestServer({ t });
  const third = await admin.post('/outlets', { name: 'East Showroom', code: 'E1' });
  const stranger = await addUser('East TL', 'tl', [third.id]);
  const booking = await book(pc);
  const violation = await raiseViolation(pc, {
    outletIds: [outlet.id, otherOutlet.id],
    bookingId: booking.id,
  });
  assert.equal(violation.bookingNo, booking.bookingNo);

  const theirs = await otherPc.get(violation.path);
  assert.deepEqual([theirs.outletNames, theirs.bookingElsewhere], [[outlet.name, otherOutlet.name], true]);
  const seen = JSON.stringify([theirs, await otherPc.get('/violations')]);
  for (const secret of [booking.id, booking.bookingNo, booking.customerName])
    assert.ok(!seen.includes(secret));
  assert.deepEqual(await listed(otherPc, `/violations?bookingId=${booking.id}`), []);

  const { imageKey } = await otherPc.upload(fixture('dsr/printed.jpg'));
  await say(otherPc, violation, 'Our inquiry is older.', { attachmentKeys: [imageKey] });
  await pc.get(`/media/${imageKey}`);
  assert.equal((await pc.get(violation.path)).unread, 1);
  assert.deepEqual(await catchUp(pc, violation), { unread: 0 });

  assert.deepEqual(await listed(stranger, `/violations?outletId=${outlet.id}`), []);
  for (const path of [violation.path, `${violation.path}/thread`, `/media/${imageKey}`]) {
    await stranger.refused(404, 'GET', path);
  }
  await stranger.refused(404, 'POST', `${violation.path}/comments`, { text: 'Hello' });
  await refuseMove(stranger, 404, violation, 'under_review');
});

test("raising needs a type, a description and one's own outlet and booking, and a retry makes no second", async (t) => {
  const { admin, pc, otherPc, outlet, otherOutlet } = await startTestServer({ t });
  const body = { id: randomUUID(), type: 'other', outletIds: [outlet.id, outlet.id], description: 'Seen' };
  const wrong = [
    [400, { type: 'rudeness' }],
    [400, { description: ' ' }],
    [400, { outletIds: [] }],
    [404, { outletIds: [otherOutlet.id] }],
    [404, { outletIds: [outlet.id, randomUUID()] }],
    [404, { outletIds: [outlet.id, otherOutlet.id], bookingId: (await book(otherPc)).id }],
  ];
  for (const [status, changes] of wrong)
    await pc.refused(status, 'POST', '/violations', { ...body, ...changes });
  await admin.refused(403, 'POST', '/violations', body);

  const first = await pc.post('/violations', body);
  assert.deepEqual(first.outletIds, [outlet.id]);
  assert.deepEqual(await pc.post('/violations', body), first);
  assert.deepEqual(await listed(admin, '/violations'), [body.id]);
});

test('the list filters and pages, and shows a violation between two of your outlets once', async (t) => {
  const { admin, pc, otherPc, outlet, otherOutlet, addUser } = await startTestServer({ t });
  const tl = await addUser('Area TL', 'tl', [outlet.id, otherOutlet.id]);
  const bookingId = (await book(pc)).id;
  const a = await raiseViolation(pc, { type: 'booking_poaching', outletIds: tl.outletIds, bookingId });
  const b = await raiseViolation(pc);
  const c = await raiseViolation(otherPc);
  for (const each of [b, c]) await move(tl, each, 'under_review');
  await move(tl, c, 'dismissed');

  const cases = {
    '': [c, b, a],
    'status=open': [a],
    'status=dismissed': [c],
    'undecided=true': [b, a],
    'type=booking_poaching': [a],
    [`bookingId=${bookingId}`]: [a],
    [`outletId=${otherOutlet.id}`]: [c, a],
    [`limit=2&after=${(await tl.get('/violations?limit=1')).next}`]: [b, a],
  };
  for (const [query, expected] of Object.entries(cases)) {
    for (const user of [tl, admin])
      assert.deepEqual(await listed(user, `/violations?${query}`), idsOf(expected), query);
  }
  assert.deepEqual(await listed(pc, `/violations?outletId=${otherOutlet.id}`), [a.id]);
});
