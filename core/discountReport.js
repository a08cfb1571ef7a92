/** The discount report's words, shared by its screens and its exports. */
import { DISCOUNT_KINDS } from './sale.js';

/** What was given outside the discount lines: a price below the list, unbilled cover, or dues let go. */
export const HIDDEN_KIND = 'hidden';
export const REPORT_KINDS = [...DISCOUNT_KINDS, HIDDEN_KIND];

export const FIGURES = {
  givenAmount: 'Discount given',
  atStakeAmount: 'At stake',
  breachAmount: 'Confirmed as breach',
  recoveredAmount: 'Recovered',
};

/** Each way to split the figures, with the query parameter that keeps to one of its groups. */
export const GROUPINGS = { outlet: 'outletId', model: 'model', kind: 'kind', approver: 'approver' };
