export const FIELDS = ['dmsBookings', 'cashTally', 'deliveries', 'ndcCount'];

const UNREAD = { value: null, confidence: 0, box: null };

/** Puts `readings` (`{ value, confidence, box }` by field name) into the shape that callers get. */
export function toAnswer(readings, { warnings, rotation }) {
  const reading = (name) => readings[name] ?? UNREAD;
  const evidence = (name) => ({ confidence: reading(name).confidence, box: reading(name).box });
  return {
    ...Object.fromEntries(FIELDS.map((name) => [name, reading(name).value])),
    confidence: Math.min(...FIELDS.map((name) => reading(name).confidence)),
    reportDate: reading('reportDate').value,
    fields: Object.fromEntries([...FIELDS, 'reportDate'].map((name) => [name, evidence(name)])),
    warnings,
    rotation,
  };
}

export const unreadSheet = (warnings = [], rotation = 0) => toAnswer({}, { warnings, rotation });
