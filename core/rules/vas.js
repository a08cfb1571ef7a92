import { sumAmounts } from '../money.js';
import { atStage, isDelivered } from '../sale.js';
import { sumBy } from '../sums.js';
import { matchKey } from '../text.js';

export const itemKey = (line) => `${line.kind}:${matchKey(line.description)}`;

const sameItem = (one, other) => itemKey(one) === itemKey(other);

/** Closest first. A car has one warranty and one RSA, so those match however they are worded. */
const PAIRINGS = [
  (one, other) => sameItem(one, other) && one.amount === other.amount,
  sameItem,
  (one, other) => one.kind === other.kind && one.kind !== 'accessory',
];

/** Pairing in this order makes the result the same however the lines were typed. */
const dearestFirst = (lines) =>
  [...lines].sort((one, other) => other.amount - one.amount || itemKey(one).localeCompare(itemKey(other)));

function stateOf({ dropped, billed, amount }) {
  if (dropped) return 'dropped';
  if (!billed) return 'unbilled';
  return amount === 0 ? 'free' : 'billed';
}

/**
 * What became of each VAS line at delivery, with its `bookedAmount` (null if it was added) and `state`:
 * billed, free, unbilled, dropped or left_out. A booked line that is left out counts as unbilled.
 */
export function deliveredVas(sale) {
  if (!isDelivered(sale)) return [];
  const booked = dearestFirst(atStage(sale.vasLines, 'booking').filter((line) => !line.dropped));
  const delivered = atStage(sale.vasLines, 'delivery').map((line) => ({
    ...line,
    state: stateOf(line),
    bookedAmount: null,
  }));

  const unpaired = new Set(booked);
  const inOrder = dearestFirst(delivered);
  for (const matches of PAIRINGS) {
    for (const line of unpaired) {
      const partner = inOrder.find((other) => other.bookedAmount === null && matches(line, other));
      if (!partner) continue;
      partner.bookedAmount = line.amount;
      unpaired.delete(line);
    }
  }

  // Two booked lines of one item may be delivered as a single line for their sum.
  const sumOf = (lines, item) => sumAmounts(lines.filter((line) => sameItem(line, item)));
  const isMerged = (line) => sumOf(delivered, line) > 0 && sumOf(delivered, line) >= sumOf(booked, line);
  const leftOut = [...unpaired]
    .filter((line) => !isMerged(line))
    .map((line) => ({ ...line, billed: false, state: 'left_out', bookedAmount: line.amount }));
  return [...delivered, ...leftOut];
}

export const isUnbilled = ({ state }) => state === 'unbilled' || state === 'left_out';

export const whyUnbilled = ({ state }) =>
  state === 'left_out' ? 'was booked, but the delivery neither bills nor drops it' : 'was not billed';

/** What the customer got without paying: unbilled lines, and those that cost 0 at their booked price. */
export function freeVasAmount(sale) {
  const unpaid = deliveredVas(sale).filter((line) => isUnbilled(line) || line.state === 'free');
  return sumBy(unpaid, (line) => line.amount || (line.bookedAmount ?? 0));
}
