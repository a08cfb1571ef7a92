/**
 * The records behind a DSR's system values. Each names the `field` that it counts towards:
 * a booking counts as one, and a cash payment as its `amount`.
 */
import { byField } from './dsr.js';
import { sumBy } from './sums.js';

function worth({ field, amount, refund }) {
  if (field !== 'cashTally') return 1;
  return refund ? -amount : amount;
}

export const systemValues = (records) =>
  byField((field) => sumBy(records, (record) => (record.field === field ? worth(record) : 0)));

const keyOf = ({ field, id }) => `${field} ${id}`;
const stateOf = ({ revision, cancelled, amount }) => `${revision} ${cancelled} ${amount}`;

/** The records that differ between two moments, each with its `change`: added, changed or removed. */
export function recordChanges(before, after) {
  const earlier = new Map(before.map((record) => [keyOf(record), stateOf(record)]));
  const remaining = new Set(after.map(keyOf));
  const addedOrChanged = after
    .filter((record) => earlier.get(keyOf(record)) !== stateOf(record))
    .map((record) => ({ ...record, change: earlier.has(keyOf(record)) ? 'changed' : 'added' }));
  const removed = before
    .filter((record) => !remaining.has(keyOf(record)))
    .map((record) => ({ ...record, change: 'removed' }));
  return [...addedOrChanged, ...removed];
}
