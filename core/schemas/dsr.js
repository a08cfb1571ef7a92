import { z } from 'zod';
import { byField, DSR_STATUSES, READ_FIELDS } from '../dsr.js';
import { inPaise } from '../money.js';
import {
  count,
  day,
  flag,
  id,
  listQuery,
  longText,
  mediaKey,
  money,
  oneOf,
  optional,
  reason,
  text,
} from './fields.js';

export const newDsr = z.object({ id: id.optional(), outletId: id, reportDate: day, imageKey: mediaKey });
export const dsrCapture = newDsr.omit({ id: true });
export const dsrPhoto = newDsr.pick({ imageKey: true });
export const dsrDateChange = newDsr.pick({ reportDate: true });

export const dsrSubmission = z.object({
  extracted: z.object(
    byField((field) => (field === 'cashTally' ? money : count())),
    'Give the four values',
  ),
  confirmed: z.array(oneOf(READ_FIELDS)).default([]),
  note: optional(longText()),
  // The photo that the values were checked against, so that a retake elsewhere is noticed.
  imageKey: mediaKey.optional(),
});

export const dsrApproval = z.object({
  // The system values that the TL saw, so that approval raises what the screen said it would.
  system: z
    .object(byField(() => z.number()))
    .transform(inPaise)
    .optional(),
});

export const dsrRejection = z.object({ reason });

export const dsrQuery = listQuery({
  outletId: id,
  status: oneOf(DSR_STATUSES),
  reportDate: day,
  from: day,
  to: day,
  unfinished: flag,
});

export const dsrPictureQuery = z.object({ field: oneOf(READ_FIELDS).optional() });
export const dsrSheetQuery = z.object({ outletId: id.optional() });
export const dsrGridQuery = dsrSheetQuery.extend({ to: day.optional(), days: count(1, 31).default(7) });
export const dsrAccuracyQuery = z.object({ days: count(1, 366).default(30) });

export const wordingQuery = listQuery({ outletId: id });

export const newWording = z.object({
  id: id.optional(),
  outletId: id,
  field: oneOf(READ_FIELDS),
  text: text(60, 'Type the label as it is printed').refine(
    (label) => /\p{L}.*\p{L}/u.test(label),
    'A label needs at least two letters',
  ),
});
