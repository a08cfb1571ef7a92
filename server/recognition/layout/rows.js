import { heightOf, midX, midY, overlapX, overlapY } from '../image/boxes.js';
import { maxBy, minBy } from '../statistics.js';
import { ruleBetween, rulesAround } from './grid.js';

const UNRULED_REACH = 1.5;
const RULED_REACH = 4;

/** The labels straight above and below one, in its own column. */
function neighboursOf({ labels, unit }, label) {
  const column = labels.filter(
    (other) =>
      other !== label &&
      overlapX(other.box, label.box) > -unit &&
      overlapY(other.box, label.box) < 0.3 * unit,
  );
  return {
    above: maxBy(
      column.filter(({ box }) => midY(box) < midY(label.box)),
      ({ box }) => box[3],
    ),
    below: minBy(
      column.filter(({ box }) => midY(box) > midY(label.box)),
      ({ box }) => box[1],
    ),
  };
}

/** The top and bottom of a label's row where it passes `x`: its rules there, or else halfway to the next labels. */
export function rowAt(sheet, label, x) {
  const { unit } = sheet;
  const { box } = label;
  const { above, below } = neighboursOf(sheet, label);
  const { left, top, bottom } = rulesAround(sheet, x, midY(box));
  const ruledTop = top && top.at > Math.max(box[1] - RULED_REACH * unit, above ? midY(above.box) : -Infinity);
  const ruledBottom =
    bottom && bottom.at < Math.min(box[3] + RULED_REACH * unit, below ? midY(below.box) : Infinity);
  const halfUp = Math.max(
    box[1] - UNRULED_REACH * unit,
    above ? (above.box[3] + box[1]) / 2 - 0.15 * unit : -Infinity,
  );
  const halfDown = Math.min(
    box[3] + UNRULED_REACH * unit,
    below ? (below.box[1] + box[3]) / 2 - 0.15 * unit : Infinity,
  );

  // A line to write on starts after the label and lies near its foot; the writing may sink through it.
  const isLeader =
    ruledBottom &&
    bottom.at < box[3] + 0.7 * unit &&
    !ruleBetween(sheet, box[0] + unit, midY(box), bottom.at + 4) &&
    !(left?.at > midX(box));
  if (isLeader)
    return { top: halfUp - 0.3 * unit, bottom: Math.max(bottom.at, halfDown - 0.3 * unit), ruled: true };
  return {
    top: ruledTop ? top.at : halfUp,
    bottom: ruledBottom ? bottom.at : halfDown,
    ruled: Boolean(ruledBottom),
    // A rule below and none above is the top of the table under a title.
    underlined: Boolean(ruledBottom) && !ruledTop,
  };
}

/** The labels that follow one along its row, nearest first. */
export function labelsRightOf({ labels }, { box }) {
  return labels
    .filter(
      (other) =>
        midX(other.box) > box[2] &&
        overlapY(other.box, box) > 0.3 * Math.min(heightOf(box), heightOf(other.box)),
    )
    .sort((a, b) => a.box[0] - b.box[0]);
}
