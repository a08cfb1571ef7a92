import { grow, midX, overlapX } from '../image/boxes.js';
import { minBy } from '../statistics.js';
import { lineOf } from './columns.js';
import { entriesIn } from './entries.js';
import { cellAround, wallsAlong } from './grid.js';
import { isQualifier, isUnitWord } from './meaning.js';

/** "Nos." heads a column only in a row of headings; beside a figure it is that figure's unit. */
function headsColumn(sheet, label) {
  const { box, sense } = label;
  if (!isQualifier(sense) && sense.words[0]?.concept !== 'aside') return false;
  const line = lineOf(sheet, label);
  if (line.some((other) => other.box[0] <= box[0] && other.text.endsWith(':') && !other.sense.has('total')))
    return false;
  const isAmongHeadings =
    line.filter((other) => isQualifier(other.sense) || other.sense.has('heading', 'aside')).length > 1;
  return (
    isAmongHeadings ||
    entriesIn(sheet, grow(box, (isUnitWord(sense) ? 16 : 6) * sheet.unit, 0.8 * sheet.unit)).length === 0
  );
}

/** The nearest row of column headings above the stretch `from..to` of a label's row, left to right. */
export function headingsOver(sheet, label, { from, to }) {
  const { unit } = sheet;
  const isOver = ({ box }) => box[3] < label.box[1] && box[0] > from - unit && midX(box) < to;
  const nearest = sheet.labels.findLast((other) => isOver(other) && headsColumn(sheet, other));
  if (!nearest) return [];
  const headings = lineOf(sheet, nearest).filter(isOver);
  // Columns whose rules end above this row belong to another table.
  const endsAbove = ({ at, rule }) =>
    at > headings[0].box[2] && at < headings.at(-1).box[0] && rule.to < label.box[1] - 2 * unit;
  return wallsAlong(sheet, nearest.box[3] + 2.8 * unit).some(endsAbove) ? [] : headings;
}

/** A heading that spans several columns, such as "Today" over "Nos." and "Amount". */
export function groupHeading(sheet, heading) {
  if (!isQualifier(heading.sense)) return null;
  const above = sheet.labels.filter(
    ({ box, sense }) =>
      box[3] <= heading.box[1] && box[3] > heading.box[1] - 3 * sheet.unit && isQualifier(sense),
  );
  const spanning = above.find(({ box }) => overlapX(cellAround(sheet, box) ?? box, heading.box) > 0);
  return above.length > 1
    ? minBy(above, ({ box }) =>
        Math.abs(midX(cellAround(sheet, box) ?? box) + midX(box) - 2 * midX(heading.box)),
      )
    : spanning;
}
