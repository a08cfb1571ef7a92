import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newInstallation, signedIn } from '../testing/installation.js';

test('the demo prints a sign-in for each role, and has something behind every tile', async (t) => {
  const { url, output } = await (await newInstallation(t)).start(['demo', '--threads', '1']);
  const printed = [...output.matchAll(/(\S+@\S+) +(\S+)/g)];
  const users = await Promise.all(printed.map(([, email, password]) => signedIn(url, { email, password })));
  assert.deepEqual(
    users.map(({ role }) => role),
    ['pc', 'tl', 'admin'],
  );

  const { items: outlets } = await users[1].get('/home');
  assert.equal(outlets.length, 3);
  for (const tile of Object.keys(outlets[0].newToday))
    assert.ok(
      outlets.some((outlet) => outlet[tile] > 0),
      tile,
    );
  const { items: observations } = await users[1].get('/observations?limit=500');
  assert.equal(new Set(observations.map(({ rule }) => rule)).size, 8);
});
