import { z } from 'zod';
import { chassisNo, flag, id, instant, listQuery, mediaKey, oneOf, optional, text, vin } from './fields.js';

const MATCH_STATUSES = ['matched', 'unmatched', 'conflict'];

/** Only this many pages of a PDF are read. */
export const PAGES_READ = 10;

export const newGatePass = z.object({ id: id.optional(), outletId: id, fileKey: mediaKey });

/** A value that is left out stays as it was read. */
export const gatePassConfirmation = z.object({
  vin: optional(vin),
  chassisNo: optional(chassisNo),
  gateOutAt: instant,
  customerName: optional(text()),
});

export const gatePassQuery = listQuery({
  outletId: id,
  bookingId: id,
  matchStatus: oneOf(MATCH_STATUSES),
  confirmed: flag,
});
