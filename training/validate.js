/** Scores a model on generated crops whose fonts and people it never trained on: node validate.js [MODEL] */
import { readFileSync } from 'node:fs';
import { CONTRACT, MODEL_FILE } from './contract.js';
import { HAND_KINDS } from './ink/hands.js';
import { createRandom } from './ink/random.js';
import { createSample } from './ink/samples.js';
import { loadSource, SOURCES } from './ink/sources.js';
import { bestPath, ctc } from './network/ctc.js';
import { openSession, tensor } from './network/graph.js';

const SAMPLES_PER_KIND = 1500;
const SURE = 0.9;
const BANDS = [0, 0.5, 0.7, 0.9, 0.99, Infinity];
const TOKENS = CONTRACT.alphabet.length;

const session = await openSession(readFileSync(process.argv[2] ?? MODEL_FILE));
const [random, source] = [createRandom(7), loadSource(SOURCES.validation)];

/** What a reading comes to: grouping marks and the signs around a number change nothing. */
const meaning = (text) =>
  text.includes('?')
    ? '?'
    : text
        .replace(/^₹|(?<=\d)[/=.-]+$/g, '')
        .replace(/[,.](?=\d{3}|\d\d[,.])/g, '')
        .replaceAll(',', '.');

async function score({ ink, width, label }) {
  const outputs = await session.run({ [CONTRACT.input]: tensor(ink, [1, 1, CONTRACT.height, width]) });
  const probabilities = outputs[CONTRACT.output].data;
  const path = bestPath(probabilities, TOKENS);
  const text = path.map((token) => CONTRACT.alphabet[token]).join('');
  const confidence = Math.exp(-ctc(probabilities, TOKENS, path).loss);
  return { label, confidence, isExact: text === label, isRight: meaning(text) === meaning(label) };
}

const share = (reads, test) => `${((100 * reads.filter(test).length) / reads.length).toFixed(1)}%`;
const right = (reads) => share(reads, ({ isRight }) => isRight);

const summary = (reads) => ({
  counts: right(reads.filter(({ label }) => /^\d\d?$/.test(label))),
  'amounts and dates': right(reads.filter(({ label }) => label.length > 3 && !label.includes('?'))),
  rejects: right(reads.filter(({ label }) => label.includes('?'))),
  sure: share(reads, ({ confidence }) => confidence >= SURE),
  'wrong and sure': share(reads, ({ confidence, isRight }) => confidence >= SURE && !isRight),
});

const byKind = {};
for (const [, kind] of HAND_KINDS) {
  byKind[kind] = [];
  while (byKind[kind].length < SAMPLES_PER_KIND)
    byKind[kind].push(await score(await createSample(random, source, { kind })));
}
console.table(Object.fromEntries(Object.entries(byKind).map(([kind, reads]) => [kind, summary(reads)])));

const all = Object.values(byKind).flat();
console.table(
  BANDS.slice(0, -1).map((from, band) => {
    const reads = all.filter(({ confidence }) => confidence >= from && confidence < BANDS[band + 1]);
    return {
      'confidence from': from,
      reads: reads.length,
      exact: share(reads, ({ isExact }) => isExact),
      right: right(reads),
    };
  }),
);
