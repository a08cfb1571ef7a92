import { undecidedStatuses } from '#core/violations.js';
import { inOutletsOf, table } from './table.js';

const namedOutlets = (eb) =>
  eb.selectFrom('violationOutlets').select('outletId').whereRef('violationId', '=', 'violations.id');

/** Its Timeline entries name the booking, so they stay with the booking's outlet. */
export const timelineOwner = ({ raisedFromId, bookingId, bookingOutletId }) => ({
  outletId: bookingOutletId ?? raisedFromId,
  bookingId,
});

/** Every outlet that a violation names sees it. */
export const violations = table('violations', {
  entity: 'violation',
  json: ['outletIds'],
  unlogged: ['raisedBy', 'bookingOutletId'],
  scope: (query, user) => query.where((eb) => eb.exists(inOutletsOf(user, namedOutlets(eb), 'outletId'))),
  belongsTo: timelineOwner,
});

export async function insertViolation(context, values) {
  const violation = await violations.insert(context, values, { action: 'raised' });
  const link = (outletId) => ({
    id: `${violation.id} ${outletId}`,
    violationId: violation.id,
    outletId,
    createdAt: context.now,
  });
  await context.db.insertInto('violationOutlets').values(values.outletIds.map(link)).execute();
  return violation;
}

export function violationPage(context, { after, limit, outletId, undecided, ...filters }) {
  const query = violations
    .visible(context, filters)
    .$if(Boolean(outletId), (rows) =>
      rows.where((eb) => eb.exists(namedOutlets(eb).where('outletId', '=', outletId))),
    )
    .$if(Boolean(undecided), (rows) => rows.where('status', 'in', undecidedStatuses))
    .$if(Boolean(filters.bookingId), (rows) => inOutletsOf(context.user, rows, 'bookingOutletId'));
  return violations.page(query, { after, limit });
}
