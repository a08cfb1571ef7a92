import { networkWide, table } from './table.js';

/** A revision is seen by whoever sees its booking, so callers get the booking first. */
export const bookingRevisions = table('bookingRevisions', { json: ['booking'], scope: networkWide });

export function revisionPage(context, { bookingId, ...paging }) {
  const query = bookingRevisions
    .visible(context, { bookingId })
    .innerJoin('users', 'users.id', 'bookingRevisions.userId')
    .select('users.name as userName');
  return bookingRevisions.page(query, paging);
}
