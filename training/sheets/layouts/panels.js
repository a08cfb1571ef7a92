// Forms with shaded stubs, frames and tables side by side.
import { COUNT_FIELDS, FIELDS } from '../figures.js';
import { box, MARGIN } from '../form.js';
import { tiled } from './forms.js';
import {
  blank,
  breakdown,
  footer,
  heading,
  labelled,
  letterhead,
  periodCell,
  someRules,
  table,
} from './parts.js';

function shadedStubs(form) {
  const { chance, words } = form;
  const periods = chance.shuffle(['today', 'month', 'target']);
  const head = [' ', ...periods.map((period) => chance.pick(words[period]))].map(heading);
  let y = letterhead(form);
  for (const money of [false, true]) {
    const entries = money ? form.group('cashTally') : form.entries({ cash: false });
    const rows = entries.map((entry) => [
      entry.label,
      ...periods.map((period) => periodCell(form, entry, period)),
    ]);
    form.shade(box(MARGIN, y, 330, 62 * (rows.length + 1)), '#e8e8e8');
    y = table(form, [head, ...rows], { y, shares: [33, 25, 25, 25], height: 62 }) + 36;
  }
  footer(form, y);
}

function boxesAtMargin(form) {
  tiled(form, 1, 92, (entry, { x, y, width, height }, row) => {
    const place = box(x + width - (entry.money ? 330 : 170), y + 8, entry.money ? 330 : 170, height - 22);
    form.print(`(${'abcdefghijklmnopq'[row]}) ${entry.label}`, box(x, y, 700, height));
    form.outline(place);
    form.slot(entry, place);
  });
}

function threePairs(form) {
  tiled(form, 3, 104, (entry, { x, y, width, height }) =>
    table(form, labelled([entry]), { x, y, width, shares: [1, 1], height }),
  );
}

function framedLines(form) {
  const top = letterhead(form);
  const entries = form.entries();
  entries.forEach((entry, row) =>
    blank(
      form,
      { ...entry, label: `${entry.label} -` },
      box(MARGIN + 30, top + 20 + row * 68, 1000, 62),
      [10, 4],
    ),
  );
  form.outline(box(MARGIN, top, form.inner, entries.length * 68 + 40), 16);
  footer(form, top + entries.length * 68 + 40);
}

function modelsBesideCash(form) {
  const y = letterhead(form);
  const rows = breakdown(
    form,
    'Product',
    form.words.models,
    form.chance.shuffle(COUNT_FIELDS).map((field) => form.fieldEntry(field)),
  );
  table(form, labelled(form.group('cashTally')), {
    x: MARGIN + 1000,
    y,
    width: 590,
    shares: [1, 1],
    height: 82,
  });
  footer(
    form,
    table(form, rows, {
      y,
      width: 940,
      shares: [1, 1, 1, 1],
      height: 62,
      headHeight: 104,
      rules: someRules(form),
    }),
  );
}

function twoStrips(form) {
  let y = letterhead(form);
  for (const fields of [FIELDS.slice(0, 2), FIELDS.slice(2)]) {
    const entries = fields.flatMap((field) => form.group(field));
    const shares = entries.map(({ money }) => (money ? 1.5 : 1));
    y =
      table(form, [entries.map(({ label }) => heading(label)), entries], {
        y,
        shares,
        height: 84,
        headHeight: 110,
      }) + 44;
  }
  footer(form, y);
}

export const PANELS = [
  { name: 'shaded-stubs', draw: shadedStubs },
  { name: 'boxes-at-margin', draw: boxesAtMargin },
  { name: 'three-pairs', draw: threePairs, landscape: true },
  { name: 'framed-lines', draw: framedLines },
  { name: 'models-beside-cash', draw: modelsBesideCash, landscape: true },
  { name: 'two-strips', draw: twoStrips, landscape: true },
];
