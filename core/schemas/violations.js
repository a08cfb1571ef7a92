import { z } from 'zod';
import { VIOLATION_STATUSES, VIOLATION_TYPES } from '../violations.js';
import { flag, id, listQuery, longText, oneOf, optional } from './fields.js';
import { commentText } from './threads.js';

const MAX_OUTLETS = 10;

export const newViolation = z.object({
  id: id.optional(),
  type: oneOf(VIOLATION_TYPES),
  outletIds: z
    .array(id, 'Choose an outlet')
    .min(1, 'Choose an outlet')
    .max(MAX_OUTLETS, `Name at most ${MAX_OUTLETS} outlets`),
  description: longText('Say what happened'),
  bookingId: optional(id),
});

export const violationMove = z.object({ status: oneOf(VIOLATION_STATUSES), comment: optional(commentText) });

export const violationQuery = listQuery({
  outletId: id,
  bookingId: id,
  observationId: id,
  type: oneOf(VIOLATION_TYPES),
  status: oneOf(VIOLATION_STATUSES),
  undecided: flag,
});
