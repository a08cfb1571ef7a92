import assert from 'node:assert/strict';
import { test } from 'node:test';
import { today } from '#core/days.js';
import { uploadSheet } from '../testing/dsrs.js';
import { newInstallation, peopleAt } from '../testing/installation.js';
import { needsPostgres } from '../testing/postgres.js';
import { book, discount, paymentBody } from '../testing/sales.js';

const statusesOf = (answers) => answers.map(({ status }) => status).sort();

test('two server processes on one PostgreSQL act as one', needsPostgres, async (t) => {
  const { serve } = await newInstallation(t);
  const urls = (await Promise.all([serve(), serve()])).map(({ url }) => url);
  const { pc, tl } = await peopleAt(urls[0]);
  const onBoth = (user, ...request) =>
    Promise.all([...urls, ...urls].map((url) => user.at(url).send('POST', ...request)));

  await t.test('a key repeated on both makes one record', async () => {
    const booking = await book(pc);
    const path = `/bookings/${booking.id}/payments`;
    const answers = await onBoth(pc, path, paymentBody(booking), { 'Idempotency-Key': 'once' });
    assert.deepEqual(statusesOf(answers), [201, 201, 201, 201]);
    assert.equal(new Set(answers.map(({ body }) => body.id)).size, 1);
    assert.equal((await pc.get(path)).items.length, 1);
  });

  await t.test('a day gets one DSR, whose photo either serves', async () => {
    const imageKey = await uploadSheet(pc);
    const answers = await onBoth(pc, '/dsrs', { outletId: pc.outletIds[0], reportDate: today(), imageKey });
    assert.deepEqual(statusesOf(answers), [201, 409, 409, 409]);
    assert.equal((await tl.at(urls[1]).send('GET', `/media/${imageKey}`)).status, 200);
  });

  await t.test('a resolution has one winner', async () => {
    const [{ id }] = (await book(pc, { discountLines: [discount('sales', 1000)] })).observations;
    const answers = await onBoth(tl, `/observations/${id}/resolve`, { comment: 'Approved since' });
    assert.deepEqual(statusesOf(answers), [200, 409, 409, 409]);
    assert.equal((await tl.get(`/observations/${id}`)).comments.length, 1);
  });
});
