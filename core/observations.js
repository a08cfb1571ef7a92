/** What an observation is: its rules in words, whose turn it is, when it is due, and its life cycle. */
import { DAY_MS } from './days.js';

/** `subject` names the record that has at most one open observation of the rule. */
const RULES = {
  price_variance: {
    sentence: 'The price at delivery may differ from the booking by no more than the threshold.',
    tab: 'Pricing',
  },
  third_party_payment: {
    sentence: 'A car is paid for by its buyer. A payment from anyone else must be explained.',
    subject: 'paymentId',
    tab: 'Pricing',
  },
  unbilled_accessory: {
    sentence: 'Every accessory delivered with the car must be billed.',
    priority: 'standard',
    tab: 'VAS',
  },
  exchange_variance: {
    sentence: "The trade-in's final valuation may differ from the booked one by no more than the threshold.",
    tab: 'Exchange',
  },
  unauthorized_discount: {
    sentence:
      'Every discount needs an approver entitled to give it, and the buffer must stay within its cap.',
    tab: 'Discounts',
  },
  discount_over_limit: {
    sentence: 'A discount may not be more than its scheme allows.',
    tab: 'Discounts',
  },
  hidden_discount: {
    sentence: 'Nothing may be given away outside the discount lines: in the price, in services or in dues.',
    tab: 'Discounts',
  },
  dsr_mismatch: {
    sentence: "The signed DSR must agree with the day's bookings, payments and deliveries.",
    priority: 'standard',
    subject: 'dsrId',
  },
  gate_pass_conflict: {
    sentence: 'A gate pass must belong to exactly one booking, and a car leaves the gate once.',
    subject: 'gatePassId',
  },
  gate_out_without_delivery: {
    sentence: 'A car may leave the gate only after its delivery is recorded.',
  },
  manual: {
    sentence: 'Raised by a person, not by an audit rule.',
    priority: 'standard',
  },
};

export const OBSERVATION_RULES = Object.keys(RULES);
export const DISCOUNT_RULES = ['unauthorized_discount', 'discount_over_limit', 'hidden_discount'];
export const PRIORITIES = ['priority', 'standard'];
export const OBSERVATION_STATUSES = ['open', 'resolved'];
export const OBSERVATION_ORDERS = ['priority', 'oldest', 'newest', 'amount'];
export const OUTCOMES = ['breach', 'recovered', 'justified', 'entry_error'];

export const priorityOf = (rule) => RULES[rule].priority ?? 'priority';
export const ruleSentence = (rule) => RULES[rule].sentence;
export const bookingTabOf = (rule) => RULES[rule].tab;
export const subjectIdOf = (rule, subject) => subject[RULES[rule].subject ?? 'bookingId'];
export const isDiscountRule = (rule) => DISCOUNT_RULES.includes(rule);

/** Whoever spoke last hands the turn to the other role. */
export const turnAfter = (role) => (role === 'tl' ? 'pc' : 'tl');

/** How long an observation of this priority may stay open, in milliseconds. */
export const timeAllowed = (priority, { priorityDueDays, standardDueDays }) =>
  (priority === 'priority' ? priorityDueDays : standardDueDays) * DAY_MS;

/** What a reader compares between two checks of a rule. */
export const figuresOf = ({ expected, actual, amount = null, reasons }) => ({
  expected,
  actual,
  amount,
  reasons,
});

const sameFigures = (one, other) => JSON.stringify(figuresOf(one)) === JSON.stringify(figuresOf(other));

/** A TL who resolved a corrected observation passed the correction, not the breach. */
const settles = (resolved, finding) =>
  !resolved.corrected &&
  (finding.amount ?? 0) <= (resolved.amount ?? 0) &&
  finding.reasonKeys.every((key) => resolved.reasonKeys.includes(key));

/**
 * What a check does, given the earlier observations of one record and rule and its finding, if any:
 * 'raised', 'changed', 'corrected', 'returned' (the breach is back after a correction) or null.
 */
export function effectOfCheck(earlier, finding) {
  const open = earlier.find(({ status }) => status === 'open');
  if (!open) return finding && !earlier.some((resolved) => settles(resolved, finding)) ? 'raised' : null;
  if (!finding) return open.corrected ? null : 'corrected';
  if (open.corrected) return 'returned';
  return sameFigures(open, finding) ? null : 'changed';
}
