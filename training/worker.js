import { parentPort, workerData } from 'node:worker_threads';
import { createRandom } from './ink/random.js';
import { loadSource, SOURCES } from './ink/sources.js';
import { createLearner } from './network/learner.js';
import { writeStrip } from './network/strips.js';

const STRIP_WIDTH = 3072;

const source = loadSource(SOURCES.training, workerData.without);
const learn = await createLearner(STRIP_WIDTH);

// Each strip has a seed of its own, so a run that resumes sees the same samples as one that never stopped.
const stripFor = (step) => writeStrip(createRandom(`${workerData.seed} ${step}`), source, STRIP_WIDTH);

let strip = stripFor(workerData.firstStep);
parentPort.on('message', async ({ weights, step }) => {
  parentPort.postMessage(await learn(weights, strip));
  // The next strip is written while the main thread updates the weights.
  strip = stripFor(step + 1);
});
