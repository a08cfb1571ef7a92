import { fileTypeFromBuffer } from 'file-type';
import { limits } from '#core/limits.js';
import { fieldErrors } from '#core/schemas/fields.js';
import { errors } from '../errors/index.js';
import { setUpLists } from '../models/setUpLists.js';
import { readCsv } from '../spreadsheets/readCsv.js';
import { readXlsx } from '../spreadsheets/readXlsx.js';
import { readCell, textOf } from './cells.js';
import { LAYOUTS, sameTerms } from './layouts.js';
import { findTables, headingsIn } from './tables.js';

/** Leaves room for titles, and for empty rows between the others. */
const MAX_LINES = limits.importRows * 3;
const QUOTED_LENGTH = 40;

async function sheetsIn(bytes, layout) {
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') return readXlsx(bytes);
  // A PDF, a photo, an old .xls or a workbook with a password.
  if (/^(?:application|image)\//.test((await fileTypeFromBuffer(bytes))?.mime))
    throw errors.notASpreadsheet();
  return readCsv(bytes, { headingsIn: (cells) => headingsIn(layout, cells), maxLines: MAX_LINES });
}

/** An amount that its own commas cut in pieces pushes values into the next columns, or past the last. */
function isCutUp({ columns, delimiter, width }, cells) {
  const at = columns.findIndex((column) => column?.type === 'money');
  const looksCut = /^\D*\d{1,3},\d{2,3}(?:\.\d+)?$/.test(`${cells[at]}${delimiter}${cells[at + 1]}`);
  return Boolean(delimiter) && (looksCut || cells.slice(width).some(textOf));
}

/** The row's `values` as its schema gives them, or its `problems`. */
function readRow({ schema }, table, { cells, place }, outlets) {
  if (isCutUp(table, cells)) {
    const cause =
      'It has more values than there are headings. Put quotes around an amount such as "1,25,000"';
    return { problems: [[place, cause]] };
  }
  const read = table.columns.flatMap((column, at) =>
    column ? [{ ...column, text: textOf(cells[at]), ...readCell(cells[at], column, outlets) }] : [],
  );
  const { data, error } = schema.safeParse(Object.fromEntries(read.map(({ key, value }) => [key, value])));
  const refused = error ? fieldErrors(error) : {};
  const problems = read.flatMap(({ key, title, text, problem = refused[key] }) => {
    const quoted = text ? `"${text.slice(0, QUOTED_LENGTH).toWellFormed()}". ` : '';
    return problem ? [[`${place}, ${title}`, quoted + problem]] : [];
  });
  return { values: data, problems };
}

/**
 * A CSV or XLSX file as `{ rows, skipped }`, the rows ready for the list `name`. A row that is repeated
 * counts once. Any bad row refuses the whole file.
 */
export async function readRows(bytes, name, outlets) {
  const layout = LAYOUTS[name];
  const { tables, skipped } = findTables(layout, await sheetsIn(bytes, layout));
  const listed = tables.flatMap((table) => table.rows.map((row) => [table, row]));
  if (listed.length === 0) throw errors.noRows();
  if (listed.length > limits.importRows) throw errors.tooManyRows();

  const problems = tables.flatMap((table) => table.problems);
  const firsts = new Map();
  for (const [table, { place, cells }] of listed) {
    const read = readRow(layout, table, { place, cells }, outlets);
    problems.push(...read.problems);
    if (read.problems.length > 0) continue;

    const row = setUpLists[name].withKeys(read.values);
    const key = `${row.scopeKey} ${row.validFrom}`;
    const first = firsts.get(key);
    if (!first) firsts.set(key, { row, place });
    else if (!sameTerms(first.row, row)) {
      problems.push([
        place,
        `${first.place} is for the same car and first day, but differs. Keep one of them`,
      ]);
    }
  }
  if (problems.length > 0) throw errors.badRows(problems);
  return { rows: [...firsts.values()].map(({ row }) => row), skipped };
}
