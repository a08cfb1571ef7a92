import { maxBy } from '../server/recognition/statistics.js';
import { ownOpinion } from '../server/recognition/values/opinions.js';
import { opinionsOn } from '../server/recognition/values/readEntry.js';
import { createRandom } from './ink/random.js';
import { createSample } from './ink/samples.js';
import { loadSource, SOURCES } from './ink/sources.js';
import { amount, count } from './ink/texts.js';

const TEXTS = { count, amount };
const source = loadSource(SOURCES.validation);

/**
 * Has both recognisers read `size` generated crops of one kind of value in one kind of hand, whose fonts and
 * people no model trains on. Gives each crop with its true `value` and the two opinions.
 */
export async function runTrials({ hand, kind, size }, options) {
  const random = createRandom(`${hand} ${kind}`);
  const trials = [];
  while (trials.length < size) {
    const sample = createSample(random, source, { kind: hand, text: TEXTS[kind] });
    const meanings = ownOpinion([new Map([[sample.label, 1]])], kind);
    const value = maxBy([...meanings.keys()], (meaning) => meanings.get(meaning));
    if (value === undefined || sample.label.includes('?')) continue;
    trials.push({ ...sample, hand, kind, value, ...(await opinionsOn(sample, kind, options)) });
  }
  return trials;
}
