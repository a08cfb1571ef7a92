// The ways in which a form gives cash a table of its own.
import { countCash, someAmount, someCount, sum } from '../figures.js';
import { box, MARGIN } from '../form.js';
import { heading, labelled, plain, someRules, table } from './parts.js';

function byMode(form) {
  const { chance, words } = form;
  const { title, entries } = form.section('cashTally');
  const total = form.entry(chance.pick(words.total), sum(entries.map(({ value }) => value)), { money: true });
  const rows = [...entries, total].map((entry) => [entry.label, plain(form, someCount(chance)), entry]);
  return { title, rows: [words.modeHeadings.map(heading), ...rows], shares: [3, 2, 3] };
}

function cashBook(form) {
  const [opening, ...later] = form.words.cashBook.map((label) =>
    form.entry(label, someAmount(form.chance), { money: true }),
  );
  return {
    title: 'Cash Book',
    rows: labelled([opening, form.fieldEntry('cashTally'), ...later]),
    shares: [1, 1],
  };
}

function across(form) {
  const entries = form.group('cashTally');
  return {
    title: '',
    rows: [entries.map(({ label }) => heading(label)), entries],
    shares: entries.map(() => 1),
    height: 72,
  };
}

export function denominations(form) {
  const { chance, words } = form;
  const { notes, coins } = countCash(chance, form.day.cashTally);
  const total = form.fieldEntry('cashTally', chance.odds(0.5) ? chance.pick(words.total) : undefined);
  const name = chance.pick([(note) => `₹ ${note}`, (note) => `${note} x`, (note) => `Rs. ${note}`, String]);
  const rows = [
    ...(chance.odds(0.8) ? [chance.pick(words.noteHeadings).map(heading)] : []),
    ...notes.map(({ note, count, amount }) => [name(note), plain(form, count), plain(form, amount, true)]),
    ['Coins', null, plain(form, coins, true)],
    [total.label, chance.odds(0.3) ? plain(form, sum(notes.map(({ count }) => count))) : null, total],
  ];
  return { title: chance.pick(words.noteTitles), rows, shares: [1.6, 1, 2.1], height: 52 };
}

/** Answers where the table ends. */
export function cashTable(form, y, { x = MARGIN, width = 1000, kind } = {}) {
  const fitting = [
    byMode,
    cashBook,
    across,
    ...(form.height - y > 720 ? [denominations, denominations] : []),
  ];
  const { title, rows, ...shape } = (kind ?? form.chance.pick(form.height - y > 560 ? fitting : [across]))(
    form,
  );
  form.print(title, box(x, y + 20, width, 45), { bold: true });
  return table(form, rows, { x, y: y + 68, width, height: 58, rules: someRules(form), ...shape });
}
