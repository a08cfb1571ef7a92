import { z } from 'zod';
import { DEFAULT_TIME_ZONE, isTimeZone } from '../days.js';
import { count, id, listQuery, money, text } from './fields.js';

const timeZone = text().refine(isTimeZone, 'Enter a time zone, such as Asia/Kolkata');
const outletFields = z.object({ name: text(), code: text(40), timeZone });

export const newOutlet = outletFields.extend({
  id: id.optional(),
  timeZone: timeZone.default(DEFAULT_TIME_ZONE),
});
export const outletChange = outletFields.partial();

export const networkChange = z.object({ name: text() });

const PERCENT = 'Enter a percentage from 0 to 100';
const percent = z
  .union([z.number(), text(10, PERCENT).transform(Number)], PERCENT)
  .pipe(z.number(PERCENT).min(0, PERCENT).max(100, PERCENT));

export const thresholdsChange = z
  .object({
    priceVarianceAbs: money,
    exchangeVariancePct: percent,
    bufferDiscountMax: money,
    bookingProtectionDays: count(0, 365),
    priorityDueDays: count(1, 365),
    standardDueDays: count(1, 365),
  })
  .partial();

export const timelineQuery = listQuery({ entity: text(), entityId: id, outletId: id });
