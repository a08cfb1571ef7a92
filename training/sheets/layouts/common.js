import { BOXES, drawStandardSheet, PAGE, SIGNATURES } from '../../../server/printing/standard-sheet.js';
import { FIELDS, someAmount } from '../figures.js';
import { box } from '../form.js';
import { dateEntry, footer, heading, letterhead, plain, someDealer, table } from './parts.js';

/** The product's own printable sheet. */
export function standard(form) {
  const scale = form.width / PAGE.width;
  const scaled = ({ x, y, width, height }) => box(x * scale, y * scale, width * scale, height * scale);
  form.context.save();
  form.context.scale(scale, scale);
  drawStandardSheet(form.context, { outletName: someDealer(form.chance) });
  form.context.restore();
  form.slot(dateEntry(form), scaled(BOXES.reportDate));
  for (const field of FIELDS) form.slot({ ...form.fieldEntry(field), label: null }, scaled(BOXES[field]));
  for (const place of SIGNATURES) form.slot({ signature: true }, scaled(place));
}

const OTHER_PAPERS = [
  [
    'Workshop Estimate',
    'Labour',
    'Engine Oil',
    'Brake Pads',
    'Pick-up and Delivery Charge',
    'Cash Discount',
    'Total',
  ],
  ['Staff Travel Claim', 'Hotel Booking', 'Train Fare', 'Meals', 'Cash Advance', 'Total'],
];

/** A paper that is no DSR, though some of its words are a DSR's. */
export function otherPaper(form) {
  const [title, ...items] = form.chance.pick(OTHER_PAPERS);
  const rows = items.map((item) => [item, plain(form, Math.round(someAmount(form.chance) / 100), true)]);
  const y = letterhead(form, title);
  footer(form, table(form, [['Item', 'Amount'].map(heading), ...rows], { y, shares: [3, 2], height: 76 }));
}
