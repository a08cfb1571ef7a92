import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { clientFor, fixture, startTestServer } from './testing/index.js';
import { createPhone, NO_ANSWER, writes } from './testing/phone.js';
import { book, bookingBody, paymentBody, priceLines } from './testing/sales.js';

const server = await startTestServer();
after(server.close);
const { pc, tl } = server;

const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

const newBooking = (overrides) => bookingBody(pc, { id: randomUUID(), ...overrides });
const payment = (booking, overrides) => writes.payment(booking, paymentBody(booking, overrides));
/** 1,000 dearer than booked, which raises a price variance. */
const delivery = (booking) =>
  writes.delivery(booking, { deliveryDate: booking.bookingDate, priceLines: priceLines(1000) });

const newObservation = async () =>
  pc.post('/observations', { bookingId: (await book(pc)).id, description: 'Mats fitted with no bill' });
const commentsOn = async ({ id }) => (await pc.get(`/observations/${id}`)).comments.map(({ text }) => text);
const saved = ({ id }) => pc.get(`/bookings/${id}`);
const rulesRaised = async ({ id }) =>
  (await pc.get(`/observations?bookingId=${id}`)).items.map(({ rule }) => rule).sort();
const states = (outbox) => outbox.list().map(({ state }) => state);

async function queue(phone, ...queued) {
  const outbox = await phone.start(pc);
  for (const write of queued) assert.deepEqual(await outbox.submit(write), { queued: true });
  return outbox;
}

test('a delivery whose reply is lost is sent three more times, and is saved once', async () => {
  const booking = await book(pc);
  const phone = createPhone();
  const replies = [];
  phone.network = async (call) => (replies.push(await call()) < 4 ? Promise.reject(NO_ANSWER) : replies[3]);

  const outbox = await queue(phone, delivery(booking));
  await outbox.resume();

  assert.deepEqual(outbox.list(), []);
  assert.deepEqual(replies, Array(4).fill(replies[0]));
  assert.equal((await saved(booking)).revision, booking.revision + 1);
  assert.deepEqual(await rulesRaised(booking), ['price_variance']);
});

for (const failure of [NO_ANSWER, { status: 503, message: 'Busy' }, new TypeError('Failed to fetch')]) {
  test(`"${failure.message}" is retried three times, then waits for Retry and keeps its place`, async () => {
    const observation = await newObservation();
    const phone = createPhone();
    let tries = 0;
    phone.network = (call) => (++tries <= 4 ? Promise.reject(failure) : call());
    const outbox = await queue(phone, writes.comment(observation, 'One'), writes.comment(observation, 'Two'));

    await outbox.resume();
    assert.equal(tries, 4);
    assert.deepEqual(states(outbox), ['failed', 'pending']);

    await outbox.retry(outbox.list()[0].id);
    assert.deepEqual(await commentsOn(observation), ['One', 'Two']);
  });
}

test('an expired token leaves a delivery and a comment pending, and they go once after sign-in', async (t) => {
  const [booking, observation] = [await book(pc), await newObservation()];
  let token = await pc.getToken();
  const phone = createPhone();
  await queue(phone, delivery(booking), writes.comment(observation, 'Billed now'));
  server.advanceClock(2 * 3_600_000);
  t.after(() => server.advanceClock(-2 * 3_600_000));

  const outbox = await phone.start({ id: pc.id, ...clientFor(server.url, () => token) });
  await outbox.resume();
  assert.deepEqual(states(outbox), ['pending', 'pending']);

  token = await pc.getToken();
  await outbox.resume();
  assert.equal((await saved(booking)).revision, booking.revision + 1);
  assert.deepEqual(await commentsOn(observation), ['Billed now']);
});

test("one user's comment is neither sent nor shown under another", async () => {
  const observation = await newObservation();
  const phone = createPhone();
  await queue(phone, writes.comment(observation, 'Mine'));

  const theirs = await phone.start(tl);
  assert.deepEqual(theirs.list(), []);
  await theirs.resume();
  assert.deepEqual(await commentsOn(observation), []);

  await (await phone.start(pc)).resume();
  assert.deepEqual(await commentsOn(observation), ['Mine']);
});

test('eight 3 MB photos outlast a cleared cache and a restart, then leave the phone', async () => {
  const observation = await newObservation();
  const phone = createPhone();
  const photos = Array.from({ length: 8 }, (_, index) => Buffer.concat([JPEG, Buffer.alloc(3e6, index)]));
  await queue(
    phone,
    ...photos.map((bytes) => writes.comment(observation, 'Proof', [phone.takePhoto(bytes)])),
  );
  phone.clearCache();

  const keys = [];
  phone.network = (call) => call().then((reply) => (reply.imageKey && keys.push(reply.imageKey), reply));
  await (await phone.start(pc)).resume();

  assert.equal((await commentsOn(observation)).length, 8);
  for (const [index, bytes] of photos.entries())
    assert.ok(bytes.equals(await tl.get(`/media/${keys[index]}`)));
  assert.deepEqual([phone.files.size, phone.rows.size], [0, 0]);
});

async function parkedBooking() {
  const booking = newBooking({ bookingNo: (await book(pc)).bookingNo });
  const observation = await newObservation();
  const phone = createPhone();
  await (
    await queue(phone, writes.booking(booking), delivery(booking), writes.comment(observation, 'Other work'))
  ).resume();
  const outbox = await phone.start(pc);
  await outbox.resume();
  const correct = (changes) =>
    outbox.submit({ ...writes.booking({ ...booking, ...changes }), replaces: outbox.list()[0].id });
  return { outbox, booking, observation, correct };
}

test('a refusal parks its item and holds what depends on it until it is corrected; the rest go on', async () => {
  const { outbox, booking, observation, correct } = await parkedBooking();
  assert.deepEqual(states(outbox), ['parked', 'held']);
  assert.ok(outbox.list()[0].error.fields.bookingNo);
  assert.deepEqual(await commentsOn(observation), ['Other work']);

  await assert.rejects(correct({ customerName: 'Still the same number' }), { status: 409 });
  assert.equal(outbox.list()[0].body.customerName, 'Still the same number');

  await correct({ bookingNo: randomUUID() });
  await outbox.resume();
  assert.deepEqual(outbox.list(), []);
  assert.equal((await saved(booking)).status, 'delivered');
});

test('what was refused for want of a booking that was set aside goes once the booking does', async () => {
  const { outbox, booking, correct } = await parkedBooking();
  await outbox.setAside(outbox.list()[0].id);
  assert.deepEqual(states(outbox), ['set_aside', 'parked']);

  await correct({ bookingNo: randomUUID() });
  await outbox.resume();
  assert.equal((await saved(booking)).status, 'delivered');
});

test('a refusal goes back to a form that is still open, and is parked if the form has gone', async () => {
  const outbox = await createPhone().start(pc);
  await outbox.resume();
  const nameless = writes.booking(newBooking({ customerName: '' }));

  await assert.rejects(outbox.submit(nameless), { status: 400 });
  assert.deepEqual(outbox.list(), []);

  assert.deepEqual(await outbox.submit({ ...nameless, isPresent: () => false }), { queued: true });
  assert.deepEqual(states(outbox), ['parked']);
});

test('replacing an item that is on its way loses neither', async () => {
  const observation = await newObservation();
  const phone = createPhone();
  const outbox = await queue(phone, writes.comment(observation, 'First'));
  phone.network = async (call) => {
    phone.network = (next) => next();
    await outbox.submit({
      ...writes.comment(observation, 'Second'),
      replaces: outbox.list()[0].id,
      waitMs: 0,
    });
    return call();
  };
  await outbox.resume();
  assert.deepEqual(await commentsOn(observation), ['First', 'Second']);
});

test('a second tab sends what the first queued, and the first does not send it again', async () => {
  const observation = await newObservation();
  const phone = createPhone();
  const second = await phone.start(pc);
  const first = await queue(phone, writes.comment(observation, 'Proof', [phone.takePhoto(JPEG)]));

  await second.resume();
  assert.deepEqual(await commentsOn(observation), ['Proof']);
  phone.network = () => assert.fail('Nothing is left to send');
  await first.resume();
  assert.deepEqual(first.list(), []);
});

test('a full disk is said plainly, keeps nothing half saved, and does not stop the sending', async () => {
  const observation = await newObservation();
  const phone = createPhone();
  const withPhoto = (text) => writes.comment(observation, text, [phone.takePhoto(JPEG)]);
  const outbox = await queue(phone, withPhoto('Before'));

  phone.diskIsFull = true;
  await assert.rejects(outbox.submit(withPhoto('After')), /storage may be full/);
  await outbox.resume();
  phone.clearCache();
  assert.deepEqual(await commentsOn(observation), ['Before']);
  assert.deepEqual([phone.files.size, phone.rows.size], [0, 0]);
});

test('an item that is damaged, or from a later release, is left alone and the rest go on', async () => {
  const observation = await newObservation();
  const phone = createPhone();
  phone.rows.set(`outbox/${pc.id}/damaged`, '{"format":1,"url');
  phone.rows.set(`outbox/${pc.id}/later`, '{"format":99}');
  await (await queue(phone, writes.comment(observation, 'Sound'))).resume();
  assert.deepEqual(await commentsOn(observation), ['Sound']);
  assert.equal(phone.rows.size, 2);
});

for (const name of readdirSync(fixture('outbox'))) {
  test(`a queue stored as ${name} opens and is sent`, async () => {
    const text = readFileSync(fixture(`outbox/${name}`), 'utf8');
    const rows = JSON.parse(text.replaceAll('USER_ID', pc.id).replaceAll('OUTLET_ID', server.outlet.id));
    const phone = createPhone();
    for (const [key, item] of Object.entries(rows)) {
      phone.rows.set(key, JSON.stringify(item));
      for (const file of item.files) phone.files.set(file.storedAs, JPEG);
    }
    const delivered = [];
    const outbox = await phone.start(pc, { onDelivered: (_, reply) => delivered.push(reply.status) });
    await outbox.resume();
    assert.deepEqual(delivered, ['booked', 'delivered', 'draft']);
    assert.deepEqual(states(outbox), ['parked', 'set_aside']);
  });
}

test('whatever the network drops, repeats or delays, the server ends as if each write was sent once', async () => {
  const late = [];
  const lose = () => Promise.reject(NO_ANSWER);
  const arriveLate = () => Promise.all(late.splice(0).map((call) => call()));
  let killApp;
  const mishaps = {
    none: (call) => call(),
    requestLost: lose,
    replyLost: (call) => call().then(lose),
    proxyError: (call) => call().then(() => Promise.reject({ status: 502, message: 'Bad gateway' })),
    tokenExpired: () => Promise.reject({ status: 401, message: 'Sign in again' }),
    repeated: async (call) => (await Promise.all([call(), call()]))[1],
    delayed: (call) => (late.push(call), lose()),
    overtaken: async (call) => (await Promise.all([arriveLate(), call()]))[1],
    appKilled: (call) => call().then(() => new Promise(() => killApp())),
  };

  async function liveOneDay(script) {
    const booking = newBooking();
    const observation = await newObservation();
    const phone = createPhone();
    await queue(
      phone,
      writes.booking(booking),
      writes.comment(observation, 'One', [phone.takePhoto(JPEG), phone.takePhoto(JPEG)]),
      payment(booking, { thirdParty: true }),
      payment(booking, { thirdParty: true }),
      delivery(booking),
      writes.comment(observation, 'Two'),
    );

    const coming = [...script];
    const uploads = new Set();
    const noted = (call) => () =>
      call().then((reply) => (reply.imageKey && uploads.add(reply.imageKey), reply));
    phone.network = (call) => mishaps[coming.shift() ?? 'none'](noted(call));
    for (let starts = 0; starts <= script.length && phone.rows.size > 0; starts += 1) {
      const killed = new Promise((resolve) => (killApp = resolve));
      await Promise.race([killed, (await phone.start(pc)).resume()]);
    }
    await arriveLate();

    const { status, revision } = await saved(booking);
    const listed = async (path) => (await pc.get(`/bookings/${booking.id}/${path}`)).items;
    return {
      status,
      revision,
      unsent: phone.rows.size,
      uploads: uploads.size,
      payments: (await listed('payments')).length,
      timeline: (await listed('timeline')).map(({ action }) => action),
      rules: await rulesRaised(booking),
      comments: await commentsOn(observation),
    };
  }

  const calm = await liveOneDay([]);
  assert.deepEqual(calm.rules, ['price_variance', 'third_party_payment', 'third_party_payment']);
  assert.deepEqual([calm.unsent, calm.uploads, calm.payments, calm.comments], [0, 2, 2, ['One', 'Two']]);
  assert.ok(calm.timeline.length >= 4 && calm.timeline.every(Boolean));

  const scripts = fc.array(fc.constantFrom(...Object.keys(mishaps)), {
    minLength: 10,
    maxLength: 40,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(scripts, async (script) => assert.deepEqual(await liveOneDay(script), calm)),
    { seed: 7, numRuns: 25 },
  );
});
