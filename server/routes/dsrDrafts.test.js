import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '#core/days.js';
import { DSR_FIELDS } from '#core/dsr.js';
import { draftDsr, READ_VALUES, readDsr, scriptedReader, submitDsr, uploadSheet } from '../testing/dsrs.js';
import { startTestServer } from '../testing/index.js';
import { book } from '../testing/sales.js';

const AS_READ = { extracted: READ_VALUES, confirmed: ['ndcCount'] };
const TYPED = { extracted: READ_VALUES, confirmed: DSR_FIELDS };

const photoFor = async (user, reportDate, photo) => ({
  outletId: user.outletIds[0],
  reportDate,
  imageKey: await uploadSheet(user, photo),
});

test('a photo becomes a draft, is read, and once submitted waits for the outlet’s TL', async (t) => {
  const { pc, tl, otherTl, today } = await startTestServer({ t });
  const created = await pc.send('POST', '/dsrs', await photoFor(pc, today()));
  assert.deepEqual([created.status, created.body.status], [201, 'draft']);
  const { id } = created.body;

  const reading = await pc.post(`/dsrs/${id}/extract`);
  assert.deepEqual(reading, { ...reading, ...READ_VALUES, confidence: 0.6, warnings: [] });
  assert.deepEqual(reading.fields.cashTally, { confidence: 0.95, box: [0.55, 0.4, 0.8, 0.45] });

  const dsr = await pc.post(`/dsrs/${id}/submit`, AS_READ);
  assert.deepEqual([dsr.status, dsr.submittedBy, dsr.confidence], ['pending_review', pc.id, 0.6]);
  assert.deepEqual([dsr.extracted, dsr.reading], [READ_VALUES, reading]);
  assert.deepEqual(await tl.get(`/dsrs/${id}`), dsr);
  assert.deepEqual(
    (await tl.get('/dsrs?status=pending_review')).items.map((item) => item.id),
    [id],
  );
  assert.deepEqual(await otherTl.get('/dsrs'), { items: [], next: null });
});

test('a draft gives away no system value, to anyone or to the reader', async (t) => {
  const reader = scriptedReader();
  const { pc, tl, today } = await startTestServer({ t, reader });
  await book(pc);
  const draft = await readDsr(pc, today());

  for (const seen of [draft, await tl.get(`/dsrs/${draft.id}`), ...(await pc.get('/dsrs')).items]) {
    assert.deepEqual([seen.system, seen.records ?? null, seen.differences], [null, null, []]);
  }
  assert.deepEqual(reader.calls, [{ wordings: [] }]);
  assert.equal((await pc.post(`/dsrs/${draft.id}/submit`, AS_READ)).system.dmsBookings, 1);
});

test('an outlet has one live DSR a day, and a rejected one frees the date', async (t) => {
  const { pc, tl, otherPc, today } = await startTestServer({ t });
  const another = async () => pc.refused(409, 'POST', '/dsrs', await photoFor(pc, today()));
  const first = await readDsr(pc, today());
  assert.equal((await another()).dsrId, first.id);
  await pc.post(`/dsrs/${first.id}/submit`, AS_READ);
  assert.match((await another()).message, /waiting for review/);

  await tl.post(`/dsrs/${first.id}/reject`, { reason: 'Not signed' });
  const second = await submitDsr(pc, today());
  assert.deepEqual(
    second.otherVersions.map(({ id, rejectReason }) => [id, rejectReason]),
    [[first.id, 'Not signed']],
  );
  assert.equal((await pc.get(`/dsrs/${first.id}`)).replacedById, second.id);

  await tl.post(`/dsrs/${second.id}/approve`);
  assert.match((await another()).message, /already approved/);
  await draftDsr(pc, addDays(today(), -1));
  await draftDsr(otherPc, today());
});

test('of several phones that start the same day at once, one wins', async (t) => {
  const { pc, today } = await startTestServer({ t });
  const body = await photoFor(pc, today());
  const answers = await Promise.all([1, 2, 3, 4].map(() => pc.send('POST', '/dsrs', body)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409, 409]);
});

test('the report date is a real day that has come in the outlet’s time zone', async (t) => {
  const { pc, setClock } = await startTestServer({ t });
  setClock('2027-01-05T18:45:00Z');
  await draftDsr(pc, '2027-01-06');
  for (const day of ['2027-01-07', '2026-02-30', '']) {
    assert.ok((await pc.refused(400, 'POST', '/dsrs', await photoFor(pc, day))).fields.reportDate);
  }
});

test('only the outlet’s own staff work on a draft, with their own photo', async (t) => {
  const { pc, tl, admin, otherPc, anonymous, outlet, today } = await startTestServer({ t });
  const body = await photoFor(pc, today());
  await tl.refused(404, 'POST', '/dsrs', body);
  await otherPc.refused(404, 'POST', '/dsrs', { ...(await photoFor(otherPc, today())), outletId: outlet.id });
  const { fileKey } = await pc.upload(await pc.get('/dsrs/standard-sheet'));
  assert.ok((await pc.send('POST', '/dsrs', { ...body, imageKey: fileKey })).body.error.fields.imageKey);

  const { id } = await pc.post('/dsrs', body);
  const calls = [
    ['POST', '/dsrs/capture', body],
    ['POST', `/dsrs/${id}/photo`, body],
    ['POST', `/dsrs/${id}/extract`],
    ['POST', `/dsrs/${id}/submit`, TYPED],
    ['PATCH', `/dsrs/${id}`, body],
  ];
  for (const call of calls) {
    await anonymous.refused(401, ...call);
    await admin.refused(403, ...call);
    await otherPc.refused(404, ...call);
  }
  for (const path of [`/dsrs/${id}`, `/dsrs/${id}/picture`, `/media/${body.imageKey}`]) {
    await admin.get(path);
    await otherPc.refused(404, 'GET', path);
  }
  assert.equal((await tl.post(`/dsrs/${id}/submit`, TYPED)).submittedBy, tl.id);
});

test('a field below 0.8 must be confirmed, and one at 0.8 need not', async (t) => {
  const reader = scriptedReader({ confidences: { cashTally: 0.7999, deliveries: 0.8 } });
  const { pc, today } = await startTestServer({ t, reader });
  const path = `/dsrs/${(await readDsr(pc, today())).id}/submit`;

  const { fields } = await pc.refused(400, 'POST', path, { extracted: READ_VALUES });
  assert.deepEqual(Object.keys(fields).sort(), ['confirmed.cashTally', 'confirmed.ndcCount']);
  await pc.post(path, { extracted: READ_VALUES, confirmed: ['cashTally', 'ndcCount'] });
});

test('changing a clear reading needs a note, and what was read never changes', async (t) => {
  const { pc, today } = await startTestServer({ t });
  const doubtful = { ...AS_READ, extracted: { ...READ_VALUES, ndcCount: 7 } };
  await pc.post(`/dsrs/${(await readDsr(pc, addDays(today(), -1))).id}/submit`, doubtful);

  const path = `/dsrs/${(await readDsr(pc, today())).id}/submit`;
  const clear = { ...AS_READ, extracted: { ...READ_VALUES, cashTally: 'Rs. 1,25,000.50/-' } };
  assert.ok((await pc.refused(400, 'POST', path, { ...clear, note: '   ' })).fields.note);
  const dsr = await pc.post(path, { ...clear, note: 'The paise are under the stamp' });
  assert.deepEqual([dsr.reading.cashTally, dsr.extracted.cashTally], [125000, 125000.5]);
  assert.deepEqual([dsr.edited, dsr.note], [['cashTally'], 'The paise are under the stamp']);
});

test('a submission needs four sound values', async (t) => {
  const { pc, today } = await startTestServer({ t });
  const path = `/dsrs/${(await draftDsr(pc, today())).id}/submit`;
  const wrong = [
    ['deliveries', null],
    ['deliveries', 1.5],
    ['ndcCount', -1],
    ['dmsBookings', ''],
    ['cashTally', '12,5'],
    ['cashTally', undefined],
  ];
  for (const [field, value] of wrong) {
    const { fields } = await pc.refused(400, 'POST', path, {
      ...TYPED,
      extracted: { ...READ_VALUES, [field]: value },
    });
    assert.deepEqual(Object.keys(fields), [`extracted.${field}`]);
  }
});

test('a retake keeps the earlier reading, and values checked against the old photo are refused', async (t) => {
  const reader = scriptedReader();
  const { pc, today } = await startTestServer({ t, reader });
  const { id, imageKey } = await readDsr(pc, today());
  const retaken = await pc.post(`/dsrs/${id}/photo`, { imageKey: await uploadSheet(pc, 'printed.jpg') });
  assert.deepEqual([retaken.status, retaken.reading], ['draft', null]);

  reader.answer = { deliveries: 6 };
  assert.equal((await pc.post(`/dsrs/${id}/extract`)).deliveries, 6);
  const { earlierReadings } = await pc.get(`/dsrs/${id}`);
  assert.deepEqual(
    earlierReadings.map((earlier) => [earlier.imageKey, earlier.reading.deliveries]),
    [[imageKey, 5]],
  );
  await pc.refused(409, 'POST', `/dsrs/${id}/submit`, { ...AS_READ, imageKey });
});

test('a reading is not filed under a photo that replaced its own meanwhile', async (t) => {
  const reader = scriptedReader();
  const { pc, today } = await startTestServer({ t, reader });
  const { id } = await draftDsr(pc, today());
  const imageKey = await uploadSheet(pc, 'printed.jpg');
  reader.meanwhile = () => pc.post(`/dsrs/${id}/photo`, { imageKey });

  await pc.refused(409, 'POST', `/dsrs/${id}/extract`);
  assert.equal((await pc.get(`/dsrs/${id}`)).reading, null);
});

test('repeats make nothing twice, and a submitted DSR can no longer be changed', async (t) => {
  const reader = scriptedReader();
  const { pc, today } = await startTestServer({ t, reader });
  async function twice(path, body) {
    const key = { 'Idempotency-Key': randomUUID() };
    assert.deepEqual(await pc.post(path, body, key), await pc.post(path, body, key));
  }
  const body = { ...(await photoFor(pc, today())), id: randomUUID() };
  const path = `/dsrs/${body.id}`;
  await twice('/dsrs', body);
  assert.deepEqual(await pc.post(`${path}/extract`), await pc.post(`${path}/extract`));
  await twice(`${path}/submit`, AS_READ);
  assert.equal(reader.calls.length, 1);

  await pc.refused(409, 'POST', `${path}/submit`, AS_READ);
  await pc.refused(409, 'POST', `${path}/photo`, body);
  await pc.refused(409, 'POST', `${path}/extract`);
  await pc.refused(409, 'PATCH', path, { reportDate: addDays(today(), -1) });
  await pc.refused(409, 'POST', '/dsrs/capture', body);
});

test('a capture starts or retakes the day’s draft and reads it, and never submits', async (t) => {
  const { pc, today } = await startTestServer({ t });
  const first = await pc.post('/dsrs/capture', await photoFor(pc, today()));
  const second = await pc.post('/dsrs/capture', await photoFor(pc, today(), 'printed.jpg'));
  assert.deepEqual([second.id, second.status, second.reading.deliveries], [first.id, 'draft', 5]);
  assert.equal(second.earlierReadings.length, 1);
});

test('a busy reader keeps the photo, and the values can be typed or read later', async (t) => {
  const reader = scriptedReader({ failure: 'busy' });
  const { pc, today } = await startTestServer({ t, reader });
  const typed = await pc.post('/dsrs/capture', await photoFor(pc, today()));
  assert.equal(typed.reading, null);
  await pc.refused(400, 'POST', `/dsrs/${typed.id}/submit`, AS_READ);
  assert.equal((await pc.post(`/dsrs/${typed.id}/submit`, TYPED)).status, 'pending_review');

  const later = await draftDsr(pc, addDays(today(), -1));
  await pc.refused(503, 'POST', `/dsrs/${later.id}/extract`);
  reader.failure = null;
  assert.equal((await pc.post(`/dsrs/${later.id}/extract`)).deliveries, 5);
});

test('a reader that fails gives nulls, never zeros, and may be asked again', async (t) => {
  const reader = scriptedReader({ failure: 'failed' });
  const { pc, today } = await startTestServer({ t, reader });
  const { id, reading } = await readDsr(pc, today());
  assert.deepEqual(
    DSR_FIELDS.map((field) => reading[field]),
    [null, null, null, null],
  );
  assert.deepEqual([reading.confidence, reading.warnings], [0, ['read_failed']]);

  reader.failure = null;
  assert.equal((await pc.post(`/dsrs/${id}/extract`)).deliveries, 5);
  assert.deepEqual((await pc.get(`/dsrs/${id}`)).earlierReadings, []);
});

test('a draft can move to the date on its sheet, if that day is free', async (t) => {
  const reader = scriptedReader({ answer: { reportDate: '2025-11-05' } });
  const { pc } = await startTestServer({ t, reader });
  await draftDsr(pc, '2025-11-04', { photo: 'printed.jpg' });
  const { id, warnings } = await readDsr(pc, '2025-11-06');
  assert.deepEqual(warnings, ['date_mismatch']);

  await pc.refused(409, 'PATCH', `/dsrs/${id}`, { reportDate: '2025-11-04' });
  assert.deepEqual((await pc.patch(`/dsrs/${id}`, { reportDate: '2025-11-05' })).warnings, []);
});
