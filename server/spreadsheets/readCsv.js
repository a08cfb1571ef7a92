import { parse } from 'csv-parse/sync';
import { errors } from '../errors/index.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_ABOVE_HEADINGS = 50;
const [LINE_FEED, CARRIAGE_RETURN] = Buffer.from('\n\r');

const AS_PEOPLE_SAVE = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

const countOf = (bytes, wanted) => bytes.reduce((count, byte) => count + (byte === wanted), 0);

/** The delimiter under which the opening lines show the most known headings. */
function delimiterOf(bytes, headingsIn) {
  const scores = DELIMITERS.map((delimiter) => {
    const options = { ...AS_PEOPLE_SAVE, delimiter, quote: false, to_line: LINES_ABOVE_HEADINGS };
    return Math.max(0, ...parse(bytes, options).map(headingsIn));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** One sheet of text cells. Empty rows are kept, so that rows are numbered as a spreadsheet shows them. */
export function readCsv(bytes, { headingsIn, maxLines }) {
  if (Math.max(countOf(bytes, LINE_FEED), countOf(bytes, CARRIAGE_RETURN)) > maxLines) {
    throw errors.tooManyRows();
  }
  try {
    const delimiter = delimiterOf(bytes.subarray(0, 2 ** 16), headingsIn);
    return [{ delimiter, rows: parse(bytes, { ...AS_PEOPLE_SAVE, delimiter }) }];
  } catch (error) {
    const cause = 'A quotation mark (") is out of place or never closed. Remove it, or close it';
    throw errors.badRows([[`Row ${error.records + 1}`, cause]]);
  }
}
