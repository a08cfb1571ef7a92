import { holdsCentreOf } from '../image/boxes.js';
import { sumAround } from '../layout/sums.js';
import { readPlace } from './readPlace.js';
import { weighBySum } from './sums.js';

const KINDS = {
  dmsBookings: 'count',
  cashTally: 'amount',
  deliveries: 'count',
  ndcCount: 'count',
  reportDate: 'date',
};
const CLOSE_RANK = 0.075;
const SURE = 0.97;

async function readCandidate(sheet, candidate) {
  const kind = KINDS[candidate.field];
  const reading = await readPlace(sheet, candidate.place, kind);
  if (reading.choices.length === 0 || kind === 'date') return reading;
  const sum = sumAround(sheet, candidate);
  const isSure = reading.choices[0].share > SURE && reading.doubts.length === 0;
  return sum.certain || !isSure ? weighBySum(sheet, reading, sum, kind) : reading;
}

/** Whether another label names the field nearly as well, and has another value. */
async function isContested(sheet, [best, ...others], { choices, box }) {
  const rivals = others.filter(
    ({ rank, place }) => rank > best.rank - CLOSE_RANK && !holdsCentreOf(place.box, box),
  );
  for (const { place, field } of rivals.slice(0, 2)) {
    const [other] = (await readPlace(sheet, place, KINDS[field], { quick: true })).choices;
    if (other && other.value !== choices[0].value) return true;
  }
  return false;
}

/** A field's `{ value, share, doubts, box }`, from the places that may hold it, best first. */
export async function readField(sheet, candidates) {
  const reading = await readCandidate(sheet, candidates[0]);
  const { choices, box } = reading;
  if (choices.length === 0) return { value: null, share: 0, doubts: reading.doubts, box };
  const contested = await isContested(sheet, candidates, reading);
  const doubts = [...candidates[0].doubts, ...reading.doubts, ...(contested ? ['rival label'] : [])];
  return { value: choices[0].value, share: choices[0].share, doubts, box };
}
