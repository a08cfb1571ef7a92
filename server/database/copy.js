/** Copies every record between SQLite and PostgreSQL, either way. */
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

async function copyTable(from, to, table) {
  const ordered = from.selectFrom(table).selectAll().orderBy('seq').limit(BATCH);
  let last = 0;
  for (let rows; (rows = await ordered.where('seq', '>', last).execute()).length > 0;) {
    await to.insertInto(table).values(rows).execute();
    last = rows.at(-1).seq;
  }
  if (isPostgres(to)) await runStatements(to, `alter table "${table}" alter seq restart with ${last + 1}`);
}

/** Copies `source`, as it stands at one moment, into the empty `target`: all of it or none. */
export async function copyRecords(source, target) {
  const tables = await recordTables(isPostgres(source) ? target : source);
  await source.connection().execute(async (from) => {
    await runStatements(from, isPostgres(from) ? 'begin isolation level repeatable read' : 'begin');
    await target
      .transaction()
      .execute(async (to) => {
        for (const table of tables) await copyTable(from, to, table);
      })
      .finally(() => runStatements(from, 'rollback'));
  });
  if (isPostgres(target)) await runStatements(target, 'vacuum analyze');
}
