import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { addDays, DAY_MS } from '#core/days.js';
import { draftDsr, readDsr, scriptedReader, submitDsr } from '../testing/dsrs.js';
import { startTestServer } from '../testing/index.js';

test('the grid shows each day’s DSR, and counts the past days that lack one', async (t) => {
  const { pc, tl, admin, otherOutlet, today, advanceClock } = await startTestServer({ t });
  advanceClock(5 * DAY_MS);
  const ago = (days) => addDays(today(), -days);
  const decide = async (day, action) =>
    tl.post(`/dsrs/${(await submitDsr(pc, day)).id}/${action}`, { reason: 'Not signed' });
  await decide(ago(5), 'approve');
  await decide(ago(4), 'reject');
  await decide(ago(3), 'reject');
  const retaken = await submitDsr(pc, ago(3));
  await draftDsr(pc, ago(2));

  const { days, items } = await tl.get('/dsrs/grid');
  const [{ cells, missing }] = items;
  assert.deepEqual([days[0], days[6], items.length, missing], [ago(6), today(), 1, 3]);
  assert.deepEqual(
    cells.map(({ status }) => status),
    ['not_expected', 'approved', 'rejected', 'pending_review', 'draft', 'missing', 'due_today'],
  );
  assert.equal(cells[3].dsrId, retaken.id);
  assert.deepEqual(
    (await admin.get(`/dsrs/grid?days=2&to=${ago(1)}`)).items.map((row) => row.missing),
    [2, 2],
  );
  await tl.refused(404, 'GET', `/dsrs/grid?outletId=${otherOutlet.id}`);
  await tl.refused(400, 'GET', '/dsrs/grid?days=32');
});

test('the admin sees how often each field’s reading was changed, by outlet', async (t) => {
  const reader = scriptedReader();
  const { pc, otherPc, admin, today } = await startTestServer({ t, reader });
  await submitDsr(pc, today(), { values: { deliveries: 6, ndcCount: 7 } });
  await submitDsr(pc, addDays(today(), -30), { values: { deliveries: 6 } });
  await readDsr(pc, addDays(today(), -2));
  await submitDsr(otherPc, today());
  reader.answer = { cashTally: null };
  await submitDsr(pc, addDays(today(), -29));

  const { overall, items } = await admin.get('/dsrs/accuracy');
  assert.deepEqual(
    items.map(({ outletName, sheets }) => [outletName, sheets]),
    [
      ['North Showroom', 2],
      ['South Showroom', 1],
    ],
  );
  assert.deepEqual(items[0].fields, {
    dmsBookings: { read: 2, changed: 0, overruled: 0 },
    cashTally: { read: 1, changed: 0, overruled: 0 },
    deliveries: { read: 2, changed: 1, overruled: 1 },
    ndcCount: { read: 2, changed: 1, overruled: 0 },
  });
  assert.deepEqual(overall.fields.deliveries, { read: 3, changed: 1, overruled: 1 });
  await pc.refused(403, 'GET', '/dsrs/accuracy');
});

test('an outlet’s wordings reach the reader for that outlet alone, until they are ended', async (t) => {
  const reader = scriptedReader();
  const { pc, tl, otherPc, admin, outlet, today } = await startTestServer({ t, reader });
  const wording = { outletId: outlet.id, field: 'cashTally', text: 'Galla total' };
  await tl.refused(403, 'POST', '/dsr-wordings', wording);
  await admin.refused(400, 'POST', '/dsr-wordings', { ...wording, text: '1.' });
  const { id } = await admin.post('/dsr-wordings', wording);
  await admin.refused(409, 'POST', '/dsr-wordings', {
    ...wording,
    field: 'deliveries',
    text: 'GALLA  total',
  });

  await readDsr(pc, today());
  await readDsr(otherPc, today());
  await admin.post(`/dsr-wordings/${id}/end`);
  await admin.refused(409, 'POST', `/dsr-wordings/${id}/end`);
  await readDsr(pc, addDays(today(), -1));
  assert.deepEqual(
    reader.calls.map(({ wordings }) => wordings),
    [[{ field: 'cashTally', text: 'Galla total' }], [], []],
  );
  assert.ok((await tl.get(`/dsr-wordings/${id}`)).endedAt);
  assert.deepEqual((await otherPc.get('/dsr-wordings')).items, []);
});

test('an outlet has at most 40 wordings in use', async (t) => {
  const { admin, outlet } = await startTestServer({ t });
  const wording = (number) => ({ outletId: outlet.id, field: 'deliveries', text: `Label ${number}` });
  for (let number = 1; number <= 40; number += 1) await admin.post('/dsr-wordings', wording(number));
  assert.match((await admin.refused(409, 'POST', '/dsr-wordings', wording(41))).message, /at most 40/);
});

test('the picture is upright, and a crop shows its own box, however the photo was turned', async (t) => {
  const reader = scriptedReader();
  const { pc, outlet, today } = await startTestServer({ t, reader });
  const block = (width, height, background) => ({ create: { width, height, background, channels: 3 } });
  const inkedAtCash = [{ input: block(150, 40, 'black'), left: 330, top: 320 }];
  const upright = await sharp(block(600, 800, 'white'))
    .composite(inkedAtCash)
    .png()
    .toBuffer();
  const middleOf = async (picture) =>
    (await sharp(picture).resize(9, 9, { fit: 'fill' }).greyscale().raw().toBuffer())[40];

  for (const [turn, orientation, rotation] of [
    [0, 1, 0],
    [270, 6, 0],
    [270, 1, 90],
    [0, 6, 270],
    [180, 1, 180],
  ]) {
    reader.answer = { rotation };
    const { imageKey } = await pc.upload(
      await sharp(upright).rotate(turn).withMetadata({ orientation }).jpeg().toBuffer(),
    );
    const { id } = await pc.post('/dsrs/capture', { outletId: outlet.id, reportDate: today(), imageKey });
    const picture = (query = '') => pc.get(`/dsrs/${id}/picture${query}`);

    const { width, height } = await sharp(await picture()).metadata();
    assert.deepEqual([width, height], [600, 800]);
    assert.ok((await middleOf(await picture('?field=cashTally'))) < 30);
    assert.ok((await middleOf(await picture('?field=ndcCount'))) > 225);
    await pc.refused(404, 'GET', `/dsrs/${id}/picture?field=reportDate`);
  }
});

test('the standard sheet downloads as a PDF, for one’s own outlet', async (t) => {
  const { pc, outlet, otherOutlet } = await startTestServer({ t });
  const { headers, body } = await pc.send('GET', `/dsrs/standard-sheet?outletId=${outlet.id}`);
  assert.deepEqual(
    [headers.get('Content-Type'), body.toString('latin1', 0, 5)],
    ['application/pdf', '%PDF-'],
  );
  await pc.refused(404, 'GET', `/dsrs/standard-sheet?outletId=${otherOutlet.id}`);
});
