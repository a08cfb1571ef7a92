import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/index.js';

const person = (changes) => ({
  name: 'New PC',
  email: 'new@example.com',
  password: 'long enough now',
  role: 'pc',
  ...changes,
});

test('a password is 10 characters to 72 bytes, and an address belongs to one user', async (t) => {
  const { admin, pc } = await startTestServer({ t });
  assert.ok((await admin.refused(400, 'POST', '/users', person({ password: 'nine char' }))).fields.password);
  await admin.refused(400, 'POST', '/users', person({ password: 'क'.repeat(25) }));
  await admin.refused(409, 'POST', '/users', person({ email: pc.email.toUpperCase() }));
  await admin.refused(400, 'POST', '/users', person({ outletIds: [pc.id] }));
  assert.equal((await admin.post('/users', person({ password: 'क'.repeat(24) }))).active, true);
});

test('the last active admin stays one', async (t) => {
  const { admin, addUser } = await startTestServer({ t });
  await admin.refused(409, 'PATCH', `/users/${admin.id}`, { active: false });
  await admin.refused(409, 'PATCH', `/users/${admin.id}`, { role: 'tl' });
  await addUser('Second Admin', 'admin', []);
  assert.equal((await admin.patch(`/users/${admin.id}`, { active: false })).active, false);
});

test('an outlet needs its own code and a real time zone', async (t) => {
  const { admin, outlet, pc } = await startTestServer({ t });
  await admin.refused(409, 'POST', '/outlets', { name: 'Copy', code: outlet.code.toLowerCase() });
  await admin.refused(400, 'POST', '/outlets', { name: 'Far', code: 'F', timeZone: 'Mars/Olympus' });
  assert.equal(outlet.timeZone, 'Asia/Kolkata');
  assert.deepEqual(
    (await pc.get('/outlets')).items.map(({ code }) => code),
    ['N1', 'S1'],
  );
});

test('thresholds start safe, take money as typed, and log each change', async (t) => {
  const { admin, pc } = await startTestServer({ t });
  const { priceVarianceAbs, exchangeVariancePct, bufferDiscountMax } = await pc.get('/thresholds');
  assert.deepEqual([priceVarianceAbs, exchangeVariancePct, bufferDiscountMax], [500, 5, 0]);
  await admin.patch('/thresholds', { bufferDiscountMax: 'Rs. 5,000/-' });
  const [entry] = (await admin.get('/timeline?entity=thresholds')).items;
  assert.deepEqual(
    [entry.userName, entry.before, entry.after],
    ['Admin', { bufferDiscountMax: 0 }, { bufferDiscountMax: 5000 }],
  );
});

test("the Timeline holds no secret, and shows a PC only their outlet's entries", async (t) => {
  const { admin, pc, outlet } = await startTestServer({ t });
  await admin.patch(`/users/${pc.id}`, { password: 'set by the admin' });
  assert.doesNotMatch(
    JSON.stringify(await admin.get('/timeline')),
    /\$2b|tokenSecret|setupCode|set by the admin/,
  );
  assert.deepEqual(
    (await pc.get('/timeline')).items.map(({ entityId }) => entityId),
    [outlet.id],
  );
});

test('users can be listed by outlet', async (t) => {
  const { admin, outlet } = await startTestServer({ t });
  const { items } = await admin.get(`/users?outletId=${outlet.id}`);
  assert.deepEqual(
    items.map(({ name }) => name),
    ['North PC', 'North TL'],
  );
});
