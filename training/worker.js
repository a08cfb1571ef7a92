import { parentPort, workerData } from 'node:worker_threads';
import { createRandom } from './ink/random.js';
import { createSample } from './ink/samples.js';
import { loadSource, SOURCES } from './ink/sources.js';
import { createLearner } from './network/learner.js';
import { strips } from './network/strips.js';

const { seed, stripWidth } = workerData;
const [random, source] = [createRandom(seed), loadSource(SOURCES.training)];
const learn = await createLearner(stripWidth);
const supply = strips(() => createSample(random, source), stripWidth);

// The next strip is written while the main thread updates the weights.
let nextStrip = supply.next();
parentPort.on('message', async (weights) => {
  parentPort.postMessage(await learn(weights, (await nextStrip).value));
  nextStrip = supply.next();
});
