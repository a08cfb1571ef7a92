// Tables with a row for each figure.
import { COUNT_FIELDS, FIELDS, shareOut, someCount } from '../figures.js';
import { box, MARGIN } from '../form.js';
import { cashTable } from './cash.js';
import {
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

const NOTES = ['ok', 'checked', '2 by finance', 'see file 14'];

function columnsFor(form, periods) {
  const { chance, words } = form;
  const perhaps = (odds, column) => (chance.odds(periods.length > 2 ? odds / 4 : odds) ? [column] : []);
  const figures = periods.map((period) => ({
    title: chance.pick(periods.length > 1 || chance.odds(0.3) ? words[period] : words.figure),
    share: 3,
    cell: (entry) => periodCell(form, entry, period),
  }));
  const unit = { title: 'Unit', share: 1.2, cell: ({ money }) => (money ? 'Rs.' : 'Nos.') };
  return [
    ...perhaps(0.6, { title: chance.pick(['S.No.', 'Sr.', '#']), share: 1, cell: (_, row) => `${row + 1}` }),
    { title: chance.pick(words.item), share: chance.between(2.6, 5.5), cell: ({ label }) => label },
    ...chance.shuffle([perhaps(0.2, unit), figures]).flat(),
    ...perhaps(0.4, {
      title: 'Remarks',
      share: 2.6,
      cell: () => (chance.odds(0.3) ? { written: chance.pick(NOTES) } : null),
    }),
  ];
}

function list(form, periods) {
  const columns = columnsFor(form, periods);
  const rows = form.entries().map((entry, row) => columns.map(({ cell }) => cell(entry, row)));
  const shape = {
    y: letterhead(form),
    shares: columns.map(({ share }) => share),
    height: rowHeight(form, rows.length + 1),
    rules: someRules(form),
  };
  footer(form, table(form, [columns.map(({ title }) => heading(title)), ...rows], shape));
}

function periodColumns(form) {
  const { chance } = form;
  const others = chance
    .shuffle(['month', 'target', chance.pick(['month', 'earlier'])])
    .slice(0, chance.whole(1, 2));
  list(form, chance.shuffle(['today', ...new Set(others)]));
}

function unruledList(form) {
  const { chance } = form;
  form.align = chance.pick(['left', 'left', 'right']);
  const mark = chance.pick([':', ':-', '=', '-', null]);
  const rows = form.entries().map((entry) => [entry.label, mark, entry]);
  const shape = {
    y: letterhead(form),
    shares: [chance.pick([2, 3, 5, 8]), 0.6, 5],
    height: chance.whole(60, 84),
    rules: chance.pick(['none', 'none', 'stripes']),
  };
  footer(form, table(form, rows, shape));
}

function twoLists(form) {
  const pairs = labelled(form.entries());
  const split = Math.ceil(pairs.length / 2);
  const rows = pairs.slice(0, split).map((pair, row) => [...pair, ...(pairs[split + row] ?? [null, null])]);
  const shape = { y: letterhead(form), shares: [3, 1.8, 3, 3], height: form.chance.whole(80, 105) };
  footer(form, table(form, rows, { ...shape, rules: someRules(form) }));
}

/** "Issued" and "Pending" under the heading "NDC", which stands above its rows or beside them. */
function sections(form) {
  const { chance } = form;
  const [beside, height] = [chance.odds(0.4), chance.whole(54, 62)];
  const rules = beside ? 'grid' : chance.pick(['grid', 'rows', 'none']);
  let y = letterhead(form);
  FIELDS.forEach((field, index) => {
    const { title, entries } = form.section(field);
    const x = MARGIN + (beside ? 280 : 0);
    const top = beside ? y : y + 56;
    const end = table(form, labelled(entries), { x, y: top, width: 800, shares: [1, 1], height, rules });
    const place = beside ? box(MARGIN, y, 280, end - y) : box(MARGIN, y + 10, 800, 46);
    form.print(beside ? title : `${'ABCD'[index]}. ${title}`, place, { bold: true });
    if (beside) form.outline(place);
    y = end;
  });
  footer(form, y);
}

function statusColumns(form) {
  const { chance, words } = form;
  const others = chance.shuffle(words.otherStatuses).slice(0, 2);
  const titles = chance.shuffle([chance.pick([...words.done, ...words.today]), ...others]);
  const rows = COUNT_FIELDS.map((field) => {
    const entry = form.fieldEntry(field, chance.pick(words.sections[field].titles));
    return [
      entry.label,
      ...titles.map((title) => (others.includes(title) ? plain(form, someCount(chance)) : entry)),
    ];
  });
  const head = [chance.pick(words.item), ...titles].map(heading);
  const shape = { y: letterhead(form), shares: [3, 2, 2, 2], height: 72, rules: someRules(form) };
  footer(form, cashTable(form, table(form, [head, ...rows], shape)));
}

function modelsAcross(form) {
  const { chance, words } = form;
  const models = words.models.slice(0, chance.whole(3, 5));
  const rows = form
    .entries({ cash: false })
    .map((entry) => [
      entry.label,
      ...shareOut(chance, entry.value, models.length).map((share) => plain(form, share)),
      entry,
    ]);
  const head = [chance.pick(words.item), ...models, chance.pick(words.total)].map(heading);
  const shape = { y: letterhead(form), shares: [2.6, ...models.map(() => 1), 1.1], height: 60 };
  footer(form, cashTable(form, table(form, [head, ...rows], { ...shape, rules: someRules(form) })));
}

function listAndCash(form) {
  const shape = { y: letterhead(form), shares: [3, 2], height: 56, rules: someRules(form) };
  footer(form, cashTable(form, table(form, labelled(form.entries({ cash: false })), shape)));
}

export const LISTS = [
  { name: 'list', draw: (form) => list(form, ['today']) },
  { name: 'period-columns', draw: periodColumns },
  { name: 'unruled-list', draw: unruledList },
  { name: 'two-lists', draw: twoLists },
  { name: 'sections', draw: sections },
  { name: 'status-columns', draw: statusColumns },
  { name: 'models-across', draw: modelsAcross },
  { name: 'list-and-cash', draw: listAndCash },
];
