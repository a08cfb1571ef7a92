/** The admin's three dated lists: schemes, approvers and prices. */
import { hash, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { seesEveryOutlet } from '#core/access.js';
import { dayOf } from '#core/days.js';
import { matchKey } from '#core/text.js';
import { errors } from '../errors/index.js';
import { encode, namingAnyOf, networkWide, table } from './table.js';

const ROWS_PER_STATEMENT = 500;

const batches = table('setUpBatches', { entity: 'set_up_batch', scope: networkWide });

export const ofOutlets = (query, outletIds) =>
  query.where((where) =>
    where.or([where('outletId', 'is', null), where('outletId', 'in', ['', ...outletIds])]),
  );

const keyOf = (...parts) => parts.map(matchKey).join(' ');
const containing = (text) =>
  sql`replace("searchKey", ' ', '') like ${`%${matchKey(text).replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;

export const shown = ({ seq, modelKey, scopeKey, searchKey, withdrawn, ...row }) => row;

function* inChunks(rows) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}

/**
 * - `blank`: every field, with the value that it has when left out. A list without `validTo` has no last day.
 * - `keysOf(values)`: the columns that match and search whatever the letter case or spacing.
 * - `atOutlets(query, outletIds)`: keeps to the rows that apply at any of these outlets.
 */
function setUpList(name, { blank, keysOf, atOutlets = networkWide, flags = [], ...options }) {
  const rows = table(name, {
    ...options,
    flags: [...flags, 'withdrawn'],
    unlogged: ['modelKey', 'scopeKey', 'searchKey'],
    scope: (query, user) => (seesEveryOutlet(user) ? query : atOutlets(query, user.outletIds)),
  });
  const fields = Object.keys(blank);
  const hasLastDay = fields.includes('validTo');
  const valuesOf = (row) => Object.fromEntries(fields.map((field) => [field, row[field] ?? blank[field]]));
  const withKeys = (row) => ({ ...valuesOf(row), ...keysOf(row) });

  /** Every row but those withdrawn as mistakes, in the order added. */
  const standing = ({ db }) => db.selectFrom(name).where('withdrawn', '=', 0).orderBy('seq');

  function statusOn(day) {
    const start = (row) => sql`coalesce(${sql.ref(`${row}.validFrom`)}, '')`;
    const hasEnded = (row) =>
      hasLastDay ? sql`coalesce(${sql.ref(`${row}.validTo`)}, ${day}) < ${day}` : sql`1 = 0`;
    const isTakenOver = sql`exists (select 1 from ${sql.table(name)} as later
      where later."scopeKey" = ${sql.ref(`${name}.scopeKey`)} and later.withdrawn = 0
        and (${start('later')}, later.seq) > (${start(name)}, ${sql.ref(`${name}.seq`)})
        and ${start('later')} <= ${day} and not (${hasEnded('later')}))`;
    return sql`case when ${sql.ref(`${name}.withdrawn`)} = 1 then 'withdrawn'
      when ${start(name)} > ${day} then 'upcoming' when ${hasEnded(name)} then 'ended'
      when ${isTakenOver} then 'superseded' else 'in_force' end`;
  }

  const withStatus = (context, filters) =>
    rows.visible(context, filters).select(statusOn(dayOf(context.now)).as('status'));

  return {
    ...rows,
    name,
    fields,
    hasLastDay,
    valuesOf,
    withKeys,
    standing,

    async show(context, id) {
      const row = await rows.first(withStatus(context, { id }));
      if (!row) throw errors.notFound(options.entity);
      return shown(row);
    },

    async list(context, { after, limit, q, status, outletId, ...filters }) {
      const query = withStatus(context, filters)
        .$if(Boolean(outletId), (narrowed) => atOutlets(narrowed, [outletId]))
        .$if(Boolean(q), (narrowed) => narrowed.where(containing(q)))
        .$if(Boolean(status), (narrowed) => narrowed.where(statusOn(dayOf(context.now)), '=', status));
      const { items, next } = await rows.page(query, { after, limit, by: ['searchKey'], direction: 'asc' });
      return { items: items.map(shown), next };
    },

    /** The rows that are in force on a day. */
    inForceOn: (context, day) =>
      rows.all(
        rows.visible(context).where(statusOn(day), '=', 'in_force').orderBy('searchKey').orderBy('seq'),
      ),

    /** The standing rows that start on one of these days, in the order added. */
    startingOn: (context, days) =>
      rows.all(
        standing(context)
          .select(['scopeKey', ...fields])
          .where('validFrom', 'in', days),
      ),

    /** Adds rows that `withKeys` made, under one Timeline entry that names their `source`. */
    async insertBatch(context, keyedRows, source) {
      if (keyedRows.length === 0) return [];
      const batch = await batches.insert(context, { list: name, source, rowCount: keyedRows.length });
      const stamp = { batchId: batch.id, createdAt: context.now };
      const added = keyedRows.map((row) => ({ id: randomUUID(), ...row, ...stamp }));
      for (const chunk of inChunks(added)) {
        await context.db.insertInto(name).values(chunk.map(encode)).execute();
      }
      return added.map(shown);
    },
  };
}

export const schemes = setUpList('schemes', {
  entity: 'scheme',
  flags: ['needsProof'],
  blank: {
    kind: null,
    maxAmount: null,
    validFrom: null,
    validTo: null,
    model: null,
    variant: null,
    outletId: null,
    needsProof: false,
  },
  keysOf: ({ kind, model, variant, outletId }) => ({
    modelKey: matchKey(model),
    scopeKey: keyOf(model, variant, kind, outletId),
    searchKey: keyOf(model, variant, kind),
  }),
  atOutlets: ofOutlets,
});

export const approvers = setUpList('approvers', {
  entity: 'approver',
  json: ['outletIds'],
  blank: { name: null, title: null, outletIds: [], limit: null, validFrom: null, validTo: null },
  keysOf: ({ name, title, outletIds }) => ({
    // Hashed, since a long list of outlets would not fit an index entry.
    scopeKey: keyOf(name, hash('sha256', outletIds.toSorted().join())),
    searchKey: keyOf(name, title),
  }),
  atOutlets: namingAnyOf,
});

export const prices = setUpList('prices', {
  entity: 'price',
  blank: { model: null, variant: null, exShowroom: null, validFrom: null },
  keysOf: ({ model, variant }) => ({
    modelKey: matchKey(model),
    scopeKey: keyOf(model, variant),
    searchKey: keyOf(model, variant),
  }),
});

export const setUpLists = { schemes, approvers, prices };
