import { createPlane } from '../image/plane.js';
import { ALPHABET, NUMBER_LINE, NUMBER_MODEL } from '../models/numbers.js';
import { LINE_HEIGHT, lineProbabilities } from '../ocr/recognise.js';
import { runModel } from '../ocr/sessions.js';
import { sum } from '../statistics.js';
import { likelyTexts } from './ctc.js';
import { fitLine } from './fitLine.js';

// A misreading seldom survives a change of size, width and slant; a right one does.
const NUMBER_VIEWS = [
  {},
  { bodyHeight: 18.5, stretch: 1.12, lean: 0.1 },
  { bodyHeight: 22.5, stretch: 0.85, lean: -0.1 },
  { stretch: 0.85, lean: 0.12 },
];
const ODDS_PER_DIGIT = 2.5;
const GENERAL_LINE = { height: LINE_HEIGHT, bodyHeight: 33, padding: 6, step: 8 };
// PP-OCR learnt from lines filled out with mid-grey, and drops digits from a line that has none.
const GREY_TAIL = 80;

/**
 * The model tends to pass over a digit of a shape that it does not know, or one of two that stand close.
 * Signs that can be taken for a digit count as one, so that this never turns them into digits.
 */
function favouringMoreDigits(texts) {
  const odds = (text) => ODDS_PER_DIGIT ** text.replace(/[^\d₹N,/]/g, '').length;
  const typical = sum([...texts].map(([text, chance]) => chance * odds(text))) / sum([...texts.values()]);
  return new Map([...texts].map(([text, chance]) => [text, (chance * odds(text)) / typical]));
}

/** What our own number model reads in a crop: for each view of it, a Map from text to probability. */
export async function readWithNumberModel(crop, body, model = NUMBER_MODEL) {
  const views = [];
  for (const view of NUMBER_VIEWS) {
    const line = fitLine(crop, body, { ...NUMBER_LINE, ...view });
    const input = new Float32Array(line.data).map((ink) => ink / 255);
    const { data, dims } = await runModel(model, input, [1, 1, line.height, line.width]);
    views.push(favouringMoreDigits(likelyTexts({ data, steps: dims[1], classes: ALPHABET })));
  }
  return views;
}

/** The same from PP-OCR, which knows print and letters better, handwriting less well, and is far slower. */
export async function readWithGeneralModel(crop, body) {
  const line = fitLine(crop, body, GENERAL_LINE);
  const padded = createPlane(line.width + GREY_TAIL, line.height);
  padded.data.fill(128);
  line.data.forEach((ink, i) => (padded.data[i + GREY_TAIL * Math.floor(i / line.width)] = 255 - ink));
  return [likelyTexts(await lineProbabilities(padded))];
}
