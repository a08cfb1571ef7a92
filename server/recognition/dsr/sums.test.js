import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCanvas } from '@napi-rs/canvas';
import { REGULAR } from '../../printing/fonts.js';
import { findComponents } from '../image/components.js';
import { slotAt } from '../layout/entries.js';
import { toMark } from '../page/marks.js';
import { confidenceOf } from './doubts.js';
import { weighBySum } from './sums.js';

const [WIDTH, ROW, SURE] = [400, 60, 0.8];

/** Weighs a total, whose ink may say any of `shares`, by a column of figures. A negative one is taken away. */
async function weighed(shares, figures, { certain = true } = {}) {
  const height = ROW * (figures.length + 2);
  const context = Object.assign(createCanvas(WIDTH, height).getContext('2d'), { font: `28px ${REGULAR}` });
  figures.forEach((figure, row) => context.fillText(`${Math.abs(figure)}`, 100, ROW * (row + 1.65)));
  const data = context.getImageData(0, 0, WIDTH, height).data.filter((_, i) => i % 4 === 3);
  const writing = { data, width: WIDTH, height };
  const marks = findComponents(writing, 60, 2).map(({ pixels }) => toMark(pixels, writing));
  const bare = { unit: 20, labels: [], overprints: [], stamps: [], toPhoto: (point) => point };
  const sheet = { ...bare, photo: writing, writing, marks, loose: marks };
  const terms = figures.map((figure, row) => ({
    place: slotAt(sheet, [0, ROW * (row + 1), WIDTH, ROW * (row + 2)]),
    sign: Math.sign(figure),
  }));
  const choices = shares.map(([value, share]) => ({ value, share }));
  const reading = await weighBySum(sheet, { choices, doubts: [] }, { terms, certain }, 'amount');
  const [{ value, share }] = reading.choices;
  return { value, sure: confidenceOf(share, reading.doubts) >= SURE };
}

const ONE_OR_SEVEN = [
  [21500, 0.5],
  [27500, 0.3],
];

test('parts that add up to one reading of a doubtful total settle it', async () => {
  assert.deepEqual(await weighed(ONE_OR_SEVEN, [25000, 2000, 500]), { value: 27500, sure: true });
});

test('so does the total of all collections, less the other modes', async () => {
  assert.deepEqual(await weighed(ONE_OR_SEVEN, [90000, -60000, -2500]), { value: 27500, sure: true });
});

test('a total that was added up wrongly is read as written, and flagged', async () => {
  assert.deepEqual(await weighed([[28500, 0.99]], [25000, 2000, 500]), { value: 28500, sure: false });
});

test('figures that may not be meant to add up cast no doubt', async () => {
  assert.deepEqual(await weighed([[28500, 0.99]], [25000, 2000, 500], { certain: false }), {
    value: 28500,
    sure: true,
  });
});
