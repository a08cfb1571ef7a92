/** Trains the number model from a seed: node train.js [--steps N] [--seed N] [--out FILE] */
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';
import { MODEL_FILE } from './contract.js';
import { createRandom } from './ink/random.js';
import { exportModel } from './network/export.js';
import { initialWeights } from './network/layers.js';
import { createOptimiser } from './network/optimiser.js';

// The number of workers decides which samples are drawn, so it is part of the recipe and not a setting.
const WORKERS = 2;
const STRIP_WIDTH = 3072;
const WARM_UP_STEPS = 40;
const REPORT_EVERY = 100;

const { values: options } = parseArgs({
  options: {
    steps: { type: 'string', default: '1500' },
    seed: { type: 'string', default: '1' },
    out: { type: 'string' },
  },
});
const [steps, seed] = [Number(options.steps), Number(options.seed)];

/** The share of the full learning rate: a short climb, a plateau, then a straight fall to nothing. */
const paceAt = (step) => Math.min(step / WARM_UP_STEPS, 1, (steps + 1 - step) / (0.6 * steps));

function blend(into, arrays, share) {
  for (const [name, values] of Object.entries(arrays)) {
    const target = (into[name] ??= Float32Array.from(values));
    for (let index = 0; index < target.length; index++)
      target[index] += share * (values[index] - target[index]);
  }
}

async function learnOn(worker, weights) {
  worker.postMessage(weights);
  const [result] = await once(worker, 'message');
  return result;
}

const weights = initialWeights(createRandom(seed));
const optimise = await createOptimiser(weights);
const workers = Array.from({ length: WORKERS }, (_, index) => {
  const workerData = { seed: seed * 1000 + index, stripWidth: STRIP_WIDTH };
  return new Worker(new URL('worker.js', import.meta.url), { workerData });
});
const statistics = {};
let recent = { loss: 0, count: 0 };
let samples = 0;

for (let step = 1; step <= steps; step++) {
  const results = await Promise.all(workers.map((worker) => learnOn(worker, weights)));
  const averages = {};
  results.forEach(({ arrays, loss, count }, index) => {
    blend(averages, arrays, 1 / (index + 1));
    recent = { loss: recent.loss + loss, count: recent.count + count };
    samples += count;
  });
  blend(
    statistics,
    Object.fromEntries(Object.entries(averages).filter(([name]) => !name.endsWith('.gradient'))),
    0.02,
  );
  await optimise(averages, paceAt(step));

  if (step % REPORT_EVERY === 0 || step === steps) {
    const loss = (recent.loss / recent.count).toFixed(3);
    console.log(`step ${step}/${steps}  loss ${loss}  ${samples} samples  ${Math.round(process.uptime())} s`);
    recent = { loss: 0, count: 0 };
  }
}

writeFileSync(options.out ?? MODEL_FILE, exportModel({ ...weights, ...statistics }));
await Promise.all(workers.map((worker) => worker.terminate()));
