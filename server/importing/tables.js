/** Finds the table in a sheet: its headings below any titles, and its rows above any notes. */
import { errors } from '../errors/index.js';
import { textOf } from './cells.js';
import { columnHeaded } from './layouts.js';

const ROWS_SEARCHED = 50;
const COLUMNS_SEARCHED = 200;
const IN_LARGER_UNITS = /\b(?:lakhs?|lacs?|crores?|thousands?|000s?)\b/i;
const NOTE = /^#|\S+ \S+ \S+/;
const TOTAL = /^(?:grand |sub ?)?totals?:?$/i;

const headingsOf = (cells) => cells.slice(0, COLUMNS_SEARCHED).map(textOf);
const columnsIn = (layout, cells) => headingsOf(cells).map((heading) => columnHeaded(layout, heading));
export const headingsIn = (layout, cells) => new Set(columnsIn(layout, cells).filter(Boolean)).size;

function headingProblem(column, heading, isRepeated) {
  if (isRepeated) return `Another column is also read as ${column.title}. Remove or rename one`;
  return column.type === 'money' && IN_LARGER_UNITS.test(heading) && 'Write the amounts in whole rupees';
}

function isFootnote({ cells }) {
  const [first, ...others] = cells.map(textOf).filter(Boolean);
  return TOTAL.test(first) || (others.length === 0 && NOTE.test(first));
}

function tableIn(layout, sheet, placeOf) {
  const filled = sheet.rows
    .map((cells, index) => ({ cells, number: index + 1 }))
    .filter(({ cells }) => cells.some((cell) => cell !== '' && cell !== null && textOf(cell)));
  const scores = filled.slice(0, ROWS_SEARCHED).map(({ cells }) => headingsIn(layout, cells));
  const start = scores.indexOf(Math.max(...scores));
  const { cells = [], number } = filled[start] ?? {};
  const headings = headingsOf(cells);
  const columns = columnsIn(layout, cells);

  // Headings come again after a page break, or where two lists were pasted together.
  const repeatsHeadings = (row) => headings.every((heading, at) => textOf(row.cells[at]) === heading);
  const below = filled.slice(start + 1).filter((row) => !repeatsHeadings(row));
  const end = below.findLastIndex((row) => !isFootnote(row)) + 1;

  return {
    columns,
    delimiter: sheet.delimiter,
    width: headings.findLastIndex(Boolean) + 1,
    missing: layout.columns.filter((column) => column.required && !columns.includes(column)),
    rows: below.slice(0, end).map((row) => ({ ...row, place: placeOf(row.number) })),
    problems: columns.flatMap((column, at) => {
      const problem = column && headingProblem(column, headings[at], columns.indexOf(column) < at);
      return problem ? [[`${placeOf(number)}, ${headings[at]}`, problem]] : [];
    }),
    skipped: [
      ...headings.filter((heading, at) => heading && !columns[at]).map((heading) => `Column "${heading}"`),
      ...below.slice(end).map((row) => placeOf(row.number)),
    ],
  };
}

/** The `tables` of the sheets that have the required headings, and what was `skipped` as no part of them. */
export function findTables(layout, sheets) {
  const found = sheets.map((sheet) => {
    const placeOf = (number) => (sheets.length > 1 ? `Row ${number} of "${sheet.name}"` : `Row ${number}`);
    return { name: sheet.name, ...tableIn(layout, sheet, placeOf) };
  });
  const tables = found.filter(({ missing }) => missing.length === 0);
  if (tables.length === 0) {
    const [nearest] = found.toSorted((one, other) => one.missing.length - other.missing.length);
    if (!nearest) throw errors.notASpreadsheet();
    throw errors.columnsMissing(nearest.missing.map(({ title }) => `"${title}"`));
  }
  const others = found.filter((table) => !tables.includes(table) && table.width > 0);
  const skipped = [
    ...tables.flatMap((table) => table.skipped),
    ...others.map(({ name }) => `Sheet "${name}"`),
  ];
  return { tables, skipped: [...new Set(skipped)] };
}
