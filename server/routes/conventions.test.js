import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { limits } from '#core/limits.js';
import { startTestServer } from '../testing/index.js';
import { csvForm } from '../testing/policy.js';
import { routes } from './index.js';

test('a repeated key gets the first reply, and makes one record however the repeats overlap', async (t) => {
  const { admin } = await startTestServer({ t });
  const key = { 'Idempotency-Key': 'once' };
  const send = () => admin.post('/outlets', { name: 'East', code: 'E1' }, key);
  const [first, ...repeats] = await Promise.all([send(), send(), send()]);
  assert.deepEqual(repeats, [first, first]);
  assert.equal((await admin.get('/outlets')).items.length, 3);
  await admin.refused(409, 'POST', '/outlets', { name: 'West', code: 'W1' }, key);
});

test("a key is its user's own, and a refusal does not use it up", async (t) => {
  const { admin, addUser } = await startTestServer({ t });
  const second = await addUser('Second Admin', 'admin', []);
  const key = { 'Idempotency-Key': 'shared' };
  await admin.refused(409, 'POST', '/outlets', { name: 'East', code: 'N1' }, key);
  await admin.post('/outlets', { name: 'East', code: 'E1' }, key);
  assert.equal((await second.post('/outlets', { name: 'West', code: 'W1' }, key)).code, 'W1');
});

test("a create's own id makes it safe to repeat", async (t) => {
  const { admin } = await startTestServer({ t });
  const east = { id: randomUUID(), name: 'East', code: 'E1' };
  assert.deepEqual(await admin.post('/outlets', east), await admin.post('/outlets', east));
  await admin.refused(409, 'POST', '/outlets', { ...east, code: 'E2' }, { 'Idempotency-Key': 'another' });
});

test('pages give every row once, and end with a null next', async (t) => {
  const { admin } = await startTestServer({ t });
  for (const code of ['A', 'B', 'C']) await admin.post('/outlets', { name: 'Same name', code });
  const codes = [];
  let next;
  do {
    const page = await admin.get(`/outlets?limit=2${next ? `&after=${next}` : ''}`);
    codes.push(...page.items.map(({ code }) => code));
    next = page.next;
  } while (next !== null);
  assert.deepEqual(codes, ['N1', 'A', 'B', 'C', 'S1']);
  await admin.refused(400, 'GET', '/outlets?after=nonsense');
  await admin.refused(400, 'GET', '/outlets?limit=0');
});

test('every kind of bad request gets the one error shape', async (t) => {
  const { admin, url } = await startTestServer({ t });
  const { fields } = await admin.refused(400, 'POST', '/outlets', { name: 'a\0b' });
  assert.deepEqual(Object.keys(fields).sort(), ['code', 'name']);
  await admin.refused(400, 'GET', '/outlets/a%00b');
  await admin.refused(400, 'GET', '/outlets/%E0%A4');
  await admin.refused(404, 'GET', '/nowhere');
  await admin.refused(413, 'POST', '/outlets', { name: 'x'.repeat(2 ** 20), code: 'X' });
  await admin.refused(415, 'POST', '/outlets', {}, { 'Content-Type': 'text/plain' });
  const headers = { 'Content-Type': 'application/json' };
  const broken = await fetch(`${url}/auth/login`, { method: 'POST', headers, body: '{"password": secret' });
  assert.equal(broken.status, 400);
  assert.doesNotMatch((await broken.json()).error.message, /secret/);
});

test('the OpenAPI page describes every call, and none deletes', async (t) => {
  const { anonymous } = await startTestServer({ t });
  const { paths } = await anonymous.get('/openapi.json');
  const operations = Object.values(paths).flatMap(Object.entries);
  assert.equal(operations.length, routes.length);
  assert.ok(operations.every(([method, { summary }]) => method !== 'delete' && summary));
  assert.deepEqual(paths['/outlets'].post.requestBody.content['application/json'].schema.required, [
    'name',
    'code',
  ]);
});

test('a limit above the page size gives a full page, and the rest follows', async (t) => {
  const { admin } = await startTestServer({ t });
  const rows = Array.from({ length: limits.pageSize + 1 }, (_, place) => `Aria,V${place},850000,2020-01-01`);
  await admin.post('/prices/import', csvForm('model,variant,exShowroom,validFrom', ...rows));
  const { items, next } = await admin.get('/prices?limit=1000');
  const rest = await admin.get(`/prices?limit=1000&after=${next}`);
  assert.deepEqual([items.length, rest.items.length, rest.next], [limits.pageSize, 1, null]);
});

test('an id in upper case finds its record, and a blank filter is no filter', async (t) => {
  const { admin } = await startTestServer({ t });
  const id = randomUUID().toUpperCase();
  await admin.post('/outlets', { id, name: 'East', code: 'E1' });
  assert.equal((await admin.get(`/outlets/${id}`)).name, 'East');
  assert.equal((await admin.get('/home?outletId')).items.length, 3);
});
