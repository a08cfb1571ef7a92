import { createStrokeWriter, SHAPES } from './penmanship.js';
import { centreLine } from './skeleton.js';

// Past this, a stroke has filled the digit's loops, and its centre line is no longer what the pen did.
const WIDEST_TRACEABLE = 0.17;

export const isDigit = (character) => /^\d$/.test(character);

function randomStyle(random, kind) {
  const neatness = kind === 'strokes' || kind === 'retraced' ? 1 : 0.6;
  const joins = neatness === 1 && random.chance(0.45);
  return {
    slant: random.normal(0.2 * neatness) + (kind === 'strokes' ? 0.13 : 0),
    stretch: Math.exp(random.normal(0.19 * neatness)) * (kind === 'strokes' ? 1.12 : 0.97),
    gap: random.weighted([
      [2, random.between(-0.04, 0.08)],
      [6, random.between(0.08, 0.3)],
      [1, random.between(0.3, 0.6)],
    ]),
    unevenness: random.between(0.3, 1.3) * neatness,
    shrinking: random.chance(0.35) ? random.between(0, 0.07) * neatness : 0,
    zeroSize: random.chance(joins ? 0.7 : 0.35) ? random.between(0.45, 0.9) : 1,
    zeroLift: random.pick([0, 0, 0.3, 0.5, 0.5, 0.9]),
    tails: random.chance(0.3) ? random.between(0.1, 0.45) * neatness : 0,
    firstSize: random.chance(0.25) ? 1 + random.between(0.05, 0.3) * neatness : 1,
    overhang: random.chance(0.3) ? random.between(0.05, 0.25) * neatness : 0,
    paiseSize: random.chance(0.4) ? random.between(0.55, 0.85) : 1,
    joinsZeros: joins,
    joinsOthers: random.chance(0.25) ? random.between(0.1, 0.7) : 0,
    drags: random.chance(0.15) ? 0.5 : 0,
    hooks: random.chance(0.45) ? random.between(0.1, 0.3) : 0,
    swing: random.between(0.1, 1.1),
    commaLift: random.chance(0.3) ? random.between(-0.1, 0.25) : 0,
    commaRoom: random.chance(0.35) ? random.between(0, 0.3) : 0,
    nib: random.weighted([
      [5, random.between(0.035, 0.08)],
      [4, random.between(0.08, 0.13)],
      [0.7, random.between(0.13, 0.18)],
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
  firstSize: 1,
  paiseSize: 1,
  commaLift: 0,
  nib: 0.08,
};

const centreLines = new WeakMap();

function tracingOf(picture) {
  if (!centreLines.has(picture)) {
    const { points, strokeWidth } = centreLine(picture);
    centreLines.set(picture, { flat: Float32Array.from(points.flat()), strokeWidth });
  }
  return centreLines.get(picture);
}

function retrace(picture) {
  const { flat } = tracingOf(picture);
  if (flat.length === 0) return { picture };
  return { strokes: [Array.from({ length: flat.length / 2 }, (_, at) => [flat[2 * at], flat[2 * at + 1]])] };
}

function traceable(random, pictures) {
  const picture = random.pick(pictures);
  return tracingOf(picture).strokeWidth < WIDEST_TRACEABLE ? picture : traceable(random, pictures);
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
  // Nobody writes loops so small that their pen fills them in.
  style.nib = Math.min(style.nib, 0.17 * style.stretch * style.zeroSize);
  const font = random.pick(source.script);
  const stroked = createStrokeWriter(random);
  const keepsPictures = kind === 'people' || (kind === 'script' && random.chance(0.65));
  const lettersFromFont = random.chance({ script: 0.8, people: 0.5, retraced: 0.2, strokes: 0.08 }[kind]);
  const fromPicture = (picture) => (keepsPictures ? { picture } : retrace(picture));

  const runsOwnZeros = kind === 'strokes' || random.chance(0.6);

  const digitOf = {
    strokes: stroked,
    retraced: (digit) => retrace(traceable(random, source.people[digit])),
    people: (digit) => ({ picture: random.pick(source.people[digit]) }),
    script: (digit) => fromPicture(font(digit)),
  }[kind];

  function glyphOf(character, { isWord, isPenned }, inRun) {
    if (isDigit(character)) return inRun && runsOwnZeros ? stroked('running0') : digitOf(character);
    // Many forms have the rupee sign printed in the cell.
    if (character === '₹')
      return random.chance(0.35) ? { picture: random.pick(source.rupees)('₹') } : stroked('₹');
    const fromFont = isWord || (lettersFromFont && !isPenned);
    return fromFont ? fromPicture(font(character)) : stroked(character);
  }

  function glyphs(piece, inRun) {
    const { written } = piece;
    if (piece.isPenned || (!piece.isWord && !lettersFromFont && written in SHAPES))
      return [glyphOf(written, piece, inRun)];
    return [...written.replace(' ', '')].map((character) => glyphOf(character, piece, inRun));
  }
  return { ...style, glyphs };
}
