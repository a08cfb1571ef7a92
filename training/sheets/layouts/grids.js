// Tables with a column for each figure.
import { COUNT_FIELDS, FIELDS } from '../figures.js';
import { cashTable } from './cash.js';
import { breakdown, chunks, footer, heading, letterhead, periodCell, someRules, table } from './parts.js';

const sharesOf = (entries) => entries.map(({ money }) => (money ? 1.7 : 1));

function columnsOf(form, fields) {
  const { chance, words } = form;
  const near = form.entry(chance.pick(words.near[chance.pick(COUNT_FIELDS)]), chance.whole(0, 12));
  const others = form.width > form.height ? [...form.otherCounts(1), near] : [near];
  return chance.shuffle([...others, ...fields.map((field) => form.fieldEntry(field))]);
}

function modelRows(form) {
  const { chance, words } = form;
  const withCash = form.width > form.height && chance.odds(0.5);
  const columns = columnsOf(form, withCash ? FIELDS : COUNT_FIELDS);
  const rows = breakdown(form, chance.pick(words.model), words.models.slice(0, chance.whole(3, 6)), columns);
  const shape = { y: letterhead(form), shares: [1.2, ...sharesOf(columns)], height: 58, headHeight: 96 };
  const end = table(form, rows, { ...shape, rules: someRules(form) });
  footer(form, withCash ? end : cashTable(form, end));
}

function periodRows(form) {
  const { chance, words } = form;
  const entries = columnsOf(form, FIELDS);
  const rows = chance
    .shuffle(['today', 'month', 'target'])
    .map((period) => [
      chance.pick(words[period]),
      ...entries.map((entry) => periodCell(form, entry, period)),
    ]);
  const head = [chance.pick(['Period', ' ']), ...entries.map(({ label }) => label)].map(heading);
  const shape = { y: letterhead(form), shares: [1, ...sharesOf(entries)], height: chance.whole(64, 100) };
  footer(form, table(form, [head, ...rows], { ...shape, headHeight: 110, rules: someRules(form) }));
}

function bands(form) {
  const rules = someRules(form);
  let y = letterhead(form);
  for (const entries of chunks(form.entries(), 4)) {
    const rows = [entries.map(({ label }) => heading(label)), entries];
    y = table(form, rows, { y, shares: sharesOf(entries), height: 80, rules }) + 50;
  }
  footer(form, y);
}

/** "Bookings" over "DMS" and "Manual", or each label over "Today" and "MTD". */
function twoLevelHeadings(form) {
  const { chance, words } = form;
  const periods =
    chance.odds(0.5) &&
    chance.shuffle(['today', 'month']).map((period) => [period, chance.pick(words[period])]);
  const groups = COUNT_FIELDS.map((field) => {
    if (!periods) return form.section(field);
    const entry = form.fieldEntry(field);
    return {
      title: entry.label,
      entries: periods.map(([period, label]) => ({ ...periodCell(form, entry, period), label })),
    };
  });
  const columns = groups.flatMap(({ entries }) => entries);
  const byModel = chance.odds(0.6);
  const rows = byModel
    ? breakdown(form, chance.pick(words.model), words.models.slice(0, 4), columns)
    : [columns.map(({ label }) => heading(label)), columns];
  const spans = [...(byModel ? [{ title: ' ', entries: [null] }] : []), ...groups];
  const top = { y: letterhead(form), shares: spans.map(({ entries }) => entries.length), height: 56 };
  const y = table(form, [spans.map(({ title }) => heading(title))], top);
  footer(form, cashTable(form, table(form, rows, { y, shares: rows[0].map(() => 1), height: 60 })));
}

export const GRIDS = [
  { name: 'model-rows', draw: modelRows },
  { name: 'wide-model-rows', draw: modelRows, landscape: true },
  { name: 'period-rows', draw: periodRows, landscape: true },
  { name: 'bands', draw: bands },
  { name: 'two-level-headings', draw: twoLevelHeadings, landscape: true },
];
