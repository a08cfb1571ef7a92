import { photograph } from './camera.js';
import { addClutter } from './clutter.js';
import { writeWithCorrections } from './corrections.js';
import { toModelInput } from './crop.js';
import { createHand, HAND_KINDS } from './hands.js';
import { drawMarks } from './pen.js';
import { createPlane, inkBox } from './plane.js';
import { randomText } from './texts.js';
import { boundsOfMarks, leanMarks, moveMarks } from './writing.js';

const BORDER = 0.5;
const WIDEST = 400;

function drawOnPaper(random, hand, marks, unit) {
  const { left, top, right, bottom } = boundsOfMarks(marks);
  const plane = createPlane((right - left + 2 * BORDER) * unit, (bottom - top + 2 * BORDER) * unit);
  const placed = moveMarks(marks, ([x, y]) => [(x - left + BORDER) * unit, (y - top + BORDER) * unit]);
  drawMarks(random, plane, placed, { hand, unit });
  return plane;
}

/** Takes a slice off the top or bottom, as a tight cell or a photo's edge does. */
function clip(random, plane, box, share) {
  const rows = Math.round((box.bottom - box.top) * share);
  if (random.chance(0.5)) plane.data.fill(0, 0, (box.top += rows) * plane.width);
  else plane.data.fill(0, (box.bottom -= rows) * plane.width);
}

/** One labelled crop: { ink, width, label }. `kind` fixes the hand's kind, and `text` what is written. */
export async function createSample(random, source, { kind, text = randomText } = {}) {
  const hand = createHand(random, source, kind ?? random.weighted(HAND_KINDS));
  const pieces = text(random);
  const written = writeWithCorrections(random, hand, pieces);
  const unit = random.between(hand.isPrint ? 13 : 17, 34);
  const plane = drawOnPaper(random, hand, leanMarks(random, hand, written.marks), unit);
  const inked = inkBox(plane, 0.15);
  if (inked.right <= inked.left) return createSample(random, source, { kind, text });

  const isCutOff = pieces.length > 3 && random.chance(0.01);
  if (isCutOff) clip(random, plane, inked, random.between(0.55, 0.7));
  else if (random.chance(0.06)) clip(random, plane, inked, random.between(0.03, 0.13));

  const isEmpty = pieces.length <= 3 && written.label !== '-' && random.chance(0.015);
  if (isEmpty) plane.data.fill(0);

  const box = addClutter({ random, plane, box: inked, unit, hand }, createHand(random, source, 'print'));
  await photograph(random, plane, unit);
  const input = toModelInput(random, plane, box, unit);
  if (input.width > WIDEST) return createSample(random, source, { kind, text });
  if (isEmpty) return { ...input, label: '' };
  return { ...input, label: isCutOff ? '?' : written.label };
}
