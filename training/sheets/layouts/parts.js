import { shareOut, someAmount, sum } from '../figures.js';
import { box, MARGIN } from '../form.js';

const DEALERS = [
  'Sahyadri Wheels',
  'Kaveri Autocraft',
  'Narmada Motocorp',
  'Aravalli Four Wheels',
  'Konark Car World',
];
const TOWNS = ['Nashik', 'Mysuru', 'Bhopal', 'Udaipur', 'Cuttack', 'Rajkot'];
const REMARKS = [
  '2 files with bank',
  'DMS slow after 4 pm',
  'Cash kept in safe',
  '1 delivery moved to Monday',
];
const SIGNERS = ['Cashier', 'Accounts', 'Sales Head', 'Prepared by', 'Checked by', 'Showroom Manager'];

export const heading = (text) => ({ heading: text });
export const someDealer = (chance) => `${chance.pick(DEALERS)}, ${chance.pick(TOWNS)}`;
export const dateEntry = (form) => ({ field: 'reportDate', written: form.spell.date(form.day.reportDate) });

/** The letterhead, title and date. Answers where the body starts. */
export function letterhead(form, title = form.chance.pick(form.words.titles)) {
  const { chance, inner } = form;
  const align = chance.pick(['left', 'center']);
  form.print(someDealer(chance), box(MARGIN, 55, inner, 56), { size: 40, bold: true, align });
  const address = `Plot ${chance.whole(2, 240)}, Bypass Road. Form No. S-${chance.whole(10, 99)}`;
  form.print(address, box(MARGIN, 108, inner, 30), { size: 18, align });
  if (chance.odds(0.6)) form.rule(MARGIN, MARGIN + inner, 145);
  form.print(title, box(MARGIN, 152, inner, 52), { size: 32, bold: true, align: 'center' });

  const [dateLeft, branchLeft] = chance.shuffle([MARGIN, MARGIN + inner - 500]);
  const label = `${chance.pick(form.words.date)} :`;
  blank(form, { ...dateEntry(form), label }, box(dateLeft, 212, 500, 56));
  form.print(`Branch Code : ${chance.whole(100, 999)}`, box(branchLeft, 212, 400, 56));
  return 300;
}

/** A label, then a line to write on. */
export function blank(form, entry, place, dash = []) {
  const { x, y, width, height } = place;
  const start = form.print(entry.label, box(x, y, width - (entry.money ? 230 : 130), height)) + 10;
  form.rule(start, x + width - 10, y + height / 2 + 18, dash);
  form.slot(entry, box(start, y + height / 2 - 30, Math.min(x + width - start, 380), 54), 'left');
}

export const someRules = ({ chance }) =>
  chance.pick(['grid', 'grid', 'grid', 'grid', 'rows', 'rows', 'columns', 'stripes', 'none']);

function printHeading(form, text, place, rules) {
  const fill = rules === 'none' ? '#ffffff' : form.headingFill;
  form.shade(place, fill);
  const align = ['grid', 'columns'].includes(rules) ? 'center' : form.align;
  form.print(text, place, { bold: true, align, colour: fill === form.colour ? '#ffffff' : form.colour });
}

/**
 * Cells are text, a `heading`, an entry to write in, or null. `shares` divide the width, and `rules` is
 * grid, rows, columns, stripes or none. Answers where the table ends.
 */
export function table(
  form,
  rows,
  { x = MARGIN, y, width = form.inner, shares, height, headHeight = height, rules = 'grid' },
) {
  const widths = shares.map((share) => (share / sum(shares)) * width);
  let top = y;
  rows.forEach((cells, row) => {
    const rowHeight = row === 0 ? headHeight : height;
    if (rules === 'stripes' && row % 2) form.shade(box(x, top, width, rowHeight), '#ebebeb');
    cells.forEach((cell, column) => {
      const place = box(x + sum(widths.slice(0, column)), top, widths[column], rowHeight);
      if (cell?.heading) printHeading(form, cell.heading, place, rules);
      else if (typeof cell === 'string') form.print(cell, place);
      else if (cell) form.slot(cell, place);
      if (rules === 'grid') form.outline(place);
      if (rules === 'columns' && column > 0) form.upright(place.x, top, top + rowHeight);
    });
    top += rowHeight;
    if (rules === 'rows' || (rules !== 'grid' && cells[0]?.heading)) form.rule(x, x + width, top);
  });
  if (rules === 'columns') form.outline(box(x, y, width, top - y));
  return top;
}

export const labelled = (entries) => entries.map((entry) => [entry.label, entry]);
export const rowHeight = (form, rows, room = 1080) => Math.min(form.chance.whole(48, 84), room / rows);
export const plain = (form, value, money) => form.entry('', value, { money });
export const chunks = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, row) =>
    items.slice(row * size, (row + 1) * size),
  );

/** An entry's cell under Today, the month so far or the target. */
export function periodCell(form, entry, period) {
  if (period === 'today') return entry;
  const { chance } = form;
  if (period === 'target' && chance.odds(0.25)) return null;
  const more = entry.money ? someAmount(chance) : chance.whole(2, 30) * 5;
  return plain(form, period === 'month' ? entry.value + more : more, entry.money);
}

/** A row for each name and a total row, under a column for each entry. */
export function breakdown(form, title, names, entries) {
  const shares = entries.map(({ value }) => shareOut(form.chance, value, names.length));
  const zeroIsBlank = form.chance.odds(0.3);
  const cellFor = (part, { money }) => (part === 0 && zeroIsBlank ? null : plain(form, part, money));
  return [
    [title, ...entries.map(({ label }) => label)].map(heading),
    ...names.map((name, row) => [
      name,
      ...shares.map((parts, column) => cellFor(parts[row], entries[column])),
    ]),
    [form.chance.pick(form.words.total), ...entries],
  ];
}

/** Remarks and signatures. */
export function footer(form, y) {
  const { chance, inner } = form;
  const remark = { label: 'Remarks :', written: chance.odds(0.6) ? chance.pick(REMARKS) : '' };
  blank(form, remark, box(MARGIN, y + 25, inner, 56), [2, 5]);
  const top = Math.min(y + chance.whole(110, 220), form.height - 170);
  const signers = chance.shuffle(SIGNERS).slice(0, chance.whole(2, 3));
  signers.forEach((signer, column) => {
    const left = MARGIN + (column * (inner - 280)) / (signers.length - 1);
    form.slot({ signature: true }, box(left, top, 280, 80));
    form.print(signer, box(left, top + 85, 280, 36), { align: 'center' });
  });
}
