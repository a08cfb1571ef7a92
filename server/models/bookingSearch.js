/** Finds bookings by a literal substring of any length, through the indexes of the sales migration. */
import { sql } from 'kysely';
import { searchable } from '#core/sale.js';
import { isPostgres } from '../database/dialect.js';

const TRIGRAM = 3;

const quoted = (text) => `"${text.replaceAll('"', '""')}"`;

/** pg_trgm knows only runs of letters and digits, and which those are beyond ASCII depends on the locale. */
function onPostgres(query, text) {
  const found = query.where('searchText', 'like', `%${text.replace(/[\\%_]/g, '\\$&')}%`);
  const hasTrigram = /[a-z\d]{3}/.test(text);
  return {
    query: hasTrigram ? found : found.where(sql`short_grams("searchText") @> short_grams(${text})`),
    keys: ['bookings.seq'],
  };
}

/** The index leads and is read newest first, so a common text costs a page of rows and no more. */
function onSqlite(query, text, outletIds) {
  const [first, second, third] = text;
  const spaced = second ? `${first}\n${second}` : `\n${first}\n`;
  const wanted = third ? `whole: ${quoted(text)}` : `spaced: ${quoted(spaced)}`;
  const outlets = outletIds.map((id) => quoted(id.slice(0, TRIGRAM))).join(' OR ');
  const match = outlets ? `${wanted} AND outlet: (${outlets})` : wanted;
  return {
    query: query
      // The unary plus keeps SQLite from starting at a booking and asking the index about each.
      .innerJoin('bookingSearch', (join) => join.on(sql`bookings.seq = +bookingSearch.rowid`))
      .where(sql`bookingSearch match ${match}`)
      .select('bookingSearch.rowid'),
    keys: ['bookingSearch.rowid'],
  };
}

/** Narrows a query of bookings, and names the `keys` to page it by. `outletIds` only speeds it up. */
export const searched = (db, query, text, outletIds) =>
  (isPostgres(db) ? onPostgres : onSqlite)(query, searchable(text), outletIds);
