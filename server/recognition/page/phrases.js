import { grow, heightOf, widthOf } from '../image/boxes.js';
import { frameOf } from '../image/plane.js';
import { recogniseText } from '../ocr/recognise.js';
import { findRuns } from './runs.js';

const PRINT = { height: 32, stretch: 1.05 };
const MAX_PHRASES = 260;

/** Lone figures, signatures and specks are not worth the recogniser's time: it is labels that are wanted here. */
function mayBeWords({ box, marks }, unit) {
  const [width, height] = [widthOf(box), heightOf(box)];
  if (width < 1.3 * unit || height < 0.5 * unit) return false;
  return height < 1.55 * unit
    ? width > 1.25 * height
    : width > 2.4 * height && marks.length >= 3 && height < 3 * unit;
}

/** The page's runs of text, each `{ text, confidence, xs, box, marks }`, with `xs` giving each character's place. */
export async function readPhrases(page) {
  const { grey, unit } = page;
  const phrases = [];
  for (const { marks, box } of findRuns(page)
    .filter((run) => mayBeWords(run, unit))
    .slice(0, MAX_PHRASES)) {
    const padded = grow(box, 0.35 * unit, 0.2 * heightOf(box) + 1);
    const { text, confidence, places } = await recogniseText(grey, frameOf(padded), PRINT);
    phrases.push({
      text,
      confidence,
      xs: places.map((place) => padded[0] + place * widthOf(padded)),
      box,
      marks,
    });
  }
  return phrases;
}
