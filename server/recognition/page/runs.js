import { heightOf, midX, midY, overlapY, union, widthOf } from '../image/boxes.js';
import { maxBy, median } from '../statistics.js';

const WORD_GAP = 1.55;
const MAX_SPECKS_IN_A_ROW = 2;

const isLetter = ({ box }, unit) =>
  heightOf(box) >= 0.42 * unit && heightOf(box) < 4 * unit && widthOf(box) < 14 * unit;

function canJoin(run, { box }, { unit, vertical, horizontal }) {
  const gap = box[0] - run.end;
  if (gap > WORD_GAP * Math.max(unit, Math.min(run.tallest, 1.25 * unit))) return false;
  if (overlapY(run.band, box) < 0.55 * Math.min(heightOf(run.band), heightOf(box))) return false;
  // Handwriting is taller than the label before it and the label after it.
  const [short, tall] = [run.tallest, heightOf(box)].sort((a, b) => a - b);
  if (gap > 0.45 * unit && tall > (tall === run.tallest ? 1.9 : 1.45) * short && tall > 1.4 * unit)
    return false;
  const y = midY(box);
  const partsBlank = ({ from, to, at }) =>
    ((from > run.end - 4 && from < box[2]) || (to > run.end - unit && to < box[0] + 4)) &&
    Math.abs(at(run.end) - run.band[3]) < 0.8 * unit;
  if (gap > 0.5 * unit && horizontal.some(partsBlank)) return false;
  return !vertical.some(
    (rule) => rule.from < y && rule.to > y && rule.at(y) > run.end - 2 && rule.at(y) < box[0] + 2,
  );
}

/** The run's box, with the height of its usual letters, so that a stray stroke does not shrink them. */
function lineBox({ marks, letters }, unit) {
  const [x0, y0, x1, y1] = union(marks.map(({ box }) => box));
  if (letters.length < 3) return [x0, y0, x1, y1];
  const [middle, height] = [median(letters.map(midY)), Math.max(median(letters.map(heightOf)), 0.7 * unit)];
  return [x0, Math.max(y0, middle - height), x1, Math.min(y1, middle + 0.9 * height)];
}

/** Strings the page's marks into lines of writing, each `{ marks, box }`, parted by rules and wide gaps. */
export function findRuns(page) {
  const { unit } = page;
  const runs = [];
  let open = [];
  for (const mark of page.marks.toSorted((a, b) => a.box[0] - b.box[0])) {
    const { box } = mark;
    open = open.filter(({ end }) => box[0] - end < 2 * WORD_GAP * unit);
    if (isLetter(mark, unit)) {
      let run = maxBy(
        open.filter((other) => canJoin(other, mark, page)),
        ({ band }) => -Math.abs(midY(band) - midY(box)),
      );
      if (!run) {
        run = { marks: [], letters: [], end: 0 };
        runs.push(run);
        open.push(run);
      }
      run.marks.push(mark);
      run.letters.push(box);
      const recent = run.letters.slice(-5);
      run.band = [0, median(recent.map((letter) => letter[1])), 0, median(recent.map((letter) => letter[3]))];
      Object.assign(run, {
        tallest: Math.max(...run.letters.slice(-12).map(heightOf)),
        end: Math.max(run.end, box[2]),
        specks: 0,
      });
    } else if (heightOf(box) < unit && widthOf(box) < 1.5 * unit) {
      // Stops, hyphens and colons belong to the line; the dots of a leader do not.
      const run = open.find(
        ({ band, end }) =>
          midY(box) > band[1] - 0.4 * unit && midY(box) < band[3] + 0.2 * unit && box[0] - end < 1.2 * unit,
      );
      if (!run || (midX(box) > run.end && ++run.specks > MAX_SPECKS_IN_A_ROW)) continue;
      run.marks.push(mark);
      run.end = Math.max(run.end, box[2]);
    }
  }
  return runs.map((run) => ({ marks: run.marks, box: lineBox(run, unit) }));
}
