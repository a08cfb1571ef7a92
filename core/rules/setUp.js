/** Which of the admin's schemes, prices and approvers apply to a sale. */
import { daysBetween } from '../days.js';
import { dayOfSale, isDelivered } from '../sale.js';
import { matchKey } from '../text.js';

const carKeys = new WeakMap();

/** Remembered, because a long price list is searched again at each keystroke. */
function carOf(record) {
  if (!carKeys.has(record)) {
    carKeys.set(record, { model: matchKey(record.model), variant: matchKey(record.variant) });
  }
  return carKeys.get(record);
}

/** Whether a scheme or price is for this car and outlet. What the row leaves blank matches anything. */
export function isForCar(row, sale) {
  const [wanted, car] = [carOf(row), carOf(sale)];
  return (
    (!wanted.model || wanted.model === car.model) &&
    (!wanted.variant || wanted.variant === car.variant) &&
    (!row.outletId || row.outletId === sale.outletId)
  );
}

export const isInForce = ({ validFrom, validTo }, day) =>
  (!validFrom || validFrom <= day) && (!validTo || day <= validTo);

/** The most specific row comes first (variant, then model, then outlet), then the latest start, then the newest. */
function byPrecedence(one, other) {
  const names = (field) => Number(Boolean(other[field])) - Number(Boolean(one[field]));
  const starts = (other.validFrom ?? '').localeCompare(one.validFrom ?? '');
  return names('variant') || names('model') || names('outletId') || starts || other.seq - one.seq;
}

const inForceOn = (rows, day) => rows.filter((row) => isInForce(row, day)).sort(byPrecedence)[0];

/** The row in force on the sale's own day and, while the booking is protected, on the booking date. */
function candidates(rows, sale, { bookingProtectionDays }) {
  const isProtected =
    isDelivered(sale) && daysBetween(sale.bookingDate, sale.deliveryDate) <= bookingProtectionDays;
  const days = isProtected ? [sale.deliveryDate, sale.bookingDate] : [dayOfSale(sale)];
  const forCar = rows.filter((row) => isForCar(row, sale));
  return days.map((day) => inForceOn(forCar, day)).filter(Boolean);
}

/**
 * What the schemes allow of one kind: `{ capAmount, needsProof, scheme }`, with a cap of 0 and no scheme
 * when none is in force for the car. Null for a kind that never had a scheme, which is not checked.
 */
export function allowanceFor(sale, policy, kind, givenAmount = 0) {
  const schemes = policy.schemes.filter((scheme) => scheme.kind === kind);
  if (schemes.length === 0 && !policy.schemeKinds?.includes(kind)) return null;

  // The customer is best served by the scheme that covers most of the discount, then by needing no proof.
  const covered = (scheme) => Math.min(scheme.maxAmount, givenAmount);
  const [scheme] = candidates(schemes, sale, policy.thresholds).sort(
    (one, other) =>
      covered(other) - covered(one) ||
      Number(Boolean(one.needsProof)) - Number(Boolean(other.needsProof)) ||
      other.maxAmount - one.maxAmount,
  );
  return { capAmount: scheme?.maxAmount ?? 0, needsProof: Boolean(scheme?.needsProof), scheme };
}

/** The price list's row for the car, the lower one where two dates apply. Undefined if it has none. */
export const listPriceFor = (sale, { prices, thresholds }) =>
  candidates(prices, sale, thresholds).sort((one, other) => one.exShowroom - other.exShowroom)[0];

const approversAt = ({ approvers }, outletId) =>
  approvers.filter((approver) => approver.outletIds.includes(outletId));

/** Who may approve at an outlet on a day, each by the row that counts, from the lowest limit up. */
export function approversOn(policy, outletId, day) {
  const inForce = approversAt(policy, outletId).filter((row) => isInForce(row, day));
  const byName = new Map(
    inForce
      .sort(byPrecedence)
      .reverse()
      .map((row) => [matchKey(row.name), row]),
  );
  return [...byName.values()].sort((one, other) => one.limit - other.limit);
}

/** A named approver's `standing` on the sale's day, with their set-up row where there is one. */
export function approverFor(sale, policy, name) {
  const key = matchKey(name);
  if (!key) return { standing: 'missing' };
  const here = approversAt(policy, sale.outletId);
  if (here.length === 0) return { standing: 'not_checked' };

  const isNamed = (approver) => matchKey(approver.name) === key;
  const named = here.filter(isNamed);
  const valid = inForceOn(named, dayOfSale(sale));
  if (valid) return { standing: 'valid', approver: valid };
  if (named.length) return { standing: 'lapsed', approver: named[0] };
  return { standing: policy.approvers.some(isNamed) ? 'other_outlet' : 'unknown' };
}
