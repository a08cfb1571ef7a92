import { z } from 'zod';
import { FIGURES, REPORT_KINDS } from '../discountReport.js';
import { limits } from '../limits.js';
import { DISCOUNT_KINDS } from '../sale.js';
import { anyText, day, flag, id, listQuery, money, oneOf, optional, reason, text } from './fields.js';

const SET_UP_STATUSES = ['in_force', 'upcoming', 'ended', 'superseded', 'withdrawn'];

const endsAfterItStarts = [
  ({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo,
  { path: ['validTo'], message: 'The last day cannot be before the first' },
];

export const newScheme = z
  .object({
    id: id.optional(),
    kind: oneOf(DISCOUNT_KINDS),
    maxAmount: money,
    validFrom: day,
    validTo: optional(day),
    model: optional(text()),
    variant: optional(text()),
    outletId: optional(id),
    needsProof: optional(z.boolean('Answer yes or no')),
  })
  .refine(...endsAfterItStarts);

export const newApprover = z
  .object({
    id: id.optional(),
    name: text(),
    title: text(),
    outletIds: z.array(id, 'Choose at least one outlet').min(1, 'Choose at least one outlet').max(1000),
    limit: money,
    validFrom: optional(day),
    validTo: optional(day),
  })
  .refine(...endsAfterItStarts);

export const newPrice = z.object({
  id: id.optional(),
  model: text(),
  variant: text(),
  exShowroom: money,
  validFrom: day,
});

export const ending = z.object({ validTo: day });
export const withdrawal = z.object({ reason });

const month = z.string('Choose a month').regex(/^[2-9]\d{3}-(0[1-9]|1[0-2])$/, 'Write a month as 2027-01');

/** A change gives one of last month's schemes a new amount, or leaves it out. */
export const carriedChange = z.object({ id, maxAmount: money.optional(), leaveOut: z.boolean().optional() });
export const carryForward = z.object({
  month,
  changes: z.array(carriedChange).max(limits.importRows).default([]),
});

export const previewQuery = z.object({ preview: flag.default(false) });
export const formatQuery = z.object({ format: oneOf(['xlsx', 'csv']).default('xlsx') });
export const policyQuery = z.object({ outletId: id });

const listFilters = { q: anyText(), status: oneOf(SET_UP_STATUSES) };

export const schemeQuery = listQuery({ ...listFilters, kind: oneOf(DISCOUNT_KINDS), outletId: id });
export const approverQuery = listQuery({ ...listFilters, outletId: id });
export const priceQuery = listQuery(listFilters);

const reportFilters = {
  from: day,
  to: day,
  outletId: id,
  model: text(),
  kind: oneOf(REPORT_KINDS),
  approver: text(),
  figure: oneOf(Object.keys(FIGURES)),
  fullBuffer: flag,
};

export const reportQuery = z.object(reportFilters).partial();
export const reportExportQuery = reportQuery.extend(formatQuery.shape);
export const reportBookingsQuery = listQuery(reportFilters);
