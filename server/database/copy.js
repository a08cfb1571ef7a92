/** Copies every record between SQLite and PostgreSQL, either way. */
import { setImmediate as onceSent } from 'node:timers/promises';
import { sql } from 'kysely';
import { isPostgres } from './dialect.js';
import { runStatements } from './schema.js';

const BATCH = 500;

/** A SQLite database's tables of records, each after those that it points at. */
export async function recordTables(sqlite) {
  const { rows } = await sql`select name from sqlite_schema as made where type = 'table'
    and exists (select 1 from pragma_table_info(made.name) where name = 'seq') order by rowid`.execute(
    sqlite,
  );
  return rows.map(({ name }) => name);
}

/** PostgreSQL takes a batch far sooner as one JSON value than as thousands of parameters. */
const insertRows = (db, table, rows) =>
  isPostgres(db)
    ? sql`insert into ${sql.table(table)}
        select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`.execute(db)
    : db.insertInto(table).values(rows).execute();

async function copyTable(from, to, table) {
  const batchAfter = (seq) =>
    from.selectFrom(table).selectAll().where('seq', '>', seq).orderBy('seq').limit(BATCH).execute();
  let last = 0;
  for (let rows = await batchAfter(last); rows.length > 0;) {
    last = rows.at(-1).seq;
    // The next batch is read while this one is written.
    [, rows] = await Promise.all([insertRows(to, table, rows), onceSent().then(() => batchAfter(last))]);
  }
  if (isPostgres(to)) await runStatements(to, `alter table "${table}" alter seq restart with ${last + 1}`);
}

/** Statements that `remove` and `restore` PostgreSQL's indexes and foreign keys, which it makes far sooner in bulk. */
async function slowToKeepUp(db, tables) {
  if (!isPostgres(db)) return [];
  const ours = sql`any(${tables.map((name) => `"${name}"`)}::regclass[])`;
  const { rows } = await sql`
    select format('drop index %s', indexrelid::regclass) as remove, pg_get_indexdef(indexrelid) as restore
      from pg_index where indrelid = ${ours} and not indisunique
    union all
    select format('alter table %s drop constraint %I', conrelid::regclass, conname),
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
      from pg_constraint where conrelid = ${ours} and contype = 'f'`.execute(db);
  return rows;
}

async function copyTables(from, to, tables) {
  const putOff = await slowToKeepUp(to, tables);
  await runStatements(to, ...putOff.map(({ remove }) => remove));
  for (const table of tables) await copyTable(from, to, table);
  await runStatements(to, ...putOff.map(({ restore }) => restore));
}

/** Copies `source`, as it stands at one moment, into the empty `target`: all of it or none. */
export async function copyRecords(source, target) {
  const tables = await recordTables(isPostgres(source) ? target : source);
  await source.connection().execute(async (from) => {
    await runStatements(from, isPostgres(from) ? 'begin isolation level repeatable read' : 'begin');
    await target
      .transaction()
      .execute((to) => copyTables(from, to, tables))
      .finally(() => runStatements(from, 'rollback'));
  });
  if (isPostgres(target)) await runStatements(target, 'vacuum analyze');
}
