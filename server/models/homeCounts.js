/** Home's counts, read from the running totals that the database's triggers keep. */
import { sql } from 'kysely';
import { sumBy } from '#core/sums.js';
import { among, prepared } from '../database/prepared.js';

const OF_ONE_OUTLET = [
  'dsrsPendingReview',
  'unmatchedGatePasses',
  'priorityObservations',
  'standardObservations',
];

/** An object with `valueOf(name)` under the name of each count. */
export function eachCount(valueOf) {
  const counts = {};
  for (const name of [...OF_ONE_OUTLET, 'openViolations']) counts[name] = valueOf(name);
  return counts;
}

/** The slot 'all' sorts after every instant, so one range holds the totals and today's arrivals. */
const totalsAndFresh = (db, dayStart) =>
  db
    .selectFrom('tallies')
    .select(({ fn }) => [
      'name',
      'outlets',
      fn.sum('count').filterWhere('slot', '=', 'all').as('total'),
      fn.sum('count').filterWhere('slot', '<>', 'all').as('fresh'),
    ])
    .where('slot', '>=', dayStart)
    .where('count', '>', 0)
    .groupBy(['name', 'outlets']);

// `coalesce` keeps the outlets out of the index scan, which PostgreSQL would repeat for each of them.
const outletTallies = prepared((db, { names, outletIds, dayStart }) =>
  totalsAndFresh(db, dayStart)
    .where(among(db, 'name', names))
    .where(sql`coalesce(${among(db, 'outlets', outletIds)}, false)`),
);

const violationTallies = prepared((db, { dayStart }) =>
  totalsAndFresh(db, dayStart).where('name', '=', 'openViolations'),
);

/** The counts of outlets whose day began at the same instant, as a Map by outlet id. */
export async function homeCounts({ db, user }, outletIds, dayStart) {
  const zeros = () => eachCount(() => 0);
  const counts = new Map(outletIds.map((id) => [id, { waitingOnMe: 0, ...zeros(), newToday: zeros() }]));
  const waiting = `waiting on ${user.role}`;
  function add(outlet, { name, total, fresh }) {
    outlet[name] += total;
    outlet.newToday[name] += fresh ?? 0;
  }

  for (const tally of await outletTallies(db, { names: [...OF_ONE_OUTLET, waiting], outletIds, dayStart })) {
    if (tally.name === waiting) counts.get(tally.outlets).waitingOnMe = tally.total;
    else add(counts.get(tally.outlets), tally);
  }
  for (const tally of await violationTallies(db, { dayStart })) {
    for (const id of JSON.parse(tally.outlets)) if (counts.has(id)) add(counts.get(id), tally);
  }
  return counts;
}

/** `{ total, fresh }` over these outlets, where a violation between two of them counts once. */
export async function distinctViolations({ db }, outletIds, dayStart) {
  const isOwn = ({ outlets }) => JSON.parse(outlets).some((id) => outletIds.includes(id));
  const own = (await violationTallies(db, { dayStart })).filter(isOwn);
  return { total: sumBy(own, ({ total }) => total), fresh: sumBy(own, ({ fresh }) => fresh ?? 0) };
}
