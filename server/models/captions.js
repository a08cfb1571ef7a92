import { inOutletsOf } from './table.js';

async function byId(query, ids) {
  const wanted = [...new Set(ids.filter(Boolean))];
  const rows = wanted.length > 0 ? await query.select('id').where('id', 'in', wanted).execute() : [];
  return new Map(rows.map(({ id, ...caption }) => [id, caption]));
}

const ownCaptions =
  (name, columns) =>
  ({ db, user }, ids) =>
    byId(inOutletsOf(user, db.selectFrom(name).select(columns), 'outletId'), ids);

/** The few words that name other records on a card, fetched once for a whole page and keyed by id. */
export const captions = {
  bookings: ownCaptions('bookings', ['bookingNo', 'customerName', 'model', 'variant', 'pcId']),
  dsrs: ownCaptions('dsrs', ['reportDate', 'submittedBy']),
  outlets: ({ db }, ids) => byId(db.selectFrom('outlets').select('name'), ids),
  users: ({ db }, ids) => byId(db.selectFrom('users').select('name'), ids),
};
