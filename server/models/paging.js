import { sql } from 'kysely';
import { isNotANumber } from '../database/dialect.js';
import { errors } from '../errors/index.js';

const strangeCursor = () => errors.invalid({ after: 'Pass the "next" of the previous page' });
const toCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

function fromCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    const isKey = (value) =>
      Number.isSafeInteger(value) || (typeof value === 'string' && !value.includes('\0'));
    if (values.length === length && values.every(isKey) && Number.isInteger(values.at(-1))) return values;
  } catch {
    // Refused below, like any other cursor that we did not make.
  }
  throw strangeCursor();
}

/**
 * One page of a query, in the order of `keys`: selected, non-null columns that end with a unique one.
 * A page starts from the last row's keys, so it costs the same however deep it lies.
 * Given `whole`, the query only picks the rows, which an index alone can do, and `whole` reads them.
 */
export async function pageOf(query, { keys, direction, after, limit, whole }) {
  const inOrder = (rows) => keys.reduce((sorted, key) => sorted.orderBy(key, direction), rows);
  // SQLite plans a statement again at each run if its limit is a parameter.
  let ordered = inOrder(query).limit(sql.lit(limit + 1));
  if (after) {
    const start = fromCursor(after, keys.length);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    ordered = ordered.where(sql`(${sql.join(keys.map(sql.ref))}) ${beyond} (${sql.join(start)})`);
  }
  if (whole) ordered = inOrder(whole).where(keys.at(-1), 'in', ordered.clearSelect().select(keys.at(-1)));
  const rows = await ordered.execute().catch((error) => {
    throw after && isNotANumber(error) ? strangeCursor() : error;
  });
  const items = rows.slice(0, limit);
  const lastKeys = () => keys.map((key) => items.at(-1)[key.split('.').pop()]);
  return { items, next: rows.length > limit ? toCursor(lastKeys()) : null };
}
