import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';

const KEPT_STATEMENTS = 500;

/** Builds each row here, which takes half as long as across the native boundary. */
function withQuickRows(statement) {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  function toRow(values) {
    const row = {};
    for (let place = 0; place < names.length; place++) row[names[place]] = values[place];
    return row;
  }
  return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
}

function connect(file) {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('cache_size = -64000');
  connection.pragma('temp_store = MEMORY');
  // At the default 1,000 pages, more than one save in twenty would wait for a checkpoint.
  connection.pragma('wal_autocheckpoint = 4000');
  // Without this, REPLACE would remove a row behind the no-delete trigger's back.
  connection.pragma('recursive_triggers = ON');

  const statements = new Map();
  return {
    close: () => connection.close(),
    prepare(text) {
      if (!statements.has(text)) {
        if (statements.size >= KEPT_STATEMENTS) statements.clear();
        statements.set(text, withQuickRows(connection.prepare(text)));
      }
      return statements.get(text);
    },
  };
}

class OneWriterDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** A full disk rolls back by itself, and a second rollback's error would hide that cause. */
  async rollbackTransaction(connection) {
    await super.rollbackTransaction(connection).catch((error) => {
      if (!/no transaction is active/.test(error.message)) throw error;
    });
  }
}

class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file) {
  const config = { database: connect(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new OneWriterDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
