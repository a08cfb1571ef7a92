import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FEW_BOOKINGS } from '../models/observationLists.js';
import { startTestServer } from '../testing/index.js';
import {
  breach,
  catchUp,
  DAY_MS,
  idsOf,
  listed,
  remark,
  reopen,
  resolve,
  say,
  setBuffer,
} from '../testing/observations.js';
import { book } from '../testing/sales.js';

async function pageByPage(user, query) {
  const ids = [];
  let next;
  do {
    const page = await user.get(`/observations?${query}&limit=1${next ? `&after=${next}` : ''}`);
    ids.push(...idsOf(page.items));
    next = page.next;
  } while (next);
  return ids;
}

test('every filter and order gives the same list whole and page by page', async (t) => {
  const { admin, pc, otherPc, outlet, otherOutlet, addUser } = await startTestServer({ t });
  const tl = await addUser('Area TL', 'tl', [outlet.id, otherOutlet.id]);
  const a = await remark(pc, { customerName: 'Émile 100% D’Souza' });
  const b = await breach(pc, { amount: 500, bookingNo: 'AB_7' });
  const c = await breach(otherPc, { amount: 9000, customerName: 'सुनीता शर्मा' });
  const d = await remark(otherPc, { amount: 500 });
  await resolve(tl, b, { outcome: 'justified' });

  const cases = {
    '': [d, c, b, a],
    'order=oldest': [a, b, c, d],
    'order=priority': [b, c, a, d],
    'order=amount': [c, d, b, a],
    'status=open&order=priority': [c, a, d],
    'status=resolved': [b],
    'outcome=justified': [b],
    'priority=standard': [d, a],
    'priority=standard&order=priority': [a, d],
    'rule=unauthorized_discount&status=open': [c],
    'status=resolved&waitingOnMe=true': [],
    [`outletId=${otherOutlet.id}`]: [d, c],
    [`bookingId=${c.bookingId}&order=amount`]: [c],
    [`paymentId=${c.id}`]: [],
    [`gatePassId=${c.id}`]: [],
    'unread=true&q=ravi': [d],
    'q=ab_': [b],
    'q=_': [b],
    'q=%25': [a],
    'q=éMILE': [a],
    'q=शर्मा': [c],
    'q=nobody': [],
  };
  for (const [query, expected] of Object.entries(cases)) {
    assert.deepEqual(await listed(admin, `/observations?${query}`), idsOf(expected), query);
    assert.deepEqual(await pageByPage(tl, query), idsOf(expected), query);
  }
  for (const query of ['order=size', 'status=closed', 'limit=0', 'after=x', 'q=%00']) {
    await tl.refused(400, 'GET', `/observations?${query}`);
  }
});

test('a search that matches very many bookings still finds the oldest', async (t) => {
  const { pc } = await startTestServer({ t });
  const oldest = await breach(pc);
  await remark(pc);
  for (let count = 0; count <= FEW_BOOKINGS; count += 1) await book(pc);
  assert.deepEqual(await listed(pc, '/observations?q=ASHA'), [oldest.id]);
});

test("unread marks are each user's own, count only others' entries, and never move back or ahead", async (t) => {
  const { pc, tl, outlet, addUser } = await startTestServer({ t });
  const secondTl = await addUser('Second TL', 'tl', [outlet.id]);
  const observation = await breach(pc);
  const unread = () =>
    Promise.all([pc, tl, secondTl].map(async (user) => (await user.get('/observations')).items[0].unread));
  await say(pc, observation, 'The GM agreed.');
  assert.deepEqual(await unread(), [0, 2, 2]);

  await tl.post(`${observation.path}/read`, { seq: 1_000_000 });
  await tl.post(`${observation.path}/read`, { seq: 0 });
  assert.deepEqual(await unread(), [0, 0, 2]);
  assert.deepEqual(await listed(tl, '/observations?unread=true'), []);

  await resolve(secondTl, observation);
  assert.deepEqual(await unread(), [1, 1, 2]);
  assert.deepEqual(await listed(pc, '/observations?unread=true'), [observation.id]);
  assert.deepEqual(await catchUp(pc, observation), { unread: 0 });
  assert.equal((await pc.get('/observations')).items[0].lastComment.userName, 'Second TL');
});

test('an entry stops being unread after 30 days, and a late comment on an old observation is news', async (t) => {
  const { pc, tl, advanceClock } = await startTestServer({ t });
  const observation = await breach(pc);
  await resolve(tl, observation);
  advanceClock(31 * DAY_MS);
  assert.deepEqual(await listed(pc, '/observations?unread=true'), []);

  await say(tl, observation, 'Head office asked about this one.');
  const { items } = await pc.get('/observations?unread=true');
  assert.deepEqual(
    items.map(({ unread }) => unread),
    [1],
  );
});

test('the summary gives open, overdue, time to resolve and outcomes by outlet and rule', async (t) => {
  const { admin, pc, tl, otherPc, outlet, otherOutlet, advanceClock } = await startTestServer({ t });
  const [recovered, justified, reopened] = [await breach(pc), await remark(pc), await breach(pc)];
  await setBuffer(pc, await breach(pc), 0);
  await remark(otherPc, { amount: 700 });
  advanceClock(DAY_MS);
  await resolve(tl, recovered, { outcome: 'recovered', recoveredAmount: 2500.5 });
  await resolve(tl, reopened, { outcome: 'breach' });
  advanceClock(2 * DAY_MS);
  await resolve(tl, justified, { outcome: 'justified' });
  await reopen(tl, reopened);

  const { total, byOutlet, byRule } = await admin.get('/observations/summary');
  const { averageSecondsToResolve, ...counted } = total;
  assert.equal(Math.round(averageSecondsToResolve / 3600), 48);
  assert.deepEqual(counted, {
    open: 3,
    overdue: 1,
    openAmount: 8700,
    resolved: 2,
    recoveredAmount: 2500.5,
    outcomes: { breach: 0, recovered: 1, justified: 1, entry_error: 0, none: 0 },
  });
  const brief = (row) => [row.outletName ?? row.rule, row.open, row.overdue, row.resolved];
  assert.deepEqual(byOutlet.map(brief), [
    [outlet.name, 2, 1, 2],
    [otherOutlet.name, 1, 0, 0],
  ]);
  assert.deepEqual(byRule.map(brief), [
    ['unauthorized_discount', 2, 1, 1],
    ['manual', 1, 0, 1],
  ]);

  assert.deepEqual((await tl.get('/observations/summary?days=1')).byOutlet.map(brief), [
    [outlet.name, 2, 1, 1],
  ]);
  await tl.refused(404, 'GET', `/observations/summary?outletId=${otherOutlet.id}`);
});
