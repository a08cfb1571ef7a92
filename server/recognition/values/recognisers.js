import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { LINE_HEIGHT, lineProbabilities } from '../ocr/recognise.js';
import { runModel } from '../ocr/sessions.js';
import { fitLine } from './crop.js';
import { likelyTexts } from './ctc.js';

const NUMBER_MODEL = fileURLToPath(new URL('../models/numbers.onnx', import.meta.url));
const NUMBER_CLASSES = ['', ...'0123456789,./-=₹N?'];

const NUMBER_VIEWS = [
  { inkHeight: 28, stretch: 1 },
  { inkHeight: 24, stretch: 1 },
  { inkHeight: 27, stretch: 1.25 },
  { inkHeight: 29, stretch: 0.85 },
];
const GENERAL_VIEWS = [
  { inkHeight: 36, stretch: 1 },
  { inkHeight: 29, stretch: 1.15 },
];

/** What our own number model reads in a crop: for each view of it, a Map from text to probability. */
export async function readWithNumberModel(crop, unit) {
  const views = [];
  if (!existsSync(NUMBER_MODEL)) return views;
  for (const view of NUMBER_VIEWS) {
    const line = fitLine(crop, { ...view, height: 32, minHeight: 0.85 * unit, padding: 8, step: 4 });
    const input = Float32Array.from(line.data, (ink) => ink / 255);
    const { data, dims } = await runModel(NUMBER_MODEL, input, [1, 1, line.height, line.width]);
    views.push(likelyTexts({ data, steps: dims[1], classes: NUMBER_CLASSES }));
  }
  return views;
}

/** The same from PP-OCR, which knows print and letters better and handwriting less well. */
export async function readWithGeneralModel(crop, unit) {
  const views = [];
  for (const view of GENERAL_VIEWS) {
    const line = fitLine(crop, {
      ...view,
      height: LINE_HEIGHT,
      minHeight: 0.85 * unit,
      padding: Number(process.env.PAD ?? 20),
      minWidth: Number(process.env.MW ?? 160),
      step: 8,
    });
    views.push(likelyTexts(await lineProbabilities({ ...line, data: line.data.map((ink) => 255 - ink) })));
  }
  return views;
}
