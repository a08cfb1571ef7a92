import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#core/days.js';
import { draftDsr, submitDsr } from '../testing/dsrs.js';
import { fixture, startTestServer } from '../testing/index.js';
import { breach, DAY_MS, raiseViolation, remark, resolve, say } from '../testing/observations.js';

const countsOf = (row) => [
  row.dsrsPendingReview,
  row.unmatchedGatePasses,
  row.priorityObservations,
  row.standardObservations,
  row.openViolations,
];
const homeOf = async (user) => (await user.get('/home')).items[0];

test('Home counts what is open, how much of it is new today, and what waits on the user', async (t) => {
  const { pc, tl, outlet, today, setClock, advanceClock } = await startTestServer({ t });
  setClock(`${addDays(today(), 1)}T06:00:00Z`);
  await submitDsr(pc, today());
  await say(pc, await breach(pc), 'Over to you.');
  await tl.post(`${(await raiseViolation(pc)).path}/status`, { status: 'under_review' });

  advanceClock(DAY_MS);
  await draftDsr(pc, today());
  await breach(pc);
  await remark(tl);
  await resolve(tl, await breach(pc));
  const decided = await raiseViolation(pc);
  for (const status of ['under_review', 'upheld']) await tl.post(`${decided.path}/status`, { status });
  const { fileKey } = await pc.upload(fixture('gatepass/ruled-table.pdf'));
  const pass = await pc.post('/gatepasses', { outletId: outlet.id, fileKey });
  await pc.post(`/gatepasses/${pass.id}/confirm`, { gateOutAt: new Date().toISOString() });

  const home = await homeOf(tl);
  assert.deepEqual(countsOf(home), [1, 1, 2, 1, 1]);
  assert.deepEqual(countsOf(home.newToday), [0, 1, 1, 1, 0]);
  assert.deepEqual([home.waitingOnMe, (await homeOf(pc)).waitingOnMe], [1, 2]);
});

test('users see their own outlets and an admin all, and a violation counts at both its outlets but once in all', async (t) => {
  const { admin, pc, otherTl, anonymous, outlet, otherOutlet, addUser } = await startTestServer({ t });
  await breach(pc);
  await raiseViolation(pc, { outletIds: [outlet.id, otherOutlet.id] });
  const rows = async (user, query = '') =>
    (await user.get(`/home${query}`)).items.map((row) => [row.outletId, ...countsOf(row)]);
  const north = [outlet.id, 0, 0, 1, 0, 1];
  const south = [otherOutlet.id, 0, 0, 0, 0, 1];

  assert.deepEqual(await rows(otherTl), [south]);
  for (const user of [admin, await addUser('Area TL', 'tl', [outlet.id, otherOutlet.id])]) {
    assert.deepEqual(await rows(user), [north, south]);
    const { total } = await user.get('/home');
    for (const counted of [total, total.newToday]) assert.deepEqual(countsOf(counted), [0, 0, 1, 0, 1]);
    assert.deepEqual(await rows(user, `?outletId=${outlet.id}`), [north]);
  }
  await otherTl.refused(404, 'GET', `/home?outletId=${outlet.id}`);
  await anonymous.refused(401, 'GET', '/home');
});

test("today starts at midnight in each outlet's own time zone", async (t) => {
  const { admin, pc, addUser, setClock } = await startTestServer({ t });
  const dubai = await admin.post('/outlets', { name: 'Dubai', code: 'D1', timeZone: 'Asia/Dubai' });
  const dubaiPc = await addUser('Dubai PC', 'pc', [dubai.id]);
  setClock('2027-01-05T18:15:00Z');
  await raiseViolation(pc, { outletIds: [...pc.outletIds, dubai.id] });
  setClock('2027-01-05T18:45:00Z');
  assert.equal((await homeOf(pc)).newToday.openViolations, 0);
  assert.equal((await homeOf(dubaiPc)).newToday.openViolations, 1);
});
