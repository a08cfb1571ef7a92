import { COUNT_FIELDS, countCash, FIELDS } from '../figures.js';
import { box, MARGIN } from '../form.js';
import {
  blank,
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

function sections(form) {
  const { chance, words } = form;
  const periods = chance.shuffle(['today', chance.pick(['month', 'month', 'target'])]);
  const groups = [
    ['A. Orders', [...form.otherCounts(1), ...form.group('dmsBookings')]],
    ['B. Retail', [...form.group('deliveries'), ...form.group('ndcCount')]],
    ['C. Money', form.group('cashTally')],
  ];
  const height = rowHeight(form, groups.flatMap(([, entries]) => entries).length, 930);
  const shares = [0.8, 4, 2.8, 2.8];
  const head = ['Sl.', 'Item', ...periods.map((period) => chance.pick(words[period]))].map(heading);
  let y = table(form, [head], { y: letterhead(form), shares, height: 56 });
  for (const [title, entries] of groups) {
    y = table(form, [[title]], { y, shares: [1], height: 44 });
    const cells = (entry) => periods.map((period) => periodCell(form, entry, period));
    const rows = entries.map((entry, row) => [`${row + 1}.`, entry.label, ...cells(entry)]);
    y = table(form, rows, { y, shares, height });
  }
  footer(form, y);
}

function periodsDown(form) {
  const { chance, words } = form;
  const near = form.entry(chance.pick(words.near.deliveries), chance.whole(0, 12));
  const entries = chance.shuffle([
    ...form.otherCounts(1),
    near,
    ...FIELDS.map((field) => form.fieldEntry(field)),
  ]);
  const periods = chance.shuffle(['today', 'month', 'target']);
  const rows = [
    ['Period', ...entries.map(({ label }) => label)].map(heading),
    ...periods.map((period) => [
      chance.pick(words[period]),
      ...entries.map((entry) => periodCell(form, entry, period)),
    ]),
  ];
  const shares = [1, ...entries.map(({ money }) => (money ? 1.7 : 1))];
  footer(form, table(form, rows, { y: letterhead(form), shares, height: 100, headHeight: 120 }));
}

function wideModelRows(form) {
  const { chance, words } = form;
  const near = form.entry(chance.pick(words.near.dmsBookings), chance.whole(0, 12));
  const columns = [
    ...form.otherCounts(2),
    ...chance.shuffle([near, ...COUNT_FIELDS.map((field) => form.fieldEntry(field))]),
  ];
  const rows = breakdown(form, 'Car Line', words.models.slice(0, chance.whole(3, 5)), columns);
  const end = table(form, rows, {
    y: letterhead(form),
    shares: rows[0].map(() => 1),
    height: 58,
    headHeight: 92,
  });
  const money = form.group('cashTally');
  const shape = { y: end + 40, shares: money.map(() => 1), height: 76, headHeight: 56 };
  footer(form, table(form, [money.map(({ label }) => heading(label)), money], shape));
}

function pairedBlanks(form) {
  const rows = chunks(form.entries(), 2);
  const [top, half, pitch] = [letterhead(form), form.inner / 2, form.chance.whole(90, 120)];
  const dash = form.chance.pick([[], [8, 5]]);
  rows.forEach((entries, row) =>
    entries.forEach((entry, column) =>
      blank(form, entry, box(MARGIN + column * half, top + row * pitch, half - 15, 70), dash),
    ),
  );
  footer(form, top + rows.length * pitch);
}

function fourColumns(form) {
  const pairs = labelled(form.entries());
  const split = Math.ceil(pairs.length / 2);
  const rows = pairs.slice(0, split).map((pair, row) => [...pair, ...(pairs[split + row] ?? [null, null])]);
  const rules = form.chance.pick(['grid', 'grid', 'rows']);
  footer(
    form,
    table(form, rows, {
      y: letterhead(form),
      shares: [3, 1.8, 3, 3],
      height: form.chance.whole(80, 105),
      rules,
    }),
  );
}

function cornerLabels(form) {
  const rows = chunks(form.entries(), form.chance.whole(2, 3));
  const [top, height] = [letterhead(form), Math.min(150, 1100 / rows.length)];
  rows.forEach((entries, row) =>
    entries.forEach((entry, column) => {
      const width = form.inner / entries.length;
      const [x, y] = [MARGIN + column * width, top + row * height];
      form.outline(box(x, y, width, height));
      form.print(entry.label, box(x, y + 4, width, 36), { size: form.size - 3 });
      form.slot(entry, box(x, y + 42, width, height - 46));
    }),
  );
  footer(form, top + rows.length * height);
}

function leadersAndCashSum(form) {
  let y = letterhead(form);
  form.entries({ cash: false }).forEach((entry, row) => {
    const end = form.print(`${row + 1}) ${entry.label}`, box(MARGIN, y, 620, 58));
    form.rule(end + 10, 790, y + 38, [2, 8]);
    form.slot(entry, box(800, y, 200, 58), 'left');
    y += 58;
  });
  const { notes, coins } = countCash(form.chance, form.day.cashTally);
  const total = form.fieldEntry('cashTally');
  const rows = [
    ...notes.map(({ note, count, amount }) => [
      `${note}`,
      'x',
      plain(form, count),
      '=',
      plain(form, amount, true),
    ]),
    ['Coins', null, null, '=', plain(form, coins, true)],
  ];
  form.print('Denomination Details', box(MARGIN, y + 15, 500, 45), { bold: true });
  y = table(form, rows, { y: y + 60, width: 850, shares: [2, 1, 2, 1, 4], height: 52, rules: 'rows' });
  footer(form, table(form, labelled([total]), { y, width: 850, shares: [6, 4], height: 68 }));
}

export const HELD_OUT_LAYOUTS = [
  { name: 'sections', draw: sections },
  { name: 'periods-down', draw: periodsDown, landscape: true },
  { name: 'wide-model-rows', draw: wideModelRows, landscape: true },
  { name: 'paired-blanks', draw: pairedBlanks },
  { name: 'four-columns', draw: fourColumns },
  { name: 'corner-labels', draw: cornerLabels },
  { name: 'leaders-and-cash-sum', draw: leadersAndCashSum },
];
