import { z } from 'zod';
import {
  OBSERVATION_ORDERS,
  OBSERVATION_RULES,
  OBSERVATION_STATUSES,
  OUTCOMES,
  PRIORITIES,
} from '../observations.js';
import { anyText, count, flag, id, listQuery, longText, money, oneOf, optional, text } from './fields.js';
import { commentText, entrySeq } from './threads.js';

export const newObservation = z
  .object({
    id: id.optional(),
    bookingId: optional(id),
    dsrId: optional(id),
    priority: oneOf(PRIORITIES).default('standard'),
    description: longText('Say what you saw'),
    expected: optional(text()),
    actual: optional(text()),
    amount: optional(money),
  })
  .refine(({ bookingId, dsrId }) => Boolean(bookingId) !== Boolean(dsrId), {
    path: ['bookingId'],
    message: 'Name one booking or one DSR',
  });

export const resolution = z
  .object({
    comment: commentText,
    outcome: optional(oneOf(OUTCOMES)),
    recoveredAmount: optional(money),
    /** The last thread entry that the TL saw. Figures that changed after it are not resolved unseen. */
    seenSeq: entrySeq.optional(),
  })
  .refine(({ outcome, recoveredAmount }) => outcome !== 'recovered' || recoveredAmount > 0, {
    path: ['recoveredAmount'],
    message: 'Enter the amount recovered',
  })
  .refine(({ outcome, recoveredAmount }) => outcome === 'recovered' || !recoveredAmount, {
    path: ['recoveredAmount'],
    message: 'An amount goes only with the outcome "recovered"',
  });

export const reopening = z.object({ comment: commentText });

export const observationQuery = listQuery({
  outletId: id,
  bookingId: id,
  dsrId: id,
  paymentId: id,
  gatePassId: id,
  status: oneOf(OBSERVATION_STATUSES),
  priority: oneOf(PRIORITIES),
  rule: oneOf(OBSERVATION_RULES),
  outcome: oneOf(OUTCOMES),
  corrected: flag,
  waitingOnMe: flag,
  unread: flag,
  overdue: flag,
  q: anyText(),
  order: oneOf(OBSERVATION_ORDERS),
});

export const summaryQuery = z.object({ outletId: id.optional(), days: count(1, 366).default(30) });

export const homeQuery = z.object({ outletId: id.optional() });
