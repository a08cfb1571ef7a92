import { DIGIT_SHAPES, RUNNING_ZEROS } from './digitShapes.js';
import { parseShape, traceKnots } from './paths.js';
import { SIGN_SHAPES } from './signShapes.js';
import { centreLine } from './skeleton.js';

const SHAPES = Object.fromEntries(
  Object.entries({ ...DIGIT_SHAPES, ...SIGN_SHAPES, running0: RUNNING_ZEROS, n: [SIGN_SHAPES.N[3]] }).map(
    ([name, notations]) => [name, notations.map(parseShape)],
  ),
);
SHAPES.S = SHAPES.s.slice(-1);

/** Where a hand's digits come from, with each source's share of the samples. */
export const HAND_KINDS = [
  [42, 'strokes'],
  [20, 'retraced'],
  [17, 'people'],
  [15, 'script'],
  [6, 'print'],
];

export const isDigit = (character) => /^\d$/.test(character);

function randomStyle(random, kind) {
  const neatness = kind === 'strokes' || kind === 'retraced' ? 1 : 0.6;
  const joins = neatness === 1 && random.chance(0.45);
  return {
    slant: random.normal(0.2 * neatness) + (kind === 'strokes' ? 0.13 : 0),
    stretch: Math.exp(random.normal(0.2 * neatness)) * (kind === 'strokes' ? 1.08 : 0.95),
    gap: random.weighted([
      [2, random.between(-0.06, 0.08)],
      [6, random.between(0.08, 0.3)],
      [1, random.between(0.3, 0.7)],
    ]),
    unevenness: random.between(0.3, 1.3) * neatness,
    shrinking: random.chance(0.3) ? random.between(0, 0.06) * neatness : 0,
    zeroSize: random.chance(joins ? 0.7 : 0.35) ? random.between(0.45, 0.9) : 1,
    zeroLift: random.pick([0, 0, 0.3, 0.5, 0.5, 0.9]),
    tails: random.chance(0.3) ? random.between(0.1, 0.45) * neatness : 0,
    overhang: random.chance(0.3) ? random.between(0.05, 0.25) * neatness : 0,
    paiseSize: random.chance(0.4) ? random.between(0.55, 0.85) : 1,
    joinsZeros: joins,
    joinsOthers: random.chance(0.25) ? random.between(0.1, 0.7) : 0,
    nib: random.weighted([
      [5, random.between(0.035, 0.08)],
      [4, random.between(0.08, 0.13)],
      [1, random.between(0.13, 0.19)],
    ]),
  };
}

const PRINT_STYLE = {
  slant: 0,
  unevenness: 0,
  shrinking: 0,
  zeroSize: 1,
  zeroLift: 0,
  tails: 0,
  paiseSize: 1,
  nib: 0.08,
};

/** A writer keeps to a shape for each character, with their own quirks, and never repeats it exactly. */
function createStrokeWriter(random) {
  const habits = new Map();
  const haste = random.chance(0.35) ? random.between(0, 0.8) : 0;
  const drags = random.chance(0.12);
  const nudge = (shape, amount) =>
    shape.map((knots) => {
      const [shiftX, shiftY] = [random.normal(amount * 0.6), random.normal(amount * 0.6)];
      return knots.map(({ x, y, corner }) => ({
        x: x + shiftX + random.normal(amount),
        y: y + shiftY + random.normal(amount),
        corner: corner && !random.chance(haste / 2),
      }));
    });
  const hooked = (knots) => {
    const hookAt = ({ x, y }) => ({ x: x + random.normal(0.08), y: y + random.normal(0.06) });
    const [lead, tail] = [knots[0], knots.at(-1)].map((end) => (random.chance(0.12) ? [hookAt(end)] : []));
    return [...lead, ...knots, ...tail];
  };

  return (name) => {
    const freedom = '.,:-='.includes(name) ? 0.4 : 1;
    if (!habits.has(name) || random.chance(0.12)) {
      habits.set(name, nudge(random.pick(SHAPES[name]), random.between(0.015, 0.048) * freedom));
    }
    const shape = nudge(habits.get(name), 0.018 * freedom).map((knots) =>
      freedom < 1 ? knots : hooked(knots),
    );
    const unlifted = drags && '458'.includes(name) && random.chance(0.5);
    return { strokes: (unlifted ? [shape.flat()] : shape).map(traceKnots), isOrdered: true };
  };
}

const centreLines = new WeakMap();

function retrace(picture) {
  if (!centreLines.has(picture)) centreLines.set(picture, Float32Array.from(centreLine(picture).flat()));
  const flat = centreLines.get(picture);
  return { strokes: [Array.from({ length: flat.length / 2 }, (_, at) => [flat[2 * at], flat[2 * at + 1]])] };
}

function printHand(random, source) {
  const [font, rupee] = [random.pick(source.print), random.pick(source.rupees)];
  const glyphOf = (character) => ({ picture: (character === '₹' ? rupee : font)(character) });
  return {
    ...PRINT_STYLE,
    isPrint: true,
    stretch: random.between(0.85, 1.15),
    glyphs: ({ written }) => [...written].map(glyphOf),
  };
}

/** A writer: a style, and `glyphs(piece)`, each of which is { strokes } or { picture }. */
export function createHand(random, source, kind) {
  if (kind === 'print') return printHand(random, source);
  const style = randomStyle(random, kind);
  if (kind === 'people') style.nib = random.between(0.08, 0.16);
  const font = random.pick(source.script);
  const stroked = createStrokeWriter(random);
  const keepsPictures = kind === 'people' || (kind === 'script' && random.chance(0.65));
  const lettersFromFont = random.chance({ script: 0.85, people: 0.4 }[kind] ?? 0.15);
  const fromPicture = (picture) => (keepsPictures ? { picture } : retrace(picture));

  function glyphOf(character, { isWord, isTall }, inRun) {
    if (inRun) return stroked('running0');
    if (isDigit(character)) {
      if (kind === 'strokes') return stroked(character);
      return fromPicture(kind === 'script' ? font(character) : random.pick(source.people[character]));
    }
    const fromFont = isWord || (lettersFromFont && character !== '₹' && !isTall);
    return fromFont ? fromPicture(font(character)) : stroked(character);
  }

  function glyphs(piece, inRun) {
    const { written } = piece;
    if (!piece.isWord && !lettersFromFont && written in SHAPES) return [glyphOf(written, piece, inRun)];
    return [...written.replace(' ', '')].map((character) => glyphOf(character, piece, inRun));
  }
  return { ...style, glyphs };
}
