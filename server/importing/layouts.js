/** The columns of each list that can be imported, and the other headings that people give them. */
import { newPrice, newScheme } from '#core/schemas/policy.js';

/** "Max. Amount (₹)" and "maxAmount" are the same heading. */
const headingKey = (text) =>
  text
    .toLowerCase()
    .replace(/\([^()]*\)|\b(?:in )?(?:rs|inr|rupees)\b|\bin ₹/g, '')
    .replace(/[^a-z]/g, '');

function column(key, title, type, { required = false, also = '' } = {}) {
  const headings = new Set([key, title, ...also.split(',')].map(headingKey).filter(Boolean));
  return { key, title, type, required, headings };
}

const model = (required) =>
  column('model', 'Model', 'text', { required, also: 'model name, car model, car' });
const variant = (required) => column('variant', 'Variant', 'text', { required, also: 'variant name, trim' });
const validFrom = column('validFrom', 'Valid from', 'day', {
  required: true,
  also: 'from, from date, start, start date, first day, effective from, effective date, w.e.f.',
});

export const LAYOUTS = {
  schemes: {
    schema: newScheme,
    amountKey: 'maxAmount',
    columns: [
      column('kind', 'Kind', 'kind', {
        required: true,
        also: 'type, discount kind, discount type, scheme kind, scheme type',
      }),
      column('maxAmount', 'Max amount', 'money', {
        required: true,
        also: 'amount, maximum amount, maximum, max, max discount, maximum discount, cap, limit',
      }),
      validFrom,
      column('validTo', 'Valid to', 'day', {
        also: 'to, to date, end, end date, last day, valid till, valid until, valid up to, effective to, expiry, expiry date',
      }),
      model(false),
      variant(false),
      column('outletId', 'Outlet', 'outlet', { also: 'outlet code, outlet name, branch, showroom' }),
      column('needsProof', 'Needs proof', 'flag', { also: 'proof, proof needed, proof required' }),
    ],
  },
  prices: {
    schema: newPrice,
    amountKey: 'exShowroom',
    columns: [
      model(true),
      variant(true),
      column('exShowroom', 'Ex-showroom', 'money', {
        required: true,
        also: 'ex-showroom price, price, list price, amount',
      }),
      validFrom,
    ],
  },
};

export function columnHeaded({ columns }, heading) {
  const key = headingKey(heading);
  return columns.find(({ headings }) => headings.has(key));
}

/** Whether two rows for the same car and first day also say the same. */
export const sameTerms = (one, other) =>
  ['maxAmount', 'exShowroom', 'validTo', 'needsProof'].every((field) => one[field] === other[field]);
