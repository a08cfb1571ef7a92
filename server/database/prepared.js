/** Queries that every call or save runs, built and planned once instead of each time. */
import { CompiledQuery, sql } from 'kysely';
import { isPostgres } from './dialect.js';

/** Both databases store flags as 0 or 1, and lists and objects as JSON text. */
export function stored(value) {
  if (typeof value === 'boolean') return Number(value);
  return value !== null && typeof value === 'object' ? JSON.stringify(value) : value;
}

// An update has a form for each set of columns that changes, so there is no natural end to them.
const MAX_FORMS = 200;

/** By its SQL, the name under which PostgreSQL keeps a prepared query's plan. */
export const statementNames = new Map();

/**
 * Gives `(db, values) => rows`. `build(db, slots)` runs once for each set of names in `values`, and gets a
 * stand-in for each value, to use wherever Kysely takes one. A list goes to `among`.
 */
export function prepared(build) {
  const forms = new Map();

  function formFor(db, names) {
    const key = `${isPostgres(db)} ${names}`;
    if (forms.has(key)) return forms.get(key);
    const form = build(db, Object.fromEntries(names.map((name) => [name, Symbol(name)]))).compile();
    if (forms.size < MAX_FORMS) {
      forms.set(key, form);
      if (!statementNames.has(form.sql)) statementNames.set(form.sql, `query_${statementNames.size}`);
    }
    return form;
  }

  return async (db, values = {}) => {
    const form = formFor(db, Object.keys(values));
    const filled = (slot) => (typeof slot === 'symbol' ? stored(values[slot.description] ?? null) : slot);
    return (await db.executeQuery(CompiledQuery.raw(form.sql, form.parameters.map(filled)))).rows;
  };
}

/** `column in list` for a prepared query: the same SQL for a list of any length, or none. */
export const among = (db, column, list) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(array(select json_array_elements_text(${list})))`
    : sql`${sql.ref(column)} in (select value from json_each(${list}))`;
