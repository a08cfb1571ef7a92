import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf } from '#core/days.js';
import { createChance } from '../printing/chance.js';
import { startTestServer } from '../testing/index.js';
import { breach, remark, reopen, resolve, say, setBuffer } from '../testing/observations.js';
import { addOneOfEach } from '../testing/oneOfEach.js';
import { copyRecords } from './copy.js';
import { openDatabase } from './index.js';

const MINUTE_MS = 60_000;

test('Home and the summary agree with a recount, whatever happens to observations', async (t) => {
  const { admin, pc, tl, outlet, services, advanceClock } = await startTestServer({ t });
  const timeZone = 'Asia/Kathmandu';
  await admin.patch(`/outlets/${outlet.id}`, { timeZone });
  const chance = createChance('tallies');
  const changesOf = (observation) => [
    () => breach(pc),
    () => remark(tl, { amount: 500 }),
    () => say(chance.pick([pc, tl]), observation, 'Noted.'),
    () => setBuffer(pc, observation, chance.pick([0, 4000, 9000])),
    () =>
      observation.status === 'open'
        ? resolve(tl, observation)
        : observation.superseded || reopen(tl, observation),
  ];

  await breach(pc);
  for (let step = 0; step < 40; step++) {
    const picked = chance.pick((await tl.get('/observations')).items);
    await chance.pick(changesOf({ ...picked, path: `/observations/${picked.id}` }))();
    advanceClock(chance.pick([7, 53, 701]) * MINUTE_MS);

    const { items: open } = await tl.get('/observations?status=open');
    const count = (isCounted) => open.filter(isCounted).length;
    const isUrgent = ({ priority }) => priority === 'priority';
    const [home] = (await tl.get('/home')).items;
    const today = dayOf(services.contextFor().now, timeZone);
    const { total } = await tl.get('/observations/summary');

    assert.equal(home.priorityObservations, count(isUrgent));
    assert.equal(home.standardObservations, open.length - count(isUrgent));
    assert.equal(
      home.newToday.priorityObservations,
      count((each) => isUrgent(each) && dayOf(each.createdAt, timeZone) === today),
    );
    assert.equal(
      home.waitingOnMe,
      count(({ waitingOnMe }) => waitingOnMe),
    );
    assert.equal(
      total.overdue,
      count(({ overdue }) => overdue),
    );
    assert.equal(
      total.openAmount,
      open.reduce((sum, each) => sum + (each.corrected ? 0 : each.amount), 0),
    );
  }
});

test('a copy of the records has the same running totals', async (t) => {
  const server = await startTestServer({ t });
  await addOneOfEach(server);
  const copy = await openDatabase({ file: ':memory:' });
  t.after(() => copy.destroy());
  await copyRecords(server.services.db, copy);

  const talliesIn = async (db) =>
    new Set(await db.selectFrom('tallies').selectAll().where('count', '<>', 0).execute());
  assert.ok((await talliesIn(copy)).size >= 8);
  assert.deepEqual(await talliesIn(copy), await talliesIn(server.services.db));
});
