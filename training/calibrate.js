/**
 * Fits TRUST in server/recognition/values/weigh.js: node calibrate.js MODEL
 * Give it a model trained without people's digits. It is tried on just those, so the fit shows how far the
 * recognisers can be believed about writing of a kind that ours has never met.
 */
import { mean, minBy, sum } from '../server/recognition/statistics.js';
import { sharesOf, TRUST } from '../server/recognition/values/weigh.js';
import { runTrials } from './trials.js';

const SIZES = { count: 600, amount: 300 };
const STRIDES = [2, 1.3, 1.1, 1.03];
const ROUNDS = 4;
const UNNAMED_VALUES = 20;

const trials = [];
for (const [kind, size] of Object.entries(SIZES)) {
  for (const hand of ['people', 'retraced'])
    trials.push(...(await runTrials({ hand, kind, size }, { model: process.argv[2] })));
}

/** The log loss of the true value, which also has a small part of the share left to values not thought of. */
const lossWith = (trust) =>
  mean(
    trials.map(({ own, general, value }) => {
      const shares = sharesOf(own, general, trust);
      return -Math.log((shares.get(value) ?? 0) + (1 - sum([...shares.values()])) / UNNAMED_VALUES);
    }),
  );

let fit = { trust: TRUST, loss: lossWith(TRUST) };
console.log('In use', fit);
for (const stride of STRIDES.flatMap((each) => Array(ROUNDS).fill(each))) {
  for (const name of Object.keys(TRUST)) {
    const tried = [stride, 1 / stride].map((factor) => ({ ...fit.trust, [name]: fit.trust[name] * factor }));
    fit = minBy([fit, ...tried.map((trust) => ({ trust, loss: lossWith(trust) }))], ({ loss }) => loss);
  }
}
console.log('Best fit', fit);
