import { isPostgres } from '../dialect.js';
import { createIndex, createTable, reference, runStatements } from '../schema.js';

/** Trigrams find a text of three characters or more, and single characters and pairs a shorter one. */
const POSTGRES_SEARCH = [
  'create extension if not exists pg_trgm',
  'create index bookings_search on bookings using gin ("searchText" gin_trgm_ops) with (gin_pending_list_limit = 256)',
  // A common text is found sooner by reading newest first, and this spares reading the bookings themselves.
  'create index bookings_search_in_order on bookings (seq) include ("outletId", status, "searchText")',
  `create function short_grams(whole text) returns text[] language sql immutable strict parallel safe cost 500 as
     $$ select array(select substr(whole, place, size)
                     from generate_series(1, length(whole)) place, generate_series(1, 2) size) $$`,
  'create index bookings_short_search on bookings using gin (short_grams("searchText")) with (gin_pending_list_limit = 256)',
];

/** With a line break around each character, one or two characters make a trigram too. */
const SPACED = `(with recursive built (place, text) as (
    select 1, char(10)
    union all select place + 1, text || substr(new.searchText, place, 1) || char(10)
      from built where place <= length(new.searchText))
  select text from built order by place desc limit 1)`;

const INDEX_NEW_ROW = `insert or replace into bookingSearch (rowid, whole, spaced, outlet)
  values (new.seq, new.searchText, ${SPACED}, substr(new.outletId, 1, 3));`;

const SQLITE_SEARCH = [
  `create virtual table bookingSearch using fts5
     (whole, spaced, outlet, content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1')`,
  `create trigger bookings_search_add after insert on bookings begin ${INDEX_NEW_ROW} end`,
  `create trigger bookings_search_change after update of searchText, outletId on bookings
     begin ${INDEX_NEW_ROW} end`,
];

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
  const whenSet = (column) => ({ where: `"${column}" is not null` });
  for (const column of ['vin', 'chassisNo']) await createIndex(db, 'bookings', [column], whenSet(column));
  for (const day of ['bookingDate', 'deliveryDate', 'ndcDate']) {
    const options = day === 'bookingDate' ? {} : whenSet(day);
    await createIndex(db, 'bookings', ['outletId', day, 'seq'], options);
    await createIndex(db, 'bookings', [day, 'seq'], options);
  }
  await runStatements(db, ...(isPostgres(db) ? POSTGRES_SEARCH : SQLITE_SEARCH));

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
  await createIndex(db, 'payments', ['bookingId', 'outletId', 'seq']);
  await createIndex(db, 'payments', ['outletId', 'seq']);
  await createIndex(db, 'payments', ['outletId', 'paidOn', 'seq']);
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
