import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/index.js';
import { breach, kindsOf, listed, remark, reopen, resolve, say, setBuffer } from '../testing/observations.js';
import { deliver } from '../testing/sales.js';

test('resolving takes its own comment, and an amount exactly when money was recovered', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const observation = await breach(pc);
  await say(tl, observation, 'An earlier comment does not count.');
  const wrong = [
    ['comment', {}],
    ['comment', { comment: ' \n ' }],
    ['comment', { comment: 'x'.repeat(1001) }],
    ['outcome', { comment: 'Done', outcome: 'forgiven' }],
    ['recoveredAmount', { comment: 'Done', outcome: 'recovered' }],
    ['recoveredAmount', { comment: 'Done', outcome: 'breach', recoveredAmount: 10 }],
  ];
  for (const [field, body] of wrong) {
    const { fields } = await tl.refused(400, 'POST', `${observation.path}/resolve`, body);
    assert.deepEqual(Object.keys(fields), [field]);
  }

  const resolved = await resolve(tl, observation, { outcome: 'recovered', recoveredAmount: 'Rs. 3,000/-' });
  assert.deepEqual(
    [resolved.status, resolved.resolvedBy, resolved.outcome, resolved.recoveredAmount],
    ['resolved', tl.id, 'recovered', 3000],
  );
  assert.deepEqual(kindsOf(resolved), ['raised', 'comment', 'resolved']);
  assert.equal((await resolve(tl, await breach(pc))).outcome, null);
});

test('of two TLs at once, one wins and the other is told who', async (t) => {
  const { pc, tl, outlet, addUser } = await startTestServer({ t });
  const leaders = [tl, await addUser('Second TL', 'tl', [outlet.id])];
  const { path } = await breach(pc);
  async function race(action) {
    const answers = await Promise.all(
      leaders.map((user) => user.send('POST', `${path}/${action}`, { comment: user.name })),
    );
    answers.sort((one, other) => one.status - other.status);
    assert.deepEqual(
      answers.map(({ status }) => status),
      [200, 409],
    );
    return answers.map(({ body }) => body);
  }

  const [won, lost] = await race('resolve');
  assert.equal(lost.error.message, `${won.resolvedByName} has already resolved this observation`);
  assert.deepEqual(
    (await pc.get(path)).comments.map(({ text }) => text),
    [won.resolvedByName],
  );
  await race('reopen');
  assert.deepEqual(kindsOf(await pc.get(path)), ['raised', 'resolved', 'reopened']);
});

test('a repeated resolve gets its first reply, even after a reopening, and resolves nothing again', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const observation = await breach(pc);
  const key = { 'Idempotency-Key': 'resolve-once' };
  const send = () => tl.post(`${observation.path}/resolve`, { comment: 'Done' }, key);
  const [first, second] = await Promise.all([send(), send()]);
  assert.deepEqual(second, first);

  await reopen(tl, observation);
  assert.deepEqual(await send(), first);
  await tl.refused(409, 'POST', `${observation.path}/resolve`, { comment: 'Other words' }, key);
  assert.equal((await tl.get(observation.path)).status, 'open');
});

test('figures that changed after the TL last looked are not resolved unseen', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const observation = await breach(pc);
  const lastSeq = async () => (await tl.get(observation.path)).thread.at(-1).seq;
  const stale = { comment: 'A small sum.', seenSeq: await lastSeq() };
  await setBuffer(pc, observation, 80_000);
  assert.equal((await tl.refused(409, 'POST', `${observation.path}/resolve`, stale)).code, 'figures_changed');

  const seenSeq = await lastSeq();
  await say(pc, observation, 'A comment is no change of figures.');
  assert.equal((await resolve(tl, observation, { seenSeq })).status, 'resolved');
});

test('resolving a deal that you entered or edited yourself is marked', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const [others, own, edited] = [await breach(pc), await breach(tl), await breach(pc)];
  await setBuffer(tl, edited, 0);
  const marks = [];
  for (const each of [others, own, edited]) marks.push((await resolve(tl, each)).selfResolved);
  assert.deepEqual(marks, [false, true, true]);
});

test('reopening takes a comment, and earlier resolutions stay in the thread and the Timeline', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const observation = await breach(pc);
  await tl.refused(409, 'POST', `${observation.path}/reopen`, { comment: 'Still open' });
  await resolve(tl, observation, { outcome: 'recovered', recoveredAmount: 3000 });
  await tl.refused(400, 'POST', `${observation.path}/reopen`, { comment: '' });

  const { status, resolvedBy, outcome, recoveredAmount, comments } = await reopen(tl, observation);
  assert.deepEqual([status, resolvedBy, outcome, recoveredAmount], ['open', null, null, null]);
  assert.deepEqual(
    comments.map(({ text, data }) => [text, data?.recoveredAmount]),
    [
      ['Checked with the GM.', 3000],
      ['The note is not signed.', undefined],
    ],
  );
  const { items } = await pc.get(`/bookings/${observation.bookingId}/timeline`);
  assert.deepEqual(
    items.filter(({ entity }) => entity === 'observation').map((entry) => [entry.action, entry.userId]),
    [
      ['reopened', tl.id],
      ['resolved', tl.id],
      ['raised', pc.id],
    ],
  );
});

test('a reopened observation catches up with edits made while it stood resolved', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const observation = await breach(pc);
  await resolve(tl, observation);
  await setBuffer(pc, observation, 6000);
  const reopened = await reopen(tl, observation);
  assert.deepEqual([reopened.amount, kindsOf(reopened).at(-1)], [6000, 'changed']);
});

test('reopening the earlier of two linked observations makes it the one that later saves update', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const first = await breach(pc);
  await resolve(tl, first);
  const [second] = await setBuffer(pc, first, 9000);
  await resolve(tl, second);

  assert.equal((await reopen(tl, first)).amount, 9000);
  assert.equal((await tl.get(second.path)).superseded, true);
  const open = await setBuffer(pc, first, 12_000);
  assert.deepEqual(
    open.map(({ id, amount }) => [id, amount]),
    [[first.id, 12_000]],
  );
});

test('converting makes one violation, linked both ways, however often it is tapped', async (t) => {
  const { pc, tl, outlet } = await startTestServer({ t });
  const observation = await breach(pc);
  const answers = await Promise.all([1, 2, 3].map(() => tl.post(`${observation.path}/convert`)));
  const [{ id, type, status, outletIds, bookingId, observationId, description }] = answers;

  assert.deepEqual(
    answers.map((answer) => answer.id),
    [id, id, id],
  );
  assert.deepEqual(await listed(pc, '/violations'), [id]);
  assert.deepEqual(
    [type, status, outletIds, bookingId, observationId, description],
    [
      'unauthorized_discount',
      'open',
      [outlet.id],
      observation.bookingId,
      observation.id,
      observation.reasons[0],
    ],
  );
  const converted = await pc.get(observation.path);
  assert.deepEqual([converted.violationId, kindsOf(converted)], [id, ['raised', 'converted']]);
  await tl.refused(409, 'POST', `${(await remark(pc)).path}/convert`);
});

test('a TL who entered only the delivery resolves their own deal too', async (t) => {
  const { pc, tl } = await startTestServer({ t });
  const observation = await breach(pc);
  await deliver(tl, await tl.get(`/bookings/${observation.bookingId}`));
  assert.equal((await resolve(tl, observation)).selfResolved, true);
});
