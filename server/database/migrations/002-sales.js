import { isPostgres } from '../dialect.js';
import { createIndex, createTable, reference, runStatements } from '../schema.js';

/** A trigram index over `searchText`, so that a substring is found without reading every booking. */
function indexForSearch(db) {
  if (isPostgres(db)) {
    return runStatements(
      db,
      'create extension if not exists pg_trgm',
      'create index bookings_search on bookings using gin ("searchText" gin_trgm_ops)',
    );
  }
  const add = 'insert into bookingSearch (rowid, searchText) values (new.seq, new.searchText);';
  return runStatements(
    db,
    `create virtual table bookingSearch using fts5
       (searchText, content = bookings, content_rowid = seq, tokenize = 'trigram case_sensitive 1')`,
    `create trigger bookings_search_add after insert on bookings begin ${add} end`,
    `create trigger bookings_search_change after update of searchText on bookings begin
       insert into bookingSearch (bookingSearch, rowid, searchText) values ('delete', old.seq, old.searchText);
       ${add}
     end`,
    'create index bookings_search on bookings (searchText)',
  );
}

async function createBookings(db) {
  await createTable(db, 'bookings', {
    outletId: reference('outlets'),
    bookingNo: 'text not null',
    bookingKey: 'text not null',
    bookingDate: 'text not null',
    customerName: 'text not null',
    model: 'text not null',
    modelKey: 'text not null',
    variant: 'text not null',
    vin: 'text',
    chassisNo: 'text',
    searchText: 'text not null',
    pcId: reference('users'),
    status: 'text not null',
    deliveryDate: 'text',
    ndcDate: 'text',
    gateOutAt: 'text',
    verified: 'integer not null default 0',
    revision: 'integer not null',
    updatedAt: 'text not null',
    cancelReason: 'text',
    bufferDiscountMax: 'integer not null',
    priceLines: 'text not null',
    discountLines: 'text not null',
    vasLines: 'text not null',
    exchange: 'text',
    audit: 'text',
  });
  await createIndex(db, 'bookings', ['outletId', 'bookingKey'], { unique: true });
  await createIndex(db, 'bookings', ['outletId', 'seq']);
  await createIndex(db, 'bookings', ['outletId', 'status', 'seq']);
  for (const column of ['status', 'modelKey']) await createIndex(db, 'bookings', [column, 'seq']);
  for (const column of ['vin', 'chassisNo']) await createIndex(db, 'bookings', [column]);
  for (const day of ['bookingDate', 'deliveryDate', 'ndcDate']) {
    await createIndex(db, 'bookings', ['outletId', day]);
    await createIndex(db, 'bookings', [day]);
  }
  await indexForSearch(db);

  await createTable(
    db,
    'bookingRevisions',
    {
      bookingId: reference('bookings'),
      revision: 'integer not null',
      action: 'text not null',
      reason: 'text',
      userId: reference('users'),
      booking: 'text not null',
    },
    { frozen: true },
  );
  await createIndex(db, 'bookingRevisions', ['bookingId', 'revision'], { unique: true });
}

async function createPayments(db) {
  await createTable(db, 'payments', {
    bookingId: reference('bookings'),
    outletId: reference('outlets'),
    amount: 'integer not null',
    payerName: 'text not null',
    thirdParty: 'integer not null',
    mode: 'text not null',
    paidOn: 'text not null',
    refund: 'integer not null',
    recordedBy: reference('users'),
    voidedAt: 'text',
    voidedBy: reference('users', { required: false }),
    voidReason: 'text',
  });
  await createIndex(db, 'payments', ['bookingId', 'seq']);
  await createIndex(db, 'payments', ['outletId', 'seq']);
  await createIndex(db, 'payments', ['outletId', 'paidOn']);
  await createIndex(db, 'payments', ['paidOn']);
}

async function createProofUses(db) {
  await createTable(db, 'proofUses', {
    proofKey: 'text not null',
    bookingId: reference('bookings'),
    current: 'integer not null',
  });
  await createIndex(db, 'proofUses', ['proofKey', 'seq']);
  await createIndex(db, 'proofUses', ['bookingId']);
}

export async function up(db) {
  await createBookings(db);
  await createPayments(db);
  await createProofUses(db);
}
