import moment from 'moment';
import { OUTCOMES } from '#core/observations.js';
import { sumBy } from '#core/sums.js';
import { captions } from '../models/captions.js';
import { currentThresholds } from '../models/network.js';
import { openTallies, resolvedTallies } from '../models/observations.js';
import { ownOutlet } from '../models/outlets.js';

const totalOf = (rows, column) => sumBy(rows, (row) => row[column] ?? 0);

function figures({ open, resolved }) {
  const count = totalOf(resolved, 'count');
  const countWith = (outcome) => sumBy(resolved, (row) => (row.outcome === outcome ? row.count : 0));
  return {
    open: totalOf(open, 'count'),
    overdue: totalOf(open, 'overdue'),
    openAmount: totalOf(open, 'stake'),
    resolved: count,
    averageSecondsToResolve: count > 0 ? Math.round(totalOf(resolved, 'seconds') / count) : null,
    recoveredAmount: totalOf(resolved, 'recovered'),
    outcomes: {
      ...Object.fromEntries(OUTCOMES.map((outcome) => [outcome, countWith(outcome)])),
      none: countWith(null),
    },
  };
}

/** One row of figures for each value of `column`, those with the most overdue first. */
function breakdown({ open, resolved }, column) {
  const rowFor = (value) => {
    const only = (rows) => rows.filter((row) => row[column] === value);
    return { [column]: value, ...figures({ open: only(open), resolved: only(resolved) }) };
  };
  const values = new Set([...open, ...resolved].map((row) => row[column]));
  return [...values].map(rowFor).sort((one, other) => other.overdue - one.overdue || other.open - one.open);
}

/** What is open now, and what was resolved in the last `days`. */
export async function summariseObservations(context, { outletId, days }) {
  if (outletId) await ownOutlet(context, outletId);
  const since = moment.utc(context.now).subtract(days, 'days').toISOString();
  const tallies = {
    open: await openTallies(context, await currentThresholds(context), { outletId }),
    resolved: await resolvedTallies(context, { outletId, since }),
  };
  const byOutlet = breakdown(tallies, 'outletId');
  const outlets = await captions.outlets(
    context,
    byOutlet.map((row) => row.outletId),
  );
  return {
    days,
    total: figures(tallies),
    byOutlet: byOutlet.map((row) => ({ ...row, outletName: outlets.get(row.outletId).name })),
    byRule: breakdown(tallies, 'rule'),
  };
}
