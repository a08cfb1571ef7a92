/**
 * A sale's lines as the report keeps them: one per kind and approver, with its `amount`, its `atStakeAmount`
 * and, by rule, its `shares` of what that rule found. Two rules may point at the same rupees.
 */
import { HIDDEN_KIND, NO_APPROVER } from '#core/discountReport.js';
import { DISCOUNT_RULES } from '#core/observations.js';
import { DISCOUNT_KINDS } from '#core/sale.js';
import { sum } from '#core/sums.js';
import { matchKey } from '#core/text.js';

const isHidden = (line) => line.kind === HIDDEN_KIND;

/** Splits whole paise in proportion to `weights`, losing none. */
function apportion(paise, weights) {
  let left = paise;
  let weightLeft = sum(weights);
  return weights.map((weight) => {
    const part = weight > 0 ? Math.round(left * (weight / weightLeft)) : 0;
    left -= part;
    weightLeft -= weight;
    return part;
  });
}

/** Shares what the two discount rules found among the judged lines, never beyond a line's own stake. */
function discountLines({ lines, all, sound }) {
  const stakes = (isAmong) => lines.map((line) => (isAmong(line) ? line.atStakeAmount : 0));
  const overLimit = DISCOUNT_KINDS.map((kind) =>
    apportion(
      all.overScheme(kind),
      stakes((line) => line.kind === kind),
    ),
  );

  const beyondAuthority = Math.max(sound.overBufferCap, sound.overApprover);
  const bufferStakes = stakes((line) => line.isSound && line.kind === 'buffer');
  const otherStakes = stakes((line) => line.isSound && line.kind !== 'buffer');
  const onBuffer = Math.min(beyondAuthority, sum(bufferStakes));
  const unauthorized = [
    stakes((line) => !line.isSound),
    apportion(onBuffer, bufferStakes),
    apportion(beyondAuthority - onBuffer, otherStakes),
  ];

  return lines.map((line, place) => {
    const shareOf = (parts) => sum(parts.map((part) => part[place]));
    const shares = { unauthorized_discount: shareOf(unauthorized), discount_over_limit: shareOf(overLimit) };
    return { ...line, shares };
  });
}

const hiddenLines = (amount) =>
  amount > 0
    ? [{ kind: HIDDEN_KIND, amount, atStakeAmount: amount, shares: { hidden_discount: amount } }]
    : [];

/** A breach that was edited away keeps its observation, so its verdict still needs a kind and an approver. */
function sharesEditedAway(earlier, lines) {
  const isFoundIn = (rule) => (line) => line.shares?.[rule] > 0;
  return DISCOUNT_RULES.filter((rule) => !lines.some(isFoundIn(rule))).flatMap((rule) =>
    earlier
      .filter(isFoundIn(rule))
      .map((line) => ({ ...line, amount: 0, atStakeAmount: 0, shares: { [rule]: line.shares[rule] } })),
  );
}

function onePerKindAndApprover(lines) {
  const merged = new Map();
  for (const { kind, amount, atStakeAmount, shares = {}, ...named } of lines) {
    const approvedBy = named.approvedBy || NO_APPROVER;
    const approverKey = matchKey(approvedBy);
    const key = `${kind} ${approverKey}`;
    const line = merged.get(key) ?? { kind, approvedBy, approverKey, amount: 0, atStakeAmount: 0 };
    line.amount += amount;
    line.atStakeAmount += atStakeAmount;
    for (const [rule, share] of Object.entries(shares)) {
      if (share > 0) line.shares = { ...line.shares, [rule]: (line.shares?.[rule] ?? 0) + share };
    }
    merged.set(key, line);
  }
  return [...merged.values()];
}

/** The lines after an audit. What it did not check (`assessed` discounts, `hiddenAmount`) stays as `earlier`. */
export function linesAfterAudit(earlier, { assessed, hiddenAmount }) {
  const lines = [
    ...(assessed ? discountLines(assessed) : earlier.filter((line) => !isHidden(line))),
    ...(hiddenAmount === undefined ? earlier.filter(isHidden) : hiddenLines(hiddenAmount)),
  ];
  return onePerKindAndApprover([...lines, ...sharesEditedAway(earlier, lines)]);
}

/**
 * Each line's four figures, given the sale's confirmed observations `{ rule, amount, recoveredAmount }`.
 * Where two of them fall on one line they speak of the same rupees, so the larger counts.
 */
export function figuresOfLines(lines, confirmed) {
  const verdicts = confirmed.map(({ rule, amount, recoveredAmount }) => {
    const shares = lines.map((line) => line.shares?.[rule] ?? 0);
    return { breach: apportion(amount, shares), recovered: apportion(recoveredAmount ?? 0, shares) };
  });
  return lines.map(({ kind, approvedBy, approverKey, amount, atStakeAmount }, place) => {
    const recoveries = verdicts.map(({ recovered }) => recovered[place]);
    const breachAmount = Math.max(0, ...verdicts.map(({ breach }) => breach[place]));
    return {
      kind,
      approvedBy,
      approverKey,
      givenAmount: amount,
      atStakeAmount: Math.max(atStakeAmount, breachAmount),
      breachAmount,
      recoveredAmount: Math.min(sum(recoveries), Math.max(breachAmount, ...recoveries)),
    };
  });
}
