// Forms that mix tables, boxes and lines.
import { COUNT_FIELDS, countCash, FIELDS } from '../figures.js';
import { box, MARGIN } from '../form.js';
import { choices } from '../wordings.js';
import { tiled } from './forms.js';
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
  someRules,
  table,
} from './parts.js';

function bandedSections(form) {
  const { chance, words } = form;
  const periods = chance.shuffle(['today', chance.pick(['month', 'target'])]);
  const groups = chunks(form.entries(), 4);
  const [height, shares] = [rowHeight(form, groups.flat().length, 900), [0.8, 4, 2.8, 2.8]];
  const head = ['Sl.', 'Head', ...periods.map((period) => chance.pick(words[period]))].map(heading);
  let y = table(form, [head], { y: letterhead(form), shares, height: 56 });
  groups.forEach((entries, part) => {
    y = table(form, [[heading(`Part ${'ABCD'[part]}`)]], { y, shares: [1], height: 42 });
    const rows = entries.map((entry, row) => [
      `${row + 1}.`,
      entry.label,
      ...periods.map((period) => periodCell(form, entry, period)),
    ]);
    y = table(form, rows, { y, shares, height });
  });
  footer(form, y);
}

function pairsOfBoxes(form) {
  const periods = form.chance.shuffle(['today', 'month']);
  tiled(form, 1, 84, (entry, { x, y, height }, row) => {
    form.print(entry.label, box(x, y + 44, 430, height - 14));
    periods.forEach((period, column) => {
      const place = box(x + 450 + column * 320, y + 44, 290, height - 14);
      if (row === 0)
        form.print(form.chance.pick(form.words[period]), box(place.x, y, 290, 40), {
          align: 'center',
          bold: true,
        });
      form.outline(place, 6);
      form.slot(periodCell(form, entry, period), place);
    });
  });
}

function alignedLines(form) {
  const dash = form.chance.pick([[], [3, 6]]);
  tiled(form, 1, 86, (entry, { x, y, height }) => {
    form.print(`${entry.label} :`, box(x, y, 480, height), { align: 'right' });
    form.rule(x + 500, x + 900, y + height / 2 + 18, dash);
    form.slot(entry, box(x + 500, y + height / 2 - 32, 400, 56));
  });
}

function cards(form) {
  tiled(form, form.chance.whole(2, 3), 170, (entry, { x, y, width, height }) =>
    table(form, [[heading(entry.label)], [entry]], {
      x,
      y,
      width: width - 30,
      shares: [1],
      headHeight: 58,
      height: height - 84,
    }),
  );
}

function teamRows(form) {
  const { chance, words } = form;
  const columns = [
    ...form.otherCounts(2),
    ...chance.shuffle(COUNT_FIELDS.map((field) => form.fieldEntry(field))),
  ];
  const names = chance.odds(0.5) ? words.models.slice(0, 5) : choices('Team A | Team B | Team C | Rural');
  const rows = breakdown(form, 'Group', names, columns).map((cells, row) => [
    row === 0 ? heading('No.') : row > names.length ? null : `${row}`,
    ...cells,
  ]);
  const end = table(form, rows, {
    y: letterhead(form),
    shares: [0.4, 1.3, 1, 1, 1, 1, 1],
    height: 60,
    headHeight: 92,
    rules: someRules(form),
  });
  const money = chunks(form.group('cashTally'), 3);
  money.forEach((entries, row) =>
    entries.forEach((entry, column) =>
      blank(form, entry, box(MARGIN + column * 535, end + 30 + row * 80, 520, 64)),
    ),
  );
  footer(form, end + 20 + money.length * 80);
}

function summaryOverDetail(form) {
  const { chance, words } = form;
  const entries = chance.shuffle(FIELDS.map((field) => form.fieldEntry(field)));
  const shares = entries.map(({ money }) => (money ? 1.6 : 1));
  const y = table(form, [entries.map(({ label }) => heading(label)), entries], {
    y: letterhead(form),
    shares,
    height: 96,
    headHeight: 84,
  });
  const near = COUNT_FIELDS.map((field) => form.entry(chance.pick(words.near[field]), chance.whole(0, 20)));
  footer(
    form,
    table(form, labelled([...form.otherCounts(3), ...near]), {
      y: y + 60,
      width: 760,
      shares: [3, 1.4],
      height: 62,
      rules: someRules(form),
    }),
  );
}

function cashSum(form) {
  const { notes, coins } = countCash(form.chance, form.day.cashTally);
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
  let y = table(form, rows, {
    y: letterhead(form),
    width: 850,
    shares: [2, 1, 2, 1, 4],
    height: 54,
    rules: 'rows',
  });
  y = table(form, labelled([form.fieldEntry('cashTally')]), { y, width: 850, shares: [6, 4], height: 68 });
  footer(
    form,
    table(form, labelled(form.entries({ cash: false })), {
      y: y + 50,
      shares: [3, 1],
      height: 56,
      rules: someRules(form),
    }),
  );
}

function facingTables(form) {
  const entries = form.entries();
  const y = letterhead(form);
  const ends = [false, true].map((money) => {
    const rows = labelled(entries.filter((entry) => entry.money === money));
    const head = (money ? ['Money', 'Rupees'] : ['Business', 'Count']).map(heading);
    return table(form, [head, ...rows], {
      x: MARGIN + (money ? 0 : 880),
      y,
      width: money ? 820 : 700,
      shares: [3, money ? 2.6 : 1.2],
      height: money ? 78 : 56,
    });
  });
  footer(form, Math.max(...ends));
}

export const MIXED = [
  { name: 'banded-sections', draw: bandedSections },
  { name: 'pairs-of-boxes', draw: pairsOfBoxes },
  { name: 'aligned-lines', draw: alignedLines },
  { name: 'cards', draw: cards },
  { name: 'team-rows', draw: teamRows, landscape: true },
  { name: 'summary-over-detail', draw: summaryOverDetail },
  { name: 'cash-sum', draw: cashSum },
  { name: 'facing-tables', draw: facingTables, landscape: true },
];
