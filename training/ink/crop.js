import { ALPHABET, NUMBER_LINE } from '../../server/recognition/models/numbers.js';
import { bodyOf, fitLine } from '../../server/recognition/values/fitLine.js';
import { isDigit } from './hands.js';
import { cutOut } from './plane.js';

const MARGIN = 3;

/** Lifts the ink in a box off the paper as the reader does: what passes the threshold, and its soft edge. */
export function liftInk(plane, box, threshold) {
  const inside = (value, limit) => Math.max(0, Math.min(limit, Math.round(value)));
  const [left, right] = [box.left - 1, box.right + 1].map((x) => inside(x, plane.width));
  const [top, bottom] = [box.top - 1, box.bottom + 1].map((y) => inside(y, plane.height));
  const { data: tones, width, height } = cutOut(plane, { left, top, right, bottom }, MARGIN);
  const data = new Uint8Array(tones.length);
  for (let index = 0; index < tones.length; index++) {
    if (tones[index] < threshold) continue;
    for (let row = index - width; row <= index + width; row += width) {
      for (let near = row - 1; near <= row + 1; near++) data[near] = 255 * tones[near];
    }
  }
  return { data, width, height, left: left - MARGIN };
}

/**
 * A token's number, and the frames in which it may be read. Left free, CTC learns to name the first digit at
 * the line's edge, before it has seen it. Holding each digit to its own middle also teaches faster.
 */
function targetFor({ token, left, right }, toFrame) {
  const [start, end] = [left, right].map(toFrame);
  const reach = Math.max(1.3, (end - start) * (isDigit(token) ? 0.25 : 0.55));
  return { token: ALPHABET.indexOf(token), from: (start + end) / 2 - reach, to: (start + end) / 2 + reach };
}

/** Fits a sample into the model's input with the reader's own functions, over a wider range than its views. */
export function toModelInput(random, { crop, unit, tokens }) {
  const body = bodyOf(crop, unit * random.between(0.55, 0.85));
  const line = fitLine(
    crop,
    { ...body, middle: body.middle + random.normal(0.03 * body.height) },
    {
      ...NUMBER_LINE,
      bodyHeight: NUMBER_LINE.bodyHeight * Math.exp(random.normal(0.07)),
      stretch: Math.exp(random.normal(0.09)),
    },
  );
  const toFrame = (x) => line.fromCrop(x + 0.5 - crop.left) / NUMBER_LINE.step - 0.5;
  return { ...line, targets: tokens.map((token) => targetFor(token, toFrame)) };
}
