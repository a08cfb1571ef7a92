import { undecidedStatuses } from '#core/violations.js';

const openObservations = (priority) => (db) =>
  db.selectFrom('observations').where('status', '=', 'open').where('priority', '=', priority);

const openViolations = (db) =>
  db
    .selectFrom('violations')
    .innerJoin('violationOutlets', 'violationOutlets.violationId', 'violations.id')
    .where('status', 'in', undecidedStatuses);

/** Each of Home's counts: its rows, the column that says when one arrived, and whether one waits on a role. */
const COUNTS = {
  dsrsPendingReview: {
    rowsIn: (db) => db.selectFrom('dsrs').where('status', '=', 'pending_review'),
    arrival: 'submittedAt',
  },
  unmatchedGatePasses: {
    rowsIn: (db) => db.selectFrom('gatePasses').where('matchStatus', '=', 'unmatched'),
    arrival: 'confirmedAt',
  },
  priorityObservations: { rowsIn: openObservations('priority'), arrival: 'createdAt', waits: true },
  standardObservations: { rowsIn: openObservations('standard'), arrival: 'createdAt', waits: true },
  openViolations: { rowsIn: openViolations, arrival: 'violations.createdAt' },
};

/** An object with `valueOf(name)` under the name of each count. */
export const eachCount = (valueOf) =>
  Object.fromEntries(Object.keys(COUNTS).map((name) => [name, valueOf(name)]));

/** The counts of outlets whose day began at the same instant, as a Map by outlet id. */
export async function homeCounts({ db, user }, outletIds, dayStart) {
  const zeros = () => eachCount(() => 0);
  const counts = new Map(outletIds.map((id) => [id, { ...zeros(), waitingOnMe: 0, newToday: zeros() }]));

  for (const [name, { rowsIn, arrival, waits = false }] of Object.entries(COUNTS)) {
    const rows = await rowsIn(db)
      .select(({ fn }) => [
        'outletId',
        fn.countAll().as('total'),
        fn.countAll().filterWhere(arrival, '>=', dayStart).as('fresh'),
        ...(waits ? [fn.countAll().filterWhere('waitingOn', '=', user.role).as('waiting')] : []),
      ])
      .where('outletId', 'in', outletIds)
      .groupBy('outletId')
      .execute();
    for (const { outletId, total, fresh, waiting = 0 } of rows) {
      const outlet = counts.get(outletId);
      outlet[name] = total;
      outlet.newToday[name] = fresh;
      outlet.waitingOnMe += waiting;
    }
  }
  return counts;
}

/** `{ total, fresh }` over these outlets, where a violation between two of them counts once. */
export const distinctViolations = ({ db }, outletIds, dayStart) =>
  openViolations(db)
    .select(({ fn }) => [
      fn.count('violations.seq').distinct().as('total'),
      fn.count('violations.seq').distinct().filterWhere('violations.createdAt', '>=', dayStart).as('fresh'),
    ])
    .where('outletId', 'in', ['', ...outletIds])
    .executeTakeFirst();
