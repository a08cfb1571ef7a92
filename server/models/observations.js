import { priorities, timeAllowed } from '#core/observations.js';
import { bookingsMatching } from './bookingMatch.js';
import { inOutletsOf, table } from './table.js';
import { unreadEntries } from './threads.js';

const COLUMNS = {
  noun: 'observation',
  json: ['reasons', 'reasonKeys', 'details', 'lastCheck'],
  flags: ['corrected', 'selfResolved', 'superseded'],
};

/** Columns that serve the server, and mean nothing to a reader. */
export const INNER_COLUMNS = ['subjectId', 'stake', 'reasonKeys', 'lastCheck', 'secondsToResolve'];

export const observations = table('observations', {
  ...COLUMNS,
  entity: 'observation',
  unlogged: [...INNER_COLUMNS, 'details', 'waitingOn', 'openedAt', 'raisedBy', 'superseded'],
});

/** Saves what only follows from another recorded change, such as whose turn it is, with no Timeline entry. */
export const updateQuietly = table('observations', COLUMNS).update;

export const observationsOf = (context, filters) =>
  observations.all(observations.visible(context, filters).orderBy('seq'));

const ORDERS = {
  // "priority" sorts before "standard".
  priority: { by: ['priority'], direction: 'asc' },
  oldest: { direction: 'asc' },
  newest: { direction: 'desc' },
  amount: { by: ['stake'], direction: 'desc' },
};

function isOverdue(eb, now, thresholds) {
  const late = (priority) => {
    const cutOff = new Date(Date.parse(now) - timeAllowed(priority, thresholds)).toISOString();
    return eb('priority', '=', priority).and('openedAt', '<', cutOff);
  };
  return eb.and([eb('status', '=', 'open'), eb.or(priorities.map(late))]);
}

export function observationPage(context, thresholds, query) {
  const { after, limit, order = 'newest', q, waitingOnMe, unread, overdue, ...filters } = query;
  const { user, now } = context;
  const hasUnread = (eb) =>
    eb.exists(
      unreadEntries(eb, user)
        .select('threadEntries.seq')
        .whereRef('threadEntries.parentId', '=', 'observations.id'),
    );
  const narrowed = observations
    .visible(context, filters)
    .$if(Boolean(waitingOnMe), (rows) => rows.where('status', '=', 'open').where('waitingOn', '=', user.role))
    .$if(Boolean(overdue), (rows) => rows.where((eb) => isOverdue(eb, now, thresholds)))
    .$if(Boolean(unread), (rows) => rows.where(hasUnread))
    .$if(Boolean(q?.trim()), (rows) => rows.where('bookingId', 'in', bookingsMatching(context, q.trim())));
  return observations.page(narrowed, { after, limit, ...ORDERS[order] });
}

function tally({ db, user }, outletId) {
  return inOutletsOf(user, db.selectFrom('observations'), 'outletId')
    .$if(Boolean(outletId), (rows) => rows.where('outletId', '=', outletId))
    .select(['outletId', 'rule', (eb) => eb.fn.countAll().as('count')])
    .groupBy(['outletId', 'rule']);
}

/** What is open now, by outlet and rule. */
export const openTallies = (context, thresholds, { outletId }) =>
  tally(context, outletId)
    .select((eb) => [
      eb.fn
        .countAll()
        .filterWhere(isOverdue(eb, context.now, thresholds))
        .as('overdue'),
      eb.fn.sum('stake').filterWhere('corrected', '=', 0).as('stake'),
    ])
    .where('status', '=', 'open')
    .execute();

/** What was resolved after an instant, by outlet, rule and outcome. */
export const resolvedTallies = (context, { outletId, since }) =>
  tally(context, outletId)
    .select((eb) => [
      'outcome',
      eb.fn.sum('secondsToResolve').as('seconds'),
      eb.fn.sum('recoveredAmount').as('recovered'),
    ])
    .where('resolvedAt', '>', since)
    .groupBy('outcome')
    .execute();
