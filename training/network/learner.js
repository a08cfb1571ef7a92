import { ALPHABET, NUMBER_LINE } from '../../server/recognition/models/numbers.js';
import { backwardGraph } from './backward.js';
import { ctc } from './ctc.js';
import { forwardGraph } from './forward.js';
import { openSession, tensor } from './graph.js';
import { COLUMN_WIDTH, HEAD, PARAMETERS } from './layers.js';

const TOKENS = ALPHABET.length;

function scoreStrip(probabilities, samples) {
  const gradient = new Float32Array(probabilities.length);
  let loss = 0;
  for (const { left, width, targets } of samples) {
    const [start, end] = [left, left + width].map((x) => (x / COLUMN_WIDTH) * TOKENS);
    const result = ctc(probabilities.subarray(start, end), TOKENS, targets);
    gradient.set(result.gradient, start);
    loss += result.loss;
  }
  return { loss, gradient };
}

/** Gives a function from weights and a strip to the strip's loss, gradients and batch statistics. */
export async function createLearner(width) {
  const forward = await openSession(forwardGraph(width));
  const backward = await openSession(backwardGraph(width));
  const columns = width / COLUMN_WIDTH;

  return async (weights, { ink, mask, samples }) => {
    const inputs = {
      ...Object.fromEntries(PARAMETERS.map(({ name, dims }) => [name, tensor(weights[name], dims)])),
      ink: tensor(ink, [1, 1, NUMBER_LINE.height, width]),
      mask: tensor(mask, [1, 1, 1, columns]),
    };
    const { probabilities, ...sums } = await forward.run(inputs);
    const { loss, gradient } = scoreStrip(probabilities.data, samples);
    const byScore = tensor(gradient, [columns, HEAD.channels]);
    const outputs = await backward.run({ ...inputs, ...sums, 'scores.gradient': byScore });
    const arrays = Object.fromEntries(Object.entries(outputs).map(([name, { data }]) => [name, data]));
    return { loss, count: samples.length, arrays };
  };
}
