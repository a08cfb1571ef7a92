import { priorities, timeAllowed } from '#core/observations.js';
import { inOutletsOf, table } from './table.js';

const COLUMNS = {
  noun: 'observation',
  json: ['reasons', 'reasonKeys', 'details', 'lastCheck'],
  flags: ['corrected', 'selfResolved', 'superseded'],
};

/** Columns that serve the server, and mean nothing to a reader. */
export const INNER_COLUMNS = [
  'subjectId',
  'stake',
  'reasonKeys',
  'lastCheck',
  'secondsToResolve',
  'lastEntryAt',
];

export const observations = table('observations', {
  ...COLUMNS,
  entity: 'observation',
  unlogged: [...INNER_COLUMNS, 'details', 'waitingOn', 'openedAt', 'raisedBy', 'superseded'],
});

/** Saves what only follows from another recorded change, such as whose turn it is, with no Timeline entry. */
export const updateQuietly = table('observations', COLUMNS).update;

export const observationsOf = (context, filters) =>
  observations.all(observations.visible(context, filters).orderBy('seq'));

export function isOverdue(eb, now, thresholds) {
  const late = (priority) => {
    const cutOff = new Date(Date.parse(now) - timeAllowed(priority, thresholds)).toISOString();
    return eb('priority', '=', priority).and('openedAt', '<', cutOff);
  };
  return eb.and([eb('status', '=', 'open'), eb.or(priorities.map(late))]);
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
