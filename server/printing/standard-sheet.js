import { PDFDocument } from '@napi-rs/canvas';
import { BOLD, REGULAR } from './fonts.js';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89 };

const LEFT = 48;
const RIGHT = PAGE.width - LEFT;
const BOX_LEFT = 262;
const INK = '#111111';
const HINT = '#555555';

const FIGURES = [
  { field: 'dmsBookings', label: 'DMS Bookings', hint: 'Entered during the day' },
  { field: 'deliveries', label: 'Deliveries', hint: 'Handed over during the day' },
  { field: 'ndcCount', label: 'NDC Count', hint: 'Issued during the day' },
  { field: 'cashTally', label: 'Cash Tally (Rs.)', hint: 'Taken during the day, less refunds' },
];

const box = (x, y, width, height) => ({ x, y, width, height });

/** Where the pen goes, in points. */
export const BOXES = {
  outletName: box(BOX_LEFT, 124, RIGHT - BOX_LEFT, 42),
  reportDate: box(BOX_LEFT, 178, RIGHT - BOX_LEFT, 42),
  ...Object.fromEntries(
    FIGURES.map(({ field }, row) => [field, box(BOX_LEFT, 262 + row * 86, RIGHT - BOX_LEFT, 68)]),
  ),
};

export const SIGNATURES = ['Process Consultant', 'Cashier', 'Sales Manager'].map((role, column) => ({
  role,
  ...box(LEFT + column * 174, 680, RIGHT - LEFT - 2 * 174, 62),
}));

function print(context, text, x, y, { size, family = REGULAR, colour = INK, maxWidth }) {
  context.font = `${size}px ${family}`;
  const fitted = maxWidth ? Math.min(1, maxWidth / context.measureText(text).width) : 1;
  context.font = `${size * Math.max(fitted, 0.6)}px ${family}`;
  context.fillStyle = colour;
  context.fillText(text, x, y, maxWidth);
}

function drawRow(context, { x, y, width, height }, label, hint, size) {
  context.strokeStyle = INK;
  context.lineWidth = 1;
  context.strokeRect(x, y, width, height);
  print(context, label, LEFT, y + height / 2 + (hint ? 1 : 5), { size, family: BOLD });
  if (hint) print(context, hint, LEFT, y + height / 2 + 16, { size: 9, colour: HINT });
}

/** Draws the blank sheet in points. One figure a row, and nothing printed inside the boxes. */
export function drawStandardSheet(context, { outletName } = {}) {
  context.fillStyle = INK;
  context.fillRect(LEFT, 102, RIGHT - LEFT, 2);
  context.fillRect(LEFT, 240, RIGHT - LEFT, 0.5);
  print(context, 'Daily Sales Report', LEFT, 86, { size: 28, family: BOLD });

  drawRow(context, BOXES.outletName, 'Outlet', null, 14);
  drawRow(context, BOXES.reportDate, 'Date', 'Day / month / year', 14);
  if (outletName) {
    const { x, y, width } = BOXES.outletName;
    print(context, outletName, x + 12, y + 26, { size: 14, maxWidth: width - 24 });
  }
  for (const { field, label, hint } of FIGURES) drawRow(context, BOXES[field], label, hint, 19);

  const advice = [
    'Write large, in blue or black pen, clear of the lines. For none, write a zero.',
    'To correct a figure, strike it out and write the new one beside it.',
  ];
  advice.forEach((line, row) => print(context, line, LEFT, 622 + row * 15, { size: 10, colour: HINT }));

  for (const { role, x, y, width, height } of SIGNATURES) {
    context.fillStyle = INK;
    context.fillRect(x, y + height, width, 0.75);
    print(context, role, x, y + height + 16, { size: 10 });
  }
  const footer = 'Sign, then photograph the whole sheet, flat and in good light.';
  print(context, footer, LEFT, 800, { size: 9, colour: HINT });
}

/** The blank sheet as a one-page A4 PDF. */
export function standardSheetPdf({ outletName } = {}) {
  const document = new PDFDocument({ title: 'Daily Sales Report' });
  drawStandardSheet(document.beginPage(PAGE.width, PAGE.height), { outletName });
  document.endPage();
  return document.close();
}
