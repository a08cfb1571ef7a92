import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createReader, fixedReader } from '../recognition/index.js';
import { fixture, startTestServer } from '../testing/index.js';
import { book, deliver } from '../testing/sales.js';

const VIN = 'MA3EWDE1S00123456';
const OTHER_VIN = 'MA3EWDE1S00654321';
const GATE_OUT = '2026-01-05T10:30:00.000Z';

/** Reads the values that `uploadPass` wrote after the PDF's first line. */
const reader = {
  ...fixedReader,
  readGatePass: async (path) => JSON.parse(readFileSync(path, 'utf8').split('\n')[1]),
};

async function uploadPass(user, printed, serial = randomUUID()) {
  const values = JSON.stringify({ gateOutAt: GATE_OUT, ...printed });
  const { fileKey } = await user.upload(Buffer.from(`%PDF-1.4 ${serial}\n${values}`));
  return user.post('/gatepasses', { outletId: user.outletIds[0], fileKey });
}

const confirm = (user, pass, changes) =>
  user.post(`/gatepasses/${pass.id}/confirm`, { gateOutAt: GATE_OUT, ...changes });
const gateOut = async (user, printed) => confirm(user, await uploadPass(user, printed));
const statusOf = async (user, booking) => (await user.get(`/bookings/${booking.id}`)).status;
const rulesOf = ({ observations }) => observations.map(({ rule, priority }) => `${rule} ${priority}`);

test('a real PDF is read, and gates its delivered booking out once confirmed', async (t) => {
  const { pc, tl, otherTl, outlet } = await startTestServer({ t, reader: createReader({ threads: 1 }) });
  const truth = JSON.parse(readFileSync(fixture('gatepass/truth.json'))).find(
    ({ file }) => file === 'ruled-table.pdf',
  );
  const booking = await deliver(pc, await book(pc, { vin: truth.vin }));
  const { fileKey } = await pc.upload(fixture('gatepass/ruled-table.pdf'));

  const pass = await pc.post('/gatepasses', { outletId: outlet.id, fileKey });
  assert.deepEqual([pass.vin, pass.matchStatus, await statusOf(pc, booking)], [truth.vin, null, 'delivered']);

  const result = await confirm(pc, pass, { vin: pass.vin, gateOutAt: pass.gateOutAt });
  assert.deepEqual(
    [result.matchStatus, result.bookingNo, result.manual],
    ['matched', booking.bookingNo, false],
  );
  assert.deepEqual([result.observations, result.verificationMissing], [[], true]);
  assert.equal(await statusOf(pc, booking), 'gated_out');
  await tl.get(`/media/${fileKey}`);
  await otherTl.refused(404, 'GET', `/media/${fileKey}`);
  await otherTl.refused(404, 'GET', `/gatepasses/${pass.id}`);
});

test('an unmatched pass changes nothing, and is matched when its VIN is saved', async (t) => {
  const { pc } = await startTestServer({ t, reader });
  const booking = await book(pc);
  const pass = await gateOut(pc, { vin: VIN });
  assert.deepEqual([pass.matchStatus, await statusOf(pc, booking)], ['unmatched', 'booked']);

  assert.equal((await deliver(pc, booking, { vin: VIN })).status, 'gated_out');
  const matched = await pc.get(`/gatepasses/${pass.id}`);
  assert.deepEqual([matched.bookingId, matched.observations], [booking.id, []]);
});

test('gating out with no delivery raises a priority observation, which a late delivery corrects', async (t) => {
  const { pc } = await startTestServer({ t, reader });
  const booking = await book(pc, { chassisNo: 'ch-123 456' });
  const pass = await gateOut(pc, { vin: VIN, chassisNo: 'CH123456' });
  assert.deepEqual([pass.matchStatus, ...rulesOf(pass)], ['matched', 'gate_out_without_delivery priority']);

  assert.equal((await deliver(pc, booking)).status, 'gated_out');
  const [{ corrected, status }] = (await pc.get(`/gatepasses/${pass.id}`)).observations;
  assert.deepEqual([corrected, status], [true, 'open']);
});

const CONFLICTS = {
  'two live bookings share the VIN': ({ pc }) =>
    Promise.all([book(pc, { vin: VIN }), book(pc, { vin: VIN })]),
  "the chassis number's booking has another VIN": ({ pc }) =>
    book(pc, { vin: OTHER_VIN, chassisNo: '123456' }),
  'another outlet has booked the VIN': ({ otherPc }) => book(otherPc, { vin: VIN, bookingNo: 'THEIRS' }),
  'the booking has already gone out': ({ pc }) =>
    book(pc, { vin: VIN }).then(() => gateOut(pc, { vin: VIN })),
  'the VIN has gone out against another booking': async ({ pc }) => {
    await book(pc, { chassisNo: '999' });
    await gateOut(pc, { vin: VIN, chassisNo: '999' });
    await book(pc, { vin: VIN });
  },
};

for (const [situation, arrange] of Object.entries(CONFLICTS)) {
  test(`it is a conflict when ${situation}`, async (t) => {
    const server = await startTestServer({ t, reader });
    await arrange(server);
    const gatedOut = () => server.admin.get('/bookings?status=gated_out');
    const before = await gatedOut();
    const pass = await gateOut(server.pc, { vin: VIN, chassisNo: '123456' });
    assert.deepEqual(
      [pass.matchStatus, pass.bookingId, ...rulesOf(pass)],
      ['conflict', null, 'gate_pass_conflict priority'],
    );
    assert.doesNotMatch(JSON.stringify(pass), /THEIRS|South/);
    assert.deepEqual(
      (await gatedOut()).items.map(({ id }) => id),
      before.items.map(({ id }) => id),
    );
  });
}

test('an unmatched pass becomes a conflict when another outlet books its VIN, without saying who', async (t) => {
  const { pc, otherPc } = await startTestServer({ t, reader });
  const { id } = await gateOut(pc, { vin: VIN });
  assert.deepEqual((await book(otherPc, { vin: VIN })).observations, []);
  const pass = await pc.get(`/gatepasses/${id}`);
  assert.equal(pass.matchStatus, 'conflict');
  const told = [await pc.get('/timeline'), await pc.get(`/observations/${pass.observations[0].id}`)];
  assert.doesNotMatch(JSON.stringify(told), /South/);
});

test('a cancelled booking is passed over', async (t) => {
  const { pc } = await startTestServer({ t, reader });
  const cancelled = await book(pc, { vin: VIN });
  await pc.post(`/bookings/${cancelled.id}/cancel`, { reason: 'Customer withdrew' });
  const live = await book(pc, { vin: VIN });
  assert.equal((await gateOut(pc, { vin: VIN })).bookingId, live.id);
});

test('the same file again is the same gate pass, within its outlet', async (t) => {
  const { pc, otherPc } = await startTestServer({ t, reader });
  await deliver(pc, await book(pc, { vin: VIN }));
  const first = await confirm(pc, await uploadPass(pc, { vin: VIN }, 'same'));
  assert.deepEqual(await confirm(pc, await uploadPass(pc, { vin: VIN }, 'same')), first);
  await pc.refused(409, 'POST', `/gatepasses/${first.id}/confirm`, { vin: OTHER_VIN, gateOutAt: GATE_OUT });
  assert.notEqual((await uploadPass(otherPc, { vin: VIN }, 'same')).id, first.id);
});

test('typed or changed values flag the pass manual, and a VIN must be sound', async (t) => {
  const { pc } = await startTestServer({ t, reader });
  const locked = await uploadPass(pc, { problem: 'locked' });
  assert.deepEqual([locked.vin, locked.problem], [null, 'locked']);
  for (const bad of [{}, { vin: 'MA3EWDE1SO0123456' }, { vin: VIN, gateOutAt: '2999-01-01T00:00:00Z' }]) {
    await pc.refused(400, 'POST', `/gatepasses/${locked.id}/confirm`, { gateOutAt: GATE_OUT, ...bad });
  }
  const typed = await confirm(pc, locked, { vin: 'ma3-ewde1s 00123456' });
  assert.deepEqual([typed.vin, typed.manual], [VIN, true]);

  const changed = await confirm(pc, await uploadPass(pc, { vin: VIN }), { vin: OTHER_VIN });
  assert.deepEqual([changed.manual, changed.reading.vin], [true, VIN]);
});

test('of two passes for one car confirmed at once, one matches and the other conflicts', async (t) => {
  const { pc, tl } = await startTestServer({ t, reader });
  await deliver(pc, await book(pc, { vin: VIN }));
  const results = await Promise.all([pc, tl].map((user) => gateOut(user, { vin: VIN })));
  assert.deepEqual(results.map(({ matchStatus }) => matchStatus).sort(), ['conflict', 'matched']);
});

test("the list filters by result and keeps to the user's outlets, and an admin only reads", async (t) => {
  const { pc, otherPc, admin } = await startTestServer({ t, reader });
  const unmatched = await gateOut(pc, { vin: VIN });
  const waiting = await uploadPass(pc, { vin: OTHER_VIN });
  const listed = async (user, query = '') =>
    (await user.get(`/gatepasses?${query}`)).items.map(({ id }) => id);

  assert.deepEqual(await listed(admin), [waiting.id, unmatched.id]);
  assert.deepEqual(await listed(pc, 'matchStatus=unmatched'), [unmatched.id]);
  assert.deepEqual(await listed(pc, 'confirmed=false'), [waiting.id]);
  assert.deepEqual(await listed(otherPc), []);
  await admin.refused(403, 'POST', `/gatepasses/${waiting.id}/confirm`, { gateOutAt: GATE_OUT });
  await otherPc.refused(404, 'POST', `/gatepasses/${waiting.id}/confirm`, { gateOutAt: GATE_OUT });
});

test("a gate-out belongs to the outlet's day", async (t) => {
  const { pc, setClock } = await startTestServer({ t, reader });
  const pass = await uploadPass(pc, { vin: VIN });
  const afterMidnight = { gateOutAt: '2027-01-05T18:45Z' };
  setClock('2027-01-05T18:00:00Z');
  assert.match(
    (await pc.refused(400, 'POST', `/gatepasses/${pass.id}/confirm`, afterMidnight)).message,
    /future/,
  );
  setClock('2027-01-05T19:00:00Z');
  assert.equal((await confirm(pc, pass, afterMidnight)).gateOutAt, '2027-01-05T18:45:00.000Z');
});

test('a conflict is matched again once the wrong booking is cancelled, and its observation stays open', async (t) => {
  const { pc } = await startTestServer({ t, reader });
  const right = await deliver(pc, await book(pc, { vin: VIN }));
  const wrong = await book(pc, { vin: VIN });
  const pass = await gateOut(pc, { vin: VIN });
  await pc.post(`/bookings/${wrong.id}/cancel`, { reason: 'Entered twice' });

  const { bookingId, observations } = await confirm(pc, pass);
  assert.equal(bookingId, right.id);
  assert.deepEqual(
    observations.map(({ rule, corrected }) => [rule, corrected]),
    [['gate_pass_conflict', true]],
  );
});
