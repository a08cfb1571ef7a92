import { isPostgres } from '../dialect.js';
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
    lastEntryAt: 'text',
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
}

async function indexObservations(db) {
  const index = (columns, options) => createIndex(db, 'observations', columns, options);
  await index(['subjectId', 'rule'], { name: 'one_open', unique: true, where: `status = 'open'` });
  for (const column of ['subjectId', 'bookingId', 'dsrId', 'gatePassId', 'paymentId']) {
    await index([column], { where: `"${column}" is not null` });
  }
  await index(['lastEntryAt', 'outletId'], { name: 'news' });
  await index(['status', 'priority', 'openedAt', 'outletId', 'rule'], { name: 'in_time' });
  await index(['resolvedAt', 'outletId', 'rule', 'outcome', 'secondsToResolve', 'recoveredAmount'], {
    name: 'resolved',
    where: '"resolvedAt" is not null',
  });

  const run = ['status', 'outletId', 'rule', 'priority'];
  const tested = ['waitingOn', 'openedAt', 'outcome', 'corrected'];
  await index([...run, 'seq', ...tested], { name: 'runs_by_arrival' });
  await index([...run, 'stake', 'seq', ...tested], { name: 'runs_by_stake' });

  const orders = { arrival: ['seq'], priority: ['priority', 'seq'], stake: ['stake', 'seq'] };
  for (const [name, order] of Object.entries(orders)) {
    await index(['status', ...order, 'outletId'], { name: `in_${name}_order` });
    // PostgreSQL does not stop at the head of each run, so it gets more indexes that are already in order.
    if (isPostgres(db)) await index([...order, 'outletId', 'status']);
  }
  if (isPostgres(db)) for (const column of ['outletId', 'rule']) await index([column, 'seq']);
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
  await indexObservations(db);
  await createViolations(db);
  await createThreads(db);
}
