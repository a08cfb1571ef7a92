import { createIndex, createTable, reference } from '../schema.js';

const optional = (table) => reference(table, { required: false });

async function createObservations(db) {
  await createTable(db, 'observations', {
    outletId: reference('outlets'),
    bookingId: optional('bookings'),
    dsrId: optional('dsrs'),
    paymentId: 'text',
    gatePassId: 'text',
    // The one of those four that the rule judges. Manual observations have none.
    subjectId: 'text',
    rule: 'text not null',
    priority: 'text not null',
    expected: 'text not null',
    actual: 'text not null',
    amount: 'integer',
    // The amount, or 0: a sort key cannot be null.
    stake: 'integer not null',
    reasons: 'text not null',
    reasonKeys: 'text not null',
    details: 'text',
    status: 'text not null',
    corrected: 'integer not null',
    waitingOn: 'text',
    raisedBy: optional('users'),
    openedAt: 'text not null',
    resolvedBy: optional('users'),
    resolvedAt: 'text',
    secondsToResolve: 'integer',
    outcome: 'text',
    recoveredAmount: 'integer',
    selfResolved: 'integer not null',
    // What the rule last found while this stood resolved, for a reopening to catch up with.
    lastCheck: 'text',
    previousId: optional('observations'),
    superseded: 'integer not null',
    violationId: 'text',
  });
  await createIndex(db, 'observations', ['subjectId', 'rule'], {
    name: 'one_open',
    unique: true,
    where: `status = 'open'`,
  });
  const indexes = [
    ['subjectId', 'seq'],
    ['bookingId', 'seq'],
    ['dsrId', 'seq'],
    ['gatePassId', 'seq'],
    ['outletId', 'seq'],
    ['rule', 'seq'],
    ['priority', 'seq'],
    ['stake', 'seq'],
    ['status', 'seq'],
    ['status', 'priority', 'seq'],
    ['status', 'stake', 'seq'],
    ['status', 'outletId', 'priority', 'waitingOn', 'createdAt'],
    ['resolvedAt'],
  ];
  for (const columns of indexes) await createIndex(db, 'observations', columns);
}

async function createViolations(db) {
  await createTable(db, 'violations', {
    type: 'text not null',
    outletIds: 'text not null',
    raisedFromId: reference('outlets'),
    bookingId: optional('bookings'),
    bookingOutletId: optional('outlets'),
    observationId: `${optional('observations')} unique`,
    raisedBy: reference('users'),
    description: 'text not null',
    status: 'text not null',
  });
  await createIndex(db, 'violations', ['status', 'seq']);
  await createIndex(db, 'violations', ['bookingId', 'seq']);

  await createTable(
    db,
    'violationOutlets',
    { violationId: reference('violations'), outletId: reference('outlets') },
    { frozen: true },
  );
  await createIndex(db, 'violationOutlets', ['violationId', 'outletId'], { unique: true });
}

async function createThreads(db) {
  await createTable(
    db,
    'threadEntries',
    {
      parentType: 'text not null',
      parentId: 'text not null',
      kind: 'text not null',
      userId: optional('users'),
      userRole: 'text',
      text: 'text',
      attachments: 'text not null',
      data: 'text',
      writtenAt: 'text not null',
    },
    { frozen: true },
  );
  await createIndex(db, 'threadEntries', ['parentId', 'seq']);

  await createTable(db, 'readMarks', {
    userId: reference('users'),
    parentId: 'text not null',
    readSeq: 'integer not null',
  });
  await createIndex(db, 'readMarks', ['userId', 'parentId'], { unique: true });
}

export async function up(db) {
  await createObservations(db);
  await createViolations(db);
  await createThreads(db);
}
