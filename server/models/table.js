import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { seesEveryOutlet, seesOutlet } from '#core/access.js';
import { prepared, stored } from '../database/prepared.js';
import { errors } from '../errors/index.js';
import { pageOf } from './paging.js';

const entriesOf = (values) => Object.entries(values).filter(([, value]) => value !== undefined);

const given = (values = {}) => Object.fromEntries(entriesOf(values));

export const encode = (values) =>
  Object.fromEntries(entriesOf(values).map(([name, value]) => [name, stored(value)]));

/** For a few rows. Asked to sort them, a planner may prefer an index that is in order to one that is narrow. */
export const byArrival = (one, other) => one.seq - other.seq;

/** Keeps a query to the rows whose `column` is one of the user's outlets. */
export function inOutletsOf(user, query, column) {
  if (seesEveryOutlet(user)) return query;
  return query.where(column, 'in', user.outletIds.length ? user.outletIds : ['']);
}

/** Keeps a query to the rows whose `outletIds`, a JSON list of UUIDs, names any of these. */
export const namingAnyOf = (query, outletIds) =>
  query.where((eb) => eb.or(outletIds.map((id) => eb('outletIds', 'like', `%${id}%`))));

const addEntry = prepared((db, row) => db.insertInto('timeline').values(row));

/** Writes one Timeline entry. `insert` and `update` call it, so a change cannot go unrecorded. */
export async function addToTimeline({ db, user, now }, entry) {
  await addEntry(db, given({ id: randomUUID(), userId: user?.id, createdAt: now, ...entry }));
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

  const unscoped = ({ db }) => db.selectFrom(name).selectAll(name);

  /** A query for the rows that the user may see, narrowed by `filters` (column: value, where given). */
  function visible(context, filters = {}) {
    const narrow = (query, [column, value]) =>
      query.where(`${name}.${column}`, value === null ? 'is' : '=', stored(value));
    return entriesOf(filters).reduce(narrow, scope(unscoped(context), context.user));
  }

  const all = async (query) => (await query.execute()).map(decode);
  const first = async (query) => (await all(query.limit(sql.lit(1))))[0];

  const rowsWith = prepared((db, values) =>
    db
      .selectFrom(name)
      .selectAll()
      .where((eb) => eb.and(values)),
  );
  const addRow = prepared((db, row) => db.insertInto(name).values(row).returningAll());
  const changeRow = prepared((db, { id, ...changes }) =>
    db.updateTable(name).set(changes).where('id', '=', id),
  );

  /** The user's records with these `values` (none null), oldest first: for the few that an index leads straight to. */
  async function find(context, values) {
    const hasOwnScope = options.scope && scope !== networkWide;
    const rows = await (hasOwnScope
      ? visible(context, values).execute()
      : rowsWith(context.db, given(values)));
    const own = options.scope ? rows : rows.filter(({ outletId }) => seesOutlet(context.user, outletId));
    return own.sort(byArrival).map(decode);
  }

  return {
    decode,
    visible,
    unscoped,
    find,
    all,
    first,

    /** The record, or a 404 if it is unknown or another outlet's. */
    async get(context, id) {
      const [record] = id ? await find(context, { id }) : [];
      if (!record) throw errors.notFound(noun);
      return record;
    },

    /** `{items, next}`, ordered by the columns in `by` and then by arrival; newest first unless told. */
    async page(query, { after, limit, by = [], direction = 'desc', whole }) {
      const keys = [...by, 'seq'].map((column) => `${name}.${column}`);
      const { items, next } = await pageOf(query, { keys, direction, after, limit, whole });
      return { items: items.map(decode), next };
    },

    async insert(context, values, { action = 'created', reason } = {}) {
      const row = Object.assign(given(values), { id: values.id ?? randomUUID(), createdAt: context.now });
      const [record] = (await addRow(context.db, row)).map(decode);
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
      await changeRow(context.db, { ...after, id: record.id });
      const updated = { ...record, ...after };
      await log(context, updated, { action, reason, before: loggable(before), after: loggable(after) });
      return updated;
    },
  };
}

/** The scope of what belongs to the whole network. */
export const networkWide = (query) => query;
