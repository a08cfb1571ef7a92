import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { Refusal } from '../errors/refusal.js';
import { workbookOf } from '../testing/policy.js';
import { readRows } from './readRows.js';

const OUTLETS = [
  { id: '11111111-1111-4111-8111-111111111111', code: 'N1', name: 'North Showroom' },
  { id: '22222222-2222-4222-8222-222222222222', code: 'C1', name: 'City' },
  { id: '33333333-3333-4333-8333-333333333333', code: 'C2', name: 'City' },
];
const HEADINGS = ['Kind', 'Max amount', 'Valid from', 'Model', 'Outlet'];
const CELLS = ['Sales', 125_000, new Date('2026-02-01'), 'Aria', 'N1'];
const EXPECTED = [['sales', 125_000_00, '2026-02-01', 'Aria', OUTLETS[0].id]];

const read = (file, name = 'schemes') => readRows(Buffer.from(file), name, OUTLETS);
const valuesOf = ({ rows }) =>
  rows.map((row) => [row.kind, row.maxAmount, row.validFrom, row.model, row.outletId]);
const under = (...rows) => [HEADINGS.join(), ...rows].join('\n');

/** The one-row workbook, with its sheet's XML changed. */
async function editedWorkbook(edit) {
  const parts = unzipSync(await workbookOf({ Schemes: [HEADINGS, CELLS] }));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: Buffer.from(edit(Buffer.from(parts[path]).toString())) }, { level: 1 });
}

const SAVED_AS = {
  'semicolons and a separator line':
    'sep=;\nKind;Max amount;Valid from;Model;Outlet\nsales;1,25,000;01.02.2026;Aria;N1',
  "Excel's Unicode text": Buffer.from(
    `\ufeff${HEADINGS.join('\t')}\r\nsales\t"₹1,25,000"\t1/2/26\tAria\tn1\r\n`,
    'utf16le',
  ),
  'a date that lost its format': under('sales,125000,46054,Aria,N1'),
  'old Mac line ends': under('sales,125000,2026-02-01,Aria,N1').replace('\n', '\r'),
  'titles, empty rows and notes': `Schemes, February\n,,\n\n${under('', 'sales,125000,1-Feb-26,Aria,N1', ',,,,', 'Total,125000', 'Subject to change')}`,
  'other headings in another order':
    'S.No,BRANCH,model name,W.E.F.,Amount (₹),Discount type\n1,north showroom,Aria,1st February 2026,Rs. 125000/-,Sales Discount',
  'stray spaces and a time of day': under(' sales , "1 25 000.00", 01/02/2026 00:00,\u00a0Aria\u200b, N1 '),
  'a rupee sign lost to an ANSI save': under('sales,"?1,25,000",01-02-2026,Aria,N1'),
  'a repeated row and repeated headings': under(
    'sales,125000,2026-02-01,Aria,N1',
    under('SALES,125000,1/2/2026,aria,N1'),
  ),
};
for (const [form, file] of Object.entries(SAVED_AS)) {
  test(`reads a CSV with ${form}`, async () => assert.deepEqual(valuesOf(await read(file)), EXPECTED));
}

const REFUSED = [
  [under('sales,20.000,01-02-2026'), /Row 2, Max amount: "20\.000"\. The point could mean/],
  [under('sales,1.25E+05,01-02-2026'), /Digits may be lost/],
  ['Kind,From,Cap,Remarks\nsales,01-02-2026,20,000', /Row 2: .*Put quotes around an amount/],
  [under('sales,5%,01-02-2026'), /Row 2, Max amount: "5%"\. This looks like a percentage/],
  [under('sales,,01-02-2026'), /Row 2, Max amount: Fill this in/],
  [under('sales,1,02/25/2026'), /Row 2, Valid from: "02\/25\/2026"\. This looks month first.*25\/02\/2026/],
  [under('sales,1,31-02-2026'), /Row 2, Valid from: "31-02-2026"\. Write a real date/],
  [under('exchange,1,01-02-2026'), /Row 2, Kind: "exchange"\. Write one of: sales/],
  [under('sales,1,01-02-2026,,West'), /Row 2, Outlet: "West"\. No outlet has/],
  [under('sales,1,01-02-2026,,city'), /could be C1 or C2/],
  [under('sales,1,01-02-2026', 'sales,2,01-02-2026'), /Row 3: Row 2 is for the same car and first day/],
  [under('sales,1,01-02-2026', 'sales,"2,01-02-2026'), /Row 3: A quotation mark/],
  [Buffer.from(under('sales,1,01-02-2026,Citroën'), 'latin1'), /Row 2, Model: .*CSV UTF-8/],
  [
    'Kind,Valid from,Max amount\nsales,01-02-2026,20,000',
    /Row 2: It has more values than there are headings/,
  ],
  ['Kind,Valid from,Valid to,Cap\nsales,02-02-2026,01-02-2026,1', /Row 2, Valid to: .*before the first/],
  [
    'Kind,Amount,Cap,Valid from\nsales,1,2,01-02-2026',
    /Row 1, Cap: Another column is also read as Max amount/,
  ],
  ['Kind,Amount (lakh),Valid from\nsales,1.25,01-02-2026', /Row 1, Amount \(lakh\): .*whole rupees/],
  ['Kind,Valid from\nsales,01-02-2026', /no column headed "Max amount"/],
  ['', /no column headed "Kind"/],
  ['%PDF-1.7\n', /not a CSV or XLSX file/],
];
for (const [file, message] of REFUSED) {
  test(`refuses with ${message.source}`, () => assert.rejects(read(file), { message }));
}

test('"All" and a dash leave a scheme open to any car, and skipped parts are reported', async () => {
  const result = await read('Kind,Cap,From,Model,Outlet,Remarks\nsales,0,01-02-2026,All models,-,x\nTotal,0');
  assert.deepEqual(valuesOf(result), [['sales', 0, '2026-02-01', null, null]]);
  assert.deepEqual(result.skipped, ['Column "Remarks"', 'Row 3']);
});

test('reads number and date cells from whichever sheet has the table', async () => {
  const result = await read(
    await workbookOf({ Cover: [['Circular 12']], February: [['Schemes'], [], HEADINGS, CELLS] }),
  );
  assert.deepEqual([valuesOf(result), result.skipped], [EXPECTED, ['Sheet "Cover"']]);
});

test('a model merged down several rows applies to each', async () => {
  const merged = ['Sales', 1, '01-02-2026', { value: 'Aria', rowSpan: 2 }];
  const { rows } = await read(
    await workbookOf({ Schemes: [HEADINGS, merged, ['Loyalty', 2, '01-02-2026', null]] }),
  );
  assert.deepEqual(
    rows.map(({ model }) => model),
    ['Aria', 'Aria'],
  );
});

test("a formula's error is not taken for an empty cell", async () => {
  const file = await editedWorkbook((xml) =>
    xml.replace(/<c r="D2".*?<\/c>/, '<c r="D2" t="e"><v>#N/A</v></c>'),
  );
  await assert.rejects(read(file), { message: /Row 2, Model: "#N\/A"/ });
});

test('a small workbook that would unpack, or spread, to something huge is refused', async () => {
  const endings = [
    ' '.repeat(40 * 1024 * 1024),
    '<row r="999999999"/>',
    '<row r="9000"><c r="XFD9000"><v>1</v></c></row>',
  ];
  for (const ending of endings) {
    const file = await editedWorkbook((xml) => xml.replace('</sheetData>', `${ending}</sheetData>`));
    await assert.rejects(read(file), { status: 413 });
  }
});

async function assertReadOrRefused(file) {
  const { rows } = await read(file).catch((error) => {
    assert.ok(error instanceof Refusal && error.status < 500, error);
    return { rows: [] };
  });
  for (const { maxAmount, validFrom } of rows) {
    assert.ok(Number.isSafeInteger(maxAmount) && maxAmount >= 0);
    assert.equal(new Date(validFrom).toISOString().slice(0, 10), validFrom);
  }
}

const splices = (pieces) => fc.array(fc.tuple(fc.nat(), fc.nat(6), pieces), { minLength: 1, maxLength: 4 });
const spliced = (bytes, edits) =>
  edits.reduce((whole, [place, length, piece]) => {
    const at = place % (whole.length + 1);
    return Buffer.concat([whole.subarray(0, at), Buffer.from(piece), whole.subarray(at + length)]);
  }, Buffer.from(bytes));

test('any damage to a CSV gives sound rows or a refusal', () => {
  const pieces = fc.oneof(fc.constantFrom(...'",;\t\r\n\0.-₹9'), fc.uint8Array({ maxLength: 4 }));
  const damaged = fc.tuple(fc.constantFrom(...Object.values(SAVED_AS)), splices(pieces));
  const holds = ([file, edits]) => assertReadOrRefused(spliced(file, edits));
  return fc.assert(fc.asyncProperty(damaged, holds), { seed: 5, numRuns: 600 });
});

test('any damage to a workbook, or to the XML in it, gives sound rows or a refusal', async () => {
  const whole = await workbookOf({ Schemes: [HEADINGS, CELLS] });
  const pieces = fc.oneof(fc.constantFrom(...'<>"/&-', '99999999', 'e308'), fc.uint8Array({ maxLength: 6 }));
  async function holds(edits) {
    const inPlace = edits.map(([place, , piece]) => [place, piece.length, piece]);
    await assertReadOrRefused(spliced(whole, inPlace));
    await assertReadOrRefused(await editedWorkbook((xml) => spliced(xml, edits)));
  }
  await fc.assert(fc.asyncProperty(splices(pieces), holds), { seed: 5, numRuns: 150 });
});
