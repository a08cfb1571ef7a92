import { formatDay } from '../days.js';
import { labelOf } from '../labels.js';
import { rupees } from '../money.js';
import { DISCOUNT_KINDS } from '../sale.js';
import { sumBy } from '../sums.js';
import { assessDiscounts } from './discounts.js';
import { findingOf } from './finding.js';

export function schemeUsed(kind, { scheme }) {
  const label = `${labelOf(kind)} scheme`;
  if (!scheme) return { label, text: 'None in force for this car' };
  const car = [scheme.model, scheme.variant].filter(Boolean).join(' ') || 'all models';
  const place = scheme.outletId ? ' at this outlet' : '';
  const end = scheme.validTo ? ` to ${formatDay(scheme.validTo)}` : '';
  const proof = scheme.needsProof ? ', with proof' : '';
  const dates = `from ${formatDay(scheme.validFrom)}${end}`;
  return { label, text: `${rupees(scheme.maxAmount)} for ${car}${place}, ${dates}${proof}` };
}

/** No kind of discount is over its scheme's cap. */
export function discountOverLimit(sale, policy) {
  const { allowances, all } = assessDiscounts(sale, policy);
  const over = DISCOUNT_KINDS.filter((kind) => all.overScheme(kind) > 0);
  const listed = (figureOf) => over.map((kind) => `${labelOf(kind)} ${figureOf(kind)}`).join(', ');

  function reasonFor(kind) {
    const { scheme, capAmount } = allowances[kind];
    const given = `The ${kind} discount of ${rupees(all.given(kind))}`;
    const text = scheme
      ? `${given} is ${rupees(all.overScheme(kind))} over the scheme's cap of ${rupees(capAmount)}.`
      : `${given} was given with no ${kind} scheme in force for this car.`;
    return { key: `over_scheme:${kind}`, text };
  }

  return findingOf('discount_over_limit', {
    expected: listed((kind) => `up to ${rupees(allowances[kind].capAmount)}`),
    actual: listed((kind) => rupees(all.given(kind))),
    amount: sumBy(over, all.overScheme),
    reasons: over.map(reasonFor),
    limits: over.map((kind) => schemeUsed(kind, allowances[kind])),
  });
}
