// Forms with a box or a line for each figure.
import { box, MARGIN } from '../form.js';
import { cashTable, denominations } from './cash.js';
import { blank, chunks, footer, labelled, letterhead, table } from './parts.js';

/** Lays the entries out `across` to a row, and has `draw` fill each one's share of the page. */
export function tiled(form, across, tallest, draw) {
  const rows = chunks(form.entries(), across);
  const [top, width, height] = [letterhead(form), form.inner / across, Math.min(tallest, 1120 / rows.length)];
  rows.forEach((entries, row) =>
    entries.forEach((entry, column) =>
      draw(entry, box(MARGIN + column * width, top + row * height, width, height), row),
    ),
  );
  footer(form, top + rows.length * height + 30);
}

function boxesBeside(form) {
  const { chance } = form;
  const [across, radius, align] = [
    chance.whole(1, 2),
    chance.pick([0, 0, 12]),
    chance.pick(['left', 'left', 'right']),
  ];
  const labelWidth = across === 2 ? 245 : chance.pick([260, 450, 700]);
  tiled(form, across, 125, (entry, { x, y, height }) => {
    const place = box(
      x + labelWidth + 5,
      y,
      entry.money || across === 1 ? 270 : 150,
      Math.min(78, height - 14),
    );
    form.print(entry.label, box(x, y, labelWidth, place.height), { align });
    form.outline(place, radius);
    form.slot(entry, place);
  });
}

function boxesBeneath(form) {
  const [align, boxed] = [form.chance.pick(['left', 'center']), form.chance.odds(0.65)];
  tiled(form, 3, 200, (entry, { x, y, width, height }) => {
    const place = box(x + 15, y + 62, width - 30, boxed ? height - 105 : 62);
    form.print(entry.label, box(x + 5, y, width - 10, 60), { align, bold: true });
    if (boxed) form.outline(place, 8);
    else form.rule(place.x, place.x + place.width, place.y + place.height);
    form.slot(entry, place, boxed ? undefined : align);
  });
}

function labelsInBoxes(form) {
  const { chance } = form;
  const [atFoot, gap, align] = [chance.odds(0.3), chance.pick([0, 20]), chance.pick(['left', 'center'])];
  tiled(form, chance.whole(2, 3), 165, (entry, { x, y, ...tile }) => {
    const [width, height] = [tile.width - gap, tile.height - gap];
    form.outline(box(x, y, width, height));
    form.print(entry.label, box(x, atFoot ? y + height - 40 : y + 4, width, 36), {
      size: form.size - 3,
      align,
    });
    form.slot(entry, box(x, y + (atFoot ? 4 : 42), width, height - 46));
  });
}

function blanks(form) {
  const { chance } = form;
  const [dash, colon] = [chance.pick([[], [8, 5], [2, 5]]), chance.pick(['', ' :', ':'])];
  tiled(form, chance.whole(1, 2), chance.whole(80, 120), (entry, { x, y, width }) =>
    blank(form, { ...entry, label: entry.label + colon }, box(x, y, width - 15, 68), dash),
  );
}

function leaders(form) {
  const units = form.chance.odds(0.5);
  tiled(form, 1, form.chance.whole(56, 80), (entry, { x, y, height }, row) => {
    const end = form.print(`${row + 1}) ${entry.label}`, box(x, y, 560, height));
    form.rule(end + 10, 720, y + height / 2 + 9, [2, 8]);
    if (units) form.print(entry.money ? 'Rs.' : 'Nos.', box(entry.money ? 720 : 960, y, 90, height));
    form.slot(entry, box(790, y, entry.money ? 320 : 170, height), 'left');
  });
}

function digitBoxes(form) {
  tiled(form, 1, 90, (entry, { x, y }) => {
    const cells = entry.money ? 8 : 3;
    form.print(entry.label, box(x, y, 480, 58));
    for (let cell = 0; cell < cells; cell++) form.outline(box(x + 500 + cell * 48, y, 48, 58));
    const inCells = Number.isInteger(entry.value) && { written: String(entry.value), cells };
    form.slot({ ...entry, ...inCells }, box(x + 500, y, cells * 48, 58));
  });
}

function cashBeside(form) {
  const y = letterhead(form);
  const counts = table(form, labelled(form.entries({ cash: false })), {
    y: y + 68,
    width: 460,
    shares: [2.4, 1],
    height: 80,
  });
  footer(form, Math.max(counts, cashTable(form, y, { x: MARGIN + 490, width: 590, kind: denominations })));
}

export const FORMS = [
  { name: 'boxes-beside', draw: boxesBeside },
  { name: 'boxes-beneath', draw: boxesBeneath },
  { name: 'labels-in-boxes', draw: labelsInBoxes },
  { name: 'blanks', draw: blanks },
  { name: 'leaders', draw: leaders },
  { name: 'digit-boxes', draw: digitBoxes },
  { name: 'cash-beside', draw: cashBeside },
];
