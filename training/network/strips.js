import { NUMBER_LINE } from '../../server/recognition/models/numbers.js';
import { toModelInput } from '../ink/crop.js';
import { createSample } from '../ink/samples.js';
import { count } from '../ink/texts.js';
import { COLUMN_WIDTH, SAMPLE_GAP } from './layers.js';

const ROOM_FOR_ANY_TEXT = 160;

/** Writes samples side by side on a strip of a fixed width, so that short ones waste no work on padding. */
export function writeStrip(random, source, width) {
  const ink = new Float32Array(NUMBER_LINE.height * width);
  const mask = new Float32Array(width / COLUMN_WIDTH);
  const samples = [];
  for (let left = 0; ;) {
    const isNearlyFull = width - left < ROOM_FOR_ANY_TEXT;
    const sample = createSample(random, source, isNearlyFull ? { text: count } : {});
    const line = toModelInput(random, sample);
    if (left + line.width > width) {
      if (isNearlyFull) return { ink, mask, samples };
      continue;
    }
    for (let y = 0; y < line.height; y++) {
      for (let x = 0; x < line.width; x++) ink[y * width + left + x] = line.data[y * line.width + x] / 255;
    }
    mask.fill(1, left / COLUMN_WIDTH, (left + line.width) / COLUMN_WIDTH);
    samples.push({ left, width: line.width, label: sample.label, targets: line.targets });
    left += line.width + SAMPLE_GAP;
  }
}
