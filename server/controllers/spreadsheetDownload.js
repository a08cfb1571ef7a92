import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { xlsxBytes } from '../spreadsheets/writeXlsx.js';
import { Download } from './download.js';

/** The byte-order mark tells Excel that the text is UTF-8. */
async function* csvBytes({ columns, pages }) {
  const options = { record_delimiter: 'windows', quoted_match: /[\r\n;]/, escape_formulas: true };
  yield stringify([columns.map(({ title }) => title)], { ...options, bom: true });
  for await (const rows of pages)
    yield stringify(rows, { ...options, columns: columns.map(({ key }) => key) });
}

/** A file that is written only as fast as it is read. A CSV holds one sheet: the last. */
export function spreadsheetDownload(name, format, sheets) {
  const bytes = format === 'csv' ? csvBytes(sheets.at(-1)) : xlsxBytes(sheets);
  return new Download({
    type: format,
    name: `${name}.${format}`,
    body: Readable.from(bytes, { objectMode: false }),
  });
}
