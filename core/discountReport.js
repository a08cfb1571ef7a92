/** The discount report's words, shared by its calls, screens and exports. */
import { DISCOUNT_KINDS } from './sale.js';

/** What was given outside the discount lines: a price below the list, unbilled cover, or dues let go. */
export const HIDDEN_KIND = 'hidden';
export const REPORT_KINDS = [...DISCOUNT_KINDS, HIDDEN_KIND];

export const NO_APPROVER = 'No approver';

export const FIGURES = {
  givenAmount: 'Discount given',
  atStakeAmount: 'At stake',
  breachAmount: 'Confirmed as breach',
  recoveredAmount: 'Recovered',
};

/** Each way to split the figures: its list in the report, and the filter that keeps to one of its groups. */
export const GROUPINGS = [
  { title: 'Outlet', list: 'byOutlet', filter: 'outletId' },
  { title: 'Model', list: 'byModel', filter: 'model' },
  { title: 'Kind', list: 'byKind', filter: 'kind' },
  { title: 'Approver', list: 'byApprover', filter: 'approver' },
];
