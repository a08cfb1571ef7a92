import { sql } from 'kysely';
import { observationRules, observationStatuses, priorities } from '#core/observations.js';
import { isPostgres } from '../database/dialect.js';
import { bookingPage, mentions } from './bookings.js';
import { isOverdue, observations } from './observations.js';
import { ownOutlets } from './outlets.js';
import { encode } from './table.js';
import { newsSince, unreadEntries } from './threads.js';

/** A search that matches no more bookings than this starts from them. A wider one tests row by row. */
export const FEW_BOOKINGS = 100;

const ORDERS = {
  // "priority" sorts before "standard".
  priority: { by: ['priority'], direction: 'asc' },
  oldest: { direction: 'asc' },
  newest: { direction: 'desc' },
  amount: { by: ['stake'], direction: 'desc' },
};

/** Neither database takes an empty list. */
const idsOf = (records) => ['', ...records.map(({ id }) => id)];

async function searchFor(context, q) {
  const { items, next } = await bookingPage(context, { q, limit: FEW_BOOKINGS });
  if (!next) return { index: 'bookingId', test: (eb) => eb('bookingId', 'in', idsOf(items)) };
  const booking = (eb) =>
    eb.selectFrom('bookings').select('id').whereRef('id', '=', 'observations.bookingId');
  return { test: (eb) => eb.exists(booking(eb).where(mentions(q))) };
}

/** The index that leads straight to the few rows wanted, if the filters have one. */
function shortcutFor({ unread, ...filters }, search) {
  const record = ['bookingId', 'dsrId', 'gatePassId', 'paymentId'].find((column) => filters[column]);
  return record ?? search?.index ?? (unread ? 'news' : undefined);
}

/**
 * Told every value of an index's leading columns, SQLite reads only the head of each run of them, so a page
 * costs the same however many rows there are. Its planner does not count on that, so the index is named.
 */
function startFrom({ db }, shortcut, order) {
  if (isPostgres(db)) return db.selectFrom('observations');
  const using = (index) => db.selectFrom(sql`observations indexed by ${sql.id(`observations_${index}`)}`);
  if (shortcut) return using(shortcut);
  return using(order === 'amount' ? 'by_stake' : 'by_arrival')
    .where('status', 'in', observationStatuses)
    .where('priority', 'in', priorities)
    .where('rule', 'in', observationRules);
}

export async function observationPage(context, thresholds, query) {
  const { after, limit, order = 'newest', q, waitingOnMe, unread, overdue, ...filters } = query;
  const search = q?.trim() ? await searchFor(context, q.trim()) : undefined;
  const tests = [
    (eb) => eb.and(encode(filters)),
    waitingOnMe && ((eb) => eb.and({ status: 'open', waitingOn: context.user.role })),
    overdue && ((eb) => isOverdue(eb, context.now, thresholds)),
    unread && ((eb) => eb('lastEntryAt', '>', newsSince(context.now))),
    unread && ((eb) => eb.exists(unreadEntries(eb, context, 'observations.id').select('id'))),
    search?.test,
  ];
  const own = startFrom(context, shortcutFor(query, search), order)
    .selectAll()
    .where('outletId', 'in', idsOf(await ownOutlets(context)));
  const narrowed = tests.filter(Boolean).reduce((rows, test) => rows.where(test), own);
  return observations.page(narrowed, { after, limit, ...ORDERS[order] });
}
