import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';

const KEPT_STATEMENTS = 500;

function connect(file) {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Without this, REPLACE would remove a row behind the no-delete trigger's back.
  connection.pragma('recursive_triggers = ON');

  const statements = new Map();
  return {
    close: () => connection.close(),
    prepare(text) {
      if (!statements.has(text)) {
        if (statements.size >= KEPT_STATEMENTS) statements.clear();
        statements.set(text, connection.prepare(text));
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
