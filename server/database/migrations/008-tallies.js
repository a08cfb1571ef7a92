/**
 * Running totals of what is open, so that Home costs the same however large the backlog grows.
 * Triggers keep them, so they follow every write, and a copy of the records rebuilds them.
 */
import { isPostgres } from '../dialect.js';
import { runStatements } from '../schema.js';

/** Every time zone's day starts on a quarter hour. */
const quarterHourOf = (instant) => `substr(${instant}, 1, 14) ||
  case cast(substr(${instant}, 15, 2) as integer) / 15 when 0 then '00' when 1 then '15' when 2 then '30' else '45' end
  || ':00.000Z'`;

const inAllAndByArrival = (name, arrival) => [{ name }, { name, slot: quarterHourOf(arrival) }];

/** For a trigger's `old` or `new` row: whether it `isOpen`, and the tallies that it then counts in. */
const TALLIED = {
  dsrs: (row) => ({
    isOpen: `${row}.status = 'pending_review'`,
    tallies: inAllAndByArrival(`'dsrsPendingReview'`, `${row}."submittedAt"`),
  }),
  gatePasses: (row) => ({
    isOpen: `${row}."matchStatus" = 'unmatched'`,
    tallies: inAllAndByArrival(`'unmatchedGatePasses'`, `${row}."confirmedAt"`),
  }),
  violations: (row) => ({
    isOpen: `${row}.status in ('open', 'under_review')`,
    outlets: `${row}."outletIds"`,
    tallies: inAllAndByArrival(`'openViolations'`, `${row}."createdAt"`),
  }),
  observations: (row) => ({
    isOpen: `${row}.status = 'open'`,
    tallies: [
      ...inAllAndByArrival(`${row}.priority || 'Observations'`, `${row}."createdAt"`),
      { name: `'waiting on ' || ${row}."waitingOn"` },
      { name: `${row}.rule`, stake: `${row}.stake * (1 - ${row}.corrected)` },
    ],
  }),
};

function counting({ isOpen, outlets, tallies }, row, sign) {
  const statement = ({ name, slot = `'all'`, stake = 0 }) => `insert into tallies
    select ${name}, ${slot}, ${outlets ?? `${row}."outletId"`}, ${sign}, ${sign} * ${stake} where ${isOpen}
    on conflict (name, slot, outlets)
    do update set count = tallies.count + excluded.count, stake = tallies.stake + excluded.stake;`;
  return tallies.map(statement).join('\n');
}

function createTrigger(db, table, event, body) {
  const name = `"${table}_tally_${event}"`;
  const trigger = `create trigger ${name} after ${event} on "${table}" for each row`;
  if (!isPostgres(db)) return runStatements(db, `${trigger} begin ${body} end`);
  return runStatements(
    db,
    `create function ${name}() returns trigger language plpgsql as $$ begin ${body} return null; end $$`,
    `${trigger} execute function ${name}()`,
  );
}

export async function up(db) {
  // `slot` is 'all' or a quarter hour of arrival. `outlets` is an outlet's id, or a violation's list of them.
  await runStatements(
    db,
    `create table tallies (name text, slot text, outlets text, count bigint not null, stake bigint not null,
       primary key (name, slot, outlets)) ${isPostgres(db) ? 'with (fillfactor = 70)' : 'without rowid'}`,
  );
  for (const [table, rulesFor] of Object.entries(TALLIED)) {
    const add = counting(rulesFor('new'), 'new', 1);
    await createTrigger(db, table, 'insert', add);
    await createTrigger(db, table, 'update', counting(rulesFor('old'), 'old', -1) + add);
  }
}
