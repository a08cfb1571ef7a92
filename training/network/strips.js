import { CONTRACT } from '../contract.js';
import { COLUMN_WIDTH, SAMPLE_GAP } from './layers.js';

/** Packs samples side by side into strips of one width, so that short ones waste no work on padding. */
export async function* strips(nextSample, width) {
  const waiting = [];
  for (;;) {
    const ink = new Float32Array(CONTRACT.height * width);
    const mask = new Float32Array(width / COLUMN_WIDTH);
    const samples = [];
    let left = 0;
    for (;;) {
      while (waiting.length < 4) waiting.push(await nextSample());
      const fitting = waiting.findIndex((sample) => left + sample.width <= width);
      if (fitting < 0) break;
      const [sample] = waiting.splice(fitting, 1);
      for (let row = 0; row < CONTRACT.height; row++) {
        ink.set(sample.ink.subarray(row * sample.width, (row + 1) * sample.width), row * width + left);
      }
      mask.fill(1, left / COLUMN_WIDTH, (left + sample.width) / COLUMN_WIDTH);
      samples.push({ left, width: sample.width, label: sample.label });
      left += sample.width + SAMPLE_GAP;
    }
    yield { ink, mask, samples };
  }
}
