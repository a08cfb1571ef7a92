/** The Daily Sales Report: its four figures, and what a reading asks of the person who submits it. */
import { rupees } from './money.js';

export const DSR_FIELDS = ['dmsBookings', 'cashTally', 'deliveries', 'ndcCount'];
export const READ_FIELDS = [...DSR_FIELDS, 'reportDate'];
export const DSR_STATUSES = ['draft', 'pending_review', 'approved', 'rejected'];

const CONFIDENT = 0.8;

/** The width over the height of the crop that is shown beside a value. */
export const CROP_SHAPE = 2.75;

/** How the system arrives at its own figures. */
export const SYSTEM_DEFINITIONS = {
  dmsBookings: 'Bookings dated this day, including any cancelled later.',
  cashTally: 'Cash payments less cash refunds dated this day. Voided entries do not count.',
  deliveries: 'Cars whose delivery date is this day.',
  ndcCount: 'Deliveries whose no dues certificate is dated this day.',
};

export const byField = (valueOf) => Object.fromEntries(DSR_FIELDS.map((field) => [field, valueOf(field)]));

/** A figure in words. The cash tally is in paise. */
export const formatFigure = (field, value) => (field === 'cashTally' ? rupees(value) : String(value));

export const wasRead = (reading, field) => (reading?.[field] ?? null) !== null;

export const isConfident = (reading, field) =>
  wasRead(reading, field) && reading.fields[field].confidence >= CONFIDENT;

/** The yellow fields. With no reading at all, that is every one. */
export const doubtfulFields = (reading) => DSR_FIELDS.filter((field) => !isConfident(reading, field));

/** Fields where the person put something other than what was read. */
export const editedFields = (reading, values) =>
  DSR_FIELDS.filter((field) => wasRead(reading, field) && values[field] !== reading[field]);

/** Edits of a confident reading, which need a note. */
export const overruledFields = (reading, values) =>
  editedFields(reading, values).filter((field) => isConfident(reading, field));

/** What became of each field's reading: `unread`, `kept`, `corrected` while yellow, or `overruled` though clear. */
export const readingOutcomes = (reading, values) =>
  byField((field) => {
    if (!wasRead(reading, field)) return 'unread';
    if (values[field] === reading[field]) return 'kept';
    return isConfident(reading, field) ? 'overruled' : 'corrected';
  });

export const differingFields = (values, system) =>
  DSR_FIELDS.filter((field) => values[field] !== system[field]);

/** What stands in the way of a submission, as `{ path: message }`. */
export function submissionProblems(reading, { extracted, confirmed, note }) {
  const problems = {};
  for (const field of doubtfulFields(reading)) {
    if (!confirmed.includes(field))
      problems[`confirmed.${field}`] = 'Check this against the sheet and confirm it';
  }
  if (overruledFields(reading, extracted).length > 0 && !note?.trim()) {
    problems.note = 'Say why you changed a value that was read clearly';
  }
  return problems;
}
