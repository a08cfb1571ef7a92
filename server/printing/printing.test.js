import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { extractText, getDocumentProxy } from 'unpdf';
import { filledSheetPhoto, standardSheetPdf } from './index.js';

const day = {
  outletName: 'Sample Motors, Pune',
  reportDate: '2027-01-05',
  dmsBookings: 7,
  cashTally: 125000.5,
  deliveries: 0,
  ndcCount: null,
};

test('the standard sheet is one A4 page naming the outlet and the four figures', async () => {
  const pdf = await getDocumentProxy(new Uint8Array(standardSheetPdf({ outletName: day.outletName })));
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  assert.deepEqual([pdf.numPages, Math.round(width), Math.round(height)], [1, 595, 842]);
  const { text } = await extractText(pdf, { mergePages: true });
  for (const words of [day.outletName, 'DMS Bookings', 'Deliveries', 'NDC Count', 'Cash Tally']) {
    assert.ok(text.includes(words), words);
  }
});

test('the standard sheet needs no outlet', () => {
  assert.equal(standardSheetPdf().subarray(0, 5).toString(), '%PDF-');
});

test('a filled sheet is a JPEG with ink for zero and none for a missing figure', async () => {
  const { jpeg, boxes } = await filledSheetPhoto(day);
  assert.equal((await sharp(jpeg).metadata()).format, 'jpeg');
  assert.ok(boxes.deliveries.every((edge) => edge > 0 && edge < 1));
  assert.equal(boxes.ndcCount, null);
});

test('the same day gives the same photo, and another seed another', async () => {
  const [first, again, retaken] = await Promise.all([day, day, { ...day, seed: 2 }].map(filledSheetPhoto));
  assert.ok(first.jpeg.equals(again.jpeg));
  assert.ok(!first.jpeg.equals(retaken.jpeg));
});
