/** Finds bookings by a literal substring of any length, through the indexes of the sales migration. */
import { sql } from 'kysely';
import { searchable } from '#core/sale.js';
import { characterCount } from '#core/text.js';
import { isPostgres } from '../database/dialect.js';

const TRIGRAM = 3;

const quoted = (text) => `"${text.replaceAll('"', '""')}"`;

/** Whether a booking's row holds the text. No index serves it, and no planner counts on it to narrow. */
export const mentions = (text) => sql`replace("searchText", ${searchable(text)}, '') <> "searchText"`;

/** pg_trgm knows only runs of letters and digits, and which those are beyond ASCII depends on the locale. */
function onPostgres(query, text) {
  const grams = characterCount(text) < TRIGRAM ? sql`array[${text}]` : sql`short_grams(${text})`;
  const indexed = /[a-z\d]{3}/.test(text)
    ? sql`"searchText" like ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`
    : sql`short_grams("searchText") @> ${grams}`;
  return { query: query.where(indexed), keys: ['bookings.seq'] };
}

/** The index leads and is read newest first, so a common text costs a page of rows and no more. */
function onSqlite(query, text, outletIds) {
  const [first, second, third] = text;
  const spaced = second ? `${first}\n${second}` : `\n${first}\n`;
  // Most VINs and booking numbers begin alike, so their serial is far quicker to look up.
  const [telling] = /\d{6}$/.exec(text) ?? [text];
  const wanted = third ? `whole: ${quoted(telling)}` : `spaced: ${quoted(spaced)}`;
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
  (isPostgres(db) ? onPostgres : onSqlite)(query.where(mentions(text)), searchable(text), outletIds);
