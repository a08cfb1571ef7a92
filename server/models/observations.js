import { OBSERVATION_RULES, PRIORITIES, timeAllowed } from '#core/observations.js';
import { inOutletsOf, table } from './table.js';

const COLUMNS = {
  noun: 'observation',
  json: ['reasons', 'reasonKeys', 'details', 'lastCheck'],
  flags: ['corrected', 'selfResolved', 'superseded'],
};

/** Columns that serve the server, and mean nothing to a reader. */
const INNER_COLUMNS = ['subjectId', 'stake', 'reasonKeys', 'lastCheck', 'secondsToResolve', 'lastEntryAt'];

/** An observation without those. */
export const outward = ({
  subjectId,
  stake,
  reasonKeys,
  lastCheck,
  secondsToResolve,
  lastEntryAt,
  ...shown
}) => shown;

export const observations = table('observations', {
  ...COLUMNS,
  entity: 'observation',
  unlogged: [...INNER_COLUMNS, 'details', 'waitingOn', 'openedAt', 'raisedBy', 'superseded'],
});

/** Saves what only follows from another recorded change, such as whose turn it is, with no Timeline entry. */
export const updateQuietly = table('observations', COLUMNS).update;

export const observationsOf = observations.find;

/** Compares when an open observation was opened with the last instant that is still in time. */
function openedIs(comparison, eb, now, thresholds) {
  const ofPriority = (priority) => {
    const cutOff = new Date(Date.parse(now) - timeAllowed(priority, thresholds)).toISOString();
    return eb.and([
      eb('status', '=', 'open'),
      eb('priority', '=', priority),
      eb('openedAt', comparison, cutOff),
    ]);
  };
  return eb.or(PRIORITIES.map(ofPriority));
}

export const isOverdue = (eb, now, thresholds) => openedIs('<', eb, now, thresholds);

const atOutlets = ({ db, user }, name, column, outletId) =>
  inOutletsOf(user, db.selectFrom(name), column).$if(Boolean(outletId), (rows) =>
    rows.where(column, '=', outletId),
  );

/** Counts the rows that pass `isRecent`. They are picked first, or SQLite would read the outlets' whole history. */
function tally({ db, user }, outletId, isRecent, columns = []) {
  const withRecent = db.with(
    (cte) => cte('recent').materialized(),
    (rows) =>
      rows
        .selectFrom('observations')
        .select(['outletId', 'rule', ...columns])
        .where(isRecent),
  );
  return atOutlets({ db: withRecent, user }, 'recent', 'outletId', outletId)
    .select(['outletId', 'rule', (eb) => eb.fn.countAll().as('count')])
    .groupBy(['outletId', 'rule']);
}

/** What is open now, by outlet and rule. Overdue is the running total less the last few days' arrivals. */
export async function openTallies(context, thresholds, { outletId }) {
  const open = await atOutlets(context, 'tallies', 'outlets', outletId)
    .select(['outlets as outletId', 'name as rule', 'count', 'stake'])
    .where('name', 'in', OBSERVATION_RULES)
    .where('slot', '=', 'all')
    .where('count', '>', 0)
    .execute();
  const recent = await tally(context, outletId, (eb) =>
    openedIs('>=', eb, context.now, thresholds),
  ).execute();
  const keyOf = (row) => row.outletId + row.rule;
  const inTime = new Map(recent.map((row) => [keyOf(row), row.count]));
  // One may have been raised between the two queries.
  return open.map((row) => ({ overdue: Math.max(0, row.count - (inTime.get(keyOf(row)) ?? 0)), ...row }));
}

/** What was resolved after an instant, by outlet, rule and outcome. */
export const resolvedTallies = (context, { outletId, since }) =>
  tally(context, outletId, (eb) => eb('resolvedAt', '>', since), [
    'outcome',
    'secondsToResolve',
    'recoveredAmount',
  ])
    .select((eb) => [
      'outcome',
      eb.fn.sum('secondsToResolve').as('seconds'),
      eb.fn.sum('recoveredAmount').as('recovered'),
    ])
    .groupBy('outcome')
    .execute();
