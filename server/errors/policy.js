import { formatDay } from '#core/days.js';
import { limits } from '#core/limits.js';
import { countOf } from '#core/text.js';
import { atField } from './refusal.js';

const PROBLEMS_LISTED = 50;
const MOST_ROWS = limits.importRows.toLocaleString('en-IN');

/** `problems` are `[place, cause]` pairs, such as `['Row 7, Max amount', '"12,5": ...']`. */
function describeProblems(problems) {
  const others = problems.length > 1 ? ` ${countOf(problems.length - 1, 'more problem')} found.` : '';
  return {
    message: `${problems[0].join(': ')}.${others} Nothing was imported`,
    fields: Object.fromEntries(problems.slice(0, PROBLEMS_LISTED)),
  };
}

export default {
  endsBeforeStart: [400, (field, day) => atField(field, `The last day cannot be before ${formatDay(day)}`)],
  badRows: [400, describeProblems],
  columnsMissing: [
    400,
    (titles) => `The file has no column headed ${titles.join(' or ')}. The template shows the headings`,
  ],
  noRows: [400, 'The file has headings but no rows under them'],
  alreadyEnds: [409, (day) => atField('validTo', `This already ends on ${formatDay(day)}`)],
  alreadyWithdrawn: [409, 'This was withdrawn, so it can no longer be changed'],
  tooManyRows: [413, `A file can have at most ${MOST_ROWS} rows. Split it, and import each part`],
  sheetTooLarge: [413, `This file is too large to read. Copy at most ${MOST_ROWS} rows into the template`],
  notASpreadsheet: [
    415,
    'This is not a CSV or XLSX file that can be read. Save it as an Excel Workbook (.xlsx) with no password',
  ],
};
