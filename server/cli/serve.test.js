import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import { join } from 'node:path';
import { test } from 'node:test';
import { limits } from '#core/limits.js';
import { clientFor, fileForm } from '../testing/client.js';
import { newInstallation, peopleAt, signedIn } from '../testing/installation.js';
import { ADMIN_EMAIL, PASSWORD } from '../testing/people.js';
import { book, bookingBody } from '../testing/sales.js';

const hasOpenSsl = spawnSync('openssl', ['version']).status === 0;

test('a new installation listens on loopback, with no account and a set-up link of its own', async (t) => {
  const noAdmin = { ADMIN_EMAIL: '', ADMIN_PASSWORD: '' };
  const start = async () => (await newInstallation(t, noAdmin)).serve();
  const [ours, theirs] = await Promise.all([start(), start()]);
  assert.match(ours.url, /^http:\/\/127\.0\.0\.1:/);

  const first = ({ output }) => ({
    code: /setup\?code=(\S+)/.exec(output)[1],
    networkName: 'Test Motors',
    name: 'Admin',
    email: ADMIN_EMAIL,
    password: PASSWORD,
  });
  const stranger = await clientFor(ours.url).send('POST', '/auth/setup', first(theirs));
  assert.equal(stranger.body.error.code, 'setup_closed');
  const { token } = await clientFor(ours.url).post('/auth/setup', first(ours));
  assert.deepEqual((await clientFor(ours.url, () => token).get('/outlets')).items, []);
});

test('unsafe options are refused with their reason', async (t) => {
  const { run } = await newInstallation(t);
  const refusals = [
    [['--host', '0.0.0.0'], /needs encryption/],
    [['--reader', 'fixed'], /needs --memory/],
    [['--memory', '--data', 'here'], /not both/],
  ];
  for (const [args, reason] of refusals) {
    const { code, output } = await run(['serve', ...args]);
    assert.equal(code, 1);
    assert.match(output, reason);
  }
  assert.match((await run(['serve'], { ADMIN_PASSWORD: 'short' })).output, /at least 10 characters/);
});

test('with a certificate it serves HTTPS', { skip: !hasOpenSsl && 'needs openssl' }, async (t) => {
  const { folder, serve } = await newInstallation(t);
  const request = 'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test';
  spawnSync('openssl', [...request.split(' '), '-addext', 'subjectAltName=IP:127.0.0.1'], { cwd: folder });
  const { url } = await serve(['--cert', 'cert.pem', '--key', 'key.pem', '--host', '127.0.0.1']);

  const ca = readFileSync(join(folder, 'cert.pem'));
  const [response] = await once(https.get(`${url}/health`, { ca }), 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.match(response.headers['strict-transport-security'], /max-age/);
});

test('input past each limit is refused, many at once, in a 128 MB heap', async (t) => {
  const { serve } = await newInstallation(t, { NODE_OPTIONS: '--max-old-space-size=128' });
  const { pc, admin } = await peopleAt((await serve()).url);
  const huge = Buffer.alloc(limits.uploadBytes + 1, 'a');
  const manyLines = Array(limits.linesPerList + 1).fill({ kind: 'tax', amount: 1 });
  const emptyLines = Array(300_000).fill({});
  const manyRows = Buffer.from(`Kind,Max amount,Valid from\n${'sales,1,2026-01-01\n'.repeat(250_000)}`);

  const attempts = () => [
    pc.refused(413, 'POST', '/media', fileForm(huge)),
    pc.refused(413, 'POST', '/bookings', { customerName: huge.toString() }),
    pc.refused(400, 'POST', '/bookings', bookingBody(pc, { priceLines: manyLines })),
    pc.refused(400, 'POST', '/bookings', bookingBody(pc, { priceLines: emptyLines })),
    admin.refused(413, 'POST', '/schemes/import', fileForm(huge)),
    admin.refused(413, 'POST', '/schemes/import', fileForm(manyRows)),
  ];
  for (const { message } of await Promise.all(Array.from({ length: 4 }, attempts).flat())) {
    assert.match(message, /at most/);
  }
  assert.equal((await book(pc)).status, 'booked');
});

test('reset-password lets a locked-out admin back in, and ends the old sessions', async (t) => {
  const { serve, run } = await newInstallation(t);
  const { url } = await serve();
  const before = await signedIn(url, { email: ADMIN_EMAIL });
  const password = (await run(['reset-password', ADMIN_EMAIL])).output.trim().split(' ').at(-1);

  await before.refused(401, 'GET', '/outlets');
  assert.equal((await signedIn(url, { email: ADMIN_EMAIL, password })).role, 'admin');
  assert.match((await run(['reset-password', 'nobody@example.com'])).output, /No user/);
});
