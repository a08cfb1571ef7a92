import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NUMBER_LINE } from '../../server/recognition/models/numbers.js';
import { createRandom } from '../ink/random.js';
import { COLUMN_WIDTH, initialWeights, PARAMETERS } from './layers.js';
import { createLearner } from './learner.js';

const WIDTH = 96;

test('the backward graph gives the slope of the loss for every array of weights', async () => {
  const random = createRandom(1);
  const weights = initialWeights(random);
  weights['head.filter'] = weights['head.filter'].map(() => random.normal(0.1));
  const strip = {
    ink: Float32Array.from({ length: NUMBER_LINE.height * WIDTH }, () => random.between(0, 1)),
    mask: new Float32Array(WIDTH / COLUMN_WIDTH).fill(1),
    samples: [{ left: 0, width: WIDTH, targets: [{ token: 3, from: 4, to: 9 }] }],
  };
  const learn = await createLearner(WIDTH);
  const { arrays } = await learn(weights, strip);

  for (const { name } of PARAMETERS) {
    const gradient = arrays[`${name}.gradient`];
    const steepness = gradient.reduce((total, value) => total + value ** 2, 0);
    const lossAfter = async (change) => {
      const moved = weights[name].map((value, index) => value + (change * gradient[index]) / steepness);
      return (await learn({ ...weights, [name]: moved }, strip)).loss;
    };
    const slope = ((await lossAfter(0.02)) - (await lossAfter(-0.02))) / 0.04;
    assert.ok(Math.abs(slope - 1) < 0.05, `${name}: ${slope}`);
  }
});
