import { CompiledQuery, PostgresDialect, PostgresDriver } from 'kysely';
import pg from 'pg';
import { statementNames } from './prepared.js';

// Paise, counts and sums of them all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/**
 * Writes take turns across every server process, as they do on SQLite. So a use case reads and then
 * writes with no locks of its own, and `seq` follows the order of commits.
 */
class OneWriterDriver extends PostgresDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin; select pg_advisory_xact_lock(1)'));
  }
}

/** Lists and searches stay unnamed, since their best plan depends on their values. */
class PreparingClient extends pg.Client {
  query(text, values) {
    return super.query({ text, values, name: statementNames.get(text) });
  }
}

/** The cost for solid-state disks. At the default, a plan kept from when a table was small reads all of it. */
const onCreateConnection = (connection) =>
  connection.executeQuery(CompiledQuery.raw('set random_page_cost = 1.1'));

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000, Client: PreparingClient });
  // A lost connection fails the query that meets it. Left unheard, its event would end the process.
  const ignore = () => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  const config = { pool, onCreateConnection };
  return Object.assign(new PostgresDialect(config), { createDriver: () => new OneWriterDriver(config) });
}
