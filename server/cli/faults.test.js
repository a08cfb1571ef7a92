import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { runStatements } from '../database/schema.js';
import { fileForm, fixture, PASSWORD, startTestServer } from '../testing/index.js';
import { newInstallation, peopleAt } from '../testing/installation.js';
import { needsPostgres } from '../testing/postgres.js';
import { bookingBody, discount } from '../testing/sales.js';

const sheet = readFileSync(fixture('dsr/printed.jpg'));
const newPhoto = () => Buffer.concat([sheet, randomBytes(16)]);
const hasPrlimit = spawnSync('prlimit', ['--version']).status === 0;

test('kill -9 during writes and uploads loses nothing acknowledged and leaves nothing half done', async (t) => {
  const { serve } = await newInstallation(t);
  let server = await serve();
  let { pc } = await peopleAt(server.url);
  const [sent, acknowledged, photos] = [[], [], new Map()];

  async function work(killAfter) {
    for (;;) {
      const body = bookingBody(pc, { id: randomUUID(), discountLines: [discount('sales', 1000)] });
      sent.push(body);
      acknowledged.push((await pc.post('/bookings', body)).id);
      if (acknowledged.length >= killAfter) server.stop('SIGKILL');
      const photo = newPhoto();
      photos.set((await pc.upload(photo)).imageKey, photo);
    }
  }

  for (const killAfter of [10, 25, 40]) {
    const ends = await Promise.allSettled(Array.from({ length: 6 }, () => work(killAfter)));
    for (const { reason } of ends) assert.ok(reason instanceof TypeError, reason);
    server = await serve();
    pc = pc.at(server.url);
  }

  const idsOf = async (path, field) =>
    (await pc.get(`${path}limit=500`)).items.map((item) => item[field]).sort();
  const saved = await idsOf('/bookings?', 'id');
  assert.deepEqual(
    acknowledged.filter((id) => !saved.includes(id)),
    [],
  );
  assert.deepEqual(await idsOf('/observations?', 'bookingId'), saved);
  assert.deepEqual(await idsOf('/timeline?entity=booking&', 'entityId'), saved);
  for (const [key, photo] of photos) assert.ok(photo.equals(await pc.get(`/media/${key}`)));

  for (const body of sent) await pc.post('/bookings', body);
  assert.deepEqual(await idsOf('/bookings?', 'id'), sent.map(({ id }) => id).sort());
});

test('SIGTERM finishes the request under way, and then exits', async (t) => {
  const server = await (await newInstallation(t)).serve();
  const { pc } = await peopleAt(server.url);
  const headers = {
    Authorization: `Bearer ${pc.token}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const request = http.request(`${server.url}/bookings`, { method: 'POST', headers });
  await once(request, 'continue');

  const exited = server.stop('SIGTERM');
  while (await pc.get('/health').catch(() => false)) await pause(10);
  const [response] = await once(request.end(JSON.stringify(bookingBody(pc))), 'response');
  assert.equal((await json(response)).status, 'booked');
  assert.equal(await exited, 0);
});

test(
  'a full database gives a clear 503, saves nothing of that write, and recovers',
  { skip: !needsPostgres.skip && 'SQLite only' },
  async (t) => {
    const { pc, services } = await startTestServer({ t, log: { error() {} } });
    await runStatements(services.db, 'pragma max_page_count = 1');
    let body, answer;
    do {
      body = bookingBody(pc, { id: randomUUID() });
      answer = await pc.send('POST', '/bookings', body);
    } while (answer.status === 201);

    assert.deepEqual([answer.status, answer.body.error.code], [503, 'disk_full']);
    await pc.refused(404, 'GET', `/bookings/${body.id}`);
    await runStatements(services.db, 'pragma max_page_count = 100000');
    assert.equal((await pc.post('/bookings', body)).id, body.id);
  },
);

test(
  'an upload that the disk refuses gives a clear 503, logs no secret, and recovers',
  { skip: !hasPrlimit && 'needs prlimit' },
  async (t) => {
    const { serve, folder } = await newInstallation(t);
    const server = await serve();
    const { pc } = await peopleAt(server.url);
    const limitFilesTo = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);

    limitFilesTo(50_000);
    assert.match((await pc.refused(503, 'POST', '/media', fileForm(sheet))).message, /disk is full/);
    limitFilesTo('unlimited');
    assert.ok(sheet.equals(await pc.get(`/media/${(await pc.upload(sheet)).imageKey}`)));

    await server.stop();
    assert.deepEqual(readdirSync(join(folder, 'data/media/incoming')), []);
    assert.match(server.output, /EFBIG/);
    assert.ok(!server.output.includes(pc.token) && !server.output.includes(PASSWORD));
  },
);

/** A relay to the test's database, which can be cut and mended. */
async function relayTo(t, databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let isCut = false;
  const relay = net.createServer((near) => {
    if (isCut) return near.destroy();
    const far = net.connect(port || 5432, hostname);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  t.after(() => relay.close());
  return {
    url: Object.assign(new URL(databaseUrl), { hostname: '127.0.0.1', port: relay.address().port }).href,
    mend: () => (isCut = false),
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
  };
}

test('a lost database gives a clear 503, and the same process recovers', needsPostgres, async (t) => {
  const { serve, databaseUrl } = await newInstallation(t);
  const relay = await relayTo(t, databaseUrl);
  const { pc } = await peopleAt((await serve([], { DATABASE_URL: relay.url })).url);
  const bodies = Array.from({ length: 20 }, () => bookingBody(pc, { id: randomUUID() }));

  const underWay = bodies.map((body) => pc.send('POST', '/bookings', body));
  await Promise.race(underWay);
  relay.cut();
  for (const { status } of await Promise.all(underWay)) assert.ok([201, 503].includes(status), `${status}`);
  assert.equal((await pc.refused(503, 'GET', '/bookings')).code, 'database_away');
  await pc.refused(503, 'GET', '/health');

  relay.mend();
  for (const body of bodies) await pc.post('/bookings', body);
  assert.equal((await pc.get('/bookings')).items.length, bodies.length);
});
