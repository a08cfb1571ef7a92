import { PostgresAdapter } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** PostgreSQL refuses to compare a number with text, where SQLite just answers. */
export const isNotANumber = (error) => error.code === '22P02';

export const isDuplicate = (error) => ['SQLITE_CONSTRAINT_UNIQUE', '23505'].includes(error.code);
