import { sql } from 'kysely';
import { can, seesEveryOutlet } from '#core/access.js';
import { OBSERVATION_RULES, OBSERVATION_STATUSES, PRIORITIES } from '#core/observations.js';
import { isPostgres } from '../database/dialect.js';
import { bookingPage, mentions } from './bookings.js';
import { isOverdue, observations } from './observations.js';
import { ownOutlets } from './outlets.js';
import { encode, inOutletsOf } from './table.js';
import { newsSince, unreadEntries } from './threads.js';

/** A search that matches no more bookings than this starts from them. A wider one tests row by row. */
export const FEW_BOOKINGS = 100;

const ORDERS = {
  // "priority" sorts before "standard".
  priority: { by: ['priority'], direction: 'asc', index: 'in_priority_order', runs: 'runs_by_arrival' },
  oldest: { direction: 'asc', index: 'in_arrival_order', runs: 'runs_by_arrival' },
  newest: { direction: 'desc', index: 'in_arrival_order', runs: 'runs_by_arrival' },
  amount: { by: ['stake'], direction: 'desc', index: 'in_stake_order', runs: 'runs_by_stake' },
};

/** Neither database takes an empty list. */
const idsOf = (records) => ['', ...records.map(({ id }) => id)];

async function searchFor(context, q) {
  const { items, next } = await bookingPage(context, { q, limit: FEW_BOOKINGS }, ['seq', 'id']);
  if (!next) return { index: 'bookingId', test: (eb) => eb('bookingId', 'in', idsOf(items)) };
  // Not `exists`, which SQLite turns into a join and then reads to its end.
  const booking = (eb) => eb.selectFrom('bookings').whereRef('id', '=', 'observations.bookingId');
  return { test: (eb) => booking(eb).select(mentions(q).as('found')) };
}

/** The index that leads straight to the rows wanted, if the filters have one. */
function shortcutFor({ unread, ...filters }, search) {
  const record = ['bookingId', 'dsrId', 'gatePassId', 'paymentId'].find((column) => filters[column]);
  return record ?? (unread ? 'news' : search?.index);
}

/**
 * The user's observations. Told every value of an index's leading columns, SQLite reads only the head of each
 * run, so a page costs the same however many rows there are. Its planner does not count on that, so the index is named.
 */
async function startFrom(context, filters, shortcut, order) {
  const { db, user } = context;
  if (isPostgres(db)) return observations.visible(context);
  const using = (index) => db.selectFrom(sql`observations indexed by ${sql.id(`observations_${index}`)}`);
  if (shortcut) return inOutletsOf(user, using(shortcut), 'outletId');

  const isWholeNetwork = seesEveryOutlet(user) && !filters.outletId && !filters.rule;
  const runs = { status: OBSERVATION_STATUSES };
  if (!isWholeNetwork) {
    const outletId = seesEveryOutlet(user) ? idsOf(await ownOutlets(context)) : user.outletIds;
    Object.assign(runs, { priority: PRIORITIES, outletId, rule: OBSERVATION_RULES });
  }
  const wanted = (column) => runs[column].filter((value) => value === (filters[column] ?? value));
  return Object.keys(runs).reduce(
    (rows, column) => rows.where(column, 'in', wanted(column)),
    using(ORDERS[order][isWholeNetwork ? 'index' : 'runs']),
  );
}

export async function observationPage(context, thresholds, query) {
  const { after, limit, order: asked = 'newest', q, waitingOnMe, unread, overdue, ...filters } = query;
  const order = asked === 'priority' && filters.priority ? 'oldest' : asked;
  if (waitingOnMe && !can(context.user, 'record')) return { items: [], next: null };
  if (waitingOnMe || overdue) filters.status ??= 'open';
  const search = q?.trim() ? await searchFor(context, q.trim()) : undefined;
  const reader = { userId: context.user.id, since: newsSince(context.now) };
  const tests = [
    (eb) => eb.and(encode(filters)),
    waitingOnMe && ((eb) => eb('waitingOn', '=', context.user.role)),
    overdue && ((eb) => isOverdue(eb, context.now, thresholds)),
    unread && ((eb) => eb('lastEntryAt', '>', reader.since)),
    unread && ((eb) => eb.exists(unreadEntries(eb, reader, 'observations.id').select('id'))),
    search?.test,
  ];
  const own = await startFrom(context, filters, shortcutFor(query, search), order);
  const narrowed = tests.filter(Boolean).reduce((rows, test) => rows.where(test), own);
  return observations.page(narrowed, {
    after,
    limit,
    ...ORDERS[order],
    whole: observations.unscoped(context),
  });
}
