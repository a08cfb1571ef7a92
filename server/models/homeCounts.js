import { undecidedStatuses } from '#core/violations.js';

const openObservations = (db) => db.selectFrom('observations').where('status', '=', 'open');

/** Each of Home's counts: its rows, and the column that says when one arrived. */
const COUNTS = {
  dsrsPendingReview: ['submittedAt', (db) => db.selectFrom('dsrs').where('status', '=', 'pending_review')],
  unmatchedGatePasses: [
    'confirmedAt',
    (db) => db.selectFrom('gatePasses').where('matchStatus', '=', 'unmatched'),
  ],
  priorityObservations: ['createdAt', (db) => openObservations(db).where('priority', '=', 'priority')],
  standardObservations: ['createdAt', (db) => openObservations(db).where('priority', '=', 'standard')],
  openViolations: [
    'violations.createdAt',
    (db) =>
      db
        .selectFrom('violations')
        .innerJoin('violationOutlets', 'violationOutlets.violationId', 'violations.id')
        .where('status', 'in', undecidedStatuses),
  ],
};

const byOutlet = (query, outletIds) =>
  query
    .select(['outletId', (eb) => eb.fn.countAll().as('total')])
    .where('outletId', 'in', outletIds)
    .groupBy('outletId');

/** The counts of outlets whose day began at the same instant, as a Map by outlet id. */
export async function homeCounts({ db, user }, outletIds, dayStart) {
  const zeros = () => Object.fromEntries(Object.keys(COUNTS).map((name) => [name, 0]));
  const counts = new Map(outletIds.map((id) => [id, { ...zeros(), waitingOnMe: 0, newToday: zeros() }]));

  for (const [name, [arrival, rowsIn]] of Object.entries(COUNTS)) {
    const rows = await byOutlet(rowsIn(db), outletIds)
      .select((eb) => eb.fn.countAll().filterWhere(arrival, '>=', dayStart).as('fresh'))
      .execute();
    for (const { outletId, total, fresh } of rows) {
      counts.get(outletId)[name] = total;
      counts.get(outletId).newToday[name] = fresh;
    }
  }

  const waiting = await byOutlet(
    openObservations(db).where('waitingOn', '=', user.role),
    outletIds,
  ).execute();
  for (const { outletId, total } of waiting) counts.get(outletId).waitingOnMe = total;
  return counts;
}
