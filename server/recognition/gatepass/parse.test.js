import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isVin } from '#core/vin.js';
import { parseWhen } from './gateOut.js';
import { readGatePass } from './index.js';
import { parseGatePass } from './parse.js';
import { LAYOUTS, OLD_VIN, PASS } from './testing/layouts/index.js';
import { printPdf } from './testing/print.js';

const SEEDED = { seed: 20270105, numRuns: 300 };
const fragment = ([text, x, y]) => ({ text, box: [x, y - 8, x + 5.5 * text.length, y + 2] });
const parse = (pieces) => parseGatePass([pieces.map(fragment)], 'Asia/Kolkata').values;
const layouts = fc.constantFrom(...Object.values(LAYOUTS));
const vins = fc.stringMatching(/^M[A-HJ-NPR-Z]{2}[A-HJ-NPR-Z0-9]{8}[0-9]{6}$/);

test('reads ordinary spellings of a date and time', () => {
  const spellings = [
    '05/01/2027 16:35',
    '5-1-27 4:35 PM',
    '05.01.2027 16.35',
    '05-Jan-2716:35',
    '05/01/202716:35:00',
    '5th January 2027, 04:35pm',
    'Jan 5, 2027 1635 hrs',
    '16:35 on 05JAN2027',
    '4:35 PM 05/01/27',
    '2027-01-05T16:35:00+05:30',
  ];
  for (const text of spellings)
    assert.deepEqual(parseWhen(text), { day: '2027-01-05', time: '16:35:00' }, text);
});

test('knows midnight from noon, and refuses what cannot be', () => {
  const times = ['12:05 AM', '12:05 PM', '4 pm', '18:45Z', '25:10', '10:75'].map(
    (text) => parseWhen(text).time,
  );
  assert.deepEqual(times, ['00:05:00', '12:05:00', '16:00:00', '18:45:00Z', null, null]);
  assert.deepEqual(parseWhen('01/25/2027'), { day: null, time: null });
});

test('any VIN is read from any layout, in any drawing order', () => {
  const passes = fc.tuple(layouts, vins).chain(([layout, vin]) => {
    const pass = { ...PASS, vin, chassisNo: vin.slice(-7) };
    const pieces = layout(pass);
    return fc.tuple(fc.constant(pass), fc.shuffledSubarray(pieces, { minLength: pieces.length }));
  });
  fc.assert(
    fc.property(passes, ([pass, pieces]) => assert.deepEqual(parse(pieces), pass)),
    SEEDED,
  );
});

test("without the sold car's numbers, no layout gives another VIN", () => {
  for (const [name, layout] of Object.entries(LAYOUTS)) {
    assert.equal(parse(layout({ ...PASS, vin: '', chassisNo: '' })).vin, null, name);
  }
});

test('scattered words never throw or give a malformed value', () => {
  const words = [
    'VIN',
    'Chassis No',
    'Engine',
    'Exchange',
    'New',
    'Customer',
    'Gate Out',
    'Date',
    ':',
    '/',
    '5/1/27',
    '16:35',
  ];
  const word = fc.oneof(
    fc.constantFrom(...words, PASS.vin, OLD_VIN),
    fc.string({ unit: 'binary' }),
    fc.string(),
  );
  const text = fc.array(word, { maxLength: 4 }).map((parts) => parts.join(' '));
  const pages = fc.array(fc.tuple(text, fc.nat(400), fc.nat(150)), { maxLength: 40, size: 'max' });
  const isWellFormed = (pieces) => {
    const { vin, gateOutAt } = parse(pieces);
    return (vin === null || isVin(vin)) && (gateOutAt === null || !Number.isNaN(Date.parse(gateOutAt)));
  };
  fc.assert(fc.property(pages, isWellFormed), { ...SEEDED, numRuns: 1000 });
});

test('a PDF with damaged bytes never throws', async () => {
  const pdf = printPdf([LAYOUTS['a letter'](PASS)]);
  const damages = fc.array(fc.tuple(fc.nat(pdf.length - 1), fc.nat(255)), { maxLength: 12 });
  const answers = async (damage) => {
    const bytes = Buffer.from(pdf);
    for (const [at, value] of damage) bytes[at] = value;
    return [null, 'broken', 'no_vin'].includes((await readGatePass(bytes)).problem);
  };
  await fc.assert(fc.asyncProperty(damages, answers), { ...SEEDED, numRuns: 60 });
});
