import { maxBy } from '../statistics.js';
import { readEntry } from '../values/readEntry.js';

const KINDS = {
  dmsBookings: 'count',
  cashTally: 'amount',
  deliveries: 'count',
  ndcCount: 'count',
  reportDate: 'date',
};

export async function readField(sheet, candidates) {
  const [candidate] = candidates;
  const { place, field } = candidate;
  const readings = [];
  for (const entry of place.entries.slice(0, 4)) readings.push(await readEntry(sheet, entry, KINDS[field]));
  const reading = maxBy(readings, ({ choices }) => (choices[0]?.own ?? 0) + (choices[0]?.general ?? 0));
  const best = reading?.choices[0];
  if (!best) return { value: null, confidence: 0, box: place.box, candidate, readings };
  const confidence = Math.min(
    best.share,
    candidate.doubt || readings.length > 1 ? 0.6 : 1,
    0.3 + best.own + best.general * 0.55,
  );
  return { value: best.value, confidence, box: reading.entry.box, candidate, readings };
}
