import { seesOutlet } from '#core/access.js';
import { among, prepared } from '../database/prepared.js';

function captionsIn(name, columns) {
  const rowsOf = prepared((db, { ids }) =>
    db
      .selectFrom(name)
      .select(['id', ...columns])
      .where(among(db, 'id', ids)),
  );
  return async ({ db, user }, wanted) => {
    const ids = [...new Set(wanted.filter(Boolean))];
    const rows = ids.length > 0 ? await rowsOf(db, { ids }) : [];
    const own = rows.filter(({ outletId }) => !outletId || seesOutlet(user, outletId));
    return new Map(own.map(({ id, outletId, ...caption }) => [id, caption]));
  };
}

/** The few words that name other records on a card, fetched once for a whole page and keyed by id. */
export const captions = {
  bookings: captionsIn('bookings', ['outletId', 'bookingNo', 'customerName', 'model', 'variant', 'pcId']),
  dsrs: captionsIn('dsrs', ['outletId', 'reportDate', 'submittedBy']),
  outlets: captionsIn('outlets', ['name']),
  users: captionsIn('users', ['name']),
};
