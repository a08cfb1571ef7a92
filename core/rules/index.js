import { discountOverLimit } from './discountOverLimit.js';
import { exchangeVariance } from './exchangeVariance.js';
import { hiddenDiscount } from './hiddenDiscount.js';
import { priceVariance } from './priceVariance.js';
import { discountSummary, hiddenSummary } from './summary.js';
import { unauthorizedDiscount } from './unauthorizedDiscount.js';
import { unbilledAccessory } from './unbilledAccessory.js';

/** Each rule takes a sale and the outlet's policy, and gives no finding or one. */
const RULES = {
  unauthorized_discount: unauthorizedDiscount,
  discount_over_limit: discountOverLimit,
  hidden_discount: hiddenDiscount,
  price_variance: priceVariance,
  exchange_variance: exchangeVariance,
  unbilled_accessory: unbilledAccessory,
};

/** The part of a booking's `audit` that each rule stands behind. */
const SUMMARIES = {
  unauthorized_discount: discountSummary,
  hidden_discount: hiddenSummary,
  price_variance: (_sale, { thresholds }) => ({ priceVarianceAbs: thresholds.priceVarianceAbs }),
  exchange_variance: (_sale, { thresholds }) => ({ exchangeVariancePct: thresholds.exchangeVariancePct }),
};

export const SALE_RULES = Object.keys(RULES);
export const DISCOUNT_LINE_RULES = ['unauthorized_discount', 'discount_over_limit'];

/** An open observation keeps the tolerances that it used, so a looser one never passes for a correction. */
function policyFor(rule, { observations = [] }, policy) {
  const open = observations.find((each) => each.rule === rule && each.status === 'open');
  return { ...policy, thresholds: { ...policy.thresholds, ...open?.details?.tolerances } };
}

export const findingsOf = (sale, policy, rules = SALE_RULES) =>
  rules.flatMap((rule) => RULES[rule](sale, policyFor(rule, sale, policy)));

/** The figures and limits behind these rules' verdicts, passes included. */
export const summaryOf = (sale, policy, rules = SALE_RULES) =>
  Object.assign({}, ...rules.map((rule) => SUMMARIES[rule]?.(sale, policyFor(rule, sale, policy))));
