// Forms and wordings that the reader is never tuned on. Whoever studies their failures must write new ones.
import { COUNT_FIELDS } from './figures.js';
import { box, MARGIN } from './form.js';
import { cashTable, denominations } from './layouts/cash.js';
import { tiled } from './layouts/forms.js';
import {
  breakdown,
  chunks,
  footer,
  heading,
  labelled,
  letterhead,
  periodCell,
  rowHeight,
  table,
} from './layouts/parts.js';
import { choices } from './wordings.js';

export const HELD_OUT_WORDINGS = {
  titles: choices('Daily Sales Summary | DAILY SALES REPORT (DSR) | Outlet Daily Report | Day Sales Sheet'),
  date: choices('Date | Sales Date | Reporting Date | Day and Date'),
  today: choices("Today | For Today | Day's Figure | TODAY (FTD)"),
  month: choices('M.T.D. | Month Cumulative | Month so far | Cum. for Month'),
  target: choices('Monthly Target | TGT | Target for Month'),
  total: choices('Total | Branch Total | Total (all models) | GRAND TOTAL'),
  dmsBookings: choices(`No. of Bookings Punched in DMS | DMS Bookings for the Day | Bkgs. Entered (DMS) |
    Vehicle Bookings in DMS | Bookings Created in DMS | DMS Booking (Qty.) | New Orders in DMS | Bookings Fed in DMS`),
  deliveries:
    choices(`Total Cars Delivered | No. of Deliveries Made | Vehicles Dlvd. Today | Deliveries (Units) |
    Cars Handed Over | Delivery Done (Nos.) | New Cars Delivered to Buyers | Day's Deliveries`),
  ndcCount: choices(`No Dues Certificates Prepared | NDCs Issued Today | No. of N.D.C. | NDC (Qty.) |
    No-Due Certificates | NDCs Signed by Accounts | Total NDC Issued | No Dues Letters Given`),
  cashTally:
    choices(`Cash Tally (in Rs.) | Total Cash for the Day | Cash Collection Amt. | Cash Received (₹) |
    Day End Cash Tally | Cash Counted by Cashier | Customer Cash Receipts | Cash Total`),
  near: {
    dmsBookings: choices(
      'Manual Bookings Taken | Bookings Pending for DMS | Cancelled Orders | Bookings Lost',
    ),
    deliveries: choices('Pending for Delivery | Deliveries Planned | Deliveries Cancelled'),
    ndcCount: choices('NDCs Awaited from Accounts | No Dues Pending | NDC Yet to Come'),
    cashTally: choices('Opening Cash (Rs.) | Cash Paid into Bank | Cash Expenses'),
  },
  otherCounts: choices(
    'Showroom Visitors | Web Enquiries | Test Drives Taken | Invoices Raised | Loans Approved',
  ),
  otherModes: choices('UPI Payments | Card Swipes | Cheques / DDs | Bank Transfers'),
  noteTitles: choices('Cash Break-up | Denominations | Details of Cash'),
  noteHeadings: [choices('Currency | Number | Rupees'), choices('Denom. | Qty | Amt.')],
  models: choices('Hatchback | Sedan | Compact SUV | MUV | Electric'),
};

function numberedRows(form) {
  const rows = form.entries().map((entry, row) => [`${row + 1}.`, entry.label, entry, null]);
  const head = ['No.', 'Details', 'Nos. / Amount', 'Initials'].map(heading);
  const shape = { y: letterhead(form), shares: [0.7, 4.6, 3, 1.4], height: rowHeight(form, rows.length + 1) };
  footer(form, table(form, [head, ...rows], shape));
}

function headingsInThrees(form) {
  let y = letterhead(form);
  for (const entries of chunks(form.entries(), 3)) {
    const rows = [entries.map(({ label }) => heading(label)), entries];
    const width = (form.inner * entries.length) / 3;
    y = table(form, rows, { y, width, shares: entries.map(() => 1), height: 92, headHeight: 76 });
  }
  footer(form, y);
}

function boxesInTwos(form) {
  tiled(form, 2, 96, (entry, { x, y, height }) => {
    const place = box(x + 420, y, 310, height - 22);
    form.print(entry.label, box(x, y, 410, place.height));
    form.outline(place);
    form.slot(entry, place);
  });
}

function unruledSections(form) {
  let y = letterhead(form);
  for (const [title, entries] of [
    ['I. Sales', form.entries({ cash: false })],
    ['II. Accounts', form.group('cashTally')],
  ]) {
    form.print(title, box(MARGIN, y, 600, 56), { bold: true });
    const rows = entries.map((entry) => [entry.label, ':', entry]);
    y = table(form, rows, {
      x: MARGIN + 40,
      y: y + 56,
      width: 940,
      shares: [12, 1, 9],
      height: 64,
      rules: 'none',
    });
  }
  footer(form, y);
}

function wrappedColumns(form) {
  const [y, entries] = [letterhead(form), form.entries()];
  const ends = chunks(entries, Math.ceil(entries.length / 2)).map((half, side) =>
    table(form, labelled(half), { x: MARGIN + side * 555, y, width: 525, shares: [4, 5], height: 108 }),
  );
  footer(form, Math.max(...ends));
}

function periodsAcross(form) {
  const { chance, words } = form;
  const periods = chance.shuffle(['today', 'month', 'target']);
  const head = ['Sr.', 'Details', ...periods.map((period) => chance.pick(words[period]))].map(heading);
  const rows = form
    .entries()
    .map((entry, row) => [
      `${row + 1}`,
      entry.label,
      ...periods.map((period) => periodCell(form, entry, period)),
    ]);
  const shape = {
    y: letterhead(form),
    shares: [1, 6, 4, 4, 4],
    height: rowHeight(form, rows.length + 1, 720),
  };
  footer(form, table(form, [head, ...rows], shape));
}

function segmentsOverCash(form) {
  const columns = [...form.otherCounts(1), ...COUNT_FIELDS.map((field) => form.fieldEntry(field))];
  const rows = breakdown(form, 'Segment', form.words.models, columns);
  const y = table(form, rows, { y: letterhead(form), shares: [5, 4, 4, 4, 4], height: 66, headHeight: 112 });
  footer(form, table(form, labelled(form.group('cashTally')), { y: y + 50, shares: [3, 2], height: 68 }));
}

function notesOverCounts(form) {
  const y = cashTable(form, letterhead(form) - 20, { width: form.inner, kind: denominations });
  footer(
    form,
    table(form, labelled(form.entries({ cash: false })), { y: y + 44, shares: [5, 2], height: 56 }),
  );
}

export const HELD_OUT_LAYOUTS = [
  { name: 'numbered-rows', draw: numberedRows },
  { name: 'headings-in-threes', draw: headingsInThrees },
  { name: 'boxes-in-twos', draw: boxesInTwos, landscape: true },
  { name: 'unruled-sections', draw: unruledSections },
  { name: 'wrapped-columns', draw: wrappedColumns },
  { name: 'periods-across', draw: periodsAcross, landscape: true },
  { name: 'segments-over-cash', draw: segmentsOverCash },
  { name: 'notes-over-counts', draw: notesOverCounts },
];
