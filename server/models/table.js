import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { seesEveryOutlet } from '#core/access.js';
import { errors } from '../errors/common.js';
import { pageOf } from './paging.js';

/** Both databases store flags as 0 or 1, and lists and objects as JSON text. */
function stored(value) {
  if (typeof value === 'boolean') return Number(value);
  return value !== null && typeof value === 'object' ? JSON.stringify(value) : value;
}

const entriesOf = (values) => Object.entries(values).filter(([, value]) => value !== undefined);

export const encode = (values) =>
  Object.fromEntries(entriesOf(values).map(([name, value]) => [name, stored(value)]));

/** Keeps a query to the rows whose `column` is one of the user's outlets. */
export function inOutletsOf(user, query, column) {
  if (seesEveryOutlet(user)) return query;
  return query.where(column, 'in', user.outletIds.length ? user.outletIds : ['']);
}

/** Writes one Timeline entry. `insert` and `update` call it, so a change cannot go unrecorded. */
export async function addToTimeline({ db, user, now }, entry) {
  const row = encode({ ...entry, id: randomUUID(), userId: user?.id, createdAt: now });
  await db.insertInto('timeline').values(row).execute();
}

/**
 * The reads and writes that every kind of record shares.
 *
 * - `entity` names it in the Timeline; a table without one is bookkeeping and writes no entries.
 * - `noun` names it in "not found".
 * - `json` and `flags` list the columns to decode; `unlogged` those kept out of the Timeline.
 * - `scope(query, user)` narrows reads, by default to the user's outlets.
 * - `belongsTo(record)` gives the outlet and booking whose Timeline shows the change.
 */
export function table(name, options) {
  const { entity, noun = entity, json = [], flags = [], unlogged = [] } = options;
  const { scope = (query, user) => inOutletsOf(user, query, `${name}.outletId`) } = options;
  const { belongsTo = ({ outletId, bookingId }) => ({ outletId, bookingId }) } = options;
  const silent = new Set(['id', 'seq', 'createdAt', ...unlogged]);
  const loggable = (values) =>
    Object.fromEntries(entriesOf(values).filter(([column]) => !silent.has(column)));

  function decode(row) {
    for (const column of json) if (typeof row[column] === 'string') row[column] = JSON.parse(row[column]);
    for (const column of flags) if (typeof row[column] === 'number') row[column] = row[column] === 1;
    return row;
  }

  async function log(context, record, entry) {
    if (entity) await addToTimeline(context, { entity, entityId: record.id, ...belongsTo(record), ...entry });
  }

  /** A query for the rows that the user may see, narrowed by `filters` (column: value, where given). */
  function visible({ db, user }, filters = {}) {
    const narrow = (query, [column, value]) =>
      query.where(`${name}.${column}`, value === null ? 'is' : '=', stored(value));
    return entriesOf(filters).reduce(narrow, scope(db.selectFrom(name).selectAll(name), user));
  }

  const all = async (query) => (await query.execute()).map(decode);
  const first = async (query) => (await all(query.limit(1)))[0];

  return {
    decode,
    visible,
    all,
    first,

    /** The record, or a 404 if it is unknown or another outlet's. */
    async get(context, id) {
      const record = id && (await first(visible(context, { id })));
      if (!record) throw errors.notFound(noun);
      return record;
    },

    /** `{items, next}`, ordered by the columns in `by` and then by arrival; newest first unless told. */
    async page(query, { after, limit, by = [], direction = 'desc' }) {
      const keys = [...by, 'seq'].map((column) => `${name}.${column}`);
      const { items, next } = await pageOf(query, { keys, direction, after, limit });
      return { items: items.map(decode), next };
    },

    async insert(context, values, { action = 'created', reason } = {}) {
      const row = encode({ ...values, id: values.id ?? randomUUID(), createdAt: context.now });
      const record = decode(await context.db.insertInto(name).values(row).returningAll().executeTakeFirst());
      await log(context, record, { action, reason, after: loggable(values) });
      return record;
    },

    /** Saves those of `values` that differ from `record`, and gives the record as it now stands. */
    async update(context, record, values, { action = 'changed', reason } = {}) {
      const changed = entriesOf(values).filter(
        ([column, value]) => !isDeepStrictEqual(record[column], value),
      );
      if (changed.length === 0) return record;
      const after = Object.fromEntries(changed);
      const before = Object.fromEntries(changed.map(([column]) => [column, record[column]]));
      await context.db.updateTable(name).set(encode(after)).where('id', '=', record.id).execute();
      const updated = { ...record, ...after };
      await log(context, updated, { action, reason, before: loggable(before), after: loggable(after) });
      return updated;
    },
  };
}

/** The scope of what belongs to the whole network. */
export const networkWide = (query) => query;
