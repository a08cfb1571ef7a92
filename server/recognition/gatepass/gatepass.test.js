import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readLines } from '../ocr/index.js';
import { readGatePass } from './index.js';
import { LAYOUTS, list, OLD_VIN, PASS } from './testing/layouts/index.js';
import { printPdf, scanPdf } from './testing/print.js';
import { faxPdf, formPdf } from './testing/rawPdf.js';

const fixture = (name) => readFileSync(new URL(`../../../fixtures/gatepass/${name}`, import.meta.url));
const read = (...texts) => readGatePass(printPdf([list(...texts)]));
const PLAIN = list(
  `Customer: ${PASS.customerName}`,
  `VIN: ${PASS.vin}`,
  `Chassis No: ${PASS.chassisNo}`,
  'Gate Out: 05-Jan-27 16:35',
);
const READ = { ...PASS, problem: null };

for (const [name, layout] of Object.entries(LAYOUTS)) {
  test(`reads ${name}`, async () => {
    assert.deepEqual(await readGatePass(printPdf([layout(PASS)])), READ);
  });
}

for (const { file, kind, problem, gateOutAt, ...values } of JSON.parse(fixture('truth.json'))) {
  test(`reads the ${kind} fixture`, async () => {
    const expected = { ...values, gateOutAt: gateOutAt && new Date(gateOutAt).toISOString(), problem };
    assert.deepEqual(await readGatePass(fixture(file), { readLines }), expected);
  });
}

test('reads a page printed sideways', async () => {
  assert.deepEqual(await readGatePass(printPdf([PLAIN], { sideways: true })), READ);
});

test("the time is the outlet's", async () => {
  const { gateOutAt } = await readGatePass(printPdf([PLAIN]), { timeZone: 'Asia/Dubai' });
  assert.equal(gateOutAt, '2027-01-05T12:35:00.000Z');
});

test('a customer copy and an office copy are one pass', async () => {
  assert.deepEqual(await readGatePass(printPdf([PLAIN, PLAIN])), READ);
});

test('pages after the tenth are not read', async () => {
  const { problem } = await readGatePass(printPdf([...Array(10).fill([]), PLAIN]));
  assert.equal(problem, 'too_long');
});

const NO_VIN = {
  "only the trade-in's": ['VIN:', 'Exchange Vehicle Details', `VIN: ${OLD_VIN}`],
  "only the trade-in's, after its model": ['Old car: Zelo 2014', `Chassis No: ${OLD_VIN}`],
  "only the trade-in's, under a long heading": [
    'Details of the vehicle taken in exchange',
    `VIN: ${OLD_VIN}`,
  ],
  'a blank above an engine number': ['VIN', `Engine No: ${OLD_VIN}`],
  'two cars': [`VIN: ${PASS.vin}`, `VIN: ${OLD_VIN}`],
  'a misprinted VIN beside another': [`VIN: ${PASS.vin.slice(1)}`, `Chassis No: ${OLD_VIN}`],
  'eighteen characters': [`VIN: ${PASS.vin}7`],
  'a number with no label': [OLD_VIN],
};
for (const [name, texts] of Object.entries(NO_VIN)) {
  test(`leaves the VIN unread given ${name}`, async () => {
    const { vin, problem } = await read(...texts);
    assert.deepEqual({ vin, problem }, { vin: null, problem: 'no_vin' });
  });
}

test('takes a VIN with no label when the chassis number bears it out', async () => {
  assert.equal((await read(`*${PASS.vin}*`, `Chassis No: ${PASS.chassisNo}`)).vin, PASS.vin);
});

test("a customer's name may hold the words of a label", async () => {
  for (const name of ['Ch. Srinivas', 'Prem Chand', 'Sai Motor Works', 'New Deccan Finance Ltd']) {
    assert.equal((await read(`Customer: ${name}`)).customerName, name);
  }
});

test('no other date stands in for a gate-out left blank, or for its time', async () => {
  for (const gateOut of ['Gate Out Time:', 'Gate Out Date: 05/01/2027', 'Gate Out: 31/02/2027 10:00']) {
    assert.equal((await read('Date: 04/01/2027 10:15', gateOut)).gateOutAt, null, gateOut);
  }
});

test('what is no PDF is broken', async () => {
  for (const bytes of [Buffer.alloc(0), Buffer.from('a,b\n1,2')]) {
    assert.equal((await readGatePass(bytes)).problem, 'broken');
  }
});

test('reads a skewed scan that was fed sideways', async () => {
  assert.deepEqual(await readGatePass(await scanPdf(PLAIN, { degrees: 92 }), { readLines }), READ);
});

test("reads a black-and-white scan from its picture, not from the scanner's hidden text", async () => {
  const pdf = await faxPdf(PLAIN, `VIN: ${PASS.vin.replace('S', '5')}`);
  assert.deepEqual(await readGatePass(pdf, { readLines }), READ);
});

test('reads what was typed into a form field', async () => {
  assert.equal((await readGatePass(formPdf('VIN:', PASS.vin))).vin, PASS.vin);
});

test('a scanned VIN stays unread if one reading differs', async () => {
  let calls = 0;
  const slipsOnce = async (image) => {
    const lines = await readLines(image);
    return ++calls === 2 ? lines.map((line) => ({ ...line, text: line.text.replace('1S', '15') })) : lines;
  };
  const reading = await readGatePass(await scanPdf(PLAIN), { readLines: slipsOnce });
  assert.deepEqual(reading, { ...PASS, vin: null, problem: 'no_vin' });
});

test('a failure of the text reader is not blamed on the file', async () => {
  const failing = () => Promise.reject(new Error('out of memory'));
  await assert.rejects(
    readGatePass(await scanPdf(PLAIN, { dpi: 72 }), { readLines: failing }),
    /out of memory/,
  );
});
