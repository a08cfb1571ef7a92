import { sql } from 'kysely';
import { seesEveryOutlet } from '#core/access.js';
import { searchTextOf } from '#core/sale.js';
import { matchKey } from '#core/text.js';
import { isPostgres } from '../database/dialect.js';
import { among, prepared } from '../database/prepared.js';
import { searched } from './bookingSearch.js';
import { pageOf } from './paging.js';
import { table } from './table.js';

export const bookings = table('bookings', {
  entity: 'booking',
  json: ['priceLines', 'discountLines', 'vasLines', 'exchange', 'audit'],
  flags: ['verified'],
  unlogged: ['bookingKey', 'modelKey', 'searchText', 'updatedAt', 'cancelReason'],
  belongsTo: ({ outletId, id }) => ({ outletId, bookingId: id }),
});

/** The columns that a booking is looked up by, derived from what was typed. */
export const lookupKeys = ({ bookingNo, customerName, model, vin }) => ({
  bookingKey: matchKey(bookingNo),
  modelKey: matchKey(model),
  searchText: searchTextOf({ bookingNo, customerName, vin }),
});

/** A booking without its derived columns. */
export const asEntered = ({ seq, bookingKey, modelKey, searchText, audit, ...booking }) => booking;

export { mentions } from './bookingSearch.js';

/** The audit is the largest column, and a list needs it only to judge an exchange. */
const LISTED = [
  ...['seq', 'id', 'outletId', 'bookingNo', 'bookingDate', 'customerName', 'model', 'variant', 'vin'],
  ...['chassisNo', 'pcId', 'status', 'deliveryDate', 'ndcDate', 'gateOutAt', 'verified', 'revision'],
  ...['cancelReason', 'bufferDiscountMax', 'priceLines', 'discountLines', 'vasLines', 'exchange'],
  ...['createdAt', 'updatedAt', sql`case when exchange is not null then audit end`.as('audit')],
];

/** Newest first: by arrival or, over a range of booking dates, by those, which is how the index holds them. */
export async function bookingPage(
  context,
  { after, limit, q, from, to, model, ...filters },
  columns = LISTED,
) {
  const { db, user } = context;
  const filtered = bookings
    .visible(context, { ...filters, modelKey: model && matchKey(model) })
    .clearSelect()
    .select(columns)
    .$if(Boolean(from), (narrowed) => narrowed.where('bookingDate', '>=', from))
    .$if(Boolean(to), (narrowed) => narrowed.where('bookingDate', '<=', to));
  if (!q) return bookings.page(filtered, { after, limit, by: from || to ? ['bookingDate'] : [] });

  const ownOutletIds = seesEveryOutlet(user) ? [] : user.outletIds;
  const { query, keys } = searched(db, filtered, q, filters.outletId ? [filters.outletId] : ownOutletIds);
  const whole = isPostgres(db) && db.selectFrom('bookings').select(columns);
  const { items, next } = await pageOf(query, { keys, direction: 'desc', after, limit, whole });
  return { items: items.map(({ rowid, ...row }) => bookings.decode(row)), next };
}

export const bookingNumbered = (context, outletId, bookingNo) =>
  bookings.first(bookings.visible(context, { outletId, bookingKey: matchKey(bookingNo) }));

/** Whether any payment, observation or other record hangs on the booking. Each writes to its Timeline. */
export async function hasDependents({ db }, bookingId) {
  const others = db
    .selectFrom('timeline')
    .where('bookingId', '=', bookingId)
    .where('entity', '!=', 'booking');
  return Boolean(await others.select('id').limit(1).executeTakeFirst());
}

const openCounts = prepared((db, { bookingIds }) =>
  db
    .selectFrom('observations')
    .select(['bookingId', ({ fn }) => fn.countAll().filterWhere('status', '=', 'open').as('count')])
    .where(among(db, 'bookingId', bookingIds))
    .groupBy('bookingId'),
);

/** How many open observations each of these bookings has, by id. */
export const openObservationCounts = async ({ db }, bookingIds) =>
  new Map((await openCounts(db, { bookingIds })).map(({ bookingId, count }) => [bookingId, count]));

const setAudit = prepared((db, { id, audit }) =>
  db.updateTable('bookings').set({ audit }).where('id', '=', id),
);

/** What the audit worked out is derived, not a change that someone made, so it has no Timeline entry. */
export const keepAudit = ({ db }, id, audit) => setAudit(db, { id, audit });

/** Yields the cars sold `since` a day that have an open observation under one of `rules`. */
export async function* bookingsObserved({ db }, rules, since = '') {
  const openCount = (eb) =>
    eb
      .selectFrom('observations')
      .select(({ fn }) =>
        fn
          .countAll()
          .filterWhere('observations.status', '=', 'open')
          .filterWhere('rule', 'in', rules)
          .as('count'),
      )
      .whereRef('bookingId', '=', 'bookings.id');
  yield* await db
    .selectFrom('bookings')
    .select(['id', 'outletId', 'model', 'modelKey', 'variant', 'status', 'bookingDate', 'deliveryDate'])
    .where((eb) => eb('bookingDate', '>=', since).or('deliveryDate', '>=', since))
    .where(openCount, '>', 0)
    .execute();
}
