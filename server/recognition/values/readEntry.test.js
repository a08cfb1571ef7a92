import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCanvas, Path2D } from '@napi-rs/canvas';
import { PEN, REGULAR } from '../../printing/fonts.js';
import { union } from '../image/boxes.js';
import { findComponents } from '../image/components.js';
import { readEntry } from './readEntry.js';

const [WIDTH, HEIGHT, SURE] = [360, 120, 0.8];

/** Reads what the `strokes` draw in a cell whose line of writing starts at (0, 0). */
function read(kind, ...strokes) {
  const context = createCanvas(WIDTH, HEIGHT).getContext('2d');
  context.translate(30, 75);
  for (const stroke of strokes) stroke(context);
  const data = context.getImageData(0, 0, WIDTH, HEIGHT).data.filter((_, i) => i % 4 === 3);
  const writing = { data, width: WIDTH, height: HEIGHT };
  const marks = findComponents(writing, 60, 2);
  return readEntry({ writing, unit: 20 }, { marks, box: union(marks.map(({ box }) => box)) }, kind);
}

const lettered =
  (font) =>
  (text, x = 0) =>
  (context) =>
    Object.assign(context, { font }).fillText(text, x, 0);
const [written, printed] = [lettered(`40px ${PEN}`), lettered(`26px ${REGULAR}`)];
const penned =
  (path, lineWidth = 2) =>
  (context) =>
    Object.assign(context, { lineWidth, lineCap: 'round' }).stroke(new Path2D(path));

function assertSure({ choices: [best] }, value) {
  assert.equal(best.value, value);
  assert.ok(best.share >= SURE, `${value} has a share of ${best.share}`);
}

test('reads counts, amounts and dates, written or printed', async () => {
  const cases = {
    count: { 7: 7, '05': 5, 23: 23, Nil: 0, '—': 0 },
    amount: { '1,25,000/-': 125000, 'Rs. 4,350.50': 4350.5, '₹ 72,400': 72400, '9800=00': 9800, NIL: 0 },
    date: { '14/03/2027': '2027-03-14', '5-3-27': '2027-03-05' },
  };
  for (const [kind, values] of Object.entries(cases)) {
    for (const [text, value] of Object.entries(values)) {
      assertSure(await read(kind, written(text)), value);
      assertSure(await read(kind, printed(text)), value);
    }
  }
});

test("reads a month's name", async () => {
  for (const ink of [written('5 Mar 2027'), printed('05-Mar-2027')])
    assert.equal((await read('date', ink)).choices[0].value, '2027-03-05');
});

test('reads small joined zeros before a tall upright "/-"', async () => {
  const zero = 'c -12,0 -12,17 -2,17 c 9,0 11,-16 2,-17 q 9,3 19,0';
  const ink = [
    written('25'),
    penned(`M 56,-19 ${zero.repeat(3).slice(0, -10)}`),
    penned('M 118,-42 l -5,60 m 12,-32 h 24'),
  ];
  assertSure(await read('amount', ...ink), 25000);
});

test('reads an amount that climbs across its cell', async () => {
  assertSure(await read('amount', (context) => context.rotate(-0.12), written('3,48,650/-')), 348650);
});

test('a struck-out or blotted figure is spoilt and never sure', async () => {
  for (const damage of [penned('M -8,-14 l 130,-4 m -130,10 l 130,-3'), penned('M 40,-13 h 14', 36)]) {
    const { choices, spoilt } = await read('amount', written('64,500'), damage);
    assert.ok(spoilt > 0.8);
    assert.ok(choices.every(({ share }) => share < SURE));
  }
});

test('the figure after a struck-out one is the value', async () => {
  const { choices } = await read(
    'count',
    written('36'),
    penned('M -8,-16 l 60,-3 m -60,10 l 60,-2'),
    written('24', 70),
  );
  assert.equal(choices[0].value, 24);
});

test('specks are empty, and a word is not a count', async () => {
  assert.ok((await read('count', penned('M 0,0 h 1 m 14,-16 v 1'))).empty > 0.8);
  assert.ok((await read('count', written('pending'))).legible < 0.1);
});
