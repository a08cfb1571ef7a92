import { createIndex, createTable, reference } from '../schema.js';

/** Rows with the same `scopeKey` speak of the same thing, so the later one takes over from the earlier. */
async function createList(db, name, columns) {
  await createTable(db, name, {
    ...columns,
    scopeKey: 'text not null',
    searchKey: 'text not null',
    withdrawn: 'integer not null default 0',
    batchId: reference('setUpBatches', { required: false }),
  });
  await createIndex(db, name, ['scopeKey', 'validFrom']);
  await createIndex(db, name, ['searchKey', 'seq']);
  await createIndex(db, name, ['validFrom']);
}

export async function up(db) {
  await createTable(
    db,
    'setUpBatches',
    { list: 'text not null', source: 'text not null', rowCount: 'integer not null' },
    { frozen: true },
  );

  await createList(db, 'schemes', {
    kind: 'text not null',
    maxAmount: 'integer not null',
    validFrom: 'text not null',
    validTo: 'text',
    model: 'text',
    variant: 'text',
    outletId: reference('outlets', { required: false }),
    needsProof: 'integer not null',
    modelKey: 'text not null',
  });
  await createIndex(db, 'schemes', ['modelKey']);
  await createIndex(db, 'schemes', ['kind', 'withdrawn']);

  await createList(db, 'approvers', {
    name: 'text not null',
    title: 'text not null',
    outletIds: 'text not null',
    limit: 'integer not null',
    validFrom: 'text',
    validTo: 'text',
  });

  await createList(db, 'prices', {
    model: 'text not null',
    variant: 'text not null',
    exShowroom: 'integer not null',
    validFrom: 'text not null',
    modelKey: 'text not null',
  });
  await createIndex(db, 'prices', ['modelKey']);

  // Derived by the audit: one narrow row a booking, so that a report never reads the bookings themselves.
  await createTable(db, 'reportedSales', {
    bookingId: `${reference('bookings')} unique`,
    outletId: reference('outlets'),
    day: 'text not null',
    model: 'text not null',
    modelKey: 'text not null',
    bufferDiscountMax: 'integer not null',
    lines: 'text not null',
    flagged: 'integer not null',
  });
  await createIndex(db, 'reportedSales', ['day', 'seq', 'outletId', 'flagged', 'modelKey']);
}
