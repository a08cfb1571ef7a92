/** What the rule files share to word a finding. */
import { rupees } from '../money.js';

/** By how much a figure passes its limit. A limit is passed at exactly its value. */
export const excessOver = (amount, limit) => Math.max(0, amount - limit);

export const formatPercent = (percent) => `${percent < 0 ? '−' : ''}${Number(Math.abs(percent).toFixed(2))}%`;

export const toleranceUsed = ({ priceVarianceAbs }) => ({
  label: 'Price variance allowed',
  text: rupees(priceVarianceAbs),
});

/**
 * A rule's answer: one finding, or none if it has no reasons. Each reason is `{ key, text }`, where the
 * key holds no figures, so that a changed amount can be told from a new reason. `limits` are those it used,
 * in words, and `tolerances` the thresholds among them, which its observation keeps.
 */
export function findingOf(rule, { reasons, limits = [], tolerances = {}, ...figures }) {
  if (reasons.length === 0) return [];
  const reasonKeys = [...new Set(reasons.map((reason) => reason.key))];
  return [
    {
      rule,
      ...figures,
      reasons: reasons.map((reason) => reason.text),
      reasonKeys,
      details: { limits, tolerances },
    },
  ];
}
