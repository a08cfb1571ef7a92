import { photograph } from './camera.js';
import { addClutter, specks } from './clutter.js';
import { writeWithCorrections } from './corrections.js';
import { liftInk } from './crop.js';
import { createHand } from './hands.js';
import { labelOf, tokensOf } from './labels.js';
import { drawMarks } from './pen.js';
import { createPlane, inkBox } from './plane.js';
import { randomText } from './texts.js';
import { boundsOfMarks, leanMarks, moveMarks } from './writing.js';

const BORDER = 0.4;

function drawOnPaper(random, hand, marks, unit) {
  const { left, top, right, bottom } = boundsOfMarks(marks);
  const plane = createPlane((right - left + 2 * BORDER) * unit, (bottom - top + 2 * BORDER) * unit);
  const placed = moveMarks(marks, ([x, y]) => [(x - left + BORDER) * unit, (y - top + BORDER) * unit]);
  drawMarks(random, plane, placed, { hand, unit });
  return { plane, tokens: tokensOf(placed) };
}

/** Takes a slice off the top or bottom, as a tight cell or a photo's edge does. */
function clip({ random, plane, box }, share) {
  const rows = Math.round((box.bottom - box.top) * share);
  if (random.chance(0.5)) plane.data.fill(0, 0, (box.top += rows) * plane.width);
  else plane.data.fill(0, (box.bottom -= rows) * plane.width);
}

/** Now and then cuts the writing off, or leaves only specks in its place. Gives the tokens that are then true. */
function damage(cell, tokens) {
  const { random, plane, box } = cell;
  if (tokens.length > 3 && random.chance(0.008)) {
    clip(cell, random.between(0.55, 0.7));
    return [{ token: '?', left: box.left, right: box.right }];
  }
  if (tokens.length <= 3 && random.chance(0.02)) {
    plane.data.fill(0);
    specks(cell);
    return [];
  }
  if (random.chance(0.07)) clip(cell, random.between(0.03, 0.13));
  return tokens;
}

/**
 * One labelled crop, as the reader would lift it from a sheet whose print is `unit` px high:
 * { crop, unit, tokens, label }. `kind` fixes the hand's kind, and `text` what is written.
 */
export function createSample(random, source, { kind, text = randomText } = {}) {
  const hand = createHand(random, source, kind ?? random.weighted(source.hands));
  const marks = writeWithCorrections(random, hand, text(random));
  const unit = random.between(hand.isPrint ? 13 : 16, 34);
  const { plane, tokens: written } = drawOnPaper(random, hand, leanMarks(random, hand, marks), unit);
  const cell = { random, plane, box: inkBox(plane, 0.15), unit, hand };
  if (cell.box.right <= cell.box.left) return createSample(random, source, { kind, text });

  const tokens = damage(cell, written);
  const box = tokens.length > 0 ? addClutter(cell, createHand(random, source, 'print')) : cell.box;
  const strokeTone = photograph(random, plane, unit, hand.nib * unit);
  const crop = liftInk(plane, box, strokeTone * random.between(0.14, 0.4));
  if (!crop.data.some(Boolean)) return createSample(random, source, { kind, text });
  return { crop, unit: hand.isPrint ? unit : unit * random.between(0.55, 1), tokens, label: labelOf(tokens) };
}
