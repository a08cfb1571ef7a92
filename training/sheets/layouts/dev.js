import { COUNT_FIELDS, countCash, sum } from '../figures.js';
import { box, MARGIN } from '../form.js';
import {
  breakdown,
  chunks,
  footer,
  heading,
  labelled,
  letterhead,
  periodCell,
  plain,
  rowHeight,
  table,
} from './parts.js';

const NOTES = ['ok', 'checked', '2 by finance', 'see file 14'];

function serialAndRemarks(form) {
  const { chance } = form;
  const rows = form.entries().map((entry, row) => {
    const remark = chance.odds(0.25) ? { written: chance.pick(NOTES) } : null;
    return [`${row + 1}`, entry.label, entry, remark];
  });
  const head = [
    chance.pick(['S.No.', 'Sr.']),
    'Description',
    chance.pick(['Qty / Amt', 'Figure']),
    'Remarks',
  ];
  const shape = { y: letterhead(form), shares: [1, 4.2, 3, 2.6], height: rowHeight(form, rows.length + 1) };
  footer(form, table(form, [head.map(heading), ...rows], shape));
}

function targetTodayMonth(form) {
  const { chance, words } = form;
  const periods = chance.shuffle(['target', 'today', 'month']);
  const head = ['Parameter', ...periods.map((period) => chance.pick(words[period]))].map(heading);
  const rows = form
    .entries()
    .map((entry) => [entry.label, ...periods.map((period) => periodCell(form, entry, period))]);
  const rules = chance.pick(['grid', 'grid', 'rows']);
  const shape = {
    y: letterhead(form),
    shares: [4, 3, 3, 3],
    height: rowHeight(form, rows.length + 1),
    rules,
  };
  footer(form, table(form, [head, ...rows], shape));
}

function modelRows(form) {
  const columns = [...form.otherCounts(1), ...COUNT_FIELDS.map((field) => form.fieldEntry(field))];
  const rows = breakdown(form, 'Model', form.words.models.slice(0, form.chance.whole(4, 6)), columns);
  const end = table(form, rows, {
    y: letterhead(form),
    shares: [1.2, 1, 1, 1, 1],
    height: 64,
    headHeight: 100,
  });
  form.print('Collections', box(MARGIN, end + 25, 400, 45), { bold: true });
  footer(
    form,
    table(form, labelled(form.group('cashTally')), { y: end + 75, width: 800, shares: [1, 1], height: 66 }),
  );
}

function boxesBeside(form) {
  const rows = chunks(form.entries(), 2);
  const [top, half, pitch] = [letterhead(form), form.inner / 2, Math.min(135, 1080 / rows.length)];
  const radius = form.chance.pick([0, 12]);
  rows.forEach((entries, row) =>
    entries.forEach((entry, column) => {
      const [x, y] = [MARGIN + column * half, top + row * pitch];
      const place = box(x + 250, y, entry.money ? 270 : 150, 78);
      form.print(entry.label, box(x, y, 245, 78));
      form.outline(place, radius);
      form.slot(entry, place);
    }),
  );
  footer(form, top + rows.length * pitch);
}

function unruledList(form) {
  form.align = 'left';
  const mark = form.chance.pick([':', ':-', '=']);
  const rows = form.entries().map((entry) => [entry.label, mark, entry]);
  const rules = form.chance.pick(['none', 'none', 'stripes']);
  footer(
    form,
    table(form, rows, {
      y: letterhead(form),
      shares: [5, 0.6, 5],
      height: rowHeight(form, rows.length),
      rules,
    }),
  );
}

function tiles(form) {
  const rows = chunks(form.entries(), 3);
  const [top, third, pitch] = [letterhead(form), form.inner / 3, Math.min(210, 1100 / rows.length)];
  rows.forEach((entries, row) =>
    entries.forEach((entry, column) => {
      const [x, y] = [MARGIN + column * third, top + row * pitch];
      const place = box(x + 15, y + 62, third - 30, pitch - 105);
      form.print(entry.label, box(x + 5, y, third - 10, 60), { align: 'center', bold: true });
      form.outline(place, 8);
      form.slot(entry, place);
    }),
  );
  footer(form, top + rows.length * pitch);
}

function denominationsBeside(form) {
  const y = letterhead(form);
  const counts = [['Activity', 'Nos.'].map(heading), ...labelled(form.entries({ cash: false }))];
  const { notes, coins } = countCash(form.chance, form.day.cashTally);
  const total = form.fieldEntry('cashTally');
  const cash = [
    ['Notes', 'Pcs', 'Value'].map(heading),
    ...notes.map(({ note, count, amount }) => [`₹ ${note}`, plain(form, count), plain(form, amount, true)]),
    ['Coins', null, plain(form, coins, true)],
    [total.label, plain(form, sum(notes.map(({ count }) => count))), total],
  ];
  const ends = [
    table(form, counts, { y, width: 460, shares: [2.4, 1], height: 80 }),
    table(form, cash, { x: MARGIN + 490, y, width: 590, shares: [1.5, 1, 2.1], height: 80 }),
  ];
  footer(form, Math.max(...ends));
}

export const DEV_LAYOUTS = [
  { name: 'serial-and-remarks', draw: serialAndRemarks },
  { name: 'target-today-month', draw: targetTodayMonth },
  { name: 'model-rows', draw: modelRows },
  { name: 'boxes-beside', draw: boxesBeside },
  { name: 'unruled-list', draw: unruledList },
  { name: 'tiles', draw: tiles },
  { name: 'denominations-beside', draw: denominationsBeside },
];
