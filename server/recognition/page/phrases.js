import { grow, heightOf, widthOf } from '../image/boxes.js';
import { frameOf } from '../image/plane.js';
import { recogniseText } from '../ocr/recognise.js';
import { median } from '../statistics.js';
import { findRuns } from './runs.js';

// The recogniser needs two of its steps for each letter. Figures and titles matter little here, and get fewer.
const VIEWS = {
  print: { height: 32, stretch: 1.45 },
  large: { height: 32, stretch: 1.2 },
  close: { height: 48, stretch: 1.15 },
};
const LETTER_WIDTH = 18;
const MAX_PHRASES = 260;
const LARGE = 1.55;

/** Lone figures, signatures and specks are not worth the recogniser's time: it is labels that are wanted here. */
function mayBeWords({ box }, unit) {
  const [width, height] = [widthOf(box), heightOf(box)];
  if (width < 1.3 * unit || height < 0.5 * unit) return false;
  return height < LARGE * unit ? width > 1.25 * height : width > 2.2 * height && height < 4 * unit;
}

async function readRun({ grey, unit }, { box, marks }, { height, stretch }) {
  const padded = grow(box, 0.35 * unit, 0.13 * heightOf(box) + 1);
  const forEachLetter =
    (LETTER_WIDTH * marks.filter((mark) => heightOf(mark.box) > 0.45 * unit).length * heightOf(padded)) /
    (height * widthOf(padded));
  const view = { height, stretch: Math.max(stretch, Math.min(2.4, forEachLetter)) };
  // Of an address or a footnote it is enough to know that it is words.
  if (heightOf(box) < 0.8 * unit && widthOf(box) > 26 * heightOf(box))
    padded[2] = padded[0] + 9 * heightOf(box);
  const { text, confidence, places } = await recogniseText(grey, frameOf(padded), view);
  return {
    text,
    confidence,
    xs: places.map((place) => padded[0] + place * widthOf(padded)),
    partial: padded[2] < box[2],
  };
}

const needsCloserLook = ({ text, confidence, partial }) =>
  !partial && confidence < 0.86 && /[a-z]{3}/i.test(text) && text.length < 32;

/** The page's runs of text, each `{ text, confidence, xs, box, marks }`, with `xs` giving each character's place. */
export async function readPhrases(page) {
  const phrases = [];
  for (const run of findRuns(page)
    .filter((run) => mayBeWords(run, page.unit))
    .slice(0, MAX_PHRASES)) {
    const isLarge = median(run.marks.map(({ box }) => heightOf(box))) > 1.45 * page.unit;
    let reading = await readRun(page, run, isLarge ? VIEWS.large : VIEWS.print);
    if (heightOf(run.box) < 2 * page.unit && needsCloserLook(reading))
      reading = await readRun(page, run, VIEWS.close);
    phrases.push({ ...run, ...reading });
  }
  return phrases;
}
