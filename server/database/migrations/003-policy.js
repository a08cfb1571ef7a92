import { createIndex, createTable, reference } from '../schema.js';

const superseded = 'integer not null default 0';

export async function up(db) {
  await createTable(db, 'schemes', {
    kind: 'text not null',
    maxAmount: 'integer not null',
    validFrom: 'text not null',
    validTo: 'text',
    model: 'text',
    variant: 'text',
    outletId: reference('outlets', { required: false }),
    needsProof: 'integer not null',
    modelKey: 'text not null',
    searchKey: 'text not null',
    superseded,
  });
  await createIndex(db, 'schemes', ['modelKey']);
  await createIndex(db, 'schemes', ['kind']);
  await createIndex(db, 'schemes', ['validFrom', 'seq']);

  await createTable(db, 'approvers', {
    name: 'text not null',
    title: 'text not null',
    outletIds: 'text not null',
    limit: 'integer not null',
    validFrom: 'text',
    validTo: 'text',
    searchKey: 'text not null',
    superseded,
  });

  await createTable(db, 'prices', {
    model: 'text not null',
    variant: 'text not null',
    exShowroom: 'integer not null',
    validFrom: 'text not null',
    modelKey: 'text not null',
    variantKey: 'text not null',
    searchKey: 'text not null',
    superseded,
  });
  await createIndex(db, 'prices', ['modelKey', 'variantKey', 'validFrom']);
}
