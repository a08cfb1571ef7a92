import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { limits } from '#core/limits.js';
import { fileForm, fixture, startTestServer } from '../testing/index.js';

const PHOTO = readFileSync(fixture('dsr/dotted-form.jpg'));

test("an upload comes back whole, or as a thumbnail, and is its uploader's alone until attached", async (t) => {
  const { pc, tl, admin } = await startTestServer({ t });
  const { imageKey } = await pc.upload(PHOTO);
  assert.deepEqual(await pc.get(`/media/${imageKey}`), PHOTO);
  assert.equal((await sharp(await pc.get(`/media/${imageKey}?width=160`)).metadata()).width, 160);
  for (const other of [tl, admin]) await other.refused(404, 'GET', `/media/${imageKey}`);
});

test('a file is judged by its content, not its name', async (t) => {
  const { pc } = await startTestServer({ t });
  assert.ok((await pc.post('/media', fileForm(Buffer.from('%PDF-1.4\n'), 'photo.jpg'))).fileKey);
  for (const content of ['<html><script></script>', '<svg xmlns="http://www.w3.org/2000/svg"/>', '']) {
    await pc.refused(415, 'POST', '/media', fileForm(Buffer.from(content), 'photo.jpg'));
  }
  for (const length of [40, PHOTO.length / 2]) {
    await pc.refused(415, 'POST', '/media', fileForm(PHOTO.subarray(0, length)));
  }
  await pc.refused(400, 'POST', '/media', new FormData());
});

test('a file over 15 MB or a photo over 50 megapixels is refused with its limit', async (t) => {
  const { pc } = await startTestServer({ t });
  const heavy = Buffer.concat([PHOTO], limits.uploadBytes + 1);
  assert.match((await pc.refused(413, 'POST', '/media', fileForm(heavy))).message, /15 MB/);
  const create = { width: 8000, height: 6400, channels: 3, background: 'white' };
  const vast = await sharp({ create }).png({ compressionLevel: 1 }).toBuffer();
  assert.match((await pc.refused(413, 'POST', '/media', fileForm(vast))).message, /50 megapixels/);
});

test('a repeated upload gets its first key', async (t) => {
  const { pc } = await startTestServer({ t });
  const send = () => pc.post('/media', fileForm(PHOTO), { 'Idempotency-Key': 'photo' });
  assert.deepEqual(await send(), await send());
});
