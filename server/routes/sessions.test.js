import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientFor, startTestServer } from '../testing/index.js';

const MINUTE = 60_000;

async function signedIn(server, { email, password }) {
  const { token } = await server.anonymous.post('/auth/login', { email, password });
  return clientFor(server.url, () => token);
}

test('signing in gives a token and the user, whatever the case of the address', async (t) => {
  const { anonymous, pc, outlet } = await startTestServer({ t });
  const { token, user } = await anonymous.post('/auth/login', {
    email: ` ${pc.email.toUpperCase()}`,
    password: pc.password,
  });
  assert.ok(token);
  assert.deepEqual([user.role, user.outletIds, user.active], ['pc', [outlet.id], true]);
  assert.doesNotMatch(JSON.stringify(user), /hash|\$2b/i);
});

test('a wrong password and an unknown address get the same 401', async (t) => {
  const { anonymous, pc } = await startTestServer({ t });
  const wrong = await anonymous.refused(401, 'POST', '/auth/login', {
    email: pc.email,
    password: 'not the password',
  });
  const unknown = await anonymous.refused(401, 'POST', '/auth/login', {
    email: 'no@example.com',
    password: pc.password,
  });
  assert.deepEqual(wrong, unknown);
});

test('a token lasts an hour, and renews for twelve hours from sign-in', async (t) => {
  const server = await startTestServer({ t });
  const idle = await signedIn(server, server.pc);
  let busy = await signedIn(server, server.pc);
  for (let minutes = 55; minutes < 12 * 60; minutes += 55) {
    server.advanceClock(55 * MINUTE);
    const { token } = await busy.post('/auth/refresh');
    busy = clientFor(server.url, () => token);
  }
  await idle.refused(401, 'GET', '/outlets');
  await busy.get('/outlets');
  server.advanceClock(6 * MINUTE);
  await busy.refused(401, 'POST', '/auth/refresh');
});

test('ten failures block that account for a while, even sent at once, and no other account', async (t) => {
  const server = await startTestServer({ t });
  const { anonymous, pc, tl } = server;
  const guess = () => anonymous.send('POST', '/auth/login', { email: pc.email, password: 'a wrong guess' });
  const answers = await Promise.all(Array.from({ length: 14 }, guess));
  assert.equal(answers.filter(({ status }) => status === 401).length, 10);
  await anonymous.refused(429, 'POST', '/auth/login', { email: pc.email, password: pc.password });
  await signedIn(server, tl);
  server.advanceClock(16 * MINUTE);
  await signedIn(server, pc);
});

test("a password change needs the current one, and ends the user's other sessions", async (t) => {
  const server = await startTestServer({ t });
  const [phone, laptop] = [await signedIn(server, server.pc), await signedIn(server, server.pc)];
  const password = 'a brand new password';
  await phone.refused(400, 'POST', '/auth/password', { currentPassword: 'not the password', password });
  const { token } = await phone.post('/auth/password', { currentPassword: server.pc.password, password });
  await laptop.refused(401, 'GET', '/outlets');
  await clientFor(server.url, () => token).get('/outlets');
  await signedIn(server, { email: server.pc.email, password });
});

test("an admin's reset ends sessions, and deactivation does so for good", async (t) => {
  const server = await startTestServer({ t });
  const { admin, anonymous, pc, tl } = server;
  const [pcPhone, tlPhone] = [await signedIn(server, pc), await signedIn(server, tl)];
  await admin.patch(`/users/${pc.id}`, { password: 'set by the admin' });
  await pcPhone.refused(401, 'GET', '/outlets');

  await admin.patch(`/users/${tl.id}`, { active: false });
  await anonymous.refused(401, 'POST', '/auth/login', { email: tl.email, password: tl.password });
  await admin.patch(`/users/${tl.id}`, { active: true });
  await tlPhone.refused(401, 'GET', '/outlets');
  await signedIn(server, tl);
});

test('the set-up link works once', async (t) => {
  const { anonymous, services } = await startTestServer({ t });
  const { setupCode } = await services.db.selectFrom('networks').select('setupCode').executeTakeFirst();
  const second = {
    code: setupCode,
    networkName: 'Other',
    name: 'Second',
    email: 'b@example.com',
    password: 'long enough now',
  };
  await anonymous.refused(404, 'POST', '/auth/setup', second);
});
