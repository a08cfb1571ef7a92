import { Readable } from 'node:stream';
import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { Open } from 'unzipper-esm';
import { errors } from '../errors/index.js';
import { Refusal } from '../errors/refusal.js';

const MAX_UNPACKED_BYTES = 32 * 1024 * 1024;
const MAX_PARTS = 1000;
const MAX_CELLS = 2_000_000;

/** The workbook's XML parts by path. Bytes are counted as they come, since a ZIP's stated sizes may be false. */
async function unpack(bytes) {
  const files = (await Open.buffer(bytes)).files.filter(({ path }) => /^xl\/.*\.xml(\.rels)?$/.test(path));
  if (files.length > MAX_PARTS) throw errors.sheetTooLarge();
  const parts = new Map();
  let size = 0;
  for (const file of files) {
    const chunks = [];
    for await (const chunk of file.stream()) {
      if ((size += chunk.length) > MAX_UNPACKED_BYTES) throw errors.sheetTooLarge();
      chunks.push(chunk);
    }
    parts.set(file.path, Buffer.concat(chunks).toString());
  }
  return parts;
}

const tagsIn = (xml, name) => xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];
const attribute = (tag, name) => new RegExp(`[\\s:]${name}\\s*=\\s*["']([^"']*)`).exec(tag)?.[1] ?? '';

/** `C7` as `{ row: 7, column: 3 }`. */
function placeOf(reference) {
  const [, letters, row] = /^([A-Z]{1,3})(\d+)$/.exec(reference);
  const column = [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
  return { row: Number(row), column };
}

/** How many cells the reader would make: it fills the whole rectangle up to the furthest one. */
function cellCountOf(xml) {
  const furthest = (tags, numberOf) =>
    tags.reduce((most, tag) => Math.max(most, numberOf(attribute(tag, 'r'))), 1);
  const filled = tagsIn(xml, 'c').filter((tag) => !tag.endsWith('/>'));
  const rows = Math.max(
    furthest(tagsIn(xml, 'row'), Number),
    furthest(filled, (reference) => placeOf(reference).row),
  );
  return rows * furthest(filled, (reference) => placeOf(reference).column);
}

/** Each sheet's XML, in the order of the tabs. */
function sheetsOf(parts) {
  const links = tagsIn(parts.get('xl/_rels/workbook.xml.rels'), 'Relationship');
  const targets = new Map(links.map((tag) => [attribute(tag, 'Id'), attribute(tag, 'Target')]));
  return tagsIn(parts.get('xl/workbook.xml'), 'sheet').map((tag, place) => {
    const path = targets.get(attribute(tag, 'id')).replace(/^(\/xl\/)?/, 'xl/');
    const isShown = !/hidden/i.test(attribute(tag, 'state')) && !path.includes('chartsheets/');
    return { number: place + 1, path, isShown };
  });
}

/** A cell merged down several rows, as a model is over its variants, speaks for each of them. */
function fillMerged(rows, xml) {
  for (const tag of tagsIn(xml, 'mergeCell')) {
    const [first, last = first] = attribute(tag, 'ref').split(':').map(placeOf);
    const [top, ...below] = rows.slice(first.row - 1, last.row);
    for (const row of below) row[first.column - 1] = top[first.column - 1];
  }
  return rows;
}

async function readShownSheets(bytes) {
  const parts = await unpack(bytes);
  const sheets = sheetsOf(parts).filter(({ isShown }) => isShown);
  let cells = 0;
  for (const { path } of sheets) {
    cells += cellCountOf(parts.get(path));
    if (!(cells <= MAX_CELLS)) throw errors.sheetTooLarge();
    // The reader takes #N/A for an empty cell, and an empty model means every model.
    parts.set(path, parts.get(path).replaceAll(' t="e"', ' t="str"'));
  }
  const files = Object.fromEntries([...parts].map(([path, xml]) => [path, Buffer.from(xml)]));
  const checked = Readable.from([Buffer.from(zipSync(files, { level: 0 }))]);
  const read = await readWorkbook(checked, { sheets: sheets.map(({ number }) => number) });
  return read.map(({ sheet, data }, place) => ({
    name: sheet,
    rows: fillMerged(data, parts.get(sheets[place].path)),
  }));
}

/** The sheets that are not hidden, as `{ name, rows }`. A cell is text, a number, a flag, a Date or null. */
export const readXlsx = (bytes) =>
  readShownSheets(bytes).catch((error) => {
    throw error instanceof Refusal ? error : errors.notASpreadsheet();
  });
