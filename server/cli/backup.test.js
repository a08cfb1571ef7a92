import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everythingSeenBy } from '../testing/everything.js';
import { newInstallation, peopleAt } from '../testing/installation.js';
import { addOneOfEach } from '../testing/oneOfEach.js';
import { needsPostgres } from '../testing/postgres.js';
import { book, discount } from '../testing/sales.js';

const ON_SQLITE = { DATABASE_URL: '' };

test('a backup restores every record and file, and is whole even while the server writes', async (t) => {
  const { serve, run } = await newInstallation(t);
  const people = await peopleAt((await serve()).url);
  const restored = async (folder) => people.admin.at((await serve(['--data', folder], ON_SQLITE)).url);
  await addOneOfEach(people);

  assert.deepEqual(await run(['backup', 'quiet']), { code: 0, output: 'Backed up to quiet\n' });
  assert.deepEqual(await everythingSeenBy(await restored('quiet')), await everythingSeenBy(people.admin));

  let result;
  run(['backup', 'busy']).then((ended) => (result = ended));
  while (!result) await book(people.pc, { discountLines: [discount('sales', 1000)] });
  assert.equal(result.code, 0);
  const admin = await restored('busy');
  const [newest] = (await admin.get('/bookings?q=asha')).items;
  assert.equal((await admin.get('/timeline?entity=observation')).items[0].bookingId, newest.id);
});

test('a backup never overwrites, and never copies a folder that holds nothing', async (t) => {
  const { serve, run } = await newInstallation(t);
  assert.match((await run(['backup', 'copy'])).output, /There is no \w+ in data/);
  await serve();
  assert.match((await run(['backup', 'data'])).output, /not empty/);
});

test('a data folder moves to PostgreSQL whole, and work goes on there', needsPostgres, async (t) => {
  const { serve, run } = await newInstallation(t);
  const onSqlite = await serve([], ON_SQLITE);
  const people = await peopleAt(onSqlite.url);
  await addOneOfEach(people);
  const before = await everythingSeenBy(people.admin);
  await run(['backup', 'copy'], ON_SQLITE);

  assert.match((await run(['move-to-postgres'])).output, /Stop the server first/);
  await onSqlite.stop();
  assert.match((await run(['move-to-postgres'])).output, /^Moved/);
  assert.match((await run(['move-to-postgres', '--data', 'copy'])).output, /already in use/);

  const { url } = await serve();
  assert.deepEqual(await everythingSeenBy(people.admin.at(url)), before);
  const { id } = await book(people.pc.at(url));
  assert.equal((await people.pc.at(url).get('/bookings?q=rao')).items[0].id, id);
});
