import { heightOf, holdsCentreOf, midX, midY, overlapX, overlapY, union } from '../image/boxes.js';
import { median, quantile } from '../statistics.js';
import { cellAround, ruleBetween } from './grid.js';
import { namesSubject, understand } from './meaning.js';
import { wordingsIn } from './wordings.js';

const letterHeight = ({ marks }) =>
  quantile(
    marks.map(({ box }) => heightOf(box)),
    0.85,
  );

const baseline = ({ marks }) => median(marks.map(({ box }) => box[3]));

/** Whether `lower` carries on the wording of `upper`. */
function isWrapped(page, upper, lower, lines) {
  const { unit } = page;
  const gap = lower.box[1] - upper.box[3];
  if (midY(lower.box) < upper.box[3] || gap > 1.3 * unit || overlapX(upper.box, lower.box) <= 0) return false;
  if (/:\s*$/.test(upper.text) || heightOf(upper.box) > 3.2 * unit + heightOf(lower.box)) return false;
  if (ruleBetween(page, midX(lower.box), midY(upper.box), midY(lower.box))) return false;
  const areTwo = [upper, lower].every(({ sense }) => namesSubject(sense)) && !lower.text.startsWith('(');
  if (areTwo && gap > 0.8 * unit) return false;
  const cell = cellAround(page, upper.box);
  if (cell && heightOf(cell) < 8 * unit && lines.filter(({ box }) => holdsCentreOf(cell, box)).length <= 3)
    return true;
  // Two lines that each name something are the rows of a tight list.
  if (areTwo && gap > 0.45 * unit) return false;
  const next = lines.find(({ box }) => midY(box) > lower.box[3] && overlapX(box, lower.box) > 0);
  if (next && baseline(lower) - baseline(upper.lastLine) > 1.2 * (baseline(next) - baseline(lower)))
    return false;
  const aligned = [0, 2].some((side) => Math.abs(upper.box[side] - lower.box[side]) < 2.5 * unit);
  return gap < 0.95 * unit && (aligned || Math.abs(midX(upper.box) - midX(lower.box)) < unit);
}

function joinWrapped(page, lines) {
  const labels = [];
  for (const line of lines) {
    const upper = labels.findLast((label) => isWrapped(page, label, line, lines));
    if (!upper) {
      labels.push({ ...line, lastLine: line });
      continue;
    }
    // Smaller print under a label is a hint for the writer, and no part of its meaning.
    const isHint =
      letterHeight(line) < 0.72 * letterHeight(upper) && line.text.length > 12 && !line.text.startsWith('(');
    if (!isHint) upper.text = `${upper.text} ${line.text}`;
    upper.lastLine = line;
    upper.sense = understand(upper.text);
    upper.box = union([upper.box, line.box]);
    upper.marks = [...upper.marks, ...line.marks];
  }
  return labels;
}

const followsRemarks = (label, labels) =>
  /^remarks.{8}/i.test(label.text) ||
  labels.some(
    ({ text, box }) =>
      /^(remark|comment|note).*:/i.test(text) && box[2] < label.box[2] && overlapY(box, label.box) > 0,
  );

/**
 * The page's printed `labels`, top to bottom, each `{ text, sense, box, marks }`, with wrapped lines joined.
 * The `unit` is the page's, or larger where small print has drawn that down.
 */
export function findLabels(page, phrases) {
  const lines = phrases
    .flatMap((phrase) => wordingsIn(phrase, page.unit))
    .sort((a, b) => a.box[1] - b.box[1]);
  const usual = median(lines.filter(({ sense }) => namesSubject(sense)).map(letterHeight)) ?? 0;
  const unit = Math.min(1.8 * page.unit, Math.max(page.unit, 0.8 * usual));
  const labels = joinWrapped({ ...page, unit }, lines);
  // What somebody wrote under Remarks names nothing.
  return {
    unit,
    labels: labels.map((label) =>
      followsRemarks(label, labels) ? { ...label, sense: understand('') } : label,
    ),
  };
}
