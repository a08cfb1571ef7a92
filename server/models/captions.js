import { seesOutlet } from '#core/access.js';

async function rowsOf(db, name, columns, ids) {
  const wanted = [...new Set(ids.filter(Boolean))];
  if (wanted.length === 0) return [];
  return db
    .selectFrom(name)
    .select(['id', ...columns])
    .where('id', 'in', wanted)
    .execute();
}

const byId = (rows) => new Map(rows.map(({ id, outletId, ...caption }) => [id, caption]));

const namesIn =
  (name) =>
  async ({ db }, ids) =>
    byId(await rowsOf(db, name, ['name'], ids));

// The outlet is checked afterwards. Asked for both, SQLite reads the whole outlet instead of these few ids.
const ownCaptions =
  (name, columns) =>
  async ({ db, user }, ids) => {
    const rows = await rowsOf(db, name, ['outletId', ...columns], ids);
    return byId(rows.filter(({ outletId }) => seesOutlet(user, outletId)));
  };

/** The few words that name other records on a card, fetched once for a whole page and keyed by id. */
export const captions = {
  bookings: ownCaptions('bookings', ['bookingNo', 'customerName', 'model', 'variant', 'pcId']),
  dsrs: ownCaptions('dsrs', ['reportDate', 'submittedBy']),
  outlets: namesIn('outlets'),
  users: namesIn('users'),
};
