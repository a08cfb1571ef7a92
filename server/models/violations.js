import { seesEveryOutlet } from '#core/access.js';
import { UNDECIDED_STATUSES } from '#core/violations.js';
import { inOutletsOf, namingAnyOf, table } from './table.js';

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
  scope: (query, user) => (seesEveryOutlet(user) ? query : namingAnyOf(query, user.outletIds)),
  belongsTo: timelineOwner,
});

export const insertViolation = (context, values) => violations.insert(context, values, { action: 'raised' });

export function violationPage(context, { after, limit, outletId, undecided, ...filters }) {
  const query = violations
    .visible(context, filters)
    .$if(Boolean(outletId), (rows) => namingAnyOf(rows, [outletId]))
    .$if(Boolean(undecided), (rows) => rows.where('status', 'in', UNDECIDED_STATUSES))
    .$if(Boolean(filters.bookingId), (rows) => inOutletsOf(context.user, rows, 'bookingOutletId'));
  return violations.page(query, { after, limit });
}
