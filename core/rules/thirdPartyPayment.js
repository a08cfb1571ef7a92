import { formatDay } from '../days.js';
import { rupees } from '../money.js';
import { findingOf } from './finding.js';

/** Money comes from, and goes back to, the customer. This rule judges one payment at a time. */
export function thirdPartyPayment({ customerName }, payment) {
  if (!payment.thirdParty || payment.voidedAt) return [];
  const { amount, payerName, paidOn, refund } = payment;
  const [heading, verb] = refund ? ['Refunded to', 'refunded to'] : ['Paid by', 'paid by'];
  const moved = `${rupees(amount)} was ${verb} ${payerName} on ${formatDay(paidOn)}`;
  return findingOf('third_party_payment', {
    expected: `${heading} ${customerName}`,
    actual: `${heading} ${payerName}`,
    amount,
    reasons: [{ key: 'third_party', text: `${moved}. The customer is ${customerName}.` }],
  });
}
