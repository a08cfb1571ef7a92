import { entryOf, exitOf, strokeEnd, strokeStart, trail } from './joins.js';
import { boundsOf, moveStrokes, randomBend } from './paths.js';

const frameOf = ({ plane, unit, top }) => [
  [0, top],
  [plane.width / unit, top],
  [0, top + plane.height / unit],
  [plane.width / unit, top + plane.height / unit],
];

/** Sizes, leans and bends a glyph. A picture is carried by its four corners, held as one stroke. */
function shapeGlyph(random, hand, glyph, { size, lift }) {
  const wobble = (amount) => random.normal(amount * hand.unevenness);
  const height = size * Math.exp(wobble(0.09));
  const width = height * hand.stretch * Math.exp(wobble(0.1)) * (size < 0.85 ? 1.15 : 1);
  const [lean, turn, drop] = [wobble(0.07), wobble(0.05), wobble(0.05)];
  const bend = glyph.picture ? (point) => point : randomBend(random, 0.038 * hand.unevenness);
  return moveStrokes(glyph.picture ? [frameOf(glyph.picture)] : glyph.strokes, (point) => {
    const [x, y] = bend(point);
    return [x * width + lean * (0.5 - y), 1 - lift + (y - 1) * height + turn * x + drop];
  });
}

function sizeAt(hand, pieces, index) {
  const { written } = pieces[index];
  if (written === ',') return { size: 1, lift: hand.commaLift };
  const isPaise = index >= pieces.length - 2 && /^[.=-]$/.test(pieces.at(-3)?.written);
  const isSmallZero = written === '0' && pieces.length > 1;
  const small = Math.min(isPaise ? hand.paiseSize : 1, isSmallZero ? hand.zeroSize : 1);
  const shrunk = written.includes('/') ? 1 : Math.max(0.62, 1 - hand.shrinking * index);
  const tail = /^[4679]$/.test(written) ? hand.tails : 0;
  const hanging = written === '6' ? 0 : tail;
  return {
    size: Math.max(0.4, small * (index === 0 ? hand.firstSize : shrunk)) + tail,
    lift: (1 - small) * hand.zeroLift - hanging,
  };
}

/** How far a glyph starts from the end of the last, and how far it moves the pen. */
function spacing(random, hand, { picture }, bounds, written) {
  if (hand.isPrint)
    return { before: picture.bearing * hand.stretch, advance: picture.advance * hand.stretch };
  const isTucked = /^[,/]/.test(written);
  const gap =
    (written.length > 1 ? Math.min(hand.gap, 0.15) : hand.gap) + random.normal(0.05 * hand.unevenness);
  const room = bounds.right - bounds.left < 0.3 && written !== ',' ? 0.07 : 0;
  const before = gap + (picture ? -0.08 : hand.nib * 0.6) + room - (isTucked ? random.between(0, 0.16) : 0);
  const overhang = /^[2457]$/.test(written) ? hand.overhang : 0;
  const overlap = written === ',' ? hand.gap / 2 - hand.commaRoom : overhang;
  return { before, advance: before + bounds.right - bounds.left + room - overlap };
}

/** How likely the pen is to stay down on its way from one mark into the next. */
function joinChance(hand, last, mark, rise) {
  const [from, to] = [last.piece.written, mark.piece.written];
  if (hand.joinsZeros && to === '0' && '05'.includes(from)) return from === '0' ? 0.88 : 0.6;
  if (last.piece === mark.piece) return 2 * hand.joinsOthers;
  if (!/^\d$/.test(from) || !/^[\d/]/.test(to)) return 0;
  return hand.joinsOthers * (rise < 0.7 ? 1 : 0.25);
}

/** What the pen leaves on its way into a mark, and between the mark's strokes. */
function trailsInto(random, hand, last, mark) {
  if (mark.picture) return [];
  const [from, to] = [last && exitOf(last), entryOf(mark)];
  const between = mark.strokes
    .slice(1)
    .flatMap((stroke, index) =>
      trail(random, hand, strokeEnd(mark.strokes[index]), strokeStart(stroke), hand.drags),
    );
  if (!from || !to) return between;
  const chance = joinChance(hand, last, mark, Math.abs(from.at[1] - to.at[1]));
  return [...trail(random, hand, from, to, chance), ...between];
}

/**
 * Writes pieces along a line. Gives marks: { strokes, picture?, weight?, piece? }, in digit heights, with the
 * line of writing at y = 1 and the hand's slant not yet applied.
 */
export function write(random, hand, pieces) {
  const marks = [];
  let penX = 0;
  let last = null;
  pieces.forEach((piece, index) => {
    const { written } = piece;
    if (written === ' ') {
      penX += random.between(0.2, pieces.length === 3 ? 0.9 : 0.55);
      last = null;
      return;
    }
    const [previous, next] = [pieces[index - 1]?.written, pieces[index + 1]?.written];
    const inRun = hand.joinsZeros && written === '0' && (previous === '0' || next === '0');
    for (const glyph of hand.glyphs(piece, inRun)) {
      const shaped = shapeGlyph(random, hand, glyph, sizeAt(hand, pieces, index));
      const bounds = boundsOf(shaped);
      const { before, advance } = spacing(random, hand, glyph, bounds, written);
      const strokes = moveStrokes(shaped, ([x, y]) => [x - bounds.left + penX + before, y]);
      penX += advance;

      // A resting pen leaves a dot wider than its line.
      const nib = written === '.' ? Math.max(hand.nib, random.between(0.08, 0.15)) : undefined;
      const mark = { ...glyph, strokes, piece, nib };
      const isDab = /^[.,:]/.test(written);
      marks.push(...(isDab ? [] : trailsInto(random, hand, last, mark)), mark);
      last = isDab ? null : mark;
    }
  });
  return marks;
}

export const boundsOfMarks = (marks) => boundsOf(marks.flatMap(({ strokes }) => strokes));

export const moveMarks = (marks, move) =>
  marks.map((mark) => ({ ...mark, strokes: moveStrokes(mark.strokes, move) }));

/** Slants the writing, and lets its line climb, fall and wander. */
export function leanMarks(random, hand, marks) {
  const { right } = boundsOfMarks(marks);
  const tilt = random.normal(hand.isPrint ? 0.012 : Math.min(0.08, 0.25 / Math.max(right, 1)));
  const [wander, phase] = [random.normal(0.05 * hand.unevenness), random.between(0, 7)];
  return moveMarks(marks, ([x, y]) => [
    x + hand.slant * (0.5 - y),
    y + tilt * x + wander * Math.sin(x + phase),
  ]);
}
