import { isDigit } from './hands.js';
import { randomBend, traceEllipse, traceKnots, tracePoints } from './paths.js';
import { randomText } from './texts.js';
import { boundsOfMarks, moveMarks, write } from './writing.js';

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

function strikeOut(random, { left, right }) {
  const [start, end] = [left - random.between(0.15, 0.5), right + random.between(0.15, 0.5)];
  const across = (from, to) =>
    tracePoints([
      [start, from],
      [(start + end) / 2, (from + to) / 2 + random.normal(0.04)],
      [end, to],
    ]);
  const level = () => random.between(0.32, 0.72);
  const turns = Math.ceil((end - start) * random.between(2.5, 7)) + 2;
  const zigzag = (turn) => ({
    x: start + ((end - start) * turn) / turns + random.normal(0.05),
    y: (turn % 2 ? 0.2 : 0.85) + random.normal(0.1),
    corner: random.chance(0.6),
  });
  const strokes = random.weighted([
    [6, () => times(random.pick([1, 1, 2, 2, 3]), () => across(level(), level()))],
    [1, () => [across(0.95, 0.1)]],
    [1, () => [across(0.05, 0.95), across(0.95, 0.05)]],
    [3, () => [traceKnots(times(turns + 1, zigzag))]],
  ])();
  return { strokes };
}

function blot(random, { left, right }) {
  const centre = () => [(left + right) / 2 + random.normal(0.08), 0.5 + random.normal(0.08)];
  const radii = () => [(right - left) / 2 + random.between(0, 0.15), random.between(0.3, 0.5)];
  const rings = (at, [radiusX, radiusY]) =>
    times(6, (ring) => traceEllipse(at, [(radiusX * ring) / 5, (radiusY * ring) / 5]));
  return { strokes: times(2, () => rings(centre(), radii())).flat(), nib: 0.12 + (right - left) * 0.1 };
}

const unreadable = (mark) => ({ ...mark, piece: mark.piece && { label: '?' } });
const unlabelled = (mark) => ({ ...mark, piece: undefined });

function struckOut(random, hand, pieces, marks) {
  const struck = [...marks.map(unreadable), strikeOut(random, boundsOfMarks(marks))];
  const again = randomText(random);
  if (random.chance(0.6) || pieces.length + again.length > 14) return struck;
  const start = boundsOfMarks(struck).right + random.between(0.2, 0.9);
  return [...struck, ...moveMarks(write(random, hand, again), ([x, y]) => [x + start, y])];
}

function blotted(random, hand, pieces, marks) {
  const first = random.integer(0, pieces.length - 1);
  const hidden = pieces.slice(first, first + random.pick([1, 1, 2, 3, 6]));
  if (!hidden.some(({ written }) => isDigit(written))) return marks;
  const covered = marks.filter(({ piece }) => hidden.includes(piece));
  return [
    ...marks.map((mark) => (covered.includes(mark) ? unreadable(mark) : mark)),
    blot(random, boundsOfMarks(covered)),
  ];
}

/** A digit changed into another by writing over it: nobody can be sure which one is meant. */
function overwritten(random, hand, pieces, marks) {
  const target = random.pick(marks);
  if (!isDigit(target.piece?.written) || hand.isPrint) return marks;
  const { left } = boundsOfMarks([target]);
  const other = { written: random.pick([...'23457'].filter((digit) => digit !== target.piece.written)) };
  const over = times(2, () => write(random, hand, [other])).flatMap((written) => {
    const shift = left - boundsOfMarks(written).left;
    return moveMarks(written, ([x, y]) => [x + shift, y]);
  });
  return [...marks.map((mark) => (mark === target ? unreadable(mark) : mark)), ...over];
}

/** The same digit written again on top, as people do when the pen skips. */
function goneOver(random, hand, pieces, marks) {
  const target = random.pick(marks);
  const [bend, shiftX, shiftY] = [randomBend(random, 0.025), random.normal(0.04), random.normal(0.04)];
  const again = moveMarks([target], ([x, y]) => bend([x + shiftX, y + shiftY]));
  return [...marks, ...again.map(unlabelled)];
}

function emphasised(random, hand, pieces, marks) {
  const { left, right } = boundsOfMarks(marks);
  const underline = (index) =>
    tracePoints(
      [left - 0.2, right + 0.2].map((x) => [
        x + random.normal(0.2),
        1.2 + index * 0.15 + random.normal(0.05),
      ]),
    );
  const radii = [(right - left) / 2 + random.between(0.3, 0.5), random.between(0.75, 0.95)];
  const strokes =
    pieces.length <= 2 && random.chance(0.5)
      ? [traceEllipse([(left + right) / 2, 0.5], radii, random.between(0, 7), random.between(0.9, 1.1))]
      : times(random.integer(1, 2), underline);
  return [...marks, { strokes }];
}

/** Writes the pieces, now and then struck out, blotted, overwritten, circled or underlined. Gives marks. */
export function writeWithCorrections(random, hand, pieces) {
  const marks = write(random, hand, pieces);
  if (pieces[0].written === '-') return marks;
  const change = random.weighted([
    [88, () => marks],
    [3.5, struckOut],
    [1.6, blotted],
    [0.7, overwritten],
    [3.5, goneOver],
    [2.5, emphasised],
  ]);
  return change(random, hand, pieces, marks);
}
