import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { doubtfulFields, DSR_FIELDS, isConfident } from '#core/dsr.js';
import { filledSheetPhoto } from '../printing/index.js';
import { createReader } from './index.js';

const fixture = (name) => fileURLToPath(new URL(`../../fixtures/dsr/${name}`, import.meta.url));
const truths = JSON.parse(readFileSync(fixture('truth.json'), 'utf8'));
const truthOf = (name) => truths.find(({ file }) => file === name);
const figures = (sheet) => DSR_FIELDS.map((field) => sheet[field]);

const folder = mkdtempSync(join(tmpdir(), 'reader-'));
const reader = createReader({ threads: 1 });
after(async () => {
  await reader.close();
  rmSync(folder, { recursive: true });
});

let saved = 0;
function read(bytes) {
  const path = join(folder, `${++saved}.jpg`);
  writeFileSync(path, bytes);
  return reader.readDsr(path);
}

const readChanged = async (name, change) =>
  read(
    await change(sharp(fixture(name)))
      .jpeg({ quality: 90 })
      .toBuffer(),
  );
const plainImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#dddddd' } });

for (const truth of truths) {
  test(`reads ${truth.file}`, async () => {
    const reading = await reader.readDsr(fixture(truth.file));
    assert.deepEqual(figures(reading), figures(truth));
    assert.deepEqual(
      reading.warnings,
      { 'blurred.jpg': ['blurred'], 'not-a-dsr.jpg': ['not_a_dsr'] }[truth.file] ?? [],
    );
    const confidences = DSR_FIELDS.map((field) => reading.fields[field].confidence);
    assert.equal(reading.confidence, Math.min(...confidences));
    assert.equal(reading.confidence === 0, figures(truth).includes(null));
    if (isConfident(reading, 'reportDate')) assert.equal(reading.reportDate, truth.reportDate);
  });
}

test('a sheet reads alike sideways with an EXIF tag, sideways without, with a stale tag and upside down', async () => {
  const upright = await reader.readDsr(fixture('dotted-form.jpg'));
  const turns = [
    [0, (photo) => photo.rotate(270).withMetadata({ orientation: 6 })],
    [90, (photo) => photo.rotate(270)],
    [270, (photo) => photo.withMetadata({ orientation: 6 })],
    [180, (photo) => photo.rotate(180)],
  ];
  for (const [rotation, turn] of turns) {
    const reading = await readChanged('dotted-form.jpg', turn);
    assert.deepEqual([reading.rotation, ...figures(reading)], [rotation, ...figures(upright)]);
    reading.fields.cashTally.box.forEach((edge, side) =>
      assert.ok(Math.abs(edge - upright.fields.cashTally.box[side]) < 0.02),
    );
  }
});

test('a figure that the frame cuts through is unread, with a warning', async () => {
  const [x0, , x1] = (await reader.readDsr(fixture('ruled-table.jpg'))).fields.cashTally.box;
  const { width, height } = await sharp(fixture('ruled-table.jpg')).metadata();
  const kept = { left: 0, top: 0, width: Math.round(width * (0.3 * x0 + 0.7 * x1)), height };
  const reading = await readChanged('ruled-table.jpg', (photo) => photo.extract(kept));
  assert.deepEqual([reading.cashTally, reading.warnings], [null, ['cut_off']]);
});

test('a dark photo is still read, with a warning', async () => {
  const reading = await readChanged('printed.jpg', (photo) => photo.linear(0.27, 0));
  assert.deepEqual([reading.warnings, figures(reading)], [['dark'], figures(truthOf('printed.jpg'))]);
});

test("an outlet's own wording chooses the row", async () => {
  const wordings = [{ field: 'deliveries', text: 'Retail Invoices' }];
  assert.equal((await reader.readDsr(fixture('dotted-form.jpg'), { wordings })).deliveries, 7);
});

test('the standard sheet is read with confidence, lone ones and zeros too', async () => {
  const days = [
    { reportDate: '2027-01-06', dmsBookings: 2, cashTally: 32000, deliveries: 1, ndcCount: 1 },
    { reportDate: '2026-12-28', dmsBookings: 14, cashTally: 125500, deliveries: 0, ndcCount: 7 },
  ];
  for (const day of days) {
    const reading = await read((await filledSheetPhoto({ outletName: 'Sample Motors', ...day })).jpeg);
    assert.deepEqual([reading.reportDate, ...figures(reading)], [day.reportDate, ...figures(day)]);
    assert.deepEqual(reading.warnings, []);
    assert.deepEqual(doubtfulFields(reading), []);
  }
});

test('a picture of nothing, of any shape, has no values and a warning', async () => {
  for (const [width, height] of [
    [1, 1],
    [6000, 2],
    [3, 900],
    [800, 600],
  ]) {
    const reading = await read(await plainImage(width, height).png().toBuffer());
    assert.deepEqual([figures(reading), reading.warnings.length], [[null, null, null, null], 1]);
  }
});

test('a damaged file, or one that is no photo, is refused', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const truncated = readFileSync(fixture('printed.jpg')).subarray(0, 20_000);
  for (const bytes of ['', 'not a photo', svg, truncated])
    await assert.rejects(read(bytes), { code: 'unreadable' });
});

test('a file over 15 MB or 50 megapixels is refused', async () => {
  await assert.rejects(read(Buffer.alloc(15 * 1024 * 1024 + 1)), { code: 'too_large' });
  const jpeg = await plainImage(8, 8).jpeg().toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) jpeg.writeUInt16BE(7100, frameHeader + offset);
  await assert.rejects(read(jpeg), { code: 'too_large' });
});

test('a read that is stopped part way leaves the process and the next worker sound', async (t) => {
  const impatient = createReader({ threads: 1, timeoutMs: 60 });
  t.after(() => impatient.close());
  await assert.rejects(impatient.readDsr(fixture('printed.jpg')), { code: 'failed' });
  assert.deepEqual(figures(await reader.readDsr(fixture('printed.jpg'))), figures(truthOf('printed.jpg')));
});
