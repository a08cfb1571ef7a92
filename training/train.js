/**
 * Trains the number model from a seed. The defaults are the recipe of the committed model.
 * node train.js [--steps N] [--seed N] [--without KIND]... [--checkpoint FILE] [--out FILE]
 */
import { once } from 'node:events';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { Worker } from 'node:worker_threads';
import { NUMBER_MODEL } from '../server/recognition/models/numbers.js';
import { createRandom } from './ink/random.js';
import { exportModel } from './network/export.js';
import { initialWeights } from './network/layers.js';
import { createOptimiser, initialMomentum } from './network/optimiser.js';

// The number of workers decides which samples are drawn, so it is part of the recipe and not a setting.
const WORKERS = 2;
const WARM_UP_STEPS = 40;
const REPORT_EVERY = 100;

const { values: options } = parseArgs({
  options: {
    steps: { type: 'string', default: '9920' },
    seed: { type: 'string', default: '1' },
    without: { type: 'string', multiple: true },
    checkpoint: { type: 'string' },
    out: { type: 'string', default: NUMBER_MODEL },
  },
});
const { seed, without, checkpoint, out } = options;
const steps = Number(options.steps);

/** The share of the full learning rate: a short climb, a plateau, a gentle fall, then a steep one to nothing. */
function paceAt(step) {
  const fall = (end, length) => (end * steps + 1 - step) / (length * steps);
  return Math.min(step / WARM_UP_STEPS, 1, fall(1.25, 0.5), fall(1, 0.2));
}

function blend(into, arrays, share) {
  for (const [name, values] of Object.entries(arrays)) {
    const target = (into[name] ??= values.slice());
    for (let index = 0; index < target.length; index++)
      target[index] += share * (values[index] - target[index]);
  }
}

function startOrResume() {
  if (checkpoint && existsSync(checkpoint)) return deserialize(readFileSync(checkpoint));
  const weights = initialWeights(createRandom(seed));
  return { step: 0, samples: 0, weights, momentum: initialMomentum(), statistics: {} };
}

function save(run) {
  writeFileSync(`${checkpoint}.part`, serialize(run));
  renameSync(`${checkpoint}.part`, checkpoint);
}

async function learnOn(worker, { weights, step }) {
  worker.postMessage({ weights, step });
  const [result] = await once(worker, 'message');
  return result;
}

const run = startOrResume();
const optimise = await createOptimiser(run.weights, run.momentum);
const workers = Array.from({ length: WORKERS }, (_, index) => {
  const workerData = { seed: `${seed} ${index}`, firstStep: run.step + 1, without };
  return new Worker(new URL('worker.js', import.meta.url), { workerData });
});
let recent = { loss: 0, count: 0 };

while (run.step < steps) {
  run.step++;
  const results = await Promise.all(workers.map((worker) => learnOn(worker, run)));
  const averages = {};
  results.forEach(({ arrays, loss, count }, index) => {
    blend(averages, arrays, 1 / (index + 1));
    recent = { loss: recent.loss + loss, count: recent.count + count };
    run.samples += count;
  });
  const measured = Object.entries(averages).filter(([name]) => !name.endsWith('.gradient'));
  blend(run.statistics, Object.fromEntries(measured), 0.02);
  await optimise(averages, run.step, paceAt(run.step));

  if (run.step % REPORT_EVERY === 0 || run.step === steps) {
    const [loss, seconds] = [(recent.loss / recent.count).toFixed(3), Math.round(process.uptime())];
    console.log(`step ${run.step}/${steps}  loss ${loss}  ${run.samples} samples  ${seconds} s`);
    recent = { loss: 0, count: 0 };
    if (checkpoint) save(run);
  }
}

writeFileSync(out, exportModel({ ...run.weights, ...run.statistics }));
await Promise.all(workers.map((worker) => worker.terminate()));
